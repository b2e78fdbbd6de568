export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Rules run on rows (dates) and on answers (ISO strings) alike. */
export type Instant = Date | string | number;

// Korea keeps no daylight saving time, so its calendar is a fixed shift from UTC.
const KOREA_OFFSET = 9 * HOUR;

export const millis = (at: Instant): number =>
  typeof at === 'number' ? at : (at instanceof Date ? at : new Date(at)).getTime();
export const plus = (at: Instant, duration: number): Date => new Date(millis(at) + duration);
export const isBefore = (a: Instant, b: Instant): boolean => millis(a) < millis(b);

/** A period includes its start and not its end. */
export const isWithin = (at: Instant, start: Instant, end: Instant): boolean =>
  !isBefore(at, start) && isBefore(at, end);

const onKoreanClock = (at: Instant): Date => plus(at, KOREA_OFFSET);

/** `YYYY-MM-DD` in Korea. */
export const koreanDate = (at: Instant): string => onKoreanClock(at).toISOString().slice(0, 10);

/** When that day began in Korea. */
export const koreanMidnight = (at: Instant): number =>
  Math.floor((millis(at) + KOREA_OFFSET) / DAY) * DAY - KOREA_OFFSET;

/** Sunday is 0. */
export const koreanWeekday = (at: Instant): number => onKoreanClock(at).getUTCDay();

/** `HH:MM` in Korea. */
export const koreanTime = (at: Instant): string => onKoreanClock(at).toISOString().slice(11, 16);

export const minutesOfDay = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** The instant at which Korean clocks show this date and time; `24:00` is the next midnight. */
export const koreanInstant = (date: string, time = '00:00'): Date =>
  plus(date, minutesOfDay(time) * MINUTE - KOREA_OFFSET);

/** Sunday is 0. */
export const weekdayOf = (date: string): number => new Date(date).getUTCDay();

export const addDays = (date: string, days: number): string =>
  plus(date, days * DAY)
    .toISOString()
    .slice(0, 10);

export const daysBetween = (from: string, to: string): number => (millis(to) - millis(from)) / DAY;

/** The same day of a later month, or that month's last day when it is shorter. */
export function addMonths(date: string, months: number): string {
  const from = new Date(date);
  const lastDay = new Date(Date.UTC(from.getUTCFullYear(), from.getUTCMonth() + months + 1, 0));
  lastDay.setUTCDate(Math.min(from.getUTCDate(), lastDay.getUTCDate()));
  return lastDay.toISOString().slice(0, 10);
}
