import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { asWrite, insertRows, writeTemplate, type Writes } from '../../core/database/writes';
import { variants, type VariantRow } from '../../models/shop/catalog';

/** Removed ones too. */
export const variantsOf = (db: Db, productId: string) =>
  db.select().from(variants).where(eq(variants.productId, productId)).orderBy(variants.id);

export const insertVariants = (rows: VariantRow[]) => insertRows(variants, rows);

export type VariantEdit = Partial<Omit<VariantRow, 'stock' | 'supplied'>> & {
  id: string;
  stockChange: number;
};

/** Stock moves by a difference, so that what buyers took meanwhile stays taken. */
export const editVariant = (db: Db, { id, stockChange, ...changes }: VariantEdit) =>
  asWrite(
    db
      .update(variants)
      .set({ ...changes, stock: sql`stock + ${stockChange}`, supplied: sql`supplied + ${stockChange}` })
      .where(eq(variants.id, id)),
  );

type Change = { id: string; units: number };
const [id, units] = [sql.placeholder('id'), sql.placeholder('units')];
const takeStock = writeTemplate<Change>(sql`update variants set stock = stock - ${units} where id = ${id}`);
const countSold = writeTemplate<Change>(sql`update deals set sold = sold + ${units} where id = ${id}`);

/** Units that leave the shelf, or with a negative number come back. */
export interface Movement {
  variantId: string;
  units: number;
  dealId: string | null;
  dealUnits: number;
}

function netById(changes: Change[]): Change[] {
  const net = new Map<string, number>();
  for (const change of changes) net.set(change.id, (net.get(change.id) ?? 0) + change.units);
  return [...net]
    .map(([id, units]) => ({ id, units }))
    .filter((change) => change.units !== 0)
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}

/**
 * Commit these last: everyone wants the same rows, so their locks are held briefly and taken in id order.
 * Taking more than there is breaks a check, and the whole commit is undone.
 */
export const moveStock = (movements: Movement[]): Writes => [
  netById(movements.map(({ variantId, units }) => ({ id: variantId, units }))).map((change) =>
    takeStock(change),
  ),
  netById(movements.flatMap(({ dealId, dealUnits }) => (dealId ? { id: dealId, units: dealUnits } : []))).map(
    (change) => countSold(change),
  ),
];
