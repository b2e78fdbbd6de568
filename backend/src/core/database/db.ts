import { sql, type SQL } from 'drizzle-orm';
import { combine, flatten } from './combine';
import type { Driver, Orm } from './driver';
import { createScope } from './scope';
import { dialect, type Writes } from './writes';

type Builders = 'select' | 'selectDistinct' | 'selectDistinctOn' | 'insert' | 'update' | 'delete';

/** The one handle on the database. Inside `transaction`, everything on it joins that transaction. */
export interface Db extends Pick<Orm, Builders | 'with' | '$with' | '$count'> {
  driver: Driver;
  /**
   * Runs the writes in order, as one statement. They all see the rows as they were before it,
   * and no two may change the same row.
   */
  commit(...writes: Writes[]): Promise<void>;
  /** A nested call joins the outer one. After a failed statement, let the error end the transaction. */
  transaction<Result>(work: () => Promise<Result>): Promise<Result>;
  inTransaction(): boolean;
  /** Runs `work` once the current transaction has committed, or now if there is none. */
  afterCommit(work: () => Promise<unknown> | undefined): Promise<void>;
  /** Plain SQL. The drivers differ on `int8` and dates, so cast sums to `float8` and dates to text. */
  rows<Row>(statement: SQL): Promise<Row[]>;
}

export function createDb(driver: Driver): Db {
  const waiting = createScope<(() => unknown)[]>();

  const own: Omit<Db, Builders | 'with' | '$with' | '$count'> = {
    driver,
    async commit(...nested) {
      const writes = flatten(nested);
      if (writes.length === 0) return;
      const { text, values, name } = combine(writes);
      await driver.query(text, values, name);
      for (const { after } of writes) if (after) await own.afterCommit(after);
    },
    async transaction(work) {
      if (own.inTransaction()) return work();
      const queue: (() => unknown)[] = [];
      const result = await driver.transaction(() => waiting.run(queue, work));
      for (const next of queue) await next();
      return result;
    },
    inTransaction: () => waiting.current() !== undefined,
    async afterCommit(work) {
      const queue = waiting.current();
      if (queue) queue.push(work);
      else await work();
    },
    rows(statement) {
      const { sql: text, params } = dialect.sqlToQuery(statement);
      return driver.query(text, params);
    },
  };
  return Object.assign(Object.create(driver.orm) as Orm, own);
}

/** Builds a query once per database: `prepared((db) => db.select()….prepare('name'))`. */
export function prepared<Query>(build: (db: Db) => Query): (db: Db) => Query {
  const built = new WeakMap<Db, Query>();
  return (db) => {
    let query = built.get(db);
    if (!query) built.set(db, (query = build(db)));
    return query;
  };
}

/**
 * For prepared queries: any of the ids given as `ids`. The subquery hides their number from the planner, which
 * would otherwise plan each run afresh.
 */
export const anyOfIds = sql`any((select ${sql.placeholder('ids')}::uuid[])::uuid[])`;

export const firstRow = async <Row>(rows: PromiseLike<Row[]>): Promise<Row | undefined> => (await rows)[0];

/** For a statement that always gives a row, such as an insert with `returning`. */
export async function onlyRow<Row>(rows: PromiseLike<Row[]>): Promise<Row> {
  const row = await firstRow(rows);
  if (row === undefined) throw new Error('The statement gave no row');
  return row;
}

/** A `LIKE` pattern that finds the text anywhere, taken literally. */
export const containing = (text: string): string => `%${text.replace(/[\\%_]/g, '\\$&')}%`;
