import { isDeepStrictEqual } from 'node:util';
import { allocate } from '@kwian/core/rules/auctions/allocation';
import { bidId } from '@kwian/core/rules/auctions/ownBids';
import { totalSatang } from '@kwian/core/rules/common/money';
import { deliveryDeadlineMs } from '@kwian/core/rules/orders/orderStates';
import type { ReadStore } from '../../platform/database/store';
import { everyBid, type BidRow } from './bidRows';
import type { AuctionRow } from './reading';

export interface OrderTerms {
  readonly buyerId: string;
  readonly cooperativeId: string;
  readonly qtyKg: number;
  readonly askedKg: number;
  readonly priceTHB: number;
  readonly totalSatang: number;
  readonly deliverBy: number;
}

export interface OrderDifference {
  readonly auctionId: string;
  readonly bidId: string;
  readonly orderId: string | null;
  /** Null for an order that no fill calls for. */
  readonly expected: OrderTerms | null;
  /** Null for a fill that has no order. */
  readonly found: OrderTerms | null;
}

/** The bids left standing when each, manual or automatic, has been placed in turn. */
function replay(bids: readonly BidRow[]): BidRow[] {
  const standing = new Map<number, BidRow>();
  for (const bid of bids) {
    if (bid.isVoided) continue;
    if (bid.replacesSeq !== null) standing.delete(bid.replacesSeq);
    if (bid.endedAs !== 'withdrawn') standing.set(bid.seq, bid);
  }
  return [...standing.values()];
}

function ordersDue(store: ReadStore, row: AuctionRow): Map<string, OrderTerms> {
  const standing =
    row.status === 'closed' ? replay(everyBid(store, row.id)) : [];
  return new Map(
    allocate(standing, row.volume_kg).map(({ bid, filledKg }) => [
      bidId(row.id, bid.seq),
      {
        buyerId: bid.buyerId,
        cooperativeId: row.cooperative_id,
        qtyKg: filledKg,
        askedKg: bid.qtyKg,
        priceTHB: bid.priceTHB,
        totalSatang: totalSatang(filledKg, bid.priceTHB),
        deliverBy: deliveryDeadlineMs(row.ends_at),
      },
    ]),
  );
}

function differencesIn(store: ReadStore, row: AuctionRow): OrderDifference[] {
  const due = ordersDue(store, row);
  const orders = store.all<OrderTerms & { id: string; bid_id: string }>(
    `SELECT id, bid_id, buyer_id AS buyerId, cooperative_id AS cooperativeId, qty_kg AS qtyKg,
       asked_kg AS askedKg, price_thb AS priceTHB, total_satang AS totalSatang, deliver_by AS deliverBy
     FROM orders WHERE auction_id = ?`,
    row.id,
  );
  const made = new Map(
    orders.map(({ id, bid_id, ...terms }) => [bid_id, { id, terms }]),
  );
  return [...new Set([...due.keys(), ...made.keys()])]
    .map(key => ({
      auctionId: row.id,
      bidId: key,
      orderId: made.get(key)?.id ?? null,
      expected: due.get(key) ?? null,
      found: made.get(key)?.terms ?? null,
    }))
    .filter(({ expected, found }) => !isDeepStrictEqual(expected, found));
}

/** Replays every closed auction from its bids, and returns the orders that differ. */
export const verifyClosedAuctions = (store: ReadStore): OrderDifference[] =>
  store
    .all<AuctionRow>(
      `SELECT * FROM auctions
       WHERE status = 'closed' OR EXISTS (SELECT 1 FROM orders WHERE auction_id = auctions.id)`,
    )
    .flatMap(row => differencesIn(store, row));
