import type { NoticeKind } from '../../schemas/account/inbox';
import { addDays, koreanDate, koreanInstant, koreanTime } from '../time';

const QUIET_FROM = '21:00';
const QUIET_UNTIL = '08:00';
const QUIET_KINDS: NoticeKind[] = ['deal', 'stock'];

/** When a notice may be pushed: the shop's alerts wait for the morning, and the rest go at once. */
export function pushTime(kind: NoticeKind, now: Date): Date {
  const time = koreanTime(now);
  if (!QUIET_KINDS.includes(kind) || (time >= QUIET_UNTIL && time < QUIET_FROM)) return now;
  return koreanInstant(addDays(koreanDate(now), time >= QUIET_FROM ? 1 : 0), QUIET_UNTIL);
}
