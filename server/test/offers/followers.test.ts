import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { scheduleRoutes } from '@kwian/core/contract/offers/schedules';
import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startMarket, type TestMarket } from '../support/testMarket';
import { createOfferFixture } from './offerFixture';
import { at, editOf, ownSymbol } from './terms';

let market: TestMarket;
beforeAll(async () => {
  market = await startMarket();
});
afterAll(() => market.stop());

const buildCancellation = (auction: { id: string }) => ({
  ...at(auction),
  body: { reason: 'Sold locally' },
});

async function createFollowedSymbol() {
  const fixture = await createOfferFixture(market);
  const follower = await market.signUp();
  await follower.call(symbolRoutes.follow, {
    params: { symbolId: fixture.symbolId },
  });
  async function fetchNotices() {
    await market.runJobs();
    return (await market.notifications(follower)).reverse();
  }
  return {
    ...fixture,
    fetchNotices,
    fetchTypes: async () => (await fetchNotices()).map(({ type }) => type),
  };
}

describe("a symbol's follower", () => {
  it('hears of an announced lot, with its start and terms', async () => {
    const { announceOffer, fetchNotices } = await createFollowedSymbol();
    const { id, lotNumber, startsAt } = await announceOffer();
    expect(await fetchNotices()).toMatchObject([
      {
        type: 'lot_announced',
        refId: id,
        facts: { lotNumber, startsAt, volumeT: 50, minPriceTHB: 15_000 },
      },
    ]);
  });

  it('hears only that it is starting of a lot that opens at once', async () => {
    const { publishOffer, fetchTypes } = await createFollowedSymbol();
    await publishOffer();
    expect(await fetchTypes()).toEqual(['starting']);
  });

  it('hears when the cooperative or an admin calls a lot off', async () => {
    const { seller, announceOffer, fetchTypes } = await createFollowedSymbol();
    await seller.call(
      offerRoutes.cancel,
      buildCancellation(await announceOffer()),
    );
    await market.admin.call(
      auctionRoutes.cancel,
      buildCancellation(await announceOffer()),
    );
    expect(await fetchTypes()).toEqual([
      'lot_announced',
      'lot_called_off',
      'lot_announced',
      'lot_called_off',
    ]);
  });

  it('hears that a lot is off when it is edited to other goods', async () => {
    const { seller, announceOffer, fetchTypes } = await createFollowedSymbol();
    await seller.call(
      offerRoutes.edit,
      editOf(await announceOffer(), { symbolId: (await ownSymbol(seller)).id }),
    );
    expect(await fetchTypes()).toEqual(['lot_announced', 'lot_called_off']);
  });

  it('hears once of each start and stop of a schedule', async () => {
    const { seller, publishSchedule, fetchTypes } =
      await createFollowedSymbol();
    const schedule = await publishSchedule({ recurrence: 'daily' });
    for (const action of ['pause', 'resume', 'end'] as const) {
      await seller.call(scheduleRoutes[action], at(schedule));
    }
    expect(await fetchTypes()).toEqual([
      'schedule_announced',
      'schedule_called_off',
      'schedule_announced',
      'schedule_called_off',
    ]);
  });

  it("hears of a schedule's new weekday, but not of its new price", async () => {
    const { publishSchedule, editSchedule, fetchNotices } =
      await createFollowedSymbol();
    const schedule = await publishSchedule();
    await editSchedule(schedule, { minPriceTHB: 16_000 });
    await editSchedule(schedule, { weekday: 5 });
    expect(await fetchNotices()).toMatchObject([
      { type: 'schedule_announced', facts: { weekday: 3 } },
      { type: 'schedule_announced', facts: { weekday: 5 } },
    ]);
  });

  it('hears of a skipped run, but not of the run that is added for it', async () => {
    const { seller, publishSchedule, fetchTypes } =
      await createFollowedSymbol();
    await seller.call(offerRoutes.skip, at((await publishSchedule()).runs[1]));
    expect(await fetchTypes()).toEqual([
      'schedule_announced',
      'lot_called_off',
    ]);
  });
});
