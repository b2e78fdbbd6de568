import { ratingAverage } from '@dodam/domain/rules/shop/catalog';
import { liveDeal, sumOf } from '@dodam/domain/rules/shop/prices';
import { extend } from '../../core/extend';
import type { FullProduct } from '../../repository/shop/products';
import type { AuthoredReview } from '../../repository/shop/reviews';

/** The plain variant of a product without options shares the product's id, and is no option. */
export const optionIdOf = (line: { variantId: string; productId: string }): string | null =>
  line.variantId === line.productId ? null : line.variantId;

export const productAnswer = (product: FullProduct, now: Date) =>
  extend(product, {
    stock: sumOf(product.variants, (variant) => variant.stock),
    options: product.variants.flatMap(({ label, ...option }) => (label === null ? [] : { ...option, label })),
    deal: liveDeal(product.deals, now),
    nextDeal: product.deals.find((deal) => deal.startsAt > now) ?? null,
    ratingAvg: ratingAverage(product.ratingSum, product.ratingCount),
  });

export const reviewAnswer = (review: AuthoredReview) => ({
  ...review,
  author: { nickname: review.nickname, stage: review.stage },
});
