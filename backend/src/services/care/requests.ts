import { cannotBook, carePriceChanged } from '@dodam/domain/refusals/care';
import { found } from '@dodam/domain/refusals/common';
import { expiresAt } from '@dodam/domain/rules/care/bookingMoves';
import { timeObstacle } from '@dodam/domain/rules/care/bookingTimes';
import { nextWake } from '@dodam/domain/rules/care/deadlines';
import { bookingPrice, feeOf, fullRefundBefore, lateRefund } from '@dodam/domain/rules/care/prices';
import type { bookingInput, estimateInput, groupInput } from '@dodam/domain/schemas/care/bookings';
import type { z } from 'zod';
import { inGoodStanding, type Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { newId } from '../../core/ids';
import type { BookingRow } from '../../models/care/bookings';
import { insertTimeline } from '../../repository/account/history';
import { insertBookings } from '../../repository/care/bookings';
import { stillApproved } from '../../repository/care/caregivers';
import { listingsOf } from '../../repository/care/search';
import { snapshotAddress } from '../account/addresses';
import { notify } from '../account/inbox';
import { assertPaymentMethod } from '../money/processor';
import { bookingNotices } from './bookingNotices';
import { assertBookable, ownChildren } from './eligibility';

type GroupInput = z.output<typeof groupInput>;

/** Each caregiver's price, or the refusal that asking them would get. */
async function quote(
  ctx: Context,
  actor: Actor,
  need: Pick<GroupInput, 'startAt' | 'endAt' | 'childIds' | 'caregivers'>,
) {
  const obstacle = timeObstacle(need, ctx.clock.now());
  if (obstacle) throw cannotBook[obstacle]();
  const parent = inGoodStanding(actor);
  const caregiverIds = need.caregivers.map(({ caregiverId }) => caregiverId);
  const [children, listings] = await Promise.all([
    ownChildren(ctx, parent, need.childIds, need),
    listingsOf(ctx.db, parent, caregiverIds, need),
  ]);
  return need.caregivers.map(({ caregiverId, expectedPrice }) => {
    // That someone has applied is their own business.
    const listing = found(listings.find(({ id, idCheckedAt }) => id === caregiverId && idCheckedAt));
    assertBookable(parent, listing, children, need);
    const price = bookingPrice(listing.hourlyRate, need);
    if (price !== (expectedPrice ?? price)) throw carePriceChanged(price);
    return { caregiverId, hourlyRate: listing.hourlyRate, price, neighborhoodId: parent.neighborhoodId };
  });
}

export async function estimateRequest(ctx: Context, actor: Actor, input: z.output<typeof estimateInput>) {
  const { price, hourlyRate } = found((await quote(ctx, actor, { ...input, caregivers: [input] }))[0]);
  return {
    price,
    hourlyRate,
    fullRefundBefore: fullRefundBefore(input),
    lateRefund: lateRefund(price),
    expiresAt: expiresAt({ ...input, createdAt: ctx.clock.now() }),
  };
}

const untouched = {
  version: 0,
  status: 'requested',
  endReason: null,
  claimed: false,
  paymentState: 'none',
  paymentRef: null,
  refunded: 0,
  problemOpen: false,
  reviewed: false,
  touches: 0,
  messageCount: 0,
  parentRead: 0,
  caregiverRead: 0,
  acceptedAt: null,
  startedAt: null,
  closedAt: null,
  noShowReportedAt: null,
  escalatedAt: null,
} as const;

/** All of the requests are made, or none. */
export async function askCaregivers(ctx: Context, actor: Actor, input: GroupInput): Promise<BookingRow[]> {
  const { startAt, endAt, childIds, addressId, paymentMethod, notes } = input;
  const quotes = await quote(ctx, actor, input);
  const address = await snapshotAddress(ctx, actor, addressId);
  await assertPaymentMethod(ctx, actor.id, paymentMethod);

  const now = ctx.clock.now();
  const request = {
    ...untouched,
    ...{ startAt, endAt, addressId, address, paymentMethod, notes },
    parentId: actor.id,
    groupId: quotes.length > 1 ? newId() : null,
    createdAt: now,
    remindedAt: now,
  };
  const rows = quotes.map((quoted) => ({
    ...request,
    ...quoted,
    id: newId(),
    fee: feeOf(quoted.price),
    wakeAt: nextWake(request, now),
  }));
  await ctx.db.commit(
    rows
      .map(({ caregiverId }) => caregiverId)
      .sort()
      .map(stillApproved),
    insertBookings(rows, childIds),
    insertTimeline(
      rows.map(({ id, status }) => ({
        subjectId: id,
        event: 'request',
        status,
        by: 'parent',
        note: null,
        at: now,
      })),
    ),
    notify(
      ctx,
      rows.flatMap((row) => bookingNotices(row, 'request', 'parent')),
    ),
  );
  return rows;
}

export const askCaregiver = async (ctx: Context, actor: Actor, input: z.output<typeof bookingInput>) =>
  found((await askCaregivers(ctx, actor, { ...input, caregivers: [input] }))[0]);
