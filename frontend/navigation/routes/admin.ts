import type { Routes } from '../route';

export type AdminRoutes = {
  Operator: undefined;
  Reports: undefined;
  Suspended: undefined;
  OperatorLog: undefined;
  CatalogImport: undefined;
};

export const adminRoutes: Routes<AdminRoutes> = {
  Operator: { path: 'admin', load: () => import('@/screens/admin/OperatorScreen') },
  Reports: { path: 'admin/reports', load: () => import('@/screens/admin/ReportsScreen') },
  Suspended: { path: 'admin/suspended', load: () => import('@/screens/admin/SuspendedScreen') },
  OperatorLog: { path: 'admin/log', load: () => import('@/screens/admin/OperatorLogScreen') },
  CatalogImport: { path: 'admin/import', load: () => import('@/screens/admin/CatalogImportScreen') },
};
