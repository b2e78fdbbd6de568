import {
  DAY,
  isBefore,
  koreanDate,
  koreanInstant,
  koreanTime,
  millis,
  MINUTE,
  plus,
  type Instant,
} from '../time';
import { bookableSpan, datesOf, daysSpan, startsWithin, unbookedSpans, type Calendar } from './availability';
import { limitObstacle, type BookableChild, type ChildLimits } from './matching';
import {
  clipSpans,
  covers,
  inMillis,
  joinSpans,
  spanMinutes,
  spanOf,
  type DateSpan,
  type Span,
} from './spans';

export const caregiverSorts = ['best', 'rating', 'price'] as const;
export type CaregiverSort = (typeof caregiverSorts)[number];

interface Ranked {
  hourlyRate: number;
  ratingAvg: number;
  ratingCount: number;
  bookedByMe: number;
  saved: boolean;
  sameNeighborhood: boolean;
}

// Every rating is weighed as if it began with a few ordinary reviews, so that one five does not lead the list.
const PRIOR = { rating: 4.3, reviews: 3 };

/** Lower comes first. */
export function rank(caregiver: Ranked, sort: CaregiverSort): number {
  const { ratingAvg, ratingCount } = caregiver;
  if (sort === 'price') return caregiver.hourlyRate;
  if (sort === 'rating') return -ratingAvg;
  const rating = (ratingAvg * ratingCount + PRIOR.rating * PRIOR.reviews) / (ratingCount + PRIOR.reviews);
  const familiar = Math.min(caregiver.bookedByMe, 2) * 0.3 + (caregiver.saved ? 0.3 : 0);
  return -(rating + familiar + (caregiver.sameNeighborhood ? 0.1 : 0));
}

const DAYS_AROUND = 7;
const TIMES_OFFERED = 4;

/** The days in which other times are looked for. */
export const daysAround = (wanted: Span): DateSpan =>
  daysSpan(koreanDate(plus(wanted.startAt, -DAYS_AROUND * DAY)), 2 * DAYS_AROUND + 2);

interface Offer {
  start: number;
  caregivers: number;
}

const closestTo = (at: Instant) => (a: number, b: number) =>
  Math.abs(a - millis(at)) - Math.abs(b - millis(at)) || a - b;

/** Other times of the same length at which someone is free: on each of the nearest days, the nearest hour. */
export function nearestTimes(
  caregivers: readonly (Calendar & ChildLimits)[],
  children: readonly BookableChild[],
  wanted: Span,
  now: Instant,
): (DateSpan & { caregivers: number })[] {
  const range = daysAround(wanted);
  const length = spanMinutes(wanted) * MINUTE;
  const childrenBusy = children.flatMap((child) => child.busy);
  const calendars = caregivers.map((caregiver) => {
    const { slots, daysOff, busy } = caregiver;
    return { limits: caregiver, slots, daysOff, busy: [...busy, ...childrenBusy].map(inMillis) };
  });
  const [open] = clipSpans([range], bookableSpan(now));
  if (!open) return [];

  function offerOn(day: DateSpan, within: Span): Offer[] {
    const [reach] = clipSpans([{ startAt: day.startAt, endAt: millis(day.endAt) + length }], within);
    if (!reach) return [];
    // Each caregiver's stretches of possible starts, which include their ends.
    const starts = calendars
      .filter(({ limits }) => !limitObstacle(limits, children, day.startAt))
      .flatMap((calendar) => unbookedSpans(calendar, reach))
      .map(({ startAt, endAt }) => ({ startAt, endAt: endAt - length }))
      .filter(({ startAt, endAt }) => startAt <= endAt);
    const sameHour = koreanInstant(koreanDate(day.startAt), koreanTime(wanted.startAt));
    const [start] = startsWithin(joinSpans(starts), day, 0).sort(closestTo(sameHour));
    if (start === undefined) return [];
    return [
      { start, caregivers: starts.filter((span) => covers(span, { startAt: start, endAt: start })).length },
    ];
  }

  // Nearest days first, until no further one can hold a nearer time.
  const at = millis(wanted.startAt);
  const gap = (day: DateSpan) => Math.max(0, millis(day.startAt) - at, at - millis(day.endAt));
  const days = datesOf(range)
    .map((date) => daysSpan(date))
    .filter((day) => isBefore(now, day.endAt));
  let offers: Offer[] = [];
  for (const day of days.sort((a, b) => gap(a) - gap(b))) {
    const furthest = offers[TIMES_OFFERED - 1];
    if (furthest && Math.abs(furthest.start - at) < gap(day)) break;
    offers = [...offers, ...offerOn(day, open)]
      .sort((a, b) => closestTo(at)(a.start, b.start))
      .slice(0, TIMES_OFFERED);
  }
  return offers.map(({ start, caregivers }) => ({ ...spanOf(start, start + length), caregivers }));
}
