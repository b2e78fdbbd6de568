import { paymentUnderway, productRecalled, returnIsOpen } from '@dodam/domain/refusals/shop';
import { assertMove } from '@dodam/domain/rules/moves';
import { DELIVERED_AFTER, hasOpenReturn, hasRecall, orderMoves } from '@dodam/domain/rules/shop/orders';
import { returnedQty } from '@dodam/domain/rules/shop/returns';
import { plus } from '@dodam/domain/rules/time';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import type { Writes } from '../../core/database/writes';
import { lapsedHolds, ordersShippedBy, type FullOrder } from '../../repository/shop/orders';
import { moveStock } from '../../repository/shop/stock';
import { sweep } from '../sweep';
import { orderNotices } from './notices';
import { anyOrder, loadOrder, movementsOf, moveOrder, ownOrder, refundOn } from './orders';

const BATCH = 50;

async function apply(ctx: Context, id: string, ...writes: Writes[]) {
  await ctx.db.commit(writes);
  return anyOrder(ctx, id);
}

const restockAll = (order: FullOrder) => moveStock(movementsOf(order, -1));

async function cancelPaid(ctx: Context, row: FullOrder, by: 'buyer' | 'operator', reason = '') {
  const endedBecause = `cancelled_by_${by}` as const;
  const notices = by === 'operator' ? orderNotices.cancelled(row) : [];
  const moved = moveOrder<FullOrder>(ctx, {
    row,
    name: 'cancel',
    by,
    set: { endedBecause },
    note: reason || null,
    notices,
  });
  return apply(ctx, row.id, moved.writes, (await refundOn(ctx, row, endedBecause)).writes, restockAll(row));
}

export async function cancelMine(ctx: Context, actor: Actor, id: string) {
  const row = await ownOrder(ctx, actor, id);
  if (row.status === 'cancelled') return anyOrder(ctx, id);
  if (row.status !== 'pending_payment') return cancelPaid(ctx, row, 'buyer');
  if (row.paymentState === 'processing') throw paymentUnderway();
  const moved = moveOrder(ctx, { row, name: 'drop', by: 'buyer', set: { endedBecause: 'dropped' } });
  return apply(ctx, id, moved.writes, restockAll(row));
}

export async function cancelForBuyer(ctx: Context, id: string, reason: string) {
  const row = await loadOrder(ctx, id);
  return row.status === 'cancelled' ? anyOrder(ctx, id) : cancelPaid(ctx, row, 'operator', reason);
}

export async function ship(ctx: Context, id: string, parcel: { carrier: string; trackingNumber: string }) {
  const row = await loadOrder(ctx, id);
  if (row.status === 'paid' && hasRecall(row)) throw productRecalled();
  const set = { ...parcel, shippedAt: ctx.clock.now() };
  const notices = orderNotices.shipped(row, parcel.carrier);
  return apply(
    ctx,
    id,
    moveOrder<FullOrder>(ctx, { row, name: 'ship', by: 'operator', set, notices }).writes,
  );
}

const delivery = (ctx: Context, row: FullOrder, by: 'buyer' | 'operator' | 'system') =>
  moveOrder<FullOrder>(ctx, {
    row,
    name: by === 'system' ? 'assumeDelivered' : 'deliver',
    by,
    set: { deliveredAt: ctx.clock.now() },
    notices: by === 'buyer' ? [] : orderNotices.delivered(row),
  }).writes;

export const receiveMine = async (ctx: Context, actor: Actor, id: string) =>
  apply(ctx, id, delivery(ctx, await ownOrder(ctx, actor, id), 'buyer'));

export const markDelivered = async (ctx: Context, id: string) =>
  apply(ctx, id, delivery(ctx, await loadOrder(ctx, id), 'operator'));

export async function refundWhole(
  ctx: Context,
  id: string,
  { reason, restock }: { reason: string; restock: boolean },
) {
  const row = await loadOrder(ctx, id);
  if (row.status === 'refunded') return anyOrder(ctx, id);
  if (hasOpenReturn(row)) throw returnIsOpen();
  assertMove(orderMoves.refund, row, 'operator', ctx.clock.now());
  const endedBecause = row.status === 'shipped' ? 'lost' : 'refunded_by_operator';
  const refund = await refundOn(ctx, row, endedBecause);
  const moved = moveOrder<FullOrder>(ctx, {
    row,
    name: 'refund',
    by: 'operator',
    set: { endedBecause, restocked: restock },
    note: reason || null,
    notices: orderNotices.refunded(row, refund.amount),
  });
  const movements = row.lines.map((line) => ({
    ...line,
    units: restock ? returnedQty(row, line.id) - line.qty : 0,
    dealUnits: -line.qty,
  }));
  return apply(ctx, id, moved.writes, refund.writes, moveStock(movements));
}

export const releaseLapsedHolds = async (ctx: Context) =>
  sweep(ctx, await lapsedHolds(ctx.db, ctx.clock.now(), BATCH), (row) => {
    const moved = moveOrder(ctx, {
      row,
      name: 'expire',
      by: 'system',
      set: { endedBecause: 'expired' },
      notices: orderNotices.expired(row),
    });
    return ctx.db.commit(moved.writes, restockAll(row));
  });

export const assumeDeliveries = async (ctx: Context) =>
  sweep(ctx, await ordersShippedBy(ctx.db, plus(ctx.clock.now(), -DELIVERED_AFTER), BATCH), (row) =>
    ctx.db.commit(delivery(ctx, row, 'system')),
  );
