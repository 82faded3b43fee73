import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { DAY_MS, SECOND_MS } from '@kwian/core/limits';
import { openAuction } from './drivers/auctions';
import { expect, test } from './support/test';

const openAsNewBuyer = async ({ market, openPhone }, auction) =>
  openAuction(await openPhone({ user: await market.buyer() }), auction);

test('Acceptance check 3: a bid under the minimum is rejected, naming the minimum', async ({
  market,
  openPhone,
}) => {
  const auction = await market.offer((await market.cooperative()).seller);
  const anan = await openAsNewBuyer({ market, openPhone }, auction);

  await anan.review(50, 14_900);

  await expect(anan.page.getByRole('alert')).toHaveText(
    'The minimum price is ฿15,000 per tonne',
  );
  await expect(anan.sheet).toBeHidden();
  expect(await market.auction(auction)).toMatchObject({ bidCount: 0 });
});

test('Acceptance check 4: an outbid buyer sees it, is notified, and leads again in two taps', async ({
  market,
  openPhone,
}) => {
  const auction = await market.offer((await market.cooperative()).seller);
  const anan = await openAsNewBuyer({ market, openPhone }, auction);
  const busaba = await openAsNewBuyer({ market, openPhone }, auction);

  await anan.bid(50, 15_000);
  await expect(busaba.price).toHaveValue('15,100');
  await busaba.bid(50, 15_100);

  await expect(anan.position).toHaveText('Outbid');
  await expect(anan.myBids).toHaveText(['50 t at ฿15,000/tOutbid']);

  await anan.bidButton.click();
  await anan.confirm();

  await expect(anan.myBids).toHaveText(['50 t at ฿15,200/tWinning 50 t']);
  await expect(busaba.position).toHaveText('Outbid');

  await anan.back();
  await expect(anan.row(auction.cooperative.name)).toContainText(
    'Winning 50 t',
  );
  await busaba.bid(50, 15_500);
  await expect(anan.row(auction.cooperative.name)).toContainText(
    /฿15,500.*Outbid/,
  );

  await anan.page.getByRole('tab', { name: 'Notifications' }).click();
  await expect(anan.page.getByText('You were outbid')).toBeVisible();
});

test('Acceptance check 5: a bid with 30 s left adds 60 s, whatever the phone’s clock and zone', async ({
  market,
  openPhone,
}) => {
  const auction = await market.offer((await market.cooperative()).seller);
  const anan = await openAsNewBuyer({ market, openPhone }, auction);
  const abroad = await openPhone({
    user: await market.buyer(),
    timezoneId: 'America/New_York',
  });
  await abroad.page.clock.setSystemTime('2031-07-04T12:00:00Z');
  const busaba = await openAuction(abroad, auction);
  await expect(
    busaba.page.getByText('Today 09:00 – 09:30').last(),
  ).toBeVisible();
  await anan.review(50, 15_000);

  const firstEndMs = Date.parse(auction.endsAt);
  await market.advanceTo(firstEndMs - 30 * SECOND_MS);
  await expect(busaba.countdown).toHaveText(/^00:[0-3]\d$/);
  await anan.confirm();

  const secondsDue = () => (firstEndMs - market.clock.now()) / SECOND_MS + 60;
  for (const buyer of [anan, busaba]) {
    await expect(buyer.page.getByText('Extension 1 of 10')).toBeVisible();
    await expect
      .poll(async () => Math.abs((await buyer.secondsLeft()) - secondsDue()))
      .toBeLessThan(3);
  }
});

test('Acceptance check 6: the lot fills by price, the second bid in part, each due in 3 days', async ({
  market,
  openPhone,
}) => {
  const auction = await market.offer((await market.cooperative()).seller);
  const [first, second] = [await market.buyer(), await market.buyer()];
  const anan = await openAuction(await openPhone({ user: first }), auction);
  const busaba = await openAuction(await openPhone({ user: second }), auction);

  await anan.bid(30, 16_000);
  await busaba.review(30, 15_500);
  await expect(busaba.sheet).toContainText('Only 20 of 30 t');
  await busaba.confirm();
  await expect(busaba.position).toContainText('Winning 20 of 30 t');

  await market.close(auction);

  await expect(
    anan.page.getByRole('heading', { name: 'You won 30 t' }),
  ).toBeVisible();
  await expect(busaba.myBids).toHaveText([
    '30 t at ฿15,500/tPartial: won 20 of 30 t',
  ]);
  const deliverBy = new Date(
    Date.parse(auction.endsAt) + 3 * DAY_MS,
  ).toISOString();
  const whole = (await first.call(orderRoutes.list)).items;
  const partial = (await second.call(orderRoutes.list)).items;
  expect(whole).toMatchObject([{ qtyT: 30, totalTHB: 480_000, deliverBy }]);
  expect(partial).toMatchObject([{ qtyT: 20, totalTHB: 310_000, deliverBy }]);

  await busaba.openMyOrder();
  await expect(
    busaba.page.getByText(String(partial[0]?.reference)).first(),
  ).toBeVisible();
});

test('a double tap never confirms by itself, and on Confirm makes one bid', async ({
  market,
  openPhone,
}) => {
  const auction = await market.offer((await market.cooperative()).seller);
  const anan = await openAsNewBuyer({ market, openPhone }, auction);
  await anan.quantity.fill('10');

  for (let opening = 1; opening <= 20; opening++) {
    await anan.bidButton.dispatchEvent('click');
    await anan.sheet
      .getByRole('button', { name: 'Close' })
      .dispatchEvent('click');
  }
  await anan.bidButton.dblclick();
  await anan.confirmButton.hover();
  expect(await market.auction(auction)).toMatchObject({ bidCount: 0 });

  await anan.confirmButton.dblclick();

  await expect(anan.position).toContainText('Winning 10 t');
  expect(await market.auction(auction)).toMatchObject({ bidCount: 1 });
});

test('a bid whose answer is lost is found to have landed', async ({
  market,
  openPhone,
}) => {
  const auction = await market.offer((await market.cooperative()).seller);
  const anan = await openAsNewBuyer({ market, openPhone }, auction);
  await anan.page.route('**/bids', async route => {
    await route.fetch();
    await route.abort('timedout');
  });

  await anan.bid(10, 15_000);

  await expect(anan.page.getByText('Your bid was placed')).toBeVisible();
  await expect(anan.myBids).toHaveText(['10 t at ฿15,000/tWinning 10 t']);
  expect(await market.auction(auction)).toMatchObject({ bidCount: 1 });
});

test('a bid attempted as the network drops is not sent when it returns', async ({
  market,
  openPhone,
}) => {
  const auction = await market.offer((await market.cooperative()).seller);
  const phone = await openPhone({ user: await market.buyer() });
  const anan = await openAuction(phone, auction);
  let sends = 0;
  await phone.page.route('**/bids', async route => {
    sends += 1;
    await phone.setOffline(true);
    await route.abort('internetdisconnected');
  });

  await anan.bid(10, 15_000);

  await expect(
    phone.page.getByText('Checking whether your bid arrived'),
  ).toBeVisible();
  await expect(phone.page.getByText('Prices may be old')).toBeVisible();
  await expect(anan.bidButton).toBeDisabled();

  await market.bid(await market.buyer(), auction, 5, 15_700);
  await phone.setOffline(false);

  await expect(phone.page.getByText('Your bid was not placed')).toBeVisible();
  await expect(anan.highBid).toContainText('฿15,700');
  await expect(anan.bidButton).toBeEnabled();
  expect(sends).toBe(1);
  expect(await market.auction(auction)).toMatchObject({ bidCount: 1 });
});
