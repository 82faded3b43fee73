import type { Page } from '@kwian/core/contract/common/paging';
import { commonRefusals } from '@kwian/core/contract/common/refusal';

/** The sort key of a row: the values that its list is ordered by. */
type SortKey = readonly (string | number)[];

/** The sort key that a page starts after, or `start` for the first page. */
export function readCursor<Key extends SortKey>(
  cursor: string | undefined,
  start: Key,
): Key {
  if (cursor === undefined) return start;
  const parts = Buffer.from(cursor, 'base64url').toString().split('\n');
  const key = parts.map((part, index) =>
    typeof start[index] === 'number' ? Number.parseFloat(part) : part,
  );
  if (key.length !== start.length || key.some(Number.isNaN)) {
    throw commonRefusals.invalid_input({
      cursor: {
        en: 'This page no longer exists. Load the list again.',
        th: 'ไม่พบหน้านี้แล้ว กรุณาโหลดรายการใหม่',
      },
    });
  }
  return key as SortKey as Key;
}

/** Makes a page from rows that were selected with `LIMIT limit + 1`. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  sortKey: (row: Row) => SortKey,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(row => toItem(row)),
    nextCursor: last
      ? Buffer.from(sortKey(last).join('\n')).toString('base64url')
      : null,
  };
}
