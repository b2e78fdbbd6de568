import { setImmediate as nextTurn } from 'node:timers/promises';
import { eq, sql } from 'drizzle-orm';
import { firstRow, onlyRow, type Db } from '../../core/database/db';
import { installation } from '../../models/account/installation';

export const readFact = async (db: Db, name: string) =>
  (await firstRow(db.select().from(installation).where(eq(installation.name, name))))?.value;

export async function writeFact(db: Db, name: string, value: string): Promise<void> {
  await db
    .insert(installation)
    .values({ name, value })
    .onConflictDoUpdate({ target: installation.name, set: { value } });
}

/** Stores the value unless one is there, and gives the one that holds. */
export async function settleFact(db: Db, name: string, value: string): Promise<string> {
  const insert = db.insert(installation).values({ name, value });
  return (await onlyRow(insert.onConflictDoUpdate({ target: installation.name, set: { name } }).returning()))
    .value;
}

/** Reaches every process that listens, once the transaction commits. */
export async function broadcast(db: Db, channel: string, payload = ''): Promise<void> {
  await db.rows(sql`select pg_notify(${channel}, ${payload})`);
}

export async function ping(db: Db): Promise<void> {
  await db.rows(sql`select 1`);
}

/** One table at a time, since the embedded database answers no call while it works. */
export async function tidyDatabase(db: Db): Promise<void> {
  const tables = await db.rows<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname in ('public', 'pg_catalog')`,
  );
  for (const { name } of tables) {
    await db.rows(sql`vacuum analyze ${sql.identifier(name)}`);
    await nextTurn();
  }
  await db.driver.script('checkpoint');
}
