import { sql, type SQL } from 'drizzle-orm';
import type { Invariant } from '../audit';

/** The subjects for which the ledger's entries of one kind do not add up to `expected` (subject_id, amount). */
export const ledgerDiffers = (kind: string, expected: SQL): SQL => sql`
  select subject_id as id from (
    select subject_id, amount from ledger where kind = ${kind}
    union all select subject_id, -amount from (${expected}) expected
  ) sides group by subject_id having sum(amount) <> 0`;

export const moneyInvariants: Invariant[] = [
  {
    broken: 'The ledger differs from the approved charge of',
    offenders: ledgerDiffers('charge', sql`select subject_id, amount from charges where status = 'approved'`),
  },
  {
    broken: 'The ledger differs from the refunds owed on',
    offenders: ledgerDiffers('refund_owed', sql`select subject_id, amount from refunds`),
  },
  {
    broken: 'The ledger differs from the refunds paid on',
    offenders: ledgerDiffers(
      'refund_paid',
      sql`select subject_id, amount from refunds where status = 'paid'`,
    ),
  },
  {
    broken: 'Refunds do not add up, or have no approved charge, on the charge',
    offenders: sql`
      select charges.id from charges left join refunds on refunds.charge_id = charges.id group by charges.id
      having charges.refunded <> coalesce(sum(refunds.amount), 0) or (charges.refunded > 0 and charges.status <> 'approved')`,
  },
];
