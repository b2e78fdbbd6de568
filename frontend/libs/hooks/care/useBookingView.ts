import {
  bookingActions,
  sideOf,
  startClosesAt,
  type BookingAction,
} from '@dodam/domain/rules/care/bookingMoves';
import { isBefore, millis, SECOND } from '@dodam/domain/rules/time';
import type { Booking } from '@dodam/domain/schemas/care/bookings';
import { useFormat, type Format } from '@/libs/i18n/format';
import { serverNow } from '@/libs/stores/clock';
import { useNow } from '../useClock';
import { useMe } from '../useMe';

/** The ways out, which are kept apart from the moves that carry a booking forward. */
export const isExit = (action: BookingAction): boolean => action === 'cancel' || action === 'reportProblem';

export type BookingView = ReturnType<typeof useBookingView>;

/** Names where they are known, else ages. */
export const childrenText = (
  f: Format,
  children: { name: string | null; ageMonths: number | null }[],
): string =>
  children
    .map(
      ({ name, ageMonths }) => name || (ageMonths === null ? f.childName({ name: '' }) : f.months(ageMonths)),
    )
    .join(', ') || f.childName({ name: '' });

/** An answer stays in memory, or on the phone, for longer than its details are shared. */
function withoutDetails(booking: Booking, hideNames: boolean): Booking {
  const children = hideNames ? booking.children.map((child) => ({ ...child, name: null })) : booking.children;
  return { ...booking, children, sharedUntil: null, address: null, parentPhone: null, caregiverPhone: null };
}

/** A saved copy cannot know that care has begun since, so it never says that nobody came. */
const lastSureMoment = (booking: Booking, now: number): number =>
  booking.status === 'accepted' && !booking.noShowReportedAt && !booking.escalatedAt
    ? Math.min(now, millis(startClosesAt(booking)) - SECOND)
    : now;

/** A booking as this person may see it now, with the moves that the domain's table gives them. */
export function useBookingView(answer: Booking, isCurrent = true) {
  const f = useFormat();
  const side = sideOf(answer, useMe().id);
  const clock = Math.max(useNow(5 * SECOND), serverNow());
  const now = isCurrent ? clock : lastSureMoment(answer, clock);
  const expired = !!answer.sharedUntil && !isBefore(clock, answer.sharedUntil);
  const booking = expired ? withoutDetails(answer, side === 'caregiver') : answer;
  const other =
    side === 'parent'
      ? { ...booking.caregiver, phone: booking.caregiverPhone }
      : { ...booking.parent, photoUrl: null, phone: booking.parentPhone };
  const reportOpen = booking.problems.some(({ by, settledAt }) => by === side && !settledAt);
  const actions = bookingActions(booking, side, now).filter(
    (action) => action !== 'reportProblem' || !reportOpen,
  );
  return { booking, side, now, other, actions, children: childrenText(f, booking.children) };
}
