import { activeStatuses } from '@dodam/domain/rules/care/bookingMoves';
import { and, desc, eq, gt, inArray, not, sql } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { users } from '../../models/account/users';
import { bookings } from '../../models/care/bookings';
import { orders } from '../../models/shop/orders';

const SHOWN = 5;

export const openOrderStatuses = ['pending_payment', 'paid', 'shipped'] as const;

const firstLine = <Value>(column: string) =>
  sql<Value>`(select ${sql.raw(column)} from order_lines where order_id = orders.id order by order_lines.id limit 1)`;

export const openOrdersOf = (db: Db, userId: string) =>
  db
    .select({
      id: orders.id,
      status: sql<(typeof openOrderStatuses)[number]>`${orders.status}`,
      title: firstLine<string>('title'),
      titleEn: firstLine<string | null>('title_en'),
      lineCount: sql<number>`(select count(*)::int from order_lines where order_id = orders.id)`,
    })
    .from(orders)
    .where(and(eq(orders.userId, userId), inArray(orders.status, openOrderStatuses)))
    .orderBy(desc(orders.turn))
    .limit(SHOWN);

/** Active bookings on either side, and the parent's recent ones that have no review. */
export function nearBookingsOf(db: Db, userId: string, reviewableFrom: Date) {
  const isParent = eq(bookings.parentId, userId);
  const unreviewed = and(
    isParent,
    eq(bookings.status, 'completed'),
    not(bookings.reviewed),
    gt(bookings.startAt, reviewableFrom),
  );
  return db
    .select({ booking: bookings, nickname: users.nickname })
    .from(bookings)
    .innerJoin(
      users,
      sql`${users.id} = case when ${isParent} then ${bookings.caregiverId} else ${bookings.parentId} end`,
    )
    .where(
      sql`(${isParent} or ${bookings.caregiverId} = ${userId}) and (${inArray(bookings.status, activeStatuses)} or ${unreviewed})`,
    )
    .orderBy(eq(bookings.status, 'completed'), bookings.startAt)
    .limit(SHOWN);
}
