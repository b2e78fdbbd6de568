import { z } from 'zod';
import { allergens } from '../../rules/account/allergens';
import { categoryOf, MAX_OPTIONS, MAX_PRODUCT_IMAGES } from '../../rules/shop/catalog';
import { allergen } from '../account/children';
import { fileUrl, id, instant, optionalText, text, won } from '../common';
import { MAX_AGE_MONTHS } from './products';

export const MAX_STOCK = 10_000_000;

const price = won.min(1);
const stock = z.int().min(0).max(MAX_STOCK);
const stockChange = z.int().min(-MAX_STOCK).max(MAX_STOCK).optional();
const months = z.int().min(0).max(MAX_AGE_MONTHS).nullable();

/** An empty field is stored as null. */
const extraText = (max: number) =>
  optionalText(max)
    .nullable()
    .overwrite((value) => value || null);

const productFields = z
  .object({
    sku: extraText(64),
    title: text(120),
    titleEn: extraText(120),
    description: optionalText(5000),
    descriptionEn: extraText(5000),
    pickReason: optionalText(300),
    pickReasonEn: extraText(300),
    images: z.array(fileUrl).max(MAX_PRODUCT_IMAGES),
    category: text(40).overwrite(categoryOf),
    price,
    curated: z.boolean(),
    active: z.boolean(),
    ageMinMonths: months,
    ageMaxMonths: months,
    fromPregnancyWeek: z.int().min(0).max(42).nullable(),
    kcNumber: extraText(40),
    allergens: z.array(allergen).max(allergens.length).nullable(),
  })
  .partial();

const newOption = z.object({
  label: text(60),
  labelEn: extraText(60).optional(),
  extraPrice: won.optional(),
  stock: stock.optional(),
});

export const productInput = productFields.required({ title: true, category: true, price: true }).extend({
  stock: stock.optional().describe('Used only when there are no options'),
  options: z.array(newOption).max(MAX_OPTIONS).optional(),
});
export type ProductInput = z.output<typeof productInput>;

const optionChange = newOption.partial().extend({
  id: id.optional().describe('Left out for a new option, which alone takes `stock`'),
  stockChange,
});

export const productChange = productFields.extend({
  stockChange,
  options: z.array(optionChange).max(MAX_OPTIONS).optional().describe('An option left out is removed'),
});
export type ProductChange = z.output<typeof productChange>;

export const recallInput = z.object({
  notice: text(500).describe('What is wrong, and what buyers should do'),
});

export const dealInput = z.object({
  productId: id,
  dealPrice: price,
  startsAt: instant,
  endsAt: instant,
  perUserLimit: z.int().min(1).max(MAX_STOCK),
});
export type DealInput = z.output<typeof dealInput>;

export const dealChange = dealInput.omit({ productId: true }).partial();
export type DealChange = z.output<typeof dealChange>;
