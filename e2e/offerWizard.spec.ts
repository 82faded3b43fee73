import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { holidayRoutes } from '@kwian/core/contract/offers/holidays';
import { scheduleRoutes } from '@kwian/core/contract/offers/schedules';
import { samplePhoto } from '../server/test/support/samples';
import { CooperativeDriver } from './drivers/cooperative';
import { OfferWizardDriver } from './drivers/offerWizard';
import { expect, test } from './support/test';

test('A rubber offer gets past two slips, a closed app and a lost answer, and is published once', async ({
  market,
  openPhone,
}) => {
  const { seller } = await market.cooperative();
  const phone = await openPhone({
    user: seller,
    timezoneId: 'America/New_York',
  });
  const { page } = phone;
  const wizard = new OfferWizardDriver(page);
  await wizard.start('Rubber');
  await wizard.chooseSymbol('RUB-USS');

  await test.step('quality outside the limits is refused', async () => {
    await phone.choosePhotos(
      page.getByRole('button', { name: 'Choose from gallery' }),
      [await samplePhoto()],
    );
    await expect(
      page.getByRole('button', { name: /^Photo 1 of/ }),
    ).toBeVisible();
    await wizard.enterLot({ volume: '๑๒.๕', measured: { Moisture: '4' } });
    await expect(
      page.getByText("Outside the symbol's limit (Moisture max 3%)"),
    ).toBeVisible();
    await wizard.enterLot({ volume: '๑๒.๕', measured: { Moisture: '2.5' } });
  });

  await test.step('the draft outlives the app, to the keystroke', async () => {
    await wizard.field('Minimum price').fill('85.50');
    await phone.restart();
    await wizard.tap(/^Continue your offer/);
    await expect(wizard.field('Minimum price')).toHaveValue('85.50');
  });

  await test.step('a price per kg is caught', async () => {
    await wizard.tap('Next');
    await wizard.tap('Change to ฿85,500/t');
    await expect(page.getByText('That is ฿85.50/kg')).toBeVisible();
    await expect(page.getByText('฿1,068,750')).toBeVisible();
    await wizard.tap('Next');
    await wizard.enterTiming({
      opens: 'Once, later',
      day: '2027-02-03',
      time: '06:30',
      lasts: '1 h',
    });
  });

  await test.step('the answer is lost, and the retry is a double tap', async () => {
    await page.route(
      '**/coop/auctions',
      route => route.fetch().then(() => route.abort()),
      { times: 1 },
    );
    await wizard.promiseDelivery();
    await wizard.commitButton.click();
    await expect(wizard.sheet).toContainText('may already be published');
    await wizard.commitButton.evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });
    await wizard.tap('Done');
    await expect(page.getByRole('button', { name: 'New offer' })).toBeVisible();
  });

  const { items } = await seller.call(auctionRoutes.list);
  expect(
    await Promise.all(items.map(auction => market.auction(auction))),
  ).toMatchObject([
    {
      symbol: { code: 'RUB-USS' },
      volumeT: 12.5,
      minPriceTHB: 85_500,
      tickTHB: 50,
      startsAt: '2027-02-02T23:30:00.000Z',
      endsAt: '2027-02-03T00:30:00.000Z',
      lot: {
        photoUrls: [expect.any(String)],
        measurements: [{ parameter: 'moisture', value: 2.5 }],
      },
    },
  ]);
});

test('A clerk who redefines a listed paddy is led to its symbol, offers it weekly and edits the schedule', async ({
  market,
  openPhone,
}) => {
  const { seller } = await market.cooperative();
  await market.admin.call(holidayRoutes.add, {
    body: { day: '2027-02-12', name: 'Market closed' },
  });
  const { page } = await openPhone({ user: seller });
  const wizard = new OfferWizardDriver(page);

  await wizard.start('Rice');
  await wizard.tap(/Define a new symbol/);
  await wizard.pick('Paddy');
  await wizard.field('Grade').fill('หอมมะลิ');
  await wizard.field('Name in Thai').fill('ข้าวเปลือกทุ่งกุลา');
  await wizard.tap('Next');
  await wizard.pick('Priced at');
  await wizard.field('Priced at').fill('150');
  await wizard.tap('Next');
  await expect(page.getByText('A percentage cannot be over 100')).toBeVisible();
  await wizard.field('Priced at').fill('15');
  await wizard.tap('Next');
  await page.getByRole('checkbox', { name: 'Bulk' }).click();
  await wizard.pick(/^As weighed/);
  await wizard.pick(/^Delivered/);
  await wizard.tap('Next');
  await wizard.tap('Use RICE-PADDY-HM');

  await wizard.enterLot({ volume: '80' });
  await wizard.enterPrice('14,300');
  await wizard.enterTiming({
    opens: 'Every week',
    weekday: 'Friday',
    time: '10:00',
  });
  await expect(wizard.nextRuns).toHaveText([
    /Fri 5 Feb10:00 – 10:30/,
    /19 Feb/,
    /26 Feb/,
    /5 Mar/,
  ]);
  await wizard.tap('Edit: Lot');
  await wizard.enterLot({ volume: '60', smallestBid: '10' });
  await wizard.promiseDelivery();
  await wizard.commitButton.click();

  await wizard.tap('View the schedule');
  await wizard.tap('Edit all future runs');
  await wizard.tap('Edit: Price');
  await wizard.enterPrice('14,500');
  await wizard.tap('Back');
  await wizard.tap('Continue unsaved edit');
  await wizard.saveChanges();

  expect((await seller.call(scheduleRoutes.list)).items).toMatchObject([
    {
      symbol: { code: 'RICE-PADDY-HM' },
      volumeT: 60,
      minBidT: 10,
      minPriceTHB: 14_500,
      skipsHolidays: true,
      nextRunAt: '2027-02-05T03:00:00.000Z',
    },
  ]);
});

test('A past lot is offered again in four taps', async ({
  market,
  openPhone,
}) => {
  const { seller } = await market.cooperative();
  const terms = {
    volumeT: 35,
    outbidRule: 'lowest',
    deliveryRadiusKm: 150,
  } as const;
  const past = await market.offer(seller, terms);
  await market.close(past);
  const { page } = await openPhone({ user: seller });
  const wizard = new OfferWizardDriver(page);
  await new CooperativeDriver(page).openLots('Results');
  await wizard.tap(new RegExp(`^Lot ${past.lotNumber}`));

  await wizard.tap('Offer this again');
  await wizard.tap('Publish');
  await wizard.sheet.getByRole('checkbox', { name: /up to 150 km/ }).click();
  await wizard.commitButton.click();

  await expect(page.getByText('Bidding is open')).toBeVisible();
  const { items } = await seller.call(auctionRoutes.list, {
    query: { status: 'live' },
  });
  expect(items).toMatchObject([terms]);
});
