import { z } from 'zod';
import { importResult } from '../../schemas/admin/catalogImport';
import { endpoint } from '../endpoint';

export const importCatalog = endpoint({
  method: 'POST',
  path: '/admin/products/import',
  summary: 'Add and update products from a CSV, tab-separated or xlsx file: all of it or nothing',
  access: 'admin',
  query: z.object({ dryRun: z.stringbool().default(false).describe('Check the file and save nothing') }),
  upload: true,
  answer: importResult,
});

export const getImportTemplate = endpoint({
  method: 'GET',
  path: '/admin/products/import/template',
  summary: 'An empty xlsx sheet with the columns of the import, whose cells are text',
  access: 'admin',
});
