import type { PageQuery } from '@dodam/domain/schemas/common';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { insertRows } from '../../core/database/writes';
import { pageOf } from '../../core/paging';
import { blocks, users } from '../../models/account/users';

type Person = string | SQLWrapper;

/** A condition for lists: neither person has blocked the other. */
export const notBlocked = (viewer: Person, other: SQLWrapper): SQL =>
  sql`${other} not in (select blocked_id from blocks where blocker_id = ${viewer} union all select blocker_id from blocks where blocked_id = ${viewer})`;

export const insertBlock = (row: typeof blocks.$inferInsert) =>
  insertRows(blocks, [row], { skipExisting: true });

export async function deleteBlock(db: Db, blockerId: string, blockedId: string): Promise<void> {
  await db.delete(blocks).where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}

export const pageBlocks = (db: Db, blockerId: string, query: PageQuery) =>
  pageOf<{ userId: string; nickname: string; createdAt: Date }>(
    query,
    {
      by: [blocks.createdAt, blocks.blockedId],
      direction: 'desc',
      keys: (row) => [row.createdAt, row.userId],
    },
    ({ after, order, limit }) =>
      db
        .select({ userId: blocks.blockedId, nickname: users.nickname, createdAt: blocks.createdAt })
        .from(blocks)
        .innerJoin(users, eq(users.id, blocks.blockedId))
        .where(and(eq(blocks.blockerId, blockerId), after))
        .orderBy(...order)
        .limit(limit),
  );
