import { offerRefusals } from '@kwian/core/contract/refusals/offers';
import { bangkokDay } from '@kwian/core/format/time';
import { runsOn } from '@kwian/core/rules/offers/runDays';
import type { AuctionContext } from '../../auctions/context';
import {
  visibleAuction,
  type AuctionRow,
} from '../../auctions/queries/reading';
import { reinstateAuction } from '../../auctions/terms';
import type { Seller } from '../../platform/actor';
import type { QueryContext } from '../../platform/context';
import { comingHolidays } from './holidayCalendar';
import { findSchedule, patternOf } from './rows';

/** A skip can be undone until the run's start, if its schedule would still sell those goods that day. */
export function canRestore(context: QueryContext, run: AuctionRow): boolean {
  if (
    run.schedule_id === null ||
    run.cancel_cause !== 'skipped' ||
    run.starts_at <= context.clock.now()
  ) {
    return false;
  }
  const schedule = findSchedule(context, run.schedule_id);
  const day = bangkokDay(run.starts_at);
  return (
    schedule.state === 'active' &&
    schedule.symbol_id === run.symbol_id &&
    runsOn(patternOf(schedule), day, comingHolidays(context))
  );
}

/** Announces a skipped run again, exactly as it was. Safe to repeat. */
export function restoreRun(
  context: AuctionContext,
  seller: Seller,
  auctionId: string,
): AuctionRow {
  const run = visibleAuction(context, seller, auctionId);
  if (run.status === 'scheduled') return run;
  if (!canRestore(context, run)) throw offerRefusals.not_restorable();
  return reinstateAuction(context, run);
}
