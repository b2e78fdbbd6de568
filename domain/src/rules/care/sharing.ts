import { DAY, HOUR, isBefore, millis, plus, type Instant } from '../time';
import {
  autoCompletesAt,
  isActive,
  problemsCloseAt,
  type BookingSide,
  type BookingState,
} from './bookingMoves';

/**
 * Until when the address, the phone numbers and the care cards may be shown, or null if they may not be now.
 * A copy on a phone carries this instant.
 */
export function sharedUntil(
  booking: BookingState & { caregiverSuspended: boolean },
  now: Instant,
): Date | null {
  if (booking.caregiverSuspended) return null;
  if (booking.status === 'accepted')
    return new Date(Math.max(millis(booking.endAt) + DAY, millis(now) + HOUR));
  if (booking.status !== 'in_progress' && booking.status !== 'completed') return null;
  const until = plus(booking.closedAt ?? autoCompletesAt(booking), DAY);
  return isBefore(now, until) ? until : null;
}

/** Messages can always be read. They can be sent while a booking is open, or a problem can still be reported. */
export const canMessage = (booking: BookingState, now: Instant): boolean =>
  isActive(booking) || (!!booking.acceptedAt && isBefore(now, problemsCloseAt(booking)));

export const canWriteLog = (booking: BookingState, side: BookingSide, now: Instant): boolean =>
  side === 'caregiver' && booking.status === 'in_progress' && isBefore(now, autoCompletesAt(booking));
