import { found, invalidState } from '@dodam/domain/refusals/common';
import { optionNeeded } from '@dodam/domain/refusals/shop';
import { shownFamilies } from '@dodam/domain/rules/account/neighborhoods';
import { dealAllowance } from '@dodam/domain/rules/shop/checkout';
import type { PageQuery } from '@dodam/domain/schemas/common';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { findDeal } from '../../repository/shop/deals';
import * as repository from '../../repository/shop/interests';
import { findOwnReview, lastDeliveredLine } from '../../repository/shop/reviews';
import { optionIdOf, reviewAnswer } from '../../serializer/shop/products';
import { notify } from '../account/inbox';
import { productOnSale, productPage } from './catalog';
import { dealNotice, restockNotice } from './notices';

const BATCH = 500;

export async function standingOn(ctx: Context, actor: Actor, productId: string) {
  const { saved, alertTargets, deal, families } = found(
    await repository.findStanding(ctx.db, actor, productId, ctx.clock.now()),
  );
  const canReview = (await lastDeliveredLine(ctx.db, actor.id, productId)) !== undefined;
  const review = canReview && (await findOwnReview(ctx.db, actor.id, productId));
  return {
    productId,
    saved,
    restockAlerts: alertTargets.map((variantId) => optionIdOf({ variantId, productId })),
    dealAllowance: deal && dealAllowance(deal.perUserLimit, deal.bought),
    nearbyFamilies: shownFamilies(families),
    canReview,
    review: review ? reviewAnswer(review) : null,
  };
}

export const mySaved = (ctx: Context, actor: Actor, query: PageQuery) =>
  productPage(ctx, (now) => repository.pageSaved(ctx.db, actor.id, query, now));

export async function keepProduct(ctx: Context, actor: Actor, productId: string): Promise<void> {
  await productOnSale(ctx, productId);
  await ctx.db.commit(repository.insertSaved({ userId: actor.id, productId, createdAt: ctx.clock.now() }));
}

export const forgetProduct = (ctx: Context, actor: Actor, productId: string) =>
  ctx.db.commit(repository.deleteSaved(ctx.db, actor.id, productId));

export async function awaitRestock(
  ctx: Context,
  actor: Actor,
  productId: string,
  optionId?: string | null,
): Promise<void> {
  const { options } = await productOnSale(ctx, productId);
  if (optionId && !options.some(({ id }) => id === optionId)) throw optionNeeded();
  await ctx.db.commit(
    repository.insertAlert({ userId: actor.id, productId, targetId: optionId ?? productId }),
  );
}

export const stopAwaiting = (ctx: Context, actor: Actor, productId: string, optionId?: string | null) =>
  ctx.db.commit(repository.deleteAlert(ctx.db, actor.id, optionId ?? productId));

export const myReminders = async (ctx: Context, actor: Actor) => ({
  dealIds: (await repository.remindersOf(ctx.db, actor.id, ctx.clock.now())).map(({ id }) => id),
});

export async function remindMe(ctx: Context, actor: Actor, dealId: string) {
  if (found(await findDeal(ctx.db, dealId)).startsAt <= ctx.clock.now()) throw invalidState();
  await ctx.db.commit(repository.insertReminder({ userId: actor.id, dealId }));
  return myReminders(ctx, actor);
}

export async function stopReminding(ctx: Context, actor: Actor, dealId: string) {
  await ctx.db.commit(repository.deleteReminder(ctx.db, actor.id, dealId));
  return myReminders(ctx, actor);
}

export const sendRestockAlerts = (ctx: Context) =>
  ctx.db.transaction(async () => {
    const checks = await repository.claimRestockChecks(ctx.db, BATCH);
    if (checks.length === 0) return 0;
    const due = await repository.claimDueAlerts(
      ctx.db,
      checks.map(({ productId }) => productId),
      BATCH,
    );
    // A full batch may have left alerts behind.
    await ctx.db.commit(
      notify(ctx, due.map(restockNotice)),
      due.length === BATCH && repository.insertRestockChecks(checks),
    );
    return checks.length;
  });

export const sendDealReminders = (ctx: Context) =>
  ctx.db.transaction(async () => {
    const due = await repository.claimDueReminders(ctx.db, ctx.clock.now(), BATCH);
    await ctx.db.commit(notify(ctx, due.filter(({ onSale }) => onSale).map(dealNotice)));
    return due.length;
  });
