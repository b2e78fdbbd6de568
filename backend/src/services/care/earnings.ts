import { found, notFound } from '@dodam/domain/refusals/common';
import { chartWeeks, nextPayoutDate, weekStart } from '@dodam/domain/rules/care/payouts';
import { koreanInstant } from '@dodam/domain/rules/time';
import type { PageQuery } from '@dodam/domain/schemas/common';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { findCaregiver } from '../../repository/care/caregivers';
import { earnedSince, earningsOfPayout, earningTotals, pageEarnings } from '../../repository/care/earnings';
import { findPayout, pagePayouts } from '../../repository/care/payouts';
import { accountAnswer } from '../../serializer/care/caregivers';

const LATEST = { limit: 20 };

export const myEarningLines = (ctx: Context, actor: Actor, query: PageQuery) =>
  pageEarnings(ctx.db, actor.id, query);

export const myPayouts = (ctx: Context, actor: Actor, query: PageQuery) =>
  pagePayouts(ctx.db, { ...query, caregiverId: actor.id });

async function weeklyTotals(ctx: Context, actor: Actor) {
  const totals = new Map(chartWeeks(ctx.clock.now()).map((monday) => [monday, 0]));
  const [first = ''] = totals.keys();
  for (const { earnedAt, net } of await earnedSince(ctx.db, actor.id, koreanInstant(first))) {
    const monday = weekStart(earnedAt);
    totals.set(monday, (totals.get(monday) ?? 0) + net);
  }
  return [...totals].map(([monday, amount]) => ({ weekStart: monday, amount }));
}

export async function myEarnings(ctx: Context, actor: Actor) {
  const caregiver = await findCaregiver(ctx.db, actor.id);
  const sessions = await myEarningLines(ctx, actor, LATEST);
  const payouts = await myPayouts(ctx, actor, LATEST);
  return {
    ...(await earningTotals(ctx.db, actor.id)),
    nextPayoutDate: nextPayoutDate(ctx.clock.now()),
    account: caregiver ? accountAnswer(ctx.cipher, caregiver) : null,
    weeks: await weeklyTotals(ctx, actor),
    sessions: sessions.items,
    sessionsCursor: sessions.nextCursor,
    payouts: payouts.items,
    payoutsCursor: payouts.nextCursor,
  };
}

export async function myPayout(ctx: Context, actor: Actor, id: string) {
  const payout = found(await findPayout(ctx.db, id));
  if (payout.caregiverId !== actor.id) throw notFound();
  return { ...payout, earnings: await earningsOfPayout(ctx.db, id) };
}
