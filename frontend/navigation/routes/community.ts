import type { Routes } from '../route';

export type CommunityRoutes = Record<never, never>;

export const communityRoutes: Routes<CommunityRoutes> = {};
