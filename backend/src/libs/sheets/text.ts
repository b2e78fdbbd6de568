import { notASheet, rowProblems, rowsRefused } from '@dodam/domain/refusals/catalogImport';
import { findHeader, HEADER_WITHIN } from '@dodam/domain/rules/admin/sheetColumns';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';

const DELIMITERS = [',', '\t', ';', '|'];

// Korean Excel saves CSV as CP949, and "Unicode text" as UTF-16.
const ENCODINGS = { includeEncodings: ['utf-8', 'utf-16', 'cp949'], noMatchEncoding: 'cp949' };

export function readTextSheet(bytes: Buffer): string[][] {
  const { encoding } = chardet.detect(bytes, { ...ENCODINGS, maxBytes: bytes.length + 1 });
  if (!encoding) throw notASheet();
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
  const parse = (delimiter: string, preview = 0) =>
    Papa.parse<string[]>(text, { delimiter, newline: '\n', preview });

  // Counting separators is misled by title rows and by prices, so the header decides.
  const lacking = DELIMITERS.map(
    (delimiter) => findHeader(parse(delimiter, HEADER_WITHIN).data).missing.length,
  );
  const { data, errors } = parse(DELIMITERS[lacking.indexOf(Math.min(...lacking))] ?? ',');
  const [broken] = errors;
  if (broken) throw rowsRefused([{ row: (broken.row ?? 0) + 1, detail: rowProblems.openQuote }]);
  return data;
}
