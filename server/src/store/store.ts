import type { Database, Statement } from 'better-sqlite3';

function memoize<Value>(make: (sql: string) => Value): (sql: string) => Value {
  const made = new Map<string, Value>();
  return sql => {
    let value = made.get(sql);
    if (value === undefined) made.set(sql, (value = make(sql)));
    return value;
  };
}

interface Query {
  readonly statement: Statement<unknown[], unknown[]>;
  readonly toRow: (values: unknown[]) => unknown;
}

// A row is made in half the time here that the driver takes to make it.
function prepareQuery(db: Database, sql: string): Query {
  const statement = db.prepare<unknown[], unknown[]>(sql).raw();
  const names = statement.columns().map(column => column.name);
  const blank = Object.fromEntries<unknown>(names.map(name => [name, null]));
  return {
    statement,
    toRow(values) {
      const row = { ...blank };
      names.forEach((name, index) => (row[name] = values[index]));
      return row;
    },
  };
}

/** Bound SQL on cached statements, and transactions whose effects wait for the commit. */
export class Store {
  private readonly statement = memoize(sql => this.db.prepare(sql));
  private readonly query = memoize(sql => prepareQuery(this.db, sql));
  private effects: (() => void)[] = [];
  private readonly atomically: <Result>(work: () => Result) => Result;

  constructor(readonly db: Database) {
    const wrapped = db.transaction((work: () => unknown) => work());
    this.atomically = wrapped.immediate.bind(wrapped) as Store['atomically'];
  }

  get<Row>(sql: string, ...values: unknown[]): Row | undefined {
    const { statement, toRow } = this.query(sql);
    const found = statement.get(...values);
    return found && (toRow(found) as Row);
  }

  all<Row>(sql: string, ...values: unknown[]): Row[] {
    const { statement, toRow } = this.query(sql);
    return statement.all(...values).map(toRow) as Row[];
  }

  /** Returns the number of rows changed. */
  run(sql: string, ...values: unknown[]): number {
    return this.statement(sql).run(...values).changes;
  }

  /** Returns the rowid of the new row. */
  insert(sql: string, ...values: unknown[]): number {
    return Number(this.statement(sql).run(...values).lastInsertRowid);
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
}
