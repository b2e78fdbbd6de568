import type { Stage } from '@dodam/domain/schemas/account/users';
import { boolean, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { userRef } from '../account/users';
import { instant } from '../columns';
import { deals, productRef } from './catalog';

export const productReviews = pgTable(
  'product_reviews',
  {
    id: uuid().primaryKey(),
    productId: productRef(),
    authorId: userRef(),
    stage: text().$type<Stage>(),
    rating: integer().notNull(),
    text: text().notNull(),
    photos: text().array().notNull(),
    optionLabel: text(),
    optionLabelEn: text(),
    hidden: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    uniqueIndex('one_review_per_product').on(t.authorId, t.productId),
    index('product_reviews_by_time').on(t.productId, t.createdAt, t.id),
  ],
);
export type ProductReviewRow = typeof productReviews.$inferSelect;

export const savedProducts = pgTable(
  'saved_products',
  { userId: userRef(), productId: productRef(), createdAt: instant().notNull() },
  (t) => [primaryKey({ name: 'saved_once', columns: [t.userId, t.productId] })],
);

export const restockAlerts = pgTable(
  'restock_alerts',
  {
    userId: userRef(),
    productId: productRef(),
    /** An option, or the product's own id for any of them. */
    targetId: uuid().notNull(),
  },
  (t) => [
    primaryKey({ name: 'alerted_once', columns: [t.userId, t.targetId] }),
    index('alerts_by_product').on(t.productId),
  ],
);

/** Products whose alerts may have come due. Triggers add them, and the job that sends the alerts takes them. */
export const restockChecks = pgTable('restock_checks', { productId: uuid().notNull() });

export const dealReminders = pgTable(
  'deal_reminders',
  {
    userId: userRef(),
    dealId: uuid()
      .notNull()
      .references(() => deals.id, { onDelete: 'cascade' }),
  },
  (t) => [
    primaryKey({ name: 'reminded_once', columns: [t.userId, t.dealId] }),
    index('reminders_by_deal').on(t.dealId),
  ],
);
