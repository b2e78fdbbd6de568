import type { PageQuery } from '@dodam/domain/schemas/common';
import { and, eq, getTableColumns, gt, lt, ne, sql, type SQL } from 'drizzle-orm';
import { firstRow, onlyRow, type Db } from '../../core/database/db';
import { asWrite, insertRows, updateRow } from '../../core/database/writes';
import { pageOf } from '../../core/paging';
import { deals, products, type DealRow } from '../../models/shop/catalog';
import { isLive, isOnShopHome } from './products';

export const findDeal = (db: Db, id: string) => firstRow(db.select().from(deals).where(eq(deals.id, id)));

export const unendedDealsOf = (db: Db, productId: string, now: Date) =>
  db
    .select()
    .from(deals)
    .where(and(eq(deals.productId, productId), gt(deals.endsAt, now)));

export const overlapsAnother = async (db: Db, { id, productId, startsAt, endsAt }: DealRow) =>
  (await db.$count(
    deals,
    and(
      eq(deals.productId, productId),
      ne(deals.id, id),
      lt(deals.startsAt, endsAt),
      gt(deals.endsAt, startsAt),
    ),
  )) > 0;

export const insertDeal = (row: DealRow) => insertRows(deals, [row]);

export const updateDeal = ({ id, dealPrice, startsAt, endsAt, perUserLimit }: DealRow) =>
  updateRow(deals, { id }, { dealPrice, startsAt, endsAt, perUserLimit });

export const deleteDeal = (db: Db, id: string) => asWrite(db.delete(deals).where(eq(deals.id, id)));

const pageDeals = (db: Db, query: PageQuery, edge: 'startsAt' | 'endsAt', where: SQL | undefined) =>
  pageOf<DealRow>(
    query,
    { by: [deals[edge], deals.id], direction: 'asc', keys: (row) => [row[edge], row.id] },
    ({ after, order, limit }) =>
      db
        .select(getTableColumns(deals))
        .from(deals)
        .innerJoin(products, eq(products.id, deals.productId))
        .where(and(where, after))
        .orderBy(...order)
        .limit(limit),
  );

export const pageLiveDeals = (db: Db, query: PageQuery, now: Date) =>
  pageDeals(db, query, 'endsAt', and(isLive(now), isOnShopHome));

export const pageUpcomingDeals = (db: Db, query: PageQuery, now: Date) =>
  pageDeals(db, query, 'startsAt', and(gt(deals.startsAt, now), isOnShopHome));

export const pageUnendedDeals = (db: Db, query: PageQuery & { productId?: string }, now: Date) =>
  pageDeals(
    db,
    query,
    'endsAt',
    and(gt(deals.endsAt, now), query.productId ? eq(deals.productId, query.productId) : undefined),
  );

/** When any deal next starts or ends, in milliseconds. */
export async function nextDealEdge(db: Db, now: Date): Promise<number> {
  const { at } = await onlyRow(
    db.rows<{ at: number | null }>(sql`select (extract(epoch from least(
      (select min(starts_at) from deals where starts_at > ${now}),
      (select min(ends_at) from deals where ends_at > ${now}))) * 1000)::float8 as at`),
  );
  return at ?? Infinity;
}
