import {
  auctionRoutes,
  type Auction,
} from '@kwian/core/contract/auctions/auctions';
import Database from 'better-sqlite3';
import { expect, test, vi } from 'vitest';
import { placeBid } from '../../src/auctions/bids';
import { verifyClosedAuctions } from '../../src/auctions/queries/verify';
import { createLog } from '../../src/platform/system/log';
import type { Client } from '../support/client';
import { auctionScene } from './scene';

const { market, a, b, c, offer, refusedBid, statesOf, ordersOf } =
  await auctionScene({
    log: createLog('silent'),
  });

/** Without HTTP, so that several are sure to share a commit. */
const queueBid = (
  buyer: Client,
  { id }: Auction,
  priceTHB: number,
  idempotencyKey?: string,
) =>
  placeBid(market.server.context, {
    auctionId: id,
    buyerId: buyer.userId,
    request: { qtyT: 50, priceTHB },
    idempotencyKey,
  });

test('a full disk refuses the bid, broadcasts nothing and leaves the book as it was', async () => {
  const auction = await offer();
  const watcher = await market.listen(c, auction);
  const { db } = market.store;
  db.pragma('max_page_count = 1');

  let accepted = 0;
  const bidNext = () =>
    (accepted % 2 ? a : b).send(auctionRoutes.bid, {
      params: { id: auction.id },
      body: { qtyT: 50, priceTHB: 15_000 + accepted * 100 },
      idempotencyKey: String(accepted).padEnd(100, '-'),
    });
  let reply = await bidNext();
  while (reply.status === 201 && ++accepted < 500) reply = await bidNext();

  expect(reply).toMatchObject({ status: 503, body: { code: 'bid_not_saved' } });
  await watcher.settle();
  expect(watcher.all('bid:new')).toHaveLength(accepted);
  const priceTHB = 15_000 + (accepted - 1) * 100;
  expect(await market.auction(auction)).toMatchObject({
    bidCount: accepted,
    highBidTHB: priceTHB,
    book: [{ priceTHB }],
  });

  db.pragma('max_page_count = 1000000');
  expect((await bidNext()).status).toBe(201);
  await market.close(auction);
  expect(await ordersOf(auction)).toMatchObject([{ priceTHB: priceTHB + 100 }]);
  expect(verifyClosedAuctions(market.store)).toEqual([]);
});

test('a bid that fails halfway costs the others of its commit nothing', async () => {
  const auction = await offer();
  const earlier = await queueBid(a, auction, 15_000, 'sent twice');
  const watcher = await market.listen(c, auction);
  market.store.db.exec(
    `CREATE TEMP TRIGGER failing BEFORE UPDATE ON auctions WHEN NEW.high_bid_thb = 66666
     BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END`,
  );
  expect(
    await Promise.allSettled([
      queueBid(b, auction, 66_666),
      queueBid(a, auction, 15_000, 'sent twice'),
      queueBid(c, auction, 15_100),
    ]),
  ).toMatchObject([
    { reason: { code: 'bid_not_saved' } },
    { value: { id: earlier.id } },
    { value: { seq: earlier.seq + 1, filledT: 50 } },
  ]);
  await watcher.settle();
  expect(watcher.all('bid:new')).toMatchObject([{ priceTHB: 15_100 }]);
  expect(await statesOf(b, auction)).toEqual([]);
});

test('a close that fails holds up no other, and is tried again', async () => {
  const [stuck, other] = [await offer(), await offer()];
  await market.bid(a, stuck, 50, 77_777);
  await market.bid(a, other, 50, 15_000);
  market.store.db.exec(
    `CREATE TEMP TRIGGER failing_order BEFORE INSERT ON orders WHEN NEW.price_thb = 77777
     BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END`,
  );
  await expect(market.close(other)).rejects.toThrow('advance auctions');
  expect((await market.auction(stuck)).status).toBe('live');
  expect(await ordersOf(other)).toHaveLength(1);

  market.store.db.exec('DROP TRIGGER failing_order');
  await market.runJobs();
  expect(await ordersOf(stuck)).toHaveLength(1);
});

test('a failed fsync is not reported as `bid_not_saved`', async () => {
  const auction = await offer();
  vi.spyOn(market.store, 'insert').mockImplementationOnce(() => {
    throw new Database.SqliteError('disk I/O error', 'SQLITE_IOERR_FSYNC');
  });
  await queueBid(a, auction, 15_000);

  // The second bid inserts an outbid notification.
  expect(await refusedBid(b, auction, 50, 16_000)).toMatchObject({
    code: 'server_error',
  });
});
