import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { userRef } from './users';

/** The history of every order, booking, return and payout. */
export const timeline = pgTable(
  'timeline',
  {
    subjectId: uuid().notNull(),
    place: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    event: text().notNull(),
    status: text().notNull(),
    by: text().notNull(),
    note: text(),
    at: instant().notNull(),
  },
  (t) => [primaryKey({ name: 'timeline_order', columns: [t.subjectId, t.place] })],
);
export type TimelineRow = Omit<typeof timeline.$inferSelect, 'place'>;

/** What operators did, and which private documents they saw. */
export const operatorLog = pgTable(
  'operator_log',
  {
    id: uuid().primaryKey(),
    operatorId: userRef(),
    /** A call such as `POST /admin/orders/{id}/ship`, or `view id_document`. */
    action: text().notNull(),
    targetId: uuid(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index('operator_log_by_time').on(t.createdAt, t.id),
    index('operator_log_by_target').on(t.targetId),
    index('operator_views')
      .on(t.createdAt, t.id)
      .where(sql`${t.action} like 'view %'`),
  ],
);
