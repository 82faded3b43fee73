import { scheduleRoutes } from '@kwian/core/contract/offers/schedules';
import { termsFor } from '../server/test/offers/terms';
import { samplePhoto } from '../server/test/support/samples';
import { AdminMarketDriver } from './drivers/adminMarket';
import { AuctionsDriver } from './drivers/auctions';
import { CooperativeDriver } from './drivers/cooperative';
import { OfferWizardDriver } from './drivers/offerWizard';
import { OrdersDriver } from './drivers/orders';
import { expect, test } from './support/test';

test('A cooperative goes from its invitation to a delivery that the buyer confirms', async ({
  market,
  openPhone,
}) => {
  test.slow();
  const name = 'Kaset Wisai Cooperative';
  const admin = new AdminMarketDriver(
    (await openPhone({ user: market.admin })).page,
  );
  const clerkPhone = await openPhone({ app: 'coop' });
  const clerk = new CooperativeDriver(clerkPhone.page);
  const buyerPhone = await openPhone({
    user: await market.buyer({
      companyName: 'Siam Golden Mill',
      address: '99 Mittraphap Road, Khon Kaen',
    }),
  });
  const buyer = new AuctionsDriver(buyerPhone.page);

  await test.step('a clerk joins with a code read over the phone', async () => {
    await admin.registerCooperative(name, 'Roi Et');
    const code = await admin.issueInvitation();
    await clerk.join(
      code.toLowerCase().replaceAll('-', ' '),
      'somsri@example.com',
    );
    await expect(admin.page.getByText('somsri@example.com')).toBeVisible();
  });

  await test.step('defines a symbol and offers it every Wednesday', async () => {
    const wizard = new OfferWizardDriver(clerk.page);
    await wizard.start('Rice');
    await wizard.defineRice({
      grade: 'Riceberry',
      thaiName: 'ข้าวไรซ์เบอร์รี่',
      englishName: 'Riceberry',
      maxMoisture: '14',
    });
    await clerkPhone.choosePhotos(clerk.button('Choose from gallery'), [
      await samplePhoto(),
    ]);
    await expect(clerk.button('Photo 1 of 1').first()).toBeVisible();
    await wizard.enterLot({ volume: '50', measured: { Moisture: '13.2' } });
    await wizard.enterPrice('15,000');
    await wizard.enterTiming({
      opens: 'Every week',
      weekday: 'Wednesday',
      time: '10:00',
      lasts: '1 h',
    });
    await wizard.publish();
    await expect(clerk.button('Wed 3 Feb 10:00')).toContainText(
      '50 t from ฿15,000/t',
    );
  });

  await test.step('the run opens, and a bid shows without its bidder', async () => {
    await market.advanceTo('2027-02-03T10:00:00+07:00');
    await buyer.open('No bids yet');
    await expect(buyerPhone.page.getByText('This lot: 13.2%')).toBeVisible();
    await expect(
      buyerPhone.page.getByRole('button', { name: 'Photo 1 of 1' }),
    ).toBeVisible();
    await buyer.bid(30, 16_000);
    await expect(clerk.proceedsSoFar).toContainText('฿480,000');
    await expect(clerk.page.getByText('Siam Golden Mill')).toHaveCount(0);
  });

  await test.step('the close names the winner', async () => {
    await clerk.proceedsSoFar.click();
    await market.advanceTo('2027-02-03T11:00:00+07:00');
    await expect(clerk.result).toContainText('Sold30 of 50 t');
    await expect(clerk.result).toContainText('Average price฿16,000/t');
    await expect(clerk.result).toContainText('Gain over minimum฿30,000');
    await expect(clerk.button('Siam Golden Mill')).toContainText(
      '99 Mittraphap Road',
    );
  });

  await test.step('the goods are delivered with photos, and received', async () => {
    const [delivery, order] = [
      new OrdersDriver(clerkPhone),
      new OrdersDriver(buyerPhone),
    ];
    await clerk.button('Siam Golden Mill').click();
    await delivery.markDelivered({
      photos: 2,
      weighedT: '29.98',
      reference: '81-2345',
    });
    await buyer.openMyOrder();
    await expect(
      buyerPhone.page.getByRole('button', { name: '2 of 2' }),
    ).toBeVisible();
    await order.confirmReceived();
    await expect(delivery.status).toContainText('Received');
  });
});

test('A clerk offers unsold tonnes again, cancels, and skips, pauses and ends a schedule', async ({
  market,
  openPhone,
}) => {
  const { seller } = await market.cooperative();
  const auction = await market.offer(seller);
  await market.bid(await market.buyer(), auction, 30, 15_000);
  await market.close(auction);
  await seller.call(scheduleRoutes.publish, {
    body: {
      ...termsFor(auction.symbolId),
      recurrence: 'weekly',
      weekday: 3,
      startTime: '10:00',
    },
  });
  const { page } = await openPhone({ user: seller });
  const clerk = new CooperativeDriver(page);

  await clerk.openLots('Results');
  await clerk.button('30 of 50 t').click();
  await clerk.button('Offer the unsold 20 t again').click();
  await clerk.sheet.getByRole('checkbox').click();
  await clerk.button('Open the auction now').click();
  await expect(clerk.lot).toContainText('Volume20 t');

  await clerk.cancelAuction('Sold at the gate');
  await expect(clerk.lot).toContainText('Auction cancelled');
  await clerk.back();

  await clerk.openLots('Schedules');
  await clerk.button('Every Wednesday at 10:00').click();
  await clerk.button('Wed 3 Feb').click();
  await clerk.confirm('Skip this run');
  await expect(
    page.getByText('The cooperative skipped this run', { exact: true }),
  ).toBeVisible();
  await clerk.button('Part of a schedule').click();
  await expect(clerk.button('Wed 3 Feb')).toContainText('Skipped');

  await clerk.confirm('Pause');
  await expect(clerk.button('10 Feb')).toBeHidden();
  await clerk.button('Resume').click();
  await expect(clerk.button('10 Feb')).toBeVisible();
  await clerk.confirm('End schedule');
  await clerk.back();
  await expect(clerk.button('Every Wednesday at 10:00')).toContainText('Ended');
});

test('An admin keeps holidays, cancels an auction, retires a symbol and removes a clerk', async ({
  market,
  openPhone,
}) => {
  const { name, seller } = await market.cooperative();
  const auction = await market.offer(seller);
  await market.bid(await market.buyer(), auction, 30, 15_000);
  const { page } = await openPhone({ user: market.admin });
  const admin = new AdminMarketDriver(page);

  await admin.tap('Holidays');
  await admin.addHoliday('2027-02-22', 'Makha Bucha');
  await expect(page.getByText('Monday 22 Feb 2027')).toBeVisible();
  await admin.tap('Remove: Makha Bucha');
  await admin.confirm('Remove');
  await expect(page.getByText('No holidays ahead')).toBeVisible();
  await admin.tap(/^Back$/);

  await admin.tap('Manage auctions');
  await admin.tap(name);
  await admin.tap('Cancel auction');
  await admin.fill({ Reason: 'The warehouse flooded' });
  await admin.confirm('Cancel auction');
  await expect(page.getByText('Auction cancelled')).toBeVisible();
  expect((await market.auction(auction)).cancelReason).toBe(
    'The warehouse flooded',
  );
  await admin.tap(/^Back$/);
  await admin.tap(/^Back$/);

  await admin.tap('Manage symbols');
  await admin.tap(`Retire: ${auction.symbol.code}`);
  await admin.confirm('Retire');
  await expect(page.getByText('Retired 1 Feb 2027')).toBeVisible();
  await admin.tap(/^Back$/);

  await admin.tap('Cooperatives');
  await admin.tap(name);
  await admin.tap('Edit cooperative');
  await admin.fill({ Phone: '๐๘๑-๒๓๔-๕๖๗๘' });
  await admin.tap('Save');
  await expect(page.getByText('081 234 5678')).toBeVisible();
  await admin.tap(`Remove: ${seller.email}`);
  await admin.confirm('Remove');
  await expect(page.getByText('No staff')).toBeVisible();
});
