import type { ReportStatus } from '@dodam/domain/rules/account/reports';
import { and, eq, sql } from 'drizzle-orm';
import { firstRow, type Db } from '../../core/database/db';
import { asWrite, insertRows } from '../../core/database/writes';
import { reports, type ReportRow } from '../../models/account/reports';

/** Inside a transaction: reports and decisions about one target take turns, so each counts all before it. */
export async function lockTarget(db: Db, targetId: string): Promise<void> {
  await db.rows(sql`select pg_advisory_xact_lock(hashtextextended(${targetId}, 0))`);
}

export const findReport = (db: Db, id: string) =>
  firstRow(db.select().from(reports).where(eq(reports.id, id)));

const about = (targetId: string, status: ReportStatus) =>
  and(eq(reports.targetId, targetId), eq(reports.status, status));

export const openReportsOf = (db: Db, targetId: string) =>
  db.select().from(reports).where(about(targetId, 'open'));

export const wasActioned = async (db: Db, targetId: string) =>
  (await db.$count(reports, about(targetId, 'actioned'))) > 0;

export const insertReport = (row: ReportRow) => insertRows(reports, [row]);

export const closeReports = (db: Db, targetId: string, status: ReportStatus) =>
  asWrite(db.update(reports).set({ status }).where(about(targetId, 'open')));
