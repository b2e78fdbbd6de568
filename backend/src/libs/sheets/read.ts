import { notASheet } from '@dodam/domain/refusals/catalogImport';
import type { Cell } from '@dodam/domain/rules/admin/sheetColumns';
import { fileTypeFromBuffer } from 'file-type';

export const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Judged by content, not by name. The readers are large and seldom used, so they load on demand. */
export async function readSheet(bytes: Buffer): Promise<Cell[][]> {
  const type = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.mime ?? '';
  if (type === XLSX || type === 'application/zip') return (await import('./workbook')).readWorkbook(bytes);
  // Old Excel files and locked ones are CFB. A UTF-16 mark passes for audio, so other guesses are not trusted.
  if (/^(image|application)\//.test(type)) throw notASheet();
  return (await import('./text')).readTextSheet(bytes);
}
