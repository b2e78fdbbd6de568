import { MINUTE } from '@dodam/domain/rules/time';
import { randomUUID } from 'expo-crypto';
import { isRefusal } from './errors';

// After this long, the same request is a new wish and no longer a retry.
const RETRY_WINDOW = 15 * MINUTE;

const unsettled = new Map<string, { key: string; at: number }>();

/** Gives a request its key, and the same key again until the server has answered or refused it. */
export async function withIdempotencyKey<Answer>(
  request: unknown,
  send: (key: string) => Promise<Answer>,
): Promise<Answer> {
  for (const [old, { at }] of unsettled) if (Date.now() - at > RETRY_WINDOW) unsettled.delete(old);
  const fingerprint = JSON.stringify(request);
  const key = unsettled.get(fingerprint)?.key ?? randomUUID();
  unsettled.set(fingerprint, { key, at: Date.now() });
  try {
    const answer = await send(key);
    unsettled.delete(fingerprint);
    return answer;
  } catch (error) {
    // A 429 turns away this try, and says nothing of an earlier one whose reply was lost.
    if (isRefusal(error) && error.status !== 429) unsettled.delete(fingerprint);
    throw error;
  }
}
