import {
  auctionRoutes,
  type Auction,
} from '@kwian/core/contract/auctions/auctions';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import {
  scheduleRoutes,
  type ScheduleDetail,
} from '@kwian/core/contract/offers/schedules';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { afterAll, assert, beforeAll, describe, expect, it } from 'vitest';
import type { Client } from '../support/client';
import { startMarket, type TestMarket } from '../support/testMarket';
import { at, termsFor } from './terms';

const WINNER = {
  companyName: 'Siam Golden Mill',
  contactName: 'Malee Srisuk',
  address: '99 Mittraphap Road, Khon Kaen',
};
const DAILY = { recurrence: 'daily', startTime: '14:00' } as const;

let market: TestMarket;
let owner: Client;
let rival: Client;
let closed: Auction;
let schedule: ScheduleDetail;
let seenWhileLive: string;
/** Valid for every route, so that a refusal can only be about whose resource it is. */
let body: object;

const ordersSeenBy = async (seller: Client) =>
  (await seller.call(orderRoutes.list, { query: { auctionId: closed.id } }))
    .items;

beforeAll(async () => {
  market = await startMarket();
  owner = (await market.cooperative()).seller;
  rival = (await market.cooperative()).seller;
  closed = await market.offer(owner);
  await market.bid(await market.buyer(WINNER), closed, 30, 16_000);
  seenWhileLive = JSON.stringify([
    await market.auction(closed, owner),
    await ordersSeenBy(owner),
  ]);
  await market.close(closed);
  const terms = { ...termsFor(closed.symbolId), ...DAILY };
  schedule = await owner.call(scheduleRoutes.publish, { body: terms });
  body = {
    ...terms,
    volumeT: 1,
    reason: 'Not mine',
    photoUrls: [await market.photo(rival)],
  };
});
afterAll(() => market.stop());

describe('the selling cooperative', () => {
  it.each(Object.entries(WINNER))(
    "learns a winner's %s only after the close",
    async (_, detail) => {
      expect(seenWhileLive).not.toContain(detail);
      expect(JSON.stringify(await ordersSeenBy(owner))).toContain(detail);
    },
  );
});

describe('another cooperative', () => {
  it('lists none of its auctions, schedules, orders or winners', async () => {
    for (const route of [
      auctionRoutes.list,
      scheduleRoutes.list,
      orderRoutes.list,
    ]) {
      expect((await owner.call(route)).items).not.toEqual([]);
      expect((await rival.call(route)).items).toEqual([]);
    }
    expect(await ordersSeenBy(rival)).toEqual([]);
  });

  it.each([
    auctionRoutes.get,
    offerRoutes.get,
    offerRoutes.edit,
    offerRoutes.cancel,
    offerRoutes.skip,
    offerRoutes.restore,
    offerRoutes.reoffer,
  ])('gets 404 from $method $path', async route => {
    for (const auction of [closed, ...schedule.runs.slice(0, 1)]) {
      const input = { ...at(auction), ...('body' in route && { body }) };
      expect((await rival.refusal(route, input)).status).toBe(404);
    }
    expect(await owner.call(scheduleRoutes.get, at(schedule))).toEqual(
      schedule,
    );
  });

  it.each([
    scheduleRoutes.get,
    scheduleRoutes.edit,
    scheduleRoutes.pause,
    scheduleRoutes.resume,
    scheduleRoutes.end,
  ])('gets 404 from $method $path', async route => {
    const input = { ...at(schedule), ...('body' in route && { body }) };
    expect((await rival.refusal(route, input)).status).toBe(404);
    expect(await owner.call(scheduleRoutes.get, at(schedule))).toEqual(
      schedule,
    );
  });

  it.each([orderRoutes.get, orderRoutes.deliver])(
    'gets 404 from $method $path',
    async route => {
      const [order] = await ordersSeenBy(owner);
      assert(order);
      const input = { ...at(order), ...('body' in route && { body }) };
      expect((await rival.refusal(route, input)).status).toBe(404);
      expect(await ordersSeenBy(owner)).toEqual([order]);
    },
  );

  it('cannot claim its unsold tonnes', async () => {
    const refusal = await rival.refusal(offerRoutes.publish, {
      body: { ...body, reoffersAuctionId: closed.id },
    });
    expect(refusal.status).toBe(404);
  });

  it("cannot listen in its auction's room", async () => {
    await expect(market.listen(rival, closed)).rejects.toThrow('not_found');
  });

  it('does not get its auction by sending the same idempotency key', async () => {
    const stranger = (await market.cooperative()).seller;
    const call = { body: termsFor(closed.symbolId), idempotencyKey: 'same' };
    const first = await owner.call(offerRoutes.publish, call);
    expect((await stranger.call(offerRoutes.publish, call)).id).not.toBe(
      first.id,
    );
  });
});
