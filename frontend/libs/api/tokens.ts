import { refreshTokens } from '@dodam/domain/endpoints/account/auth';
import { SECOND } from '@dodam/domain/rules/time';
import type { SignedIn } from '@dodam/domain/schemas/account/users';
import { jwtDecode } from 'jwt-decode';
import { serverNow } from '@/libs/stores/clock';
import { endSession, keepSignIn, storedTokens, useSession } from '@/libs/stores/session';
import { ApiError, isRefusal } from './errors';
import { send, type Request } from './http';

const REFRESH_AHEAD = 60 * SECOND;

const expiry = (token: string): number => (jwtDecode(token).exp ?? Infinity) * SECOND;

function currentToken(signal: AbortSignal): string {
  const token = useSession.getState().tokens?.accessToken;
  if (!token || signal.aborted) throw new ApiError('signed_out');
  return token;
}

async function trade(signal: AbortSignal): Promise<void> {
  // Another browser tab may have rotated the token, and reusing an old one would end the sign-in.
  const { refreshToken } = (await storedTokens()) ?? useSession.getState().tokens ?? {};
  try {
    const { method, path } = refreshTokens;
    const answer = await send<SignedIn>({ method, url: path, data: { refreshToken }, signal });
    if (!signal.aborted) await keepSignIn(answer);
  } catch (error) {
    if (isRefusal(error) && error.status === 401) await endSession();
    throw error;
  }
}

const refreshes = new WeakMap<AbortSignal, Promise<void>>();

/** Calls that find `stale` out of date share one refresh. */
async function replace(stale: string, signal: AbortSignal): Promise<void> {
  if (currentToken(signal) !== stale) return;
  const refresh = refreshes.get(signal) ?? trade(signal).finally(() => refreshes.delete(signal));
  refreshes.set(signal, refresh);
  await refresh;
}

/** Sends with the access token, refreshing it before it lapses, and once more after a 401. */
export async function sendSignedIn<Answer>(request: Request): Promise<Answer> {
  const { signal } = request;
  const sendWith = (token: string) =>
    send<Answer>({ ...request, headers: { ...request.headers, Authorization: `Bearer ${token}` } });

  const held = currentToken(signal);
  if (expiry(held) - serverNow() < REFRESH_AHEAD) await replace(held, signal);

  const token = currentToken(signal);
  try {
    return await sendWith(token);
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== 401) throw error;
    await replace(token, signal);
    return sendWith(currentToken(signal));
  }
}
