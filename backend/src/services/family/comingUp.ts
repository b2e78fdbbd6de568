import { bookingActions, isActive, sideOf } from '@dodam/domain/rules/care/bookingMoves';
import { DAY, plus } from '@dodam/domain/rules/time';
import type { ComingUp } from '@dodam/domain/schemas/family/overview';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { nearBookingsOf, openOrdersOf } from '../../repository/family/comingUp';
import { pulseAnswer } from '../../serializer/care/bookings';

// Wider than the time for a review, which the table of moves then judges exactly.
const LOOK_BACK = 18 * DAY;

export async function myComingUp(ctx: Context, actor: Actor) {
  const now = ctx.clock.now();
  const bookings = (await nearBookingsOf(ctx.db, actor.id, plus(now, -LOOK_BACK))).flatMap(
    ({ booking, nickname }) => {
      const side = sideOf(booking, actor.id);
      if (!isActive(booking) && !bookingActions(booking, side, now).includes('review')) return [];
      const status = booking.status as ComingUp['bookings'][number]['status'];
      return {
        ...booking,
        status,
        side,
        nickname,
        ...pulseAnswer(booking, side),
      };
    },
  );
  return { bookings, orders: await openOrdersOf(ctx.db, actor.id) };
}
