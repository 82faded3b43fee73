import { bangkokDay } from '@kwian/core/format/time';
import { DAY_MS } from '@kwian/core/limits';
import { dayAfter, firstRunDay } from '@kwian/core/rules/offers/runDays';
import type { AuctionContext } from '../../auctions/context';
import type { CommandContext, QueryContext } from '../../platform/context';
import { notifyCooperative } from '../../services/notifications/notify';
import { currentRow } from '../../symbols/versions';
import { comingHolidays } from './holidayCalendar';
import { findSchedule, patternOf, type ScheduleRow } from './rows';
import { insertRun, resumeRun, runsFromToday, runStartMs } from './runs';

const HORIZON_MS = 7 * DAY_MS;

/** Adds the next run and all those within the horizon. Returns when more will be due. */
function addMissingRuns(
  context: AuctionContext,
  schedule: ScheduleRow,
  now: number,
): number {
  const holidays = comingHolidays(context);
  const runs = runsFromToday(context, schedule.id);
  const runDayFrom = (day: string): string =>
    firstRunDay(patternOf(schedule), day, holidays);

  let nextRunAt: number | undefined;
  for (
    let day = runDayFrom(bangkokDay(now));
    ;
    day = runDayFrom(dayAfter(day))
  ) {
    const run = runs.find(each => each.day === day);
    const startsAt = run?.starts_at ?? runStartMs(day, schedule.start_time);
    if (nextRunAt !== undefined && startsAt > now + HORIZON_MS) {
      return Math.min(nextRunAt, startsAt - HORIZON_MS);
    }
    if (startsAt <= now) continue;
    if (!run) insertRun(context, schedule, startsAt);
    else if (run.is_suspended) resumeRun(context, run);
    else if (run.status !== 'scheduled') continue;
    nextRunAt ??= startsAt;
  }
}

/** A retired symbol takes no new offers. The runs already announced stand, like any other offer. */
function endForRetiredSymbol(
  context: CommandContext,
  schedule: ScheduleRow,
  symbolCode: string,
): void {
  context.store.run(
    "UPDATE schedules SET state = 'ended' WHERE id = ?",
    schedule.id,
  );
  notifyCooperative(context, schedule.cooperative_id, {
    type: 'schedule_ended',
    refId: schedule.id,
    facts: { symbolCode },
  });
}

/** Brings a schedule's runs up to date with the clock. Safe to repeat at any time. */
export function planRuns(context: AuctionContext, scheduleId: string): void {
  context.store.transaction(() => {
    const schedule = findSchedule(context, scheduleId);
    if (schedule.state === 'ended') return;
    const symbol = currentRow(context, schedule.symbol_id);
    if (symbol.retired_at !== null) {
      endForRetiredSymbol(context, schedule, symbol.code);
    } else if (schedule.state === 'active') {
      const now = context.clock.now();
      context.store.run(
        'UPDATE schedules SET planned_at = ?, replan_at = ? WHERE id = ?',
        now,
        addMissingRuns(context, schedule, now),
        scheduleId,
      );
    }
  });
}

export function schedulesToPlan(context: QueryContext): string[] {
  return context.store
    .all<{ id: string }>(
      `SELECT s.id FROM schedules s JOIN symbols y ON y.id = s.symbol_id
       WHERE s.state IN ('active', 'paused') AND (y.retired_at IS NOT NULL
         OR (s.state = 'active' AND (@now < s.planned_at OR @now >= s.replan_at)))`,
      { now: context.clock.now() },
    )
    .map(row => row.id);
}
