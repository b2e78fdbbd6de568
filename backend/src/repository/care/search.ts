import type { DateSpan, Span } from '@dodam/domain/rules/care/spans';
import { and, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import { prepared, type Db } from '../../core/database/db';
import { children } from '../../models/account/household';
import { neighborhoods } from '../../models/account/neighborhoods';
import { users } from '../../models/account/users';
import { caregivers } from '../../models/care/caregivers';
import { notBlocked } from '../account/blocks';
import { neighborhoodName } from './caregivers';

export interface Viewer {
  id: string;
  neighborhoodId: string | null;
}

const viewer = sql`${sql.placeholder('viewer')}::uuid`;
const ids = sql`${sql.placeholder('ids')}::uuid[]`;
const area = sql`(select adjacent_ids || id from neighborhoods home where home.id = ${sql.placeholder('home')})::text[]`;
const isNearby = sql<boolean>`coalesce(users.neighborhood_id = any(${area}), false)`;

/** The claimed spans that reach into the range asked for. */
const busyIn = (table: SQL, owner: SQL) => sql<Span[]>`(
  select coalesce(json_agg(json_build_object('startAt', start_at, 'endAt', end_at)), '[]') from ${table}
  where ${owner} and claimed
    and tstzrange(start_at, end_at) && tstzrange(${sql.placeholder('from')}::timestamptz, ${sql.placeholder('to')}::timestamptz))`;

const sessions = sql`bookings where caregiver_id = caregivers.id and bookings.status = 'completed'`;

const {
  sealedLegalName,
  sealedAccount,
  idDocUrl,
  certUrls,
  phone,
  statusReason,
  appliedAt,
  decidedAt,
  ...listed
} = getTableColumns(caregivers);

/** Caregivers as one member sees them, with all that search and the booking rule need, in one query. */
const listings = (db: Db, which: SQL) =>
  db
    .select({
      ...listed,
      nickname: users.nickname,
      neighborhood: neighborhoodName,
      visible: sql<boolean>`caregivers.status = 'approved' and users.suspended_at is null and ${notBlocked(viewer, caregivers.id)}`,
      nearby: isNearby,
      busy: busyIn(sql`bookings`, sql`caregiver_id = caregivers.id`),
      saved: sql<boolean>`exists (select from saved_caregivers where user_id = ${viewer} and caregiver_id = caregivers.id)`,
      bookedByMe: sql<number>`(select count(*)::int from ${sessions} and parent_id = ${viewer})`,
      rebooked: sql<number>`(select count(*)::int from (
        select from ${sessions} and bookings.neighborhood_id = any(${area}) group by parent_id having count(*) > 1) families)`,
    })
    .from(caregivers)
    .innerJoin(users, eq(users.id, caregivers.id))
    .innerJoin(neighborhoods, eq(neighborhoods.id, users.neighborhoodId))
    .where(and(which, isNull(users.deletedAt)));

export type Listing = Awaited<ReturnType<typeof listings>>[number];

const nearbyQuery = prepared((db) =>
  listings(db, sql`users.role <> 'parent' and users.neighborhood_id = any(${area})`).prepare(
    'nearby_caregivers',
  ),
);
const byIdQuery = prepared((db) =>
  listings(db, sql`caregivers.id = any(${ids})`).prepare('listed_caregivers'),
);

const NO_TIME = new Date(0);

const params = (who: Viewer, range?: DateSpan) => ({
  viewer: who.id,
  home: who.neighborhoodId,
  from: (range?.startAt ?? NO_TIME).toISOString(),
  to: (range?.endAt ?? NO_TIME).toISOString(),
});

export const nearbyListings = (db: Db, who: Viewer, range?: DateSpan) =>
  nearbyQuery(db).execute(params(who, range));

export const listingsOf = (db: Db, who: Viewer, caregiverIds: string[], range?: DateSpan) =>
  byIdQuery(db).execute({ ...params(who, range), ids: caregiverIds });

const childrenQuery = prepared((db) =>
  db
    .select({
      birthDate: children.birthDate,
      dueDate: children.dueDate,
      busy: busyIn(sql`booked_children`, sql`child_id = children.id`),
    })
    .from(children)
    .where(sql`children.user_id = ${viewer} and children.id = any(${ids})`)
    .prepare('bookable_children'),
);

/** Those of the children that are the viewer's own. */
export const bookableChildren = (db: Db, who: Viewer, childIds: string[], range: DateSpan) =>
  childrenQuery(db).execute({ ...params(who, range), ids: childIds });
