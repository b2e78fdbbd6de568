import { and, eq, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { anyOfIds, prepared, type Db } from '../../core/database/db';
import { asWrite, insertRows } from '../../core/database/writes';
import { children } from '../../models/account/household';
import { neighborhoods } from '../../models/account/neighborhoods';
import { users } from '../../models/account/users';
import { bookedChildren, bookingProblems, bookings } from '../../models/care/bookings';
import { caregivers } from '../../models/care/caregivers';
import { careReviews } from '../../models/care/sessions';
import { neighborhoodName } from './caregivers';

const parents = alias(users, 'parents');

const peopleQuery = prepared((db) =>
  db
    .select({
      bookingId: bookings.id,
      parent: { nickname: parents.nickname, authId: parents.authId },
      caregiver: {
        nickname: users.nickname,
        authId: users.authId,
        photoUrl: caregivers.photoUrl,
        phone: caregivers.phone,
        status: caregivers.status,
      },
      neighborhood: neighborhoodName,
      review: { rating: careReviews.rating, text: careReviews.text, hidden: careReviews.hidden },
    })
    .from(bookings)
    .innerJoin(parents, eq(parents.id, bookings.parentId))
    .innerJoin(users, eq(users.id, bookings.caregiverId))
    .innerJoin(caregivers, eq(caregivers.id, bookings.caregiverId))
    .innerJoin(neighborhoods, eq(neighborhoods.id, bookings.neighborhoodId))
    .leftJoin(careReviews, eq(careReviews.bookingId, bookings.id))
    .where(sql`${bookings.id} = ${anyOfIds}`)
    .prepare('booking_people'),
);

export const peopleOf = (db: Db, ids: string[]) => peopleQuery(db).execute({ ids });
export type BookingPeople = Awaited<ReturnType<typeof peopleOf>>[number];

const childrenQuery = prepared((db) =>
  db
    .select({
      bookingId: bookedChildren.bookingId,
      readVersion: bookedChildren.readVersion,
      readAt: bookedChildren.readAt,
      child: children,
    })
    .from(bookedChildren)
    .innerJoin(children, eq(children.id, bookedChildren.childId))
    .where(sql`${bookedChildren.bookingId} = ${anyOfIds}`)
    .orderBy(children.createdAt, children.id)
    .prepare('booked_children'),
);

export const bookedChildrenOf = (db: Db, ids: string[]) => childrenQuery(db).execute({ ids });
export type BookedChild = Awaited<ReturnType<typeof bookedChildrenOf>>[number];

const problemsQuery = prepared((db) =>
  db
    .select()
    .from(bookingProblems)
    .where(sql`${bookingProblems.bookingId} = ${anyOfIds}`)
    .orderBy(bookingProblems.createdAt, bookingProblems.id)
    .prepare('booking_problems'),
);

export const problemsOf = (db: Db, ids: string[]) => problemsQuery(db).execute({ ids });

export const insertProblem = (row: typeof bookingProblems.$inferInsert) => insertRows(bookingProblems, [row]);

export const settleProblems = (db: Db, bookingId: string, resolution: string, settledAt: Date) =>
  asWrite(
    db
      .update(bookingProblems)
      .set({ resolution, settledAt })
      .where(and(eq(bookingProblems.bookingId, bookingId), isNull(bookingProblems.settledAt))),
  );
