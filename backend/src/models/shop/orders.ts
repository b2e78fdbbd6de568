import { MAX_QTY } from '@dodam/domain/rules/shop/checkout';
import type { OrderEnding, OrderStatus, PaymentState } from '@dodam/domain/rules/shop/orders';
import type { ReturnedLine, ReturnStatus } from '@dodam/domain/rules/shop/returns';
import type { AddressSnapshot } from '@dodam/domain/schemas/account/addresses';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { userRef } from '../account/users';
import { instant } from '../columns';

export const cartItems = pgTable(
  'cart_items',
  { id: uuid().notNull(), userId: userRef(), variantId: uuid().notNull(), qty: integer().notNull() },
  (t) => [
    primaryKey({ name: 'one_line_per_variant', columns: [t.userId, t.variantId] }),
    check('cart_qty_in_range', sql`${t.qty} between 1 and ${sql.raw(String(MAX_QTY))}`),
  ],
);

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    number: text().notNull().unique('orders_number'),
    userId: userRef(),
    /**
     * Counts one person's orders. Two checkouts that read the same history take the same turn, and one
     * of them loses, so a deal's limit is never judged on a history that has since grown.
     */
    turn: integer().notNull(),
    status: text().$type<OrderStatus>().notNull(),
    version: integer().notNull(),
    paymentState: text().$type<PaymentState>().notNull(),
    paymentRef: text(),
    endedBecause: text().$type<OrderEnding>(),
    /** Its quantities leave the cart on payment. */
    fromCart: boolean().notNull(),
    /** The operator's refund put all that was not yet returned back in stock. */
    restocked: boolean().notNull(),
    addressSnapshot: jsonb().$type<AddressSnapshot>().notNull(),
    note: text().notNull(),
    subtotal: integer().notNull(),
    shipping: integer().notNull(),
    total: integer().notNull(),
    carrier: text(),
    trackingNumber: text(),
    createdAt: instant().notNull(),
    holdEndsAt: instant().notNull(),
    paidAt: instant(),
    shippedAt: instant(),
    deliveredAt: instant(),
  },
  (t) => [
    uniqueIndex('orders_by_buyer').on(t.userId, t.turn),
    uniqueIndex('one_pending_order')
      .on(t.userId)
      .where(sql`${t.status} = 'pending_payment'`),
    index('orders_by_status').on(t.status, t.id),
  ],
);
export type OrderRow = typeof orders.$inferSelect;

/** A copy of the goods as they were sold, so that no later edit changes an order. */
export const orderLines = pgTable(
  'order_lines',
  {
    id: uuid().notNull(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    userId: uuid().notNull(),
    neighborhoodId: text(),
    productId: uuid().notNull(),
    variantId: uuid().notNull(),
    dealId: uuid(),
    title: text().notNull(),
    titleEn: text(),
    optionLabel: text(),
    optionLabelEn: text(),
    image: text(),
    qty: integer().notNull(),
    unitPrice: integer().notNull(),
    listPrice: integer().notNull(),
  },
  (t) => [
    primaryKey({ name: 'lines_of_order', columns: [t.orderId, t.id] }),
    index('lines_by_buyer').on(t.userId, t.productId),
    index('lines_by_product').on(t.productId, t.neighborhoodId, t.userId),
  ],
);
export type OrderLineRow = typeof orderLines.$inferSelect;

export const returns = pgTable(
  'returns',
  {
    id: uuid().primaryKey(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    status: text().$type<ReturnStatus>().notNull(),
    version: integer().notNull(),
    lines: jsonb().$type<ReturnedLine[]>().notNull(),
    reason: text().notNull(),
    fault: boolean().notNull(),
    photos: text().array().notNull(),
    amount: integer(),
    restocked: boolean().notNull(),
    decisionNote: text(),
    createdAt: instant().notNull(),
    decidedAt: instant(),
  },
  (t) => [
    index('returns_by_order').on(t.orderId),
    index('returns_by_status').on(t.status, t.createdAt, t.id),
  ],
);
export type ReturnRow = typeof returns.$inferSelect;
