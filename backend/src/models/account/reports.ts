import type { ReportStatus, ReportTarget } from '@dodam/domain/rules/account/reports';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { userRef } from './users';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey(),
    reporterId: userRef(),
    targetType: text().$type<ReportTarget>().notNull(),
    targetId: uuid().notNull(),
    /** Who wrote the text, or the reported member: deleting a text does not shake off its reports. */
    authorId: userRef(),
    reason: text().notNull(),
    status: text().$type<ReportStatus>().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    uniqueIndex('one_open_report')
      .on(t.targetId, t.reporterId)
      .where(sql`${t.status} = 'open'`),
    index('reports_by_reporter').on(t.reporterId),
    index('reports_by_author').on(t.authorId),
    index('reports_by_target').on(t.targetId),
    index('reports_by_status').on(t.status, t.createdAt, t.id),
  ],
);
export type ReportRow = typeof reports.$inferSelect;
