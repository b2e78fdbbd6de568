import { found } from '@dodam/domain/refusals/common';
import { sideOf } from '@dodam/domain/rules/care/bookingMoves';
import type { Language } from '@dodam/domain/rules/language';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import type { BookingRow } from '../../models/care/bookings';
import { timelinesOf } from '../../repository/account/history';
import { bookedChildrenOf, peopleOf, problemsOf } from '../../repository/care/bookingDetails';
import { countWaiting, pageBookings, type BookingFilter } from '../../repository/care/bookings';
import { refundsOf } from '../../repository/money/refunds';
import { bookingAnswer, pulseAnswer } from '../../serializer/care/bookings';
import { ownBooking } from './bookingMoves';

type Audience = Actor | 'operator';

/** Five queries, however many bookings. */
export async function showBookings(
  { db, cipher, clock }: Context,
  audience: Audience,
  rows: BookingRow[],
  language: Language,
) {
  const ids = rows.map(({ id }) => id);
  const [people, children, problems, timeline, refunds] = await Promise.all([
    peopleOf(db, ids),
    bookedChildrenOf(db, ids),
    problemsOf(db, ids),
    timelinesOf(db, ids),
    refundsOf(db, ids),
  ]);
  return rows.map((row) => {
    const ofBooking = ({ bookingId }: { bookingId: string }) => bookingId === row.id;
    const ofSubject = ({ subjectId }: { subjectId: string }) => subjectId === row.id;
    const details = {
      people: found(people.find(ofBooking)),
      children: children.filter(ofBooking),
      problems: problems.filter(ofBooking),
      timeline: timeline.filter(ofSubject),
      refunds: refunds.filter(ofSubject),
    };
    const reader = audience === 'operator' ? audience : sideOf(row, audience.id);
    return bookingAnswer(cipher, row, details, reader, { now: clock.now(), language });
  });
}

export const showBooking = async (ctx: Context, audience: Audience, row: BookingRow, language: Language) =>
  found((await showBookings(ctx, audience, [row], language))[0]);

export async function bookingsFor(
  ctx: Context,
  audience: Audience,
  filter: BookingFilter,
  language: Language,
) {
  const page = await pageBookings(
    ctx.db,
    audience === 'operator' ? filter : { ...filter, userId: audience.id },
  );
  return { ...page, items: await showBookings(ctx, audience, page.items, language) };
}

export const readBooking = async (ctx: Context, actor: Actor, id: string, language: Language) =>
  showBooking(ctx, actor, (await ownBooking(ctx, actor, id)).booking, language);

export async function readPulse(ctx: Context, actor: Actor, id: string) {
  const { booking, side } = await ownBooking(ctx, actor, id);
  return pulseAnswer(booking, side);
}

export const waitingFor = (ctx: Context, actor: Actor) => countWaiting(ctx.db, actor.id);
