import { openMoves } from '../moves';
import type { Instant } from '../time';
import { bookingMoves, type BookingState } from './bookingMoves';

export type OperatorAction = 'cancel' | 'refund' | 'settle';

type Subject = BookingState & { price: number; refunded: number; problemOpen: boolean };

/** The operator's buttons on a booking. Each is one call of the API. */
export function operatorActions(booking: Subject, now: Instant): OperatorAction[] {
  const open = openMoves(bookingMoves(booking), booking, 'operator', now);
  const actions: (OperatorAction | false)[] = [
    open.includes('operatorCancel') && 'cancel',
    open.includes('refund') && booking.refunded < booking.price && 'refund',
    open.includes('settle') && booking.problemOpen && 'settle',
  ];
  return actions.filter((action) => action !== false);
}
