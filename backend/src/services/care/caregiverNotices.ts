import { inBoth } from '@dodam/domain/rules/language';
import { formatWon } from '@dodam/domain/rules/won';
import type { Notice } from '../account/inbox';

const seeReason = inBoth('Tap to see why.', '눌러서 사유를 확인해 주세요.');

const caregiverTexts = {
  approve: {
    title: inBoth('You are approved as a caregiver', '시터 승인이 완료됐어요'),
    body: inBoth('Families nearby can now ask for you.', '이제 가까운 가정의 돌봄 요청을 받을 수 있어요.'),
    link: '/caregiver',
  },
  reject: {
    title: inBoth('Your application was not approved', '시터 신청이 반려됐어요'),
    body: seeReason,
    link: '/caregiver',
  },
  suspend: {
    title: inBoth('You are suspended as a caregiver', '시터 활동이 정지됐어요'),
    body: seeReason,
    link: '/caregiver',
  },
  accountChanged: {
    title: inBoth('Your payout account was changed', '정산 계좌가 변경됐어요'),
    body: inBoth('If this was not you, contact us at once.', '직접 변경하지 않았다면 바로 알려 주세요.'),
    link: '/earnings',
  },
  payoutFailed: {
    title: inBoth('Your payout did not go through', '정산금을 보내지 못했어요'),
    body: inBoth(
      'We will try again. Please check your payout account.',
      '다시 시도할게요. 정산 계좌를 확인해 주세요.',
    ),
    link: '/earnings',
  },
};

export const caregiverNotice = (userId: string, about: keyof typeof caregiverTexts): Notice => ({
  userId,
  kind: 'account',
  ...caregiverTexts[about],
});

export const payoutNotice = (payout: { id: string; caregiverId: string; amount: number }): Notice => ({
  userId: payout.caregiverId,
  kind: 'account',
  title: inBoth('Your payout was sent', '정산금을 보냈어요'),
  body: inBoth(
    `${formatWon(payout.amount, 'en')} is on its way to your account.`,
    `${formatWon(payout.amount, 'ko')}을 정산 계좌로 보냈어요.`,
  ),
  link: `/earnings/payouts/${payout.id}`,
});
