import { found, notFound } from '@dodam/domain/refusals/common';
import { orderMoves, type OrderStatus } from '@dodam/domain/rules/shop/orders';
import type { Page, PageQuery } from '@dodam/domain/schemas/common';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { mapPage } from '../../core/paging';
import { orders, type OrderRow } from '../../models/shop/orders';
import { findLiveCharge } from '../../repository/money/charges';
import { refundsOf } from '../../repository/money/refunds';
import {
  findOrder,
  pageOrders,
  pageOwnOrders,
  updateOrder,
  type FullOrder,
} from '../../repository/shop/orders';
import type { Movement } from '../../repository/shop/stock';
import { orderAnswer } from '../../serializer/shop/orders';
import { mover } from '../account/moves';
import { oweRefund } from '../money/refunds';

export const moveOrder = mover(orders, orderMoves);

/** Changes fields beside `status`. With none, it still makes a rival decision on this order lose its race. */
export function amendOrder(order: FullOrder, fields: Partial<OrderRow> = {}) {
  const changes = { ...fields, version: order.version + 1 };
  return { row: { ...order, ...changes }, writes: updateOrder(order, changes) };
}

export const loadOrder = async (ctx: Context, id: string) => found(await findOrder(ctx.db, id));

export async function ownOrder(ctx: Context, actor: Actor, id: string): Promise<FullOrder> {
  const order = await loadOrder(ctx, id);
  if (order.userId !== actor.id) throw notFound();
  return order;
}

/** What an order takes from the shelves (1), or gives back whole (-1). */
export const movementsOf = (order: FullOrder, sign: 1 | -1): Movement[] =>
  order.lines.map(({ variantId, dealId, qty }) => ({
    variantId,
    dealId,
    units: sign * qty,
    dealUnits: sign * qty,
  }));

/** Without an amount, all that is left. */
export async function refundOn(ctx: Context, order: FullOrder, reason: string, amount?: number) {
  const charge = found(await findLiveCharge(ctx.db, order.id));
  const owed = amount ?? charge.amount - charge.refunded;
  return { amount: owed, writes: oweRefund(ctx, charge, { amount: owed, reason }) };
}

export const refundsOn = (ctx: Context, list: FullOrder[]) =>
  refundsOf(
    ctx.db,
    list.map(({ id }) => id),
  );

export const describeOrder = async (ctx: Context, order: FullOrder) =>
  orderAnswer(order, await refundsOn(ctx, [order]));

export const anyOrder = async (ctx: Context, id: string) => describeOrder(ctx, await loadOrder(ctx, id));

export const myOrder = async (ctx: Context, actor: Actor, id: string) =>
  describeOrder(ctx, await ownOrder(ctx, actor, id));

async function describePage(ctx: Context, page: Page<FullOrder>) {
  const refunds = await refundsOn(ctx, page.items);
  return mapPage(page, (order) => orderAnswer(order, refunds));
}

export const myOrders = async (ctx: Context, actor: Actor, query: PageQuery) =>
  describePage(ctx, await pageOwnOrders(ctx.db, actor.id, query));

export const allOrders = async (ctx: Context, query: PageQuery & { status?: OrderStatus; number?: string }) =>
  describePage(ctx, await pageOrders(ctx.db, query, query.status === 'paid' ? 'asc' : 'desc'));
