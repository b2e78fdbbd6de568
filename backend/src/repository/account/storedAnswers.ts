import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { asWrite } from '../../core/database/writes';
import { idempotencyKeys as keys } from '../../models/account/sessions';

type StoredKey = typeof keys.$inferSelect;

export const answersStoredFor = (db: Db, userIds: string[]) =>
  db.select().from(keys).where(inArray(keys.userId, userIds));

export const replaceAnswers = (
  db: Db,
  userId: string,
  named: string[],
  sealedAnswer: StoredKey['sealedAnswer'],
) =>
  asWrite(
    db
      .update(keys)
      .set({ sealedAnswer })
      .where(and(eq(keys.userId, userId), inArray(keys.key, named))),
  );
