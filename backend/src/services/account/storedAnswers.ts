import type { Context } from '../../core/context';
import type { Writes } from '../../core/database/writes';
import { groupBy } from '../../core/groupBy';
import { answersStoredFor, replaceAnswers } from '../../repository/account/storedAnswers';

/** What stands in for an answer that may no longer be given. */
export const WITHDRAWN = { status: 0, body: '' };

const IDS = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/**
 * Erases what these people's idempotency keys remember of these records. The keys stay, so that a repeat is refused
 * and never acts twice. An answer is known by the ids in it, so a part of a record must name that record.
 */
export async function withdrawAnswers(ctx: Context, userIds: string[], recordIds: string[]): Promise<Writes> {
  const records = new Set(recordIds);
  const telling = (await answersStoredFor(ctx.db, userIds)).filter(({ sealedAnswer }) =>
    ctx.cipher
      .open(sealedAnswer)
      .body.match(IDS)
      ?.some((id) => records.has(id)),
  );
  return [...groupBy(telling, ({ userId }) => userId)].map(([userId, rows]) =>
    replaceAnswers(
      ctx.db,
      userId,
      rows.map(({ key }) => key),
      ctx.cipher.seal(WITHDRAWN),
    ),
  );
}
