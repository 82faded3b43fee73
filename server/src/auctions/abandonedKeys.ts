import type { Refusal } from '@kwian/core/contract/common/refusal';
import { auctionRefusals } from '@kwian/core/contract/refusals/auctions';
import type { ReadStore, Store } from '../platform/database/store';
import type { AuctionRow } from './queries/reading';

/** Identifies one request of one buyer in one auction. Copies of it carry the same key. */
export interface RequestKey {
  readonly auctionId: string;
  readonly buyerId: string;
  readonly idempotencyKey: string | undefined;
}

/** The sender has been told that the request did not land, so a delayed copy must be refused. */
export function abandonKey(
  store: Store,
  row: AuctionRow,
  { buyerId, idempotencyKey }: RequestKey,
): void {
  if (row.status === 'closed') return;
  store.run(
    'INSERT INTO abandoned_bids (auction_id, buyer_id, idempotency_key) VALUES (?, ?, ?) ON CONFLICT DO NOTHING',
    row.id,
    buyerId,
    idempotencyKey,
  );
}

export function checkNotAbandoned(
  store: ReadStore,
  { auctionId, buyerId, idempotencyKey }: RequestKey,
): Refusal | undefined {
  if (idempotencyKey === undefined) return undefined;
  const abandoned = store.get(
    'SELECT 1 FROM abandoned_bids WHERE auction_id = ? AND buyer_id = ? AND idempotency_key = ?',
    auctionId,
    buyerId,
    idempotencyKey,
  );
  return abandoned ? auctionRefusals.bid_abandoned() : undefined;
}

/** A refused key is judged afresh, so a delayed copy of one could otherwise undo a stop. */
export function abandonRefusedMaximums(
  store: Store,
  { auctionId, buyerId }: RequestKey,
): void {
  store.run(
    `INSERT OR IGNORE INTO abandoned_bids (auction_id, buyer_id, idempotency_key)
     SELECT auction_id, buyer_id, idempotency_key FROM bid_attempts
     WHERE buyer_id = ? AND auction_id = ? AND kind = 'auto_bid' AND code IS NOT NULL AND idempotency_key IS NOT NULL`,
    buyerId,
    auctionId,
  );
}
