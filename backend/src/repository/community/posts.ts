import type { FeedQuery } from '@dodam/domain/schemas/community/posts';
import { and, eq, getTableColumns, not, sql, type SQL } from 'drizzle-orm';
import { containing, firstRow, type Db } from '../../core/database/db';
import { asWrite, insertRows, updateRow } from '../../core/database/writes';
import { byCreation, pageOf } from '../../core/paging';
import { neighborhoods } from '../../models/account/neighborhoods';
import { users, type UserRow } from '../../models/account/users';
import { POST_PAIRS, postLikes, posts, type PostRow } from '../../models/community/posts';
import { notBlocked } from '../account/blocks';

export const authorColumns = { nickname: users.nickname, stage: users.stage, deletedAt: users.deletedAt };
export type Author = Pick<UserRow, keyof typeof authorColumns>;

export interface ShownPost extends PostRow {
  author: Author;
  neighborhood: { name: string; nameEn: string };
  liked: boolean;
}

/** The one access rule of a post, which its comments and photos follow. */
const selectShown = (db: Db, viewerId: string, where: SQL | undefined) =>
  db
    .select({
      ...getTableColumns(posts),
      author: authorColumns,
      neighborhood: { name: neighborhoods.name, nameEn: neighborhoods.nameEn },
      liked: sql<boolean>`exists (select from post_likes where post_id = posts.id and user_id = ${viewerId})`,
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .innerJoin(neighborhoods, eq(neighborhoods.id, posts.neighborhoodId))
    .where(and(not(posts.hidden), notBlocked(viewerId, posts.authorId), where));

export const findShownPost = (db: Db, viewerId: string, id: string) =>
  firstRow(selectShown(db, viewerId, eq(posts.id, id)));

export const findPost = (db: Db, id: string) => firstRow(db.select().from(posts).where(eq(posts.id, id)));

const mentions = (word: string) =>
  and(
    word.length > 1 ? sql`${POST_PAIRS} @> bigrams(${word})` : undefined,
    sql`title || ' ' || body_text ilike ${containing(word)}`,
  );

export const pagePosts = (db: Db, viewerId: string, query: FeedQuery & { neighborhoodId?: string }) =>
  pageOf<ShownPost>(query, byCreation(posts, 'desc'), ({ after, order, limit }) =>
    selectShown(
      db,
      viewerId,
      and(
        query.neighborhoodId ? eq(posts.neighborhoodId, query.neighborhoodId) : undefined,
        query.stage && eq(posts.stageTag, query.stage),
        ...(query.q?.match(/\S+/g) ?? []).map(mentions),
        after,
      ),
    )
      .orderBy(...order)
      .limit(limit),
  );

export const insertPost = (row: typeof posts.$inferInsert) => insertRows(posts, [row]);

export const changePost = (expected: Partial<PostRow> & { id: string }, changes: Partial<PostRow>) =>
  updateRow(posts, expected, changes);

export const deletePost = (db: Db, id: string) => asWrite(db.delete(posts).where(eq(posts.id, id)));

export const insertLike = (postId: string, userId: string) =>
  insertRows(postLikes, [{ postId, userId }], { skipExisting: true });

export const deleteLike = (db: Db, postId: string, userId: string) =>
  asWrite(db.delete(postLikes).where(and(eq(postLikes.postId, postId), eq(postLikes.userId, userId))));
