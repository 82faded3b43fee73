import assert from 'node:assert';
import type { PeriodTotal } from '@kwian/core/contract/orders/reports';
import { bangkokDay, bangkokDayStartMs } from '@kwian/core/format/time';
import { DAY_MS } from '@kwian/core/limits';
import { kgToTonnes, satangToBaht } from '@kwian/core/rules/common/money';
import type { QueryContext } from '../../platform/context';
import { getOwnership, type Party } from '../orderRows';

type TotalRow = Record<'count' | 'as_weighed_kg' | 'dry_kg' | 'satang', number>;

function getTotalSince(
  { store }: QueryContext,
  party: Party,
  sinceMs: number,
): PeriodTotal {
  const { column, owner } = getOwnership(party);
  const row = store.get<TotalRow>(
    `SELECT count(*) AS count, total(coalesce(final_satang, total_satang)) AS satang,
       total(coalesce(final_kg, qty_kg)) FILTER (WHERE weight_basis = 'as_weighed') AS as_weighed_kg,
       total(coalesce(final_kg, qty_kg)) FILTER (WHERE weight_basis = 'dry') AS dry_kg
     FROM orders WHERE ${column} = ? AND created_at >= ? AND cancelled_by IS NULL`,
    owner,
    sinceMs,
  );
  assert(row, 'An aggregate query returned no row');
  return {
    orderCount: row.count,
    asWeighedT: kgToTonnes(row.as_weighed_kg),
    dryT: kgToTonnes(row.dry_kg),
    valueTHB: satangToBaht(row.satang),
  };
}

/** By the Bangkok day of each close. A week starts on Monday. */
export function getTotals(
  context: QueryContext,
  party: Party,
): Record<'week' | 'month', PeriodTotal> {
  const today = bangkokDay(context.clock.now());
  const date = new Date(today);
  const getTotalOfDays = (daysBeforeToday: number): PeriodTotal =>
    getTotalSince(
      context,
      party,
      bangkokDayStartMs(today) - daysBeforeToday * DAY_MS,
    );
  return {
    week: getTotalOfDays((date.getUTCDay() + 6) % 7),
    month: getTotalOfDays(date.getUTCDate() - 1),
  };
}
