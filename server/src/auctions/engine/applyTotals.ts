import type { LiveAuctionState } from '@kwian/core/rules/auctions/engine/state';
import type { AuctionRow } from '../queries/reading';

/** Copies each column by name: this runs for every bid, where a spread of them takes 7% of the time. */
export function applyTotals(
  row: AuctionRow,
  { book, seq, bidCount }: LiveAuctionState,
): AuctionRow {
  const { margin } = book;
  return {
    id: row.id,
    lot_number: row.lot_number,
    schedule_id: row.schedule_id,
    cooperative_id: row.cooperative_id,
    symbol_id: row.symbol_id,
    symbol_version: row.symbol_version,
    commodity: row.commodity,
    status: row.status,
    starts_at: row.starts_at,
    ends_at: row.ends_at,
    held_at: row.held_at,
    volume_kg: row.volume_kg,
    min_bid_kg: row.min_bid_kg,
    min_price_thb: row.min_price_thb,
    tick_thb: row.tick_thb,
    outbid_rule: row.outbid_rule,
    payment_due_days: row.payment_due_days,
    delivery_radius_km: row.delivery_radius_km,
    moisture_deduction_kg_per_t: row.moisture_deduction_kg_per_t,
    cancel_cause: row.cancel_cause,
    cancel_reason: row.cancel_reason,
    extensions: row.extensions,
    clearing_price_satang: row.clearing_price_satang,
    seq,
    bid_count: bidCount,
    high_bid_thb: book.highBidTHB,
    covered_kg: book.coveredKg,
    proceeds_satang: book.proceedsSatang,
    margin_price_thb: margin?.priceTHB ?? null,
    margin_seq: margin?.seq ?? null,
    margin_filled_kg: margin?.filledKg ?? null,
  };
}
