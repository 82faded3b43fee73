import { deskRoutes } from '@kwian/core/contract/admin/desk';
import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { cooperativeRoutes } from '@kwian/core/contract/members/cooperatives';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { scheduleRoutes } from '@kwian/core/contract/offers/schedules';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startMarket, type TestMarket } from '../support/testMarket';
import { createOfferFixture } from './offerFixture';
import { at } from './terms';

let market: TestMarket;
beforeAll(async () => {
  market = await startMarket();
});
afterAll(() => market.stop());

const REASON = 'Three orders were not delivered';
const suspendCooperative = (cooperative: { id: string }) =>
  market.admin.call(cooperativeRoutes.suspend, {
    ...at(cooperative),
    body: { reason: REASON },
  });
const reinstateCooperative = (cooperative: { id: string }) =>
  market.admin.call(cooperativeRoutes.reinstate, at(cooperative));

describe('suspending a cooperative', () => {
  it('calls off its announced lots and runs', async () => {
    const { cooperative, seller, announceOffer, publishSchedule } =
      await createOfferFixture(market);
    await announceOffer();
    await publishSchedule();
    await suspendCooperative(cooperative);
    const { items } = await seller.call(auctionRoutes.list, {
      query: { status: 'cancelled' },
    });
    expect(items.map(lot => lot.cancelCause)).toEqual(
      Array(5).fill('cooperative_suspended'),
    );
  });

  it("leaves its live lot and another cooperative's announced one", async () => {
    const { cooperative, publishOffer } = await createOfferFixture(market);
    const live = await publishOffer();
    const announced = await (await createOfferFixture(market)).announceOffer();
    await suspendCooperative(cooperative);
    expect((await market.auction(live)).status).toBe('live');
    expect((await market.auction(announced)).status).toBe('scheduled');
  });

  it('refuses every way to put a lot on the market', async () => {
    const { cooperative, seller, publishOffer, publishSchedule, editSchedule } =
      await createOfferFixture(market);
    const unsold = await publishOffer();
    await market.close(unsold);
    const [running, paused] = [
      await publishSchedule(),
      await publishSchedule(),
    ];
    await seller.call(offerRoutes.skip, at(running.runs[0]));
    await seller.call(scheduleRoutes.pause, at(paused));
    await suspendCooperative(cooperative);

    for (const command of [
      publishOffer,
      publishSchedule,
      () => editSchedule(running, {}),
      () => seller.call(scheduleRoutes.resume, at(paused)),
      () => seller.call(offerRoutes.restore, at(running.runs[0])),
      () =>
        seller.call(offerRoutes.reoffer, {
          ...at(unsold),
          body: { commitsToDelivery: true },
        }),
    ]) {
      await expect(command()).rejects.toThrow('cooperative_suspended');
    }
  });

  it('tells its staff why, once', async () => {
    const { cooperative, seller } = await createOfferFixture(market);
    await suspendCooperative(cooperative);
    await suspendCooperative(cooperative);
    expect((await seller.call(cooperativeRoutes.mine)).suspension?.reason).toBe(
      REASON,
    );
    expect(await market.notifications(seller)).toMatchObject([
      { type: 'cooperative_suspended', facts: { reason: REASON } },
    ]);
  });
});

describe('reinstating a cooperative', () => {
  it('brings back the runs of its schedules, but no single offer', async () => {
    const { cooperative, seller, announceOffer, publishSchedule } =
      await createOfferFixture(market);
    await announceOffer();
    const { runs } = await publishSchedule();
    await suspendCooperative(cooperative);
    await reinstateCooperative(cooperative);
    const { items } = await seller.call(auctionRoutes.list, {
      query: { status: 'scheduled' },
    });
    expect(items.map(({ id }) => id)).toEqual(runs.map(({ id }) => id));
  });

  it('is in the audit log after its suspension', async () => {
    const { cooperative } = await createOfferFixture(market);
    await suspendCooperative(cooperative);
    await reinstateCooperative(cooperative);
    const { items } = await market.admin.call(deskRoutes.auditLog, {
      query: { limit: 2 },
    });
    expect(items).toMatchObject([
      { action: 'cooperative_reinstated', refId: cooperative.id },
      {
        action: 'cooperative_suspended',
        note: expect.stringContaining(REASON),
      },
    ]);
  });
});
