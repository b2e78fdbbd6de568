import { z } from 'zod';
import { instant, text } from '../common';

export const paymentMethodId = text(100);

export const paymentMethod = z.object({ id: z.string(), label: z.string() });
export type PaymentMethod = z.input<typeof paymentMethod>;

/** A `failed` refund is still owed, and is retried until it is `paid`. */
export const refundStatus = z.enum(['pending', 'paid', 'failed']);

export const refund = z.object({
  id: z.string(),
  amount: z.number(),
  status: refundStatus,
  reason: z.string(),
  createdAt: instant,
  paidAt: instant.nullable(),
});
export type Refund = z.input<typeof refund>;

export const owedRefund = refund.extend({
  subjectType: z.enum(['order', 'booking']),
  subjectId: z.string(),
  attempts: z.number(),
  retryAt: instant.nullable(),
});
export type OwedRefund = z.input<typeof owedRefund>;
