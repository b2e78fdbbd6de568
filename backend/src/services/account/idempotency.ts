import { invalidState, keyReused } from '@dodam/domain/refusals/common';
import { DAY, plus } from '@dodam/domain/rules/time';
import type { Context } from '../../core/context';
import { deleteExpiredKeys, findKey, insertKey } from '../../repository/account/idempotency';
import { WITHDRAWN } from './storedAnswers';

export interface KeyedCall {
  userId: string;
  key: string;
  fingerprint: string;
}

interface StoredAnswer {
  status: number;
  body: string;
}

export async function recallAnswer(ctx: Context, call: KeyedCall): Promise<StoredAnswer | undefined> {
  const stored = await findKey(ctx.db, call.userId, call.key);
  if (!stored) return undefined;
  const now = ctx.clock.now();
  if (stored.expiresAt <= now) {
    await deleteExpiredKeys(ctx.db, now, call.userId);
    return undefined;
  }
  if (stored.fingerprint !== call.fingerprint) throw keyReused();
  const answer = ctx.cipher.open(stored.sealedAnswer);
  if (answer.status === WITHDRAWN.status) throw invalidState();
  return answer;
}

/** Loses a race if the same call has just been answered, and the next run then recalls that answer. */
export const rememberAnswer = (ctx: Context, call: KeyedCall, { status, body }: StoredAnswer) =>
  insertKey({
    userId: call.userId,
    key: call.key,
    fingerprint: call.fingerprint,
    sealedAnswer: ctx.cipher.seal({ status, body }),
    expiresAt: plus(ctx.clock.now(), DAY),
  });

export const purgeKeys = (ctx: Context) => deleteExpiredKeys(ctx.db, ctx.clock.now());
