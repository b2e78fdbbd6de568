import { refundChanged } from '@dodam/domain/refusals/care';
import { autoCompletesAt, bookingMoves, type BookingSide } from '@dodam/domain/rules/care/bookingMoves';
import { refundOnCancel } from '@dodam/domain/rules/care/prices';
import { assertMove } from '@dodam/domain/rules/moves';
import { isBefore } from '@dodam/domain/rules/time';
import type { cancelInput } from '@dodam/domain/schemas/care/bookings';
import type { reviewInput } from '@dodam/domain/schemas/care/reviews';
import type { z } from 'zod';
import { inGoodStanding, type Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { newId } from '../../core/ids';
import type { BookingRow } from '../../models/care/bookings';
import { tallyRating } from '../../repository/care/caregivers';
import { insertCareReview } from '../../repository/care/sessions';
import { moveBooking, ownBooking } from './bookingMoves';
import { autoComplete } from './timers';

// Each of these acts once: repeated by the same side, it answers with the booking as it is.

function cancellation(booking: BookingRow, side: BookingSide) {
  if (booking.status === 'requested') return { name: 'withdraw', endReason: 'withdrawn' } as const;
  return { name: `${side}Cancel`, endReason: `${side}_cancelled` } as const;
}

export async function cancel(ctx: Context, actor: Actor, id: string, input: z.output<typeof cancelInput>) {
  const { booking, side } = await ownBooking(ctx, actor, id);
  if (booking.status === 'cancelled') return booking;
  const { name, endReason } = cancellation(booking, side);
  const now = ctx.clock.now();
  assertMove(bookingMoves(booking)[name], booking, side, now);
  const refund = refundOnCancel(booking, side, now);
  if (refund !== (input.expectedRefund ?? refund)) throw refundChanged(refund);
  return moveBooking(ctx, booking, {
    name,
    by: side,
    note: input.reason,
    set: { endReason, refunded: booking.refunded + refund },
  });
}

export async function start(ctx: Context, actor: Actor, id: string) {
  const { booking, side } = await ownBooking(ctx, actor, id);
  if (side === 'caregiver' && booking.status === 'in_progress') return booking;
  return moveBooking(ctx, booking, { name: 'start', by: side, set: { startedAt: ctx.clock.now() } });
}

export async function complete(ctx: Context, actor: Actor, id: string) {
  const { booking, side } = await ownBooking(ctx, actor, id);
  if (side === 'caregiver' && booking.status === 'completed') return booking;
  if (booking.status === 'in_progress' && !isBefore(ctx.clock.now(), autoCompletesAt(booking)))
    return autoComplete(ctx, booking);
  return moveBooking(ctx, booking, { name: 'complete', by: side });
}

export async function confirm(ctx: Context, actor: Actor, id: string) {
  const { booking, side } = await ownBooking(ctx, actor, id);
  if (side === 'parent' && booking.status === 'completed') return booking;
  return moveBooking(ctx, booking, { name: 'confirm', by: side, set: { noShowReportedAt: null } });
}

export async function review(ctx: Context, actor: Actor, input: z.output<typeof reviewInput>) {
  const { booking, side } = await ownBooking(ctx, actor, input.bookingId);
  const { id: authorId, stage: authorStage } = inGoodStanding(actor);
  const { caregiverId } = booking;
  const row = {
    ...input,
    id: newId(),
    caregiverId,
    authorId,
    authorStage,
    hidden: false,
    createdAt: ctx.clock.now(),
  };
  await moveBooking(ctx, booking, {
    name: 'review',
    by: side,
    set: { reviewed: true },
    also: [tallyRating(ctx.db, caregiverId, row.rating, 1), insertCareReview(row)],
  });
  return row;
}
