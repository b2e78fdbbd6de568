import DataLoader from 'dataloader';
import { and, eq, gt, inArray, isNull, lte, or, sql } from 'drizzle-orm';
import type { Actor } from '../../core/access';
import { anyOfIds, firstRow, prepared, type Db } from '../../core/database/db';
import { asWrite, insertRows } from '../../core/database/writes';
import { devices, sessions } from '../../models/account/sessions';
import { users } from '../../models/account/users';

const actorLoader = prepared((db) => {
  const query = db
    .select({
      id: users.id,
      sessionId: sessions.id,
      role: users.role,
      nickname: users.nickname,
      stage: users.stage,
      neighborhoodId: users.neighborhoodId,
      suspendedAt: users.suspendedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(sql`${sessions.id} = ${anyOfIds}`, isNull(users.deletedAt)))
    .prepare('actors');

  async function load(ids: readonly string[]) {
    const actors = new Map((await query.execute({ ids })).map((actor) => [actor.sessionId, actor]));
    return ids.map((id) => actors.get(id));
  }
  return new DataLoader(load, { cache: false, batchScheduleFn: setImmediate });
});

/** The calls that arrive in one turn of the event loop share a query, so this is not for use in a transaction. */
export const findActor = (db: Db, sessionId: string): Promise<Actor | undefined> =>
  actorLoader(db).load(sessionId);

export const insertSession = (row: typeof sessions.$inferInsert) => insertRows(sessions, [row]);

/** Gives nothing if the session has ended or a later generation was used. */
export const advanceSession = (
  db: Db,
  id: string,
  next: { generation: number; expiresAt: Date },
  now: Date,
) =>
  firstRow(
    db
      .update(sessions)
      .set(next)
      .where(and(eq(sessions.id, id), lte(sessions.generation, next.generation), gt(sessions.expiresAt, now)))
      .returning(),
  );

export async function deleteSession(db: Db, id: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, id));
}

export async function deleteExpiredSessions(db: Db, now: Date): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
}

/** A token has one owner, and a sign-in has one token. */
export const replaceDevice = (db: Db, row: typeof devices.$inferInsert) => [
  asWrite(db.delete(devices).where(or(eq(devices.token, row.token), eq(devices.sessionId, row.sessionId)))),
  insertRows(devices, [row]),
];

export const dropDevices = (db: Db, tokens: string[]) =>
  asWrite(db.delete(devices).where(inArray(devices.token, tokens)));
