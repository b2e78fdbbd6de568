import type { Routes } from '../route';

export type ShopRoutes = Record<never, never>;

export const shopRoutes: Routes<ShopRoutes> = {};
