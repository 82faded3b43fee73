import type { Page, PageQuery } from '@kwian/core/contract/common/paging';
import { readCursor, toPage } from './paging';
import type { ReadStore } from './store';

interface WorkList {
  /** Selects the rows that are in `@state`, each with its rowid as `number`. */
  sql: string;
  values?: Record<string, unknown>;
  /** Listed state by state, each oldest first. */
  open: readonly string[];
  /** Listed last, together, newest first. */
  finished: readonly string[];
}

/** Pages a list that puts open work first, with one index range for each state. */
export function pageByState<Row extends { number: number }, Item>(
  store: ReadStore,
  { sql, values, open, finished }: WorkList,
  { cursor, limit }: PageQuery,
  toItem: (row: Row) => Item,
): Page<Item> {
  const [firstStage, lastNumber] = readCursor<[number, number]>(
    cursor,
    [-1, 0],
  );

  function rowsOf(stage: number): Row[] {
    const state = open[stage];
    const resumes = stage === firstStage;
    if (state !== undefined) {
      return store.all(
        `SELECT * FROM (${sql}) WHERE number > @after ORDER BY number LIMIT @limit + 1`,
        { ...values, state, limit, after: resumes ? lastNumber : 0 },
      );
    }
    const before = resumes ? lastNumber : Number.MAX_SAFE_INTEGER;
    return finished
      .flatMap(each =>
        store.all<Row>(
          `SELECT * FROM (${sql}) WHERE number < @before ORDER BY number DESC LIMIT @limit + 1`,
          { ...values, state: each, limit, before },
        ),
      )
      .sort((a, b) => b.number - a.number);
  }

  const found: { stage: number; row: Row }[] = [];
  for (
    let stage = Math.max(firstStage, 0);
    stage <= open.length && found.length <= limit;
    stage++
  ) {
    found.push(...rowsOf(stage).map(row => ({ stage, row })));
  }
  return toPage(
    found,
    limit,
    ({ stage, row }) => [stage, row.number],
    ({ row }) => toItem(row),
  );
}
