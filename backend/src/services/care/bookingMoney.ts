import { isActive } from '@dodam/domain/rules/care/bookingMoves';
import { feeOf } from '@dodam/domain/rules/care/prices';
import type { Context } from '../../core/context';
import type { Writes } from '../../core/database/writes';
import { newId } from '../../core/ids';
import type { BookingRow } from '../../models/care/bookings';
import type { EarningRow } from '../../models/care/earnings';
import type { Account } from '../../models/money/ledger';
import { insertEarning, setPayableFrom } from '../../repository/care/earnings';
import { findLiveCharge } from '../../repository/money/charges';
import { post } from '../money/ledger';
import { oweRefund } from '../money/refunds';

export const owedTo = (caregiverId: string): Account => `owed:${caregiverId}`;

/** What is shared between the caregiver and the platform. Until a booking closes, its money is only held. */
const shared = (booking: BookingRow) =>
  booking.acceptedAt && !isActive(booking) ? booking.price - booking.refunded : 0;

function earningBetween(before: BookingRow, after: BookingRow, now: Date): EarningRow {
  const price = shared(after) - shared(before);
  const fee = feeOf(shared(after)) - feeOf(shared(before));
  const earnedAt = (isActive(before) && after.closedAt) || now;
  const { id: bookingId, caregiverId, startAt, endAt } = after;
  return {
    id: newId(),
    bookingId,
    caregiverId,
    startAt,
    endAt,
    kind: price < 0 ? 'refund' : after.status === 'completed' ? 'session' : 'late_cancellation',
    price,
    fee,
    net: price - fee,
    earnedAt,
    payableFrom: after.problemOpen ? null : earnedAt,
    payoutId: null,
  };
}

/** The refund, the earning and the ledger entries that follow from a change to a booking. */
export async function moneyBetween(
  ctx: Context,
  before: BookingRow,
  after: BookingRow,
  reason: string,
): Promise<Writes> {
  const now = ctx.clock.now();
  const earning = earningBetween(before, after, now);
  const shares = [
    { account: 'fees' as const, amount: Math.abs(earning.fee) },
    { account: owedTo(after.caregiverId), amount: Math.abs(earning.net) },
  ];
  const amount = after.refunded - before.refunded;
  const charge = amount > 0 && (await findLiveCharge(ctx.db, after.id));
  if (charge === undefined) throw new Error('A booking that was never charged cannot be refunded');
  return [
    // Judged by the booking as it was read, so that a refund made since then is a lost race and not a refusal.
    charge &&
      oweRefund(
        ctx,
        { ...charge, refunded: before.refunded },
        { amount, reason, from: earning.price < 0 ? shares : undefined },
      ),
    before.problemOpen !== after.problemOpen &&
      setPayableFrom(ctx.db, after.id, after.problemOpen ? null : now),
    earning.price !== 0 && insertEarning(earning),
    earning.price > 0 &&
      post(
        ctx,
        after.id,
        shares.map((share) => ({
          debit: 'care_held',
          credit: share.account,
          amount: share.amount,
          kind: 'earning',
        })),
      ),
  ];
}
