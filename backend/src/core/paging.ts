import { invalidInput } from '@dodam/domain/refusals/common';
import type { Page, PageQuery } from '@dodam/domain/schemas/common';
import { and, asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Db } from './database/db';

type Key = string | number | boolean | Date;
const cursorKeys = z.array(z.union([z.string(), z.number(), z.boolean()]));

export const encodeCursor = (keys: Key[]): string => Buffer.from(JSON.stringify(keys)).toString('base64url');

export function decodeCursor(cursor: string, length: number): z.output<typeof cursorKeys> {
  try {
    return cursorKeys.length(length).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidInput(
      { en: 'That is not a cursor of this list.', ko: '이 목록의 커서가 아니에요.' },
      'cursor',
    );
  }
}

interface Slice {
  after: SQL | undefined;
  order: SQL[];
  limit: number;
}

interface Sort<Row> {
  by: SQLWrapper[];
  direction: 'asc' | 'desc';
  keys: (row: Row) => Key[];
}

/** One page in the order of `by`, whose last column is unique and none of whose columns is null. */
export async function pageOf<Row>(
  query: PageQuery,
  sort: Sort<NoInfer<Row>>,
  select: (slice: Slice) => PromiseLike<Row[]>,
): Promise<Page<Row>> {
  const ascending = sort.direction === 'asc';
  const keys = query.cursor ? decodeCursor(query.cursor, sort.by.length) : undefined;
  const rows = await select({
    after: keys && sql`(${sql.join(sort.by, sql`, `)}) ${sql.raw(ascending ? '>' : '<')} ${keys}`,
    order: sort.by.map(ascending ? asc : desc),
    limit: query.limit + 1,
  });
  const items = rows.slice(0, query.limit);
  const last = rows.length > query.limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? encodeCursor(sort.keys(last)) : null };
}

/** One page of a table's own rows. */
export const pageOfTable = <Table extends PgTable>(
  db: Db,
  table: Table,
  where: SQL | undefined,
  query: PageQuery,
  sort: Sort<Table['$inferSelect']>,
) =>
  pageOf<Table['$inferSelect']>(query, sort, ({ after, order, limit }) =>
    db
      .select()
      .from(table as PgTable)
      .where(and(where, after))
      .orderBy(...order)
      .limit(limit),
  );

/** The usual order: by creation, then id. */
export const byCreation = (table: { createdAt: SQLWrapper; id: SQLWrapper }, direction: 'asc' | 'desc') => ({
  by: [table.createdAt, table.id],
  direction,
  keys: (row: { createdAt: Date; id: string }) => [row.createdAt, row.id],
});

export const mapPage = <Row, Item>(page: Page<Row>, map: (row: Row) => Item): Page<Item> => ({
  items: page.items.map(map),
  nextCursor: page.nextCursor,
});
