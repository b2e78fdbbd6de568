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
import { datesOf, daysSpan, freeTimes, startsWithin, type Calendar } from './availability';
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

interface Offer {
  start: number;
  caregivers: number;
}

const closestTo = (at: Instant) => (a: Offer, b: Offer) =>
  Math.abs(a.start - millis(at)) - Math.abs(b.start - millis(at)) || a.start - b.start;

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

  function offerOn(day: DateSpan): Offer[] {
    const reach = {
      startAt: day.startAt,
      endAt: Math.min(millis(day.endAt) + minutes * MINUTE, millis(range.endAt)),
    };
    const freeAt = new Map<number, number>();
    for (const caregiver of caregivers) {
      if (limitObstacle(caregiver, children, day.startAt)) continue;
      const { slots, daysOff, busy } = caregiver;
      const free = freeTimes({ slots, daysOff, busy: [...busy, ...childrenBusy] }, reach, now);
      for (const start of startsWithin(free, day, minutes)) freeAt.set(start, (freeAt.get(start) ?? 0) + 1);
    }
    const sameHour = koreanInstant(koreanDate(day.startAt), koreanTime(wanted.startAt));
    return [...freeAt]
      .map(([start, caregivers]) => ({ start, caregivers }))
      .sort(closestTo(sameHour))
      .slice(0, 1);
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
    offers = [...offers, ...offerOn(day)].sort(closestTo(at)).slice(0, TIMES_OFFERED);
  }
  return offers.map(({ start, caregivers }) => ({ ...spanOf(start, start + minutes * MINUTE), caregivers }));
}
