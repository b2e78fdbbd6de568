import { z } from 'zod';
import { bookingStatuses, endReasons, paymentStates } from '../../rules/care/bookingMoves';
import { MAX_ASKED_AT_ONCE } from '../../rules/care/matching';
import { addressSnapshot } from '../account/addresses';
import { id, instant, optionalText, pageQuery, text, timelineEntry, won } from '../common';
import { says } from '../issues';
import { paymentMethodId, refund } from '../money/payments';
import { reasonInput } from './applications';
import { neighborhoodName } from './caregivers';
import { careInstant, childIds, span } from './times';

const need = span.extend({ childIds: childIds.min(1) });

export const estimateInput = need.extend({ caregiverId: id });

export const estimate = z.object({
  price: z.number(),
  hourlyRate: z.number(),
  fullRefundBefore: instant.describe('Already past when the start is within 24 hours'),
  lateRefund: z.number(),
  expiresAt: instant.describe('When the request would lapse unanswered'),
});
export type Estimate = z.input<typeof estimate>;

const requestDetails = need.extend({
  addressId: id,
  paymentMethod: paymentMethodId,
  notes: optionalText(1000).default(''),
});

const asked = z.object({
  caregiverId: id,
  expectedPrice: won.optional().describe('The price that was shown; another price is refused'),
});

export const bookingInput = requestDetails.extend(asked.shape);

export const groupInput = requestDetails.extend({
  caregivers: z
    .array(asked)
    .min(1)
    .max(MAX_ASKED_AT_ONCE)
    .refine(
      (list) => new Set(list.map((one) => one.caregiverId)).size === list.length,
      says({ en: 'Choose each caregiver once.', ko: '같은 시터는 한 번만 고를 수 있어요.' }),
    ),
});

export const declineInput = z.object({ reason: optionalText(500).optional() });

export const cancelInput = declineInput.extend({
  expectedRefund: won.optional().describe('The refund that was shown; another amount is refused'),
});

export const problemInput = z.object({ description: text(1000) });

export const bookingProblem = z.object({
  id: z.string(),
  kind: z.enum(['reported', 'no_show_disputed', 'never_started', 'caregiver_suspended']),
  by: z.enum(['parent', 'caregiver', 'operator', 'system']),
  description: z.string().describe('Empty for the side that did not write it'),
  createdAt: instant,
  settledAt: instant.nullable(),
  resolution: z.string().nullable(),
});
export type BookingProblem = z.input<typeof bookingProblem>;

const bookedChild = z.object({
  id: z.string(),
  name: z.string().nullable().describe('Null for the caregiver, unless the details are shared'),
  ageMonths: z.number().nullable(),
  hasHealthNotes: z.boolean(),
  cardUnread: z
    .boolean()
    .describe('There is a care card whose latest version the caregiver has not confirmed'),
});

const party = z.object({
  nickname: z.string(),
  deleted: z.boolean().describe('The account was deleted, and its nickname reads "Former member"'),
});

export const booking = span.extend({
  id: z.string(),
  parentId: z.string(),
  caregiverId: z.string(),
  childIds: z.array(z.string()),
  hourlyRate: z.number(),
  price: z.number(),
  fee: z.number(),
  status: z.enum(bookingStatuses),
  paymentRef: z.string().nullable(),
  notes: z.string(),

  groupId: z.string().nullable().describe('Shared by requests that were asked together'),
  endReason: z.enum(endReasons).nullable(),
  paymentState: z.enum(paymentStates),
  refunded: z.number(),
  earning: z.number().describe('What the caregiver gets, or will get, after the fee and any refund'),
  createdAt: instant,
  acceptedAt: instant.nullable(),
  startedAt: instant.nullable(),
  closedAt: instant.nullable().describe('When it was completed, declined or cancelled, or expired'),
  noShowReportedAt: instant.nullable(),
  escalatedAt: instant
    .nullable()
    .describe('When the question of whether care took place went to the operator'),
  problemOpen: z.boolean(),
  caregiverSuspended: z.boolean(),
  reviewed: z.boolean(),
  revision: z.number().describe('Rises with each change but a message'),
  unreadMessages: z.number(),

  parent: party,
  caregiver: party.extend({ photoUrl: z.string().nullable() }),
  neighborhood: neighborhoodName,
  children: z.array(bookedChild),
  addressId: z.string().nullable().describe('For the parent, to book again'),
  paymentMethod: z.string().nullable().describe('For the parent, to book again'),

  sharedUntil: instant
    .nullable()
    .describe('No copy of the address, a phone number or a name is shown after this'),
  address: addressSnapshot.nullable(),
  parentPhone: z.string().nullable(),
  caregiverPhone: z.string().nullable(),

  review: z.object({ rating: z.number(), text: z.string() }).nullable(),
  problems: z.array(bookingProblem),
  timeline: z.array(timelineEntry),
  refunds: z.array(refund),
});
export type Booking = z.input<typeof booking>;

export const bookingQuery = pageQuery.extend({
  as: z.enum(['parent', 'caregiver']).optional().describe('Both sides, when left out'),
  scope: z
    .enum(['active', 'past'])
    .optional()
    .describe('Active ones come soonest first, all others latest first'),
  status: z.enum(bookingStatuses).optional(),
  from: careInstant.optional().describe('Starting at or after this'),
  to: careInstant.optional().describe('Starting before this'),
  groupId: id.optional(),
});

export const careSummary = z.object({
  unreadMessages: z.number(),
  requestsToAnswer: z.number(),
});

export const operatorBookingQuery = pageQuery.extend({
  status: z.enum(bookingStatuses).optional(),
  problem: z.stringbool().optional().describe('Only those with an open problem'),
  userId: id.optional().describe('As the parent or the caregiver'),
});

export const operatorMoneyInput = reasonInput.extend({ amount: won.min(1).optional() });

export const bookingContacts = z.object({ parent: z.string(), caregiver: z.string() });
