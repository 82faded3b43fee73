import { deskRoutes } from '@kwian/core/contract/admin/desk';
import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { interventionRoutes } from '@kwian/core/contract/auctions/interventions';
import { toIso } from '@kwian/core/format/time';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kwian/core/limits';
import { describe, expect, test } from 'vitest';
import { verifyClosedAuctions } from '../../src/auctions/queries/verify';
import { createLog } from '../../src/platform/system/log';
import { auctionScene } from './scene';

const {
  market,
  seller,
  a,
  b,
  offer,
  refusedBid,
  statesOf,
  ordersOf,
  getNoticeTypes,
  suspendBuyer,
} = await auctionScene({ log: createLog('silent') });
const { admin } = market;

describe('a hold', () => {
  test('keeps the auction live past its end, and refuses bids', async () => {
    const auction = await offer();
    await market.holdAuction(auction);
    await market.advance(HOUR_MS);
    expect(await refusedBid(a, auction, 10, 15_000)).toMatchObject({
      status: 409,
      code: 'auction_on_hold',
    });
  });

  test('is told to bidders and the cooperative, as is its end', async () => {
    const auction = await offer();
    await market.bid(a, auction, 10, 15_000);
    await market.holdAuction(auction);
    await market.resumeAuction(auction);
    for (const user of [a, seller]) {
      expect(await getNoticeTypes(user, auction)).toEqual([
        'auction_held',
        'auction_resumed',
      ]);
    }
  });

  test('of 24 hours cancels the auction and releases its bids', async () => {
    const auction = await offer();
    await market.bid(a, auction, 10, 15_000);
    await market.holdAuction(auction);
    await market.advance(DAY_MS);
    expect(await market.auction(auction, a)).toMatchObject({
      status: 'cancelled',
      cancelCause: 'hold_expired',
      myBids: [{ state: 'withdrawn' }],
    });
  });

  test('can cover all live lots in one action, and be lifted in one', async () => {
    await market.advance(DAY_MS);
    const auctionIds = [(await offer()).id, (await offer()).id];
    expect(
      await admin.call(interventionRoutes.holdAll, {
        body: { reason: 'Carrier outage' },
      }),
    ).toEqual({ auctionIds });
    expect(await admin.call(interventionRoutes.resumeAll)).toEqual({
      auctionIds,
    });
  });
});

describe('voiding', () => {
  async function placeSlippedRaise() {
    const auction = await offer();
    const firstBid = await market.bid(b, auction, 50, 15_000);
    await market.bid(a, auction, 30, 15_100);
    const raise = await market.bid(b, auction, 50, 51_200, {
      replacesBidId: firstBid.id,
    });
    return { auction, firstBid, raise };
  }

  test('a raise puts back the bid that it replaced', async () => {
    const { auction, raise } = await placeSlippedRaise();
    await market.voidBid(raise);
    await market.close(auction);
    expect(await statesOf(b, auction)).toEqual(['withdrawn 0', 'partial 20']);
    expect(verifyClosedAuctions(market.store)).toEqual([]);
  });

  test('tells the buyer and whoever wins again', async () => {
    const { auction, raise } = await placeSlippedRaise();
    await market.voidBid(raise);
    expect((await getNoticeTypes(b, auction)).at(-1)).toBe('bid_voided');
    expect((await getNoticeTypes(a, auction)).at(-1)).toBe('winning_again');
  });

  test('leaves at least 2 minutes', async () => {
    const { auction, raise } = await placeSlippedRaise();
    await market.advanceTo(Date.parse(auction.endsAt) - 1);
    await market.voidBid(raise);
    expect((await market.auction(auction)).endsAt).toBe(
      toIso(market.clock.now() + 2 * MINUTE_MS),
    );
  });

  test('is refused for a bid that no longer stands', async () => {
    const { firstBid } = await placeSlippedRaise();
    await expect(market.voidBid(firstBid)).rejects.toThrow('bid_not_standing');
  });

  test('is refused after the close', async () => {
    const { auction, raise } = await placeSlippedRaise();
    market.clock.set(auction.endsAt);
    await expect(market.voidBid(raise)).rejects.toThrow('auction_closed');
  });
});

test('the audit log names the lot and the cooperative of each action', async () => {
  const auction = await offer();
  await market.voidBid(await market.bid(a, auction, 10, 15_000));
  await market.holdAuction(auction);
  await market.resumeAuction(auction);

  const facts = {
    lot: {
      lotNumber: auction.lotNumber,
      cooperativeName: auction.cooperative.name,
    },
  };
  const { items } = await admin.call(deskRoutes.auditLog, {
    query: { limit: 3 },
  });
  expect(items).toMatchObject(
    ['auction_resumed', 'auction_held', 'bid_voided'].map(action => ({
      action,
      facts,
    })),
  );
});

describe('a close with mismatched totals', () => {
  async function createStuckAuction(bidder = a) {
    const auction = await offer();
    await market.bid(bidder, auction, 50, 15_000);
    market.store.run(
      'UPDATE auctions SET proceeds_satang = 1 WHERE id = ?',
      auction.id,
    );
    await market.close(auction);
    return auction;
  }

  test('is held, and admins are told', async () => {
    const auction = await createStuckAuction();
    expect((await market.auction(auction)).incidents).toMatchObject([
      { holdCause: 'totals_mismatch' },
    ]);
    expect(await getNoticeTypes(admin, auction)).toEqual(['auction_held']);
  });

  test('is repaired from its bids, with three days to deliver from then', async () => {
    const auction = await createStuckAuction();
    await market.advance(HOUR_MS);
    await admin.call(interventionRoutes.repair, { params: { id: auction.id } });
    expect(await ordersOf(auction)).toMatchObject([
      { totalTHB: 750_000, deliverBy: toIso(market.clock.now() + 3 * DAY_MS) },
    ]);
  });

  test('can be resumed, and then closes', async () => {
    const auction = await createStuckAuction();
    await market.resumeAuction(auction);
    await market.close(auction);
    expect(await ordersOf(auction)).toHaveLength(1);
  });

  test('can be cancelled', async () => {
    const { id } = await createStuckAuction();
    const cancelled = await admin.call(auctionRoutes.cancel, {
      params: { id },
      body: { reason: 'Corrupt' },
    });
    expect(cancelled.status).toBe('cancelled');
  });

  test('lets its bidder be suspended', async () => {
    const bidder = await market.buyer();
    const auction = await createStuckAuction(bidder);
    await suspendBuyer(bidder);
    expect(await statesOf(bidder, auction)).toEqual(['withdrawn 0']);
  });
});
