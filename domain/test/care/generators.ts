import fc from 'fast-check';
import { addDays, HOUR, koreanInstant, MINUTE } from '../../src/rules/time';

export const MONDAY = '2027-01-04';
export const ORIGIN = koreanInstant(MONDAY).getTime();
export const HALF_HOUR = 30 * MINUTE;
export const seeded = { seed: 20270104, numRuns: 400 };

const clock = (halfHours: number) =>
  `${String(Math.floor(halfHours / 2)).padStart(2, '0')}:${halfHours % 2 ? '30' : '00'}`;

// Midnight and noon come up often, so that slots touch.
const edge = fc.oneof(fc.constantFrom(0, 24, 48), fc.integer({ min: 0, max: 48 }));

const slot = fc
  .tuple(fc.integer({ min: 0, max: 6 }), edge, edge)
  .filter(([, a, b]) => a !== b)
  .map(([weekday, a, b]) => ({ weekday, start: clock(Math.min(a, b)), end: clock(Math.max(a, b)) }));

export const span = fc
  .tuple(fc.integer({ min: 0, max: 8 * 48 }), fc.integer({ min: 2, max: 24 }))
  .map(([start, length]) => ({
    startAt: ORIGIN + start * HALF_HOUR,
    endAt: ORIGIN + (start + length) * HALF_HOUR,
  }));

export const caregiver = fc.record({
  slots: fc.array(slot, { maxLength: 25, size: 'max' }),
  daysOff: fc.array(
    fc.integer({ min: 0, max: 8 }).map((day) => addDays(MONDAY, day)),
    { maxLength: 2 },
  ),
  busy: fc.array(span, { maxLength: 4 }),
  minAgeMonths: fc.constantFrom(0, 0, 12),
  maxAgeMonths: fc.constantFrom(null, null, 36),
  maxChildren: fc.constantFrom(null, 1, 2),
});

export const children = fc.array(
  fc.record({
    birthDate: fc.constantFrom(null, '2026-01-08', '2023-12-07', '2025-06-01'),
    dueDate: fc.constant(null),
    busy: fc.array(span, { maxLength: 1 }),
  }),
  { maxLength: 2 },
);

export const now = fc.integer({ min: ORIGIN - 4 * HOUR, max: ORIGIN + 48 * HOUR });
