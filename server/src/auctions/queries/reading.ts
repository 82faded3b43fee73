import type {
  Auction,
  AuctionResult,
  AuctionStatus,
  CancelCause,
} from '@kwian/core/contract/auctions/auctions';
import type {
  OutbidRule,
  SaleTerms,
} from '@kwian/core/contract/auctions/saleTerms';
import type { Commodity } from '@kwian/core/contract/common/fields';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type { Quote } from '@kwian/core/contract/events';
import type { SymbolSummary } from '@kwian/core/contract/symbols/definition';
import { toCancelReason } from '@kwian/core/format/cancellation';
import { toIso, toIsoOrNull } from '@kwian/core/format/time';
import type { Margin } from '@kwian/core/rules/auctions/allocation';
import type { AuctionTiming } from '@kwian/core/rules/auctions/auctionTime';
import type { BiddingTerms } from '@kwian/core/rules/auctions/bidding';
import { findKeyMeasurement } from '@kwian/core/rules/auctions/keyMeasurement';
import { kgToTonnes, satangToBaht } from '@kwian/core/rules/common/money';
import { deliveryDeadlineMs } from '@kwian/core/rules/orders/orderStates';
import { getCooperativeSummary } from '../../members/cooperatives/reading';
import type { Actor } from '../../platform/actor';
import type { QueryContext } from '../../platform/context';
import { getLot } from '../../symbols/lot';
import { symbolSummary, symbolVersion } from '../../symbols/versions';
import type { AuctionQueryContext } from '../context';

export interface SaleTermsRow {
  outbid_rule: OutbidRule;
  payment_due_days: number | null;
  delivery_radius_km: number | null;
  moisture_deduction_kg_per_t: number | null;
}

export const toSaleTerms = (row: SaleTermsRow): SaleTerms => ({
  outbidRule: row.outbid_rule,
  paymentDueDays: row.payment_due_days,
  deliveryRadiusKm: row.delivery_radius_km,
  moistureDeductionKgPerT: row.moisture_deduction_kg_per_t,
});

export interface AuctionRow extends SaleTermsRow {
  id: string;
  lot_number: number;
  schedule_id: string | null;
  cooperative_id: string;
  symbol_id: string;
  symbol_version: number;
  commodity: Commodity;
  status: AuctionStatus;
  starts_at: number;
  ends_at: number;
  held_at: number | null;
  volume_kg: number;
  min_bid_kg: number;
  min_price_thb: number;
  tick_thb: number;
  cancel_cause: CancelCause | null;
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
  context: QueryContext,
  auctionId: string,
): AuctionRow | undefined =>
  context.store.get('SELECT * FROM auctions WHERE id = ?', auctionId);

export function findAuction(
  context: QueryContext,
  auctionId: string,
): AuctionRow {
  const row = auctionById(context, auctionId);
  if (!row) throw commonRefusals.not_found();
  return row;
}

/** As `findAuction`, without a read if the engine has the auction. */
export const getCurrentRow = (
  context: AuctionQueryContext,
  auctionId: string,
): AuctionRow =>
  context.engine.findLoaded(auctionId)?.row ?? findAuction(context, auctionId);

/** Buyers and admins see every auction, and a seller only its own cooperative's. */
export function visibleAuction(
  context: QueryContext,
  actor: Actor,
  auctionId: string,
): AuctionRow {
  const row = findAuction(context, auctionId);
  if (actor.role === 'seller' && actor.cooperativeId !== row.cooperative_id) {
    throw commonRefusals.not_found();
  }
  return row;
}

export const toTiming = (row: AuctionRow): AuctionTiming => ({
  status: row.status,
  startsAt: row.starts_at,
  endsAt: row.ends_at,
  extensions: row.extensions,
  heldAt: row.held_at,
});

export const getTerms = (row: AuctionRow): BiddingTerms => ({
  minBidKg: row.min_bid_kg,
  minPriceTHB: row.min_price_thb,
  tickTHB: row.tick_thb,
  outbidRule: row.outbid_rule,
});

export const toMargin = ({
  margin_seq: seq,
  margin_price_thb: priceTHB,
  margin_filled_kg: filledKg,
}: AuctionRow): Margin | undefined =>
  seq && priceTHB && filledKg ? { seq, priceTHB, filledKg } : undefined;

export const getAuctionSymbol = (
  context: QueryContext,
  row: AuctionRow,
): SymbolSummary => symbolSummary(context, row.symbol_id, row.symbol_version);

export const toResult = (row: AuctionRow): AuctionResult => ({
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

const quotedFields = (row: AuctionRow): Omit<Quote, 'auctionId'> => ({
  seq: row.seq,
  status: row.status,
  endsAt: toIso(row.ends_at),
  extensions: row.extensions,
  bidCount: row.bid_count,
  heldAt: toIsoOrNull(row.held_at),
  highBidTHB: row.high_bid_thb,
  lowestWinningTHB: row.margin_price_thb,
  coveredT: kgToTonnes(row.covered_kg),
  proceedsTHB: satangToBaht(row.proceeds_satang),
  result: row.status === 'closed' ? toResult(row) : null,
});

export const toQuote = (row: AuctionRow): Quote => ({
  auctionId: row.id,
  ...quotedFields(row),
});

/** An auction as someone without bids in it sees it. */
export const toAuction = (context: QueryContext, row: AuctionRow): Auction => ({
  id: row.id,
  lotNumber: row.lot_number,
  scheduleId: row.schedule_id,
  symbolId: row.symbol_id,
  cooperativeId: row.cooperative_id,
  symbol: getAuctionSymbol(context, row),
  cooperative: getCooperativeSummary(context, row.cooperative_id),
  keyMeasurement: findKeyMeasurement(
    getLot(context, row.id).measurements,
    symbolVersion(context, row.symbol_id, row.symbol_version).limits,
  ),
  startsAt: toIso(row.starts_at),
  deliverBy: toIso(deliveryDeadlineMs(row.ends_at)),
  volumeT: kgToTonnes(row.volume_kg),
  minBidT: kgToTonnes(row.min_bid_kg),
  minPriceTHB: row.min_price_thb,
  tickTHB: row.tick_thb,
  ...toSaleTerms(row),
  cancelCause: row.cancel_cause,
  cancelReason: toCancelReason(row.cancel_cause, row.cancel_reason),
  myPosition: null,
  myAutoBid: null,
  ...quotedFields(row),
});
