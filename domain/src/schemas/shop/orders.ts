import { z } from 'zod';
import { MAX_CART_LINES, MAX_DELIVERY_NOTE } from '../../rules/shop/checkout';
import { orderEndings, orderStatuses, paymentStates } from '../../rules/shop/orders';
import { MAX_RETURN_PHOTOS, returnStatuses } from '../../rules/shop/returns';
import { addressSnapshot } from '../account/addresses';
import { fileUrl, id, instant, optionalText, text, timelineEntry } from '../common';
import { refund } from '../money/payments';
import { lineBase, qty, selection, totals } from './cart';

export const orderInput = selection.safeExtend({
  addressId: id,
  expectedTotal: z.int().min(0).describe('The total that the person saw'),
  note: optionalText(MAX_DELIVERY_NOTE).default('').describe('For the courier'),
});
export type OrderInput = z.output<typeof orderInput>;

export const shipmentInput = z.object({ carrier: text(40), trackingNumber: text(60) });

export const returnInput = z.object({
  lines: z
    .array(z.object({ lineId: id, qty }))
    .min(1)
    .max(MAX_CART_LINES),
  reason: text(500),
  fault: z.boolean().default(false).describe('The goods are faulty or wrong, which allows 3 months'),
  photos: z.array(fileUrl).max(MAX_RETURN_PHOTOS).default([]),
});
export type ReturnInput = z.output<typeof returnInput>;

const orderLine = lineBase.extend({
  orderId: z.string(),
  dealId: z.string().nullable(),
  recallNotice: z.string().nullable(),
  reviewed: z.boolean().describe('The buyer has reviewed this product'),
});
export type OrderLine = z.input<typeof orderLine>;

const orderReturn = z.object({
  id: z.string(),
  orderId: z.string(),
  status: z.enum(returnStatuses),
  lines: z.array(z.object({ lineId: z.string(), qty: z.number() })),
  reason: z.string(),
  fault: z.boolean(),
  photos: z.array(z.string()),
  amount: z.number().nullable().describe('What was refunded, once approved'),
  restocked: z.boolean(),
  decisionNote: z.string().nullable(),
  createdAt: instant,
  decidedAt: instant.nullable(),
});
export type OrderReturn = z.input<typeof orderReturn>;

export const order = totals.extend({
  id: z.string(),
  number: z.string(),
  userId: z.string(),
  status: z.enum(orderStatuses),
  paymentState: z.enum(paymentStates),
  paymentRef: z.string().nullable(),
  endedBecause: z.enum(orderEndings).nullable(),
  addressSnapshot,
  note: z.string(),
  carrier: z.string().nullable(),
  trackingNumber: z.string().nullable(),
  createdAt: instant,
  holdEndsAt: instant,
  paidAt: instant.nullable(),
  shippedAt: instant.nullable(),
  deliveredAt: instant.nullable(),
  lines: z.array(orderLine),
  timeline: z.array(
    timelineEntry.extend({
      amount: z.number().nullable().describe('Paid, or refunded in all, by this step'),
    }),
  ),
  refunds: z.array(refund),
  returns: z.array(orderReturn),
});
export type Order = z.input<typeof order>;

export const returnWithOrder = orderReturn.extend({ order });
export type ReturnWithOrder = z.input<typeof returnWithOrder>;
