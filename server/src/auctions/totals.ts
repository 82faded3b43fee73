import type { Book } from '@kwian/core/rules/auctions/book';
import type { Store } from '../platform/database/store';
import type { AuctionRow } from './queries/reading';

/** Writes a book's totals to its auction. Returns the new row. */
export function saveTotals(
  store: Store,
  row: AuctionRow,
  book: Book,
  counts: Pick<AuctionRow, 'seq' | 'bid_count'> = row,
): AuctionRow {
  const { margin } = book;
  // In V8, spreading an object that was itself made by a spread is three times slower.
  const next: AuctionRow = Object.assign({}, row, {
    seq: counts.seq,
    bid_count: counts.bid_count,
    high_bid_thb: book.highBidTHB,
    covered_kg: book.coveredKg,
    proceeds_satang: book.proceedsSatang,
    margin_price_thb: margin?.priceTHB ?? null,
    margin_seq: margin?.seq ?? null,
    margin_filled_kg: margin?.filledKg ?? null,
  });
  store.run(
    `UPDATE auctions SET seq = ?, bid_count = ?, high_bid_thb = ?, covered_kg = ?,
       proceeds_satang = ?, margin_price_thb = ?, margin_seq = ?, margin_filled_kg = ?
     WHERE id = ?`,
    next.seq,
    next.bid_count,
    next.high_bid_thb,
    next.covered_kg,
    next.proceeds_satang,
    next.margin_price_thb,
    next.margin_seq,
    next.margin_filled_kg,
    row.id,
  );
  return next;
}
