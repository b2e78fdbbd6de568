import type { PageQuery } from '@dodam/domain/schemas/common';
import { and, eq, getTableColumns, inArray, like, not, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { containing, firstRow, type Db } from '../../core/database/db';
import { pageOfTable } from '../../core/paging';
import { neighborhoods, type NeighborhoodRow } from '../../models/account/neighborhoods';

export const findNeighborhood = (db: Db, id: string) =>
  firstRow(db.select().from(neighborhoods).where(eq(neighborhoods.id, id)));

export const allNeighborhoods = (db: Db) => db.select().from(neighborhoods);

export const pageNeighborhoods = (db: Db, filter: { words: string[]; ids?: string[] }, query: PageQuery) =>
  pageOfTable(
    db,
    neighborhoods,
    and(
      filter.ids ? inArray(neighborhoods.id, filter.ids) : not(neighborhoods.retired),
      ...filter.words.map((word) => like(neighborhoods.searchText, containing(word))),
    ),
    query,
    { by: [neighborhoods.id], direction: 'asc', keys: (row) => [row.id] },
  );

export const allCentres = (db: Db) =>
  db
    .select({ id: neighborhoods.id, lat: neighborhoods.lat, lng: neighborhoods.lng })
    .from(neighborhoods)
    .where(not(neighborhoods.retired))
    .orderBy(neighborhoods.id);

const BATCH = 500;

export async function saveNeighborhoods(db: Db, rows: NeighborhoodRow[]): Promise<void> {
  const fields = Object.keys(getTableColumns(neighborhoods));
  const set = Object.fromEntries(fields.map((field) => [field, sql.raw(`excluded.${toSnakeCase(field)}`)]));
  for (let start = 0; start < rows.length; start += BATCH) {
    await db
      .insert(neighborhoods)
      .values(rows.slice(start, start + BATCH))
      .onConflictDoUpdate({ target: neighborhoods.id, set });
  }
}
