import type { Localized } from '../language';

/** The template's header in each language comes first; the rest are what people call the same column. */
const columns = {
  sku: { en: 'sku', ko: '상품코드', also: ['product code', 'item code', 'code', '상품번호', '품번'] },
  title: { en: 'title', ko: '상품명', also: ['name', 'product name', '제품명', '품명'] },
  category: { en: 'category', ko: '카테고리', also: ['분류'] },
  price: { en: 'price', ko: '판매가', also: ['가격', '판매가격'] },
  stock: { en: 'stock', ko: '재고', also: ['quantity', 'qty', '재고수량', '수량'] },
  option: { en: 'option', ko: '옵션', also: ['options', '옵션명'] },
  extraPrice: { en: 'extraPrice', ko: '추가금액', also: ['옵션가', '추가금', '추가가격'] },
  description: { en: 'description', ko: '설명', also: ['상품설명', '상세설명'] },
  curated: { en: 'curated', ko: '추천', also: [] },
} satisfies Record<string, Localized & { also: string[] }>;

export type Column = keyof typeof columns;
export const columnNames: Record<Column, Localized> = columns;
export const allColumns = Object.keys(columns) as Column[];

const REQUIRED: Column[] = ['sku', 'title', 'category', 'price', 'stock'];

export const MAX_SHEET_ROWS = 20_000;
/** How far down the header may stand, under titles and notes. */
export const HEADER_WITHIN = 50;

/** A number or a date that the spreadsheet holds as such, and whose look on screen is therefore unknown. */
export interface TypedCell {
  kind: 'number' | 'paddedNumber' | 'date';
  text: string;
}
export type Cell = string | TypedCell;

export const textOf = (cell: Cell = ''): string => (typeof cell === 'string' ? cell : cell.text);

const squeeze = (header: string) =>
  header
    .slice(0, 100)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\(.*\)|[^\p{L}\d]/gu, '');

const byHeader = new Map(
  allColumns.flatMap((column) => {
    const { en, ko, also } = columns[column];
    return [en, ko, ...also].map((header) => [squeeze(header), column] as const);
  }),
);

export const columnOf = (cell: Cell): Column | undefined => byHeader.get(squeeze(textOf(cell)));

/** The row that comes nearest to having every required column. */
export function findHeader(rows: readonly Cell[][]): { index: number; missing: Column[] } {
  let best = { index: 0, missing: REQUIRED };
  for (const [index, row] of rows.slice(0, HEADER_WITHIN).entries()) {
    const present = row.map(columnOf);
    const missing = REQUIRED.filter((column) => !present.includes(column));
    if (missing.length < best.missing.length) best = { index, missing };
  }
  return best;
}
