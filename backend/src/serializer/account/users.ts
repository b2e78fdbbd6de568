import { FORMER_MEMBER } from '@dodam/domain/rules/account/members';
import { nextNeighborhoodChange } from '@dodam/domain/rules/account/neighborhoods';
import type { Language } from '@dodam/domain/rules/language';
import type { NeighborhoodRow } from '../../models/account/neighborhoods';
import type { UserRow } from '../../models/account/users';

/** For a record that needed a profile, where only deletion can have emptied the nickname. */
export const named = <Row extends { nickname: string }>(row: Row, language: Language) => ({
  ...row,
  nickname: row.nickname || FORMER_MEMBER[language],
  deleted: !row.nickname,
});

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
