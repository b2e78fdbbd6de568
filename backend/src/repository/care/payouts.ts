import type { PayoutStatus } from '@dodam/domain/rules/care/payouts';
import type { PageQuery } from '@dodam/domain/schemas/common';
import { and, eq, getTableColumns, isNull, lt, sql } from 'drizzle-orm';
import { firstRow, type Db } from '../../core/database/db';
import { asWrite, insertRows } from '../../core/database/writes';
import { byCreation, pageOf } from '../../core/paging';
import { users } from '../../models/account/users';
import { earnings, payouts, type PayoutRow } from '../../models/care/earnings';
import { overdue } from '../claim';

const payableBefore = (cutoff: Date) => and(isNull(earnings.payoutId), lt(earnings.payableFrom, cutoff));

/** Caregivers who are owed something for the time before `cutoff`, and have no payout for that week yet. */
export const owedTotals = (db: Db, periodEnd: string, cutoff: Date, limit: number) =>
  db
    .select({
      caregiverId: earnings.caregiverId,
      amount: sql<number>`sum(net)::int`,
      earningIds: sql<string[]>`json_agg(id)`,
    })
    .from(earnings)
    .where(
      and(
        payableBefore(cutoff),
        sql`not exists (select from payouts where payouts.caregiver_id = earnings.caregiver_id and period_end = ${periodEnd})`,
      ),
    )
    .groupBy(earnings.caregiverId)
    .having(sql`sum(net) > 0`)
    .limit(limit);

export const insertPayout = (
  db: Db,
  row: typeof payouts.$inferInsert,
  earningIds: string[],
  cutoff: Date,
) => [
  insertRows(payouts, [row]),
  asWrite(
    db
      .update(earnings)
      .set({ payoutId: row.id })
      .where(and(sql`id = any(${sql.param(earningIds)}::uuid[])`, payableBefore(cutoff))),
    earningIds.length,
  ),
];

/** Takes due payouts for this process until `retryAt`. */
export const claimDuePayouts = (db: Db, now: Date, retryAt: Date, limit: number) =>
  db
    .update(payouts)
    .set({ retryAt })
    .where(overdue(db, payouts, { dueAt: payouts.retryAt, now, limit }))
    .returning();

export const hastenFailedPayouts = (db: Db, caregiverId: string, retryAt: Date) =>
  asWrite(
    db
      .update(payouts)
      .set({ retryAt })
      .where(and(eq(payouts.caregiverId, caregiverId), eq(payouts.status, 'failed'))),
  );

const named = (db: Db) =>
  db
    .select({ ...getTableColumns(payouts), nickname: users.nickname })
    .from(payouts)
    .innerJoin(users, eq(users.id, payouts.caregiverId));

export const findPayout = (db: Db, id: string) => firstRow(named(db).where(eq(payouts.id, id)));

export const pagePayouts = (db: Db, query: PageQuery & { caregiverId?: string; status?: PayoutStatus }) =>
  pageOf<PayoutRow & { nickname: string }>(query, byCreation(payouts, 'desc'), ({ after, order, limit }) =>
    named(db)
      .where(
        and(
          query.caregiverId ? eq(payouts.caregiverId, query.caregiverId) : undefined,
          query.status && eq(payouts.status, query.status),
          after,
        ),
      )
      .orderBy(...order)
      .limit(limit),
  );
