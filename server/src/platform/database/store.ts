import assert from 'node:assert';
import Sqlite, { type Database, type Statement } from 'better-sqlite3';
import { QueryCache, type CachedTable } from './queryCache';

export type ReadStore = Pick<
  Store,
  'get' | 'getCached' | 'all' | 'afterCommit'
>;

/** Bound SQL on cached statements, and transactions whose effects wait for the commit. */
export class Store {
  /** Set when SQLite fails a transaction. The health check clears it once a write succeeds. */
  hasFailedWrite = false;
  private readonly statements = new Map<string, Statement>();
  private queryCache: QueryCache | undefined;
  private effects: (() => void)[] = [];
  private rollbackHooks: (() => void)[] = [];
  private readonly atomically: <Result>(work: () => Result) => Result;

  constructor(readonly db: Database) {
    const wrapped = db.transaction((work: () => unknown) => work());
    this.atomically = wrapped.immediate.bind(wrapped) as Store['atomically'];
  }

  get<Row>(sql: string, ...values: unknown[]): Row | undefined {
    return this.prepareQuery(sql).get(...values) as Row | undefined;
  }

  /** As `get`, for a query that reads only the rows of `table` that have `key`. */
  getCached<Row>(
    table: CachedTable,
    sql: string,
    key: string,
  ): Readonly<Row> | undefined {
    const { queryCache } = this;
    if (!queryCache) return this.get(sql, key);
    return queryCache.getOrLoad(table, key, sql, () => {
      if (this.db.inTransaction)
        this.onRollback(() => queryCache.evict(table, key));
      return this.get<Row>(sql, key);
    });
  }

  /** For the server, which is the process that writes the cached tables. */
  enableQueryCache(): void {
    this.queryCache = new QueryCache(this.db);
  }

  all<Row>(sql: string, ...values: unknown[]): Row[] {
    return this.prepareQuery(sql).all(...values) as Row[];
  }

  /** Returns the number of rows changed. */
  run(sql: string, ...values: unknown[]): number {
    return this.prepareStatement(sql).run(...values).changes;
  }

  /** Returns the rows of the statement's RETURNING clause. */
  runReturning<Row>(sql: string, ...values: unknown[]): Row[] {
    return this.prepareStatement(sql).all(...values) as Row[];
  }

  /** Returns the rowid of the new row. */
  insert(sql: string, ...values: unknown[]): number {
    return Number(this.prepareStatement(sql).run(...values).lastInsertRowid);
  }

  /** Runs `work` atomically. Inside another transaction it is a savepoint. */
  transaction<Result>(work: () => Result): Result {
    const effectCount = this.effects.length;
    const hookCount = this.rollbackHooks.length;
    let result: Result;
    try {
      result = this.atomically(work);
    } catch (error) {
      if (error instanceof Sqlite.SqliteError) this.hasFailedWrite = true;
      this.effects.length = effectCount;
      for (const hook of this.rollbackHooks.splice(hookCount).reverse()) hook();
      throw error;
    }
    if (!this.db.inTransaction) {
      this.rollbackHooks = [];
      for (const effect of this.effects.splice(0)) effect();
    }
    return result;
  }

  /** Holds `effect` until the open transaction has committed; a rollback drops it. */
  afterCommit(effect: () => void): void {
    if (this.db.inTransaction) this.effects.push(effect);
    else effect();
  }

  /** Runs `hook` if the open transaction or savepoint rolls back, latest hook first. */
  onRollback(hook: () => void): void {
    assert(this.db.inTransaction, 'onRollback requires an open transaction');
    this.rollbackHooks.push(hook);
  }

  private prepareStatement(sql: string): Statement {
    let statement = this.statements.get(sql);
    if (!statement) {
      statement = this.db.prepare(sql);
      this.statements.set(sql, statement);
    }
    return statement;
  }

  private prepareQuery(sql: string): Statement {
    const statement = this.prepareStatement(sql);
    if (!statement.readonly) {
      throw new Error(`A query must not write; use runReturning for: ${sql}`);
    }
    return statement;
  }
}
