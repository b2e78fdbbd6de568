import { sql } from 'drizzle-orm';
import { bigint, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

/** `owed:` is followed by a caregiver's id. */
export type Account = 'processor' | 'sales' | 'care_held' | 'fees' | 'refunds_owed' | `owed:${string}`;

/** Append-only. Each row is both sides of an entry, so the books cannot fail to balance. */
export const ledger = pgTable(
  'ledger',
  {
    id: uuid().primaryKey(),
    debit: text().$type<Account>().notNull(),
    credit: text().$type<Account>().notNull(),
    amount: bigint({ mode: 'number' }).notNull(),
    /** `charge`, `refund_owed`, `refund_paid`, or an area's own word. */
    kind: text().notNull(),
    /** The order, booking or payout. */
    subjectId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index('ledger_by_subject').on(t.subjectId),
    index('ledger_by_time').on(t.createdAt),
    check('entry_moves_money', sql`${t.amount} > 0 and ${t.debit} <> ${t.credit}`),
  ],
);
