import { invalidState } from '../../refusals/common';
import { returnTooLate, returnTooMany } from '../../refusals/shop';
import type { Move } from '../moves';
import { addMonths, DAY, daysBetween, isBefore, koreanDate, plus, type Instant } from '../time';
import { sumOf } from './prices';

export const RETURN_DAYS = 7;
export const FAULT_MONTHS = 3;
export const MAX_RETURN_PHOTOS = 5;

export const returnStatuses = ['requested', 'approved', 'rejected', 'withdrawn'] as const;
export type ReturnStatus = (typeof returnStatuses)[number];

const moves = {
  approve: { from: ['requested'], to: 'approved', by: ['operator'] },
  reject: { from: ['requested'], to: 'rejected', by: ['operator'] },
  withdraw: { from: ['requested'], to: 'withdrawn', by: ['buyer'] },
} satisfies Record<string, Move<{ status: ReturnStatus }, 'buyer' | 'operator'>>;

export type ReturnMove = keyof typeof moves;
export const returnMoves: Record<ReturnMove, Move<{ status: ReturnStatus }, 'buyer' | 'operator'>> = moves;

export interface ReturnedLine {
  lineId: string;
  qty: number;
}

interface ReturnableOrder {
  status: string;
  shipping: number;
  deliveredAt: Instant | null;
  lines: readonly { id: string; qty: number; unitPrice: number }[];
  returns: readonly { status: ReturnStatus; lines: readonly ReturnedLine[] }[];
}

export function returnDeadline(deliveredAt: Instant, fault: boolean): Date {
  const day = koreanDate(deliveredAt);
  return plus(deliveredAt, (fault ? daysBetween(day, addMonths(day, FAULT_MONTHS)) : RETURN_DAYS) * DAY);
}

const unitsOf = (lines: readonly ReturnedLine[], lineId: string): number =>
  sumOf(lines, (line) => (line.lineId === lineId ? line.qty : 0));

const linesIn = (order: ReturnableOrder, statuses: ReturnStatus[]): ReturnedLine[] =>
  order.returns.flatMap((asked) => (statuses.includes(asked.status) ? asked.lines : []));

export const returnedQty = (order: ReturnableOrder, lineId: string): number =>
  unitsOf(linesIn(order, ['approved']), lineId);

/** What is neither back nor already asked for. */
export const returnableQty = (order: ReturnableOrder, lineId: string): number =>
  (order.lines.find((line) => line.id === lineId)?.qty ?? 0) -
  unitsOf(linesIn(order, ['requested', 'approved']), lineId);

const inReturnWindow = (order: ReturnableOrder, fault: boolean, now: Instant): boolean =>
  order.deliveredAt !== null && isBefore(now, returnDeadline(order.deliveredAt, fault));

export const canAskReturn = (order: ReturnableOrder, fault: boolean, now: Instant): boolean =>
  order.status === 'delivered' &&
  inReturnWindow(order, fault, now) &&
  order.lines.some((line) => returnableQty(order, line.id) > 0);

export function assertReturn(
  order: ReturnableOrder,
  asked: { lines: readonly ReturnedLine[]; fault: boolean },
  now: Instant,
): void {
  if (order.status !== 'delivered') throw invalidState();
  if (!inReturnWindow(order, asked.fault, now)) throw returnTooLate(RETURN_DAYS, FAULT_MONTHS);
  const tooMany = asked.lines.some(
    ({ lineId }) => unitsOf(asked.lines, lineId) > returnableQty(order, lineId),
  );
  if (tooMany) throw returnTooMany();
}

/** What approving these lines refunds: the unit prices paid, and shipping once everything is back. */
export function returnRefund(order: ReturnableOrder, lines: readonly ReturnedLine[]) {
  const complete = order.lines.every(
    (line) => returnedQty(order, line.id) + unitsOf(lines, line.id) === line.qty,
  );
  const goods = sumOf(order.lines, (line) => line.unitPrice * unitsOf(lines, line.id));
  return { amount: goods + (complete ? order.shipping : 0), complete };
}
