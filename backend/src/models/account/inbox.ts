import type { Localized } from '@dodam/domain/rules/language';
import type { NoticeKind } from '@dodam/domain/schemas/account/inbox';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const inbox = pgTable(
  'inbox',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    kind: text().$type<NoticeKind>().notNull(),
    title: jsonb().$type<Localized>().notNull(),
    body: jsonb().$type<Localized>().notNull(),
    link: text(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (t) => [
    index('inbox_by_user').on(t.userId, t.createdAt, t.id),
    index('inbox_unread')
      .on(t.userId)
      .where(sql`${t.readAt} is null`),
  ],
);
export type InboxRow = typeof inbox.$inferSelect;

/** Inbox entries that are still to be pushed. */
export const outbox = pgTable(
  'outbox',
  {
    id: uuid()
      .primaryKey()
      .references(() => inbox.id, { onDelete: 'cascade' }),
    dueAt: instant().notNull(),
    attempts: integer().notNull().default(0),
  },
  (t) => [index('outbox_due').on(t.dueAt)],
);
