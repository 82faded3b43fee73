import { buyerRoutes } from '@kwian/core/contract/admin/buyers';
import {
  auctionRoutes,
  type Auction,
} from '@kwian/core/contract/auctions/auctions';
import { describe, expect, test } from 'vitest';
import type { Client } from '../support/client';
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

const body = { reason: 'Under investigation' };
const suspend = ({ userId }: Client) =>
  market.admin.call(buyerRoutes.suspend, { params: { userId }, body });
const cancellation = ({ id }: Auction) => ({ params: { id }, body });

describe('suspension', () => {
  test('the outbid bid wins again, its owner is told, and the extension stays', async () => {
    const [auction, rogue] = [await offer(), await market.buyer()];
    await market.bid(a, auction, 50, 15_000);
    market.clock.set(Date.parse(auction.endsAt) - 1);
    await market.bid(rogue, auction, 50, 20_000);
    const watcher = await market.listen(b, auction);
    await suspend(rogue);

    const { seq } = await watcher.waitFor('auction:changed');
    expect(await market.auction(auction)).toMatchObject({
      seq,
      highBidTHB: 15_000,
      proceedsTHB: 750_000,
      extensions: 1,
    });
    expect(await statesOf(a, auction)).toEqual(['active 50']);
    expect((await noticesOf(a, auction))[0]).toMatchObject({
      type: 'winning_again',
      facts: { keptT: 50 },
    });
    expect(await refusedBid(rogue, auction, 50, 21_000)).toMatchObject({
      status: 403,
      code: 'suspended',
    });
    expect((await market.bid(b, auction, 50, 15_100)).filledT).toBe(50);
  });

  test('it revives no replaced bid, and reinstating restores no withdrawn one', async () => {
    const [auction, rogue] = [await offer(), await market.buyer()];
    const { id } = await market.bid(a, auction, 10, 15_000);
    await market.bid(a, auction, 10, 15_100, { replacesBidId: id });
    await market.bid(rogue, auction, 40, 15_200);
    await suspend(rogue);
    await market.admin.call(buyerRoutes.reinstate, {
      params: { userId: rogue.userId },
      body,
    });
    expect(await noticesOf(a, auction)).toEqual([]);
    await market.close(auction);
    expect(await statesOf(rogue, auction)).toEqual(['withdrawn 0']);
    expect(await ordersOf(auction)).toMatchObject([
      { qtyT: 10, priceTHB: 15_100 },
    ]);
  });

  test('once time is up the bid has won, though no job has closed the auction', async () => {
    const [auction, rogue] = [await offer(), await market.buyer()];
    await market.bid(rogue, auction, 50, 15_000);
    market.clock.set(auction.endsAt);
    await suspend(rogue);
    expect(await statesOf(rogue, auction)).toEqual(['won 50']);
  });
});

describe("an admin's cancellation", () => {
  test('withdraws every bid, tells everyone concerned and makes no order', async () => {
    const auction = await offer();
    const { seq } = await market.bid(a, auction, 50, 15_000);
    const watcher = await market.listen(b, auction);
    expect(
      await market.admin.call(auctionRoutes.cancel, cancellation(auction)),
    ).toMatchObject({
      status: 'cancelled',
      cancelReason: body.reason,
      coveredT: 0,
      highBidTHB: null,
    });
    expect((await watcher.waitFor('auction:changed')).seq).toBe(seq + 1);
    expect((await refusedBid(c, auction, 50, 16_000)).code).toBe(
      'auction_closed',
    );

    await market.close(auction);
    expect(await statesOf(a, auction)).toEqual(['withdrawn 0']);
    expect(await ordersOf(auction)).toEqual([]);
    for (const user of [a, seller]) {
      expect(await noticesOf(user, auction)).toMatchObject([
        { type: 'auction_cancelled' },
      ]);
    }
  });

  test('comes too late once time is up', async () => {
    const auction = await offer();
    market.clock.set(auction.endsAt);
    expect(
      await market.admin.refusal(auctionRoutes.cancel, cancellation(auction)),
    ).toMatchObject({ status: 409, code: 'auction_closed' });
  });
});
