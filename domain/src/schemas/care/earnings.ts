import { z } from 'zod';
import { payoutStatuses } from '../../rules/care/payouts';
import { instant, pageQuery } from '../common';
import { maskedAccount } from './applications';
import { span } from './times';

export const earningKinds = ['session', 'late_cancellation', 'refund'] as const;

/** One line of a caregiver's account. The amounts of a refund are negative. */
export const earning = span.extend({
  id: z.string(),
  bookingId: z.string(),
  kind: z.enum(earningKinds),
  price: z.number(),
  fee: z.number(),
  net: z.number(),
  status: z.enum(['pending', 'held', 'paid']),
  earnedAt: instant,
  payoutId: z.string().nullable(),
});
export type Earning = z.input<typeof earning>;

export const payout = z.object({
  id: z.string(),
  caregiverId: z.string(),
  amount: z.number(),
  status: z.enum(payoutStatuses),
  periodEnd: z.string(),
  paidAt: instant.nullable(),
  retryAt: instant.nullable(),
});
export type Payout = z.input<typeof payout>;

export const payoutDetail = payout.extend({ earnings: z.array(earning) });

export const earnings = z.object({
  pending: z.number().describe('All that is not yet paid'),
  held: z.number().describe('The part of pending that waits for a problem to be settled'),
  paid: z.number(),
  nextPayoutDate: z.string(),
  account: maskedAccount.nullable(),
  weeks: z
    .array(z.object({ weekStart: z.string(), amount: z.number() }))
    .describe('Eight, ending with this one'),
  sessions: z.array(earning).describe('The latest 20'),
  sessionsCursor: z.string().nullable().describe('Continues at /earnings/sessions'),
  payouts: z.array(payout).describe('The latest 20'),
  payoutsCursor: z.string().nullable().describe('Continues at /earnings/payouts'),
});
export type Earnings = z.input<typeof earnings>;

export const operatorPayout = payout.extend({ nickname: z.string(), attempts: z.number() });

export const payoutQuery = pageQuery.extend({ status: z.enum(payoutStatuses).optional() });
