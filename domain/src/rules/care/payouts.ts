import type { Move } from '../moves';
import { addDays, koreanDate, weekdayOf, type Instant } from '../time';

export const payoutStatuses = ['pending', 'paid', 'failed'] as const;
export type PayoutStatus = (typeof payoutStatuses)[number];

export type PayoutMoveName = 'pay' | 'fail' | 'retry';

export const payoutMoves: Record<PayoutMoveName, Move<{ status: PayoutStatus }, 'system' | 'operator'>> = {
  pay: { from: ['pending'], to: 'paid', by: ['system'] },
  fail: { from: ['pending'], to: 'failed', by: ['system'] },
  retry: { from: ['failed'], to: 'pending', by: ['system', 'operator'] },
};

/** The Monday of this instant's week. A payout week ends on Sunday night. */
export function weekStart(at: Instant): string {
  const date = koreanDate(at);
  return addDays(date, -((weekdayOf(date) + 6) % 7));
}

/** The Sunday that ended the last full week. */
export const lastPeriodEnd = (now: Instant): string => addDays(weekStart(now), -1);

export const nextPayoutDate = (now: Instant): string => addDays(weekStart(now), 7);

const CHART_WEEKS = 8;

/** The Mondays of the earnings chart, ending with this week's. */
export const chartWeeks = (now: Instant): string[] =>
  Array.from({ length: CHART_WEEKS }, (_, index) => addDays(weekStart(now), 7 * (index + 1 - CHART_WEEKS)));
