import type { ClearingPrice } from '@kwian/core/contract/symbols/clearingPrice';
import { toIso } from '@kwian/core/format/time';
import { kgToTonnes, satangToBaht } from '@kwian/core/rules/common/money';
import type { QueryContext } from '../platform/context';

interface SaleRow {
  id: string;
  symbol_version: number;
  ends_at: number;
  clearing_price_satang: number;
  margin_price_thb: number;
  high_bid_thb: number;
  covered_kg: number;
}

const toClearingPrice = (row: SaleRow): ClearingPrice => ({
  auctionId: row.id,
  symbolVersion: row.symbol_version,
  closedAt: toIso(row.ends_at),
  priceTHB: satangToBaht(row.clearing_price_satang),
  lowTHB: row.margin_price_thb,
  highTHB: row.high_bid_thb,
  soldT: kgToTonnes(row.covered_kg),
});

/** A symbol's latest sales, newest first. */
export const clearingPrices = (
  context: QueryContext,
  symbolId: string,
  count: number,
  beforeMs = Number.MAX_SAFE_INTEGER,
): ClearingPrice[] =>
  context.store
    .all<SaleRow>(
      `SELECT id, symbol_version, ends_at, clearing_price_satang, margin_price_thb, high_bid_thb, covered_kg
       FROM auctions WHERE symbol_id = ? AND clearing_price_satang IS NOT NULL AND ends_at < ?
       ORDER BY ends_at DESC, id DESC LIMIT ?`,
      symbolId,
      beforeMs,
      count,
    )
    .map(toClearingPrice);
