import { signInNeeded } from '@dodam/domain/refusals/common';
import { DAY, plus } from '@dodam/domain/rules/time';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { newId } from '../../core/ids';
import {
  advanceSession,
  deleteExpiredSessions,
  deleteSession,
  findActor,
  insertSession,
} from '../../repository/account/sessions';
import { ensureUser, isSuspendedContact } from '../../repository/account/users';
import { spendCode } from './codes';
import { readUser } from './profile';

/** A sign-in ends when it has not been refreshed for this long. */
const IDLE_LIFETIME = 180 * DAY;

async function issueTokens(ctx: Context, userId: string, sid: string, generation: number) {
  return {
    accessToken: ctx.tokens.signAccess(userId, sid, ctx.clock.now()),
    refreshToken: ctx.tokens.refresh.sign({ sid, generation }),
    user: await readUser(ctx, userId),
  };
}

export async function signIn(ctx: Context, { contact, code }: { contact: string; code: string }) {
  await spendCode(ctx, contact, code);
  const now = ctx.clock.now();
  const suspendedAt = (await isSuspendedContact(ctx.db, ctx.cipher.digests(contact))) ? now : null;
  const user = await ensureUser(ctx.db, { id: newId(), authId: contact, suspendedAt, createdAt: now });
  const id = newId();
  await ctx.db.commit(insertSession({ id, userId: user.id, expiresAt: plus(now, IDLE_LIFETIME) }));
  return issueTokens(ctx, user.id, id, 1);
}

/** A token works until its successor has been used, so a lost reply signs nobody out. */
export async function refresh(ctx: Context, refreshToken: string) {
  const claims = ctx.tokens.refresh.read(refreshToken);
  if (!claims) throw signInNeeded();
  const { sid, generation } = claims;
  const now = ctx.clock.now();
  const session = await advanceSession(ctx.db, sid, { generation, expiresAt: plus(now, IDLE_LIFETIME) }, now);
  if (session) return issueTokens(ctx, session.userId, sid, generation + 1);
  // An old token came back, so someone else holds a copy.
  await deleteSession(ctx.db, sid);
  throw signInNeeded();
}

export async function authenticate(ctx: Context, accessToken: string): Promise<Actor> {
  const sessionId = ctx.tokens.sessionOf(accessToken, ctx.clock.now());
  const actor = sessionId && (await findActor(ctx.db, sessionId));
  if (!actor) throw signInNeeded();
  return actor;
}

export const endSession = (ctx: Context, actor: Actor) => deleteSession(ctx.db, actor.sessionId);

export const purgeSessions = (ctx: Context) => deleteExpiredSessions(ctx.db, ctx.clock.now());
