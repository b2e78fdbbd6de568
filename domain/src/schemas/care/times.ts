import { z } from 'zod';
import { MAX_CHILDREN_PER_BOOKING } from '../../rules/care/matching';
import { id, instant, plainDate, timeOfDay } from '../common';
import { says } from '../issues';

export const span = z.object({ startAt: instant, endAt: instant });

const inThisCentury = says({ en: 'Check the year.', ko: '연도를 확인해 주세요.' });

export const careDate = plainDate.refine((date) => date >= '2000' && date < '2100', inThisCentury);

export const careInstant = instant.refine(
  (at) => at.getUTCFullYear() >= 2000 && at.getUTCFullYear() < 2100,
  inThisCentury,
);

export const slot = z.object({ weekday: z.int().min(0).max(6), start: timeOfDay, end: timeOfDay });

export const slotInput = slot.refine(
  ({ start, end }) => start < end,
  says({ en: 'A slot must end after it starts.', ko: '끝나는 시간은 시작 시간보다 늦어야 해요.' }, 'end'),
);

export const childIds = z
  .array(id)
  .max(MAX_CHILDREN_PER_BOOKING)
  .overwrite((ids) => [...new Set(ids)]);

export const childIdsParam = z
  .codec(z.string().max(400), childIds, {
    decode: (list) => list.split(',').filter(Boolean),
    encode: (ids) => ids.join(','),
  })
  .describe('Comma-separated ids of my children');

export const freeTimesQuery = z.object({
  from: careDate.optional().describe('Today, when left out'),
  days: z.coerce.number<number>().int().min(1).max(62).default(35),
  childIds: childIdsParam.optional(),
});

export const freeTimeList = z.object({
  free: z.array(span).describe('Runs 12 hours past the last day, for a booking that starts on it'),
});
