import { z } from 'zod';
import { id } from '../common';
import { productReview } from './reviews';

/** The part of a product's page that differs by person. */
export const productStanding = z.object({
  productId: z.string(),
  saved: z.boolean(),
  restockAlerts: z.array(z.string().nullable()).describe('Option ids; null is the product as a whole'),
  dealAllowance: z.number().nullable().describe('How many more I may buy under the live deal'),
  nearbyFamilies: z.number().nullable().describe('Buyers in and around my neighborhood; null below five'),
  canReview: z.boolean(),
  review: productReview.nullable().describe('My own'),
});
export type ProductStanding = z.input<typeof productStanding>;

export const restockTarget = z.object({ optionId: id.nullish() });

export const dealReminders = z.object({ dealIds: z.array(z.string()) });
