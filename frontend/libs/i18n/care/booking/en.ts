import type { BookingAction, BookingEvent, EndReason } from '@dodam/domain/rules/care/bookingMoves';
import type { DeadlineKind } from '@dodam/domain/rules/care/deadlines';
import { counted } from '../../plural';

/** A sentence about the other side, by name. */
type About = (name: string) => string;

const endedForParent: Record<EndReason, About> = {
  declined: (name) => `${name} could not take it. You were not charged.`,
  unanswered: (name) => `${name} did not answer in time. You were not charged.`,
  withdrawn: () => 'You withdrew this request. You were not charged.',
  other_accepted: () => 'Another neighbor whom you asked accepted first.',
  time_taken: (name) => `${name} is now booked at that time. You were not charged.`,
  child_booked: () => 'Your child now has other care booked at that time.',
  payment_failed: (name) => `${name} accepted, but your payment was declined. Ask again with another card.`,
  parent_cancelled: () => 'You cancelled this booking.',
  caregiver_cancelled: (name) => `${name} had to cancel. You get a full refund.`,
  operator_cancelled: () => 'Dodam cancelled this booking. Anything that you paid is refunded.',
  caregiver_suspended: (name) => `${name} is no longer available. Anything that you paid is refunded.`,
  no_show: (name) => `${name} did not come. You get a full refund.`,
};

const endedForCaregiver: Record<EndReason, About> = {
  declined: () => 'You declined this request.',
  unanswered: () => 'This request was not answered in time.',
  withdrawn: (name) => `${name} withdrew this request.`,
  other_accepted: () => 'Another caregiver accepted first.',
  time_taken: () => 'You accepted another booking at that time.',
  child_booked: () => 'The family found other care for that time.',
  payment_failed: (name) => `${name}’s payment was declined, so this time is free again.`,
  parent_cancelled: (name) => `${name} cancelled this booking.`,
  caregiver_cancelled: () => 'You cancelled this booking.',
  operator_cancelled: () => 'Dodam cancelled this booking.',
  caregiver_suspended: () => 'This ended because you are suspended as a caregiver.',
  no_show: () => 'This ended as a no-show, and the parent was refunded.',
};

const deadlines: Record<DeadlineKind, (at: string) => string> = {
  expire: (at) => `The request ends at no cost if it is not answered by ${at}.`,
  fullRefundEnds: (at) => `Cancel before ${at} for a full refund.`,
  startOpens: (at) => `The session can be started from ${at}.`,
  startCloses: (at) => `The session must be started by ${at}.`,
  autoComplete: (at) => `Unless it is completed sooner, it completes by itself on ${at}.`,
  refundNoShow: (at) => `Unless the no-show is disputed, it is refunded in full on ${at}.`,
  escalate: (at) => `If it is still unconfirmed on ${at}, Dodam looks into it.`,
  reviewCloses: (at) => `You can write a review until ${at}.`,
};

const events: Record<BookingEvent, string> = {
  request: 'Request sent',
  accept: 'Payment started',
  paymentApproved: 'Accepted and paid',
  paymentDeclined: 'Payment declined',
  decline: 'Declined by the caregiver',
  autoDecline: 'No longer possible',
  withdraw: 'Withdrawn by the parent',
  supersede: 'Another caregiver accepted',
  expire: 'No answer in time',
  parentCancel: 'Cancelled by the parent',
  caregiverCancel: 'Cancelled by the caregiver',
  operatorCancel: 'Cancelled by Dodam',
  start: 'Session started',
  complete: 'Session completed',
  autoComplete: 'Completed automatically',
  confirm: 'Confirmed by the parent',
  operatorComplete: 'Confirmed by Dodam',
  reportNoShow: 'No-show reported',
  disputeNoShow: 'No-show disputed',
  refundNoShow: 'Refunded as a no-show',
  escalate: 'Handed to Dodam',
  review: 'Review written',
  reportProblem: 'Problem reported',
  refund: 'Refund by Dodam',
  settle: 'Problem settled',
};

const actions: Record<BookingAction, string> = {
  accept: 'Accept',
  decline: 'Decline',
  start: 'Start session',
  complete: 'Complete session',
  confirm: 'Care took place',
  reportNoShow: 'Report a no-show',
  disputeNoShow: 'Dispute the no-show',
  review: 'Write a review',
  cancel: 'Cancel booking',
  reportProblem: 'Report a problem',
};

export const en = {
  list: {
    title: 'My bookings',
    sides: { parent: 'As a parent', caregiver: 'As a caregiver' },
    scopes: { active: 'Upcoming', past: 'Past' },
    empty: { active: 'No upcoming bookings', past: 'No past bookings' },
    emptyHint: {
      parent: 'Find a checked neighbor who is free when you need care.',
      caregiver: 'Requests from nearby families arrive here.',
    },
    findCare: 'Find care',
    unread: (count: number) => counted(count, 'new message'),
    cardUnread: 'Care card to read',
    problem: 'Problem open',
  },
  title: 'Booking',
  statuses: {
    requested: 'Requested',
    accepted: 'Accepted',
    declined: 'Declined',
    cancelled: 'Cancelled',
    in_progress: 'In progress',
    completed: 'Completed',
    expired: 'Expired',
  },
  headlines: {
    parent: {
      requested: (name: string) => `Waiting for ${name}`,
      accepted: (name: string) => `${name} is booked`,
      in_progress: (name: string, children: string) => `${name} is with ${children}`,
      completed: (name: string, children: string) => `${name} looked after ${children}`,
      ended: (name: string) => `Care with ${name}`,
    },
    caregiver: {
      requested: (name: string) => `${name} is asking for care`,
      accepted: (name: string) => `You are booked by ${name}`,
      in_progress: (_name: string, children: string) => `You are with ${children}`,
      completed: (name: string) => `You helped ${name}’s family`,
      ended: (name: string) => `Care for ${name}’s family`,
    },
  },
  ended: { parent: endedForParent, caregiver: endedForCaregiver },
  deadlines,
  events,
  actions,
  started: (time: string) => `Started ${time}`,
  ends: (time: string) => `Ends ${time}`,
  timeLeft: (left: string) => `${left} left to answer`,
  earn: (amount: string) => `You earn ${amount}`,
  notices: {
    charging: 'The payment is going through. This takes a moment.',
    notStarted: {
      parent: 'The session was never started. Tell us whether care took place.',
      caregiver: 'It is too late to start. Ask the parent to confirm that care took place.',
    },
    noShow: {
      parent: 'You reported a no-show.',
      caregiver: 'The parent reported that you did not come. If you did, dispute it.',
    },
    problemOpen: 'Dodam is looking into this booking. The earning is held until it is settled.',
    suspended: {
      parent: 'Dodam has suspended this caregiver. Please check on your child now.',
      caregiver: 'You are suspended as a caregiver. Stay with the child until the parent arrives.',
    },
  },
  details: {
    title: 'Details',
    when: 'When',
    children: 'Children',
    where: 'Where',
    notes: 'Notes',
    healthNotes: 'has health notes',
    afterAccepting: 'The address, phone number and care cards appear once you accept.',
    alsoAsked: 'Also asked',
    timeline: 'Timeline',
    problems: 'Problems',
    problemKinds: {
      reported: 'Problem reported',
      no_show_disputed: 'No-show disputed',
      never_started: 'Never started',
      caregiver_suspended: 'Caregiver suspended',
    },
    settled: 'Settled',
    open: 'Open',
    profile: (name: string) => `${name}’s profile`,
  },
  money: {
    title: 'Payment',
    due: 'Charged on acceptance',
    paid: 'Paid',
    notCharged: 'Charged',
    refundedToParent: 'Refunded to the parent',
    fee: 'Dodam’s fee (10%)',
    earning: 'You earn',
  },
  withdraw: 'Withdraw request',
  bookAgain: 'Book again',
  askAgain: 'Ask again',
  askOthers: 'Ask someone else',
  questions: {
    accept: (earning: string, when: string) => ({
      title: 'Accept this request?',
      message: `${when}. The parent is charged now, and you earn ${earning}.`,
    }),
    decline: {
      title: 'Decline this request?',
      message: 'The parent is told at once, and can ask someone else.',
    },
    withdraw: { title: 'Withdraw this request?', message: 'You have not been charged, so it costs nothing.' },
    cancel: 'Cancel this booking?',
    fullRefund: (refund: string) => `You get a full refund of ${refund}.`,
    lateRefund: (refund: string, paid: string) =>
      `It starts within 24 hours, so you get back half: ${refund} of ${paid}.`,
    caregiverCancel: (refund: string) =>
      `The parent gets ${refund} back and has to find someone else. You earn nothing for it.`,
    keep: 'Keep it',
    unreadCard: {
      title: 'Start without reading the care card?',
      message: 'It may list allergies or medicine.',
    },
    complete: { title: 'Complete this session?', message: 'Do this once the child is back with the family.' },
    confirm: (name: string) => ({
      title: 'Did care take place?',
      message: `The booking is completed, and ${name} is paid.`,
    }),
    noShow: (name: string, refund: string) => ({
      title: `Report that ${name} did not come?`,
      message: `You get ${refund} back after 24 hours, unless ${name} disputes it.`,
    }),
  },
  report: {
    label: 'What happened?',
    hint: 'Only Dodam reads this. If anyone is in danger, call 119 first.',
    send: 'Send to Dodam',
    sent: 'Sent. We will look into it.',
  },
  review: {
    question: (name: string) => `How was it with ${name}?`,
    label: 'Your review',
    hint: 'Others see your stage, never your name or your child’s.',
    noRating: 'Choose from 1 to 5 stars.',
    send: 'Post review',
    sent: 'Thank you for your review.',
    title: 'Review',
  },
};
