import { koreanDate, koreanInstant, koreanTime, MINUTE, minutesOfDay, plus, type Instant } from '../time';
import type { Slot } from './availability';
import { STEP_MINUTES } from './bookingTimes';
import { joinSpans, spanOf } from './spans';

/** Monday first, as the payout week runs. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

// Any date will do, to lay times of day on a line.
const DATE = '2024-01-01';
const timeAt = (at: Instant): string => (koreanDate(at) === DATE ? koreanTime(at) : '24:00');

/** The times at which the app lets a slot start or end, from 00:00 to 24:00. */
export const SLOT_TIMES = Array.from({ length: (24 * 60) / STEP_MINUTES + 1 }, (_, index) =>
  timeAt(plus(koreanInstant(DATE), index * STEP_MINUTES * MINUTE)),
);

export const slotMinutes = ({ start, end }: Omit<Slot, 'weekday'>): number =>
  minutesOfDay(end) - minutesOfDay(start);

/** One weekday's slots in order, with those that touch or overlap made one. */
export function slotsOn(slots: readonly Slot[], weekday: number): Slot[] {
  const spans = slots
    .filter((slot) => slot.weekday === weekday)
    .map(({ start, end }) => spanOf(koreanInstant(DATE, start), koreanInstant(DATE, end)));
  return joinSpans(spans).map(({ startAt, endAt }) => ({
    weekday,
    start: timeAt(startAt),
    end: timeAt(endAt),
  }));
}

/** The same hours in the fewest slots. */
export const tidySlots = (slots: readonly Slot[]): Slot[] =>
  WEEKDAYS.flatMap((weekday) => slotsOn(slots, weekday));

export const weeklyMinutes = (slots: readonly Slot[]): number =>
  tidySlots(slots).reduce((total, slot) => total + slotMinutes(slot), 0);

/** The week as runs of neighboring days with the same hours, such as Monday to Friday. Days off are left out. */
export function weeklyRuns(slots: readonly Slot[]) {
  const runs: { first: number; last: number; hours: string }[] = [];
  for (const weekday of WEEKDAYS) {
    const hours = slotsOn(slots, weekday)
      .map(({ start, end }) => `${start}–${end}`)
      .join(', ');
    const run = runs.at(-1);
    if (run?.hours === hours) run.last = weekday;
    else runs.push({ first: weekday, last: weekday, hours });
  }
  return runs.filter(({ hours }) => hours);
}
