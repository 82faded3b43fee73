import { comingHolidays } from './holidayCalendar';
import type { Market } from '../market';
import { planRuns } from './plan';
import { suspendRun, unopenedRuns } from './runs';

/** Applies a changed list of holidays to the runs that are already announced. */
export function observeHolidays(market: Market): void {
  const holidays = comingHolidays(market);
  const schedules = market.store.all<{ id: string }>(
    "SELECT id FROM schedules WHERE state = 'active' AND skips_holidays = 1",
  );
  for (const { id } of schedules) {
    for (const run of unopenedRuns(market, id)) {
      if (holidays.has(run.day)) suspendRun(market, run, 'holiday');
    }
    planRuns(market, id);
  }
}
