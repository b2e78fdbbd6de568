import { messagesClosed } from '@dodam/domain/refusals/care';
import { canMessage } from '@dodam/domain/rules/care/sharing';
import type { PageQuery } from '@dodam/domain/schemas/common';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { newId } from '../../core/ids';
import { lockBooking } from '../../repository/care/bookings';
import { insertMessage, pageMessages, setMessageCounts } from '../../repository/care/sessions';
import { pulseAnswer } from '../../serializer/care/bookings';
import { notify } from '../account/inbox';
import { ownBooking } from './bookingMoves';
import { bookingNotices } from './bookingNotices';

export async function messagesOf(ctx: Context, actor: Actor, id: string, query: PageQuery) {
  await ownBooking(ctx, actor, id);
  return pageMessages(ctx.db, id, query);
}

/** Writing counts as having read what came before. */
export const writeMessage = (ctx: Context, actor: Actor, bookingId: string, body: string) =>
  ctx.db.transaction(async () => {
    const { booking, side } = await ownBooking(ctx, actor, bookingId, lockBooking);
    const createdAt = ctx.clock.now();
    if (!canMessage(booking, createdAt)) throw messagesClosed();
    const number = booking.messageCount + 1;
    const message = { id: newId(), bookingId, number, senderId: actor.id, body, createdAt };
    // One notice stands for all the messages that arrive before it is followed.
    const caughtUp = pulseAnswer(booking, side === 'parent' ? 'caregiver' : 'parent').unreadMessages === 0;
    await ctx.db.commit(
      setMessageCounts(bookingId, { messageCount: number, [`${side}Read`]: number }),
      insertMessage(message),
      caughtUp && notify(ctx, bookingNotices(booking, 'message', side)),
    );
    return message;
  });

export const readMessages = (ctx: Context, actor: Actor, id: string, upTo = Infinity) =>
  ctx.db.transaction(async () => {
    const { booking, side } = await ownBooking(ctx, actor, id, lockBooking);
    const read = { [`${side}Read`]: Math.max(booking[`${side}Read`], Math.min(upTo, booking.messageCount)) };
    await ctx.db.commit(setMessageCounts(id, read));
    return pulseAnswer({ ...booking, ...read }, side);
  });
