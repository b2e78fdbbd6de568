import { reviewNeedsDelivery } from '@dodam/domain/refusals/shop';
import type { PageQuery } from '@dodam/domain/schemas/common';
import type { ProductReviewInput } from '@dodam/domain/schemas/shop/reviews';
import { inGoodStanding, type Actor } from '../../core/access';
import type { Context, Reportable } from '../../core/context';
import { newId } from '../../core/ids';
import { mapPage } from '../../core/paging';
import type { Upload } from '../../models/account/uploads';
import * as repository from '../../repository/shop/reviews';
import { reviewAnswer } from '../../serializer/shop/products';
import { attachUploads, eraseUploads } from '../account/uploads';

export const reviewsOf = async (ctx: Context, actor: Actor, productId: string, query: PageQuery) =>
  mapPage(await repository.pageReviews(ctx.db, productId, actor.id, query), reviewAnswer);

export async function writeReview(ctx: Context, actor: Actor, productId: string, input: ProductReviewInput) {
  const { stage, nickname } = inGoodStanding(actor);
  const bought = await repository.lastDeliveredLine(ctx.db, actor.id, productId);
  if (!bought) throw reviewNeedsDelivery();
  const earlier = await repository.findOwnReview(ctx.db, actor.id, productId);
  const first = {
    ...bought,
    id: newId(),
    productId,
    authorId: actor.id,
    stage,
    hidden: false,
    createdAt: ctx.clock.now(),
  };
  const review = { ...(earlier ?? first), ...input, nickname };
  await ctx.db.commit(
    earlier ? repository.updateReview(earlier.id, input) : repository.insertReview(review),
    await attachUploads(ctx, actor, input.photos, {
      purpose: 'product_review',
      recordId: review.id,
      field: 'photos',
    }),
  );
  return reviewAnswer(review);
}

export async function eraseReview(ctx: Context, actor: Actor, productId: string): Promise<void> {
  const review = await repository.findOwnReview(ctx.db, actor.id, productId);
  if (!review) return;
  await ctx.db.commit(
    // A hidden review is emptied and kept, so that writing it again does not show it again.
    review.hidden
      ? repository.updateReview(review.id, { text: '', photos: [] })
      : repository.deleteReview(ctx.db, review.id),
    eraseUploads(ctx, review.photos),
  );
}

export async function mayViewReviewPhoto(ctx: Context, actor: Actor, { recordId }: Upload): Promise<boolean> {
  const review = recordId ? await repository.findReview(ctx.db, recordId) : undefined;
  return review !== undefined && (!review.hidden || actor.role === 'admin');
}

export const reportedProductReview: Reportable = async (ctx, ids) =>
  (await repository.findReviews(ctx.db, ids)).map((review) => ({
    ...review,
    images: review.photos,
    link: `/products/${review.productId}`,
    setHidden: (hidden) => repository.updateReview(review.id, { hidden }),
  }));
