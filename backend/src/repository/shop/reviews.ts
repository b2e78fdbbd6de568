import type { PageQuery } from '@dodam/domain/schemas/common';
import { and, desc, eq, getTableColumns, isNotNull, not, sql, type SQL, inArray } from 'drizzle-orm';
import { firstRow, type Db } from '../../core/database/db';
import { asWrite, insertRows, updateRow } from '../../core/database/writes';
import { byCreation, pageOf } from '../../core/paging';
import { users } from '../../models/account/users';
import { productReviews as reviews, type ProductReviewRow } from '../../models/shop/interests';
import { orderLines, orders } from '../../models/shop/orders';
import { notBlocked } from '../account/blocks';

export type AuthoredReview = ProductReviewRow & { nickname: string | null };

const selectReviews = (db: Db, where: SQL | undefined) =>
  db
    .select({
      ...getTableColumns(reviews),
      nickname: sql<string | null>`case when users.deleted_at is null then users.nickname end`,
    })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.authorId))
    .where(where);

export const findReview = (db: Db, id: string) => firstRow(selectReviews(db, eq(reviews.id, id)));

export const findReviews = (db: Db, ids: string[]) => selectReviews(db, inArray(reviews.id, ids));

export const findOwnReview = (db: Db, authorId: string, productId: string) =>
  firstRow(selectReviews(db, and(eq(reviews.authorId, authorId), eq(reviews.productId, productId))));

export const pageReviews = (db: Db, productId: string, viewerId: string, query: PageQuery) =>
  pageOf<AuthoredReview>(query, byCreation(reviews, 'desc'), ({ after, order, limit }) =>
    selectReviews(
      db,
      and(
        eq(reviews.productId, productId),
        not(reviews.hidden),
        notBlocked(viewerId, reviews.authorId),
        after,
      ),
    )
      .orderBy(...order)
      .limit(limit),
  );

export const lastDeliveredLine = (db: Db, userId: string, productId: string) =>
  firstRow(
    db
      .select({ optionLabel: orderLines.optionLabel, optionLabelEn: orderLines.optionLabelEn })
      .from(orderLines)
      .innerJoin(orders, eq(orders.id, orderLines.orderId))
      .where(
        and(
          eq(orderLines.userId, userId),
          eq(orderLines.productId, productId),
          isNotNull(orders.deliveredAt),
        ),
      )
      .orderBy(desc(orderLines.id))
      .limit(1),
  );

export const insertReview = (row: ProductReviewRow) => insertRows(reviews, [row]);

export const updateReview = (id: string, changes: Partial<ProductReviewRow>) =>
  updateRow(reviews, { id }, changes);

export const deleteReview = (db: Db, id: string) => asWrite(db.delete(reviews).where(eq(reviews.id, id)));
