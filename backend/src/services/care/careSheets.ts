import { childInBooking, notShared } from '@dodam/domain/refusals/care';
import { found, invalidState } from '@dodam/domain/refusals/common';
import type { cardsReadInput } from '@dodam/domain/schemas/care/sessions';
import type { z } from 'zod';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import type { Writes } from '../../core/database/writes';
import { bookedChildrenOf, peopleOf } from '../../repository/care/bookingDetails';
import {
  activeBookingsOfChild,
  caregiversOfChild,
  recordCardRead,
  touchBookings,
  unbookChild,
} from '../../repository/care/bookings';
import { childSheet, sharedDetails } from '../../serializer/care/bookings';
import { notify } from '../account/inbox';
import { withdrawAnswers } from '../account/storedAnswers';
import { ownBooking } from './bookingMoves';
import { bookingNotices } from './bookingNotices';

export async function readCareSheet(ctx: Context, actor: Actor, id: string) {
  const { booking, side } = await ownBooking(ctx, actor, id);
  const { sharedUntil, ...details } = sharedDetails(
    booking,
    found((await peopleOf(ctx.db, [id]))[0]),
    side,
    ctx.clock.now(),
  );
  if (!sharedUntil) throw notShared();
  const children = (await bookedChildrenOf(ctx.db, [id])).map((booked) =>
    childSheet(ctx.cipher, booking, booked),
  );
  return { ...details, bookingId: id, side, sharedUntil, children };
}

/** Records the version that was on screen, so a card that changed meanwhile stays unread. */
export async function markCardsRead(
  ctx: Context,
  actor: Actor,
  id: string,
  { cards }: z.output<typeof cardsReadInput>,
) {
  const { side, children } = await readCareSheet(ctx, actor, id);
  if (side !== 'caregiver') throw invalidState();
  const versions = new Map(cards.map(({ childId, version }) => [childId, version]));
  const reads = [...versions].map(([childId, version]) => {
    const { card, readVersion } = found(children.find((child) => child.id === childId));
    if (version > card.version) throw invalidState();
    return version > (readVersion ?? -1) && recordCardRead(id, childId, version, ctx.clock.now());
  });
  await ctx.db.commit(touchBookings(ctx.db, [id]), reads);
  return readCareSheet(ctx, actor, id);
}

export async function careCardChanged(ctx: Context, childId: string): Promise<Writes> {
  const bookings = await activeBookingsOfChild(ctx.db, childId);
  const accepted = bookings.filter((booking) => booking.acceptedAt);
  return [
    touchBookings(
      ctx.db,
      bookings.map(({ id }) => id),
    ),
    notify(
      ctx,
      accepted.flatMap((booking) => bookingNotices(booking, 'cardChanged', 'parent')),
    ),
  ];
}

export async function removingChild(ctx: Context, childId: string): Promise<Writes> {
  if ((await activeBookingsOfChild(ctx.db, childId)).length > 0) throw childInBooking();
  const caregiverIds = (await caregiversOfChild(ctx.db, childId)).map(({ id }) => id);
  return [unbookChild(ctx.db, childId), await withdrawAnswers(ctx, caregiverIds, [childId])];
}
