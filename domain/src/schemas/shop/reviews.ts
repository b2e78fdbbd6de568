import { z } from 'zod';
import { MAX_REVIEW_PHOTOS } from '../../rules/shop/catalog';
import { stage } from '../account/users';
import { fileUrl, instant, optionalText } from '../common';

export const productReviewInput = z.object({
  rating: z.int().min(1).max(5),
  text: optionalText(1000).default(''),
  photos: z.array(fileUrl).max(MAX_REVIEW_PHOTOS).default([]),
});
export type ProductReviewInput = z.output<typeof productReviewInput>;

export const productReview = z.object({
  id: z.string(),
  productId: z.string(),
  authorId: z.string(),
  author: z.object({
    nickname: z.string().nullable().describe('Null for a former member'),
    stage: stage.nullable().describe('When the review was written'),
  }),
  rating: z.number(),
  text: z.string(),
  photos: z.array(z.string()),
  optionLabel: z.string().nullable(),
  optionLabelEn: z.string().nullable(),
  hidden: z.boolean().describe('Only its author sees a hidden review'),
  createdAt: instant,
});
export type ProductReview = z.input<typeof productReview>;
