import { searchWordings } from '@dodam/domain/rules/shop/catalog';
import { liveDeal } from '@dodam/domain/rules/shop/prices';
import type { PageQuery } from '@dodam/domain/schemas/common';
import type { ProductQuery } from '@dodam/domain/schemas/shop/products';
import { and, eq, getTableColumns, inArray, or, sql, type SQL } from 'drizzle-orm';
import { firstRow, onlyRow, prepared, type Db } from '../../core/database/db';
import { nestedRows } from '../../core/database/nested';
import { mayContain } from '../../core/database/textSearch';
import { insertRows, updateRow } from '../../core/database/writes';
import { byCreation, pageOf } from '../../core/paging';
import {
  deals,
  MEAN_RATING,
  products,
  TITLE_TEXT,
  variants,
  type DealRow,
  type ProductRow,
  type VariantRow,
} from '../../models/shop/catalog';
import { hasText } from '../hasText';

export interface FullProduct extends ProductRow {
  variants: VariantRow[];
  /** The first two that have not ended. */
  deals: DealRow[];
}

export const productFields = (now: unknown) => ({
  ...getTableColumns(products),
  variants: nestedRows(
    variants,
    sql`where variants.product_id = products.id and not variants.removed order by variants.place`,
  ),
  deals: nestedRows(
    deals,
    sql`where deals.product_id = products.id and deals.ends_at > ${now} order by deals.ends_at limit 2`,
  ),
});

export const isLive = (now: unknown) => sql`deals.starts_at <= ${now} and deals.ends_at > ${now}`;
export const isOnShopHome = sql`products.active and products.curated`;

const productQuery = prepared((db) =>
  db
    .select(productFields(sql.placeholder('now')))
    .from(products)
    .where(eq(products.id, sql.placeholder('id')))
    .prepare('product'),
);

export const findProduct = (db: Db, id: string, now: Date): Promise<FullProduct | undefined> =>
  firstRow(productQuery(db).execute({ id, now }));

export const findProducts = (db: Db, ids: string[], now: Date): Promise<FullProduct[]> =>
  db.select(productFields(now)).from(products).where(inArray(products.id, ids));

/** Inside a transaction: makes other edits of this product and of its deals wait. */
export const lockProduct = (db: Db, id: string) =>
  firstRow(db.select().from(products).where(eq(products.id, id)).for('no key update'));

export const findIdBySku = async (db: Db, sku: string) =>
  (await firstRow(db.select({ id: products.id }).from(products).where(eq(products.sku, sku))))?.id;

export const insertProduct = (row: typeof products.$inferInsert) => insertRows(products, [row]);

export const updateProduct = (id: string, changes: Partial<ProductRow>) =>
  updateRow(products, { id }, { ...changes, id });

// People space Korean compounds as they like. Short words keep their spaces, or 분유 would find 수분 유지.
const SPACING_IGNORED_FROM = 4;

// Past this many titles, walking the sort's index fills a page sooner than sorting them all.
const COMMON_FROM = 500;

async function titleHas(db: Db, words: string): Promise<SQL | undefined> {
  const joined = words.replaceAll(' ', '');
  const { ids } = await onlyRow(
    db.rows<{ ids: string | null }>(sql`
    with found as materialized (select id from products where ${mayContain(TITLE_TEXT, joined)})
    select case when count(*) < ${COMMON_FROM} then coalesce(array_agg(id), '{}')::text end as ids
    from (select id from found limit ${COMMON_FROM}) first_found`),
  );
  return and(
    ids ? sql`products.id = any(${ids}::text::uuid[])` : undefined,
    or(
      hasText(sql`title`, words),
      hasText(sql`title_en`, words),
      joined.length >= SPACING_IGNORED_FROM ? hasText(sql`replace(title, ' ', '')`, joined) : undefined,
    ),
  );
}

const given = <Value>(value: Value | undefined, condition: (value: Value) => SQL) =>
  value === undefined ? undefined : condition(value);

const matching = (query: ProductQuery) =>
  and(
    query.q ? sql`products.active` : isOnShopHome,
    query.category ? eq(products.category, query.category) : undefined,
    given(
      query.ageMonths,
      (months) => sql`coalesce(age_min_months, age_max_months) is not null
        and ${months}::int between coalesce(age_min_months, 0) and coalesce(age_max_months, ${months})`,
    ),
    given(query.pregnancyWeek, (week) => sql`from_pregnancy_week <= ${week}`),
    given(query.minPrice, (least) => sql`price_now >= ${least}`),
    given(query.maxPrice, (most) => sql`price_now <= ${most}`),
    query.inStock === 'true'
      ? sql`exists (select from variants where product_id = products.id and not removed and stock > 0)`
      : undefined,
  );

function sortOf({ sort }: ProductQuery, now: Date) {
  const priceNow = (row: FullProduct) => liveDeal(row.deals, now)?.dealPrice ?? row.price;
  const byPrice = { by: [sql`price_now`, products.id], keys: (row: FullProduct) => [priceNow(row), row.id] };
  const cheaperFirst = (a: FullProduct, b: FullProduct) =>
    priceNow(a) - priceNow(b) || (a.id < b.id ? -1 : 1);
  const sorts = {
    newest: byCreation(products, 'desc'),
    reviews: {
      by: [products.ratingCount, products.id],
      direction: 'desc',
      keys: (row: FullProduct) => [row.ratingCount, row.id],
    },
    rating: {
      by: [MEAN_RATING, products.ratingCount, products.id],
      direction: 'desc',
      keys: (row: FullProduct) => [row.ratingSum / Math.max(row.ratingCount, 1), row.ratingCount, row.id],
    },
    price_low: { ...byPrice, direction: 'asc', merge: cheaperFirst },
    price_high: {
      ...byPrice,
      direction: 'desc',
      merge: (a: FullProduct, b: FullProduct) => cheaperFirst(b, a),
    },
  } satisfies Record<ProductQuery['sort'], Parameters<typeof pageOf<FullProduct>>[1] & { merge?: unknown }>;
  return sorts[sort];
}

export async function pageProducts(db: Db, query: ProductQuery, now: Date) {
  const wordings = query.q ? searchWordings(query.q) : [];
  const titled = or(...(await Promise.all(wordings.map((words) => titleHas(db, words)))));
  const sort = sortOf(query, now);
  const dealPrice = sql`select deal_price as price_now from deals where deals.product_id = products.id and ${isLive(now)}`;
  return pageOf<FullProduct>(query, sort, async ({ after, order, limit }) => {
    const pricedBy = (price: SQL, only?: SQL) =>
      db
        .select(productFields(now))
        .from(products)
        .crossJoinLateral(sql`(${price}) priced`)
        .where(and(matching(query), titled, only, after))
        .orderBy(...order)
        .limit(limit);
    if (!('merge' in sort))
      return pricedBy(sql`select coalesce((${dealPrice}), products.price) as price_now`);
    // No index holds today's price, so the few products on a deal are read apart from the rest.
    const onDeal = await pricedBy(dealPrice);
    const others = await pricedBy(sql`select products.price as price_now`, sql`not exists (${dealPrice})`);
    return [...onDeal, ...others].sort(sort.merge);
  });
}

export async function pageAllProducts(db: Db, query: PageQuery & { q?: string }, now: Date) {
  const named = query.q ? or(eq(products.sku, query.q), await titleHas(db, query.q)) : undefined;
  return pageOf<FullProduct>(query, byCreation(products, 'desc'), ({ after, order, limit }) =>
    db
      .select(productFields(now))
      .from(products)
      .where(and(named, after))
      .orderBy(...order)
      .limit(limit),
  );
}

/** Hops from one category to the next in the index, so it never reads every product. */
export async function curatedCategories(db: Db): Promise<string[]> {
  const rows = await db.rows<{ name: string }>(sql`
    with recursive seen (name) as (
      select min(category) from products where ${isOnShopHome}
      union all
      select (select min(category) from products where ${isOnShopHome} and category > name) from seen where name is not null
    ) select name from seen where name is not null limit 100`);
  return rows.map(({ name }) => name);
}
