import { cooperativeRoutes } from '@kwian/core/contract/members/cooperatives';
import { AdminMarketDriver } from './drivers/adminMarket';
import { test } from './support/badLinkTest';
import { expect } from './support/test';

test('a form survives a lost answer, a restart and a second editor', async ({
  market,
  link,
  openPhone,
}) => {
  const listCooperatives = async () =>
    (await market.admin.call(cooperativeRoutes.list)).items;
  const phone = await openPhone({ user: market.admin });
  const { page } = phone;
  const admin = new AdminMarketDriver(page);

  link.loseNextAnswer(cooperativeRoutes.register);
  await admin.registerCooperative('\u2063Phon Sai\u200B', 'Roi Et');
  await expect(page.getByText('may or may not be saved')).toBeVisible();

  await phone.restart();
  await admin.tap('Cooperatives');
  await admin.tap('Register a cooperative');
  await expect(page.getByText('This is the draft')).toBeVisible();
  await admin.tap('Save');
  await admin.tap('Edit');
  const [registered, ...duplicates] = await listCooperatives();
  expect(duplicates).toEqual([]);

  await admin.fill({ Province: 'Surin', Phone: '02-123-4567 ต่อ 12' });
  await market.admin.call(cooperativeRoutes.update, {
    params: { id: registered.id },
    body: { ...registered, province: 'Yasothon', contactName: 'Malee' },
  });
  await admin.sheet.getByRole('radio', { name: 'Yasothon' }).click();
  await admin.confirm('Continue');
  await admin.tap('Save');

  await expect.poll(listCooperatives).toMatchObject([
    {
      name: 'Phon Sai',
      province: 'Yasothon',
      contactName: 'Malee',
      phone: '+6621234567;ext=12',
    },
  ]);
});
