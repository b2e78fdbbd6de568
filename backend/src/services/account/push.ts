import type { Language } from '@dodam/domain/rules/language';
import { MINUTE, plus } from '@dodam/domain/rules/time';
import type { deviceInput } from '@dodam/domain/schemas/account/inbox';
import type { z } from 'zod';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { claimOutbox, deleteOutbox, pushTargets } from '../../repository/account/inbox';
import { dropDevices, replaceDevice } from '../../repository/account/sessions';

const BATCH = 500;
const RETRY_AFTER = MINUTE;
// After this a push is stale, and the inbox still has it.
const MAX_ATTEMPTS = 30;

export const ownDevice = (
  ctx: Context,
  actor: Actor,
  input: z.output<typeof deviceInput>,
  language: Language,
) =>
  ctx.db.commit(replaceDevice(ctx.db, { ...input, userId: actor.id, sessionId: actor.sessionId, language }));

export async function sendOutbox({ db, clock, ports }: Context): Promise<number> {
  if (!ports.push) return 0;
  const now = clock.now();
  const claimed = await claimOutbox(db, now, plus(now, RETRY_AFTER), BATCH);
  if (claimed.length === 0) return 0;
  const fresh = claimed.filter(({ attempts }) => attempts <= MAX_ATTEMPTS).map(({ id }) => id);
  const messages = (await pushTargets(db, fresh)).flatMap(
    ({ entry, device: { token, platform, language } }) =>
      platform === 'web'
        ? []
        : { token, platform, title: entry.title[language], body: entry.body[language], link: entry.link },
  );
  const { deadTokens } = messages.length > 0 ? await ports.push.send(messages) : { deadTokens: [] };
  await db.commit(
    deleteOutbox(
      db,
      claimed.map(({ id }) => id),
    ),
    deadTokens.length > 0 && dropDevices(db, deadTokens),
  );
  return claimed.length;
}
