import type { Bid, BidRequest } from '@kwian/core/contract/auctions/bids';
import {
  commonRefusals,
  type Refusal,
} from '@kwian/core/contract/common/refusal';
import { auctionRefusals } from '@kwian/core/contract/refusals/auctions';
import { isFinished } from '@kwian/core/rules/auctions/auctionTime';
import { bidId } from '@kwian/core/rules/auctions/ownBids';
import { tonnesToKg } from '@kwian/core/rules/common/money';
import type { WriteContext } from '../platform/context';
import type { AuctionQueryContext } from './context';
import { floorOf } from './floor';
import { bidByKey, toBid } from './queries/bidRows';
import { findAuction, type AuctionRow } from './queries/reading';

/** One request to bid. Copies of it carry the same key. */
export interface BidAttempt {
  readonly auctionId: string;
  readonly buyerId: string;
  readonly request: BidRequest;
  readonly idempotencyKey: string | undefined;
}

/** The answer that an attempt's key has already been given, if any. */
export function earlierVerdict(
  context: AuctionQueryContext,
  row: AuctionRow,
  { buyerId, request, idempotencyKey }: BidAttempt,
): Bid | Refusal | undefined {
  if (idempotencyKey === undefined) return undefined;
  const { store } = context;
  const isUnused =
    row.status === 'live' &&
    !floorOf(context, row)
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
  context: WriteContext,
  auctionId: string,
  buyerId: string,
  idempotencyKey: string,
): Bid | null {
  const row = findAuction(context, auctionId);
  const bid = bidByKey(context.store, auctionId, buyerId, idempotencyKey);
  if (bid) return toBid(context.store, row, bid);
  if (!isFinished(row.status)) {
    context.store.run(
      `INSERT INTO abandoned_bids (auction_id, buyer_id, idempotency_key) VALUES (?, ?, ?)
       ON CONFLICT DO NOTHING`,
      auctionId,
      buyerId,
      idempotencyKey,
    );
  }
  return null;
}
