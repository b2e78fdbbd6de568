import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

export type Orm = PgDatabase<PgQueryResultHKT>;

/** What the two databases do differently. Every call joins the caller's transaction, if there is one. */
export interface Driver {
  kind: 'embedded' | 'postgres';
  orm: Orm;
  /** A statement with a `name` is planned once per connection. */
  query<Row>(text: string, values?: unknown[], name?: string): Promise<Row[]>;
  /** Several statements, without parameters. */
  script(text: string): Promise<void>;
  transaction<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Runs `work` in one process at a time, outside any transaction. */
  exclusively<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** Hears `pg_notify` from every process. It also fires, with no payload, when some may have been missed. */
  listen(channel: string, heard: (payload?: string) => void): Promise<void>;
  close(): Promise<void>;
}
