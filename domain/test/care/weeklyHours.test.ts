import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysSpan, workingSpans, type Slot } from '../../src/rules/care/availability';
import { spanMinutes } from '../../src/rules/care/spans';
import { SLOT_TIMES, tidySlots, weeklyMinutes, weeklyRuns } from '../../src/rules/care/weeklyHours';
import { slotInput } from '../../src/schemas/care/times';
import * as some from './generators';

const hoursOf = (slots: Slot[]) => workingSpans({ slots, daysOff: [] }, daysSpan(some.MONDAY, 7));

test('tidying slots changes no working hour, and leaves slots that the API takes', () => {
  fc.assert(
    fc.property(some.caregiver, ({ slots }) => {
      const tidy = tidySlots(slots);
      expect(hoursOf(tidy)).toEqual(hoursOf(slots));
      expect(tidySlots(tidy)).toEqual(tidy);
      expect(tidy.filter((slot) => !slotInput.safeParse(slot).success)).toEqual([]);
      expect(weeklyMinutes(slots)).toBe(hoursOf(slots).reduce((sum, span) => sum + spanMinutes(span), 0));
    }),
    some.seeded,
  );
});

test('slots that touch become one, which may end at midnight', () => {
  const monday = (start: string, end: string) => ({ weekday: 1, start, end });
  expect(tidySlots([monday('18:00', '24:00'), monday('09:00', '18:00')])).toEqual([monday('09:00', '24:00')]);
  expect([SLOT_TIMES[0], SLOT_TIMES[1], SLOT_TIMES.at(-1)]).toEqual(['00:00', '00:30', '24:00']);
});

test('days in a row with the same hours are one run, and a day off ends it', () => {
  const evenings = [1, 2, 3, 5].map((weekday) => ({ weekday, start: '18:00', end: '22:00' }));
  const sunday = [
    { weekday: 0, start: '14:00', end: '24:00' },
    { weekday: 0, start: '09:00', end: '12:00' },
  ];
  expect(weeklyRuns([...sunday, ...evenings])).toEqual([
    { first: 1, last: 3, hours: '18:00–22:00' },
    { first: 5, last: 5, hours: '18:00–22:00' },
    { first: 0, last: 0, hours: '09:00–12:00, 14:00–24:00' },
  ]);
});
