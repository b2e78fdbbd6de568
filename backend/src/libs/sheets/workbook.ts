import { notASheet, severalSheets, tooManyRows } from '@dodam/domain/refusals/catalogImport';
import { Refusal, tooLarge } from '@dodam/domain/refusals/common';
import { findHeader, MAX_SHEET_ROWS, type Cell } from '@dodam/domain/rules/admin/sheetColumns';
import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import writeExcelFile from 'write-excel-file/node';

const MAX_UNPACKED_BYTES = 100 * 2 ** 20;
const MAX_GRID_CELLS = 4_000_000;
const TEMPLATE_ROWS = 1000;

const columnNumber = (letters: string) =>
  [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);

/**
 * The reader unpacks everything and fills in a full grid, so a small file could take all memory.
 * Says whether the workbook has a format that pads numbers with zeros, which the reader does not apply.
 */
function inspect(bytes: Buffer): { padsNumbers: boolean } {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (/\.(xml|rels)$/.test(name) && (unpacked += originalSize) > MAX_UNPACKED_BYTES) throw tooLarge();
      return name.endsWith('.xml');
    },
  });
  let grid = 0;
  let padsNumbers = false;
  for (const xml of Object.values(parts).map((part) => strFromU8(part))) {
    let [rows, columns] = [0, 0];
    for (const [, letters = '', row] of xml.matchAll(/\sr=["']([A-Z]*)(\d+)["'][^<>]{0,200}(?<!\/)>/g)) {
      rows = Math.max(rows, Number(row));
      columns = Math.max(columns, columnNumber(letters));
    }
    if ((grid += rows * Math.max(columns, 1)) > MAX_GRID_CELLS) throw tooManyRows(MAX_SHEET_ROWS);
    padsNumbers ||= /formatCode="0{2,}"/.test(xml);
  }
  return { padsNumbers };
}

async function readSheets(bytes: Buffer): Promise<Cell[][][]> {
  const { padsNumbers } = inspect(bytes);
  const toCell = (value: unknown): Cell => {
    if (value instanceof Date) return { kind: 'date', text: value.toISOString().slice(0, 10) };
    if (typeof value === 'number')
      return { kind: padsNumbers ? 'paddedNumber' : 'number', text: String(value) };
    return String(value ?? '');
  };
  return (await readExcelFile(new Blob([bytes]))).map(({ data }) => data.map((row) => row.map(toCell)));
}

/** The rows of the one sheet that lists products. Covers and notes may stand beside it. */
export async function readWorkbook(bytes: Buffer): Promise<Cell[][]> {
  const sheets = await readSheets(bytes).catch((error) => {
    throw error instanceof Refusal ? error : notASheet();
  });
  const lacking = sheets.map((rows) => findHeader(rows).missing.length);
  if (lacking.filter((count) => count === 0).length > 1) throw severalSheets();
  return sheets[lacking.indexOf(Math.min(...lacking))] ?? [];
}

/** Every cell is formatted as text, so that 00101 keeps its zeros and 3-6 does not become a date. */
export function writeTemplate(headers: string[]): Promise<Buffer> {
  const cell = (value: string) => ({ value, type: String, format: '@' });
  const rows = [
    headers.map((header) => ({ ...cell(header), fontWeight: 'bold' as const })),
    ...Array.from({ length: TEMPLATE_ROWS }, () => headers.map(() => cell(''))),
  ];
  return writeExcelFile(rows, { columns: headers.map(() => ({ width: 18 })), stickyRowsCount: 1 }).toBuffer();
}
