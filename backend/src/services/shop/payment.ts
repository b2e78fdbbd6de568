import { paymentDeclined } from '@dodam/domain/refusals/money';
import { holdEnded, productRecalled } from '@dodam/domain/refusals/shop';
import { assertMove } from '@dodam/domain/rules/moves';
import { hasRecall, orderMoves } from '@dodam/domain/rules/shop/orders';
import type { Actor } from '../../core/access';
import type { ChargeHandler, Context } from '../../core/context';
import type { Writes } from '../../core/database/writes';
import type { Charge } from '../../models/money/charges';
import { findLiveCharge } from '../../repository/money/charges';
import { takeOutOfCart } from '../../repository/shop/cart';
import type { FullOrder } from '../../repository/shop/orders';
import { orderAnswer } from '../../serializer/shop/orders';
import { notify } from '../account/inbox';
import { openCharge, runCharge } from '../money/charges';
import { assertPaymentMethod } from '../money/processor';
import { orderNotices } from './notices';
import { amendOrder, describeOrder, loadOrder, moveOrder, ownOrder } from './orders';

/** While its charge is open an order cannot end, so an approval always finds its goods still held. */
function afterCharge(ctx: Context, order: FullOrder, charge: Charge): { row: FullOrder; writes: Writes } {
  if (charge.status !== 'approved') return amendOrder(order, { paymentState: 'declined' });
  const set = { paymentState: 'paid', paymentRef: charge.ref, paidAt: ctx.clock.now() } as const;
  const { row, entry, writes } = moveOrder<FullOrder>(ctx, {
    row: order,
    name: 'confirmPayment',
    by: 'system',
    set,
  });
  return {
    row: { ...row, timeline: [...row.timeline, entry] },
    writes: [writes, order.fromCart && takeOutOfCart({ userId: order.userId, orderId: order.id })],
  };
}

/** For an outcome that comes when the buyer may no longer be waiting, so it also tells them. */
export const orderChargeEnded: ChargeHandler = async (ctx, charge, record) => {
  const order = await loadOrder(ctx, charge.subjectId);
  // If someone else has recorded the outcome, `record` loses its race, which is how the caller learns of it.
  if (order.paymentState !== 'processing') return ctx.db.commit(record);
  const notices = charge.status === 'approved' ? orderNotices.paid(order) : orderNotices.declined(order);
  await ctx.db.commit(record, afterCharge(ctx, order, charge).writes, notify(ctx, notices));
};

async function startCharge(ctx: Context, order: FullOrder, method: string) {
  if (order.endedBecause === 'expired') throw holdEnded();
  if (order.status === 'pending_payment' && hasRecall(order)) throw productRecalled();
  assertMove(orderMoves.pay, order, 'buyer', ctx.clock.now());
  await assertPaymentMethod(ctx, order.userId, method);
  const { row, writes } = amendOrder(order, { paymentState: 'processing' });
  const { charge, write } = openCharge(ctx, {
    subjectType: 'order',
    subjectId: order.id,
    userId: order.userId,
    method,
    amount: order.total,
  });
  await ctx.db.commit(writes, write);
  return { order: row, charge };
}

/** Gives the order as the processor's answer leaves it. */
async function collect(
  ctx: Context,
  { order, charge }: { order: FullOrder; charge: Charge },
): Promise<FullOrder> {
  let settled: FullOrder | undefined;
  await runCharge(ctx, charge, async (_, ended, record) => {
    const { row, writes } = afterCharge(ctx, order, ended);
    await ctx.db.commit(record, writes);
    settled = row;
  });
  return settled ?? loadOrder(ctx, order.id);
}

/** Asking again never starts a second attempt: it repeats the open one, under the same key. */
async function attempt(ctx: Context, order: FullOrder, method: string): Promise<FullOrder> {
  if (order.paymentState !== 'processing') return collect(ctx, await startCharge(ctx, order, method));
  const charge = await findLiveCharge(ctx.db, order.id);
  return charge?.status === 'open' ? collect(ctx, { order, charge }) : loadOrder(ctx, order.id);
}

export async function pay(ctx: Context, actor: Actor, id: string, method: string) {
  const before = await ownOrder(ctx, actor, id);
  if (before.paymentState === 'paid' && !before.endedBecause) return describeOrder(ctx, before);
  const order = await attempt(ctx, before, method);
  if (order.paymentState === 'declined') throw paymentDeclined();
  return orderAnswer(order);
}
