import { cancellationRefundsAll, nothingToRefund } from '@dodam/domain/refusals/care';
import { found, invalidState } from '@dodam/domain/refusals/common';
import { refundTooLarge } from '@dodam/domain/refusals/money';
import { refundOnCancel } from '@dodam/domain/rules/care/prices';
import type { operatorMoneyInput } from '@dodam/domain/schemas/care/bookings';
import type { z } from 'zod';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import type { BookingRow } from '../../models/care/bookings';
import { peopleOf, settleProblems } from '../../repository/care/bookingDetails';
import { findBooking } from '../../repository/care/bookings';
import { logOperator } from '../account/operatorLog';
import { moveBooking } from './bookingMoves';

type Decision = z.output<typeof operatorMoneyInput>;

const by = 'operator';

export const anyBooking = async (ctx: Context, id: string) => found(await findBooking(ctx.db, id));

export async function contactsOf(ctx: Context, operator: Actor, id: string) {
  const { parent, caregiver } = found((await peopleOf(ctx.db, [id]))[0]);
  await logOperator(ctx, operator, 'view booking_contacts', id);
  return { parent: parent.authId ?? '', caregiver: caregiver.phone ?? caregiver.authId ?? '' };
}

function refundedWith(booking: BookingRow, amount: number): number {
  const left = booking.price - booking.refunded;
  if (amount > left) throw refundTooLarge(left);
  return booking.refunded + amount;
}

export async function cancelAsOperator(ctx: Context, id: string, { reason, amount }: Decision) {
  const booking = await anyBooking(ctx, id);
  if (booking.status === 'cancelled') return booking;
  const refund = refundOnCancel(booking, by, ctx.clock.now());
  if (refund !== (amount ?? refund)) throw cancellationRefundsAll();
  return moveBooking(ctx, booking, {
    name: 'operatorCancel',
    by,
    note: reason,
    set: { endReason: 'operator_cancelled', refunded: refundedWith(booking, refund), problemOpen: false },
    also: settleProblems(ctx.db, id, reason, ctx.clock.now()),
  });
}

export async function refundAsOperator(ctx: Context, id: string, { reason, amount }: Decision) {
  const booking = await anyBooking(ctx, id);
  const left = booking.acceptedAt ? booking.price - booking.refunded : 0;
  if (left === 0) throw nothingToRefund();
  return moveBooking(ctx, booking, {
    name: 'refund',
    by,
    note: reason,
    set: { refunded: refundedWith(booking, amount ?? left) },
  });
}

export async function settleAsOperator(ctx: Context, id: string, { reason, amount = 0 }: Decision) {
  const booking = await anyBooking(ctx, id);
  if (!booking.problemOpen) throw invalidState();
  return moveBooking(ctx, booking, {
    name: booking.status === 'accepted' && booking.escalatedAt ? 'operatorComplete' : 'settle',
    by,
    note: reason,
    set: { problemOpen: false, refunded: refundedWith(booking, amount) },
    also: settleProblems(ctx.db, id, reason, ctx.clock.now()),
  });
}
