import { createHash } from 'node:crypto';
import type { Endpoint } from '@dodam/domain/endpoints/endpoint';
import { invalidInput, Refusal } from '@dodam/domain/refusals/common';
import type { Actor } from '../../core/access';
import { retryRaces } from '../../core/errors';
import { recallAnswer, rememberAnswer, type KeyedCall } from '../../services/account/idempotency';
import { operatorLine } from '../../services/account/operatorLog';
import { Reply, type Call, type Route } from '../route';
import { problemReply } from './problems';

export interface AnyCall extends Pick<Call<Endpoint>, 'ctx' | 'language' | 'address'> {
  actor: Actor | undefined;
  params: Record<string, string>;
  query: unknown;
  body: unknown;
  file: Buffer | undefined;
}

function keyed({ method, path }: Endpoint, call: AnyCall, key: unknown): KeyedCall | undefined {
  if (key === undefined || method === 'GET' || !call.actor) return undefined;
  if (typeof key !== 'string' || !/^[\x20-\x7e]{1,255}$/.test(key)) {
    throw invalidInput({
      en: 'An Idempotency-Key has 1 to 255 ASCII characters.',
      ko: 'Idempotency-Key는 ASCII 1~255자여야 해요.',
    });
  }
  const hash = createHash('sha256').update(
    JSON.stringify([method, path, call.params, call.query, call.body]),
  );
  return { userId: call.actor.id, key, fingerprint: hash.update(call.file ?? '').digest('base64url') };
}

// A 202 has no result yet, and a busy or broken server has given none.
const isFinal = (status: number) => status !== 202 && status !== 429 && status < 500;

/** Runs a call's service, together with its idempotency key and its line in the operator log. */
export function perform(route: Route, call: AnyCall, key: unknown): Promise<Reply> {
  const { ctx, actor } = call;
  const { method, path, access } = route.endpoint;
  const once = keyed(route.endpoint, call, key);
  const changes = method !== 'GET' && !route.isPreview?.(call as never);
  const operator = access === 'admin' && changes ? actor : undefined;
  const wrapped = (once ?? operator) && !route.resumable && !route.decides;

  const receipt = ({ status, body }: Reply) =>
    once && isFinal(status) && rememberAnswer(ctx, once, { status, body: body.toString() });

  async function act(): Promise<Reply> {
    const { answer, writes } = await route.handle(call as never);
    await ctx.db.commit(
      receipt(answer),
      operator && operatorLine(ctx, operator, `${method} ${path}`, Object.values(call.params)[0]),
      writes,
    );
    return answer;
  }

  return retryRaces(async (run) => {
    // Deciding changes nothing, so a used key can be left to show itself by losing the commit.
    const first = once && (run > 1 || !route.decides) && (await recallAnswer(ctx, once));
    if (first) return new Reply(first.status, first.body);
    try {
      return await (wrapped ? ctx.db.transaction(act) : act());
    } catch (error) {
      if (!once || !(error instanceof Refusal)) throw error;
      const answer = problemReply(error, call.language);
      await ctx.db.commit(receipt(answer));
      return answer;
    }
  });
}
