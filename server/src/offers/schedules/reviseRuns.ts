import type { SymbolVersion } from '@kwian/core/contract/symbols/definition';
import { MINUTE_MS } from '@kwian/core/limits';
import { runsOn } from '@kwian/core/rules/offers/runDays';
import { measurementRefusal } from '@kwian/core/rules/symbols/quality';
import type { AuctionContext } from '../../auctions/context';
import { getLot } from '../../auctions/queries/lot';
import { reviseAuction, updateAuctionTerms } from '../../auctions/terms';
import type { QueryContext } from '../../platform/context';
import { refitEvidence, saveLot } from '../lots';
import { toAuctionTerms, type LotTerms } from '../publishing/lotTerms';
import { comingHolidays } from './holidayCalendar';
import { patternOf, termsOf, type ScheduleRow } from './rows';
import {
  detachRun,
  findSuspendedRuns,
  runStartMs,
  suspendRun,
  unopenedRuns,
  type RunRow,
} from './runs';

/**
 * A run takes each term that the edit changed and keeps the rest, so that raising the
 * minimum for all runs does not undo the smaller volume that one of them was given.
 */
function revisedTerms(
  context: QueryContext,
  run: RunRow,
  before: LotTerms,
  after: LotTerms,
): LotTerms {
  const revised = <Term extends keyof LotTerms>(
    term: Term,
    own: LotTerms[Term],
  ): LotTerms[Term] => (before[term] === after[term] ? own : after[term]);
  const lot = getLot(context, run.id);
  const volumeKg = revised('volumeKg', run.volume_kg);
  return {
    symbol: after.symbol,
    volumeKg,
    minBidKg: Math.min(revised('minBidKg', run.min_bid_kg), volumeKg),
    minPriceTHB: revised('minPriceTHB', run.min_price_thb),
    tickTHB: revised('tickTHB', run.tick_thb),
    durationMin: revised(
      'durationMin',
      (run.ends_at - run.starts_at) / MINUTE_MS,
    ),
    outbidRule: revised('outbidRule', run.outbid_rule),
    paymentDueDays: revised('paymentDueDays', run.payment_due_days),
    deliveryRadiusKm: revised('deliveryRadiusKm', run.delivery_radius_km),
    moistureDeductionKgPerT: revised(
      'moistureDeductionKgPerT',
      run.moisture_deduction_kg_per_t,
    ),
    cropYear: revised('cropYear', lot.cropYear),
    note: revised('note', lot.note),
  };
}

function meetsQualityLimits(
  context: QueryContext,
  run: RunRow,
  symbol: SymbolVersion,
): boolean {
  const { measurements } = getLot(context, run.id);
  return !measurementRefusal(symbol.limits, measurements);
}

/** Applies a schedule edit to its unopened and suspended runs. */
export function reviseRuns(
  context: AuctionContext,
  before: ScheduleRow,
  after: ScheduleRow,
): void {
  const holidays = comingHolidays(context);
  const oldTerms = termsOf(context, before);
  const newTerms = termsOf(context, after);

  const getStartMs = (run: RunRow): number =>
    before.start_time === after.start_time
      ? run.starts_at
      : runStartMs(run.day, after.start_time);

  function reviseRun(run: RunRow): void {
    const lotTerms = revisedTerms(context, run, oldTerms, newTerms);
    const auctionTerms = toAuctionTerms(lotTerms, getStartMs(run));
    saveLot(context, run.id, after.commitment_id, lotTerms);
    refitEvidence(context, run, lotTerms.symbol);
    if (run.is_suspended) updateAuctionTerms(context, run.id, auctionTerms);
    else reviseAuction(context, run.id, auctionTerms);
  }

  for (const run of unopenedRuns(context, after.id)) {
    const isStillScheduled =
      getStartMs(run) > context.clock.now() &&
      runsOn(patternOf(after), run.day, holidays);
    if (isStillScheduled) reviseRun(run);
    else suspendRun(context, run, 'moved');
  }

  for (const run of findSuspendedRuns(context, after.id)) {
    // The seller cannot edit a suspended run, so its measurements must not block the edit.
    if (meetsQualityLimits(context, run, newTerms.symbol)) reviseRun(run);
    else detachRun(context, run);
  }
}
