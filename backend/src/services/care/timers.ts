import { autoCompletesAt, expiresAt } from '@dodam/domain/rules/care/bookingMoves';
import { nextWake, remindersAfter, timedMove } from '@dodam/domain/rules/care/deadlines';
import type { Context } from '../../core/context';
import type { BookingRow } from '../../models/care/bookings';
import { changeBooking, dueBookings } from '../../repository/care/bookings';
import { notify } from '../account/inbox';
import { sweep } from '../sweep';
import { moveBooking } from './bookingMoves';
import { bookingNotices } from './bookingNotices';
import { openProblem } from './problems';

const by = 'system';

// These two close a booking as of its deadline, so that a late sweep stretches no window that runs from it.
export const expire = (ctx: Context, booking: BookingRow) =>
  moveBooking(ctx, booking, {
    name: 'expire',
    by,
    set: { endReason: 'unanswered', closedAt: expiresAt(booking) },
  });

export const autoComplete = (ctx: Context, booking: BookingRow) =>
  moveBooking(ctx, booking, { name: 'autoComplete', by, set: { closedAt: autoCompletesAt(booking) } });

const refundNoShow = (ctx: Context, booking: BookingRow) =>
  moveBooking(ctx, booking, {
    name: 'refundNoShow',
    by,
    set: { endReason: 'no_show', refunded: booking.price },
  });

const escalate = async (ctx: Context, booking: BookingRow) =>
  moveBooking(ctx, booking, {
    name: 'escalate',
    by,
    set: { problemOpen: true, escalatedAt: ctx.clock.now() },
    also: await openProblem(ctx, booking, { kind: 'never_started', by }),
  });

async function wake(ctx: Context, booking: BookingRow) {
  const now = ctx.clock.now();
  const move = timedMove(booking);
  if (move && move.at <= now)
    return { expire, autoComplete, refundNoShow, escalate }[move.kind](ctx, booking);
  // Of several that fell due together, only the latest still means anything.
  const reminder = remindersAfter(booking, booking.remindedAt).findLast(({ at }) => at <= now);
  return ctx.db.commit(
    changeBooking(booking, { remindedAt: now, wakeAt: nextWake(booking, now) }),
    reminder && notify(ctx, bookingNotices(booking, reminder.kind, by)),
  );
}

/** Sends the reminders and makes the moves that have fallen due. */
export const wakeBookings = async (ctx: Context) =>
  sweep(ctx, await dueBookings(ctx.db, ctx.clock.now(), 50), (booking) => wake(ctx, booking));
