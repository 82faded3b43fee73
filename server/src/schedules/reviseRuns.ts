import type { SymbolVersion } from '@kwian/core/contract/definition';
import { MINUTE_MS } from '@kwian/core/limits';
import { measurementRefusal } from '@kwian/core/rules/quality';
import { runsOn } from '@kwian/core/rules/runDays';
import { reviseAuction, updateAuctionTerms } from '../auctions/terms';
import { comingHolidays } from './holidayCalendar';
import type { Market } from '../market';
import { lotOf, refitEvidence, saveLot } from '../auctions/lots';
import { toAuctionTerms, type LotTerms } from '../publishing/lotTerms';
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
  market: Market,
  run: RunRow,
  before: LotTerms,
  after: LotTerms,
): LotTerms {
  const revised = <Term extends keyof LotTerms>(
    term: Term,
    own: LotTerms[Term],
  ): LotTerms[Term] => (before[term] === after[term] ? own : after[term]);
  const lot = lotOf(market, run.id);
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
    cropYear: revised('cropYear', lot.cropYear),
    note: revised('note', lot.note),
  };
}

function meetsQualityLimits(
  market: Market,
  run: RunRow,
  symbol: SymbolVersion,
): boolean {
  const { measurements } = lotOf(market, run.id);
  return !measurementRefusal(symbol.limits, measurements);
}

/** Applies a schedule edit to its unopened and suspended runs. */
export function reviseRuns(
  market: Market,
  before: ScheduleRow,
  after: ScheduleRow,
): void {
  const holidays = comingHolidays(market);
  const oldTerms = termsOf(market, before);
  const newTerms = termsOf(market, after);

  const getStartMs = (run: RunRow): number =>
    before.start_time === after.start_time
      ? run.starts_at
      : runStartMs(run.day, after.start_time);

  function reviseRun(run: RunRow): void {
    const lotTerms = revisedTerms(market, run, oldTerms, newTerms);
    const auctionTerms = toAuctionTerms(lotTerms, getStartMs(run));
    saveLot(market, run.id, after.commitment_id, lotTerms);
    refitEvidence(market, run, lotTerms.symbol);
    if (run.is_suspended) updateAuctionTerms(market, run.id, auctionTerms);
    else reviseAuction(market, run.id, auctionTerms);
  }

  for (const run of unopenedRuns(market, after.id)) {
    const isStillScheduled =
      getStartMs(run) > market.clock.now() &&
      runsOn(patternOf(after), run.day, holidays);
    if (isStillScheduled) reviseRun(run);
    else suspendRun(market, run, 'moved');
  }

  for (const run of findSuspendedRuns(market, after.id)) {
    // The seller cannot edit a suspended run, so its measurements must not block the edit.
    if (meetsQualityLimits(market, run, newTerms.symbol)) reviseRun(run);
    else detachRun(market, run);
  }
}
