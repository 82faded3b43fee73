import { uploadRoutes } from '@kwian/core/contract/services/uploads';
import { OrderScene } from '../server/test/orders/orderScene';
import { OrdersDriver } from './drivers/orders';
import { test } from './support/badLinkTest';
import { expect } from './support/test';

test('photos taken without a signal survive a restart and a lost answer, and are all sent once', async ({
  link,
  market,
  openPhone,
}) => {
  const scene = await OrderScene.in(market);
  const order = await scene.orderIn('delivered');
  const countUploads = () => market.store.all('SELECT id FROM uploads').length;
  const uploadCountBefore = countUploads();
  const phone = await openPhone({ user: scene.buyer });
  const { page } = phone;
  const orders = new OrdersDriver(phone);
  await orders.open();
  await orders.button('Raise dispute').click();
  await page
    .getByRole('textbox', { name: 'What is wrong?' })
    .fill('Wet, and 600 kg short');

  link.cut();
  await orders.addPhotos(3);
  await expect(page.getByText('Waiting', { exact: true })).toHaveCount(3);
  await expect(page.getByText('awaiting a signal: 3')).toBeInViewport();
  await expect(orders.button('Send dispute')).toBeDisabled();

  await phone.restart();
  link.mend();
  link.loseNextAnswer(uploadRoutes.put);
  await orders.open();
  await orders.button('Raise dispute').click();
  await orders.button('Send dispute').click();

  await expect(orders.status).toContainText('Disputed');
  expect((await scene.read(order)).dispute?.photoUrls).toHaveLength(3);
  expect(countUploads()).toBe(uploadCountBefore + 3);
});
