import { z } from 'zod';
import { caregiverSorts } from '../../rules/care/search';
import { neighborhood } from '../account/neighborhoods';
import { instant, page, pageQuery } from '../common';
import { says } from '../issues';
import { publicReview } from './reviews';
import { childIdsParam, slot, span } from './times';

export const neighborhoodName = neighborhood.pick({ id: true, name: true, nameEn: true });

/** Says only what an operator checked, and when. */
export const badge = z.object({ kind: z.enum(['id', 'certificate']), checkedAt: instant });

/** What any member may know of a caregiver. */
export const publicCaregiver = z.object({
  userId: z.string(),
  nickname: z.string(),
  photoUrl: z.string().nullable(),
  neighborhood: neighborhoodName,
  bio: z.string(),
  hourlyRate: z.number(),
  ratingAvg: z.number().describe('0 until the first review'),
  ratingCount: z.number(),
  sessionCount: z.number(),
  answerMinutes: z.number().nullable().describe('The usual time to answer a request'),
  badges: z.array(badge),
  slots: z.array(slot.extend({ id: z.string(), caregiverId: z.string() })),
  minAgeMonths: z.number(),
  maxAgeMonths: z.number().nullable(),
  maxChildren: z.number().nullable(),
});

export const caregiverCard = publicCaregiver.extend({
  status: z.literal('approved'),
  saved: z.boolean(),
  bookedByMe: z.number().describe('Sessions completed for my family'),
  rebookedNearby: z.number().nullable().describe('Nearby families who booked again; null below five'),
  bookable: z.boolean().describe('False when paused, not nearby, or myself'),
  price: z.number().nullable().describe('The total for the time searched'),
});
export type CaregiverCard = z.input<typeof caregiverCard>;

export const caregiverDetail = caregiverCard.extend({
  reviews: z.array(publicReview).describe('The latest three'),
});
export type CaregiverDetail = z.input<typeof caregiverDetail>;

const flag = z.stringbool().optional();

export const caregiverQuery = pageQuery
  .extend({
    startAt: instant.optional(),
    endAt: instant.optional(),
    childIds: childIdsParam.optional(),
    sort: z.enum(caregiverSorts).default('best'),
    certified: flag,
    saved: flag,
    maxRate: z.coerce.number<number>().int().min(0).optional(),
  })
  .refine(
    ({ startAt, endAt }) => !startAt === !endAt,
    says({ en: 'Give both a start and an end.', ko: '시작과 끝 시간을 모두 골라 주세요.' }, 'endAt'),
  );

export const caregiverResults = page(caregiverCard).extend({
  total: z.number(),
  obstacle: z
    .enum(['too_soon', 'child_booked'])
    .nullable()
    .describe('Why nobody at all can be asked for that time'),
  nearestTimes: z
    .array(span.extend({ caregivers: z.number() }))
    .describe('When nobody is free: the nearest times at which someone is'),
});
