import type { z } from 'zod';
import { rowProblems as problems } from '../../refusals/catalogImport';
import { describeIssue } from '../../schemas/issues';
import { productInput } from '../../schemas/shop/editing';
import type { Localized } from '../language';
import { columnNames, textOf, type Cell, type Column } from './sheetColumns';

/** One row's values. An empty cell, or one of a column that the sheet lacks, is left out. */
export interface SheetRow {
  sku?: string;
  title?: string;
  category?: string;
  price?: number;
  stock?: number;
  option?: string;
  extraPrice?: number;
  description?: string;
  curated?: boolean;
}

type Reading = { value: unknown } | { problem: Localized };

// Korean Windows shows a backslash as the won sign. "25.000" is left out: it may be 25 or 25,000.
const UNITS = /^\+?(?:₩|\\|krw)?\+?|(?:원|₩|krw|won|개|ea)$/gi;
const WHOLE = /^(\d+|\d{1,3}(?:,\d{3})+)(?:[.,]00?)?$/;

function readWhole(cell: Cell): Reading {
  const typed = textOf(cell);
  const bare = typed.normalize('NFKC').replace(/\s/g, '').replace(UNITS, '');
  // Accounting formats show zero as a dash.
  const digits = bare === '-' ? '0' : WHOLE.exec(bare)?.[1];
  return digits
    ? { value: Number(digits.replaceAll(',', '')) }
    : { problem: problems.notWhole(typed.slice(0, 30)) };
}

function readText(cell: Cell): Reading {
  if (typeof cell !== 'string' && cell.kind === 'date') return { problem: problems.notText(cell.text) };
  // Text pasted from a web page has no-break spaces, which would make an option differ from itself.
  const text = textOf(cell).replaceAll('\u00a0', ' ');
  return text.includes('\ufffd') ? { problem: problems.garbled } : { value: text };
}

function readSku(cell: Cell): Reading {
  const typed = textOf(cell).trim();
  const mayHaveLostDigits =
    /^\d([.,]\d+)?e\+\d+$/i.test(typed) || (typeof cell !== 'string' && cell.kind === 'paddedNumber');
  if (mayHaveLostDigits) return { problem: problems.notText(typed) };
  // ="00101" is how exports keep a spreadsheet from dropping the zeros.
  return readText(typeof cell === 'string' ? typed.replace(/^="(.*)"$/, '$1') : cell);
}

function readYesOrNo(cell: Cell): Reading {
  const typed = textOf(cell).trim().normalize('NFKC');
  if (/^(y|yes|true|1|o|예|네)$/i.test(typed)) return { value: true };
  return /^(n|no|false|0|x|아니[오요])$/i.test(typed)
    ? { value: false }
    : { problem: problems.notYesOrNo(typed.slice(0, 30)) };
}

const product = productInput.shape;
const option = product.options.unwrap().element.shape;

// The limits are the product editor's own.
const readers: Record<Column, [read: (cell: Cell) => Reading, limits: z.ZodType]> = {
  sku: [readSku, product.sku],
  title: [readText, product.title],
  category: [readText, product.category],
  price: [readWhole, product.price],
  stock: [readWhole, product.stock],
  option: [readText, option.label],
  extraPrice: [readWhole, option.extraPrice],
  description: [readText, product.description],
  curated: [readYesOrNo, product.curated],
};

export const inColumn = (column: Column, problem: Localized): Localized => ({
  en: `${columnNames[column].en}: ${problem.en}`,
  ko: `${columnNames[column].ko}: ${problem.ko}`,
});

export function readRow(cells: readonly Cell[], columns: readonly (Column | undefined)[]) {
  const values: Record<string, unknown> = {};
  const found: Localized[] = [];
  for (const [index, column] of columns.entries()) {
    const cell = cells[index] ?? '';
    if (!column || textOf(cell).trim() === '') continue;
    const [read, limits] = readers[column];
    const reading = read(cell);
    if ('problem' in reading) {
      found.push(inColumn(column, reading.problem));
      continue;
    }
    const { data, error } = limits.safeParse(reading.value, { reportInput: true });
    values[column] = data ?? undefined;
    found.push(...(error?.issues.slice(0, 1).map((issue) => inColumn(column, describeIssue(issue))) ?? []));
  }
  return { values: values as SheetRow, problems: found };
}
