import type { UploadPurpose } from '@dodam/domain/rules/account/uploads';
import { and, eq, gt, inArray, like } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { installation } from '../../models/account/installation';
import { uploads } from '../../models/account/uploads';
import { suspendedContacts } from '../../models/account/users';
import { writeFact } from '../account/installation';

/** What the database still needs a key for. Only the key's id is stored. */
export type KeyUse = 'encrypts' | 'hashes' | 'nothing';

const PREFIX = 'key ';

export const keyUses = async (db: Db) =>
  (
    await db
      .select()
      .from(installation)
      .where(like(installation.name, `${PREFIX}%`))
  ).map(({ name, value }) => ({
    id: name.slice(PREFIX.length),
    use: value as KeyUse,
  }));

export const noteKeyUse = (db: Db, id: string, use: KeyUse) => writeFact(db, PREFIX + id, use);

export const hasLastingHashes = async (db: Db) => (await db.$count(suspendedContacts)) > 0;

export const uploadsAfter = (db: Db, purposes: UploadPurpose[], after: string | undefined) =>
  db
    .select({ id: uploads.id })
    .from(uploads)
    .where(and(inArray(uploads.purpose, purposes), after ? gt(uploads.id, after) : undefined))
    .orderBy(uploads.id)
    .limit(500);

/** Inside a transaction: keeps the file from being erased, and says whether it is still there. */
export const holdUpload = async (db: Db, id: string) =>
  (await db.select({ id: uploads.id }).from(uploads).where(eq(uploads.id, id)).for('key share')).length > 0;
