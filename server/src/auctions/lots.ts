import type { SymbolVersion } from '@kwian/core/contract/definition';
import type { Lot } from '@kwian/core/contract/lot';
import type { EvidenceInput } from '@kwian/core/contract/offerTerms';
import { offerRefusals } from '@kwian/core/contract/refusals/offers';
import { measurementRefusal } from '@kwian/core/rules/quality';
import type { Seller } from '../actor';
import type { Market } from '../market';
import { attachPhotos, releasePhotos } from '../uploads/attach';

interface LotRow {
  photo_urls: string;
  measurements: string;
  crop_year: string | null;
  note: string | null;
}

export function lotOf(market: Market, auctionId: string): Lot {
  const row = market.store.get<LotRow>(
    'SELECT * FROM lots WHERE auction_id = ?',
    auctionId,
  );
  return {
    photoUrls: JSON.parse(row?.photo_urls ?? '[]') as Lot['photoUrls'],
    measurements: JSON.parse(row?.measurements ?? '[]') as Lot['measurements'],
    cropYear: row?.crop_year ?? null,
    note: row?.note ?? null,
  };
}

/** Creates or updates a lot, leaving its photos and measurements as they are. */
export function saveLot(
  market: Market,
  auctionId: string,
  commitmentId: string,
  { cropYear, note }: Pick<Lot, 'cropYear' | 'note'>,
): void {
  market.store.run(
    `INSERT INTO lots (auction_id, commitment_id, photo_urls, measurements, crop_year, note)
     VALUES (@auctionId, @commitmentId, '[]', '[]', @cropYear, @note)
     ON CONFLICT (auction_id) DO UPDATE
     SET commitment_id = @commitmentId, crop_year = @cropYear, note = @note`,
    { auctionId, commitmentId, cropYear, note },
  );
}

function writeEvidence(
  market: Market,
  auctionId: string,
  { photoUrls, measurements }: Pick<Lot, 'photoUrls' | 'measurements'>,
): void {
  market.store.run(
    'UPDATE lots SET photo_urls = ?, measurements = ? WHERE auction_id = ?',
    JSON.stringify(photoUrls),
    JSON.stringify(measurements),
    auctionId,
  );
}

/** Replaces a lot's photos and measurements, which must meet its symbol's limits. */
export function saveEvidence(
  market: Market,
  seller: Seller,
  lot: { auctionId: string; symbol: SymbolVersion },
  { photoUrls = [], measurements = [] }: EvidenceInput,
): void {
  const refusal = measurementRefusal(lot.symbol.limits, measurements);
  if (refusal) throw refusal;
  const urls = [...new Set(photoUrls)];
  attachPhotos(market, seller, urls, 'signed_in');
  releasePhotos(market, lotOf(market, lot.auctionId).photoUrls);
  writeEvidence(market, lot.auctionId, { photoUrls: urls, measurements });
}

/**
 * For a lot that is moving to `symbol`: other goods keep no photo or measurement,
 * and the same goods must meet the limits of its new version.
 */
export function refitEvidence(
  market: Market,
  auction: { id: string; symbol_id: string; starts_at: number },
  symbol: SymbolVersion,
): void {
  const { photoUrls, measurements } = lotOf(market, auction.id);
  if (symbol.id !== auction.symbol_id) {
    releasePhotos(market, photoUrls);
    writeEvidence(market, auction.id, { photoUrls: [], measurements: [] });
  } else if (measurementRefusal(symbol.limits, measurements)) {
    throw offerRefusals.run_outside_limits(auction.starts_at);
  }
}
