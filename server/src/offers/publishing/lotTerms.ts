import type { SaleTerms } from '@kwian/core/contract/auctions/saleTerms';
import {
  SMALLEST_LOT_T,
  type TermsInput,
} from '@kwian/core/contract/offers/offerTerms';
import { symbolRefusals } from '@kwian/core/contract/refusals/symbols';
import type { SymbolVersion } from '@kwian/core/contract/symbols/definition';
import { MINUTE_MS } from '@kwian/core/limits';
import { tonnesToKg } from '@kwian/core/rules/common/money';
import {
  pickSaleTerms,
  resolveSaleTerms,
} from '@kwian/core/rules/offers/saleTerms';
import type { AuctionTerms } from '../../auctions/terms';
import type { QueryContext } from '../../platform/context';
import { currentRow, offerableSymbol, toVersion } from '../../symbols/versions';

/** What is offered, in stored units and apart from when. */
export interface LotTerms extends Readonly<SaleTerms> {
  readonly symbol: SymbolVersion;
  readonly volumeKg: number;
  readonly minBidKg: number;
  readonly minPriceTHB: number;
  readonly tickTHB: number;
  readonly durationMin: number;
  readonly cropYear: string | null;
  readonly note: string | null;
}

/**
 * Returns the symbol's current version, or refuses if the seller reviewed another.
 * Only `announcedSymbolId`, the symbol of an auction being edited, may be retired.
 */
export function getReviewedSymbol(
  context: QueryContext,
  { symbolId, symbolVersion }: TermsInput,
  announcedSymbolId?: string,
): SymbolVersion {
  const symbol =
    symbolId === announcedSymbolId
      ? toVersion(currentRow(context, symbolId))
      : offerableSymbol(context, symbolId);
  if (symbolVersion !== undefined && symbolVersion !== symbol.version) {
    throw symbolRefusals.symbol_changed();
  }
  return symbol;
}

export const toLotTerms = (
  input: TermsInput,
  symbol: SymbolVersion,
  currentSaleTerms?: SaleTerms,
): LotTerms => ({
  ...resolveSaleTerms(input, symbol, currentSaleTerms),
  symbol,
  volumeKg: tonnesToKg(input.volumeT),
  minBidKg: tonnesToKg(input.minBidT ?? SMALLEST_LOT_T),
  minPriceTHB: input.minPriceTHB,
  tickTHB: input.tickTHB,
  durationMin: input.durationMin,
  cropYear: input.cropYear ?? null,
  note: input.note ?? null,
});

export const toAuctionTerms = (
  terms: LotTerms,
  startsAt: number,
): Omit<AuctionTerms, 'scheduleId' | 'cooperativeId'> => ({
  symbolId: terms.symbol.id,
  symbolVersion: terms.symbol.version,
  commodity: terms.symbol.commodity,
  startsAt,
  endsAt: startsAt + terms.durationMin * MINUTE_MS,
  volumeKg: terms.volumeKg,
  minBidKg: terms.minBidKg,
  minPriceTHB: terms.minPriceTHB,
  tickTHB: terms.tickTHB,
  saleTerms: pickSaleTerms(terms),
});
