import type { Role } from '@dodam/domain/schemas/account/users';
import type { Route } from '../route';
import { accountRoutes } from './account';
import { adminRoutes } from './admin';
import { careRoutes } from './care';
import { caregiverRoutes } from './caregiver';
import { communityRoutes } from './community';
import { familyRoutes } from './family';
import { shopRoutes } from './shop';

export const routes: Record<string, Route> = {
  ...accountRoutes,
  ...shopRoutes,
  ...careRoutes,
  ...caregiverRoutes,
  ...communityRoutes,
  ...familyRoutes,
  ...adminRoutes,
};

/** Whichever area lists it, a screen whose path is under `admin` exists only for operators. */
export const isOpenTo = (role: Role, { path }: Route): boolean =>
  role === 'admin' || path.split('/')[0] !== 'admin';
