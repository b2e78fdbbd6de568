import { found, invalidState, notFound } from '@dodam/domain/refusals/common';
import { canWriteLog } from '@dodam/domain/rules/care/sharing';
import type { logInput } from '@dodam/domain/schemas/care/sessions';
import type { PageQuery } from '@dodam/domain/schemas/common';
import type { z } from 'zod';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { newId } from '../../core/ids';
import type { Upload } from '../../models/account/uploads';
import { findBooking, touchBookings } from '../../repository/care/bookings';
import { deleteLogEntry, findLogEntry, insertLogEntry, pageLog } from '../../repository/care/sessions';
import { notify } from '../account/inbox';
import { attachUploads, eraseUploads } from '../account/uploads';
import { ownBooking } from './bookingMoves';
import { bookingNotices } from './bookingNotices';

export async function logOf(ctx: Context, actor: Actor, id: string, query: PageQuery) {
  await ownBooking(ctx, actor, id);
  return pageLog(ctx.db, id, query);
}

async function sessionInHand(ctx: Context, actor: Actor, id: string) {
  const { booking, side } = await ownBooking(ctx, actor, id);
  if (!canWriteLog(booking, side, ctx.clock.now())) throw invalidState();
  return booking;
}

export async function writeLog(
  ctx: Context,
  actor: Actor,
  bookingId: string,
  input: z.output<typeof logInput>,
) {
  const booking = await sessionInHand(ctx, actor, bookingId);
  const { photoUrl = null } = input;
  const entry = { ...input, photoUrl, id: newId(), bookingId, createdAt: ctx.clock.now() };
  await ctx.db.commit(
    touchBookings(ctx.db, [bookingId]),
    insertLogEntry(entry),
    photoUrl !== null &&
      (await attachUploads(ctx, actor, [photoUrl], {
        purpose: 'care_log',
        recordId: entry.id,
        field: 'photoUrl',
      })),
    notify(ctx, bookingNotices(booking, 'logged', 'caregiver')),
  );
  return entry;
}

export async function eraseLog(
  ctx: Context,
  actor: Actor,
  bookingId: string,
  entryId: string,
): Promise<void> {
  await sessionInHand(ctx, actor, bookingId);
  const { photoUrl, ...entry } = found(await findLogEntry(ctx.db, entryId));
  if (entry.bookingId !== bookingId) throw notFound();
  await ctx.db.commit(
    touchBookings(ctx.db, [bookingId]),
    deleteLogEntry(ctx.db, entryId),
    eraseUploads(ctx, photoUrl ? [photoUrl] : []),
  );
}

/** The caregiver uploaded it, so the parent is the only other one who may. Operators may not. */
export async function mayViewLogPhoto(ctx: Context, actor: Actor, { recordId }: Upload): Promise<boolean> {
  const entry = recordId && (await findLogEntry(ctx.db, recordId));
  return !!entry && (await findBooking(ctx.db, entry.bookingId))?.parentId === actor.id;
}
