import type { PlannedDay } from '@kwian/core/rules/offers/runPlan';
import { findAuction } from '../../auctions/queries/reading';
import type { CommandContext } from '../../platform/context';
import { notifyCooperative } from '../../services/notifications/notify';
import {
  getDatedLotFacts,
  notifyCalledOff,
  notifyLotAnnounced,
  notifyScheduleAnnounced,
} from '../publishing/announcements';
import { findHoliday } from './holidayCalendar';
import { getRunPattern, type ScheduleRow } from './rows';
import { findNextRun, findRuns, type Run } from './runs';

/** Tells staff and followers of a run that a holiday has just taken or given back. */
function notifyHolidayChange(
  context: CommandContext,
  { id: refId, cooperative_id: cooperativeId }: ScheduleRow,
  { day, run, cancelCause }: PlannedDay<Run>,
): void {
  const holiday = cancelCause === 'holiday' && findHoliday(context, day);
  if (holiday && run?.state === 'announced') {
    notifyCooperative(context, cooperativeId, {
      type: 'run_on_holiday',
      refId,
      facts: {
        ...getDatedLotFacts(context, run.row),
        holidayName: holiday.name,
      },
    });
    notifyCalledOff(context, run.row);
  } else if (cancelCause === null && run?.row.cancel_cause === 'holiday') {
    notifyCooperative(context, cooperativeId, {
      type: 'run_reinstated',
      refId,
      facts: getDatedLotFacts(context, run.row),
    });
    notifyLotAnnounced(context, findAuction(context, run.row.id));
  }
}

/**
 * Followers hear once when a schedule starts or stops, and nothing of the runs that it adds
 * as time passes. `schedule` and the runs in `days` are as they were before the plan was applied.
 */
export function notifyRunChanges(
  context: CommandContext,
  schedule: ScheduleRow,
  { days, isRunning }: { days: PlannedDay<Run>[]; isRunning: boolean },
): void {
  if (!isRunning) {
    const nextRun = findNextRun(days.flatMap(({ run }) => run ?? []));
    if (nextRun) notifyCalledOff(context, nextRun.row, 'schedule_called_off');
  } else if (!schedule.is_announced) {
    const nextRun = findNextRun(findRuns(context, schedule.id));
    if (nextRun)
      notifyScheduleAnnounced(context, nextRun.row, getRunPattern(schedule));
  } else {
    for (const planned of days) notifyHolidayChange(context, schedule, planned);
  }
}
