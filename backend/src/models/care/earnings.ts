import type { PayoutStatus } from '@dodam/domain/rules/care/payouts';
import type { Earning } from '@dodam/domain/schemas/care/earnings';
import { sql } from 'drizzle-orm';
import { check, date, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { bookingRef, spanColumns } from './bookings';
import { caregiverRef } from './caregivers';

export const payouts = pgTable(
  'payouts',
  {
    id: uuid().primaryKey(),
    version: integer().notNull().default(0),
    caregiverId: caregiverRef(),
    amount: integer().notNull(),
    status: text().$type<PayoutStatus>().notNull(),
    periodEnd: date().notNull(),
    /** Times that the processor refused it. Part of its key, so a retry after a lost answer cannot pay twice. */
    refusals: integer().notNull().default(0),
    attempts: integer().notNull().default(0),
    retryAt: instant(),
    paidAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [
    uniqueIndex('one_payout_a_week').on(t.caregiverId, t.periodEnd),
    index('payouts_by_time').on(t.createdAt, t.id),
    index('payouts_by_status').on(t.status, t.createdAt, t.id),
    index('payouts_to_send')
      .on(t.retryAt)
      .where(sql`${t.retryAt} is not null`),
    check('payout_is_positive', sql`${t.amount} > 0`),
  ],
);
export type PayoutRow = typeof payouts.$inferSelect;

export const earnings = pgTable(
  'earnings',
  {
    id: uuid().primaryKey(),
    caregiverId: caregiverRef(),
    bookingId: bookingRef(),
    ...spanColumns(),
    kind: text().$type<Earning['kind']>().notNull(),
    price: integer().notNull(),
    fee: integer().notNull(),
    net: integer().notNull(),
    earnedAt: instant().notNull(),
    /** It joins the payout of this instant's week. Null while a problem holds it. */
    payableFrom: instant(),
    payoutId: uuid().references(() => payouts.id),
  },
  (t) => [
    index('earnings_by_caregiver').on(t.caregiverId, t.earnedAt, t.id),
    index('earnings_by_booking').on(t.bookingId),
    index('earnings_by_payout').on(t.payoutId),
    index('earnings_to_pay')
      .on(t.payableFrom)
      .where(sql`${t.payoutId} is null`),
    uniqueIndex('earned_once')
      .on(t.bookingId)
      .where(sql`${t.kind} <> 'refund'`),
  ],
);
export type EarningRow = typeof earnings.$inferSelect;
