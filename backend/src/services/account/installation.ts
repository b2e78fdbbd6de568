import type { Context } from '../../core/context';
import type { Db } from '../../core/database/db';
import { CommandError } from '../../core/errors';
import { ping, settleFact, tidyDatabase } from '../../repository/account/installation';

/** The demo lets anyone in, so it must never open real people's data, nor production the demo's accounts. */
export async function claimDatabase(db: Db, mode: 'demo' | 'production'): Promise<void> {
  if ((await settleFact(db, 'mode', mode)) === mode) return;
  throw new CommandError(
    mode === 'demo'
      ? 'This database belongs to "dodam serve". Give the demo one of its own.'
      : 'This database was made by "dodam demo". Production needs one of its own.',
  );
}

export const checkHealth = (ctx: Context) => ping(ctx.db);

/** The embedded database has no background workers, and would grow without end. */
export async function tidyEmbedded({ db }: Context): Promise<void> {
  if (db.driver.kind === 'embedded') await tidyDatabase(db);
}
