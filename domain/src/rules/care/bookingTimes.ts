import { DAY, HOUR, isBefore, plus, type Instant } from '../time';
import { spanMinutes, type Span } from './spans';

export const STEP_MINUTES = 30;
export const MIN_BOOKING_MINUTES = 60;
export const MAX_BOOKING_MINUTES = 12 * 60;

export const earliestStart = (now: Instant): Date => plus(now, 3 * HOUR);
export const bookingHorizon = (now: Instant): Date => plus(now, 366 * DAY);

export function hasBookableLength(span: Span): boolean {
  const minutes = spanMinutes(span);
  return minutes >= MIN_BOOKING_MINUTES && minutes <= MAX_BOOKING_MINUTES && minutes % STEP_MINUTES === 0;
}

export type TimeObstacle = 'too_soon' | 'bad_length' | 'too_far';

/** What is wrong with a time, whoever is asked. A start that is too soon is the first reason given. */
export function timeObstacle(span: Span, now: Instant): TimeObstacle | undefined {
  if (isBefore(span.startAt, earliestStart(now))) return 'too_soon';
  if (!hasBookableLength(span)) return 'bad_length';
  if (isBefore(bookingHorizon(now), span.endAt)) return 'too_far';
  return undefined;
}
