import type { CaregiverStatus } from '@dodam/domain/rules/care/caregiverMoves';
import type { PageQuery } from '@dodam/domain/schemas/common';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { firstRow, prepared, type Db } from '../../core/database/db';
import { asWrite, insertRows, updateRow } from '../../core/database/writes';
import { pageOf, pageOfTable } from '../../core/paging';
import { neighborhoods } from '../../models/account/neighborhoods';
import { users } from '../../models/account/users';
import { caregivers, savedCaregivers, type CaregiverRow } from '../../models/care/caregivers';

export const neighborhoodName = {
  id: neighborhoods.id,
  name: neighborhoods.name,
  nameEn: neighborhoods.nameEn,
};

const profiles = (db: Db) =>
  db
    .select({
      caregiver: caregivers,
      nickname: users.nickname,
      role: users.role,
      neighborhood: neighborhoodName,
    })
    .from(caregivers)
    .innerJoin(users, and(eq(users.id, caregivers.id), isNull(users.deletedAt)))
    .innerJoin(neighborhoods, eq(neighborhoods.id, users.neighborhoodId));

export type Profile = Awaited<ReturnType<typeof profiles>>[number];

export const findProfile = (db: Db, id: string) => firstRow(profiles(db).where(eq(caregivers.id, id)));

export const findCaregiver = (db: Db, id: string) =>
  firstRow(db.select().from(caregivers).where(eq(caregivers.id, id)));

const lockQuery = prepared((db) =>
  db
    .select({ id: caregivers.id })
    .from(caregivers)
    .where(eq(caregivers.id, sql.placeholder('id')))
    .for('no key update')
    .prepare('lock_caregiver'),
);

/** Inside a transaction: makes this caregiver's other acceptances, and a suspension, wait. */
export async function lockCaregiver(db: Db, id: string): Promise<void> {
  await lockQuery(db).execute({ id });
}

export const pageProfiles = (db: Db, query: PageQuery & { status?: CaregiverStatus }) =>
  pageOf<Profile>(
    query,
    {
      by: [caregivers.appliedAt, caregivers.id],
      direction: 'desc',
      keys: ({ caregiver }) => [caregiver.appliedAt, caregiver.id],
    },
    ({ after, order, limit }) =>
      profiles(db)
        .where(and(query.status && eq(caregivers.status, query.status), isNull(users.deletedAt), after))
        .orderBy(...order)
        .limit(limit),
  );

export const insertCaregiver = (row: typeof caregivers.$inferInsert) => insertRows(caregivers, [row]);

export const changeCaregiver = ({ id, version }: CaregiverRow, changes: Partial<CaregiverRow>) =>
  updateRow(caregivers, { id, version }, { ...changes, version: version + 1 });

/** Loses the race to a suspension, or makes it wait and see what is committed with this. */
export const stillApproved = (id: string) =>
  updateRow(caregivers, { id, status: 'approved' }, { status: 'approved' });

// Tallies add to what is stored, and leave `version` alone.
const tally = (db: Db, id: string, changes: PgUpdateSetSource<typeof caregivers>) =>
  asWrite(db.update(caregivers).set(changes).where(eq(caregivers.id, id)));

export const tallySession = (db: Db, id: string) => tally(db, id, { sessionCount: sql`session_count + 1` });

export const tallyAnswer = (db: Db, id: string, minutes: number) =>
  tally(db, id, { recentAnswers: sql`(array_prepend(${minutes}::int, recent_answers))[1:20]` });

/** `reviews` is 1 to count a review in, and -1 to take it out. */
export const tallyRating = (db: Db, id: string, rating: number, reviews: 1 | -1) =>
  tally(db, id, {
    ratingSum: sql`rating_sum + ${rating * reviews}`,
    ratingCount: sql`rating_count + ${reviews}`,
  });

export const insertSaved = (row: typeof savedCaregivers.$inferInsert) =>
  insertRows(savedCaregivers, [row], { skipExisting: true });

export const deleteSaved = (db: Db, userId: string, caregiverId: string) =>
  asWrite(
    db
      .delete(savedCaregivers)
      .where(and(eq(savedCaregivers.userId, userId), eq(savedCaregivers.caregiverId, caregiverId))),
  );

export const pageSaved = (db: Db, userId: string, query: PageQuery) =>
  pageOfTable(db, savedCaregivers, eq(savedCaregivers.userId, userId), query, {
    by: [savedCaregivers.createdAt, savedCaregivers.caregiverId],
    direction: 'desc',
    keys: (row) => [row.createdAt, row.caregiverId],
  });
