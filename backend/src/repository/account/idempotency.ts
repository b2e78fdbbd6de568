import { and, eq, lte, sql } from 'drizzle-orm';
import { firstRow, prepared, type Db } from '../../core/database/db';
import { insertRows } from '../../core/database/writes';
import { idempotencyKeys as keys } from '../../models/account/sessions';

const keyQuery = prepared((db) =>
  db
    .select()
    .from(keys)
    .where(and(eq(keys.userId, sql.placeholder('userId')), eq(keys.key, sql.placeholder('key'))))
    .prepare('idempotency_key'),
);

export const findKey = (db: Db, userId: string, key: string) =>
  firstRow(keyQuery(db).execute({ userId, key }));

export const insertKey = (row: typeof keys.$inferInsert) => insertRows(keys, [row]);

export async function deleteExpiredKeys(db: Db, now: Date, userId?: string): Promise<void> {
  await db.delete(keys).where(and(lte(keys.expiresAt, now), userId ? eq(keys.userId, userId) : undefined));
}
