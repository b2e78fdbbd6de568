import { found, invalidState } from '@dodam/domain/refusals/common';
import {
  dealAlreadyStarted,
  dealEndsTooEarly,
  dealNotCheaper,
  dealsOverlap,
  productRecalled,
} from '@dodam/domain/refusals/shop';
import type { Page, PageQuery } from '@dodam/domain/schemas/common';
import type { DealChange, DealInput } from '@dodam/domain/schemas/shop/editing';
import type { Context } from '../../core/context';
import { newId } from '../../core/ids';
import { mapPage } from '../../core/paging';
import type { DealRow } from '../../models/shop/catalog';
import * as repository from '../../repository/shop/deals';
import { findProducts, lockProduct } from '../../repository/shop/products';
import { productAnswer } from '../../serializer/shop/products';
import { anyProduct } from './catalog';
import { editCatalog } from './catalogCache';

async function dealPage(ctx: Context, read: (now: Date) => Promise<Page<DealRow>>) {
  const now = ctx.clock.now();
  const page = await read(now);
  const products = await findProducts(
    ctx.db,
    page.items.map((deal) => deal.productId),
    now,
  );
  return mapPage(page, (deal) => ({
    ...deal,
    product: productAnswer(found(products.find(({ id }) => id === deal.productId)), now),
  }));
}

export const liveDeals = (ctx: Context, query: PageQuery) =>
  dealPage(ctx, (now) => repository.pageLiveDeals(ctx.db, query, now));

export const upcomingDeals = (ctx: Context, query: PageQuery) =>
  dealPage(ctx, (now) => repository.pageUpcomingDeals(ctx.db, query, now));

export const unendedDeals = (ctx: Context, query: PageQuery & { productId?: string }) =>
  dealPage(ctx, (now) => repository.pageUnendedDeals(ctx.db, query, now));

const withProduct = async (ctx: Context, deal: DealRow) => ({
  ...deal,
  product: await anyProduct(ctx, deal.productId),
});

export const anyDeal = async (ctx: Context, id: string) =>
  withProduct(ctx, found(await repository.findDeal(ctx.db, id)));

async function assertSound(ctx: Context, deal: DealRow): Promise<void> {
  const product = found(await lockProduct(ctx.db, deal.productId));
  if (product.recallNotice) throw productRecalled();
  if (deal.dealPrice >= product.price) throw dealNotCheaper('dealPrice');
  if (deal.endsAt <= deal.startsAt) throw dealEndsTooEarly();
  if (await repository.overlapsAnother(ctx.db, deal)) throw dealsOverlap();
}

export const addDeal = (ctx: Context, input: DealInput) =>
  editCatalog(ctx, async () => {
    const deal = { ...input, id: newId(), sold: 0 };
    await assertSound(ctx, deal);
    await ctx.db.commit(repository.insertDeal(deal));
    return withProduct(ctx, deal);
  });

/** Read again under its product's lock, which every edit of a deal takes. */
async function lockDeal(ctx: Context, id: string): Promise<DealRow> {
  await lockProduct(ctx.db, found(await repository.findDeal(ctx.db, id)).productId);
  return found(await repository.findDeal(ctx.db, id));
}

// People have bought on these terms, so they stay as they were.
const termsOf = (deal: DealRow) => [deal.dealPrice, deal.perUserLimit, deal.startsAt.getTime()].join();

export const editDeal = (ctx: Context, id: string, change: DealChange) =>
  editCatalog(ctx, async () => {
    const before = await lockDeal(ctx, id);
    const deal = { ...before, ...change };
    const now = ctx.clock.now();
    if (before.endsAt <= now) throw invalidState();
    if (before.startsAt <= now && termsOf(deal) !== termsOf(before)) throw dealAlreadyStarted();
    await assertSound(ctx, deal);
    await ctx.db.commit(repository.updateDeal(deal));
    return withProduct(ctx, deal);
  });

export const stopDeal = (ctx: Context, id: string) =>
  editCatalog(ctx, async () => {
    const deal = await lockDeal(ctx, id);
    const now = ctx.clock.now();
    if (now < deal.startsAt) await ctx.db.commit(repository.deleteDeal(ctx.db, id));
    else if (now < deal.endsAt) await ctx.db.commit(repository.updateDeal({ ...deal, endsAt: now }));
  });
