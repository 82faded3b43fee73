import { describe, expect, it } from '@jest/globals';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { fireEvent, screen } from '@testing-library/react-native';
import { LotScreen } from '../../src/presentation/screens/coop/lots/LotScreen';
import { announcedLot } from '../offer/fixtures';
import { sampleAuction } from '../support/fixtures';
import { settle, type TestApp } from '../support/TestApp';
import { firstBid, liveLot, sellerOf, unsoldLot } from './lots';

const openLot = (app: TestApp) =>
  app.show(<LotScreen route={{ params: { auctionId: liveLot.id } }} />);
const button = (name: string) => screen.queryByRole('button', { name });

async function tap(name: string) {
  // A sheet repeats the name of the button that opened it.
  const [topmost] = (await screen.findAllByRole('button', { name })).reverse();
  await settle(() => fireEvent.press(topmost));
}

describe('a lot', () => {
  it('cannot be edited from its start, even before the server says that it is live', async () => {
    const lot = announcedLot();
    const app = sellerOf(lot);
    await openLot(app);
    await screen.findByRole('button', { name: 'Edit' });
    app.nowMs = Date.parse(lot.startsAt);
    await screen.findByText('Opening');
    expect(button('Edit')).toBeNull();
  });

  it('is restored after a skip, once the clerk has seen on what terms', async () => {
    const skipped = announcedLot({
      status: 'cancelled',
      cancelCause: 'skipped',
    });
    const app = sellerOf(skipped, { canRestore: true });
    app.api.answer(offerRoutes.restore, announcedLot());
    await openLot(app);
    await tap('Restore this run');
    expect(screen.getByText(/when skipped: 50 t from ฿15,000/)).toBeTruthy();
    await tap('Restore this run');
    expect(app.api.callsTo(offerRoutes.restore)).toMatchObject([
      { params: { id: skipped.id } },
    ]);
  });

  it('says since when it is on hold', async () => {
    await openLot(sellerOf({ ...liveLot, heldAt: '2027-02-01T01:55:00.000Z' }));
    expect(await screen.findByText('Since 08:55')).toBeOnTheScreen();
  });

  it('cannot be cancelled from the first bid, and says why', async () => {
    const app = sellerOf(liveLot);
    await openLot(app);
    await screen.findByRole('button', { name: 'Cancel auction' });
    await app.emit('bid:new', firstBid);
    expect(await screen.findByText(/only the market can cancel/)).toBeTruthy();
    expect(button('Cancel auction')).toBeNull();
  });
});

describe('unsold tonnes', () => {
  const OFFER_AGAIN = 'Offer the unsold 50 t again';

  it('need the commitment, and go out under one key however often it takes', async () => {
    const app = sellerOf(unsoldLot);
    await openLot(app);
    await tap(OFFER_AGAIN);
    await tap('Open the auction now');
    expect(await screen.findByText(/^To publish, commit/)).toBeTruthy();
    expect(app.api.callsTo(offerRoutes.reoffer)).toEqual([]);

    app.api.timeOut(offerRoutes.reoffer);
    await settle(() => fireEvent.press(screen.getByRole('checkbox')));
    await tap('Open the auction now');
    await screen.findByText(/did not answer/);
    app.api.answer(offerRoutes.reoffer, sampleAuction({ id: 'again' }));
    await tap('Open the auction now');

    const [lost, repeated] = app.api.callsTo(offerRoutes.reoffer);
    expect(lost?.idempotencyKey).toBeTruthy();
    expect(repeated).toEqual(lost);
    expect(app.visits).toMatchObject([
      { name: 'Lot', params: { auctionId: 'again' } },
    ]);
  });

  it('are counted without those already offered again', async () => {
    await openLot(
      sellerOf(unsoldLot, { reofferedAsId: 'again', reofferableT: 30 }),
    );
    expect(
      await screen.findByText('Offer the unsold 30 t again'),
    ).toBeOnTheScreen();
  });

  it('cannot be offered again under a retired symbol', async () => {
    await openLot(sellerOf(unsoldLot, { isSymbolRetired: true }));
    await screen.findByText(/RICE-HM-A is retired/);
    expect(screen.queryByText(/^Offer .* again$/)).toBeNull();
  });

  it('lead to their new auction once offered', async () => {
    const app = sellerOf(unsoldLot, {
      reofferedAsId: 'again',
      reofferableT: 0,
    });
    await openLot(app);
    await tap('See that auction');
    expect(button(OFFER_AGAIN)).toBeNull();
    expect(app.visits).toMatchObject([
      { name: 'Lot', params: { auctionId: 'again' } },
    ]);
  });
});
