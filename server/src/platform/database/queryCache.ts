import { SECOND_MS } from '@kwian/core/limits';
import type { Database } from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

/** The column by which each table's cached queries select. */
const KEY_COLUMNS = {
  buyer_profiles: 'user_id',
  cooperatives: 'id',
  lots: 'auction_id',
  orders: 'buyer_id',
};
export type CachedTable = keyof typeof KEY_COLUMNS;

const AFFECTED_ROWS = {
  INSERT: ['NEW'],
  UPDATE: ['OLD', 'NEW'],
  DELETE: ['OLD'],
};
const MAX_KEY_COUNT = 20_000;
/** Bounds how long a write by another process goes unseen. */
const TTL_MS = SECOND_MS;

/** Keeps a query's result until this connection writes a row with its key. */
export class QueryCache {
  private readonly resultsByKey = new LRUCache<string, Map<string, unknown>>({
    max: MAX_KEY_COUNT,
    ttl: TTL_MS,
  });

  /** Evicts through temporary triggers, so that no command can omit it. */
  constructor(db: Database) {
    db.function('evict_cached', (table, key) =>
      this.evict(table as CachedTable, key as string),
    );
    for (const [table, column] of Object.entries(KEY_COLUMNS)) {
      for (const [operation, rows] of Object.entries(AFFECTED_ROWS)) {
        const evictions = rows.map(
          row => `evict_cached('${table}', ${row}.${column})`,
        );
        db.exec(`CREATE TEMP TRIGGER evict_${table}_${operation} AFTER ${operation} ON ${table}
          BEGIN SELECT ${evictions.join()}; END`);
      }
    }
  }

  getOrLoad<Result>(
    table: CachedTable,
    key: string,
    sql: string,
    load: () => Result,
  ): Result {
    let resultsBySql = this.resultsByKey.get(table + key);
    if (!resultsBySql) {
      resultsBySql = new Map();
      this.resultsByKey.set(table + key, resultsBySql);
    }
    if (!resultsBySql.has(sql)) resultsBySql.set(sql, load());
    return resultsBySql.get(sql) as Result;
  }

  evict(table: CachedTable, key: string): void {
    this.resultsByKey.delete(table + key);
  }
}
