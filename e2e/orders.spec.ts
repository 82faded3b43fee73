import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { OrderScene } from '../server/test/orders/orderScene';
import { OrdersDriver } from './drivers/orders';
import { expect, test } from './support/test';

test('Acceptance check 7: an order past its deadline becomes late, and the buyer is notified', async ({
  market,
  openPhone,
}) => {
  const scene = await OrderScene.in(market);
  const order = await scene.won();
  const phone = await openPhone({ user: scene.buyer });
  const orders = new OrdersDriver(phone);
  await orders.open(order.reference);
  await expect(orders.status).toContainText('Due in 2 d 23 h');

  await market.advanceTo(order.deliverBy);

  await expect(orders.status).toContainText(/Late.*Overdue by/);
  await expect(orders.button('Raise dispute')).toBeEnabled();
  await expect(orders.button('Confirm received')).toBeHidden();
  await orders.button('Back').click();
  await phone.page.getByRole('tab', { name: 'Notifications' }).click();
  await expect(
    phone.page.getByRole('button', { name: /deadline.*KW-100-001/i }),
  ).toBeVisible();
});

test('Acceptance check 8: confirming receipt records the time', async ({
  market,
  openPhone,
}) => {
  const scene = await OrderScene.in(market);
  const order = await scene.orderIn('delivered');
  const phone = await openPhone({ user: scene.buyer });
  const orders = new OrdersDriver(phone);
  await orders.open('Check and confirm receipt');

  await phone.setOffline(true);
  await expect(orders.button('Confirm received')).toBeDisabled();
  await phone.setOffline(false);
  await orders.confirmReceived();

  await expect(orders.timeline.last()).toHaveText(
    /confirmed receipt1 Feb 2027, 09:\d\d/,
  );
  await expect(orders.button('Raise dispute')).toBeHidden();
  expect(await scene.read(order)).toMatchObject({
    state: 'received',
    receivedAt: expect.stringMatching(/^2027-02-01T02/),
  });
});

test('Acceptance check 9: a sixth photo is refused, and the dispute runs through all three roles', async ({
  market,
  openPhone,
}) => {
  const scene = await OrderScene.in(market);
  const order = await scene.won();
  const [buyer, seller, admin] = await Promise.all(
    [scene.buyer, scene.seller, market.admin].map(
      async user => new OrdersDriver(await openPhone({ user })),
    ),
  );
  await buyer.open();
  await seller.open();
  await seller.markDelivered({ weighedT: '29.4', reference: '81-2345' });
  await expect(buyer.page.getByText('0.6 t short')).toBeVisible();

  await buyer.button('Raise dispute').click();
  await buyer.addPhotos(5);
  await buyer.button('Choose from gallery').click();
  await expect(buyer.page.getByRole('alert')).toHaveText('Up to 5 photos');
  const reason = buyer.page.getByRole('textbox', { name: 'What is wrong?' });
  await reason.fill('Wet');
  await buyer.button('Send dispute').click();
  await expect(buyer.page.getByText('At least 10 characters')).toBeVisible();
  await reason.fill('Wet, and 600 kg short');
  await buyer.button('Send dispute').click();
  await expect(buyer.status).toContainText('Disputed');
  expect((await scene.read(order)).dispute?.photoUrls).toHaveLength(5);

  await seller.button('Answer the dispute').click();
  await seller.page
    .getByRole('textbox', { name: 'Your answer' })
    .fill('It left us dry');
  await seller.button('Send answer').click();
  await expect(buyer.page.getByText('It left us dry')).toBeVisible();
  await expect(seller.button('Answer the dispute')).toBeHidden();

  await admin.page.getByRole('button', { name: 'Disputes' }).click();
  await admin.cards.filter({ hasText: 'Wet, and 600 kg short' }).click();
  await expect(admin.page.getByText('It left us dry')).toBeVisible();
  await expect(admin.timeline).toHaveCount(5);
  await admin.button('Decide').click();
  await admin.page.getByRole('radio', { name: 'Buyer' }).click();
  await admin.page.getByRole('radio', { name: 'Reduce the value' }).click();
  await admin.page.getByRole('textbox', { name: 'Reduce by' }).fill('9,600');
  await admin.page
    .getByRole('textbox', { name: 'Note' })
    .fill('For the wet bags');
  await admin.button('Send decision').click();

  for (const { page } of [buyer, seller, admin]) {
    await expect(
      page.getByText(
        'Decided for the buyer · Reduced by ฿9,600For the wet bags',
      ),
    ).toBeVisible();
  }
});

test("a 90 t order arrives by the truckload, and the buyer's weighing counts", async ({
  market,
  openPhone,
}) => {
  const scene = await OrderScene.in(market);
  await scene.addLoad(await scene.won(90), { netT: 30.08 });
  const [buyer, seller] = await Promise.all(
    [scene.buyer, scene.seller].map(
      async user => new OrdersDriver(await openPhone({ user })),
    ),
  );
  await buyer.open();
  await seller.open();

  await seller.button('Record a load').click();
  await seller.page.getByRole('radio', { name: 'Gross and tare' }).click();
  await seller.page.getByRole('textbox', { name: 'Gross' }).fill('48,560');
  await seller.page.getByRole('textbox', { name: 'Tare' }).fill('18,440');
  await seller.button('Save load').click();
  await expect(buyer.status).toContainText(/Awaiting delivery.*60.2 of 90 t/);

  await buyer.button('Enter my weighing: Load 2').click();
  await buyer.page.getByRole('textbox', { name: 'Weighed' }).fill('29.92');
  await buyer.button('Save my weighing').click();
  await expect(seller.status).toContainText('60 of 90 t');
  await expect(seller.page.getByText('Delivered value฿960,000')).toBeVisible();
});

test('a buyer filters orders, calls the cooperative and keeps the books', async ({
  market,
  openPhone,
}) => {
  const scene = await OrderScene.in(market, { companyName: 'โรงสีทองดี' });
  const phone = await openPhone({ user: scene.buyer });
  const orders = new OrdersDriver(phone);
  await orders.openTab();
  await expect(phone.page.getByText('No orders yet')).toBeVisible();

  await scene.won(12.345, 61_255);
  const { id } = await scene.won();
  await scene.seller.call(orderRoutes.deliver, { params: { id }, body: {} });
  await expect(orders.cards).toHaveText([
    /KW-100-002Delivered/,
    /KW-100-001Awaiting delivery/,
  ]);
  await phone.page.getByRole('radio', { name: 'Awaiting delivery' }).click();
  await expect(orders.cards).toHaveText([/฿756,192.98/]);

  await orders.button('Export orders').click();
  await orders.button('Export CSV').click();
  await expect
    .poll(() => phone.read('sharedFiles'))
    .toMatchObject([
      {
        name: 'kwian-orders-2027-02-01-2027-02-01.csv',
        mimeType: 'text/csv',
      },
    ]);

  await orders.button('Back').click();
  await orders.cards.click();
  await phone.page.getByRole('button', { name: /^Call Thung Kula/ }).click();
  await expect.poll(() => phone.read('dialled')).toEqual(['+6643511222']);
  await orders.button('Share trade confirmation (PDF)').click();
  await expect
    .poll(async () => (await phone.read('sharedFiles')).at(-1))
    .toMatchObject({
      name: 'KW-100-001.pdf',
      base64: expect.stringContaining(btoa('%PDF-1')),
    });
});

test('a dispute whose answer is lost is found to have arrived', async ({
  market,
  openPhone,
}) => {
  const scene = await OrderScene.in(market);
  await scene.orderIn('delivered');
  const buyer = new OrdersDriver(await openPhone({ user: scene.buyer }));
  await buyer.page.route('**/dispute', async route => {
    await route.fetch();
    await route.abort('timedout');
  });
  await buyer.open();
  await buyer.timeline.last().scrollIntoViewIfNeeded();
  await buyer.button('Raise dispute').click();
  await buyer.page
    .getByRole('textbox', { name: 'What is wrong?' })
    .fill(' Wet, and 600 kg short\n');

  await buyer.button('Send dispute').click();

  await expect(buyer.status).toContainText('Disputed');
  await expect(buyer.status).toBeInViewport();
});

test("an admin's form gives way to a colleague's decision", async ({
  market,
  openPhone,
}) => {
  const scene = await OrderScene.in(market);
  const order = await scene.orderIn('disputed');
  const admin = new OrdersDriver(await openPhone({ user: market.admin }));
  await admin.page.getByRole('button', { name: 'Disputes' }).click();
  await admin.cards.click();
  await admin.button('Decide').click();
  await expect(admin.button('Send decision')).toBeVisible();

  await scene.attempt(order, 'resolved');

  await expect(admin.button('Send decision')).toBeHidden();
  await expect(
    admin.page.getByText('Decided for the buyer').filter({ visible: true }),
  ).toBeVisible();
});

test('a form scrolls to a choice that was left out', async ({
  market,
  openPhone,
}) => {
  await (await OrderScene.in(market)).orderIn('disputed');
  const admin = new OrdersDriver(await openPhone({ user: market.admin }));
  await admin.page.getByRole('button', { name: 'Disputes' }).click();
  await admin.cards.click();
  await admin.button('Decide').click();
  await admin.page.getByRole('textbox').fill('The lab confirms it');
  await expect(admin.page.getByRole('radio').first()).not.toBeInViewport();

  await admin.button('Send decision').click();

  await expect(admin.page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
