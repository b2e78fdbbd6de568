import type { PageQuery } from '@dodam/domain/schemas/common';
import { and, eq, getTableColumns, gte, isNull, sql } from 'drizzle-orm';
import { onlyRow, type Db } from '../../core/database/db';
import { asWrite, insertRows } from '../../core/database/writes';
import { pageOf } from '../../core/paging';
import { earnings, payouts, type EarningRow } from '../../models/care/earnings';
import type { Earning } from '@dodam/domain/schemas/care/earnings';

export const insertEarning = (row: EarningRow) => insertRows(earnings, [row]);

/** Null holds a booking's unpaid earnings, and an instant lets them go. */
export const setPayableFrom = (db: Db, bookingId: string, payableFrom: Date | null) =>
  asWrite(
    db
      .update(earnings)
      .set({ payableFrom })
      .where(and(eq(earnings.bookingId, bookingId), isNull(earnings.payoutId))),
  );

const status = sql<Earning['status']>`case
  when payouts.status = 'paid' then 'paid' when earnings.payable_from is null then 'held' else 'pending' end`;

const lines = (db: Db) =>
  db
    .select({ ...getTableColumns(earnings), status })
    .from(earnings)
    .leftJoin(payouts, eq(payouts.id, earnings.payoutId));

export const earningsOfPayout = (db: Db, payoutId: string) =>
  lines(db).where(eq(earnings.payoutId, payoutId)).orderBy(earnings.earnedAt, earnings.id);

export const pageEarnings = (db: Db, caregiverId: string, query: PageQuery) =>
  pageOf<EarningRow & { status: Earning['status'] }>(
    query,
    { by: [earnings.earnedAt, earnings.id], direction: 'desc', keys: (row) => [row.earnedAt, row.id] },
    ({ after, order, limit }) =>
      lines(db)
        .where(and(eq(earnings.caregiverId, caregiverId), after))
        .orderBy(...order)
        .limit(limit),
  );

const total = (...statuses: Earning['status'][]) =>
  sql<number>`coalesce(sum(net) filter (where ${status} in ${statuses}), 0)::float8`;

export const earningTotals = (db: Db, caregiverId: string) =>
  onlyRow(
    db
      .select({ pending: total('pending', 'held'), held: total('held'), paid: total('paid') })
      .from(earnings)
      .leftJoin(payouts, eq(payouts.id, earnings.payoutId))
      .where(eq(earnings.caregiverId, caregiverId)),
  );

export const earnedSince = (db: Db, caregiverId: string, since: Date) =>
  db
    .select({ earnedAt: earnings.earnedAt, net: earnings.net })
    .from(earnings)
    .where(and(eq(earnings.caregiverId, caregiverId), gte(earnings.earnedAt, since)));
