import type { UploadPurpose } from '@dodam/domain/rules/account/uploads';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { userRef } from './users';

export const uploads = pgTable(
  'uploads',
  {
    id: uuid().primaryKey(),
    ownerId: userRef(),
    purpose: text().$type<UploadPurpose>().notNull(),
    contentType: text().notNull(),
    /** The record that shows the file, and whose access rule it follows. Without one it is purged in time. */
    recordId: uuid(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index('uploads_by_owner').on(t.ownerId),
    index('uploads_by_record').on(t.recordId),
    index('uploads_unused')
      .on(t.createdAt)
      .where(sql`${t.recordId} is null`),
  ],
);
export type Upload = typeof uploads.$inferSelect;
