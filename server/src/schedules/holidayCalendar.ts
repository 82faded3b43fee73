import type { Holiday } from '@kwian/core/contract/holidays';
import type { Page, PageQuery } from '@kwian/core/contract/paging';
import { bangkokDay } from '@kwian/core/format/time';
import type { Holidays } from '@kwian/core/rules/runDays';
import type { Market } from '../market';
import { readCursor, toPage } from '../store/paging';

/** The market's holidays from today on. */
export const comingHolidays = (market: Market): Holidays =>
  new Set(
    market.store
      .all<Holiday>(
        'SELECT * FROM holidays WHERE day >= ?',
        bangkokDay(market.clock.now()),
      )
      .map(holiday => holiday.day),
  );

export function listHolidays(
  market: Market,
  { cursor, limit }: PageQuery,
): Page<Holiday> {
  const rows = market.store.all<Holiday>(
    'SELECT day, name FROM holidays WHERE day >= ? AND day > ? ORDER BY day LIMIT ?',
    bangkokDay(market.clock.now()),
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
