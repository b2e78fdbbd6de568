import type { Routes } from '../route';

export type AdminRoutes = {
  Operator: undefined;
};

export const adminRoutes: Routes<AdminRoutes> = {
  Operator: { path: 'admin', load: () => import('@/screens/admin/OperatorScreen') },
};
