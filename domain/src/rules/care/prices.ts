import { DAY, isBefore, plus, type Instant } from '../time';
import { spanMinutes, type Span } from './spans';

export const MIN_HOURLY_RATE = 10_000;
export const MAX_HOURLY_RATE = 50_000;

export const bookingPrice = (hourlyRate: number, span: Span): number =>
  Math.floor((hourlyRate * spanMinutes(span)) / 60);

export const feeOf = (amount: number): number => Math.floor(amount / 10);

/** What the caregiver keeps of a price, or of an hourly rate. */
export const takeHome = (amount: number): number => amount - feeOf(amount);

/** A parent who cancels at this very instant is already late. */
export const fullRefundBefore = (booking: { startAt: Instant }): Date => plus(booking.startAt, -DAY);

export const lateRefund = (paid: number): number => Math.ceil(paid / 2);

interface Paid {
  status: string;
  startAt: Instant;
  price: number;
  refunded: number;
}

/** What goes back to the parent if this party cancels now. A request was never charged. */
export function refundOnCancel(booking: Paid, party: string, now: Instant): number {
  if (booking.status === 'requested') return 0;
  const paid = booking.price - booking.refunded;
  return party === 'parent' && !isBefore(now, fullRefundBefore(booking)) ? lateRefund(paid) : paid;
}
