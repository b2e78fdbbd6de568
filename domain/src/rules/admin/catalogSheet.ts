import {
  rowProblems as problems,
  rowsRefused,
  tooManyRows,
  type RowError,
} from '../../refusals/catalogImport';
import { REQUIRED } from '../../schemas/issues';
import type { Localized } from '../language';
import { MAX_OPTIONS } from '../shop/catalog';
import {
  columnNames,
  columnOf,
  findHeader,
  MAX_SHEET_ROWS,
  textOf,
  type Cell,
  type Column,
} from './sheetColumns';
import { inColumn, readRow, type SheetRow } from './sheetRows';

export interface SheetProduct extends Pick<SheetRow, 'description' | 'curated'> {
  /** Its first row. */
  row: number;
  sku: string;
  title: string;
  category: string;
  price: number;
  /** Over all options. */
  stock: number;
  options: { row: number; label: string; extraPrice?: number; stock: number }[];
}

const SHARED = ['title', 'category', 'price', 'description', 'curated'] as const;
const TOTAL = /^(total|sum|합계|총계|계)$/i;

const isBlank = (cell: Cell) => textOf(cell).trim() === '';

function readHeader(rows: readonly Cell[][]) {
  const { index, missing } = findHeader(rows);
  const refuse = (detail: Localized) => rowsRefused([{ row: index + 1, detail }]);
  const list = (language: keyof Localized) =>
    missing.map((column) => columnNames[column][language]).join(', ');
  if (missing.length > 0) throw refuse(problems.missingColumns({ en: list('en'), ko: list('ko') }));
  const cells = rows[index] ?? [];
  const columns = cells.map(columnOf);
  const twice = columns.find((column, place) => column && columns.indexOf(column) !== place);
  if (twice) throw refuse(problems.columnTwice(columnNames[twice]));
  const ignoredColumns = cells
    .filter((cell, place) => !columns[place] && !isBlank(cell))
    .map((cell) => textOf(cell).slice(0, 40));
  return { index, columns, ignoredColumns };
}

/** An unquoted 25,000 splits in two and pushes every later value one column along. */
function isShifted(cells: readonly Cell[], columns: readonly (Column | undefined)[]): boolean {
  if (cells.length <= columns.length) return false;
  const isSplit = (column: Column | undefined, place: number) =>
    (column === 'price' || column === 'stock' || column === 'extraPrice') &&
    /^\D*\d{1,3},\d{3}\D*$/.test(`${textOf(cells[place])},${textOf(cells[place + 1])}`);
  return !cells.slice(columns.length).every(isBlank) || columns.some(isSplit);
}

const optionOf = (row: number, { option, extraPrice, stock = 0 }: SheetRow) =>
  option === undefined ? [] : [{ row, label: option, extraPrice, stock }];

/** Adds one more option to a product, or says why this row cannot. */
function addOption(product: SheetProduct, row: number, values: SheetRow): Localized[] {
  const same = product.options.find(({ label }) => label === values.option);
  if (same || values.option === undefined || product.options.length === 0)
    return [problems.repeatsRow((same ?? product).row)];
  if (product.options.length === MAX_OPTIONS) return [problems.tooManyOptions(MAX_OPTIONS)];
  product.options.push(...optionOf(row, values));
  product.stock += values.stock ?? 0;
  product.description ??= values.description;
  product.curated ??= values.curated;
  return SHARED.filter((column) => values[column] !== undefined && values[column] !== product[column]).map(
    (column) => inColumn(column, problems.differsFromRow(product.row)),
  );
}

function addRow(products: Map<string, SheetProduct>, row: number, values: SheetRow): Localized[] {
  const { sku = '', title = '', category = '', price = 0, stock = 0, description, curated } = values;
  const known = products.get(sku);
  const needed: Column[] = known ? ['stock'] : ['sku', 'title', 'category', 'price', 'stock'];
  const missing = needed.filter((column) => values[column] === undefined);
  if (missing.length > 0) return missing.map((column) => inColumn(column, REQUIRED));
  if (values.extraPrice && values.option === undefined) return [problems.extraWithoutOption];
  if (known) return addOption(known, row, values);
  products.set(sku, {
    row,
    sku,
    title,
    category,
    price,
    stock,
    description,
    curated,
    options: optionOf(row, values),
  });
  return [];
}

/** A sheet's products, one row for each product or option. Any problem refuses the whole sheet. */
export function readCatalog(rows: readonly Cell[][]) {
  const { index, columns, ignoredColumns } = readHeader(rows);
  const isHeader = (cells: Cell[]) =>
    columns.every((column, place) => columnOf(cells[place] ?? '') === column);
  const isTotal = (cells: Cell[]) =>
    TOTAL.test(textOf(cells.find((cell) => !isBlank(cell))).trim()) &&
    isBlank(cells[columns.indexOf('category')] ?? '');
  const listed = [...rows.entries()]
    .slice(index + 1)
    .filter(([, cells]) => !cells.every(isBlank) && !isHeader(cells) && !isTotal(cells));
  if (listed.length > MAX_SHEET_ROWS) throw tooManyRows(MAX_SHEET_ROWS);
  if (listed.length === 0) throw rowsRefused([{ row: index + 1, detail: problems.noProducts }]);

  const products = new Map<string, SheetProduct>();
  const errors: RowError[] = [];
  let skuAbove: string | undefined;
  for (const [place, cells] of listed) {
    const { values, problems: unread } = readRow(cells, columns);
    // Cells merged over a product's options leave the later rows with nothing but the option.
    if (values.option !== undefined && values.title === undefined) values.sku ??= skuAbove;
    skuAbove = values.sku;
    let found = isShifted(cells, columns) ? [problems.extraCells] : unread;
    if (found.length === 0) found = addRow(products, place + 1, values);
    errors.push(...found.map((detail) => ({ row: place + 1, detail })));
  }
  if (errors.length > 0) throw rowsRefused(errors);
  return { products: [...products.values()], ignoredColumns };
}
