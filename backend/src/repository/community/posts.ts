import type { FeedQuery } from '@dodam/domain/schemas/community/posts';
import { and, eq, getTableColumns, not, sql, type SQL, inArray } from 'drizzle-orm';
import { firstRow, type Db } from '../../core/database/db';
import { asWrite, insertRows, updateRow } from '../../core/database/writes';
import { mayContain } from '../../core/database/textSearch';
import { byCreation, pageOf } from '../../core/paging';
import { neighborhoods } from '../../models/account/neighborhoods';
import { users, type UserRow } from '../../models/account/users';
import { POST_TEXT, postLikes, posts, type PostRow } from '../../models/community/posts';
import { notBlocked } from '../account/blocks';
import { hasText } from '../hasText';

export const authorColumns = { nickname: users.nickname, stage: users.stage, deletedAt: users.deletedAt };
export type Author = Pick<UserRow, keyof typeof authorColumns>;

export interface ShownPost extends PostRow {
  author: Author;
  neighborhood: { name: string; nameEn: string };
  liked: boolean;
}

/** The one access rule of a post, which its comments and photos follow. */
const shownTo = (viewerId: string) => and(not(posts.hidden), notBlocked(viewerId, posts.authorId));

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
    .where(and(shownTo(viewerId), where));

export const findShownPost = (db: Db, viewerId: string, id: string) =>
  firstRow(selectShown(db, viewerId, eq(posts.id, id)));

export const findPost = (db: Db, id: string) => firstRow(db.select().from(posts).where(eq(posts.id, id)));

export const findPosts = (db: Db, ids: string[]) => db.select().from(posts).where(inArray(posts.id, ids));

const SKIMMED = 300;

/**
 * The newest posts in scope with all the words. Common words fill a page from the latest few posts, and only
 * rarer ones, which have few entries, go to the index.
 */
function newestWith(words: string[], scope: SQL | undefined, viewerId: string, limit: number): SQL {
  const newestFirst = sql`order by created_at desc, id desc`;
  const matching = and(shownTo(viewerId), ...words.map((word) => hasText(POST_TEXT, word)));
  const among = (where: SQL | undefined, end: SQL) => sql`array(
    select id from (select * from posts where ${where ?? sql`true`} ${newestFirst} ${end}) posts
    where ${matching} ${newestFirst} limit ${limit})`;
  const indexed = and(scope, ...words.map((word) => mayContain(POST_TEXT, word)));
  return sql`posts.id = any((
    select case when cardinality(ids) = ${limit} then ids else ${among(indexed, sql`offset 0`)} end
    from (select ${among(scope, sql`limit ${SKIMMED}`)} as ids offset 0) skimmed)::uuid[])`;
}

export const pagePosts = (db: Db, viewerId: string, query: FeedQuery & { neighborhoodId?: string }) =>
  pageOf<ShownPost>(query, byCreation(posts, 'desc'), ({ after, order, limit }) => {
    const scope = and(
      query.neighborhoodId ? eq(posts.neighborhoodId, query.neighborhoodId) : undefined,
      query.stage && eq(posts.stageTag, query.stage),
      after,
    );
    const words = query.q?.match(/\S+/g);
    return selectShown(db, viewerId, words ? newestWith(words, scope, viewerId, limit) : scope)
      .orderBy(...order)
      .limit(limit);
  });

export const insertPost = (row: typeof posts.$inferInsert) => insertRows(posts, [row]);

export const changePost = (expected: Partial<PostRow> & { id: string }, changes: Partial<PostRow>) =>
  updateRow(posts, expected, changes);

export const deletePost = (db: Db, id: string) => asWrite(db.delete(posts).where(eq(posts.id, id)));

export const insertLike = (postId: string, userId: string) =>
  insertRows(postLikes, [{ postId, userId }], { skipExisting: true });

export const deleteLike = (db: Db, postId: string, userId: string) =>
  asWrite(db.delete(postLikes).where(and(eq(postLikes.postId, postId), eq(postLikes.userId, userId))));
