import type { TimeObstacle } from '../rules/care/bookingTimes';
import type { CaregiverObstacle, ChildObstacle } from '../rules/care/matching';
import { formatWon } from '../rules/won';
import { invalidInput, invalidState, Refusal } from './common';

type Obstacle = TimeObstacle | ChildObstacle | CaregiverObstacle | 'self' | 'not_nearby' | 'unavailable';

/** The refusal for each reason why a booking cannot be asked for, or accepted. */
export const cannotBook: Record<Obstacle, () => Refusal> = {
  too_soon: () =>
    new Refusal(409, 'too_soon', {
      en: 'The start must be at least 3 hours ahead.',
      ko: '돌봄은 시작 3시간 전까지 요청할 수 있어요.',
    }),
  bad_length: () =>
    invalidInput(
      {
        en: 'A booking lasts 1 to 12 hours, in 30-minute steps.',
        ko: '돌봄은 1시간부터 12시간까지 30분 단위로 요청할 수 있어요.',
      },
      'endAt',
    ),
  too_far: () =>
    invalidInput({ en: 'You can book up to a year ahead.', ko: '1년 뒤까지만 예약할 수 있어요.' }, 'startAt'),
  unborn_child: () =>
    invalidInput(
      { en: 'Care can be booked once the baby is born.', ko: '아이가 태어난 뒤에 돌봄을 요청할 수 있어요.' },
      'childIds',
    ),
  child_booked: () =>
    new Refusal(409, 'time_taken', {
      en: 'This child already has care booked at that time.',
      ko: '그 시간에는 아이에게 이미 확정된 돌봄이 있어요.',
    }),
  too_many_children: () =>
    invalidInput(
      {
        en: 'That is more children than this caregiver takes at once.',
        ko: '시터가 한 번에 돌볼 수 있는 인원을 넘었어요.',
      },
      'childIds',
    ),
  child_age: () =>
    invalidInput(
      {
        en: 'This caregiver does not look after children of that age.',
        ko: '시터가 돌보는 연령에 해당하지 않아요.',
      },
      'childIds',
    ),
  outside_availability: () =>
    new Refusal(409, 'outside_availability', {
      en: "That time is outside the caregiver's availability.",
      ko: '시터의 돌봄 가능 시간이 아니에요.',
    }),
  time_taken: () =>
    new Refusal(409, 'time_taken', {
      en: 'The caregiver already has a booking at that time.',
      ko: '그 시간에는 시터에게 이미 다른 예약이 있어요.',
    }),
  self: () =>
    invalidInput(
      { en: 'You cannot book yourself.', ko: '나 자신에게는 돌봄을 요청할 수 없어요.' },
      'caregiverId',
    ),
  not_nearby: () =>
    new Refusal(409, 'not_nearby', {
      en: 'Care is booked within a neighborhood and those next to it.',
      ko: '같은 동네나 바로 옆 동네끼리만 돌봄을 예약할 수 있어요.',
    }),
  // One sentence for a pause, a suspension and a block, so that it gives none of them away.
  unavailable: () =>
    new Refusal(409, 'caregiver_unavailable', {
      en: 'This caregiver cannot take the request right now.',
      ko: '지금은 이 시터와 돌봄을 예약할 수 없어요.',
    }),
};

export const carePriceChanged = (price: number) =>
  new Refusal(
    409,
    'price_changed',
    {
      en: `The price is now ${formatWon(price, 'en')}. Please check it and send again.`,
      ko: `금액이 ${formatWon(price, 'ko')}으로 바뀌었어요. 확인한 뒤 다시 요청해 주세요.`,
    },
    { price },
  );

export const refundChanged = (refund: number) =>
  new Refusal(
    409,
    'refund_changed',
    {
      en: `The refund is now ${formatWon(refund, 'en')}. Please check it before you cancel.`,
      ko: `환불 금액이 ${formatWon(refund, 'ko')}으로 바뀌었어요. 확인한 뒤 취소해 주세요.`,
    },
    { refund },
  );

export const requestExpired = () =>
  invalidState({ en: 'This request has expired.', ko: '기한이 지난 요청이에요.' });

export const requestNotAcceptable = () =>
  invalidState({ en: 'This request can no longer be accepted.', ko: '더 이상 수락할 수 없는 요청이에요.' });

export const anotherAccepted = () =>
  invalidState({ en: 'Another caregiver accepted first.', ko: '다른 시터가 먼저 수락했어요.' });

export const startWindowNotOpen = () =>
  invalidState({
    en: 'You can start from 30 minutes before the booked time.',
    ko: '예약 시간 30분 전부터 시작할 수 있어요.',
  });

export const startWindowClosed = () =>
  invalidState({
    en: 'It is too late to start. Ask the parent to confirm that care took place.',
    ko: '시작할 수 있는 시간이 지났어요. 부모님께 돌봄 확인을 요청해 주세요.',
  });

export const reviewWindowClosed = () =>
  invalidState({
    en: 'A review can be written within 14 days of the session.',
    ko: '후기는 돌봄이 끝난 뒤 14일 안에 쓸 수 있어요.',
  });

export const problemWindowClosed = () =>
  invalidState({
    en: 'A problem can be reported within 7 days of the session.',
    ko: '문제 신고는 돌봄이 끝난 뒤 7일 안에 할 수 있어요.',
  });

export const problemAlreadyOpen = () =>
  invalidState({
    en: 'We are already looking into your report on this booking.',
    ko: '이 예약에 대한 신고를 이미 확인하고 있어요.',
  });

export const notShared = () =>
  invalidState({
    en: 'These details are shown from acceptance until a day after the session.',
    ko: '이 정보는 예약 확정 후부터 돌봄이 끝난 뒤 하루까지만 볼 수 있어요.',
  });

export const messagesClosed = () =>
  invalidState({
    en: 'This booking is closed to new messages.',
    ko: '메시지를 보낼 수 있는 기간이 지났어요.',
  });

export const childInBooking = () =>
  invalidState({
    en: 'This child is in a booking that is still open. Cancel or finish it first.',
    ko: '진행 중인 돌봄 예약이 있는 아이예요. 예약을 취소하거나 마친 뒤 삭제해 주세요.',
  });

export const alreadyCaregiver = () =>
  invalidState({
    en: 'Your application was already decided. Change your profile instead.',
    ko: '이미 심사가 끝난 신청이에요. 시터 프로필에서 수정해 주세요.',
  });

export const agesReversed = () =>
  invalidInput(
    { en: 'The oldest age must not be below the youngest.', ko: '최대 연령은 최소 연령보다 낮을 수 없어요.' },
    'maxAgeMonths',
  );

export const cancellationRefundsAll = () =>
  invalidInput(
    {
      en: 'A cancellation by the operator is refunded in full. Use a refund to return a part.',
      ko: '운영자 취소는 전액 환불돼요. 일부만 돌려주려면 환불을 이용해 주세요.',
    },
    'amount',
  );

export const nothingToRefund = () =>
  invalidState({ en: 'Nothing is left to refund.', ko: '환불할 금액이 남아 있지 않아요.' });
