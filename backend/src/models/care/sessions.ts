import type { Stage } from '@dodam/domain/schemas/account/users';
import type { LogKind } from '@dodam/domain/schemas/care/sessions';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { userRef } from '../account/users';
import { instant } from '../columns';
import { bookingRef } from './bookings';
import { caregiverRef } from './caregivers';

export const bookingMessages = pgTable(
  'booking_messages',
  {
    id: uuid().primaryKey(),
    bookingId: bookingRef(),
    number: integer().notNull(),
    senderId: userRef(),
    body: text().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index('messages_by_sender').on(t.senderId),
    uniqueIndex('messages_in_order').on(t.bookingId, t.number),
  ],
);
export type MessageRow = typeof bookingMessages.$inferSelect;

export const careLog = pgTable(
  'care_log',
  {
    id: uuid().primaryKey(),
    bookingId: bookingRef(),
    kind: text().$type<LogKind>().notNull(),
    note: text().notNull(),
    photoUrl: text(),
    createdAt: instant().notNull(),
  },
  (t) => [index('care_log_by_booking').on(t.bookingId, t.createdAt, t.id)],
);
export type LogRow = typeof careLog.$inferSelect;

export const careReviews = pgTable(
  'care_reviews',
  {
    id: uuid().primaryKey(),
    bookingId: bookingRef().unique('one_review_per_booking'),
    caregiverId: caregiverRef(),
    authorId: userRef(),
    authorStage: text().$type<Stage>(),
    rating: integer().notNull(),
    text: text().notNull(),
    /** A hidden review is left out of the caregiver's rating too. */
    hidden: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index('care_reviews_by_author').on(t.authorId),
    index('care_reviews_by_caregiver').on(t.caregiverId, t.createdAt, t.id),
  ],
);
export type CareReviewRow = typeof careReviews.$inferSelect;
