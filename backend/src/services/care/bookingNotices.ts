import type {
  BookingEvent,
  BookingParty,
  BookingSide,
  EndReason,
} from '@dodam/domain/rules/care/bookingMoves';
import type { ReminderKind } from '@dodam/domain/rules/care/deadlines';
import { inBoth, type Localized } from '@dodam/domain/rules/language';
import type { BookingRow } from '../../models/care/bookings';
import type { Notice } from '../account/inbox';

// No notice quotes a nickname or anything typed: parents often go by their child's name.

type Titles = Partial<Record<BookingSide, Localized>>;

const toBoth = (title: Localized): Titles => ({ parent: title, caregiver: title });

const whenEnded: Record<EndReason, Titles> = {
  declined: { parent: inBoth('Your request was declined', '돌봄 요청이 거절됐어요') },
  unanswered: toBoth(inBoth('A care request expired unanswered', '돌봄 요청이 응답 없이 만료됐어요')),
  withdrawn: { caregiver: inBoth('A care request was withdrawn', '돌봄 요청이 취소됐어요') },
  other_accepted: { caregiver: inBoth('Another caregiver took this request', '다른 시터가 먼저 수락했어요') },
  time_taken: {
    parent: inBoth('The caregiver is no longer free at that time', '그 시간에 시터의 다른 예약이 확정됐어요'),
    caregiver: inBoth('An overlapping request was declined for you', '시간이 겹치는 요청을 대신 거절했어요'),
  },
  child_booked: toBoth(
    inBoth('A request ended: other care is booked then', '다른 돌봄이 확정되어 요청이 종료됐어요'),
  ),
  payment_failed: {
    parent: inBoth('Your payment failed, so the booking was cancelled', '결제에 실패해 예약이 취소됐어요'),
    caregiver: inBoth(
      "The parent's payment failed, so the booking was cancelled",
      '부모님의 결제 실패로 예약이 취소됐어요',
    ),
  },
  parent_cancelled: { caregiver: inBoth('The parent cancelled the booking', '부모님이 예약을 취소했어요') },
  caregiver_cancelled: {
    parent: inBoth(
      'Your caregiver cancelled. You get a full refund',
      '시터가 예약을 취소했어요. 전액 환불돼요',
    ),
  },
  operator_cancelled: toBoth(inBoth('Dodam cancelled the booking', '도담이 예약을 취소했어요')),
  caregiver_suspended: {
    parent: inBoth(
      'Your caregiver is no longer available. Anything paid is refunded',
      '시터가 돌봄을 할 수 없게 됐어요. 결제한 금액은 전액 환불돼요',
    ),
  },
  no_show: toBoth(
    inBoth('The booking was refunded as a no-show', '시터가 오지 않은 예약으로 전액 환불됐어요'),
  ),
};

const reviewNow = inBoth('The session is complete. How was it?', '돌봄이 끝났어요. 후기를 남겨 주세요');
const earned = inBoth('The session is complete, and in your earnings', '돌봄이 완료되어 수입에 반영됐어요');

const titles = {
  request: { caregiver: inBoth('A new care request', '새 돌봄 요청이 왔어요') },
  paymentApproved: {
    parent: inBoth('Your booking is confirmed', '돌봄 예약이 확정됐어요'),
    caregiver: inBoth(
      'Booking confirmed. Please read the care card',
      '예약이 확정됐어요. 돌봄 카드를 읽어 주세요',
    ),
  },
  start: { parent: inBoth('The session has started', '돌봄이 시작됐어요') },
  complete: { parent: reviewNow },
  autoComplete: { parent: reviewNow, caregiver: earned },
  confirm: { caregiver: earned },
  operatorComplete: toBoth(
    inBoth('Dodam settled the booking as completed', '도담이 예약을 완료로 처리했어요'),
  ),
  reportNoShow: {
    caregiver: inBoth(
      'A no-show was reported. You have 24 hours to dispute it',
      '오지 않았다는 신고가 접수됐어요. 24시간 안에 이의를 제기할 수 있어요',
    ),
  },
  disputeNoShow: {
    parent: inBoth(
      'The no-show is disputed. Dodam will look into it',
      '시터가 이의를 제기했어요. 도담이 확인할게요',
    ),
  },
  escalate: toBoth(inBoth('Dodam will check whether care took place', '돌봄이 이뤄졌는지 도담이 확인할게요')),
  review: { caregiver: inBoth('You have a new review', '새 후기가 도착했어요') },
  reportProblem: toBoth(
    inBoth('A problem was reported. Dodam will look into it', '문제가 접수됐어요. 도담이 확인할게요'),
  ),
  refund: toBoth(inBoth('Dodam made a refund on the booking', '도담이 예약 금액을 환불했어요')),
  settle: toBoth(inBoth('The reported problem is settled', '접수된 문제가 처리됐어요')),

  expiresSoon: {
    caregiver: inBoth('A request expires soon. Please answer it', '곧 만료되는 요청이 있어요. 응답해 주세요'),
  },
  startsSoon: toBoth(inBoth('Your booking starts soon', '곧 돌봄이 시작돼요')),
  notStarted: {
    parent: inBoth(
      'The session was not started. Did your caregiver come?',
      '돌봄이 시작되지 않았어요. 시터가 왔나요?',
    ),
  },

  cardChanged: {
    caregiver: inBoth(
      'A care card changed. Please read it again',
      '돌봄 카드가 바뀌었어요. 다시 읽어 주세요',
    ),
  },
  suspendedInSession: {
    parent: inBoth(
      'Your caregiver was just suspended. Please check on your child',
      '시터의 활동이 방금 정지됐어요. 아이를 바로 확인해 주세요',
    ),
  },
  logged: { parent: inBoth('New in the care log', '새 돌봄 기록이 올라왔어요') },
  message: toBoth(inBoth('A new message', '새 메시지가 왔어요')),
} satisfies Partial<Record<BookingEvent, Titles>> & Record<ReminderKind, Titles> & Record<string, Titles>;

const dateFormat = (locale: string) =>
  new Intl.DateTimeFormat(locale, {
    timeZone: 'Asia/Seoul',
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
const formats = { en: dateFormat('en-GB'), ko: dateFormat('ko-KR') };

const whichBooking = ({ startAt }: BookingRow) =>
  inBoth(`Care on ${formats.en.format(startAt)}`, `${formats.ko.format(startAt)} 돌봄`);

function tell(
  booking: BookingRow,
  told: Titles,
  by: BookingParty,
  kind: Notice['kind'] = 'booking',
): Notice[] {
  return (['parent', 'caregiver'] as const).flatMap((side) => {
    const title = told[side];
    if (!title || side === by) return [];
    return {
      userId: booking[`${side}Id`],
      kind,
      title,
      body: whichBooking(booking),
      link: `/bookings/${booking.id}`,
    };
  });
}

/** What each side is told of something that `by` did. */
export function bookingNotices(
  booking: BookingRow,
  event: BookingEvent | keyof typeof titles,
  by: BookingParty,
): Notice[] {
  const byEvent: Partial<Record<typeof event, Titles>> = titles;
  const told = byEvent[event] ?? (booking.endReason ? whenEnded[booking.endReason] : {});
  const notices = tell(booking, told, by, event === 'message' || event === 'logged' ? 'message' : 'booking');
  return event === 'message'
    ? notices.map((notice) => ({ ...notice, link: `${notice.link}/messages` }))
    : notices;
}

export const problemNotice = (booking: BookingRow, operatorId: string): Notice => ({
  userId: operatorId,
  kind: 'booking',
  title: inBoth('A booking needs an operator', '운영자 확인이 필요한 예약이 있어요'),
  body: whichBooking(booking),
  link: `/admin/bookings/${booking.id}`,
});
