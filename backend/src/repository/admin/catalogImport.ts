import { and, sql } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { insertRows, writeTemplate } from '../../core/database/writes';
import { products, variants, type ProductRow, type VariantRow } from '../../models/shop/catalog';

const among = (values: string[]) => sql`(select jsonb_array_elements_text(${JSON.stringify(values)}::jsonb))`;

/** Inside a transaction: other edits of these products wait. */
export const lockBySku = (db: Db, skus: string[]) =>
  db
    .select({ id: products.id, sku: products.sku })
    .from(products)
    .where(sql`${products.sku} in ${among(skus)}`)
    .orderBy(products.id)
    .for('no key update');

/** The SKUs that would be one of these if they lost their leading zeros. */
export const zeroPaddedSkus = (db: Db, skus: string[]) =>
  db.rows<{ bare: string; sku: string }>(
    sql`select ltrim(sku, '0') as bare, sku from products where sku ~ '^0[0-9]+$' and ltrim(sku, '0') in ${among(skus)}`,
  );

export const optionsOfProducts = (db: Db, ids: string[]) =>
  db
    .select()
    .from(variants)
    .where(
      and(
        sql`${variants.productId} = any(array${among(ids)}::uuid[])`,
        sql`not removed and label is not null`,
      ),
    );

export const dearestDeals = (db: Db, now: Date) =>
  db.rows<{ id: string; price: number }>(
    sql`select product_id as id, max(deal_price) as price from deals where ends_at > ${now} group by product_id`,
  );

export type SheetFields = Pick<ProductRow, 'id' | 'title' | 'category' | 'price'> &
  Partial<Pick<ProductRow, 'description' | 'curated'>>;

const rows = sql`${sql.placeholder('rows')}::jsonb`;

const setFields = writeTemplate<{ rows: string }>(sql`
  update products set title = sheet.title, category = sheet.category, price = sheet.price,
    description = coalesce(sheet.description, products.description), curated = coalesce(sheet.curated, products.curated)
  from jsonb_populate_recordset(null::products, ${rows}) sheet where products.id = sheet.id`);

const setExtraPrices = writeTemplate<{ rows: string }>(sql`
  update variants set extra_price = sheet."extraPrice"
  from jsonb_to_recordset(${rows}) sheet (id uuid, "extraPrice" int) where variants.id = sheet.id`);

export interface ImportWrites {
  newProducts: (typeof products.$inferInsert)[];
  changedProducts: SheetFields[];
  newVariants: VariantRow[];
  changedOptions: Pick<VariantRow, 'id' | 'extraPrice'>[];
}

export const saveImport = (db: Db, plan: ImportWrites) =>
  db.commit(
    insertRows(products, plan.newProducts),
    setFields({ rows: JSON.stringify(plan.changedProducts) }),
    insertRows(variants, plan.newVariants),
    setExtraPrices({ rows: JSON.stringify(plan.changedOptions) }),
  );
