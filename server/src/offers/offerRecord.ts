import type { OfferRecord } from '@kwian/core/contract/offers';
import { commonRefusals } from '@kwian/core/contract/refusal';
import type { Seller } from '../actor';
import { visibleAuction } from '../auctions/reading';
import type { Market } from '../market';
import { canRestore } from '../schedules/restore';
import { findCommitment } from '../publishing/commitments';

export function offerRecord(
  market: Market,
  seller: Seller,
  auctionId: string,
): OfferRecord {
  const auction = visibleAuction(market, seller, auctionId);
  // Cancelling a second offer frees its tonnes for a third.
  const lot = market.store.get<{
    commitment_id: string;
    reoffered_as_id: string | null;
  }>(
    `SELECT l.commitment_id, again.id AS reoffered_as_id
     FROM lots l
     LEFT JOIN auctions again ON again.id = l.reoffered_as_id AND again.status <> 'cancelled'
     WHERE l.auction_id = ?`,
    auctionId,
  );
  if (!lot) throw commonRefusals.not_found();
  return {
    auctionId,
    commitment: findCommitment(market, lot.commitment_id),
    reofferedAsId: lot.reoffered_as_id,
    canRestore: canRestore(market, auction),
  };
}
