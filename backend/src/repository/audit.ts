import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../core/database/db';

/** One invariant. `offenders` selects an `id` for each row that breaks it. */
export interface Invariant {
  broken: string;
  offenders: SQL;
}

const LISTED = 20;

export async function findOffenders(db: Db, invariant: Invariant): Promise<string[]> {
  const rows = await db.transaction(async () => {
    // With the default 4 MB, sums over whole tables spill to disk, and more so the larger the tables.
    await db.driver.script(`set local work_mem = '64MB'`);
    // Materialised, or the planner would bet on finding offenders early and pick a slow plan.
    return db.rows<{ id: string }>(
      sql`with offenders as materialized (${invariant.offenders}) select id::text from offenders limit ${LISTED}`,
    );
  });
  return rows.map(({ id }) => id);
}
