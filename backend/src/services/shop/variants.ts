import { invalidInput } from '@dodam/domain/refusals/common';
import {
  optionsRepeat,
  stockBelongsToOptions,
  stockOutOfRange,
  unknownOption,
} from '@dodam/domain/refusals/shop';
import { REQUIRED } from '@dodam/domain/schemas/issues';
import { MAX_STOCK, type ProductChange } from '@dodam/domain/schemas/shop/editing';
import type { Context } from '../../core/context';
import type { Writes } from '../../core/database/writes';
import { newId } from '../../core/ids';
import type { VariantRow } from '../../models/shop/catalog';
import { editVariant, insertVariants, variantsOf, type VariantEdit } from '../../repository/shop/stock';

type OptionChange = NonNullable<ProductChange['options']>[number];

export const newVariant = (
  id: string,
  productId: string,
  place: number,
  option: OptionChange,
): VariantRow => ({
  id,
  productId,
  place,
  label: option.label ?? null,
  labelEn: option.labelEn ?? null,
  extraPrice: option.extraPrice ?? 0,
  stock: option.stock ?? 0,
  supplied: option.stock ?? 0,
  removed: false,
});

function newOptions(productId: string, options: OptionChange[]): VariantRow[] {
  if (options.some(({ id, label }) => !id && !label)) throw invalidInput(REQUIRED, 'options');
  return options.flatMap((option, place) => (option.id ? [] : newVariant(newId(), productId, place, option)));
}

function assertDistinct(labels: unknown[]): void {
  if (new Set(labels).size < labels.length) throw optionsRepeat();
}

/** Every product has its plain variant, which is sold only while there are no options. */
export function firstVariants(productId: string, options: OptionChange[], stock = 0): VariantRow[] {
  assertDistinct(options.map(({ label }) => label));
  const hasOptions = options.length > 0;
  const plain = newVariant(productId, productId, 0, { stock: hasOptions ? 0 : stock });
  return [{ ...plain, removed: hasOptions }, ...newOptions(productId, options)];
}

function editOf(row: VariantRow, options: OptionChange[], stockChange: number): VariantEdit {
  const { id } = row;
  if (id === row.productId) {
    const removed = options.length > 0;
    // Stock counted before a product had options says nothing about it afterwards.
    return { id, removed, stockChange: stockChange - (removed === row.removed ? 0 : row.stock) };
  }
  const place = options.findIndex((option) => option.id === id);
  const option = options[place];
  if (!option) return { id, removed: true, stockChange: 0 };
  const { label, labelEn, extraPrice } = option;
  return { id, place, label, labelEn, extraPrice, stockChange: option.stockChange ?? 0 };
}

/** The caller holds the product's lock. */
export async function changeVariants(
  ctx: Context,
  productId: string,
  change: ProductChange,
): Promise<Writes> {
  const { stockChange = 0 } = change;
  if (!change.options && stockChange === 0) return [];
  const rows = (await variantsOf(ctx.db, productId)).filter((row) => !row.removed || row.id === productId);
  const current = rows.filter(({ id }) => id !== productId);
  const options = change.options ?? [];
  if (stockChange !== 0 && (change.options ?? current).length > 0) throw stockBelongsToOptions();

  const named = options.flatMap(({ id }) => id ?? []);
  if (current.filter(({ id }) => named.includes(id)).length < named.length) throw unknownOption();
  const added = newOptions(productId, options);
  assertDistinct(options.map((option) => option.label ?? current.find(({ id }) => id === option.id)?.label));

  const edits = rows.map((row) => {
    const edit = editOf(row, options, stockChange);
    const stock = row.stock + edit.stockChange;
    if (stock < 0 || (edit.stockChange > 0 && stock > MAX_STOCK)) throw stockOutOfRange();
    return editVariant(ctx.db, edit);
  });
  return [insertVariants(added), edits];
}
