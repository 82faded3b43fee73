import type { SaleTerms } from '@kwian/core/contract/auctions/saleTerms';
import {
  SMALLEST_LOT_T,
  type TermsInput,
} from '@kwian/core/contract/offers/offerTerms';
import { offerRefusals } from '@kwian/core/contract/refusals/offers';
import { symbolRefusals } from '@kwian/core/contract/refusals/symbols';
import type { SymbolVersion } from '@kwian/core/contract/symbols/definition';
import { MINUTE_MS } from '@kwian/core/limits';
import { kgToTonnes, tonnesToKg } from '@kwian/core/rules/common/money';
import {
  fitSaleTerms,
  getPricedAtMoisture,
  resolveSaleTerms,
} from '@kwian/core/rules/offers/saleTerms';
import {
  toSaleTerms,
  type AuctionRow,
  type SaleTermsRow,
} from '../../auctions/queries/reading';
import type { AuctionTerms } from '../../auctions/terms';
import type { QueryContext } from '../../platform/context';
import { currentRow, offerableSymbol, toVersion } from '../../symbols/versions';

interface TradeTerms extends Readonly<SaleTerms> {
  readonly volumeT: number;
  readonly minBidT: number;
  readonly minPriceTHB: number;
  readonly tickTHB: number;
}

/** What a lot is offered on, apart from its symbol and its start. */
export interface LotTerms extends TradeTerms {
  readonly durationMin: number;
  readonly cropYear: string | null;
  readonly note: string | null;
}

/** The columns that auctions and schedules share. */
export type TradeTermsRow = SaleTermsRow &
  Pick<AuctionRow, 'volume_kg' | 'min_bid_kg' | 'min_price_thb' | 'tick_thb'>;

export const toTradeTerms = (row: TradeTermsRow): TradeTerms => ({
  ...toSaleTerms(row),
  volumeT: kgToTonnes(row.volume_kg),
  minBidT: kgToTonnes(row.min_bid_kg),
  minPriceTHB: row.min_price_thb,
  tickTHB: row.tick_thb,
});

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

export function toLotTerms(
  input: TermsInput,
  symbol: SymbolVersion,
  currentSaleTerms?: SaleTerms,
): LotTerms {
  // Dropping it would leave the seller counting on a deduction that no order makes.
  if (input.moistureDeductionKgPerT && getPricedAtMoisture(symbol) === null) {
    throw offerRefusals.not_priced_at_moisture();
  }
  return {
    ...resolveSaleTerms(input, symbol, currentSaleTerms),
    volumeT: input.volumeT,
    minBidT: input.minBidT ?? SMALLEST_LOT_T,
    minPriceTHB: input.minPriceTHB,
    tickTHB: input.tickTHB,
    durationMin: input.durationMin,
    cropYear: input.cropYear ?? null,
    note: input.note ?? null,
  };
}

export const toAuctionTerms = (
  symbol: SymbolVersion,
  terms: LotTerms,
  startsAt: number,
): Omit<AuctionTerms, 'scheduleId' | 'cooperativeId'> => ({
  symbolId: symbol.id,
  symbolVersion: symbol.version,
  commodity: symbol.commodity,
  startsAt,
  endsAt: startsAt + terms.durationMin * MINUTE_MS,
  volumeKg: tonnesToKg(terms.volumeT),
  minBidKg: tonnesToKg(terms.minBidT),
  minPriceTHB: terms.minPriceTHB,
  tickTHB: terms.tickTHB,
  saleTerms: fitSaleTerms(terms, symbol),
});
