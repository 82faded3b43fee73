import { MINUTE_MS } from '@kwian/core/limits';
import { runsOn } from '@kwian/core/rules/runDays';
import { reviseAuction } from '../auctions/terms';
import { comingHolidays } from './holidayCalendar';
import type { Market } from '../market';
import { lotOf, refitEvidence, saveLot } from '../auctions/lots';
import { toAuctionTerms, type LotTerms } from '../publishing/lotTerms';
import { patternOf, termsOf, type ScheduleRow } from './rows';
import { callOffRun, runStartMs, unopenedRuns, type RunRow } from './runs';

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

/** Carries an edit of a schedule into the runs that have not opened. */
export function reviseRuns(
  market: Market,
  before: ScheduleRow,
  after: ScheduleRow,
): void {
  const holidays = comingHolidays(market);
  const [oldTerms, newTerms] = [
    termsOf(market, before),
    termsOf(market, after),
  ];
  for (const run of unopenedRuns(market, after.id)) {
    const startsAt =
      before.start_time === after.start_time
        ? run.starts_at
        : runStartMs(run.day, after.start_time);
    if (
      startsAt <= market.clock.now() ||
      !runsOn(patternOf(after), run.day, holidays)
    ) {
      callOffRun(market, run, 'moved');
      continue;
    }
    const terms = revisedTerms(market, run, oldTerms, newTerms);
    saveLot(market, run.id, after.commitment_id, terms);
    refitEvidence(market, run, terms.symbol);
    reviseAuction(market, run.id, toAuctionTerms(terms, startsAt));
  }
}
