import type { PlannedDay } from '@kwian/core/rules/offers/runPlan';
import { cancelAuction } from '../../auctions/cancel';
import type { AuctionContext } from '../../auctions/context';
import { insertAuction, reinstateAuction } from '../../auctions/terms';
import type { CommandContext } from '../../platform/context';
import { notifyCooperative } from '../../services/notifications/notify';
import { currentRow } from '../../symbols/versions';
import { saveLot } from '../lots';
import { toAuctionTerms } from '../publishing/lotTerms';
import { notifyRunChanges } from './notifyRunChanges';
import {
  findSchedule,
  getScheduleSymbol,
  getScheduleTerms,
  type ScheduleRow,
} from './rows';
import { findRuns, getStopCause, planSchedule, type Run } from './runs';

function insertRun(
  context: AuctionContext,
  schedule: ScheduleRow,
  { day, startsAtMs }: PlannedDay<Run>,
): void {
  const terms = getScheduleTerms(schedule);
  const auctionId = insertAuction(context, {
    ...toAuctionTerms(getScheduleSymbol(context, schedule), terms, startsAtMs),
    cooperativeId: schedule.cooperative_id,
    scheduleId: schedule.id,
  });
  saveLot(context, auctionId, schedule.commitment_id, terms);
  context.store.run(
    'INSERT INTO schedule_runs (schedule_id, day, auction_id) VALUES (?, ?, ?)',
    schedule.id,
    day,
    auctionId,
  );
}

function applyPlannedDay(
  context: AuctionContext,
  schedule: ScheduleRow,
  planned: PlannedDay<Run>,
): void {
  const { run, cancelCause } = planned;
  if (cancelCause) {
    if (run?.state === 'announced')
      cancelAuction(context, run.row.id, cancelCause);
  } else if (!run) {
    insertRun(context, schedule, planned);
  } else if (run.state === 'suspended') {
    reinstateAuction(context, run.row);
  }
}

/** A retired symbol takes no new offers. The runs already announced stand, like any other offer. */
function endIfSymbolRetired(
  context: CommandContext,
  schedule: ScheduleRow,
): ScheduleRow {
  const symbol = currentRow(context, schedule.symbol_id);
  if (schedule.state === 'ended' || symbol.retired_at === null) return schedule;
  context.store.run(
    "UPDATE schedules SET keeps_runs = (state = 'active'), state = 'ended' WHERE id = ?",
    schedule.id,
  );
  notifyCooperative(context, schedule.cooperative_id, {
    type: 'schedule_ended',
    refId: schedule.id,
    facts: { symbolCode: symbol.code },
  });
  return findSchedule(context, schedule.id);
}

/** Makes a schedule's auctions match its plan. Every change ends with this, and it is safe to repeat. */
export function syncRuns(context: AuctionContext, scheduleId: string): void {
  context.store.transaction(() => {
    const schedule = endIfSymbolRetired(
      context,
      findSchedule(context, scheduleId),
    );
    const { days, expiresAtMs } = planSchedule(
      context,
      schedule,
      findRuns(context, scheduleId),
    );
    for (const planned of days) applyPlannedDay(context, schedule, planned);
    const isRunning = getStopCause(context, schedule) === null;
    notifyRunChanges(context, schedule, { days, isRunning });
    context.store.run(
      'UPDATE schedules SET planned_at = ?, replan_at = ?, is_announced = ? WHERE id = ?',
      context.clock.now(),
      expiresAtMs,
      Number(isRunning),
      scheduleId,
    );
  });
}
