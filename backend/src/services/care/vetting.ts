import { applicationChanged, reinstateFirst } from '@dodam/domain/refusals/account';
import { found } from '@dodam/domain/refusals/common';
import { startClosesAt } from '@dodam/domain/rules/care/bookingMoves';
import type { CaregiverMoveName } from '@dodam/domain/rules/care/caregiverMoves';
import { DAY, isBefore, plus } from '@dodam/domain/rules/time';
import type { approvalInput, caregiverQueueQuery } from '@dodam/domain/schemas/care/applications';
import type { z } from 'zod';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { mapPage } from '../../core/paging';
import type { BookingRow } from '../../models/care/bookings';
import type { CaregiverRow } from '../../models/care/caregivers';
import { changeUser, findUser } from '../../repository/account/users';
import { changeBooking, recentBookingsOf, touchBookings } from '../../repository/care/bookings';
import { findProfile, pageProfiles, type Profile } from '../../repository/care/caregivers';
import { profileAnswer } from '../../serializer/care/caregivers';
import { notify } from '../account/inbox';
import { logOperator } from '../account/operatorLog';
import { withdrawAnswers } from '../account/storedAnswers';
import { eraseUploads } from '../account/uploads';
import { moveCaregiver, readRecord } from './applications';
import { moveBooking } from './bookingMoves';
import { bookingNotices } from './bookingNotices';
import { caregiverNotice } from './caregiverNotices';
import { openProblem } from './problems';

export const caregiverQueue = async (ctx: Context, query: z.output<typeof caregiverQueueQuery>) =>
  mapPage(await pageProfiles(ctx.db, query), (profile) => profileAnswer(ctx.cipher, profile));

export async function viewRecord(ctx: Context, operator: Actor, id: string) {
  const record = await readRecord(ctx, id);
  await logOperator(ctx, operator, 'view caregiver_record', id);
  return record;
}

/** Whatever the decision, the ID file is erased. */
async function decide(
  ctx: Context,
  profile: Profile,
  name: Exclude<CaregiverMoveName, 'apply'>,
  set: Partial<CaregiverRow>,
) {
  const { caregiver: row } = profile;
  const moved = moveCaregiver(ctx, {
    row,
    name,
    by: 'operator',
    set: { ...set, idDocUrl: null, decidedAt: ctx.clock.now() },
    notices: [caregiverNotice(row.id, name)],
  });
  await ctx.db.commit(
    moved.writes,
    eraseUploads(ctx, row.idDocUrl ? [row.idDocUrl] : []),
    name === 'approve' &&
      profile.role === 'parent' &&
      changeUser({ id: row.id, role: 'parent' }, { role: 'caregiver' }),
  );
  return profileAnswer(ctx.cipher, { ...profile, caregiver: moved.row });
}

export async function approve(
  ctx: Context,
  id: string,
  { certificateChecked, appliedAt }: z.output<typeof approvalInput>,
) {
  const profile = found(await findProfile(ctx.db, id));
  if ((await findUser(ctx.db, id))?.suspendedAt) throw reinstateFirst();
  if (appliedAt && isBefore(appliedAt, profile.caregiver.appliedAt)) throw applicationChanged();
  const { idCheckedAt, certUrls } = profile.caregiver;
  const now = ctx.clock.now();
  return decide(ctx, profile, 'approve', {
    statusReason: null,
    idCheckedAt: idCheckedAt ?? now,
    ...(certificateChecked && certUrls.length > 0 && { certificateCheckedAt: now }),
  });
}

export const reject = async (ctx: Context, id: string, reason: string) =>
  decide(ctx, found(await findProfile(ctx.db, id)), 'reject', { statusReason: reason });

async function applySuspension(ctx: Context, booking: BookingRow): Promise<unknown> {
  const endReason = 'caregiver_suspended';
  if (booking.status === 'requested')
    return moveBooking(ctx, booking, { name: 'autoDecline', by: 'system', set: { endReason } });
  if (booking.status === 'accepted' && isBefore(ctx.clock.now(), startClosesAt(booking))) {
    return moveBooking(ctx, booking, {
      name: 'operatorCancel',
      by: 'operator',
      set: { endReason, refunded: booking.price },
    });
  }
  // One that was never started may be under way too, if its end has not come.
  const underWay =
    booking.status === 'in_progress' ||
    (booking.status === 'accepted' && isBefore(ctx.clock.now(), booking.endAt));
  if (!underWay) return ctx.db.commit(touchBookings(ctx.db, [booking.id]));
  return ctx.db.commit(
    changeBooking(booking, { problemOpen: true }),
    await openProblem(ctx, booking, { kind: endReason, by: 'operator' }),
    notify(ctx, bookingNotices(booking, 'suspendedInSession', 'operator')),
  );
}

export const suspend = (ctx: Context, id: string, reason: string) =>
  ctx.db.transaction(async () => {
    const answer = await decide(ctx, found(await findProfile(ctx.db, id)), 'suspend', {
      statusReason: reason,
    });
    const bookings = await recentBookingsOf(ctx.db, id, plus(ctx.clock.now(), -DAY));
    for (const booking of bookings) await applySuspension(ctx, booking);
    const bookingIds = bookings.map((booking) => booking.id);
    await ctx.db.commit(await withdrawAnswers(ctx, [id], bookingIds));
    return answer;
  });
