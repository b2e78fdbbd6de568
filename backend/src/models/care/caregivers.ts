import type { Slot } from '@dodam/domain/rules/care/availability';
import type { CaregiverStatus } from '@dodam/domain/rules/care/caregiverMoves';
import type { PayoutAccount } from '@dodam/domain/schemas/care/applications';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userRef } from '../account/users';
import { instant, sealed } from '../columns';

export const caregivers = pgTable(
  'caregivers',
  {
    /** The user's id. */
    id: userRef().primaryKey(),
    version: integer().notNull(),
    status: text().$type<CaregiverStatus>().notNull(),
    statusReason: text(),
    bio: text().notNull(),
    hourlyRate: integer().notNull(),
    photoUrl: text(),
    phone: text(),
    slots: jsonb().$type<Slot[]>().notNull(),
    daysOff: jsonb().$type<string[]>().notNull().default([]),
    paused: boolean().notNull().default(false),
    minAgeMonths: integer().notNull().default(0),
    maxAgeMonths: integer(),
    maxChildren: integer(),
    sealedLegalName: sealed<string>().notNull(),
    sealedAccount: sealed<PayoutAccount>().notNull(),
    idDocUrl: text(),
    certUrls: jsonb().$type<string[]>().notNull(),
    idCheckedAt: instant(),
    certificateCheckedAt: instant(),
    /** Over the reviews that are not hidden. */
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    sessionCount: integer().notNull().default(0),
    /** The minutes taken over each of the latest answers. */
    recentAnswers: integer().array().notNull().default([]),
    appliedAt: instant().notNull(),
    decidedAt: instant(),
  },
  (t) => [
    index('caregivers_by_status').on(t.status, t.appliedAt, t.id),
    index('caregivers_by_application').on(t.appliedAt, t.id),
  ],
);
export type CaregiverRow = typeof caregivers.$inferSelect;

export const caregiverRef = () =>
  uuid()
    .notNull()
    .references(() => caregivers.id);

export const savedCaregivers = pgTable(
  'saved_caregivers',
  { userId: userRef(), caregiverId: caregiverRef(), createdAt: instant().notNull() },
  (t) => [
    primaryKey({ name: 'saved_caregivers_pair', columns: [t.userId, t.caregiverId] }),
    index('saved_by_caregiver').on(t.caregiverId),
  ],
);
