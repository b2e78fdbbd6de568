import type { Routes } from '../route';

export type CareRoutes = Record<never, never>;

export const careRoutes: Routes<CareRoutes> = {};
