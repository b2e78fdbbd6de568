import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { datesOf, daysSpan, freeTimes, isFree, startTimes } from '../../src/rules/care/availability';
import { timeObstacle } from '../../src/rules/care/bookingTimes';
import { caregiverObstacle, childObstacle } from '../../src/rules/care/matching';
import { daysAround, nearestTimes } from '../../src/rules/care/search';
import { spanMinutes } from '../../src/rules/care/spans';
import { HOUR, koreanDate, koreanInstant, koreanTime, weekdayOf } from '../../src/rules/time';
import * as some from './generators';

const anyone = { daysOff: [], busy: [], minAgeMonths: 0, maxAgeMonths: null, maxChildren: null };
const monday = (start: string, end: string) => ({
  startAt: koreanInstant(some.MONDAY, start),
  endAt: koreanInstant(some.MONDAY, end),
});

/** The rule said another way: every half hour is in some slot, on a working day, and not booked. */
function freeByHalfHours(caregiver: any, span: { startAt: number; endAt: number }) {
  for (let at = span.startAt; at < span.endAt; at += some.HALF_HOUR) {
    const [date, time] = [koreanDate(at), koreanTime(at)];
    const inSlot = caregiver.slots.some(
      (s: any) => s.weekday === weekdayOf(date) && s.start <= time && time < s.end,
    );
    const booked = caregiver.busy.some((b: any) => b.startAt <= at && at < b.endAt);
    if (!inSlot || booked || caregiver.daysOff.includes(date)) return false;
  }
  return true;
}

describe('the booking rule', () => {
  test('slots that touch count as one, and a gap does not', () => {
    const morning = { weekday: 1, start: '09:00', end: '12:00' };
    const ask = (start: string) =>
      caregiverObstacle(
        { ...anyone, slots: [morning, { weekday: 1, start, end: '15:00' }] },
        [],
        monday('11:00', '13:00'),
      );
    expect(ask('12:00')).toBeUndefined();
    expect(ask('12:30')).toBe('outside_availability');
  });

  test('slots join across midnight, unless the next day is off', () => {
    const slots = [
      { weekday: 1, start: '20:00', end: '24:00' },
      { weekday: 2, start: '00:00', end: '02:00' },
    ];
    const night = monday('22:00', '25:00');
    expect(caregiverObstacle({ ...anyone, slots }, [], night)).toBeUndefined();
    expect(caregiverObstacle({ ...anyone, slots, daysOff: ['2027-01-05'] }, [], night)).toBe(
      'outside_availability',
    );
  });

  test('three hours ahead is enough, and less is the first reason given', () => {
    const { startAt } = monday('12:00', '13:00');
    expect(timeObstacle(monday('12:00', '13:00'), +startAt - 3 * HOUR)).toBeUndefined();
    expect(timeObstacle(monday('12:00', '12:10'), +startAt - 3 * HOUR + 1)).toBe('too_soon');
  });

  test.each(['12:30', '13:15', '24:30', '11:00'])('12:00 to %s is not a bookable length', (end) => {
    expect(timeObstacle(monday('12:00', end), some.ORIGIN)).toBe('bad_length');
  });

  test('agrees with a check of each half hour', () => {
    fc.assert(
      fc.property(some.caregiver, some.span, (caregiver, span) => {
        expect(!caregiverObstacle(caregiver, [], span)).toBe(freeByHalfHours(caregiver, span));
      }),
      some.seeded,
    );
  });
});

describe('search, the free times and the booking rule agree', () => {
  test('a time is free, and offered as a start, exactly when it can be requested', () => {
    const outcomes = new Set<boolean>();
    fc.assert(
      fc.property(some.caregiver, some.span, some.now, (caregiver, span, now) => {
        const allowed = !timeObstacle(span, now) && !caregiverObstacle(caregiver, [], span);
        const free = freeTimes(caregiver, daysSpan(some.MONDAY, 10), now);
        const starts = startTimes(free, koreanDate(span.startAt), spanMinutes(span)).map(Number);
        expect(isFree(free, span)).toBe(allowed);
        expect(starts.includes(span.startAt)).toBe(allowed);
        outcomes.add(allowed);
      }),
      some.seeded,
    );
    expect(outcomes.size).toBe(2);
  });

  test('each nearest time can be requested from as many caregivers as it says', () => {
    const caregivers = fc.array(some.caregiver, { maxLength: 3 });
    fc.assert(
      fc.property(caregivers, some.children, some.span, some.now, (all, children, wanted, now) => {
        const takers = (span: any) =>
          timeObstacle(span, now) || childObstacle(children, span)
            ? 0
            : all.filter((one) => !caregiverObstacle(one, children, span)).length;
        const offered = nearestTimes(all, children, wanted, now);
        for (const time of offered) {
          expect(spanMinutes(time)).toBe(spanMinutes(wanted));
          expect(time.caregivers).toBeGreaterThan(0);
          expect(takers(time)).toBe(time.caregivers);
        }
        expect(Number(offered[0]?.startAt) === wanted.startAt).toBe(takers(wanted) > 0);
      }),
      { ...some.seeded, numRuns: 120 },
    );
  });

  test('the times offered are the four nearest of all the days around', () => {
    const caregivers = fc.array(some.caregiver, { maxLength: 3 });
    const nearest = (at: number) => (a: number, b: number) => Math.abs(a - at) - Math.abs(b - at) || a - b;
    fc.assert(
      fc.property(caregivers, some.span, some.now, (all, wanted, now) => {
        const range = daysAround(wanted);
        const free = all.map((one) => freeTimes(one, range, now));
        const bestOfEachDay = datesOf(range).flatMap((date) =>
          free
            .flatMap((spans) => startTimes(spans, date, spanMinutes(wanted)).map(Number))
            .sort(nearest(+koreanInstant(date, koreanTime(wanted.startAt))))
            .slice(0, 1),
        );
        expect(nearestTimes(all, [], wanted, now).map(({ startAt }) => +startAt)).toEqual(
          bestOfEachDay.sort(nearest(wanted.startAt)).slice(0, 4),
        );
      }),
      some.seeded,
    );
  });
});
