import type { Bid, BidRequest } from '@kwian/core/contract/bids';
import { commonRefusals, type Refusal } from '@kwian/core/contract/refusal';
import { auctionRefusals } from '@kwian/core/contract/refusals/auctions';
import { isFinished } from '@kwian/core/rules/auctionTime';
import { tonnesToKg } from '@kwian/core/rules/money';
import { bidId } from '@kwian/core/rules/ownBids';
import type { Market } from '../market';
import { bidByKey, toBid } from './bidRows';
import { floorOf } from './floor';
import { findAuction, type AuctionRow } from './reading';

/** One request to bid. Copies of it carry the same key. */
export interface BidAttempt {
  readonly auctionId: string;
  readonly buyerId: string;
  readonly request: BidRequest;
  readonly idempotencyKey: string | undefined;
}

/** The answer that an attempt's key has already been given, if any. */
export function earlierVerdict(
  market: Market,
  row: AuctionRow,
  { buyerId, request, idempotencyKey }: BidAttempt,
): Bid | Refusal | undefined {
  if (idempotencyKey === undefined) return undefined;
  const { store } = market;
  const isUnused =
    row.status === 'live' &&
    !floorOf(market, row)
      .bidders.get(buyerId)
      ?.idempotencyKeys.has(idempotencyKey);
  const bid = !isUnused && bidByKey(store, row.id, buyerId, idempotencyKey);
  if (bid) {
    const raisedId = bid.replacesSeq
      ? bidId(row.id, bid.replacesSeq)
      : undefined;
    const isSame =
      bid.priceTHB === request.priceTHB &&
      bid.qtyKg === tonnesToKg(request.qtyT) &&
      raisedId === request.replacesBidId;
    return isSame
      ? toBid(store, row, bid)
      : commonRefusals.idempotency_key_reused();
  }
  const abandoned = store.get(
    'SELECT 1 FROM abandoned_bids WHERE auction_id = ? AND buyer_id = ? AND idempotency_key = ?',
    row.id,
    buyerId,
    idempotencyKey,
  );
  return abandoned ? auctionRefusals.bid_abandoned() : undefined;
}

/** The bid that a key made. If there is none, the key can never make one. */
export function resolveBid(
  market: Market,
  auctionId: string,
  buyerId: string,
  idempotencyKey: string,
): Bid | null {
  const row = findAuction(market, auctionId);
  const bid = bidByKey(market.store, auctionId, buyerId, idempotencyKey);
  if (bid) return toBid(market.store, row, bid);
  if (!isFinished(row.status)) {
    market.store.run(
      `INSERT INTO abandoned_bids (auction_id, buyer_id, idempotency_key) VALUES (?, ?, ?)
       ON CONFLICT DO NOTHING`,
      auctionId,
      buyerId,
      idempotencyKey,
    );
  }
  return null;
}
