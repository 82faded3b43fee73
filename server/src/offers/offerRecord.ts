import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type { OfferRecord } from '@kwian/core/contract/offers/offers';
import { visibleAuction } from '../auctions/queries/reading';
import type { Seller } from '../platform/actor';
import type { QueryContext } from '../platform/context';
import { findCommitment } from './publishing/commitments';
import { canRestore } from './schedules/restore';

export function offerRecord(
  context: QueryContext,
  seller: Seller,
  auctionId: string,
): OfferRecord {
  const auction = visibleAuction(context, seller, auctionId);
  // Cancelling a second offer frees its tonnes for a third.
  const lot = context.store.get<{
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
    commitment: findCommitment(context, lot.commitment_id),
    reofferedAsId: lot.reoffered_as_id,
    canRestore: canRestore(context, auction),
  };
}
