import type { PageQuery } from '@dodam/domain/schemas/common';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { asWrite, insertRows } from '../../core/database/writes';
import { byCreation, pageOfTable } from '../../core/paging';
import { inbox, outbox } from '../../models/account/inbox';
import { devices } from '../../models/account/sessions';
import { users } from '../../models/account/users';
import { overdue } from '../claim';

export const insertInbox = (rows: (typeof inbox.$inferInsert)[]) => insertRows(inbox, rows);
export const insertOutbox = (rows: (typeof outbox.$inferInsert)[]) => insertRows(outbox, rows);

export const pageInbox = (db: Db, userId: string, query: PageQuery) =>
  pageOfTable(db, inbox, eq(inbox.userId, userId), query, byCreation(inbox, 'desc'));

const unreadOf = (userId: string) => and(eq(inbox.userId, userId), isNull(inbox.readAt));

export const countUnreadUpTo = async (db: Db, userId: string, most: number) =>
  (
    await db
      .select({ one: sql`1` })
      .from(inbox)
      .where(unreadOf(userId))
      .limit(most)
  ).length;

export async function setRead(db: Db, userId: string, ids: string[] | undefined, now: Date): Promise<void> {
  await db
    .update(inbox)
    .set({ readAt: now })
    .where(and(unreadOf(userId), ids && inArray(inbox.id, ids)));
}

/** Takes due messages for this process until `retryAt`, when any that are still here are due again. */
export const claimOutbox = (db: Db, now: Date, retryAt: Date, limit: number) =>
  db
    .update(outbox)
    .set({ dueAt: retryAt, attempts: sql`${outbox.attempts} + 1` })
    .where(overdue(db, outbox, { dueAt: outbox.dueAt, now, limit }))
    .returning();

/** The phones that want these entries, as they are now: a token may have changed hands since. */
export const pushTargets = (db: Db, ids: string[]) =>
  db
    .select({ entry: inbox, device: devices })
    .from(inbox)
    .innerJoin(users, eq(users.id, inbox.userId))
    .innerJoin(devices, eq(devices.userId, inbox.userId))
    .where(and(inArray(inbox.id, ids), isNull(inbox.readAt), sql`${inbox.kind} <> all(${users.mutedKinds})`));

export const deleteOutbox = (db: Db, ids: string[]) =>
  asWrite(db.delete(outbox).where(inArray(outbox.id, ids)));
