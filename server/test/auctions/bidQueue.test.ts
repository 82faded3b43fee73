import { setImmediate } from 'node:timers/promises';
import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { placeBid } from '../../src/auctions/bids';
import { auctionScene } from './scene';

const { market, a: buyer, offer } = await auctionScene();

let auction: Auction;
let pendingBids: Promise<unknown>[];

beforeEach(async () => {
  auction = await offer();
  pendingBids = [];
  vi.useFakeTimers({ toFake: ['performance'] });
});

afterEach(async () => {
  await Promise.all(pendingBids);
  vi.useRealTimers();
});

/** Submits `bidCount` bids and runs one event-loop iteration. */
async function runIteration(bidCount: number) {
  for (let index = 0; index < bidCount; index++) {
    pendingBids.push(
      placeBid(market.server.context, {
        auctionId: auction.id,
        buyerId: buyer.userId,
        request: { qtyT: auction.minBidT, priceTHB: auction.minPriceTHB },
        idempotencyKey: undefined,
      }),
    );
  }
  await setImmediate();
}

const countCommittedBids = () =>
  market.store.all('SELECT seq FROM bids WHERE auction_id = ?', auction.id)
    .length;

test('a single bid is committed in the iteration in which it arrives', async () => {
  await runIteration(1);
  expect(countCommittedBids()).toBe(1);
});

test('a batch is committed after the first iteration that adds no bid', async () => {
  await runIteration(2);
  await runIteration(1);
  expect(countCommittedBids()).toBe(0);

  await runIteration(0);
  expect(countCommittedBids()).toBe(3);
});

test('a growing batch is committed once its deadline has passed', async () => {
  await runIteration(2);
  vi.advanceTimersByTime(8);
  await runIteration(1);
  expect(countCommittedBids()).toBe(3);
});
