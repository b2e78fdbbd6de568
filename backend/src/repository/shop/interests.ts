import { MAX_NEARBY_FAMILIES } from '@dodam/domain/rules/shop/catalog';
import type { PageQuery } from '@dodam/domain/schemas/common';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Actor } from '../../core/access';
import { firstRow, type Db } from '../../core/database/db';
import { asWrite, insertRows } from '../../core/database/writes';
import { pageOf } from '../../core/paging';
import { deals, products } from '../../models/shop/catalog';
import {
  dealReminders,
  restockAlerts,
  restockChecks,
  savedProducts as saved,
} from '../../models/shop/interests';
import { boughtUnderDeal, isBought } from './orders';
import { isLive, productFields, type FullProduct } from './products';

export const findStanding = (db: Db, { id: userId, neighborhoodId }: Actor, productId: string, now: Date) =>
  firstRow(
    db
      .select({
        saved: sql<boolean>`exists (select from saved_products where user_id = ${userId} and product_id = ${productId})`,
        alertTargets: sql<
          string[]
        >`to_json(array(select target_id from restock_alerts where user_id = ${userId} and product_id = ${productId}))`,
        deal: sql<{ perUserLimit: number; bought: number } | null>`(
          select json_build_object('perUserLimit', per_user_limit, 'bought', ${boughtUnderDeal(userId)})
          from deals where deals.product_id = ${productId} and ${isLive(now)})`,
        families: sql<number>`(select count(*)::int from (
          select distinct order_lines.user_id from order_lines join orders on orders.id = order_lines.order_id
          where order_lines.product_id = ${productId} and order_lines.user_id <> ${userId} and ${isBought}
            and order_lines.neighborhood_id = any((select adjacent_ids || id from neighborhoods where id = ${neighborhoodId})::text[])
          limit ${MAX_NEARBY_FAMILIES}) buyers)`,
      })
      .from(products)
      .where(eq(products.id, productId)),
  );

export const pageSaved = (db: Db, userId: string, query: PageQuery, now: Date) =>
  pageOf<FullProduct & { savedAt: Date }>(
    query,
    { by: [saved.createdAt, saved.productId], direction: 'desc', keys: (row) => [row.savedAt, row.id] },
    ({ after, order, limit }) =>
      db
        .select({ ...productFields(now), savedAt: saved.createdAt })
        .from(saved)
        .innerJoin(products, eq(products.id, saved.productId))
        .where(and(eq(saved.userId, userId), products.active, after))
        .orderBy(...order)
        .limit(limit),
  );

const once = { skipExisting: true };

export const insertSaved = (row: typeof saved.$inferInsert) => insertRows(saved, [row], once);

export const deleteSaved = (db: Db, userId: string, productId: string) =>
  asWrite(db.delete(saved).where(and(eq(saved.userId, userId), eq(saved.productId, productId))));

export const insertAlert = (row: typeof restockAlerts.$inferInsert) => insertRows(restockAlerts, [row], once);

export const deleteAlert = (db: Db, userId: string, targetId: string) =>
  asWrite(
    db
      .delete(restockAlerts)
      .where(and(eq(restockAlerts.userId, userId), eq(restockAlerts.targetId, targetId))),
  );

export const insertReminder = (row: typeof dealReminders.$inferInsert) =>
  insertRows(dealReminders, [row], once);

export const deleteReminder = (db: Db, userId: string, dealId: string) =>
  asWrite(
    db.delete(dealReminders).where(and(eq(dealReminders.userId, userId), eq(dealReminders.dealId, dealId))),
  );

export const remindersOf = (db: Db, userId: string, now: Date) =>
  db
    .select({ id: deals.id })
    .from(dealReminders)
    .innerJoin(deals, eq(deals.id, dealReminders.dealId))
    .where(and(eq(dealReminders.userId, userId), gt(deals.startsAt, now)));

export interface Awaiting {
  userId: string;
  productId: string;
  title: string;
  titleEn: string | null;
}

const awaiting = sql`user_id as "userId", products.id as "productId", title, title_en as "titleEn"`;

/** Inside a transaction: removes and gives the products that are waiting for a look at their alerts. */
export const claimRestockChecks = (db: Db, limit: number) =>
  db.rows<{ productId: string }>(sql`
    delete from restock_checks where ctid = any(array(select ctid from restock_checks limit ${limit} for update skip locked))
    returning product_id as "productId"`);

export const insertRestockChecks = (rows: { productId: string }[]) => insertRows(restockChecks, rows);

/** Inside a transaction: removes and gives these products' alerts whose goods can be bought again. */
export const claimDueAlerts = (db: Db, productIds: string[], limit: number) =>
  db.rows<Awaiting>(sql`
    delete from restock_alerts using products where products.id = product_id and restock_alerts.ctid = any(array(
      select alert.ctid from restock_alerts alert join products on products.id = alert.product_id
      where alert.product_id in ${productIds} and active and exists (
        select from variants where variants.product_id = alert.product_id and not removed and stock > 0
          and alert.target_id in (variants.id, variants.product_id))
      limit ${limit} for update of alert skip locked))
    returning ${awaiting}`);

/** Hops from one awaited deal to the next in the index, so it never reads every reminder. */
const awaitedDeals = sql`array(
  with recursive awaited (id) as (
    (select deal_id from deal_reminders order by 1 limit 1)
    union all
    select (select deal_id from deal_reminders where deal_id > awaited.id order by 1 limit 1) from awaited where id is not null
  ) select id from awaited)`;

/** Inside a transaction: removes and gives the reminders of deals that have started. */
export const claimDueReminders = (db: Db, now: Date, limit: number) =>
  db.rows<Awaiting & { dealPrice: number; onSale: boolean }>(sql`
    delete from deal_reminders using deals, products
    where deals.id = deal_id and products.id = deals.product_id and deal_reminders.ctid = any(array(
      select ctid from deal_reminders
      where deal_id = any(array(select id from deals where id = any(${awaitedDeals}) and starts_at <= ${now} offset 0))
      order by deal_id limit ${limit} for update skip locked))
    returning ${awaiting}, deal_price as "dealPrice", active and ${isLive(now)} as "onSale"`);
