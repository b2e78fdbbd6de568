import { z } from 'zod';
import { instant, text } from '../common';

export const paymentMethodId = text(100);

export const paymentMethod = z.object({ id: z.string(), label: z.string() });
export type PaymentMethod = z.input<typeof paymentMethod>;

export const refund = z.object({
  id: z.string(),
  amount: z.number(),
  status: z
    .enum(['pending', 'paid'])
    .describe('Pending until the processor confirms it, through any retries'),
  reason: z.string().describe('A code. What the operator typed is in the timeline'),
  createdAt: instant,
  paidAt: instant.nullable(),
});

export const owedRefund = refund.extend({
  subjectType: z.enum(['order', 'booking']),
  subjectId: z.string(),
  failures: z.number().describe('Above 0 when the processor refused it or did not answer'),
  retryAt: instant.nullable(),
});
export type OwedRefund = z.input<typeof owedRefund>;
