import {
  anotherAccepted,
  cannotBook,
  requestExpired,
  requestNotAcceptable,
} from '@dodam/domain/refusals/care';
import { found, type Refusal } from '@dodam/domain/refusals/common';
import { bookingMoves, expiresAt, type EndReason } from '@dodam/domain/rules/care/bookingMoves';
import { spanMinutes } from '@dodam/domain/rules/care/spans';
import { assertMove } from '@dodam/domain/rules/moves';
import { isBefore } from '@dodam/domain/rules/time';
import type { Actor } from '../../core/access';
import type { ChargeHandler, Context } from '../../core/context';
import type { Writes } from '../../core/database/writes';
import type { BookingRow } from '../../models/care/bookings';
import type { Charge } from '../../models/money/charges';
import { findUser } from '../../repository/account/users';
import { bookedChildrenOf } from '../../repository/care/bookingDetails';
import {
  changeBooking,
  claimChildren,
  findBooking,
  isGroupClaimed,
  lockBooking,
  rivalRequests,
} from '../../repository/care/bookings';
import { lockCaregiver, tallyAnswer } from '../../repository/care/caregivers';
import { listingsOf } from '../../repository/care/search';
import { findLiveCharge } from '../../repository/money/charges';
import { openCharge, runCharge } from '../money/charges';
import { oweRefund } from '../money/refunds';
import { moveBooking, ownBooking, type BookingChange } from './bookingMoves';
import { assertBookable, ownChildren } from './eligibility';
import { expire } from './timers';

const countAnswer = (ctx: Context, { caregiverId, createdAt }: BookingRow) =>
  tallyAnswer(
    ctx.db,
    caregiverId,
    Math.max(1, Math.ceil(spanMinutes({ startAt: createdAt, endAt: ctx.clock.now() }))),
  );

const tooLateToAccept: Partial<Record<EndReason, () => Refusal>> = {
  time_taken: cannotBook.time_taken,
  child_booked: cannotBook.child_booked,
  other_accepted: anotherAccepted,
  unanswered: requestExpired,
};

async function assertStillPossible(ctx: Context, booking: BookingRow): Promise<void> {
  if (booking.groupId && (await isGroupClaimed(ctx.db, booking.groupId))) throw anotherAccepted();
  const parent = { id: booking.parentId, neighborhoodId: booking.neighborhoodId };
  const [listings, family, booked] = await Promise.all([
    listingsOf(ctx.db, parent, [booking.caregiverId], booking),
    findUser(ctx.db, parent.id),
    bookedChildrenOf(ctx.db, [booking.id]),
  ]);
  const listing = found(listings[0]);
  if (!listing.visible || family?.suspendedAt) throw requestNotAcceptable();
  const childIds = booked.map(({ child }) => child.id);
  // A pause stops new requests only.
  assertBookable(
    parent,
    { ...listing, paused: false },
    await ownChildren(ctx, parent, childIds, booking),
    booking,
  );
}

/** Step one: checks the rules again, claims the time and the children, and records the attempt. */
async function claim(ctx: Context, booking: BookingRow): Promise<Charge> {
  const { id, parentId, paymentMethod, price } = booking;
  const { charge, write } = openCharge(ctx, {
    subjectType: 'booking',
    subjectId: id,
    userId: parentId,
    method: paymentMethod,
    amount: price,
  });
  await assertStillPossible(ctx, booking);
  await ctx.db.commit(
    changeBooking(booking, { paymentState: 'charging', claimed: true }),
    claimChildren({ bookingId: id, claimed: true }),
    write,
    countAnswer(ctx, booking),
  );
  return charge;
}

export async function accept(ctx: Context, actor: Actor, id: string): Promise<BookingRow> {
  const charge = await ctx.db.transaction(async () => {
    // One acceptance at a time for each caregiver, so that a second tap does not take the first for a rival.
    await lockCaregiver(ctx.db, actor.id);
    const { booking, side } = await ownBooking(ctx, actor, id);
    if (side === 'caregiver') {
      if (booking.claimed) return findLiveCharge(ctx.db, id);
      const refusal = booking.endReason && tooLateToAccept[booking.endReason];
      if (refusal) throw refusal();
    }
    assertMove(bookingMoves(booking).accept, booking, side, ctx.clock.now());
    return claim(ctx, booking);
  });
  if (charge?.status === 'open') await runCharge(ctx, charge);
  return found(await findBooking(ctx.db, id));
}

export async function decline(
  ctx: Context,
  actor: Actor,
  id: string,
  { reason: note }: { reason?: string },
): Promise<BookingRow> {
  const { booking, side } = await ownBooking(ctx, actor, id);
  if (side === 'caregiver' && booking.status === 'declined') return booking;
  return moveBooking(ctx, booking, {
    name: 'decline',
    by: side,
    note,
    set: { endReason: 'declined' },
    also: countAnswer(ctx, booking),
  });
}

function endOfRival(rival: BookingRow, winner: BookingRow): BookingChange {
  const by = 'system';
  if (rival.groupId && rival.groupId === winner.groupId)
    return { name: 'supersede', by, set: { endReason: 'other_accepted' } };
  return {
    name: 'autoDecline',
    by,
    set: { endReason: rival.caregiverId === winner.caregiverId ? 'time_taken' : 'child_booked' },
  };
}

async function confirmPaid(ctx: Context, booking: BookingRow, paid: Partial<BookingRow>, record: Writes) {
  const now = ctx.clock.now();
  await moveBooking(ctx, booking, {
    name: 'paymentApproved',
    by: 'system',
    set: { ...paid, acceptedAt: now, remindedAt: now },
    also: record,
  });
  for (const rival of await rivalRequests(ctx.db, booking))
    await moveBooking(ctx, rival, endOfRival(rival, booking));
}

/** Step three. A booking that was cancelled or expired during the charge gets all of it back. */
export const bookingChargeEnded: ChargeHandler = (ctx, charge, record) =>
  ctx.db.transaction(async () => {
    let booking = found(await lockBooking(ctx.db, charge.subjectId));
    if (booking.status === 'requested' && !isBefore(ctx.clock.now(), expiresAt(booking)))
      booking = await expire(ctx, booking);
    const waiting = booking.status === 'requested';

    if (charge.status !== 'approved') {
      const paymentState = 'declined';
      if (!waiting) return ctx.db.commit(record, changeBooking(booking, { paymentState }));
      await moveBooking(ctx, booking, {
        name: 'paymentDeclined',
        by: 'system',
        set: { paymentState, endReason: 'payment_failed' },
        also: record,
      });
      return;
    }
    const paid = { paymentState: 'paid', paymentRef: charge.ref } as const;
    if (waiting) return confirmPaid(ctx, booking, paid, record);
    await ctx.db.commit(record, changeBooking(booking, { ...paid, refunded: charge.amount }));
    await ctx.db.commit(
      oweRefund(ctx, charge, { amount: charge.amount, reason: booking.endReason ?? booking.status }),
    );
  });
