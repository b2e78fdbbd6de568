import type { PageQuery } from '@dodam/domain/schemas/common';
import { and, eq, not, inArray } from 'drizzle-orm';
import { firstRow, type Db } from '../../core/database/db';
import { asWrite, insertRows, updateRow } from '../../core/database/writes';
import { byCreation, pageOfTable } from '../../core/paging';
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
  pageOfTable(db, bookingMessages, eq(bookingMessages.bookingId, bookingId), query, {
    by: [bookingMessages.number],
    direction: 'desc',
    keys: (row) => [row.number],
  });

export const insertLogEntry = (row: LogRow) => insertRows(careLog, [row]);

export const findLogEntry = (db: Db, id: string) =>
  firstRow(db.select().from(careLog).where(eq(careLog.id, id)));

export const deleteLogEntry = (db: Db, id: string) => asWrite(db.delete(careLog).where(eq(careLog.id, id)));

export const pageLog = (db: Db, bookingId: string, query: PageQuery) =>
  pageOfTable(db, careLog, eq(careLog.bookingId, bookingId), query, byCreation(careLog, 'desc'));

export const insertCareReview = (row: CareReviewRow) => insertRows(careReviews, [row]);

export const pageCareReviews = (db: Db, caregiverId: string, query: PageQuery) =>
  pageOfTable(
    db,
    careReviews,
    and(eq(careReviews.caregiverId, caregiverId), not(careReviews.hidden)),
    query,
    byCreation(careReviews, 'desc'),
  );

export const findCareReviews = (db: Db, ids: string[]) =>
  db.select().from(careReviews).where(inArray(careReviews.id, ids));

export const setCareReviewHidden = (id: string, hidden: boolean) =>
  updateRow(careReviews, { id, hidden: !hidden }, { hidden });
