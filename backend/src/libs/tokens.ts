import { HOUR, millis, SECOND } from '@dodam/domain/rules/time';
import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import { activeKeys, deriveKey, type Keyring } from './cipher';

const ACCESS_LIFETIME = HOUR;

function signedClaims<Claims extends Record<string, unknown>>(keyring: Keyring, use: string) {
  const sign = createSigner({ key: deriveKey(keyring[0], use), algorithm: 'HS256', noTimestamp: true });
  // Expiry is judged by the one clock, not by the library's.
  const verifiers = activeKeys(keyring).map((key) =>
    createVerifier({
      key: deriveKey(key, use),
      algorithms: ['HS256'],
      ignoreExpiration: true,
    }),
  );
  return {
    sign: (claims: Claims): string => sign(claims),
    read(token: string): Claims | undefined {
      for (const verify of verifiers) {
        try {
          return verify(token) as Claims;
        } catch {
          // An older key may have signed it.
        }
      }
      return undefined;
    },
  };
}

type AccessClaims = { sub: string; sid: string; exp: number };

export function createTokens(keyring: Keyring) {
  const access = signedClaims<AccessClaims>(keyring, 'access tokens');
  // Each call's token is read for its rate limit and for its sign-in. The library's cache would hash it both times.
  const verified = new LRUCache<string, AccessClaims>({ max: 10_000 });
  return {
    signAccess: (userId: string, sessionId: string, now: Date): string =>
      access.sign({ sub: userId, sid: sessionId, exp: Math.floor((millis(now) + ACCESS_LIFETIME) / SECOND) }),
    sessionOf(token: string, now: Date): string | undefined {
      const claims = verified.get(token) ?? access.read(token);
      if (!claims) return undefined;
      verified.set(token, claims);
      return millis(now) < claims.exp * SECOND ? claims.sid : undefined;
    },
    refresh: signedClaims<{ sid: string; generation: number }>(keyring, 'refresh tokens'),
  };
}

export type Tokens = ReturnType<typeof createTokens>;
