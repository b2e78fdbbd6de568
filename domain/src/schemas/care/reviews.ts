import { z } from 'zod';
import { stage } from '../account/users';
import { id, instant, optionalText } from '../common';

export const reviewInput = z.object({
  bookingId: id,
  rating: z.int().min(1).max(5),
  text: optionalText(1000).default(''),
});

/** Others see the author's stage, and nothing that names the family. */
export const publicReview = z.object({
  id: z.string(),
  rating: z.number(),
  text: z.string(),
  authorStage: stage.nullable(),
  createdAt: instant,
});
export type PublicReview = z.input<typeof publicReview>;

export const review = publicReview.extend({ bookingId: z.string(), authorId: z.string() });
