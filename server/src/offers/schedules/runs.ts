import { bangkokDay } from '@kwian/core/format/time';
import {
  getRunState,
  planRuns,
  type ExistingRun,
  type RunPlan,
  type StopCause,
} from '@kwian/core/rules/offers/runPlan';
import type { AuctionRow } from '../../auctions/queries/reading';
import { findCooperative } from '../../members/cooperatives/reading';
import type { QueryContext } from '../../platform/context';
import { listUpcomingHolidays } from './holidayCalendar';
import { getRunPattern, type ScheduleRow } from './rows';

export interface Run extends ExistingRun {
  readonly row: AuctionRow;
}

/** A schedule's runs from today on, whatever their status, soonest first. */
export function findRuns(context: QueryContext, scheduleId: string): Run[] {
  const now = context.clock.now();
  return context.store
    .all<AuctionRow & { day: string }>(
      `SELECT a.*, r.day FROM schedule_runs r JOIN auctions a ON a.id = r.auction_id
       WHERE r.schedule_id = ? AND r.day >= ? ORDER BY r.day`,
      scheduleId,
      bangkokDay(now),
    )
    .map(row => ({
      row,
      day: row.day,
      startsAtMs: row.starts_at,
      state: getRunState(row.status, row.cancel_cause, row.starts_at <= now),
    }));
}

export const findNextRun = (runs: Run[]): Run | undefined =>
  runs.find(run => run.state === 'announced');

export function getStopCause(
  context: QueryContext,
  schedule: ScheduleRow,
): StopCause | null {
  if (schedule.state !== 'active' && !schedule.keeps_runs)
    return schedule.state;
  const { suspension } = findCooperative(context, schedule.cooperative_id);
  return suspension && 'cooperative_suspended';
}

export const planSchedule = (
  context: QueryContext,
  schedule: ScheduleRow,
  runs: Run[],
): RunPlan<Run> =>
  planRuns({
    pattern: getRunPattern(schedule),
    stopCause: getStopCause(context, schedule),
    canAddRuns: schedule.state === 'active',
    runs,
    holidays: listUpcomingHolidays(context),
    nowMs: context.clock.now(),
  });
