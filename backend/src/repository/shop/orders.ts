import { boughtStatuses, type OrderStatus } from '@dodam/domain/rules/shop/orders';
import type { PageQuery } from '@dodam/domain/schemas/common';
import { and, desc, eq, getTableColumns, inArray, isNull, lte, ne, sql, type SQL } from 'drizzle-orm';
import { firstRow, prepared, type Db } from '../../core/database/db';
import { nestedRows } from '../../core/database/nested';
import { insertRows, updateRow } from '../../core/database/writes';
import { byCreation, pageOf } from '../../core/paging';
import { timeline, type TimelineRow } from '../../models/account/history';
import { users } from '../../models/account/users';
import {
  orderLines,
  orders,
  returns,
  type OrderLineRow,
  type OrderRow,
  type ReturnRow,
} from '../../models/shop/orders';

export interface FullOrder extends OrderRow {
  lines: (OrderLineRow & { recallNotice: string | null; reviewed: boolean })[];
  returns: ReturnRow[];
  timeline: TimelineRow[];
}

export const isBought = sql.raw(
  `orders.status in (${boughtStatuses.map((status) => `'${status}'`).join(', ')})`,
);

/** The units that a person has bought under the `deals` row in scope. */
export const boughtUnderDeal = (userId: unknown) => sql<number>`(
  select coalesce(sum(order_lines.qty), 0)::int from order_lines join orders on orders.id = order_lines.order_id
  where order_lines.user_id = ${userId} and order_lines.product_id = deals.product_id
    and order_lines.deal_id = deals.id and ${isBought})`;

const orderFields = {
  ...getTableColumns(orders),
  lines: nestedRows(orderLines, sql`where order_lines.order_id = orders.id order by order_lines.id`, {
    recallNotice: sql<
      string | null
    >`(select recall_notice from products where products.id = order_lines.product_id)`,
    reviewed: sql<boolean>`orders.delivered_at is not null and exists (
      select from product_reviews where author_id = orders.user_id and product_id = order_lines.product_id)`,
  }),
  returns: nestedRows(returns, sql`where returns.order_id = orders.id order by returns.id`),
  timeline: nestedRows(timeline, sql`where timeline.subject_id = orders.id order by timeline.place`),
};

const selectOrders = (db: Db, where: SQL | undefined) => db.select(orderFields).from(orders).where(where);

const orderQuery = prepared((db) => selectOrders(db, eq(orders.id, sql.placeholder('id'))).prepare('order'));

export const findOrder = (db: Db, id: string): Promise<FullOrder | undefined> =>
  firstRow(orderQuery(db).execute({ id }));

export const findOrders = (db: Db, ids: string[]): Promise<FullOrder[]> =>
  selectOrders(db, inArray(orders.id, ids));

export const pageOwnOrders = (db: Db, userId: string, query: PageQuery) =>
  pageOf<FullOrder>(
    query,
    { by: [orders.turn], direction: 'desc', keys: (row) => [row.turn] },
    ({ after, order, limit }) =>
      selectOrders(db, and(eq(orders.userId, userId), after))
        .orderBy(...order)
        .limit(limit),
  );

export const pageOrders = (
  db: Db,
  query: PageQuery & { status?: OrderStatus; number?: string },
  direction: 'asc' | 'desc',
) =>
  pageOf<FullOrder>(
    query,
    { by: [orders.id], direction, keys: (row) => [row.id] },
    ({ after, order, limit }) =>
      selectOrders(
        db,
        and(
          query.status && eq(orders.status, query.status),
          query.number ? eq(orders.number, query.number) : undefined,
          after,
        ),
      )
        .orderBy(...order)
        .limit(limit),
  );

export const lapsedHolds = (db: Db, now: Date, limit: number): Promise<FullOrder[]> =>
  selectOrders(
    db,
    and(
      eq(orders.status, 'pending_payment'),
      ne(orders.paymentState, 'processing'),
      lte(orders.holdEndsAt, now),
    ),
  ).limit(limit);

export const ordersShippedBy = (db: Db, moment: Date, limit: number): Promise<FullOrder[]> =>
  selectOrders(db, and(eq(orders.status, 'shipped'), lte(orders.shippedAt, moment))).limit(limit);

export const insertOrder = (order: FullOrder) => [
  insertRows(orders, [order]),
  insertRows(orderLines, order.lines),
];

export const updateOrder = ({ id, version }: OrderRow, changes: Partial<OrderRow>) =>
  updateRow(orders, { id, version }, changes);

/** Each person who has, or is paying for, this product, with their latest order of it. */
export const buyersOf = (db: Db, productId: string) =>
  db
    .selectDistinctOn([orders.userId], { userId: orders.userId, orderId: orders.id })
    .from(orderLines)
    .innerJoin(orders, eq(orders.id, orderLines.orderId))
    .innerJoin(users, and(eq(users.id, orders.userId), isNull(users.deletedAt)))
    .where(and(eq(orderLines.productId, productId), ne(orders.status, 'cancelled')))
    .orderBy(orders.userId, desc(orders.turn));

export const findReturn = (db: Db, id: string) =>
  firstRow(db.select().from(returns).where(eq(returns.id, id)));

export const insertReturn = (row: ReturnRow) => insertRows(returns, [row]);

export const pageReturns = (db: Db, query: PageQuery & Pick<ReturnRow, 'status'>) =>
  pageOf<ReturnRow>(query, byCreation(returns, 'asc'), ({ after, order, limit }) =>
    db
      .select()
      .from(returns)
      .where(and(eq(returns.status, query.status), after))
      .orderBy(...order)
      .limit(limit),
  );
