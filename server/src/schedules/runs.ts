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
import { insertAuction } from '../auctions/terms';
import type { Market } from '../market';
import { saveLot } from '../auctions/lots';
import { toAuctionTerms } from '../publishing/lotTerms';
import { termsOf, type ScheduleRow } from './rows';

dayjs.extend(utc);
dayjs.extend(timezone);

export interface RunRow extends AuctionRow {
  day: string;
}

export const runStartMs = (day: string, startTime: string): number =>
  dayjs.tz(`${day} ${startTime}`, 'Asia/Bangkok').valueOf();

/** A schedule's runs from today on, whatever their status, soonest first. */
export const runsFromToday = (market: Market, scheduleId: string): RunRow[] =>
  market.store.all(
    `SELECT a.*, r.day FROM schedule_runs r JOIN auctions a ON a.id = r.auction_id
     WHERE r.schedule_id = ? AND r.day >= ? ORDER BY r.day`,
    scheduleId,
    bangkokDay(market.clock.now()),
  );

export const unopenedRuns = (market: Market, scheduleId: string): RunRow[] =>
  runsFromToday(market, scheduleId).filter(
    run => run.status === 'scheduled' && run.starts_at > market.clock.now(),
  );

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

/** Cancels a run and, unlike skipping it, frees its day for another. */
export function callOffRun(
  market: Market,
  run: RunRow,
  cause: CallOffCause,
): void {
  cancelAuction(market, run.id, callOffReason(cause));
  market.store.run('DELETE FROM schedule_runs WHERE auction_id = ?', run.id);
}
