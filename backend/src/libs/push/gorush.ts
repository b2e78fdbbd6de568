import { z } from 'zod';
import { ServiceDown } from '../../core/errors';
import { callRemote, readAnswer, within } from '../remote';
import type { PushMessage, PushRelay } from './port';

const PARTY = 'The push relay';
/** gorush's default `max_notification`. */
const PER_REQUEST = 100;
/** How Apple and Google say that a token will never work again. */
const DEAD =
  /^(BadDeviceToken|Unregistered|ExpiredToken|InvalidRegistration|NotRegistered)$|registration-token-not-registered|Requested entity was not found|not a valid FCM registration token/i;

const answerShape = z.object({
  logs: z
    .array(z.object({ notif_id: z.string().optional(), token: z.string(), error: z.string() }))
    .nullish(),
});

export function gorushRelay({ url, iosTopic }: { url: string; iosTopic: string }): PushRelay {
  const notification = ({ token, platform, title, body, link }: PushMessage, place: number) => ({
    // gorush masks tokens in its answer unless told not to, so a failure is traced by this.
    notif_id: String(place),
    tokens: [token],
    title,
    message: body,
    priority: 'high',
    data: link ? { link } : {},
    // On Android a topic would make it a broadcast.
    ...(platform === 'ios' ? { platform: 1, topic: iosTopic } : { platform: 2 }),
  });

  async function sendBatch(batch: PushMessage[]): Promise<string[]> {
    const { bytes } = await callRemote(PARTY, within(url, 'api/push'), {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ notifications: batch.map(notification) }),
    });
    const failures = readAnswer(PARTY, answerShape, bytes).logs ?? [];
    if (failures.some(({ error }) => error === 'max capacity reached'))
      throw new ServiceDown(`${PARTY} is full`);
    return failures
      .filter(({ error }) => DEAD.test(error))
      .map(({ notif_id, token }) => batch[Number(notif_id)]?.token ?? token);
  }

  return {
    async send(messages) {
      const deadTokens: string[] = [];
      for (let start = 0; start < messages.length; start += PER_REQUEST) {
        deadTokens.push(...(await sendBatch(messages.slice(start, start + PER_REQUEST))));
      }
      return { deadTokens };
    },
  };
}
