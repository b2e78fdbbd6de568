import { activeStatuses } from '@dodam/domain/rules/care/bookingMoves';
import type { bookingQuery } from '@dodam/domain/schemas/care/bookings';
import { and, eq, gt, gte, inArray, lt, lte, notInArray, or, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { firstRow, onlyRow, prepared, type Db } from '../../core/database/db';
import { asWrite, insertRows, updateRow, writeTemplate } from '../../core/database/writes';
import { pageOfTable } from '../../core/paging';
import { bookedChildren, bookings, type BookingRow } from '../../models/care/bookings';

const active = inArray(bookings.status, activeStatuses);
const involves = (userId: string) => or(eq(bookings.parentId, userId), eq(bookings.caregiverId, userId));

const selectBooking = (db: Db) =>
  db
    .select()
    .from(bookings)
    .where(eq(bookings.id, sql.placeholder('id')));
const bookingById = prepared((db) => selectBooking(db).prepare('booking'));
const lockQuery = prepared((db) => selectBooking(db).for('no key update').prepare('lock_booking'));

export const findBooking = (db: Db, id: string) => firstRow(bookingById(db).execute({ id }));

/** Inside a transaction: makes other changes to the booking wait. */
export const lockBooking = (db: Db, id: string) => firstRow(lockQuery(db).execute({ id }));

export const insertBookings = (rows: BookingRow[], childIds: string[]) => [
  insertRows(bookings, rows),
  insertRows(
    bookedChildren,
    rows.flatMap(({ id, startAt, endAt }) =>
      childIds.map((childId) => ({ bookingId: id, childId, startAt, endAt })),
    ),
  ),
];

/** For changes that are no move, and so have no line in the timeline. */
export const changeBooking = ({ id, version }: BookingRow, changes: Partial<BookingRow>) =>
  updateRow(bookings, { id, version }, { ...changes, version: version + 1 });

export const claimChildren = writeTemplate<{ bookingId: string; claimed: boolean }>(
  sql`update booked_children set claimed = ${sql.placeholder('claimed')} where booking_id = ${sql.placeholder('bookingId')}`,
);

export const touchBookings = (db: Db, ids: string[]) =>
  ids.length > 0 &&
  asWrite(
    db
      .update(bookings)
      .set({ touches: sql`touches + 1` })
      .where(inArray(bookings.id, ids)),
  );

export const dueBookings = (db: Db, now: Date, limit: number) =>
  db.select().from(bookings).where(lte(bookings.wakeAt, now)).orderBy(bookings.wakeAt).limit(limit);

/** A caregiver's bookings that are open, or closed after `since`. */
export const recentBookingsOf = (db: Db, caregiverId: string, since: Date) =>
  db
    .select()
    .from(bookings)
    .where(and(eq(bookings.caregiverId, caregiverId), or(active, gt(bookings.closedAt, since))));

const rivalsQuery = prepared((db) => {
  const given = (field: keyof BookingRow) => sql.placeholder(field);
  return db
    .select()
    .from(bookings)
    .where(
      sql`status = 'requested' and id <> ${given('id')} and start_at < ${given('endAt')} and end_at > ${given('startAt')}
        and (caregiver_id = ${given('caregiverId')} or parent_id = ${given('parentId')} and exists (
          select from booked_children theirs join booked_children ours using (child_id)
          where theirs.booking_id = bookings.id and ours.booking_id = ${given('id')}))`,
    )
    .orderBy(bookings.id)
    .prepare('rival_requests');
});

/** Open requests at the same time, for the same caregiver or one of the same children. */
export const rivalRequests = (db: Db, booking: BookingRow) => rivalsQuery(db).execute(booking);

export const isGroupClaimed = async (db: Db, groupId: string) =>
  (await db.$count(bookings, sql`group_id = ${groupId} and claimed`)) > 0;

const withChild = (childId: string) =>
  sql`bookings.id in (select booking_id from booked_children where child_id = ${childId})`;

export const activeBookingsOfChild = (db: Db, childId: string) =>
  db
    .select()
    .from(bookings)
    .where(and(withChild(childId), active));

export const caregiversOfChild = (db: Db, childId: string) =>
  db.selectDistinct({ id: bookings.caregiverId }).from(bookings).where(withChild(childId));

/** Leaves the rows of open bookings, whose foreign key then keeps the child from being deleted. */
export const unbookChild = (db: Db, childId: string) =>
  asWrite(
    db
      .delete(bookedChildren)
      .where(
        and(
          eq(bookedChildren.childId, childId),
          sql`exists (select from bookings where id = booking_id and ${notInArray(bookings.status, [...activeStatuses])})`,
        ),
      ),
  );

export const recordCardRead = (bookingId: string, childId: string, readVersion: number, readAt: Date) =>
  updateRow(bookedChildren, { bookingId, childId }, { readVersion, readAt });

export type BookingFilter = z.output<typeof bookingQuery> & { userId?: string; problem?: boolean };

export function pageBookings(db: Db, filter: BookingFilter) {
  const { userId, as, scope, status, from, to, groupId, problem } = filter;
  const conditions = [
    userId && (as ? eq(bookings[`${as}Id`], userId) : involves(userId)),
    scope && (scope === 'active' ? active : sql`not ${active}`),
    status && eq(bookings.status, status),
    from && gte(bookings.startAt, from),
    to && lt(bookings.startAt, to),
    groupId && eq(bookings.groupId, groupId),
    problem && sql`${bookings.problemOpen}`,
  ].map((condition) => condition || undefined);
  return pageOfTable(db, bookings, and(...conditions), filter, {
    by: [bookings.startAt, bookings.id],
    direction: scope === 'active' ? 'asc' : 'desc',
    keys: (row) => [row.startAt, row.id],
  });
}

export const countWaiting = (db: Db, userId: string) =>
  onlyRow(
    db
      .select({
        unreadMessages: sql<number>`coalesce(sum(message_count - case when parent_id = ${userId} then parent_read else caregiver_read end), 0)::int`,
        requestsToAnswer: sql<number>`(count(*) filter (where caregiver_id = ${userId} and status = 'requested' and payment_state = 'none'))::int`,
      })
      .from(bookings)
      .where(involves(userId)),
  );
