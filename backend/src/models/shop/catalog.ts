import type { Allergen } from '@dodam/domain/rules/account/allergens';
import { sql } from 'drizzle-orm';
import { bigint, boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { lettersOf, pairsOf } from '../../core/database/textSearch';
import { instant } from '../columns';

// The query must spell these as the indexes do.
export const TITLE_TEXT = sql`replace(title || coalesce(title_en, ''), ' ', '')`;
export const MEAN_RATING = sql`(rating_sum::float8 / greatest(rating_count, 1))`;

export const products = pgTable(
  'products',
  {
    id: uuid().primaryKey(),
    sku: text().unique('products_sku'),
    title: text().notNull(),
    titleEn: text(),
    description: text().notNull().default(''),
    descriptionEn: text(),
    pickReason: text().notNull().default(''),
    pickReasonEn: text(),
    images: text().array().notNull().default([]),
    category: text().notNull(),
    price: integer().notNull(),
    curated: boolean().notNull().default(true),
    active: boolean().notNull().default(true),
    ageMinMonths: integer(),
    ageMaxMonths: integer(),
    fromPregnancyWeek: integer(),
    kcNumber: text(),
    allergens: text().array().$type<Allergen[]>(),
    /** Of the reviews that are not hidden. A trigger keeps both. */
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    recallNotice: text(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index('products_by_time').on(t.createdAt, t.id),
    index('products_by_category')
      .on(t.category, t.createdAt, t.id)
      .where(sql`${t.active} and ${t.curated}`),
    index('products_by_price').on(t.price, t.id),
    index('products_by_reviews').on(t.ratingCount, t.id),
    index('products_by_rating').on(MEAN_RATING, t.ratingCount, t.id),
    index('products_for_pregnancy')
      .on(t.fromPregnancyWeek)
      .where(sql`${t.fromPregnancyWeek} is not null`),
    index('products_by_title').using('gin', pairsOf(TITLE_TEXT)),
    index('products_by_letter').using('gin', lettersOf(TITLE_TEXT)),
    check('recalled_is_not_sold', sql`${t.recallNotice} is null or not ${t.active}`),
  ],
);
export type ProductRow = typeof products.$inferSelect;

export const productRef = () =>
  uuid()
    .notNull()
    .references(() => products.id);

/**
 * What holds stock: each option, or for a product without options one plain row that shares the product's id.
 * Rows are never deleted, and no foreign key points here, since a rush would pile its locks on one row.
 */
export const variants = pgTable(
  'variants',
  {
    id: uuid().primaryKey(),
    productId: productRef(),
    place: integer().notNull(),
    /** Null on the plain row. */
    label: text(),
    labelEn: text(),
    extraPrice: integer().notNull(),
    /** Free to buy now. */
    stock: integer().notNull(),
    /** The sum of the operator's changes, against which the audit counts. */
    supplied: bigint({ mode: 'number' }).notNull(),
    removed: boolean().notNull(),
  },
  (t) => [index('variants_by_product').on(t.productId), check('stock_not_negative', sql`${t.stock} >= 0`)],
);
export type VariantRow = typeof variants.$inferSelect;

export const deals = pgTable(
  'deals',
  {
    id: uuid().primaryKey(),
    productId: productRef(),
    dealPrice: integer().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    perUserLimit: integer().notNull(),
    /** Units in orders that are held or bought. */
    sold: integer().notNull(),
  },
  (t) => [
    index('deals_by_product').on(t.productId, t.endsAt),
    index('deals_by_price').on(t.dealPrice, t.productId, t.startsAt, t.endsAt),
    index('deals_by_start').on(t.startsAt, t.id),
    index('deals_by_end').on(t.endsAt, t.id),
  ],
);
export type DealRow = typeof deals.$inferSelect;
