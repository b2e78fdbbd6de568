import { catalogImportRoutes } from '../routes/admin/catalogImport';
import { deskRoutes } from '../routes/admin/desk';
import type { Area } from './area';

export const admin: Area = { routes: [...catalogImportRoutes, ...deskRoutes] };
