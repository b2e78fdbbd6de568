import { addDays, koreanDate, koreanInstant, millis, MINUTE, plus, weekdayOf, type Instant } from '../time';
import { bookingHorizon, earliestStart, MIN_BOOKING_MINUTES, STEP_MINUTES } from './bookingTimes';
import {
  clipSpans,
  covers,
  cutSpans,
  joinSpans,
  spanMinutes,
  spanOf,
  type DateSpan,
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

export function datesOf(range: Span): string[] {
  const last = koreanDate(plus(range.endAt, -1));
  const dates = [];
  for (let date = koreanDate(range.startAt); date <= last; date = addDays(date, 1)) dates.push(date);
  return dates;
}

/** The working hours within a range. Slots that touch count as one, across midnight too. */
export function workingSpans(calendar: Omit<Calendar, 'busy'>, range: Span): DateSpan[] {
  const spans = datesOf(range)
    .filter((date) => !calendar.daysOff.includes(date))
    .flatMap((date) => {
      const weekday = weekdayOf(date);
      return calendar.slots
        .filter((slot) => slot.weekday === weekday)
        .map((slot) => spanOf(koreanInstant(date, slot.start), koreanInstant(date, slot.end)));
    });
  return clipSpans(joinSpans(spans), range);
}

/** What is left of these times for a request made now. Free times that were fetched earlier shrink by this. */
export function stillBookable(spans: readonly Span[], now: Instant): DateSpan[] {
  const open = spanOf(nextStep(earliestStart(now)), bookingHorizon(now));
  return clipSpans(spans, open).filter((span) => spanMinutes(span) >= MIN_BOOKING_MINUTES);
}

/** The stretches of a range in which a request made now could lie. */
export const freeTimes = (calendar: Calendar, range: Span, now: Instant): DateSpan[] =>
  stillBookable(cutSpans(workingSpans(calendar, range), calendar.busy), now);

/** One day's share of the free times, for a calendar. */
export const freeOn = (free: readonly Span[], date: string): DateSpan[] => clipSpans(free, daysSpan(date));

export const isFree = (free: readonly Span[], wanted: Span): boolean =>
  free.some((span) => covers(span, wanted));

/** The hours and half hours of a day at which a booking of this length can start. */
export function startTimes(free: readonly Span[], date: string, minutes: number): Date[] {
  return freeOn(free, date).flatMap((span) => {
    const starts = [];
    for (let at = nextStep(span.startAt); at < millis(span.endAt); at += STEP) {
      if (isFree(free, { startAt: at, endAt: at + minutes * MINUTE })) starts.push(new Date(at));
    }
    return starts;
  });
}
