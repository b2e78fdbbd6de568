import type { Localized } from '../rules/language';
import type { DeletionBlocker } from '../schemas/family/overview';
import { Refusal } from './common';

export const blockerNames: Record<DeletionBlocker['kind'], Localized> = {
  order: { en: 'An order that is not finished', ko: '진행 중인 주문' },
  return: { en: 'A return that is not decided', ko: '처리 중인 반품' },
  booking: { en: 'A booking that is not finished', ko: '진행 중인 돌봄 예약' },
  problem: { en: 'A problem that is not settled', ko: '해결되지 않은 문제 신고' },
  refund: { en: 'A refund that we owe you', ko: '아직 받지 못한 환불' },
  earnings: { en: 'Earnings that we owe you', ko: '아직 정산되지 않은 수입' },
};

export function deletionBlocked(blockers: DeletionBlocker[]): Refusal {
  const names = [...new Set(blockers.map(({ kind }) => blockerNames[kind]))];
  const sentence = {
    en: `Your account cannot be deleted yet: ${names.map(({ en }) => en.toLowerCase()).join('; ')}.`,
    ko: `아직 탈퇴할 수 없어요: ${names.map(({ ko }) => ko).join(', ')}`,
  };
  return new Refusal(409, 'deletion_blocked', sentence, { blockers });
}
