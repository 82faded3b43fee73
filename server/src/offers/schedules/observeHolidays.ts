import type { AuctionContext } from '../../auctions/context';
import { comingHolidays } from './holidayCalendar';
import { planRuns } from './plan';
import { suspendRun, unopenedRuns } from './runs';

/** Applies a changed list of holidays to the runs that are already announced. */
export function observeHolidays(context: AuctionContext): void {
  const holidays = comingHolidays(context);
  const schedules = context.store.all<{ id: string }>(
    "SELECT id FROM schedules WHERE state = 'active' AND skips_holidays = 1",
  );
  for (const { id } of schedules) {
    for (const run of unopenedRuns(context, id)) {
      if (holidays.has(run.day)) suspendRun(context, run, 'holiday');
    }
    planRuns(context, id);
  }
}
