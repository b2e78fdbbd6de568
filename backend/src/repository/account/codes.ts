import { and, desc, eq, gt, inArray, isNull, lt, lte, sql } from 'drizzle-orm';
import { firstRow, type Db } from '../../core/database/db';
import { insertRows } from '../../core/database/writes';
import { signInCodes as codes } from '../../models/account/sessions';

export const insertCode = (row: typeof codes.$inferInsert) => insertRows(codes, [row]);

/** Inside a transaction. The locks make the counts hold across processes. */
export async function countRecentCodes(
  db: Db,
  by: { contactDigest: string; addressDigest: string },
  since: Date,
) {
  await db.rows(
    sql`select pg_advisory_xact_lock(1, hashtext(${by.contactDigest})), pg_advisory_xact_lock(2, hashtext(${by.addressDigest}))`,
  );
  const recent = gt(codes.createdAt, since);
  return {
    forContact: await db.$count(codes, and(eq(codes.contactDigest, by.contactDigest), recent)),
    fromAddress: await db.$count(codes, and(eq(codes.addressDigest, by.addressDigest), recent)),
  };
}

/** Counts one try against the contact's newest code, and uses the code up if the guess is right. */
export async function tryCode(
  db: Db,
  guess: { contactDigests: string[]; codeDigests: string[] },
  limits: { now: Date; madeAfter: Date; maxTries: number },
): Promise<boolean> {
  const newest = db
    .select({ id: codes.id })
    .from(codes)
    .where(inArray(codes.contactDigest, guess.contactDigests))
    .orderBy(desc(codes.createdAt), desc(codes.id))
    .limit(1);
  const tried = await firstRow(
    db
      .update(codes)
      .set({
        tries: sql`${codes.tries} + 1`,
        usedAt: sql`case when ${inArray(codes.codeDigest, guess.codeDigests)} then ${limits.now.toISOString()}::timestamptz end`,
      })
      .where(
        and(
          eq(codes.id, newest),
          isNull(codes.usedAt),
          gt(codes.createdAt, limits.madeAfter),
          lt(codes.tries, limits.maxTries),
        ),
      )
      .returning({ usedAt: codes.usedAt }),
  );
  return Boolean(tried?.usedAt);
}

export async function deleteCodesUpTo(db: Db, madeAt: Date): Promise<void> {
  await db.delete(codes).where(lte(codes.createdAt, madeAt));
}
