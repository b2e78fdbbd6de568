import * as api from '@dodam/domain/endpoints/admin/catalogImport';
import { importSheet, importTemplate } from '../../services/admin/catalogImport';
import { Reply, route } from '../route';

export const catalogImportRoutes = [
  // Reading a large file inside a transaction would hold up the embedded database's one connection.
  route(api.importCatalog, ({ ctx, file, query }) => importSheet(ctx, file, query.dryRun), {
    resumable: true,
    isPreview: ({ query }) => query.dryRun,
  }),
  route(api.getImportTemplate, async ({ language }) => {
    const { type, bytes } = await importTemplate(language);
    return new Reply(200, bytes, {
      'content-type': type,
      'content-disposition': 'attachment; filename="dodam-products.xlsx"',
    });
  }),
];
