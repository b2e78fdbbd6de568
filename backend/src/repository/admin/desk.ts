import type { DeskSummary, LogQuery, ReportQueueQuery } from '@dodam/domain/schemas/admin/desk';
import type { PageQuery } from '@dodam/domain/schemas/common';
import { and, eq, getTableColumns, isNotNull, isNull, like, notLike, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { onlyRow, type Db } from '../../core/database/db';
import { byCreation, pageOf, pageOfTable } from '../../core/paging';
import { operatorLog } from '../../models/account/history';
import { reports, type ReportRow } from '../../models/account/reports';
import { users, type UserRow } from '../../models/account/users';

export const countWaiting = (db: Db) =>
  onlyRow(
    db.rows<DeskSummary['waiting']>(sql`select
      (select count(*) from orders where status = 'paid')::int as "ordersToShip",
      (select count(*) from returns where status = 'requested')::int as "returns",
      (select count(*) from refunds where status = 'pending' and failures > 0)::int as "failedRefunds",
      (select count(*) from payouts where status = 'failed')::int as "failedPayouts",
      (select count(*) from caregivers where status = 'pending')::int as "applications",
      (select count(*) from bookings where problem_open)::int as "problems",
      (select count(distinct target_id) from reports where status = 'open')::int as "reports"`),
  );

export const salesSince = (db: Db, start: Date) =>
  onlyRow(
    db.rows<DeskSummary['today']>(sql`select
      coalesce(sum(amount) filter (where kind = 'charge' and credit = 'sales'), 0)::float8 as goods,
      (count(*) filter (where kind = 'charge' and credit = 'sales'))::int as orders,
      coalesce(sum(amount) filter (where kind = 'charge' and credit = 'care_held'), 0)::float8 as care,
      (count(*) filter (where kind = 'charge' and credit = 'care_held'))::int as bookings,
      coalesce(sum(amount) filter (where credit = 'refunds_owed'), 0)::float8 as refunds
      from ledger where created_at >= ${start.toISOString()}`),
  );

const others = alias(users, 'others');

export const pageReports = (db: Db, query: ReportQueueQuery) =>
  pageOf<ReportRow & { reporter: UserRow; author: UserRow }>(
    query,
    byCreation(reports, 'desc'),
    ({ after, order, limit }) =>
      db
        .select({ ...getTableColumns(reports), reporter: others, author: users })
        .from(reports)
        .innerJoin(others, eq(others.id, reports.reporterId))
        .innerJoin(users, eq(users.id, reports.authorId))
        .where(and(eq(reports.status, query.status), after))
        .orderBy(...order)
        .limit(limit),
  );

export const pageSuspended = (db: Db, query: PageQuery) =>
  pageOfTable(db, users, and(isNotNull(users.suspendedAt), isNull(users.deletedAt)), query, {
    by: [users.suspendedAt, users.id],
    direction: 'desc',
    keys: (row) => [row.suspendedAt ?? '', row.id],
  });

type LogRow = typeof operatorLog.$inferSelect & Record<'operatorContact' | 'targetNickname', string | null>;

export const pageLog = (db: Db, query: LogQuery) =>
  pageOf<LogRow>(query, byCreation(operatorLog, 'desc'), ({ after, order, limit }) =>
    db
      .select({
        ...getTableColumns(operatorLog),
        operatorContact: users.authId,
        targetNickname: others.nickname,
      })
      .from(operatorLog)
      .innerJoin(users, eq(users.id, operatorLog.operatorId))
      .leftJoin(others, and(eq(others.id, operatorLog.targetId), isNull(others.deletedAt)))
      .where(
        and(query.kind && (query.kind === 'views' ? like : notLike)(operatorLog.action, 'view %'), after),
      )
      .orderBy(...order)
      .limit(limit),
  );
