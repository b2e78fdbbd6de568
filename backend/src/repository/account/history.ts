import { sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { anyOfIds, prepared, type Db } from '../../core/database/db';
import { insertRows, updateRow } from '../../core/database/writes';
import { operatorLog, timeline, type TimelineRow } from '../../models/account/history';

export const insertTimeline = (rows: TimelineRow[]) => insertRows(timeline, rows);

const timelineQuery = prepared((db) =>
  db
    .select()
    .from(timeline)
    .where(sql`${timeline.subjectId} = ${anyOfIds}`)
    .orderBy(timeline.place)
    .prepare('timelines'),
);

/** The histories of several subjects in one query, oldest line first. */
export const timelinesOf = (db: Db, ids: string[]): Promise<TimelineRow[]> =>
  timelineQuery(db).execute({ ids });

export const changeSubject = (table: PgTable, expected: object, changes: object) =>
  updateRow(table, expected, changes);

export const insertOperatorLog = (row: typeof operatorLog.$inferInsert) => insertRows(operatorLog, [row]);
