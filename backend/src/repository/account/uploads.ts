import { and, eq, inArray, isNull, lte, notInArray } from 'drizzle-orm';
import { firstRow, type Db } from '../../core/database/db';
import { asWrite, insertRows } from '../../core/database/writes';
import { uploads, type Upload } from '../../models/account/uploads';

export const findUpload = (db: Db, id: string) =>
  firstRow(db.select().from(uploads).where(eq(uploads.id, id)));

export const findUploads = (db: Db, ids: string[]) =>
  db.select().from(uploads).where(inArray(uploads.id, ids));

export const insertUpload = (row: Upload) => insertRows(uploads, [row]);

export const linkUploads = (db: Db, ids: string[], recordId: string) =>
  asWrite(
    db
      .update(uploads)
      .set({ recordId })
      .where(and(inArray(uploads.id, ids), isNull(uploads.recordId))),
    ids.length,
  );

export const unlinkUploads = (
  db: Db,
  record: { recordId: string; purpose: Upload['purpose'] },
  keptIds: string[],
) =>
  asWrite(
    db
      .update(uploads)
      .set({ recordId: null })
      .where(
        and(
          eq(uploads.recordId, record.recordId),
          eq(uploads.purpose, record.purpose),
          notInArray(uploads.id, keptIds),
        ),
      ),
  );

/** Dated so that the next purge takes them, should the process die before their bytes are removed. */
export const condemnUploads = (db: Db, ids: string[]) =>
  asWrite(
    db
      .update(uploads)
      .set({ recordId: null, createdAt: new Date(0) })
      .where(inArray(uploads.id, ids)),
  );

export const unusedUploads = (db: Db, madeAt: Date, limit: number) =>
  db
    .select()
    .from(uploads)
    .where(and(isNull(uploads.recordId), lte(uploads.createdAt, madeAt)))
    .limit(limit);

/** Says whether it was still unused. Inside a transaction, the row stays locked until the bytes are gone too. */
export async function deleteUnusedUpload(db: Db, id: string): Promise<boolean> {
  const deleted = await db
    .delete(uploads)
    .where(and(eq(uploads.id, id), isNull(uploads.recordId)))
    .returning({ id: uploads.id });
  return deleted.length > 0;
}
