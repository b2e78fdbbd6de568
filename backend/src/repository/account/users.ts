import type { ConsentKind } from '@dodam/domain/rules/account/consents';
import { and, desc, eq, inArray, isNull, sql } from 'drizzle-orm';
import { firstRow, onlyRow, prepared, type Db } from '../../core/database/db';
import { insertRows, updateRow } from '../../core/database/writes';
import { neighborhoods } from '../../models/account/neighborhoods';
import { consents, suspendedContacts, users, type UserRow } from '../../models/account/users';

const userQuery = prepared((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('id')))
    .prepare('user'),
);

export const findUser = (db: Db, id: string) => firstRow(userQuery(db).execute({ id }));

export const findUserWithNeighborhood = (db: Db, id: string) =>
  firstRow(
    db
      .select({ user: users, neighborhood: neighborhoods })
      .from(users)
      .leftJoin(neighborhoods, eq(neighborhoods.id, users.neighborhoodId))
      .where(eq(users.id, id)),
  );

/** The account with this contact, made now if there is none. */
export const ensureUser = (db: Db, row: typeof users.$inferInsert & { authId: string }) =>
  onlyRow(
    db
      .insert(users)
      .values(row)
      .onConflictDoUpdate({ target: users.authId, set: { authId: row.authId } })
      .returning(),
  );

export const changeUser = (expected: Partial<UserRow> & { id: string }, changes: Partial<UserRow>) =>
  updateRow(users, expected, changes);

/** Inside a transaction: makes one person's other changes wait, where a limit counts their rows. */
export async function lockUser(db: Db, id: string): Promise<void> {
  await db.select({ id: users.id }).from(users).where(eq(users.id, id)).for('no key update');
}

export async function operatorIds(db: Db): Promise<string[]> {
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, 'admin'), isNull(users.deletedAt)));
  return rows.map(({ id }) => id);
}

export const isSuspendedContact = async (db: Db, digests: string[]) =>
  (await db.$count(suspendedContacts, inArray(suspendedContacts.digest, digests))) > 0;

export const latestConsent = (db: Db, userId: string, kind: ConsentKind) =>
  firstRow(
    db
      .select()
      .from(consents)
      .where(and(eq(consents.userId, userId), eq(consents.kind, kind)))
      .orderBy(desc(consents.createdAt), desc(consents.id))
      .limit(1),
  );

export const addConsents = (rows: (typeof consents.$inferInsert)[]) => insertRows(consents, rows);
