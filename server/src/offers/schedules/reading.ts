import type { Page } from '@kwian/core/contract/common/paging';
import type {
  Schedule,
  ScheduleDetail,
  SchedulesQuery,
} from '@kwian/core/contract/offers/schedules';
import { toIsoOrNull } from '@kwian/core/format/time';
import { kgToTonnes } from '@kwian/core/rules/common/money';
import { toAuction, toSaleTerms } from '../../auctions/queries/reading';
import type { Seller } from '../../platform/actor';
import type { QueryContext } from '../../platform/context';
import { readCursor, toPage } from '../../platform/database/paging';
import { currentRow, symbolSummary } from '../../symbols/versions';
import { findCommitment } from '../publishing/commitments';
import type { ScheduleRow } from './rows';
import { runsFromToday, unopenedRuns } from './runs';

const toSchedule = (context: QueryContext, row: ScheduleRow): Schedule => ({
  id: row.id,
  cooperativeId: row.cooperative_id,
  symbolId: row.symbol_id,
  symbol: symbolSummary(context, row.symbol_id, row.symbol_version),
  symbolWasRevised:
    currentRow(context, row.symbol_id).version > row.symbol_version,
  state: row.state,
  recurrence: row.recurrence,
  weekday: row.weekday,
  startTime: row.start_time,
  durationMin: row.duration_min,
  skipsHolidays: row.skips_holidays === 1,
  volumeT: kgToTonnes(row.volume_kg),
  minBidT: kgToTonnes(row.min_bid_kg),
  minPriceTHB: row.min_price_thb,
  tickTHB: row.tick_thb,
  ...toSaleTerms(row),
  cropYear: row.crop_year,
  note: row.note,
  nextRunAt: toIsoOrNull(unopenedRuns(context, row.id)[0]?.starts_at ?? null),
});

export const toScheduleDetail = (
  context: QueryContext,
  row: ScheduleRow,
): ScheduleDetail => ({
  ...toSchedule(context, row),
  commitment: findCommitment(context, row.commitment_id),
  runs: runsFromToday(context, row.id)
    .filter(run => !run.is_suspended)
    .map(run => toAuction(context, run)),
});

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
