import type { Lot } from '@kwian/core/contract/auctions/lot';
import type { EvidenceInput } from '@kwian/core/contract/offers/offerTerms';
import { offerRefusals } from '@kwian/core/contract/refusals/offers';
import type { SymbolVersion } from '@kwian/core/contract/symbols/definition';
import { MINUTE_MS } from '@kwian/core/limits';
import { isSameValue } from '@kwian/core/rules/common/merge';
import { measurementRefusal } from '@kwian/core/rules/symbols/quality';
import type { AuctionRow } from '../auctions/queries/reading';
import type { Seller } from '../platform/actor';
import type { QueryContext, WriteContext } from '../platform/context';
import { attachPhotos, releasePhotos } from '../services/uploads/attach';
import { getLot } from '../symbols/lot';
import { toTradeTerms, type LotTerms } from './publishing/lotTerms';

/** Everything that an edit of one offer can change, by the request's field names. */
export interface OfferValues
  extends LotTerms, Pick<Lot, 'photoUrls' | 'measurements'> {
  readonly symbolId: string;
  readonly startsAt: number;
}

export const getOfferValues = (
  context: QueryContext,
  row: AuctionRow,
): OfferValues => ({
  ...toTradeTerms(row),
  ...getLot(context, row.id),
  symbolId: row.symbol_id,
  startsAt: row.starts_at,
  durationMin: (row.ends_at - row.starts_at) / MINUTE_MS,
});

/** Creates or updates a lot, leaving its photos and measurements as they are. */
export function saveLot(
  context: WriteContext,
  auctionId: string,
  commitmentId: string,
  { cropYear, note }: Pick<Lot, 'cropYear' | 'note'>,
): void {
  context.store.run(
    `INSERT INTO lots (auction_id, commitment_id, photo_urls, measurements, crop_year, note)
     VALUES (@auctionId, @commitmentId, '[]', '[]', @cropYear, @note)
     ON CONFLICT (auction_id) DO UPDATE
     SET commitment_id = @commitmentId, crop_year = @cropYear, note = @note`,
    { auctionId, commitmentId, cropYear, note },
  );
}

/** Whether the lot differs from `previous` in anything but its photos. Such a change ends its automatic bids. */
export function hasLotChanged(
  context: QueryContext,
  auctionId: string,
  previous: Lot,
): boolean {
  const lot = getLot(context, auctionId);
  return (['measurements', 'cropYear', 'note'] as const).some(
    name => !isSameValue(lot[name], previous[name]),
  );
}

function writeEvidence(
  context: WriteContext,
  auctionId: string,
  { photoUrls, measurements }: Pick<Lot, 'photoUrls' | 'measurements'>,
): void {
  context.store.run(
    'UPDATE lots SET photo_urls = ?, measurements = ? WHERE auction_id = ?',
    JSON.stringify(photoUrls),
    JSON.stringify(measurements),
    auctionId,
  );
}

/** Replaces a lot's photos and measurements, which must meet its symbol's limits. */
export function saveEvidence(
  context: WriteContext,
  seller: Seller,
  lot: { auctionId: string; symbol: SymbolVersion },
  { photoUrls = [], measurements = [] }: EvidenceInput,
): void {
  const refusal = measurementRefusal(lot.symbol.limits, measurements);
  if (refusal) throw refusal;
  const urls = [...new Set(photoUrls)];
  attachPhotos(context, seller, urls, 'signed_in');
  releasePhotos(context, getLot(context, lot.auctionId).photoUrls);
  writeEvidence(context, lot.auctionId, { photoUrls: urls, measurements });
}

/**
 * For a lot that is moving to `symbol`: other goods keep no photo or measurement,
 * and the same goods must meet the limits of its new version.
 */
export function refitEvidence(
  context: WriteContext,
  auction: { id: string; symbol_id: string; starts_at: number },
  symbol: SymbolVersion,
): void {
  const { photoUrls, measurements } = getLot(context, auction.id);
  if (symbol.id !== auction.symbol_id) {
    releasePhotos(context, photoUrls);
    writeEvidence(context, auction.id, { photoUrls: [], measurements: [] });
  } else if (measurementRefusal(symbol.limits, measurements)) {
    throw offerRefusals.run_outside_limits(auction.starts_at);
  }
}
