import { bangkokDay } from '@kwian/core/format/time';
import { DAY_MS } from '@kwian/core/limits';
import { dayAfter, firstRunDay } from '@kwian/core/rules/runDays';
import { comingHolidays } from './holidayCalendar';
import type { Market } from '../market';
import { notifyCooperative } from '../notifications/notify';
import { currentRow } from '../symbols/versions';
import { findSchedule, patternOf, type ScheduleRow } from './rows';
import { insertRun, resumeRun, runsFromToday, runStartMs } from './runs';

const HORIZON_MS = 7 * DAY_MS;

/** Adds the next run and all those within the horizon. Returns when more will be due. */
function addMissingRuns(
  market: Market,
  schedule: ScheduleRow,
  now: number,
): number {
  const holidays = comingHolidays(market);
  const runs = runsFromToday(market, schedule.id);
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
    if (!run) insertRun(market, schedule, startsAt);
    else if (run.is_suspended) resumeRun(market, run);
    else if (run.status !== 'scheduled') continue;
    nextRunAt ??= startsAt;
  }
}

/** A retired symbol takes no new offers. The runs already announced stand, like any other offer. */
function endForRetiredSymbol(
  market: Market,
  schedule: ScheduleRow,
  symbolCode: string,
): void {
  market.store.run(
    "UPDATE schedules SET state = 'ended' WHERE id = ?",
    schedule.id,
  );
  notifyCooperative(market, schedule.cooperative_id, {
    type: 'schedule_ended',
    refId: schedule.id,
    facts: { symbolCode },
  });
}

/** Brings a schedule's runs up to date with the clock. Safe to repeat at any time. */
export function planRuns(market: Market, scheduleId: string): void {
  market.store.transaction(() => {
    const schedule = findSchedule(market, scheduleId);
    if (schedule.state === 'ended') return;
    const symbol = currentRow(market, schedule.symbol_id);
    if (symbol.retired_at !== null) {
      endForRetiredSymbol(market, schedule, symbol.code);
    } else if (schedule.state === 'active') {
      const now = market.clock.now();
      market.store.run(
        'UPDATE schedules SET planned_at = ?, replan_at = ? WHERE id = ?',
        now,
        addMissingRuns(market, schedule, now),
        scheduleId,
      );
    }
    market.publisher.changed(
      { cooperativeId: schedule.cooperative_id },
      'schedules',
      'offers',
    );
  });
}

export function schedulesToPlan(market: Market): string[] {
  return market.store
    .all<{ id: string }>(
      `SELECT s.id FROM schedules s JOIN symbols y ON y.id = s.symbol_id
       WHERE s.state IN ('active', 'paused') AND (y.retired_at IS NOT NULL
         OR (s.state = 'active' AND (@now < s.planned_at OR @now >= s.replan_at)))`,
      { now: market.clock.now() },
    )
    .map(row => row.id);
}
