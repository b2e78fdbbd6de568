import { problemAlreadyOpen } from '@dodam/domain/refusals/care';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import type { Writes } from '../../core/database/writes';
import { newId } from '../../core/ids';
import type { BookingRow, ProblemRow } from '../../models/care/bookings';
import { operatorIds } from '../../repository/account/users';
import { insertProblem, problemsOf } from '../../repository/care/bookingDetails';
import { notify } from '../account/inbox';
import { moveBooking, ownBooking } from './bookingMoves';
import { problemNotice } from './bookingNotices';

/** Commit these with `problemOpen`, which is what holds the earning. */
export async function openProblem(
  ctx: Context,
  booking: BookingRow,
  { kind, by, description = '' }: Pick<ProblemRow, 'kind' | 'by'> & { description?: string },
): Promise<Writes> {
  return [
    insertProblem({ id: newId(), bookingId: booking.id, kind, by, description, createdAt: ctx.clock.now() }),
    notify(
      ctx,
      (await operatorIds(ctx.db)).map((operatorId) => problemNotice(booking, operatorId)),
    ),
  ];
}

export async function raiseProblem(
  ctx: Context,
  actor: Actor,
  id: string,
  { description }: { description: string },
) {
  const { booking, side: by } = await ownBooking(ctx, actor, id);
  const problems = await problemsOf(ctx.db, [id]);
  if (problems.some((problem) => problem.by === by && !problem.settledAt)) throw problemAlreadyOpen();
  return moveBooking(ctx, booking, {
    name: 'reportProblem',
    by,
    set: { problemOpen: true },
    also: await openProblem(ctx, booking, { kind: 'reported', by, description }),
  });
}

export async function raiseNoShow(ctx: Context, actor: Actor, id: string) {
  const { booking, side } = await ownBooking(ctx, actor, id);
  if (side === 'parent' && booking.noShowReportedAt) return booking;
  return moveBooking(ctx, booking, {
    name: 'reportNoShow',
    by: side,
    set: { noShowReportedAt: ctx.clock.now() },
  });
}

export async function contestNoShow(
  ctx: Context,
  actor: Actor,
  id: string,
  { description }: { description: string },
) {
  const { booking, side: by } = await ownBooking(ctx, actor, id);
  return moveBooking(ctx, booking, {
    name: 'disputeNoShow',
    by,
    set: { problemOpen: true, escalatedAt: ctx.clock.now() },
    also: await openProblem(ctx, booking, { kind: 'no_show_disputed', by, description }),
  });
}
