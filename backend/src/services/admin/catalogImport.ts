import { rowProblems, rowsRefused, type RowError } from '@dodam/domain/refusals/catalogImport';
import { dealNotCheaper } from '@dodam/domain/refusals/shop';
import { readCatalog, type SheetProduct } from '@dodam/domain/rules/admin/catalogSheet';
import { allColumns, columnNames } from '@dodam/domain/rules/admin/sheetColumns';
import type { Language } from '@dodam/domain/rules/language';
import { MAX_OPTIONS } from '@dodam/domain/rules/shop/catalog';
import type { Context } from '../../core/context';
import { groupBy } from '../../core/groupBy';
import { newId } from '../../core/ids';
import { readSheet, XLSX } from '../../libs/sheets/read';
import type { VariantRow } from '../../models/shop/catalog';
import * as repository from '../../repository/admin/catalogImport';
import { editCatalog } from '../shop/catalogCache';
import { firstVariants, newVariant } from '../shop/variants';

const PREVIEWED = 50;

type Plan = repository.ImportWrites & { errors: RowError[] };

function planNew(plan: Plan, { row: _, options, stock, ...fields }: SheetProduct, createdAt: Date): void {
  const id = newId();
  plan.newProducts.push({ ...fields, id, createdAt });
  plan.newVariants.push(...firstVariants(id, options, stock));
}

/** Options are matched by label. Stock is set only for new ones, and one that the sheet leaves out stays. */
function planChange(plan: Plan, id: string, product: SheetProduct, stored: VariantRow[]): void {
  const { row, title, category, price, description, curated, options } = product;
  plan.changedProducts.push({ id, title, category, price, description, curated });
  if (stored.length === 0 && options.length > 0) plan.errors.push({ row, detail: rowProblems.firstOptions });
  let count = stored.length;
  for (const { label, extraPrice, stock, ...option } of options) {
    const before = stored.find((variant) => variant.label === label);
    if (!before) {
      plan.newVariants.push(newVariant(newId(), id, count, { label, extraPrice, stock }));
      if (++count > MAX_OPTIONS)
        plan.errors.push({ row: option.row, detail: rowProblems.tooManyOptions(MAX_OPTIONS) });
    } else if (extraPrice !== undefined && extraPrice !== before.extraPrice) {
      plan.changedOptions.push({ id: before.id, extraPrice });
    }
  }
}

async function planImport({ db, clock }: Context, products: SheetProduct[], ids: Map<string | null, string>) {
  const now = clock.now();
  const newSkus = products.map(({ sku }) => sku).filter((sku) => !ids.has(sku));
  const padded = new Map((await repository.zeroPaddedSkus(db, newSkus)).map(({ bare, sku }) => [bare, sku]));
  const options = groupBy(
    await repository.optionsOfProducts(db, [...ids.values()]),
    (option) => option.productId,
  );
  const dealPrices = new Map((await repository.dearestDeals(db, now)).map(({ id, price }) => [id, price]));

  const plan: Plan = {
    newProducts: [],
    changedProducts: [],
    newVariants: [],
    changedOptions: [],
    errors: [],
  };
  for (const product of products) {
    const { row, sku, price } = product;
    const id = ids.get(sku);
    const lookalike = padded.get(sku);
    if (lookalike) plan.errors.push({ row, detail: rowProblems.lostZeros(lookalike) });
    else if (!id) planNew(plan, product, now);
    else if (price <= (dealPrices.get(id) ?? 0))
      plan.errors.push({ row, detail: dealNotCheaper('price').sentence });
    else planChange(plan, id, product, options.get(id) ?? []);
  }
  if (plan.errors.length > 0) throw rowsRefused(plan.errors);
  return plan;
}

export async function importSheet(ctx: Context, file: Buffer, dryRun: boolean) {
  const { products, ignoredColumns } = readCatalog(await readSheet(file));
  return editCatalog(ctx, async () => {
    const stored = await repository.lockBySku(
      ctx.db,
      products.map(({ sku }) => sku),
    );
    const ids = new Map(stored.map(({ sku, id }) => [sku, id]));
    const plan = await planImport(ctx, products, ids);
    if (!dryRun) await repository.saveImport(ctx.db, plan);
    const preview = products.slice(0, PREVIEWED).map((product) => ({
      ...product,
      options: product.options.map(({ label }) => label),
      isNew: !ids.has(product.sku),
    }));
    return {
      created: plan.newProducts.length,
      updated: plan.changedProducts.length,
      preview,
      ignoredColumns,
    };
  });
}

export async function importTemplate(language: Language) {
  const { writeTemplate } = await import('../../libs/sheets/workbook');
  return {
    type: XLSX,
    bytes: await writeTemplate(allColumns.map((column) => columnNames[column][language])),
  };
}
