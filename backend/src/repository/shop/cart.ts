import type { Allergen } from '@dodam/domain/rules/account/allergens';
import { and, eq, sql } from 'drizzle-orm';
import { onlyRow, prepared, type Db } from '../../core/database/db';
import { asWrite, insertRows, writeTemplate } from '../../core/database/writes';
import { users } from '../../models/account/users';
import { cartItems } from '../../models/shop/orders';
import { boughtUnderDeal } from './orders';
import { isLive } from './products';

/** One variant as one person can buy it now. */
export interface Offer {
  variantId: string;
  productId: string;
  cartItem: { id: string; qty: number } | null;
  title: string;
  titleEn: string | null;
  optionLabel: string | null;
  optionLabelEn: string | null;
  image: string | null;
  ageMinMonths: number | null;
  ageMaxMonths: number | null;
  allergens: Allergen[] | null;
  active: boolean;
  removed: boolean;
  price: number;
  extraPrice: number;
  stock: number;
  deal: { id: string; dealPrice: number; endsAt: string; perUserLimit: number; bought: number } | null;
  restockAlert: boolean;
}

interface PendingOrder {
  id: string;
  total: number;
  holdEndsAt: string;
  /** Units by variant. */
  held: Record<string, number>;
}

const userId = sql.placeholder('userId');
const now = sql.placeholder('now');

// A limit that the planner cannot see makes it walk the index, which marks the entries of deleted lines to be skipped.
// Its other choices read every line that the person has had since the last vacuum.
const cartVariants = sql`select variant_id from cart_items where user_id = ${userId} order by variant_id limit (select null::int)`;

// Each part is a subquery on a key, so that the plan is the same however the tables grow.
const offers = sql<Offer[]>`(select coalesce(json_agg((
  select row_to_json(offer) from (
    select variants.id as "variantId", products.id as "productId",
      (select json_build_object('id', id, 'qty', qty) from cart_items where user_id = ${userId} and variant_id = variants.id) as "cartItem",
      title, title_en as "titleEn", label as "optionLabel", label_en as "optionLabelEn", images[1] as image,
      age_min_months as "ageMinMonths", age_max_months as "ageMaxMonths", allergens,
      active, removed, price, extra_price as "extraPrice", stock,
      (select json_build_object('id', id, 'dealPrice', deal_price, 'endsAt', ends_at, 'perUserLimit', per_user_limit, 'bought', ${boughtUnderDeal(userId)})
        from deals where deals.product_id = products.id and ${isLive(now)}) as deal,
      exists (select from restock_alerts where user_id = ${userId} and target_id = variants.id) as "restockAlert"
    from variants join products on products.id = variants.product_id where variants.id = wanted.id
  ) offer)), '[]')
  from (
    (${cartVariants})
    union select json_array_elements_text(${sql.placeholder('variantIds')}::text::json)::uuid
  ) wanted (id))`;

const latestOrder = sql`(select * from orders where user_id = ${userId} order by turn desc limit 1) latest`;

const shopperQuery = prepared((db) =>
  db
    .select({
      offers,
      lastTurn: sql<number>`coalesce((select turn from ${latestOrder}), 0)`,
      // Placing an order ends the unpaid one before it, so only the latest can be unpaid.
      pending: sql<PendingOrder | null>`(
        select json_build_object('id', id, 'total', total, 'holdEndsAt', hold_ends_at,
          'held', (select json_object_agg(variant_id, qty) from order_lines where order_id = latest.id))
        from ${latestOrder} where status = 'pending_payment')`,
    })
    .from(users)
    .where(eq(users.id, userId))
    .prepare('shopper'),
);

/** All that the cart and checkout decide on, from one snapshot: the cart's variants, any others, and the orders. */
export async function readShopper(db: Db, userId: string, variantIds: string[], now: Date) {
  const shopper = await onlyRow(
    shopperQuery(db).execute({ userId, now, variantIds: JSON.stringify(variantIds) }),
  );
  return { ...shopper, offers: shopper.offers.filter(Boolean) };
}
export type Shopper = Awaited<ReturnType<typeof readShopper>>;

export const insertItem = (row: typeof cartItems.$inferInsert) => insertRows(cartItems, [row]);

const raiseUnits = writeTemplate<{ userId: string; id: string; qty: number }>(
  sql`update cart_items set qty = qty + ${sql.placeholder('qty')} where user_id = ${userId} and id = ${sql.placeholder('id')}`,
);

/** By a difference, so that two taps at once both count. */
export const addUnits = (userId: string, id: string, qty: number) => raiseUnits({ userId, id, qty }, 1);

const ownItem = (userId: string, id: string) => and(eq(cartItems.userId, userId), eq(cartItems.id, id));

export const setUnits = (db: Db, userId: string, id: string, qty: number) =>
  asWrite(db.update(cartItems).set({ qty }).where(ownItem(userId, id)), 1);

export const deleteItem = (db: Db, userId: string, id: string) =>
  asWrite(db.delete(cartItems).where(ownItem(userId, id)));

type Ordered = { userId: string; orderId: string };
const ordered = sql`(select qty from order_lines where order_id = ${sql.placeholder('orderId')} and variant_id = cart_items.variant_id)`;
const deleteOrdered = writeTemplate<Ordered>(
  sql`delete from cart_items where user_id = ${userId} and qty <= ${ordered}`,
);
const lowerOrdered = writeTemplate<Ordered>(
  sql`update cart_items set qty = qty - ${ordered} where user_id = ${userId} and qty > ${ordered}`,
);

/** Units added to the cart since the order was placed stay in it. */
export const takeOutOfCart = (order: Ordered) => [deleteOrdered(order), lowerOrdered(order)];
