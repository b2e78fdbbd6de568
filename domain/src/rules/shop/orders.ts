import { holdEnded } from '../../refusals/shop';
import type { Move } from '../moves';
import { DAY, koreanDate, MINUTE, plus, type Instant } from '../time';

export const orderStatuses = [
  'pending_payment',
  'paid',
  'shipped',
  'delivered',
  'cancelled',
  'refunded',
] as const;
export type OrderStatus = (typeof orderStatuses)[number];

/** Paid and not undone: these count toward a deal's limit and toward "bought by". */
export const boughtStatuses = ['paid', 'shipped', 'delivered'] as const satisfies OrderStatus[];

/** `processing` lasts until the processor reports an outcome. */
export const paymentStates = ['unpaid', 'processing', 'declined', 'paid'] as const;
export type PaymentState = (typeof paymentStates)[number];

export const orderEndings = [
  'dropped',
  'replaced',
  'expired',
  'cancelled_by_buyer',
  'cancelled_by_operator',
  'lost',
  'refunded_by_operator',
  'returned',
] as const;
export type OrderEnding = (typeof orderEndings)[number];

export const HOLD = 15 * MINUTE;
export const DELIVERED_AFTER = 7 * DAY;

export type OrderParty = 'buyer' | 'operator' | 'system';

export interface OrderFacts {
  status: OrderStatus;
  paymentState: PaymentState;
  holdEndsAt: Instant;
  shippedAt: Instant | null;
  lines: readonly { recallNotice: string | null }[];
  returns: readonly { status: string }[];
}

export const hasRecall = (order: OrderFacts): boolean => order.lines.some((line) => line.recallNotice);

export const hasOpenReturn = (order: OrderFacts): boolean =>
  order.returns.some((asked) => asked.status === 'requested');

const notCharging = (order: OrderFacts) => order.paymentState !== 'processing';
const holdEnd = (order: OrderFacts) => order.holdEndsAt;

const moves = {
  pay: {
    from: ['pending_payment'],
    to: 'paid',
    by: ['buyer'],
    deadline: holdEnd,
    when: (order) => notCharging(order) && !hasRecall(order),
    tooLate: holdEnded,
  },
  // A payment that started in time keeps its goods, however late the approval comes.
  confirmPayment: { from: ['pending_payment'], to: 'paid', by: ['system'] },
  drop: { from: ['pending_payment'], to: 'cancelled', by: ['buyer'], when: notCharging },
  expire: { from: ['pending_payment'], to: 'cancelled', by: ['system'], opens: holdEnd, when: notCharging },
  cancel: { from: ['paid'], to: 'cancelled', by: ['buyer', 'operator'] },
  ship: { from: ['paid'], to: 'shipped', by: ['operator'], when: (order) => !hasRecall(order) },
  deliver: { from: ['shipped'], to: 'delivered', by: ['buyer', 'operator'] },
  assumeDelivered: {
    from: ['shipped'],
    to: 'delivered',
    by: ['system'],
    opens: (order) => plus(order.shippedAt ?? 0, DELIVERED_AFTER),
  },
  refund: {
    from: ['shipped', 'delivered'],
    to: 'refunded',
    by: ['operator'],
    when: (order) => !hasOpenReturn(order),
  },
  completeReturn: { from: ['delivered'], to: 'refunded', by: ['system'] },
} satisfies Record<string, Move<OrderFacts, OrderParty>>;

export type OrderMove = keyof typeof moves;
export const orderMoves: Record<OrderMove, Move<OrderFacts, OrderParty>> = moves;

export const ORDER_NUMBERS_PER_DAY = 100_000_000;

/** `270106-48217735`: easy to read out, and silent about how much the shop sells. */
export const orderNumber = (createdAt: Instant, drawn: number): string =>
  `${koreanDate(createdAt).slice(2).replaceAll('-', '')}-${String(drawn).padStart(8, '0')}`;
