import { HOUR, isBefore, millis, plus, type Instant } from '../time';
import {
  bookingMoves,
  expiresAt,
  reviewClosesAt,
  startClosesAt,
  startOpensAt,
  type BookingSide,
  type BookingState,
} from './bookingMoves';
import { fullRefundBefore } from './prices';

const timedMoves = ['expire', 'autoComplete', 'refundNoShow', 'escalate'] as const;

interface Due<Kind> {
  kind: Kind;
  at: Date;
}

/** The move that time alone will make. At most one applies to a booking. */
export function timedMove(booking: BookingState): Due<(typeof timedMoves)[number]> | undefined {
  const moves = bookingMoves(booking);
  for (const kind of timedMoves) {
    const { from, when, opens } = moves[kind];
    if (opens && from.includes(booking.status) && (when?.(booking) ?? true)) {
      return { kind, at: new Date(opens(booking)) };
    }
  }
  return undefined;
}

export type DeadlineKind =
  (typeof timedMoves)[number] | 'fullRefundEnds' | 'startOpens' | 'startCloses' | 'reviewCloses';

/** The next instant at which something changes for this side. */
export function nextDeadline(
  booking: BookingState,
  side: BookingSide,
  now: Instant,
): Due<DeadlineKind> | undefined {
  const ahead: Due<DeadlineKind>[] = [];
  if (booking.status === 'accepted') {
    if (side === 'parent') ahead.push({ kind: 'fullRefundEnds', at: fullRefundBefore(booking) });
    ahead.push({ kind: 'startOpens', at: startOpensAt(booking) });
    ahead.push({ kind: 'startCloses', at: startClosesAt(booking) });
  }
  if (booking.status === 'completed' && side === 'parent' && !booking.reviewed) {
    ahead.push({ kind: 'reviewCloses', at: reviewClosesAt(booking) });
  }
  return [...ahead, timedMove(booking)].find((due) => due && isBefore(now, due.at));
}

export type ReminderKind = 'expiresSoon' | 'startsSoon' | 'notStarted';

/** The reminders that are still to come after `since`, in order. */
export function remindersAfter(booking: BookingState, since: Instant): Due<ReminderKind>[] {
  const all: Due<ReminderKind>[] = [];
  if (booking.status === 'requested' && booking.paymentState === 'none') {
    all.push({ kind: 'expiresSoon', at: plus(expiresAt(booking), -2 * HOUR) });
  }
  if (booking.status === 'accepted' && !booking.noShowReportedAt && !booking.escalatedAt) {
    all.push({ kind: 'startsSoon', at: plus(booking.startAt, -2 * HOUR) });
    all.push({ kind: 'notStarted', at: startClosesAt(booking) });
  }
  return all.filter((reminder) => isBefore(since, reminder.at));
}

/** When the server must next look at this booking by itself. */
export function nextWake(booking: BookingState, remindedAt: Instant): Date | null {
  const times = [timedMove(booking), ...remindersAfter(booking, remindedAt)].flatMap((due) =>
    due ? [millis(due.at)] : [],
  );
  return times.length > 0 ? new Date(Math.min(...times)) : null;
}
