import { sql, type SQL } from 'drizzle-orm';
import type { Invariant } from '../audit';
import { ledgerDiffers } from '../money/invariants';

const isOpen = sql`status in ('requested', 'accepted', 'in_progress')`;

/** Rows that start before an earlier row of the same owner has ended. */
const overlapping = (owner: SQL, rows: SQL) => sql`
  select id from (
    select id, start_at, max(end_at) over (
      partition by ${owner} order by start_at, id rows between unbounded preceding and 1 preceding) as free_from
    from (${rows}) booked
  ) ordered where start_at < free_from`;

/** Credits less debits of the accounts that match, for each subject or each account. */
const balances = (key: 'subject_id' | 'account', pattern: string) => sql`
  select ${sql.raw(key)} as key, sum(amount) as balance from (
    select subject_id, credit as account, amount from ledger where credit like ${pattern}
    union all select subject_id, debit, -amount from ledger where debit like ${pattern}
  ) sides group by 1`;

export const careInvariants: Invariant[] = [
  {
    broken: 'A caregiver is in two places at once in the booking',
    offenders: overlapping(
      sql`caregiver_id`,
      sql`select * from bookings where status in ('accepted', 'in_progress')`,
    ),
  },
  {
    broken: 'A child is in two places at once in the booking',
    offenders: overlapping(
      sql`child_id`,
      sql`select bookings.*, child_id from bookings join booked_children on booking_id = id where status in ('accepted', 'in_progress')`,
    ),
  },
  {
    broken: 'The claim on the time or the children does not match the state of the booking',
    offenders: sql`
      select distinct id from bookings left join booked_children on booking_id = id
      where bookings.claimed <> (${isOpen} and payment_state <> 'none') or booked_children.claimed <> bookings.claimed`,
  },
  {
    broken: 'More than one request was accepted in the group',
    offenders: sql`select group_id as id from bookings where group_id is not null group by 1 having count(accepted_at) > 1`,
  },
  {
    broken: 'Nothing will ever move on the booking',
    offenders: sql`select id from bookings where ${isOpen} and wake_at is null and not problem_open`,
  },
  {
    broken: 'The open problems do not match the booking',
    offenders: sql`
      select id from bookings
      left join (select distinct booking_id from booking_problems where settled_at is null) problems on booking_id = id
      where problem_open <> (booking_id is not null)`,
  },
  {
    broken: 'The charge does not match the booking',
    offenders: sql`
      select bookings.id from bookings
      left join charges on subject_id = bookings.id and charges.status in ('open', 'approved')
      where coalesce(charges.status, 'none') <> case payment_state when 'paid' then 'approved' when 'charging' then 'open' else 'none' end
        or charges.amount <> price or coalesce(charges.refunded, 0) <> bookings.refunded
        or (accepted_at is not null and payment_state <> 'paid')`,
  },
  {
    broken: 'The charge is not the refunds, the fee, the earning and what is still held, in the booking',
    offenders: sql`
      select id from (
        select bookings.id, coalesce(earned, 0) as earned, coalesce(earned_fee, 0) as earned_fee, ${isOpen} as open,
          coalesce(held.balance, 0) as held, coalesce(fees.balance, 0) as fees,
          case when payment_state = 'paid' then price - refunded else 0 end as kept
        from bookings
        left join (select booking_id, sum(fee + net) as earned, sum(fee) as earned_fee from earnings group by 1) lines on booking_id = id
        left join (${balances('subject_id', 'care_held')}) held on held.key = id
        left join (${balances('subject_id', 'fees')}) fees on fees.key = id
      ) books where kept <> held + earned or fees <> earned_fee or (case when open then earned else held end) <> 0`,
  },
  {
    broken: 'The earnings do not add up to the payout',
    offenders: sql`
      select payouts.id from payouts left join earnings on payout_id = payouts.id group by payouts.id
      having amount <> coalesce(sum(net), 0) or bool_or(earnings.caregiver_id <> payouts.caregiver_id)`,
  },
  {
    broken: 'The ledger differs from the payout',
    offenders: ledgerDiffers(
      'payout',
      sql`select id as subject_id, amount from payouts where status = 'paid'`,
    ),
  },
  {
    broken: 'The ledger differs from the unpaid earnings in the account',
    offenders: sql`
      select key as id from (${balances('account', 'owed:%')}) owed full join (
        select 'owed:' || earnings.caregiver_id as key, sum(net) as unpaid
        from earnings left join payouts on payouts.id = payout_id where status is distinct from 'paid' group by 1
      ) lines using (key) where coalesce(balance, 0) <> coalesce(unpaid, 0)`,
  },
  {
    broken: 'The rating or the count of sessions differs from a recount for the caregiver',
    offenders: sql`
      select id from caregivers
      left join (select caregiver_id as id, sum(rating) as stars, count(*) as reviews from care_reviews where not hidden group by 1) rated using (id)
      left join (select caregiver_id as id, count(*) as sessions from bookings where status = 'completed' group by 1) worked using (id)
      where (rating_sum, rating_count, session_count) <> (coalesce(stars, 0), coalesce(reviews, 0), coalesce(sessions, 0))`,
  },
];
