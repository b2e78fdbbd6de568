import { movedTooRecently, termsNeeded, unknownNeighborhood } from '@dodam/domain/refusals/account';
import { found } from '@dodam/domain/refusals/common';
import type { profileInput } from '@dodam/domain/schemas/account/users';
import type { z } from 'zod';
import type { Context } from '../../core/context';
import type { Db } from '../../core/database/db';
import { newId } from '../../core/ids';
import { findNeighborhood } from '../../repository/account/neighborhoods';
import { changeUser, ensureUser, findUser, findUserWithNeighborhood } from '../../repository/account/users';
import { userAnswer } from '../../serializer/account/users';
import { recordConsents } from './consents';

export const readUser = async (ctx: Context, id: string) =>
  userAnswer(found(await findUserWithNeighborhood(ctx.db, id)), ctx.clock.now());

/** A deleted account answers as a missing one does. */
export async function presentMember(ctx: Context, id: string) {
  const member = await findUser(ctx.db, id);
  return found(member?.deletedAt ? undefined : member);
}

export async function changeProfile(ctx: Context, id: string, input: z.output<typeof profileInput>) {
  const { nickname, stage, neighborhoodId, acceptTerms, acceptMarketing } = input;
  const user = await readUser(ctx, id);
  const settingUp = user.neighborhoodId === null;
  const moving = !settingUp && user.neighborhoodId !== neighborhoodId;
  if (settingUp && !acceptTerms) throw termsNeeded();
  if (settingUp || moving) {
    const place = await findNeighborhood(ctx.db, neighborhoodId);
    if (!place || place.retired) throw unknownNeighborhood();
  }
  // Leaving a neighborhood that a reform removed is no move of one's own.
  if (moving && user.neighborhoodLockedUntil && !user.neighborhood?.retired) {
    throw movedTooRecently(user.neighborhoodLockedUntil);
  }
  await ctx.db.commit(
    changeUser(
      { id, neighborhoodId: user.neighborhoodId, deletedAt: null },
      { nickname, stage, neighborhoodId, ...(moving && { neighborhoodChangedAt: ctx.clock.now() }) },
    ),
    settingUp && recordConsents(ctx, id, ['terms', 'privacy']),
    acceptMarketing !== undefined && recordConsents(ctx, id, ['marketing'], acceptMarketing),
  );
  return readUser(ctx, id);
}

/** Only a server command calls this. */
export async function makeOperator(db: Db, contact: string, now: Date): Promise<string> {
  const { id } = await ensureUser(db, { id: newId(), authId: contact, createdAt: now });
  await db.commit(changeUser({ id }, { role: 'admin' }));
  return id;
}
