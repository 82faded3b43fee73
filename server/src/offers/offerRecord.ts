import type { OfferRecord } from '@kwian/core/contract/offers';
import { commonRefusals } from '@kwian/core/contract/refusal';
import type { Seller } from '../actor';
import type { Market } from '../market';
import { findCommitment } from './commitments';

export function offerRecord(
  market: Market,
  seller: Seller,
  auctionId: string,
): OfferRecord {
  // Cancelling a second offer frees its tonnes for a third.
  const row = market.store.get<{
    commitment_id: string;
    reoffered_as_id: string | null;
  }>(
    `SELECT l.commitment_id, again.id AS reoffered_as_id
     FROM lots l
     JOIN auctions a ON a.id = l.auction_id
     LEFT JOIN auctions again ON again.id = l.reoffered_as_id AND again.status <> 'cancelled'
     WHERE l.auction_id = ? AND a.cooperative_id = ?`,
    auctionId,
    seller.cooperativeId,
  );
  if (!row) throw commonRefusals.not_found();
  return {
    auctionId,
    commitment: findCommitment(market, row.commitment_id),
    reofferedAsId: row.reoffered_as_id,
  };
}
