import {
  problemWindowClosed,
  requestExpired,
  reviewWindowClosed,
  startWindowClosed,
  startWindowNotOpen,
} from '../../refusals/care';
import { openMoves, type Move } from '../moves';
import { DAY, HOUR, millis, MINUTE, plus, type Instant } from '../time';

export const bookingStatuses = [
  'requested',
  'accepted',
  'declined',
  'cancelled',
  'in_progress',
  'completed',
  'expired',
] as const;
export type BookingStatus = (typeof bookingStatuses)[number];

export const activeStatuses = ['requested', 'accepted', 'in_progress'] as const satisfies BookingStatus[];

export const isActive = (booking: { status: BookingStatus }): boolean =>
  activeStatuses.some((status) => status === booking.status);

export const paymentStates = ['none', 'charging', 'paid', 'declined'] as const;

/** Why a booking was declined, was cancelled or expired. */
export const endReasons = [
  'declined',
  'unanswered',
  'withdrawn',
  'other_accepted',
  'time_taken',
  'child_booked',
  'payment_failed',
  'parent_cancelled',
  'caregiver_cancelled',
  'operator_cancelled',
  'caregiver_suspended',
  'no_show',
] as const;
export type EndReason = (typeof endReasons)[number];

export type BookingSide = 'parent' | 'caregiver';
export type BookingParty = BookingSide | 'operator' | 'system';

/** The fields that decide what can happen next. A row and an answer both have them. */
export interface BookingState {
  status: BookingStatus;
  paymentState: (typeof paymentStates)[number];
  createdAt: Instant;
  startAt: Instant;
  endAt: Instant;
  acceptedAt: Instant | null;
  closedAt: Instant | null;
  noShowReportedAt: Instant | null;
  escalatedAt: Instant | null;
  reviewed: boolean;
}

export const expiresAt = (booking: Pick<BookingState, 'createdAt' | 'startAt'>): Date =>
  new Date(Math.min(millis(booking.createdAt) + DAY, millis(booking.startAt)));
export const startOpensAt = (booking: BookingState): Date => plus(booking.startAt, -30 * MINUTE);
export const startClosesAt = (booking: BookingState): Date => plus(booking.startAt, 30 * MINUTE);
export const escalatesAt = (booking: BookingState): Date => plus(startClosesAt(booking), 48 * HOUR);
export const noShowRefundAt = (booking: BookingState): Date =>
  plus(booking.noShowReportedAt ?? booking.startAt, DAY);
export const autoCompletesAt = (booking: BookingState): Date => plus(booking.endAt, 2 * HOUR);

/** While a booking is open, this counts from the latest that it could complete by itself. */
const afterClosing = (days: number) => (booking: BookingState) =>
  plus(booking.closedAt ?? autoCompletesAt(booking), days * DAY);
export const reviewClosesAt = afterClosing(14);
export const problemsCloseAt = afterClosing(7);

const unanswered = (booking: BookingState) => booking.paymentState === 'none';
const charging = (booking: BookingState) => booking.paymentState === 'charging';
const unexplained = (booking: BookingState) => !booking.noShowReportedAt && !booking.escalatedAt;
const noShowStands = (booking: BookingState) => !!booking.noShowReportedAt && !booking.escalatedAt;

export type BookingMove = Move<BookingState, BookingParty>;

const answering = {
  from: ['requested'],
  by: ['caregiver'],
  when: unanswered,
  deadline: expiresAt,
  tooLate: requestExpired,
} satisfies Omit<BookingMove, 'to'>;

const table = {
  /** Claims the time and starts the charge. The charge's outcome makes the next move. */
  accept: { ...answering, to: 'requested' },
  decline: { ...answering, to: 'declined' },
  paymentApproved: {
    from: ['requested'],
    to: 'accepted',
    by: ['system'],
    when: charging,
    deadline: expiresAt,
  },
  paymentDeclined: { from: ['requested'], to: 'cancelled', by: ['system'], when: charging },
  withdraw: {
    from: ['requested'],
    to: 'cancelled',
    by: ['parent'],
    deadline: expiresAt,
    tooLate: requestExpired,
  },
  /** Another caregiver of the group got the booking. */
  supersede: { from: ['requested'], to: 'cancelled', by: ['system'] },
  /** The request has become impossible. */
  autoDecline: { from: ['requested'], to: 'declined', by: ['system'] },
  expire: { from: ['requested'], to: 'expired', by: ['system'], opens: expiresAt },

  parentCancel: { from: ['accepted'], to: 'cancelled', by: ['parent'], deadline: startClosesAt },
  caregiverCancel: { from: ['accepted'], to: 'cancelled', by: ['caregiver'] },
  operatorCancel: { from: activeStatuses, to: 'cancelled', by: ['operator'] },

  start: {
    from: ['accepted'],
    to: 'in_progress',
    by: ['caregiver'],
    opens: startOpensAt,
    deadline: startClosesAt,
    tooEarly: startWindowNotOpen,
    tooLate: startWindowClosed,
  },
  complete: { from: ['in_progress'], to: 'completed', by: ['caregiver'] },
  autoComplete: { from: ['in_progress'], to: 'completed', by: ['system'], opens: autoCompletesAt },

  /** Care took place although nobody pressed Start. It also takes back a report of a no-show. */
  confirm: {
    from: ['accepted'],
    to: 'completed',
    by: ['parent'],
    when: (booking) => !booking.escalatedAt,
    opens: startClosesAt,
    deadline: (booking) => (booking.noShowReportedAt ? noShowRefundAt(booking) : escalatesAt(booking)),
  },
  reportNoShow: {
    from: ['accepted'],
    to: 'accepted',
    by: ['parent'],
    when: unexplained,
    opens: startClosesAt,
    deadline: escalatesAt,
  },
  disputeNoShow: {
    from: ['accepted'],
    to: 'accepted',
    by: ['caregiver'],
    when: noShowStands,
    deadline: noShowRefundAt,
  },
  refundNoShow: {
    from: ['accepted'],
    to: 'cancelled',
    by: ['system'],
    when: noShowStands,
    opens: noShowRefundAt,
  },
  escalate: { from: ['accepted'], to: 'accepted', by: ['system'], when: unexplained, opens: escalatesAt },
  operatorComplete: {
    from: ['accepted'],
    to: 'completed',
    by: ['operator'],
    when: (booking) => !!booking.escalatedAt,
  },

  review: {
    from: ['completed'],
    to: 'completed',
    by: ['parent'],
    when: (booking) => !booking.reviewed,
    deadline: reviewClosesAt,
    tooLate: reviewWindowClosed,
  },
} satisfies Record<string, BookingMove>;

export type BookingMoveName = keyof typeof table;

/** What can happen at several statuses, and leaves the status as it is. */
const asides = {
  reportProblem: {
    from: ['accepted', 'in_progress', 'completed', 'cancelled'],
    by: ['parent', 'caregiver'],
    when: (booking) => !!booking.acceptedAt,
    deadline: problemsCloseAt,
    tooLate: problemWindowClosed,
  },
  refund: { from: bookingStatuses, by: ['operator'], when: (booking) => !!booking.acceptedAt },
  settle: { from: bookingStatuses, by: ['operator'] },
} satisfies Record<string, Omit<BookingMove, 'to'>>;

/** The `event` of a timeline entry. An acceptance shows as `paymentApproved`, once it is paid. */
export type BookingEvent = 'request' | BookingMoveName | keyof typeof asides;

export const bookingMoves = (booking: {
  status: BookingStatus;
}): Record<Exclude<BookingEvent, 'request'>, BookingMove> => ({
  ...table,
  reportProblem: { ...asides.reportProblem, to: booking.status },
  refund: { ...asides.refund, to: booking.status },
  settle: { ...asides.settle, to: booking.status },
});

const actionOfMove = {
  accept: 'accept',
  decline: 'decline',
  start: 'start',
  complete: 'complete',
  confirm: 'confirm',
  reportNoShow: 'reportNoShow',
  disputeNoShow: 'disputeNoShow',
  review: 'review',
  withdraw: 'cancel',
  parentCancel: 'cancel',
  caregiverCancel: 'cancel',
  reportProblem: 'reportProblem',
} as const;

/** Each is one call of the API. */
export type BookingAction = (typeof actionOfMove)[keyof typeof actionOfMove];

/** The buttons that this side has now, the main one first. */
export function bookingActions(booking: BookingState, side: BookingSide, now: Instant): BookingAction[] {
  const open: string[] = openMoves(bookingMoves(booking), booking, side, now);
  return Object.entries(actionOfMove).flatMap(([move, action]) => (open.includes(move) ? [action] : []));
}

export const sideOf = (booking: { parentId: string }, userId: string): BookingSide =>
  booking.parentId === userId ? 'parent' : 'caregiver';
