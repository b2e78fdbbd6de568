import { z } from 'zod';
import { caregiverStatuses } from '../../rules/care/caregiverMoves';
import { MAX_CHILDREN_PER_BOOKING } from '../../rules/care/matching';
import { MAX_HOURLY_RATE, MIN_HOURLY_RATE } from '../../rules/care/prices';
import { phone, typedDigits } from '../account/contacts';
import { fileUrl, instant, pageQuery, text } from '../common';
import { says } from '../issues';
import { publicCaregiver } from './caregivers';
import { careDate, slotInput } from './times';

export const MAX_CERTIFICATES = 5;

export const payoutAccountInput = z.object({
  bank: text(30),
  number: typedDigits.refine(
    (number) => /^\d{6,20}$/.test(number.replaceAll('-', '')),
    says({ en: 'Enter the account number in digits.', ko: '계좌번호를 숫자로 입력해 주세요.' }),
  ),
  holder: text(40),
});
export type PayoutAccount = z.output<typeof payoutAccountInput>;

/** The whole number never leaves the server again. */
export const maskedAccount = z.object({ bank: z.string(), last4: z.string() });

const ageMonths = z.int().min(0).max(216);

const offer = z.object({
  bio: text(1000),
  hourlyRate: z.int().min(MIN_HOURLY_RATE).max(MAX_HOURLY_RATE),
  slots: z.array(slotInput).max(70),
  photoUrl: fileUrl.nullish().describe('An upload with the purpose "profile"'),
  phone: phone.nullish().describe('For parents to call, where the account signs in by e-mail'),
  minAgeMonths: ageMonths.optional(),
  maxAgeMonths: ageMonths.nullish(),
  maxChildren: z.int().min(1).max(MAX_CHILDREN_PER_BOOKING).nullish(),
});

export const applicationInput = offer.extend({
  legalName: text(40),
  idDocUrl: fileUrl,
  certUrls: z.array(fileUrl).max(MAX_CERTIFICATES).default([]),
  slots: offer.shape.slots.min(1),
  payoutAccount: payoutAccountInput,
});

export const caregiverChanges = offer
  .extend({ daysOff: z.array(careDate).max(366), paused: z.boolean() })
  .partial();

export const payoutAccountChange = z.object({
  payoutAccount: payoutAccountInput,
  code: typedDigits.describe('A fresh code from POST /auth/otp/request'),
});

/** What the caregiver and the operator see. */
export const caregiverProfile = publicCaregiver.extend({
  status: z.enum(caregiverStatuses),
  statusReason: z.string().nullable().describe('Why it was rejected or suspended'),
  idDocUrl: z.string().nullable().describe('Erased after the decision'),
  certUrls: z.array(z.string()),
  payoutAccount: maskedAccount,
  daysOff: z.array(z.string()),
  paused: z.boolean(),
  appliedAt: instant,
  decidedAt: instant.nullable(),
});
export type CaregiverProfile = z.input<typeof caregiverProfile>;

/** With the names that are kept encrypted. An operator's view of this is logged. */
export const caregiverRecord = caregiverProfile.extend({
  legalName: z.string(),
  accountHolder: z.string(),
  phone: z.string().nullable(),
});
export type CaregiverRecord = z.input<typeof caregiverRecord>;

export const caregiverQueueQuery = pageQuery.extend({ status: z.enum(caregiverStatuses).optional() });

export const approvalInput = z.object({
  certificateChecked: z.boolean().optional().describe('Gives the certificate badge'),
  appliedAt: instant.optional().describe('Of the application that was checked; a newer one is refused'),
});

export const reasonInput = z.object({ reason: text(500) });
