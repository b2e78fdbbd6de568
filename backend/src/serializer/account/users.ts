import { nextNeighborhoodChange } from '@dodam/domain/rules/account/neighborhoods';
import type { NeighborhoodRow } from '../../models/account/neighborhoods';
import type { UserRow } from '../../models/account/users';

export function userAnswer(
  { user, neighborhood }: { user: UserRow; neighborhood: NeighborhoodRow | null },
  now: Date,
) {
  const lockedUntil = user.neighborhoodChangedAt && nextNeighborhoodChange(user.neighborhoodChangedAt);
  return {
    ...user,
    authId: user.authId ?? '',
    neighborhood,
    neighborhoodLockedUntil: lockedUntil && lockedUntil > now ? lockedUntil : null,
    suspended: user.suspendedAt !== null,
  };
}
