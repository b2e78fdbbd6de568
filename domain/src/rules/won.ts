import type { Language } from './language';

export const groupDigits = (amount: number): string => String(amount).replace(/\B(?=(\d{3})+$)/g, ',');

export function formatWon(amount: number, language: Language): string {
  const sign = amount < 0 ? '−' : '';
  const digits = groupDigits(Math.abs(amount));
  return language === 'ko' ? `${sign}${digits}원` : `${sign}₩${digits}`;
}
