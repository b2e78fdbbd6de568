import type { PageQuery } from '@dodam/domain/schemas/common';
import { eq, sql } from 'drizzle-orm';
import { anyOfIds, firstRow, prepared, type Db } from '../../core/database/db';
import { insertRows, updateRow } from '../../core/database/writes';
import { byCreation, pageOfTable } from '../../core/paging';
import { charges, refunds, type Charge, type RefundRow } from '../../models/money/charges';
import { overdue } from '../claim';

const isOwed = eq(refunds.status, 'pending');

export const findRefund = (db: Db, id: string) =>
  firstRow(db.select().from(refunds).where(eq(refunds.id, id)));

const refundsQuery = prepared((db) =>
  db
    .select()
    .from(refunds)
    .where(sql`${refunds.subjectId} = ${anyOfIds}`)
    .orderBy(refunds.createdAt, refunds.id)
    .prepare('refunds'),
);

/** The refunds of several orders or bookings in one query. */
export const refundsOf = (db: Db, ids: string[]) => refundsQuery(db).execute({ ids });

export const insertRefund = (row: RefundRow) => insertRows(refunds, [row]);

export const addRefunded = ({ id, refunded }: Charge, amount: number) =>
  updateRow(charges, { id, status: 'approved', refunded }, { refunded: refunded + amount });

export const changeOwedRefund = ({ id, attempt }: RefundRow, changes: Partial<RefundRow>) =>
  updateRow(refunds, { id, attempt, status: 'pending' }, changes);

/** Takes due refunds for this process until `retryAt`. */
export const claimDueRefunds = (db: Db, now: Date, retryAt: Date, limit: number) =>
  db
    .update(refunds)
    .set({ retryAt })
    .where(overdue(db, refunds, { dueAt: refunds.retryAt, now, limit, where: isOwed }))
    .returning();

export const pageOwedRefunds = (db: Db, query: PageQuery) =>
  pageOfTable(db, refunds, isOwed, query, byCreation(refunds, 'asc'));
