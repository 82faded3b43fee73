import { describe, expect, it } from '@jest/globals';
import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { scheduleRoutes } from '@kwian/core/contract/offers/schedules';
import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import { cleanupAsync, screen } from '@testing-library/react-native';
import { fromNow, page } from '../support/fixtures';
import {
  openWizard,
  publish,
  reachPrice,
  saveChanges,
  tap,
  tapLabelled,
  type,
} from './clerk';
import {
  announcedLot,
  createRecord,
  homMali,
  sellerApp,
  sundaySchedule,
} from './fixtures';

const { id, startsAt, lot } = announcedLot();

async function phoneWithDraft() {
  const app = sellerApp();
  await openWizard(app);
  await reachPrice();
  await type('Minimum price', '17,777');
  await cleanupAsync();
  return app.device;
}

describe('editing', () => {
  it("changes one run's volume and nothing else", async () => {
    const app = sellerApp();
    app.api.answer(
      offerRoutes.get,
      createRecord(announcedLot({ scheduleId: 'schedule-1' })),
    );
    await openWizard(app, { editAuctionId: id });
    await screen.findByText('Edit this run');
    expect(screen.queryByLabelText('Edit: Symbol')).toBeNull();
    await tapLabelled('Edit: Lot');
    await type('Volume', '35');
    await tap('Next');
    await saveChanges();

    expect(app.api.callsTo(offerRoutes.edit)).toMatchObject([
      {
        params: { id },
        body: {
          ...lot,
          volumeT: 35,
          minBidT: 10,
          minPriceTHB: 15_000,
          startsAt,
          durationMin: 60,
        },
      },
    ]);
  });

  it('says that it is too late once bidding has opened', async () => {
    const app = sellerApp();
    await openWizard(app, { editAuctionId: id });
    await screen.findByText('Save changes');
    app.api.answer(
      offerRoutes.get,
      createRecord(announcedLot({ status: 'live' })),
    );
    await app.emit('data:changed', { areas: ['offers'] });
    expect(
      await screen.findByText('This can no longer be edited'),
    ).toBeTruthy();
    expect(screen.queryByText('Save changes')).toBeNull();
  });

  it("leaves a skipped day out of a schedule's next runs", async () => {
    const app = sellerApp();
    const skipped = announcedLot({
      status: 'cancelled',
      startsAt: '2027-02-07T03:00:00.000Z',
    });
    app.api.answer(scheduleRoutes.get, {
      ...sundaySchedule(),
      runs: [skipped],
    });
    await openWizard(app, { editScheduleId: 'schedule-1' });
    await screen.findByText('Save changes');
    await tapLabelled('Edit: Timing');
    await tap('1 h', 'Next');
    expect(screen.getAllByText(/^Sun \d+ \w+$/)[0]).toHaveTextContent(
      'Sun 14 Feb',
    );
  });

  it('changes all future runs without evidence, and leaves the draft alone', async () => {
    const device = await phoneWithDraft();
    const app = sellerApp({ device });
    app.api.answer(scheduleRoutes.get, sundaySchedule());
    app.api.answer(scheduleRoutes.edit, sundaySchedule());
    await openWizard(app, { editScheduleId: 'schedule-1' });
    await screen.findByText('Every Sunday at 10:00, for 45 min');
    await tapLabelled('Edit: Lot');
    expect(screen.queryByLabelText('Moisture, as measured')).toBeNull();
    await type('Volume', '70');
    await tap('Next');
    await saveChanges();
    expect(app.api.callsTo(scheduleRoutes.edit)).toMatchObject([
      {
        body: {
          volumeT: 70,
          recurrence: 'weekly',
          weekday: 0,
          durationMin: 45,
          skipsHolidays: false,
        },
      },
    ]);

    await cleanupAsync();
    await openWizard(sellerApp({ device }));
    expect(await screen.findByLabelText('Minimum price')).toHaveDisplayValue(
      '17,777',
    );
  });
});

describe('repeating', () => {
  it('asks before it replaces a draft', async () => {
    await openWizard(sellerApp({ device: await phoneWithDraft() }), {
      repeatAuctionId: id,
    });
    await tap('Finish the draft first');
    expect(await screen.findByLabelText('Minimum price')).toHaveDisplayValue(
      '17,777',
    );
  });

  it('publishes a like lot from the review, without the old photos and measurements', async () => {
    const app = sellerApp();
    app.api.answer(auctionRoutes.get, announcedLot({ paymentDueDays: 7 }));
    await openWizard(app, { repeatAuctionId: id });
    await publish();
    expect(app.api.callsTo(offerRoutes.publish)).toMatchObject([
      {
        body: {
          volumeT: 50,
          paymentDueDays: 7,
          startsAt: null,
          photoUrls: [],
          measurements: [],
          reoffersAuctionId: null,
        },
      },
    ]);
  });

  it('keeps the photos and measurements of unsold tonnes', async () => {
    const app = sellerApp();
    await openWizard(app, { repeatAuctionId: id, unsoldT: 7.5 });
    await tap('Next', 'Next', 'Now', 'Next');
    await publish();
    expect(app.api.callsTo(offerRoutes.publish)).toMatchObject([
      { body: { ...lot, volumeT: 7.5, minBidT: 7.5, reoffersAuctionId: id } },
    ]);
  });

  it('refuses more than the unsold tonnes', async () => {
    await openWizard(sellerApp(), { repeatAuctionId: id, unsoldT: 5 });
    await type('Volume', '15');
    await tap('Next');
    expect(
      screen.getByText('Only 5 t of that lot are left unsold'),
    ).toBeOnTheScreen();
  });
});

it("warns that changing a schedule's symbol deletes its runs' photos", async () => {
  const app = sellerApp();
  const otherSymbol = homMali(14, { id: 'symbol-2', code: 'RICE-HM-B' });
  const warning = /saving removes the photos/;
  app.api.answer(scheduleRoutes.get, sundaySchedule());
  app.api.answer(symbolRoutes.list, page([otherSymbol]));
  await openWizard(app, { editScheduleId: 'schedule-1' });
  await screen.findByText('Save changes');
  expect(screen.queryByText(warning)).toBeNull();

  app.api.answer(symbolRoutes.get, otherSymbol);
  await tapLabelled('Edit: Symbol');
  await tap('RICE-HM-B', 'Sell under this symbol');
  await type('Volume', '20');
  await tap('Next');
  await type('Minimum price', '15,000');
  await tap('Next', 'Next');
  expect(screen.getByText(warning)).toBeOnTheScreen();
});

it('asks for the figures again when the symbol changes', async () => {
  const app = sellerApp();
  app.api.answer(
    symbolRoutes.list,
    page([homMali(14, { id: 'symbol-2', code: 'RICE-HM-B' })]),
  );
  await openWizard(app, { editAuctionId: id });
  await screen.findByText('Save changes');
  await tapLabelled('Edit: Symbol');
  await tap('RICE-HM-B', 'Sell under this symbol');
  expect(await screen.findByLabelText('Volume')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Moisture, as measured')).toHaveDisplayValue('');
  await type('Volume', '20');
  await tap('Next');
  expect(screen.getByLabelText('Minimum price')).toHaveDisplayValue('');
});

describe('after the symbol is retired', () => {
  function createApp() {
    const app = sellerApp();
    app.api.answer(symbolRoutes.get, homMali(14, { retiredAt: fromNow(0) }));
    return app;
  }

  it('still saves an edit of an announced auction', async () => {
    const app = createApp();
    await openWizard(app, { editAuctionId: id });
    await saveChanges();
    expect(app.api.callsTo(offerRoutes.edit)).toHaveLength(1);
  });

  it('offers the symbol list for unsold tonnes', async () => {
    const app = createApp();
    const otherSymbol = homMali(14, { id: 'symbol-2', code: 'RICE-HM-B' });
    app.api.answer(symbolRoutes.list, page([otherSymbol]));
    await openWizard(app, { repeatAuctionId: id, unsoldT: 7.5 });
    await tap('Next', 'Next', 'Now', 'Next', 'Edit: Symbol');
    expect(await screen.findByText('RICE-HM-B')).toBeOnTheScreen();
  });
});
