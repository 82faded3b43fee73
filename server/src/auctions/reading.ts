import type {
  Auction,
  AuctionResult,
  AuctionStatus,
} from '@kwian/core/contract/auctions';
import type { SymbolSummary } from '@kwian/core/contract/definition';
import type { Quote } from '@kwian/core/contract/events';
import type { Commodity } from '@kwian/core/contract/fields';
import { commonRefusals } from '@kwian/core/contract/refusal';
import { toIso } from '@kwian/core/format/time';
import type { Margin } from '@kwian/core/rules/allocation';
import type { AuctionTiming } from '@kwian/core/rules/auctionTime';
import type { BiddingTerms } from '@kwian/core/rules/bidding';
import { kgToTonnes, satangToBaht } from '@kwian/core/rules/money';
import { deliveryDeadlineMs } from '@kwian/core/rules/orderStates';
import type { Actor } from '../actor';
import { cooperativeSummary } from '../cooperatives/reading';
import type { Market } from '../market';
import { symbolSummary } from '../symbols/versions';

export interface AuctionRow {
  id: string;
  schedule_id: string | null;
  cooperative_id: string;
  symbol_id: string;
  symbol_version: number;
  commodity: Commodity;
  status: AuctionStatus;
  starts_at: number;
  ends_at: number;
  volume_kg: number;
  min_bid_kg: number;
  min_price_thb: number;
  tick_thb: number;
  cancel_reason: string | null;
  extensions: number;
  seq: number;
  bid_count: number;
  high_bid_thb: number | null;
  covered_kg: number;
  proceeds_satang: number;
  margin_price_thb: number | null;
  margin_seq: number | null;
  margin_filled_kg: number | null;
  clearing_price_satang: number | null;
}

export const auctionById = (
  market: Market,
  auctionId: string,
): AuctionRow | undefined =>
  market.store.get('SELECT * FROM auctions WHERE id = ?', auctionId);

export function findAuction(market: Market, auctionId: string): AuctionRow {
  const row = auctionById(market, auctionId);
  if (!row) throw commonRefusals.not_found();
  return row;
}

/** Buyers and admins see every auction, and a seller only its own cooperative's. */
export function visibleAuction(
  market: Market,
  actor: Actor,
  auctionId: string,
): AuctionRow {
  const row = findAuction(market, auctionId);
  if (actor.role === 'seller' && actor.cooperativeId !== row.cooperative_id) {
    throw commonRefusals.not_found();
  }
  return row;
}

export const timingOf = (row: AuctionRow): AuctionTiming => ({
  status: row.status,
  startsAt: row.starts_at,
  endsAt: row.ends_at,
  extensions: row.extensions,
});

export const termsOf = (row: AuctionRow): BiddingTerms => ({
  minBidKg: row.min_bid_kg,
  minPriceTHB: row.min_price_thb,
  tickTHB: row.tick_thb,
});

export const marginOf = ({
  margin_seq: seq,
  margin_price_thb: priceTHB,
  margin_filled_kg: filledKg,
}: AuctionRow): Margin | undefined =>
  seq && priceTHB && filledKg ? { seq, priceTHB, filledKg } : undefined;

export const symbolOf = (market: Market, row: AuctionRow): SymbolSummary =>
  symbolSummary(market, row.symbol_id, row.symbol_version);

export const resultOf = (row: AuctionRow): AuctionResult => ({
  soldT: kgToTonnes(row.covered_kg),
  unsoldT: kgToTonnes(row.volume_kg - row.covered_kg),
  totalTHB: satangToBaht(row.proceeds_satang),
  clearingPriceTHB:
    row.clearing_price_satang === null
      ? null
      : satangToBaht(row.clearing_price_satang),
  lowTHB: row.margin_price_thb,
  highTHB: row.high_bid_thb,
});

export const quotedFields = (row: AuctionRow): Omit<Quote, 'auctionId'> => ({
  seq: row.seq,
  status: row.status,
  endsAt: toIso(row.ends_at),
  extensions: row.extensions,
  bidCount: row.bid_count,
  highBidTHB: row.high_bid_thb,
  coveredT: kgToTonnes(row.covered_kg),
  proceedsTHB: satangToBaht(row.proceeds_satang),
  result: row.status === 'closed' ? resultOf(row) : null,
});

/** An auction as someone without bids in it sees it. */
export const toAuction = (market: Market, row: AuctionRow): Auction => ({
  id: row.id,
  scheduleId: row.schedule_id,
  symbolId: row.symbol_id,
  cooperativeId: row.cooperative_id,
  symbol: symbolOf(market, row),
  cooperative: cooperativeSummary(market, row.cooperative_id),
  startsAt: toIso(row.starts_at),
  deliverBy: toIso(deliveryDeadlineMs(row.ends_at)),
  volumeT: kgToTonnes(row.volume_kg),
  minBidT: kgToTonnes(row.min_bid_kg),
  minPriceTHB: row.min_price_thb,
  tickTHB: row.tick_thb,
  cancelReason: row.cancel_reason,
  myPosition: null,
  ...quotedFields(row),
});
