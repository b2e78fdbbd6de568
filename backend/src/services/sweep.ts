import type { Context } from '../core/context';
import { isLostRace, loggable } from '../core/errors';

/** Works through due rows, so that one that fails holds up no other. Gives how many were done. */
export async function sweep<Row>(ctx: Context, rows: readonly Row[], work: (row: Row) => Promise<unknown>) {
  let done = 0;
  for (const row of rows) {
    try {
      await work(row);
      done++;
    } catch (error) {
      // After a lost race the row has moved on, or is due again next time.
      if (!isLostRace(error)) ctx.log.error({ error: loggable(error) }, 'A due row failed');
    }
  }
  return done;
}
