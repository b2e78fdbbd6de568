import { found } from '@dodam/domain/refusals/common';
import {
  bookingMoves,
  isActive,
  sideOf,
  type BookingEvent,
  type BookingParty,
} from '@dodam/domain/rules/care/bookingMoves';
import { nextWake } from '@dodam/domain/rules/care/deadlines';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import type { Writes } from '../../core/database/writes';
import { bookings, type BookingRow } from '../../models/care/bookings';
import { claimChildren, findBooking } from '../../repository/care/bookings';
import { tallySession } from '../../repository/care/caregivers';
import { mover } from '../account/moves';
import { withdrawAnswers } from '../account/storedAnswers';
import { moneyBetween } from './bookingMoney';
import { bookingNotices } from './bookingNotices';

/** The booking and the caller's side of it. Anyone else's answers 404. */
export async function ownBooking(ctx: Context, actor: Actor, id: string, read = findBooking) {
  const row = await read(ctx.db, id);
  const booking = found(row && [row.parentId, row.caregiverId].includes(actor.id) ? row : undefined);
  return { booking, side: sideOf(booking, actor.id) };
}

export interface BookingChange {
  name: Exclude<BookingEvent, 'request'>;
  by: BookingParty;
  /** Raising `refunded` is what makes a refund. */
  set?: Partial<BookingRow>;
  note?: string;
  /** Committed first, with the move. */
  also?: Writes;
}

/** Makes a move with all that follows from it: the claim, the money, the next deadline and the notices. */
export async function moveBooking(ctx: Context, row: BookingRow, change: BookingChange): Promise<BookingRow> {
  const { name, by, also } = change;
  const note = change.note || null;
  const moves = bookingMoves(row);
  const status = moves[name].to;
  const closing = isActive(row) && !isActive({ status });
  const set = { ...(closing && { closedAt: ctx.clock.now(), claimed: false }), ...change.set };
  const next = { ...row, ...set, status };
  const moved = mover(bookings, moves)(ctx, {
    row,
    name,
    by,
    note,
    set: { ...set, wakeAt: nextWake(next, next.remindedAt) },
    notices: bookingNotices(next, name, by),
  });
  await ctx.db.commit(
    also,
    closing && status === 'completed' && tallySession(ctx.db, row.caregiverId),
    moved.writes,
    closing && row.claimed && claimChildren({ bookingId: row.id, claimed: false }),
    // The answer to accepting holds the family's address, which a cancellation stops sharing.
    closing &&
      status === 'cancelled' &&
      row.acceptedAt &&
      (await withdrawAnswers(ctx, [row.caregiverId], [row.id])),
    await moneyBetween(ctx, row, next, next.endReason ?? name),
  );
  return moved.row;
}
