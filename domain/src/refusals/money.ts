import { formatWon } from '../rules/won';
import { invalidInput, Refusal } from './common';

export const paymentDeclined = () =>
  new Refusal(402, 'payment_declined', {
    en: 'Your card was declined. Nothing was charged.',
    ko: '카드 결제가 거절됐어요. 결제된 금액은 없어요.',
  });

export const unknownPaymentMethod = () =>
  invalidInput(
    { en: 'Choose one of your payment methods.', ko: '등록된 결제 수단을 골라 주세요.' },
    'paymentMethod',
  );

export const refundTooLarge = (left: number) =>
  invalidInput(
    {
      en: `At most ${formatWon(left, 'en')} is left to refund.`,
      ko: `환불할 수 있는 금액은 최대 ${formatWon(left, 'ko')}이에요.`,
    },
    'amount',
  );
