import { offerRefusals } from '@kwian/core/contract/refusals/offers';
import { bangkokDay } from '@kwian/core/format/time';
import { isSkipReason } from '@kwian/core/rules/callOffReasons';
import { runsOn } from '@kwian/core/rules/runDays';
import type { Seller } from '../actor';
import { visibleAuction, type AuctionRow } from '../auctions/reading';
import { reinstateAuction } from '../auctions/terms';
import { comingHolidays } from './holidayCalendar';
import type { Market } from '../market';
import { findSchedule, patternOf } from './rows';

/** A skip can be undone until the run's start, if its schedule would still sell those goods that day. */
export function canRestore(market: Market, run: AuctionRow): boolean {
  if (
    run.schedule_id === null ||
    !isSkipReason(run.cancel_reason) ||
    run.starts_at <= market.clock.now()
  ) {
    return false;
  }
  const schedule = findSchedule(market, run.schedule_id);
  const day = bangkokDay(run.starts_at);
  return (
    schedule.state === 'active' &&
    schedule.symbol_id === run.symbol_id &&
    runsOn(patternOf(schedule), day, comingHolidays(market))
  );
}

/** Announces a skipped run again, exactly as it was. Safe to repeat. */
export function restoreRun(
  market: Market,
  seller: Seller,
  auctionId: string,
): AuctionRow {
  const run = visibleAuction(market, seller, auctionId);
  if (run.status === 'scheduled') return run;
  if (!canRestore(market, run)) throw offerRefusals.not_restorable();
  return reinstateAuction(market, run);
}
