import { sql } from 'drizzle-orm';
import { bigint, check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

const amount = () => bigint({ mode: 'number' }).notNull();

/** One attempt to take money. Its id is the processor's key. */
export const charges = pgTable(
  'charges',
  {
    id: uuid().primaryKey(),
    subjectType: text().$type<'order' | 'booking'>().notNull(),
    subjectId: uuid().notNull(),
    userId: uuid().notNull(),
    method: text().notNull(),
    amount: amount(),
    /** The sum of its refunds, paid or still owed. */
    refunded: amount().default(0),
    status: text().$type<'open' | 'approved' | 'declined' | 'voided'>().notNull(),
    ref: text(),
    /** When a sweep next asks the processor about an open attempt. */
    checkAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    uniqueIndex('one_live_charge')
      .on(t.subjectId)
      .where(sql`${t.status} in ('open', 'approved')`),
    index('charges_by_user').on(t.userId),
    index('charges_to_check')
      .on(t.checkAt)
      .where(sql`${t.status} = 'open'`),
    check('refunds_within_charge', sql`${t.refunded} between 0 and ${t.amount}`),
  ],
);
export type Charge = typeof charges.$inferSelect;

export const refunds = pgTable(
  'refunds',
  {
    id: uuid().primaryKey(),
    chargeId: uuid()
      .notNull()
      .references(() => charges.id),
    subjectType: text().$type<Charge['subjectType']>().notNull(),
    subjectId: uuid().notNull(),
    userId: uuid().notNull(),
    amount: amount(),
    reason: text().notNull(),
    status: text().$type<'pending' | 'paid'>().notNull(),
    /** Part of the processor's key. It rises only on a definite refusal, so a retry can never pay twice. */
    attempt: integer().notNull(),
    failures: integer().notNull(),
    retryAt: instant(),
    createdAt: instant().notNull(),
    paidAt: instant(),
  },
  (t) => [
    index('refunds_by_user').on(t.userId),
    index('refunds_by_subject').on(t.subjectId),
    index('refunds_owed')
      .on(t.retryAt)
      .where(sql`${t.status} = 'pending'`),
    check('refund_is_positive', sql`${t.amount} > 0`),
  ],
);
export type RefundRow = typeof refunds.$inferSelect;

/** The demo processor's own books: money in is positive. Production never writes here. */
export const testBooks = pgTable('test_books', {
  key: text().primaryKey(),
  status: text().$type<'approved' | 'declined' | 'voided'>().notNull(),
  amount: amount(),
});
