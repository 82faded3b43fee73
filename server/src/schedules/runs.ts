import { bangkokDay } from '@kwian/core/format/time';
import {
  callOffReason,
  type CallOffCause,
} from '@kwian/core/rules/callOffReasons';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { cancelAuction } from '../auctions/cancel';
import type { AuctionRow } from '../auctions/reading';
import { insertAuction, reinstateAuction } from '../auctions/terms';
import type { Market } from '../market';
import { saveLot } from '../auctions/lots';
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
export const runsFromToday = (market: Market, scheduleId: string): RunRow[] =>
  market.store.all(
    `SELECT a.*, r.day, r.is_suspended FROM schedule_runs r JOIN auctions a ON a.id = r.auction_id
     WHERE r.schedule_id = ? AND r.day >= ? ORDER BY r.day`,
    scheduleId,
    bangkokDay(market.clock.now()),
  );

export const unopenedRuns = (market: Market, scheduleId: string): RunRow[] =>
  runsFromToday(market, scheduleId).filter(
    run => run.status === 'scheduled' && run.starts_at > market.clock.now(),
  );

export const findSuspendedRuns = (
  market: Market,
  scheduleId: string,
): RunRow[] =>
  runsFromToday(market, scheduleId).filter(run => run.is_suspended);

export function insertRun(
  market: Market,
  schedule: ScheduleRow,
  startsAt: number,
): void {
  const terms = termsOf(market, schedule);
  const auctionId = insertAuction(market, {
    ...toAuctionTerms(terms, startsAt),
    cooperativeId: schedule.cooperative_id,
    scheduleId: schedule.id,
  });
  saveLot(market, auctionId, schedule.commitment_id, terms);
  market.store.run(
    'INSERT INTO schedule_runs (schedule_id, day, auction_id) VALUES (?, ?, ?)',
    schedule.id,
    bangkokDay(startsAt),
    auctionId,
  );
}

function setSuspended(market: Market, run: RunRow, isSuspended: 0 | 1): void {
  market.store.run(
    'UPDATE schedule_runs SET is_suspended = ? WHERE auction_id = ?',
    isSuspended,
    run.id,
  );
}

/** Cancels a run until its schedule runs on that day again. */
export function suspendRun(
  market: Market,
  run: RunRow,
  cause: CallOffCause,
): void {
  cancelAuction(market, run.id, callOffReason(cause));
  setSuspended(market, run, 1);
}

/** Reinstates a suspended run with its own terms, photos and measurements. */
export function resumeRun(market: Market, run: RunRow): void {
  reinstateAuction(market, run);
  setSuspended(market, run, 0);
}

/** Removes a suspended run from its schedule, so that its day can get a new run. */
export function detachRun(market: Market, run: RunRow): void {
  market.store.run('DELETE FROM schedule_runs WHERE auction_id = ?', run.id);
}
