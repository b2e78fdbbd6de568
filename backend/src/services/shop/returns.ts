import { found } from '@dodam/domain/refusals/common';
import { assertReturn, returnMoves, returnRefund } from '@dodam/domain/rules/shop/returns';
import type { PageQuery } from '@dodam/domain/schemas/common';
import type { ReturnInput } from '@dodam/domain/schemas/shop/orders';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { newId } from '../../core/ids';
import { mapPage } from '../../core/paging';
import { returns, type ReturnRow } from '../../models/shop/orders';
import { insertTimeline } from '../../repository/account/history';
import { findOrders, findReturn, insertReturn, pageReturns } from '../../repository/shop/orders';
import { moveStock } from '../../repository/shop/stock';
import { orderAnswer } from '../../serializer/shop/orders';
import { mover } from '../account/moves';
import { attachUploads } from '../account/uploads';
import { orderNotices } from './notices';
import {
  amendOrder,
  anyOrder,
  loadOrder,
  movementsOf,
  moveOrder,
  ownOrder,
  refundOn,
  refundsOn,
} from './orders';

const moveReturn = mover(returns, returnMoves);

const withOrder = async (ctx: Context, row: ReturnRow) => ({
  ...row,
  order: await anyOrder(ctx, row.orderId),
});

/** The return as its order's snapshot has it, so that the two agree. */
async function loadReturn(ctx: Context, id: string, owner?: Actor) {
  const { orderId } = found(await findReturn(ctx.db, id));
  const order = await (owner ? ownOrder(ctx, owner, orderId) : loadOrder(ctx, orderId));
  return { order, row: found(order.returns.find((asked) => asked.id === id)) };
}

export async function requestReturn(ctx: Context, actor: Actor, orderId: string, input: ReturnInput) {
  const order = await ownOrder(ctx, actor, orderId);
  const now = ctx.clock.now();
  assertReturn(order, input, now);
  const undecided = { amount: null, restocked: false, decisionNote: null, decidedAt: null };
  const row: ReturnRow = {
    ...input,
    ...undecided,
    id: newId(),
    orderId,
    status: 'requested',
    version: 1,
    createdAt: now,
  };
  await ctx.db.commit(
    amendOrder(order).writes,
    insertReturn(row),
    insertTimeline([
      { subjectId: row.id, event: 'request', status: row.status, by: 'buyer', note: null, at: now },
    ]),
    await attachUploads(ctx, actor, input.photos, { purpose: 'return', recordId: row.id, field: 'photos' }),
  );
  return withOrder(ctx, row);
}

export async function takeBackReturn(ctx: Context, actor: Actor, id: string) {
  const { row } = await loadReturn(ctx, id, actor);
  const moved = moveReturn(ctx, { row, name: 'withdraw', by: 'buyer', set: { decidedAt: ctx.clock.now() } });
  await ctx.db.commit(moved.writes);
  return withOrder(ctx, moved.row);
}

export async function turnDownReturn(ctx: Context, id: string, reason: string) {
  const { row, order } = await loadReturn(ctx, id);
  const set = { decisionNote: reason, decidedAt: ctx.clock.now() };
  const moved = moveReturn<ReturnRow>(ctx, {
    row,
    name: 'reject',
    by: 'operator',
    set,
    notices: orderNotices.returnRejected(order),
  });
  await ctx.db.commit(moved.writes);
  return withOrder(ctx, moved.row);
}

export async function acceptReturn(
  ctx: Context,
  id: string,
  { reason, restock }: { reason: string; restock: boolean },
) {
  const { row, order } = await loadReturn(ctx, id);
  if (row.status === 'approved') return withOrder(ctx, row);
  const { amount, complete } = returnRefund(order, row.lines);
  const set = { amount, restocked: restock, decisionNote: reason || null, decidedAt: ctx.clock.now() };
  const moved = moveReturn<ReturnRow>(ctx, {
    row,
    name: 'approve',
    by: 'operator',
    set,
    notices: orderNotices.returnApproved(order, amount),
  });
  const changed = complete
    ? moveOrder(ctx, { row: order, name: 'completeReturn', by: 'system', set: { endedBecause: 'returned' } })
    : amendOrder(order);
  const restocked = (restock ? row.lines : []).map(({ lineId, qty }) => ({
    ...found(order.lines.find((line) => line.id === lineId)),
    units: -qty,
    dealUnits: 0,
  }));
  // A deal's limit is freed only when the whole order is undone.
  const undone = complete ? movementsOf(order, -1).map((movement) => ({ ...movement, units: 0 })) : [];
  const refund = await refundOn(ctx, order, 'returned', amount);
  await ctx.db.commit(changed.writes, moved.writes, refund.writes, moveStock([...restocked, ...undone]));
  return withOrder(ctx, moved.row);
}

export async function returnsIn(ctx: Context, query: PageQuery & Pick<ReturnRow, 'status'>) {
  const page = await pageReturns(ctx.db, query);
  const orders = await findOrders(
    ctx.db,
    page.items.map((row) => row.orderId),
  );
  const refunds = await refundsOn(ctx, orders);
  return mapPage(page, (row) => ({
    ...row,
    order: orderAnswer(found(orders.find(({ id }) => id === row.orderId)), refunds),
  }));
}
