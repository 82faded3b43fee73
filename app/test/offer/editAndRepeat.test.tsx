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
import { announcedLot, homMali, sellerApp, sundaySchedule } from './fixtures';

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
      auctionRoutes.get,
      announcedLot({ scheduleId: 'schedule-1' }),
    );
    app.api.answer(offerRoutes.edit, announcedLot());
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
    app.api.answer(auctionRoutes.get, announcedLot({ status: 'live' }));
    await app.emit('data:changed', { areas: ['auctions'] });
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

  it.each([
    [
      'a fresh lot drops the old evidence',
      undefined,
      { volumeT: 50, photoUrls: [], measurements: [], reoffersAuctionId: null },
    ],
    [
      'unsold tonnes keep theirs',
      7.5,
      { ...lot, volumeT: 7.5, minBidT: 7.5, reoffersAuctionId: id },
    ],
  ])('%s', async (_, unsoldT, body) => {
    const app = sellerApp();
    await openWizard(app, { repeatAuctionId: id, unsoldT });
    await tap('Next', 'Next', 'Now', 'Next');
    await publish();
    expect(app.api.callsTo(offerRoutes.publish)).toMatchObject([{ body }]);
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
  await tap('RICE-HM-B', 'Sell under this symbol', 'Next', 'Next', 'Next');
  expect(screen.getByText(warning)).toBeOnTheScreen();
});

describe('after the symbol is retired', () => {
  function createApp() {
    const app = sellerApp();
    app.api.answer(symbolRoutes.get, homMali(14, { retiredAt: fromNow(0) }));
    return app;
  }

  it('still saves an edit of an announced auction', async () => {
    const app = createApp();
    app.api.answer(offerRoutes.edit, announcedLot());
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
