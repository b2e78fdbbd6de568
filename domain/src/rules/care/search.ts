import { DAY, koreanDate, koreanInstant, koreanTime, millis, MINUTE, plus, type Instant } from '../time';
import { datesOf, daysSpan, freeTimes, startTimes, type Calendar } from './availability';
import { limitObstacle, type BookableChild, type ChildLimits } from './matching';
import { spanMinutes, spanOf, type DateSpan, type Span } from './spans';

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
  const minutes = spanMinutes(wanted);
  const childrenBusy = children.flatMap((child) => child.busy);
  const calendars = caregivers.map((caregiver) => ({
    caregiver,
    free: freeTimes({ ...caregiver, busy: [...caregiver.busy, ...childrenBusy] }, range, now),
  }));
  const freeAt = new Map<number, number>();
  const bestOfEachDay = datesOf(range).flatMap((date) => {
    const starts = calendars
      .filter(({ caregiver }) => !limitObstacle(caregiver, children, koreanInstant(date)))
      .flatMap(({ free }) => startTimes(free, date, minutes).map(millis));
    for (const start of starts) freeAt.set(start, (freeAt.get(start) ?? 0) + 1);
    return [...new Set(starts)].sort(closestTo(koreanInstant(date, koreanTime(wanted.startAt)))).slice(0, 1);
  });
  return bestOfEachDay
    .sort(closestTo(wanted.startAt))
    .slice(0, TIMES_OFFERED)
    .map((start) => ({ ...spanOf(start, start + minutes * MINUTE), caregivers: freeAt.get(start) ?? 0 }));
}
