import type { Routes } from '../route';

export type FamilyRoutes = Record<never, never>;

export const familyRoutes: Routes<FamilyRoutes> = {};
