import { buyerRoutes } from '@kwian/core/contract/admin/buyers';
import {
  auctionRoutes,
  type Auction,
} from '@kwian/core/contract/auctions/auctions';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { toIso } from '@kwian/core/format/time';
import { HOUR_MS } from '@kwian/core/limits';
import { afterAll } from 'vitest';
import type { Client } from '../support/client';
import { startMarket, type MarketOptions } from '../support/testMarket';

/** A market for one test file, with a seller and the buyers A, B and C. */
export async function auctionScene(options?: MarketOptions) {
  const market = await startMarket(options);
  afterAll(() => market.stop());
  const [{ seller }, a, b, c] = await Promise.all([
    market.cooperative(),
    market.buyer(),
    market.buyer(),
    market.buyer(),
  ]);

  return {
    market,
    seller,
    a,
    b,
    c,
    offer: (terms?: Parameters<typeof market.offer>[1]) =>
      market.offer(seller, terms),

    refusedBid: (
      buyer: Client,
      { id }: Pick<Auction, 'id'>,
      qtyT: unknown,
      priceTHB: unknown,
      more: { replacesBidId?: string; idempotencyKey?: string } = {},
    ) =>
      buyer.refusal(auctionRoutes.bid, {
        params: { id },
        body: { qtyT, priceTHB, replacesBidId: more.replacesBidId },
        idempotencyKey: more.idempotencyKey,
      }),

    /** A buyer's bids, newest first, as "active 20". */
    statesOf: async (buyer: Client, auction: Auction) =>
      (await market.auction(auction, buyer)).myBids.map(
        bid => `${bid.state} ${bid.filledT}`,
      ),

    noticesOf: async (user: Client, auction: Auction) =>
      (await market.notifications(user)).filter(
        notice => notice.refId === auction.id,
      ),

    /** The types of a user's notices about an auction, oldest first. */
    getNoticeTypes: async (user: Client, { id }: Auction) =>
      (await market.notifications(user))
        .filter(notice => notice.refId === id)
        .map(notice => notice.type)
        .reverse(),

    announce: (terms?: Parameters<typeof market.offer>[1]) =>
      market.offer(seller, {
        startsAt: toIso(market.clock.now() + HOUR_MS),
        ...terms,
      }),

    suspendBuyer: ({ userId }: Client) =>
      market.admin.call(buyerRoutes.suspend, {
        params: { userId },
        body: { reason: 'Unpaid' },
      }),

    /** Best price first. */
    ordersOf: async ({ id }: Auction) => {
      const query = { auctionId: id };
      const { items } = await seller.call(orderRoutes.list, { query });
      return items.sort((one, other) => other.priceTHB - one.priceTHB);
    },
  };
}
