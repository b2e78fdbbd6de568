import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysSpan, freeTimes, stillBookable } from '../../src/rules/care/availability';
import { koreanInstant, MINUTE, plus } from '../../src/rules/time';

test('free times fetched earlier shrink to what a fresh answer would give', () => {
  const slots = [0, 2, 3, 4].map((weekday) => ({ weekday, start: '08:00', end: '22:00' }));
  const calendar = { slots, daysOff: [], busy: [] };
  const week = daysSpan('2027-01-06', 7);
  fc.assert(
    fc.property(fc.nat(4000), fc.nat(4000), (fetchedAfter, waited) => {
      const fetchedAt = plus(koreanInstant('2027-01-06'), fetchedAfter * MINUTE);
      const now = plus(fetchedAt, waited * MINUTE);
      expect(stillBookable(freeTimes(calendar, week, fetchedAt), now)).toEqual(
        freeTimes(calendar, week, now),
      );
    }),
    { seed: 20270106 },
  );
});
