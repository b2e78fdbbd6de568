import type { SignedIn, User } from '@dodam/domain/schemas/account/users';
import { create } from 'zustand';
import { database } from '@/libs/device/database';
import { secrets } from '@/libs/device/secrets';

export type Tokens = Omit<SignedIn, 'user'>;

interface Session {
  user: User | null;
  tokens: Tokens | null;
  /** Aborted when this sign-in ends, which stops its calls and its writes. */
  lifetime: AbortController;
}

const TOKENS = 'tokens';
const USER = 'user';

const signedOut = (): Session => ({ user: null, tokens: null, lifetime: new AbortController() });

export const useSession = create<Session>(signedOut);

export async function storedTokens(): Promise<Tokens | null> {
  return JSON.parse((await secrets.getItem(TOKENS)) ?? 'null') as Tokens | null;
}

export async function keepUser(user: User): Promise<void> {
  useSession.setState({ user });
  await database.setItem(USER, JSON.stringify(user));
}

export async function keepSignIn({ user, ...tokens }: SignedIn): Promise<void> {
  useSession.setState({ tokens });
  await Promise.all([secrets.setItem(TOKENS, JSON.stringify(tokens)), keepUser(user)]);
}

/** Forgets the person: their tokens, calls in flight, cache and drafts. */
export async function endSession(): Promise<void> {
  useSession.getState().lifetime.abort();
  useSession.setState(signedOut());
  await Promise.all([secrets.removeItem(TOKENS), database.clear()]);
}

/** The keychain outlives an install and the database does not, so tokens count only beside their user. */
export async function restoreSession(): Promise<void> {
  const [tokens, user] = await Promise.all([storedTokens(), database.getItem(USER)]);
  if (tokens && user) useSession.setState({ tokens, user: JSON.parse(user) as User });
  else await endSession();
}
