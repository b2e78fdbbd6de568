import type {
  BookingParty,
  BookingState,
  BookingStatus,
  EndReason,
} from '@dodam/domain/rules/care/bookingMoves';
import type { AddressSnapshot } from '@dodam/domain/schemas/account/addresses';
import type { BookingProblem } from '@dodam/domain/schemas/care/bookings';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { children } from '../account/household';
import { neighborhoods } from '../account/neighborhoods';
import { userRef } from '../account/users';
import { instant } from '../columns';
import { caregiverRef } from './caregivers';

export const spanColumns = () => ({ startAt: instant().notNull(), endAt: instant().notNull() });

export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey(),
    version: integer().notNull().default(0),
    parentId: userRef(),
    caregiverId: caregiverRef(),
    groupId: uuid(),
    neighborhoodId: text()
      .notNull()
      .references(() => neighborhoods.id),
    ...spanColumns(),
    hourlyRate: integer().notNull(),
    price: integer().notNull(),
    fee: integer().notNull(),
    refunded: integer().notNull().default(0),
    status: text().$type<BookingStatus>().notNull(),
    endReason: text().$type<EndReason>(),
    /** Holds the caregiver's time and the children, from the start of the charge until the booking closes. */
    claimed: boolean().notNull().default(false),
    paymentMethod: text().notNull(),
    paymentState: text().$type<BookingState['paymentState']>().notNull(),
    paymentRef: text(),
    notes: text().notNull(),
    addressId: uuid(),
    address: jsonb().$type<AddressSnapshot>(),
    problemOpen: boolean().notNull().default(false),
    reviewed: boolean().notNull().default(false),
    /** Counts changes beside the row, to the care log or a care card, without upsetting a compare-and-set. */
    touches: integer().notNull().default(0),
    messageCount: integer().notNull().default(0),
    parentRead: integer().notNull().default(0),
    caregiverRead: integer().notNull().default(0),
    createdAt: instant().notNull(),
    acceptedAt: instant(),
    startedAt: instant(),
    closedAt: instant(),
    noShowReportedAt: instant(),
    escalatedAt: instant(),
    /** Reminders up to this instant are done with. */
    remindedAt: instant().notNull(),
    /** The next reminder or timed move. */
    wakeAt: instant(),
  },
  (t) => [
    index('bookings_by_parent').on(t.parentId, t.startAt, t.id),
    index('bookings_by_caregiver').on(t.caregiverId, t.startAt, t.id),
    index('bookings_by_start').on(t.startAt, t.id),
    index('bookings_by_status').on(t.status, t.startAt, t.id),
    index('completed_sessions')
      .on(t.caregiverId, t.parentId, t.neighborhoodId)
      .where(sql`${t.status} = 'completed'`),
    index('completed_for_family')
      .on(t.parentId, t.caregiverId)
      .where(sql`${t.status} = 'completed'`),
    // Care search asks this of every caregiver nearby, and reads no row of the table.
    index('claimed_times')
      .on(t.caregiverId, t.startAt, t.endAt)
      .where(sql`${t.claimed}`),
    index('bookings_with_problems')
      .on(t.startAt, t.id)
      .where(sql`${t.problemOpen}`),
    index('bookings_to_wake')
      .on(t.wakeAt)
      .where(sql`${t.wakeAt} is not null`),
    uniqueIndex('one_claim_in_group')
      .on(t.groupId)
      .where(sql`${t.claimed}`),
    check('booked_time_is_claimed', sql`${t.claimed} or ${t.status} not in ('accepted', 'in_progress')`),
    check('refunds_within_price', sql`${t.refunded} between 0 and ${t.price}`),
  ],
);
export type BookingRow = typeof bookings.$inferSelect;

export const bookingRef = () =>
  uuid()
    .notNull()
    .references(() => bookings.id);

/** Repeats its booking's time and claim, so that a constraint can keep a child out of two at once. */
export const bookedChildren = pgTable(
  'booked_children',
  {
    bookingId: bookingRef(),
    childId: uuid()
      .notNull()
      .references(() => children.id),
    ...spanColumns(),
    claimed: boolean().notNull().default(false),
    /** The version of the care card that the caregiver confirmed. */
    readVersion: integer(),
    readAt: instant(),
  },
  (t) => [
    primaryKey({ name: 'booked_children_pair', columns: [t.bookingId, t.childId] }),
    index('bookings_by_child').on(t.childId, t.endAt),
  ],
);

export const bookingProblems = pgTable(
  'booking_problems',
  {
    id: uuid().primaryKey(),
    bookingId: bookingRef(),
    kind: text().$type<BookingProblem['kind']>().notNull(),
    by: text().$type<BookingParty>().notNull(),
    description: text().notNull(),
    resolution: text(),
    createdAt: instant().notNull(),
    settledAt: instant(),
  },
  (t) => [index('problems_by_booking').on(t.bookingId)],
);
export type ProblemRow = typeof bookingProblems.$inferSelect;
