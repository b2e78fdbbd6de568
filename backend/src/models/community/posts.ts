import type { Stage } from '@dodam/domain/schemas/account/users';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { lettersOf, pairsOf } from '../../core/database/textSearch';
import { neighborhoods } from '../account/neighborhoods';
import { userRef } from '../account/users';
import { instant } from '../columns';

// The query must spell this as the indexes do.
export const POST_TEXT = sql`title || ' ' || body_text`;

const written = () => ({
  id: uuid().primaryKey(),
  authorId: userRef(),
  hidden: boolean().notNull().default(false),
  createdAt: instant().notNull(),
  editedAt: instant(),
});

export const posts = pgTable(
  'posts',
  {
    ...written(),
    neighborhoodId: text()
      .notNull()
      .references(() => neighborhoods.id),
    stageTag: text().$type<Stage>().notNull(),
    title: text().notNull(),
    bodyHtml: text().notNull(),
    /** The body without markup, for search and excerpts. */
    bodyText: text().notNull(),
    images: text().array().notNull(),
    /** Triggers keep both counts. */
    likeCount: integer().notNull().default(0),
    commentCount: integer().notNull().default(0),
  },
  (t) => [
    index('posts_by_time').on(t.createdAt, t.id),
    index('posts_by_neighborhood').on(t.neighborhoodId, t.createdAt, t.id),
    index('posts_by_author').on(t.authorId),
    index('posts_by_text').using('gin', pairsOf(POST_TEXT)),
    index('posts_by_letter').using('gin', lettersOf(POST_TEXT)),
  ],
);
export type PostRow = typeof posts.$inferSelect;

const postRef = () =>
  uuid()
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' });

export const comments = pgTable(
  'comments',
  { ...written(), postId: postRef(), body: text().notNull() },
  (t) => [
    index('comments_by_post').on(t.postId, t.createdAt, t.id),
    index('comments_by_author').on(t.authorId),
  ],
);
export type CommentRow = typeof comments.$inferSelect;

export const postLikes = pgTable('post_likes', { postId: postRef(), userId: userRef() }, (t) => [
  primaryKey({ name: 'one_like_each', columns: [t.postId, t.userId] }),
  index('likes_by_user').on(t.userId),
]);
