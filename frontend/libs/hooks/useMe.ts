import type { User } from '@dodam/domain/schemas/account/users';
import { createContext, use } from 'react';

export const MeContext = createContext<User | null>(null);

/** The signed-in person, offline too. `refresh(getMe)` brings it up to date. */
export function useMe(): User {
  const me = use(MeContext);
  if (!me) throw new Error('useMe is for screens behind the sign-in.');
  return me;
}
