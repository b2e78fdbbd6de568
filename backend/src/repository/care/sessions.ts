import type { PageQuery } from '@dodam/domain/schemas/common';
import { and, eq, not, inArray } from 'drizzle-orm';
import { firstRow, type Db } from '../../core/database/db';
import { asWrite, insertRows, updateRow } from '../../core/database/writes';
import { byCreation, pageOf } from '../../core/paging';
import { bookings, type BookingRow } from '../../models/care/bookings';
import {
  bookingMessages,
  careLog,
  careReviews,
  type CareReviewRow,
  type LogRow,
  type MessageRow,
} from '../../models/care/sessions';

export const insertMessage = (row: MessageRow) => insertRows(bookingMessages, [row]);

/** Leaves `version` alone, so the booking must be locked. */
export const setMessageCounts = (
  id: string,
  counts: Partial<Pick<BookingRow, 'messageCount' | 'parentRead' | 'caregiverRead'>>,
) => updateRow(bookings, { id }, counts);

export const pageMessages = (db: Db, bookingId: string, query: PageQuery) =>
  pageOf<MessageRow>(
    query,
    { by: [bookingMessages.number], direction: 'desc', keys: (row) => [row.number] },
    ({ after, order, limit }) =>
      db
        .select()
        .from(bookingMessages)
        .where(and(eq(bookingMessages.bookingId, bookingId), after))
        .orderBy(...order)
        .limit(limit),
  );

export const insertLogEntry = (row: LogRow) => insertRows(careLog, [row]);

export const findLogEntry = (db: Db, id: string) =>
  firstRow(db.select().from(careLog).where(eq(careLog.id, id)));

export const deleteLogEntry = (db: Db, id: string) => asWrite(db.delete(careLog).where(eq(careLog.id, id)));

export const pageLog = (db: Db, bookingId: string, query: PageQuery) =>
  pageOf<LogRow>(query, byCreation(careLog, 'desc'), ({ after, order, limit }) =>
    db
      .select()
      .from(careLog)
      .where(and(eq(careLog.bookingId, bookingId), after))
      .orderBy(...order)
      .limit(limit),
  );

export const insertCareReview = (row: CareReviewRow) => insertRows(careReviews, [row]);

export const pageCareReviews = (db: Db, caregiverId: string, query: PageQuery) =>
  pageOf<CareReviewRow>(query, byCreation(careReviews, 'desc'), ({ after, order, limit }) =>
    db
      .select()
      .from(careReviews)
      .where(and(eq(careReviews.caregiverId, caregiverId), not(careReviews.hidden), after))
      .orderBy(...order)
      .limit(limit),
  );

export const findCareReviews = (db: Db, ids: string[]) =>
  db.select().from(careReviews).where(inArray(careReviews.id, ids));

export const setCareReviewHidden = (id: string, hidden: boolean) =>
  updateRow(careReviews, { id, hidden: !hidden }, { hidden });
