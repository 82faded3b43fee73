import type { Auction } from '@kwian/core/contract/auctions/auctions';
import type { Page } from '@kwian/core/contract/common/paging';
import type {
  Schedule,
  ScheduleDetail,
  SchedulesQuery,
} from '@kwian/core/contract/offers/schedules';
import { bangkokDay, toIsoOrNull } from '@kwian/core/format/time';
import { toAuction } from '../../auctions/queries/reading';
import type { Seller } from '../../platform/actor';
import type { QueryContext } from '../../platform/context';
import { readCursor, toPage } from '../../platform/database/paging';
import { getRevision } from '../../platform/database/revisions';
import { currentRow, symbolSummary } from '../../symbols/versions';
import { findCommitment } from '../publishing/commitments';
import { findHoliday } from './holidayCalendar';
import { getRunPattern, getScheduleTerms, type ScheduleRow } from './rows';
import { findRuns, planSchedule, type Run } from './runs';

const findNextStartMs = (
  { store, clock }: QueryContext,
  scheduleId: string,
): number | null =>
  store.get<{ starts_at: number }>(
    `SELECT a.starts_at FROM schedule_runs r CROSS JOIN auctions a ON a.id = r.auction_id
     WHERE r.schedule_id = ? AND r.day >= ? AND a.status = 'scheduled' AND a.starts_at > ?
     ORDER BY r.day LIMIT 1`,
    scheduleId,
    bangkokDay(clock.now()),
    clock.now(),
  )?.starts_at ?? null;

const toSchedule = (context: QueryContext, row: ScheduleRow): Schedule => ({
  id: row.id,
  cooperativeId: row.cooperative_id,
  symbol: symbolSummary(context, row.symbol_id, row.symbol_version),
  symbolWasRevised:
    currentRow(context, row.symbol_id).version > row.symbol_version,
  state: row.state,
  ...getRunPattern(row),
  ...getScheduleTerms(row),
  nextRunAt: toIsoOrNull(findNextStartMs(context, row.id)),
});

export function toScheduleDetail(
  context: QueryContext,
  row: ScheduleRow,
): ScheduleDetail {
  const runs = findRuns(context, row.id);
  const holidays = planSchedule(context, row, runs)
    .days.filter(({ cancelCause }) => cancelCause === 'holiday')
    .flatMap(({ day }) => findHoliday(context, day) ?? []);
  const isListed = (run: Run): boolean =>
    run.state !== 'suspended' || holidays.some(({ day }) => day === run.day);
  const toRunAuction = (run: Run): Auction => toAuction(context, run.row);
  return {
    ...toSchedule(context, row),
    revision: getRevision(context, row.id),
    commitment: findCommitment(context, row.commitment_id),
    runs: runs.filter(isListed).map(toRunAuction),
    suspendedRuns: runs.filter(run => !isListed(run)).map(toRunAuction),
    holidays,
  };
}

export function listSchedules(
  context: QueryContext,
  seller: Seller,
  { state, cursor, limit }: SchedulesQuery,
): Page<Schedule> {
  const before = readCursor(cursor, [1, Number.MAX_SAFE_INTEGER, '']);
  const rows = context.store.all<ScheduleRow>(
    `SELECT * FROM schedules
     WHERE cooperative_id = ? AND state = coalesce(?, state)
       AND (in_use, created_at, id) < (?, ?, ?)
     ORDER BY in_use DESC, created_at DESC, id DESC LIMIT ?`,
    seller.cooperativeId,
    state,
    ...before,
    limit + 1,
  );
  return toPage(
    rows,
    limit,
    row => [row.in_use, row.created_at, row.id],
    row => toSchedule(context, row),
  );
}
