import { SMALLEST_LOT_T } from '@kwian/core/contract/offers/offerTerms';
import { offerRefusals } from '@kwian/core/contract/refusals/offers';
import { kgToTonnes } from '@kwian/core/rules/common/money';
import type { AuctionRow } from '../auctions/queries/reading';
import { getReleasedKg } from '../orders/releasedTonnes';
import type { QueryContext } from '../platform/context';

/** The lots that offer `sourceId`'s unsold tonnes, oldest first. Cancelling one frees its tonnes. */
export const findReoffers = (
  context: QueryContext,
  sourceId: string,
): AuctionRow[] =>
  context.store.all(
    `SELECT a.* FROM lots l JOIN auctions a ON a.id = l.auction_id
     WHERE l.reoffers_auction_id = ? AND a.status <> 'cancelled' ORDER BY a.lot_number`,
    sourceId,
  );

/** The auction that left this one's tonnes unsold. */
export const findSourceAuction = (
  context: QueryContext,
  auctionId: string,
): AuctionRow | undefined =>
  context.store.get(
    'SELECT a.* FROM lots l JOIN auctions a ON a.id = l.reoffers_auction_id WHERE l.auction_id = ?',
    auctionId,
  );

/** The tonnes of `source` that are free to offer again, counting those of the lot `editedId` as free. */
export function getReofferableT(
  context: QueryContext,
  source: AuctionRow,
  editedId?: string,
): number {
  if (source.status !== 'closed') return 0;
  const soldKg = source.covered_kg - getReleasedKg(context, source.id);
  const reofferedKg = findReoffers(context, source.id)
    .filter(({ id }) => id !== editedId)
    .reduce((sum, row) => sum + row.volume_kg, 0);
  const freeT = kgToTonnes(source.volume_kg - soldKg - reofferedKg);
  return freeT >= SMALLEST_LOT_T ? freeT : 0;
}

export function requireReofferableT(
  context: QueryContext,
  source: AuctionRow,
): number {
  const reofferableT = getReofferableT(context, source);
  if (reofferableT > 0) return reofferableT;
  const latest = findReoffers(context, source.id).at(-1);
  throw latest
    ? offerRefusals.already_reoffered(latest.id)
    : offerRefusals.nothing_to_reoffer(SMALLEST_LOT_T);
}
