import { and, lte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../core/database/db';

/**
 * An update's condition that picks the longest overdue rows which no other process is taking. The update then puts
 * `dueAt` off, so that they come due again only if this process does not finish them.
 */
export function overdue(
  db: Db,
  table: PgTable & { id: PgColumn },
  { dueAt, now, limit, where }: { dueAt: PgColumn; now: Date; limit: number; where?: SQL },
): SQL {
  const due = db
    .select({ id: table.id })
    .from(table)
    .where(and(where, lte(dueAt, now)))
    .orderBy(dueAt)
    .limit(limit)
    .for('update', { skipLocked: true });
  // With `in`, the planner may run the subquery again for each row, and take more than the limit.
  return sql`${table.id} = any(array(${due}))`;
}
