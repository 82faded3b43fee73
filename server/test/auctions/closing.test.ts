import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import { toIso } from '@kwian/core/format/time';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kwian/core/limits';
import { describe, expect, test } from 'vitest';
import { auctionScene } from './scene';

const {
  market,
  seller,
  a,
  b,
  c,
  offer,
  refusedBid,
  statesOf,
  noticesOf,
  ordersOf,
} = await auctionScene();

const inAnHour = () => ({ startsAt: toIso(market.clock.now() + HOUR_MS) });

describe('the close', () => {
  test('Acceptance check 6: 30 t and 30 t on 50 t make orders of 30 t and 20 t', async () => {
    const auction = await offer();
    const watcher = await market.listen(c, auction);
    await market.bid(a, auction, 30, 16_000);
    await market.bid(b, auction, 30, 15_500);
    await market.close(auction);

    const deliverBy = toIso(Date.parse(auction.endsAt) + 3 * DAY_MS);
    const orders = await ordersOf(auction);
    expect(orders).toMatchObject([
      { qtyT: 30, priceTHB: 16_000, totalTHB: 480_000, deliverBy },
      { qtyT: 20, priceTHB: 15_500, totalTHB: 310_000, deliverBy },
    ]);
    expect(await statesOf(a, auction)).toEqual(['won 30']);
    expect((await market.auction(auction, b)).myBids).toMatchObject([
      { state: 'partial', filledT: 20, orderId: orders[1]?.id },
    ]);
    expect((await watcher.waitFor('auction:closed')).result).toEqual({
      soldT: 50,
      unsoldT: 0,
      totalTHB: 790_000,
      clearingPriceTHB: 15_800,
      lowTHB: 15_500,
      highTHB: 16_000,
    });
  });

  test('only a buyer who won nothing is told that they lost', async () => {
    const auction = await offer();
    await market.bid(a, auction, 25, 15_000);
    await market.bid(b, auction, 25, 15_000);
    await market.bid(b, auction, 50, 15_100);
    await market.close(auction);
    expect(await statesOf(b, auction)).toEqual(['won 50', 'lost 0']);
    expect(await noticesOf(a, auction)).toMatchObject([
      { type: 'lost' },
      { type: 'outbid' },
    ]);
    expect(await noticesOf(b, auction)).toEqual([]);
  });

  test('without bids there are no orders, and the cooperative is told', async () => {
    const auction = await offer();
    await market.close(auction);
    expect(await market.auction(auction)).toMatchObject({
      status: 'closed',
      result: { soldT: 0, unsoldT: 50, clearingPriceTHB: null },
    });
    expect(await ordersOf(auction)).toEqual([]);
    expect(await noticesOf(seller, auction)).toMatchObject([
      { type: 'auction_result', facts: { soldT: 0, volumeT: 50 } },
    ]);
  });

  test('the last clearing price skips auctions that sold nothing', async () => {
    const sold = await offer();
    await market.bid(a, sold, 12.345, 61_255);
    await market.close(sold);
    await market.close(await offer());
    expect(await ordersOf(sold)).toMatchObject([{ totalTHB: 756_192.98 }]);
    expect(
      (await market.auction(await offer())).lastClearingPrice,
    ).toMatchObject({ auctionId: sold.id, priceTHB: 61_255, soldT: 12.345 });
  });
});

describe('opening', () => {
  test('followers are told once, also when a bid comes before the job', async () => {
    const auction = await offer(inAnHour());
    await c.call(symbolRoutes.follow, {
      params: { symbolId: auction.symbolId },
    });
    market.clock.set(auction.startsAt);
    expect((await market.bid(a, auction, 1, 15_000)).state).toBe('active');
    await market.runJobs();
    await market.restart();
    expect(await noticesOf(c, auction)).toMatchObject([{ type: 'starting' }]);
    expect(await noticesOf(b, auction)).toEqual([]);
  });
});

describe('after downtime', () => {
  test('bidding goes on from the same book', async () => {
    const auction = await offer();
    const first = await market.bid(a, auction, 30, 16_000);
    await market.bid(b, auction, 30, 15_500);
    await market.restart(MINUTE_MS);
    expect((await refusedBid(a, auction, 10, 15_800)).details).toEqual({
      neededTHB: 16_100,
    });
    expect(await market.bid(a, auction, 10, 16_100)).toMatchObject({
      seq: first.seq + 2,
      bidderCode: first.bidderCode,
    });
    expect(await noticesOf(b, auction)).toMatchObject([
      { facts: { keptT: 10, qtyT: 30 } },
    ]);
  });

  test('an auction whose whole window was missed is cancelled', async () => {
    const auction = await offer(inAnHour());
    await market.restart(2 * HOUR_MS);
    expect(await market.auction(auction)).toMatchObject({
      status: 'cancelled',
      result: null,
    });
    expect(await noticesOf(seller, auction)).toMatchObject([
      { type: 'auction_missed' },
    ]);
  });
});

describe('when the clock steps back', () => {
  test('"Auction closed" stays true, though no job had run', async () => {
    const auction = await offer();
    await market.bid(a, auction, 50, 15_000);
    market.clock.set(auction.endsAt);
    expect((await refusedBid(b, auction, 50, 16_000)).code).toBe(
      'auction_closed',
    );
    market.clock.advance(-5 * MINUTE_MS);
    expect((await refusedBid(c, auction, 50, 15_100)).code).toBe(
      'auction_closed',
    );
    await market.advance(10 * MINUTE_MS);
    expect(await ordersOf(auction)).toMatchObject([{ priceTHB: 15_000 }]);
  });

  test('a live auction stays open, and a later bid neither ranks nor dates earlier', async () => {
    const auction = await offer();
    await market.advance(MINUTE_MS);
    const first = await market.bid(a, auction, 30, 15_000);
    await market.restart(-10 * MINUTE_MS);
    expect(await market.bid(b, auction, 30, 15_000)).toMatchObject({
      filledT: 20,
      createdAt: first.createdAt,
    });
  });
});
