import { catalogImportRoutes } from '../routes/admin/catalogImport';
import type { Area } from './area';

export const admin: Area = { routes: [...catalogImportRoutes] };
