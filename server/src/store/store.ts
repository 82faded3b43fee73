import type { Database, Statement } from 'better-sqlite3';

/** Bound SQL on cached statements, and transactions whose effects wait for the commit. */
export class Store {
  private readonly statements = new Map<string, Statement>();
  private effects: (() => void)[] = [];
  private readonly atomically: <Result>(work: () => Result) => Result;

  constructor(readonly db: Database) {
    const wrapped = db.transaction((work: () => unknown) => work());
    this.atomically = wrapped.immediate.bind(wrapped) as Store['atomically'];
  }

  get<Row>(sql: string, ...values: unknown[]): Row | undefined {
    return this.prepared(sql).get(...values) as Row | undefined;
  }

  all<Row>(sql: string, ...values: unknown[]): Row[] {
    return this.prepared(sql).all(...values) as Row[];
  }

  /** Returns the number of rows changed. */
  run(sql: string, ...values: unknown[]): number {
    return this.prepared(sql).run(...values).changes;
  }

  /** Returns the rowid of the new row. */
  insert(sql: string, ...values: unknown[]): number {
    return Number(this.prepared(sql).run(...values).lastInsertRowid);
  }

  /** Runs `work` atomically. Inside another transaction it is a savepoint. */
  transaction<Result>(work: () => Result): Result {
    const effectsBefore = this.effects.length;
    let result: Result;
    try {
      result = this.atomically(work);
    } catch (error) {
      this.effects.length = effectsBefore;
      throw error;
    }
    if (!this.db.inTransaction) {
      for (const effect of this.effects.splice(0)) effect();
    }
    return result;
  }

  /** Holds `effect` until the open transaction has committed; a rollback drops it. */
  afterCommit(effect: () => void): void {
    if (this.db.inTransaction) this.effects.push(effect);
    else effect();
  }

  private prepared(sql: string): Statement {
    let statement = this.statements.get(sql);
    if (!statement) {
      statement = this.db.prepare(sql);
      this.statements.set(sql, statement);
    }
    return statement;
  }
}
