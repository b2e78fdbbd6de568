import {
  addDays,
  DAY,
  koreanDate,
  koreanInstant,
  koreanMidnight,
  koreanWeekday,
  millis,
  MINUTE,
  minutesOfDay,
  type Instant,
} from '../time';
import { bookingHorizon, earliestStart, MIN_BOOKING_MINUTES, STEP_MINUTES } from './bookingTimes';
import {
  clipSpans,
  covers,
  cutSpans,
  inDates,
  inMillis,
  joinSpans,
  spanMinutes,
  spanOf,
  type DateSpan,
  type MillisSpan,
  type Span,
} from './spans';

export interface Slot {
  weekday: number;
  start: string;
  end: string;
}

export interface Calendar {
  slots: readonly Slot[];
  daysOff: readonly string[];
  /** Bookings that hold the caregiver's time. */
  busy: readonly Span[];
}

const STEP = STEP_MINUTES * MINUTE;
const nextStep = (at: Instant): number => Math.ceil(millis(at) / STEP) * STEP;

export const daysSpan = (from: string, days = 1): DateSpan =>
  spanOf(koreanInstant(from), koreanInstant(addDays(from, days)));

function midnightsOf(range: Span): number[] {
  const midnights = [];
  for (let at = koreanMidnight(range.startAt); at < millis(range.endAt); at += DAY) midnights.push(at);
  return midnights;
}

export const datesOf = (range: Span): string[] => midnightsOf(range).map(koreanDate);

/** The working hours within a range. Slots that touch count as one, across midnight too. */
export function workingSpans({ slots, daysOff }: Omit<Calendar, 'busy'>, range: Span): MillisSpan[] {
  const spans: Span[] = [];
  for (const midnight of midnightsOf(range)) {
    if (daysOff.length > 0 && daysOff.includes(koreanDate(midnight))) continue;
    const weekday = koreanWeekday(midnight);
    for (const slot of slots) {
      if (slot.weekday !== weekday) continue;
      spans.push({
        startAt: midnight + minutesOfDay(slot.start) * MINUTE,
        endAt: midnight + minutesOfDay(slot.end) * MINUTE,
      });
    }
  }
  return clipSpans(joinSpans(spans), range);
}

/** The working hours of a range that no booking holds. */
export const unbookedSpans = (calendar: Calendar, range: Span): MillisSpan[] =>
  cutSpans(workingSpans(calendar, range), calendar.busy);

/** Where a request made now may lie. */
export const bookableSpan = (now: Instant): MillisSpan =>
  inMillis({ startAt: nextStep(earliestStart(now)), endAt: bookingHorizon(now) });

/** What is left of these times for a request made now. Free times that were fetched earlier shrink by this. */
export const stillBookable = (spans: readonly Span[], now: Instant): DateSpan[] =>
  clipSpans(spans, bookableSpan(now))
    .filter((span) => spanMinutes(span) >= MIN_BOOKING_MINUTES)
    .map(inDates);

/** The stretches of a range in which a request made now could lie. */
export const freeTimes = (calendar: Calendar, range: Span, now: Instant): DateSpan[] =>
  stillBookable(unbookedSpans(calendar, range), now);

/** One day's share of the free times, for a calendar. */
export const freeOn = (free: readonly Span[], date: string): DateSpan[] =>
  clipSpans(free, daysSpan(date)).map(inDates);

export const isFree = (free: readonly Span[], wanted: Span): boolean =>
  free.some((span) => covers(span, wanted));

/** The hours and half hours of a period at which a booking of this length can start. */
export function startsWithin(free: readonly Span[], period: Span, minutes: number): number[] {
  const starts = [];
  for (const span of free) {
    const last = Math.min(millis(span.endAt) - minutes * MINUTE, millis(period.endAt) - 1);
    const first = nextStep(Math.max(millis(span.startAt), millis(period.startAt)));
    for (let at = first; at <= last; at += STEP) starts.push(at);
  }
  return starts;
}

export const startTimes = (free: readonly Span[], date: string, minutes: number): Date[] =>
  startsWithin(free, daysSpan(date), minutes).map((at) => new Date(at));
