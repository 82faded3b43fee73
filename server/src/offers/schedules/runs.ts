import type { CancelCause } from '@kwian/core/contract/auctions/auctions';
import { bangkokDay } from '@kwian/core/format/time';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { cancelAuction } from '../../auctions/cancel';
import type { AuctionContext } from '../../auctions/context';
import type { AuctionRow } from '../../auctions/queries/reading';
import { insertAuction, reinstateAuction } from '../../auctions/terms';
import type { QueryContext, WriteContext } from '../../platform/context';
import { saveLot } from '../lots';
import { toAuctionTerms } from '../publishing/lotTerms';
import { termsOf, type ScheduleRow } from './rows';

dayjs.extend(utc);
dayjs.extend(timezone);

export interface RunRow extends AuctionRow {
  day: string;
  is_suspended: 0 | 1;
}

export const runStartMs = (day: string, startTime: string): number =>
  dayjs.tz(`${day} ${startTime}`, 'Asia/Bangkok').valueOf();

/** A schedule's runs from today on, whatever their status, soonest first. */
export const runsFromToday = (
  context: QueryContext,
  scheduleId: string,
): RunRow[] =>
  context.store.all(
    `SELECT a.*, r.day, r.is_suspended FROM schedule_runs r JOIN auctions a ON a.id = r.auction_id
     WHERE r.schedule_id = ? AND r.day >= ? ORDER BY r.day`,
    scheduleId,
    bangkokDay(context.clock.now()),
  );

export const unopenedRuns = (
  context: QueryContext,
  scheduleId: string,
): RunRow[] =>
  runsFromToday(context, scheduleId).filter(
    run => run.status === 'scheduled' && run.starts_at > context.clock.now(),
  );

export const findSuspendedRuns = (
  context: QueryContext,
  scheduleId: string,
): RunRow[] =>
  runsFromToday(context, scheduleId).filter(run => run.is_suspended);

export function insertRun(
  context: AuctionContext,
  schedule: ScheduleRow,
  startsAt: number,
): void {
  const terms = termsOf(context, schedule);
  const auctionId = insertAuction(context, {
    ...toAuctionTerms(terms, startsAt),
    cooperativeId: schedule.cooperative_id,
    scheduleId: schedule.id,
  });
  saveLot(context, auctionId, schedule.commitment_id, terms);
  context.store.run(
    'INSERT INTO schedule_runs (schedule_id, day, auction_id) VALUES (?, ?, ?)',
    schedule.id,
    bangkokDay(startsAt),
    auctionId,
  );
}

function setSuspended(
  context: WriteContext,
  run: RunRow,
  isSuspended: 0 | 1,
): void {
  context.store.run(
    'UPDATE schedule_runs SET is_suspended = ? WHERE auction_id = ?',
    isSuspended,
    run.id,
  );
}

/** Cancels a run until its schedule runs on that day again. */
export function suspendRun(
  context: AuctionContext,
  run: RunRow,
  cause: CancelCause,
): void {
  cancelAuction(context, run.id, cause);
  setSuspended(context, run, 1);
}

/** Reinstates a suspended run with its own terms, photos and measurements. */
export function resumeRun(context: AuctionContext, run: RunRow): void {
  reinstateAuction(context, run);
  setSuspended(context, run, 0);
}

/** Removes a suspended run from its schedule, so that its day can get a new run. */
export function detachRun(context: WriteContext, run: RunRow): void {
  context.store.run('DELETE FROM schedule_runs WHERE auction_id = ?', run.id);
}
