import type { PageQuery } from '@dodam/domain/schemas/common';
import { and, eq, getTableColumns, not, type SQL, inArray } from 'drizzle-orm';
import { firstRow, type Db } from '../../core/database/db';
import { asWrite, insertRows, updateRow } from '../../core/database/writes';
import { byCreation, pageOf } from '../../core/paging';
import { users } from '../../models/account/users';
import { comments, type CommentRow } from '../../models/community/posts';
import { notBlocked } from '../account/blocks';
import { authorColumns, type Author } from './posts';

export type AuthoredComment = CommentRow & { author: Author };

const selectComments = (db: Db, where: SQL | undefined) =>
  db
    .select({ ...getTableColumns(comments), author: authorColumns })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(where);

export const findComment = (db: Db, id: string) => firstRow(selectComments(db, eq(comments.id, id)));

export const findComments = (db: Db, ids: string[]) => selectComments(db, inArray(comments.id, ids));

export const pageComments = (db: Db, viewerId: string, postId: string, query: PageQuery) =>
  pageOf<AuthoredComment>(query, byCreation(comments, 'asc'), ({ after, order, limit }) =>
    selectComments(
      db,
      and(eq(comments.postId, postId), not(comments.hidden), notBlocked(viewerId, comments.authorId), after),
    )
      .orderBy(...order)
      .limit(limit),
  );

export const insertComment = (row: CommentRow) => insertRows(comments, [row]);

export const changeComment = (expected: Partial<CommentRow> & { id: string }, changes: Partial<CommentRow>) =>
  updateRow(comments, expected, changes);

export const deleteComment = (db: Db, id: string) => asWrite(db.delete(comments).where(eq(comments.id, id)));
