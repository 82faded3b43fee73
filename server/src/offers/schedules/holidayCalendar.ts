import type { Page, PageQuery } from '@kwian/core/contract/common/paging';
import type { Holiday } from '@kwian/core/contract/offers/holidays';
import { bangkokDay } from '@kwian/core/format/time';
import type { Holidays } from '@kwian/core/rules/offers/runDays';
import type { QueryContext } from '../../platform/context';
import { readCursor, toPage } from '../../platform/database/paging';

/** The market's holidays from today on. */
export const listUpcomingHolidays = (context: QueryContext): Holidays =>
  new Set(
    context.store
      .all<Holiday>(
        'SELECT * FROM holidays WHERE day >= ?',
        bangkokDay(context.clock.now()),
      )
      .map(holiday => holiday.day),
  );

export const findHoliday = (
  context: QueryContext,
  day: string,
): Holiday | undefined =>
  context.store.get('SELECT day, name FROM holidays WHERE day = ?', day);

export function listHolidays(
  context: QueryContext,
  { cursor, limit }: PageQuery,
): Page<Holiday> {
  const rows = context.store.all<Holiday>(
    'SELECT day, name FROM holidays WHERE day >= ? AND day > ? ORDER BY day LIMIT ?',
    bangkokDay(context.clock.now()),
    ...readCursor(cursor, ['']),
    limit + 1,
  );
  return toPage(
    rows,
    limit,
    row => [row.day],
    row => row,
  );
}
