import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type {
  Recurrence,
  ScheduleState,
} from '@kwian/core/contract/offers/schedules';
import type { SymbolVersion } from '@kwian/core/contract/symbols/definition';
import type { RunPattern } from '@kwian/core/rules/offers/runDays';
import type { Seller } from '../../platform/actor';
import type { QueryContext } from '../../platform/context';
import { symbolVersion } from '../../symbols/versions';
import {
  toTradeTerms,
  type LotTerms,
  type TradeTermsRow,
} from '../publishing/lotTerms';

export interface ScheduleRow extends TradeTermsRow {
  id: string;
  cooperative_id: string;
  commitment_id: string;
  state: ScheduleState;
  in_use: 0 | 1;
  keeps_runs: 0 | 1;
  is_announced: 0 | 1;
  symbol_id: string;
  symbol_version: number;
  recurrence: Recurrence;
  weekday: number | null;
  start_time: string;
  duration_min: number;
  skips_holidays: 0 | 1;
  crop_year: string | null;
  note: string | null;
  created_at: number;
}

export function findSchedule(context: QueryContext, id: string): ScheduleRow {
  const row = context.store.get<ScheduleRow>(
    'SELECT * FROM schedules WHERE id = ?',
    id,
  );
  if (!row) throw commonRefusals.not_found();
  return row;
}

export function findOwnSchedule(
  context: QueryContext,
  seller: Seller,
  id: string,
): ScheduleRow {
  const row = findSchedule(context, id);
  if (row.cooperative_id !== seller.cooperativeId) {
    throw commonRefusals.not_found();
  }
  return row;
}

export const getRunPattern = (row: ScheduleRow): Required<RunPattern> => ({
  recurrence: row.recurrence,
  weekday: row.weekday,
  startTime: row.start_time,
  skipsHolidays: row.skips_holidays === 1,
});

export const getScheduleSymbol = (
  context: QueryContext,
  row: ScheduleRow,
): SymbolVersion => symbolVersion(context, row.symbol_id, row.symbol_version);

export const getScheduleTerms = (
  row: ScheduleRow,
): LotTerms & { symbolId: string } => ({
  symbolId: row.symbol_id,
  ...toTradeTerms(row),
  durationMin: row.duration_min,
  cropYear: row.crop_year,
  note: row.note,
});
