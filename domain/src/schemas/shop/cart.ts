import { z } from 'zod';
import { lineProblems, MAX_CART_LINES, MAX_QTY } from '../../rules/shop/checkout';
import { id, instant } from '../common';
import { says } from '../issues';
import { suitability } from './products';

export const qty = z.int().min(1).max(MAX_QTY);

export const choice = z.object({ productId: id, optionId: id.nullable().default(null), qty });
export type Choice = z.output<typeof choice>;

/** What a line of a cart, a quote or an order says of its goods. */
export const lineBase = z.object({
  id: z.string(),
  productId: z.string(),
  optionId: z.string().nullable(),
  title: z.string(),
  titleEn: z.string().nullable(),
  optionLabel: z.string().nullable(),
  optionLabelEn: z.string().nullable(),
  image: z.string().nullable(),
  qty: z.number(),
  unitPrice: z.number(),
  listPrice: z.number().describe('The unit price without a deal'),
});

const cartLine = lineBase.extend({
  ...suitability.shape,
  problem: z.enum(lineProblems).nullable(),
  available: z.number().describe("Units that this person could order, counting their own unpaid order's"),
  deal: z
    .object({
      id: z.string(),
      endsAt: instant,
      perUserLimit: z.number(),
      allowance: z.number().describe('How many more this person may buy; a hint until checkout'),
    })
    .nullable(),
  restockAlert: z.boolean(),
});
export type CartLine = z.input<typeof cartLine>;

export const totals = z.object({
  subtotal: z.number(),
  shipping: z.number(),
  total: z.number(),
  savings: z.number(),
});

const unpaidOrder = z.object({ id: z.string(), total: z.number(), holdEndsAt: instant });

export const cart = totals.extend({
  lines: z.array(cartLine),
  unpaidOrder: unpaidOrder.nullable().describe('An order that can still be paid'),
});
export type Cart = z.input<typeof cart>;

export const quote = cart.extend({
  reusesOrder: z.boolean().describe('These are the lines of `unpaidOrder`, so its prices are shown'),
});

/** The whole cart, some of it (`itemIds`), or goods bought past it (`lines`). */
export const selection = z
  .object({
    itemIds: z.array(id).min(1).max(MAX_CART_LINES).optional(),
    lines: z.array(choice).min(1).max(MAX_CART_LINES).optional(),
  })
  .refine(
    ({ itemIds, lines }) => !(itemIds && lines),
    says({ en: 'Send either itemIds or lines.', ko: 'itemIds와 lines 중 하나만 보내 주세요.' }, 'lines'),
  );
export type Selection = z.output<typeof selection>;
