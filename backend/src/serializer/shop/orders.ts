import { savingsOf } from '@dodam/domain/rules/shop/prices';
import { extend } from '../../core/extend';
import type { RefundRow } from '../../models/money/charges';
import type { FullOrder } from '../../repository/shop/orders';
import { optionIdOf } from './products';

const MOVES_MONEY = new Set(['confirmPayment', 'cancel', 'refund', 'completeReturn']);

export const orderAnswer = (order: FullOrder, refunds: RefundRow[] = []) =>
  extend(order, {
    savings: savingsOf(order.lines),
    lines: order.lines.map((line) => extend(line, { optionId: optionIdOf(line) })),
    timeline: order.timeline.map((entry) =>
      extend(entry, {
        amount: MOVES_MONEY.has(entry.event) ? order.total : null,
      }),
    ),
    refunds: refunds.filter((refund) => refund.subjectId === order.id),
  });
