import { eq, sql } from 'drizzle-orm';
import { firstRow, onlyRow, prepared, type Db } from '../../core/database/db';
import { testBooks } from '../../models/money/charges';

const entryQuery = prepared((db) =>
  db
    .insert(testBooks)
    .values({
      key: sql.placeholder('key'),
      status: sql.placeholder('status'),
      amount: sql.placeholder('amount'),
    })
    .onConflictDoUpdate({ target: testBooks.key, set: { key: sql`excluded.key` } })
    .returning({ status: testBooks.status })
    .prepare('test_book_entry'),
);

/** Gives the status of the key's first entry. */
export const writeBookEntry = async (db: Db, entry: typeof testBooks.$inferInsert) =>
  (await onlyRow(entryQuery(db).execute(entry))).status;

export const findBookEntry = (db: Db, key: string) =>
  firstRow(db.select().from(testBooks).where(eq(testBooks.key, key)));
