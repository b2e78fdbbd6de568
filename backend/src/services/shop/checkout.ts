import { randomInt } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { cartChanged, paymentUnderway, tooManyUnits } from '@dodam/domain/refusals/shop';
import { assertNewOrder, assertReuse, MAX_QTY, mergeChoices } from '@dodam/domain/rules/shop/checkout';
import { HOLD, ORDER_NUMBERS_PER_DAY, orderNumber } from '@dodam/domain/rules/shop/orders';
import { totalsOf } from '@dodam/domain/rules/shop/prices';
import { isBefore, plus } from '@dodam/domain/rules/time';
import type { Selection } from '@dodam/domain/schemas/shop/cart';
import type { OrderInput } from '@dodam/domain/schemas/shop/orders';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import type { Decision } from '../../core/database/writes';
import { extend } from '../../core/extend';
import { newId } from '../../core/ids';
import type { OrderRow } from '../../models/shop/orders';
import { insertTimeline } from '../../repository/account/history';
import type { Shopper } from '../../repository/shop/cart';
import { insertOrder, type FullOrder } from '../../repository/shop/orders';
import { moveStock } from '../../repository/shop/stock';
import { cartAnswer, cartLines, pricedLine, type PricedLine } from '../../serializer/shop/cart';
import { orderAnswer } from '../../serializer/shop/orders';
import { snapshotAddress } from '../account/addresses';
import { offerFor, shopperFor } from './cart';
import { amendOrder, loadOrder, movementsOf, moveOrder } from './orders';

function selectLines(shopper: Shopper, { itemIds, lines }: Selection): PricedLine[] {
  if (lines) {
    return mergeChoices(lines).map((choice) => {
      if (choice.qty > MAX_QTY) throw tooManyUnits(MAX_QTY);
      const offer = offerFor(shopper, choice);
      return pricedLine(shopper, offer, { id: offer.variantId, qty: choice.qty });
    });
  }
  const selected = cartLines(shopper).filter(({ id }) => itemIds?.includes(id) ?? true);
  if (itemIds && selected.length < new Set(itemIds).size) throw cartChanged();
  return selected;
}

const isHeldAlready = ({ pending }: Shopper, lines: PricedLine[], now: Date): boolean =>
  pending !== null &&
  isBefore(now, pending.holdEndsAt) &&
  isDeepStrictEqual(pending.held, Object.fromEntries(lines.map((line) => [line.variantId, line.qty])));

export async function quoteFor(ctx: Context, actor: Actor, selection: Selection) {
  const shopper = await shopperFor(ctx, actor, selection.lines);
  const now = ctx.clock.now();
  const lines = selectLines(shopper, selection);
  const held =
    shopper.pending && isHeldAlready(shopper, lines, now) ? await loadOrder(ctx, shopper.pending.id) : null;
  const quoted = lines.map((line) => {
    const { unitPrice, listPrice } =
      held?.lines.find(({ variantId }) => variantId === line.variantId) ?? line;
    return { ...line, unitPrice, listPrice };
  });
  return { ...cartAnswer(shopper, now, quoted), reusesOrder: held !== null };
}

type Delivery = Pick<OrderRow, 'addressSnapshot' | 'note' | 'fromCart'>;

function newOrder(actor: Actor, turn: number, lines: PricedLine[], delivery: Delivery, now: Date): FullOrder {
  const id = newId();
  const status = 'pending_payment';
  return {
    id,
    ...delivery,
    ...totalsOf(lines),
    number: orderNumber(now, randomInt(ORDER_NUMBERS_PER_DAY)),
    userId: actor.id,
    turn,
    status,
    version: 1,
    paymentState: 'unpaid',
    paymentRef: null,
    endedBecause: null,
    restocked: false,
    carrier: null,
    trackingNumber: null,
    createdAt: now,
    holdEndsAt: plus(now, HOLD),
    paidAt: null,
    shippedAt: null,
    deliveredAt: null,
    lines: lines.map((line) =>
      extend(line, {
        id: newId(),
        orderId: id,
        userId: actor.id,
        neighborhoodId: actor.neighborhoodId,
        dealId: line.deal?.id ?? null,
        recallNotice: null,
        reviewed: false,
      }),
    ),
    returns: [],
    timeline: [{ subjectId: id, event: 'place', status, by: 'buyer', note: null, at: now }],
  };
}

function reuse(order: FullOrder, delivery: Delivery) {
  if (isDeepStrictEqual(order, { ...order, ...delivery })) return { answer: orderAnswer(order) };
  const { row, writes } = amendOrder(order, delivery);
  return { answer: orderAnswer(row), writes };
}

function giveUp(ctx: Context, row: FullOrder, now: Date) {
  if (row.paymentState === 'processing') throw paymentUnderway();
  return now < row.holdEndsAt
    ? moveOrder(ctx, { row, name: 'drop', by: 'buyer', set: { endedBecause: 'replaced' } })
    : moveOrder(ctx, { row, name: 'expire', by: 'system', set: { endedBecause: 'expired' } });
}

export async function checkOut(
  ctx: Context,
  actor: Actor,
  input: OrderInput,
): Promise<Decision<ReturnType<typeof orderAnswer>>> {
  const [addressSnapshot, shopper] = await Promise.all([
    snapshotAddress(ctx, actor, input.addressId),
    shopperFor(ctx, actor, input.lines),
  ]);
  const delivery = { addressSnapshot, note: input.note, fromCart: !input.lines };
  const now = ctx.clock.now();
  const lines = selectLines(shopper, input);

  const earlier = shopper.pending && (await loadOrder(ctx, shopper.pending.id));
  // It was paid or ended between the two reads, so the cart, the stock and the limits have moved.
  if (earlier && earlier.status !== 'pending_payment') return checkOut(ctx, actor, input);
  if (earlier && isHeldAlready(shopper, lines, now)) {
    assertReuse(lines, earlier.total, input.expectedTotal);
    return reuse(earlier, delivery);
  }

  assertNewOrder(lines, input.expectedTotal);
  const order = newOrder(actor, shopper.lastTurn + 1, lines, delivery, now);
  const writes = [
    earlier && giveUp(ctx, earlier, now).writes,
    insertOrder(order),
    insertTimeline(order.timeline),
    moveStock([...(earlier ? movementsOf(earlier, -1) : []), ...movementsOf(order, 1)]),
  ];
  return { answer: orderAnswer(order), writes };
}
