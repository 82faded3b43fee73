import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type { OfferRecord } from '@kwian/core/contract/offers/offers';
import { kgToTonnes } from '@kwian/core/rules/common/money';
import { toAuction, type AuctionRow } from '../auctions/queries/reading';
import type { QueryContext } from '../platform/context';
import { getRevision } from '../platform/database/revisions';
import { getLot } from '../symbols/lot';
import { currentRow } from '../symbols/versions';
import { findCommitment } from './publishing/commitments';
import { canRestore } from './schedules/restore';
import { findReoffers, findSourceAuction, getReofferableT } from './unsold';

export function getOfferRecord(
  context: QueryContext,
  row: AuctionRow,
): OfferRecord {
  const lot = context.store.get<{ commitment_id: string }>(
    'SELECT commitment_id FROM lots WHERE auction_id = ?',
    row.id,
  );
  if (!lot) throw commonRefusals.not_found();
  const source = findSourceAuction(context, row.id);
  const isSymbolRetired =
    currentRow(context, row.symbol_id).retired_at !== null;

  function getMaxVolumeT(): number | null {
    if (isSymbolRetired) return kgToTonnes(row.volume_kg);
    return source ? getReofferableT(context, source, row.id) : null;
  }

  return {
    auctionId: row.id,
    revision: getRevision(context, row.id),
    auction: toAuction(context, row),
    lot: getLot(context, row.id),
    commitment: findCommitment(context, lot.commitment_id),
    reofferableT: getReofferableT(context, row),
    reofferedAsId: findReoffers(context, row.id).at(-1)?.id ?? null,
    reoffersAuctionId: source?.id ?? null,
    maxVolumeT: getMaxVolumeT(),
    isSymbolRetired,
    canRestore: canRestore(context, row),
  };
}
