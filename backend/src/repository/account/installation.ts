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

export async function tidyDatabase(db: Db): Promise<void> {
  await db.driver.script('vacuum analyze');
  await db.driver.script('checkpoint');
}
