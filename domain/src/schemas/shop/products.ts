import { z } from 'zod';
import { allergen } from '../account/children';
import { instant, optionalText, pageQuery } from '../common';

export const MAX_AGE_MONTHS = 240;

export const deal = z.object({
  id: z.string(),
  productId: z.string(),
  dealPrice: z.number(),
  startsAt: instant,
  endsAt: instant,
  perUserLimit: z.number(),
  sold: z.number().describe('Units bought or held under this deal'),
});
export type Deal = z.input<typeof deal>;

const productOption = z.object({
  id: z.string(),
  productId: z.string(),
  label: z.string(),
  labelEn: z.string().nullable(),
  extraPrice: z.number(),
  stock: z.number(),
});
export type ProductOption = z.input<typeof productOption>;

/** What `familyWarnings` and the age badge need. */
export const suitability = z.object({
  ageMinMonths: z.number().nullable(),
  ageMaxMonths: z.number().nullable(),
  allergens: z.array(allergen).nullable().describe('Null reads "not stated", never "safe"'),
});

/** Lists and details share this shape, so that a tapped product draws from what the list knew. */
export const product = suitability.extend({
  id: z.string(),
  sku: z.string().nullable(),
  title: z.string(),
  titleEn: z.string().nullable(),
  description: z.string().describe('The seller notes'),
  descriptionEn: z.string().nullable(),
  pickReason: z.string().describe('Why we picked it; may be empty'),
  pickReasonEn: z.string().nullable(),
  images: z.array(z.string()),
  category: z.string(),
  price: z.number(),
  stock: z.number().describe('Free to buy now, over all options'),
  curated: z.boolean(),
  active: z.boolean(),
  options: z.array(productOption),
  deal: deal.nullable().describe('The deal that is live'),
  nextDeal: deal.nullable().describe('The next deal to start'),
  fromPregnancyWeek: z.number().nullable().describe('Worth having from this week of pregnancy on'),
  kcNumber: z.string().nullable(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  recallNotice: z.string().nullable(),
  createdAt: instant,
});
export type Product = z.input<typeof product>;

export const listedDeal = deal.extend({ product });
export type ListedDeal = z.input<typeof listedDeal>;

export const productSorts = ['newest', 'rating', 'reviews', 'price_low', 'price_high'] as const;

const wholeNumber = (max: number) => z.coerce.number<number>().int().min(0).max(max).optional();

export const searchWords = optionalText(100).optional().describe('Any part of the title, in either language');

export const productQuery = pageQuery.extend({
  q: searchWords,
  category: optionalText(40).optional(),
  ageMonths: wholeNumber(1200),
  pregnancyWeek: wholeNumber(6000),
  minPrice: wholeNumber(2 ** 31 - 1).describe('Of the price to pay now'),
  maxPrice: wholeNumber(2 ** 31 - 1),
  inStock: z.enum(['true', 'false']).optional(),
  sort: z.enum(productSorts).default('newest'),
});
export type ProductQuery = z.output<typeof productQuery>;

export const shelf = z.object({
  childId: z.string(),
  childName: z.string(),
  reason: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('age'), months: z.number() }),
    z.object({ kind: z.literal('pregnancy'), week: z.number() }),
  ]),
  products: z.array(product),
});
export type Shelf = z.input<typeof shelf>;
