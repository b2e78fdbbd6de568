import type { Calendar } from '@dodam/domain/rules/care/availability';
import { MAX_BOOKING_MINUTES } from '@dodam/domain/rules/care/bookingTimes';
import type { ChildLimits } from '@dodam/domain/rules/care/matching';
import type { DateSpan, Span } from '@dodam/domain/rules/care/spans';
import { MINUTE, plus } from '@dodam/domain/rules/time';
import { eq, fillPlaceholders, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { anyOfIds, prepared, type Db } from '../../core/database/db';
import { dialect } from '../../core/database/writes';
import { children } from '../../models/account/household';
import { neighborhoods } from '../../models/account/neighborhoods';
import { users } from '../../models/account/users';
import { bookings } from '../../models/care/bookings';
import { caregivers, type CaregiverRow } from '../../models/care/caregivers';
import { notBlocked } from '../account/blocks';
import { neighborhoodName } from './caregivers';

export interface Viewer {
  id: string;
  neighborhoodId: string | null;
}

const NO_TIME = new Date(0);

const params = (who: Viewer, range?: DateSpan) => ({
  viewer: who.id,
  home: who.neighborhoodId,
  earliest: plus(range?.startAt ?? NO_TIME, -MAX_BOOKING_MINUTES * MINUTE).toISOString(),
  from: (range?.startAt ?? NO_TIME).toISOString(),
  to: (range?.endAt ?? NO_TIME).toISOString(),
});

const viewer = sql`${sql.placeholder('viewer')}::uuid`;
const home = sql`${sql.placeholder('home')}::text`;
const area = sql`(select adjacent_ids || id from neighborhoods home where home.id = ${home})::text[]`;

const from = sql`${sql.placeholder('from')}::timestamptz`;
const to = sql`${sql.placeholder('to')}::timestamptz`;
const spans = sql`coalesce(json_agg(json_build_object('startAt', start_at, 'endAt', end_at)), '[]')`;

// Bounding the start lets it read a B-tree, which is cheaper than the index of ranges.
const isBusy = sql`claimed and start_at > ${sql.placeholder('earliest')}::timestamptz and start_at < ${to} and end_at > ${from}`;

const isVisible = sql<boolean>`caregivers.status = 'approved' and users.suspended_at is null and ${notBlocked(viewer, caregivers.id)}`;
/** The claimed spans that reach into the range asked for. With no range, no booking is read. */
const busy = sql<
  Span[]
>`(select ${spans} from bookings where ${from} < ${to} and caregiver_id = caregivers.id and ${isBusy})`;

// These two read the viewer's own history once, and not once for each caregiver.
const isSaved = sql<boolean>`caregivers.id in (select caregiver_id from saved_caregivers where user_id = ${viewer})`;
const bookedByMe = sql<number>`coalesce(((
  select jsonb_object_agg(caregiver_id, sessions) from (
    select caregiver_id, count(*) as sessions from bookings where parent_id = ${viewer} and status = 'completed' group by 1
  ) mine) -> caregivers.id::text)::int, 0)`;

/** What filters and ranks a caregiver. A search reads it of everyone nearby, so it is kept small. */
export interface Candidate extends Pick<
  CaregiverRow,
  'id' | 'paused' | 'hourlyRate' | 'ratingSum' | 'ratingCount'
> {
  visible: boolean;
  sameNeighborhood: boolean;
  certified: boolean;
  saved: boolean;
  bookedByMe: number;
}

/** Plain SQL, since drizzle takes as long to map these rows as the database to find them. */
function nearbyQuery<Row>(name: string, more: SQL = sql``) {
  const { sql: text, params: places } = dialect.sqlToQuery(sql`select
      caregivers.id, paused, hourly_rate as "hourlyRate", rating_sum as "ratingSum", rating_count as "ratingCount",
      ${isVisible} as visible, users.neighborhood_id = ${home} as "sameNeighborhood",
      certificate_checked_at is not null as certified, ${isSaved} as saved, ${bookedByMe} as "bookedByMe" ${more}
    from caregivers join users using (id)
    where users.role <> 'parent' and users.neighborhood_id = any(${area}) and users.deleted_at is null`);
  return (db: Db, who: Viewer, range?: DateSpan) =>
    db.driver.query<Row>(text, fillPlaceholders(places, params(who, range)), name);
}

export const nearbyCandidates = nearbyQuery<Candidate>('nearby_caregivers');

/** The same, with their hours, their limits and their bookings in the range. */
export const nearbyCalendars = nearbyQuery<Candidate & Calendar & ChildLimits>(
  'nearby_calendars',
  sql`, slots, days_off as "daysOff", ${busy} as busy,
    min_age_months as "minAgeMonths", max_age_months as "maxAgeMonths", max_children as "maxChildren"`,
);

const busyQuery = prepared((db) =>
  db
    .select({ caregiverId: bookings.caregiverId, busy: sql<Span[]>`${spans}` })
    .from(bookings)
    .where(sql`caregiver_id = ${anyOfIds} and ${isBusy}`)
    .groupBy(bookings.caregiverId)
    .prepare('busy_caregivers'),
);

/** The same calendars, with their bookings in another range. */
export async function withBusyIn<Row extends Candidate & Calendar>(
  db: Db,
  who: Viewer,
  rows: Row[],
  range: DateSpan,
) {
  const booked = await busyQuery(db).execute({ ...params(who, range), ids: rows.map(({ id }) => id) });
  const busyOf = new Map(booked.map(({ caregiverId, busy }) => [caregiverId, busy]));
  return rows.map((row) => ({ ...row, busy: busyOf.get(row.id) ?? [] }));
}

const {
  version,
  status,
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

const listingsQuery = prepared((db) =>
  db
    .select({
      ...listed,
      nickname: users.nickname,
      neighborhood: neighborhoodName,
      visible: isVisible,
      nearby: sql<boolean>`coalesce(users.neighborhood_id = any(${area}), false)`,
      busy,
      saved: isSaved,
      bookedByMe,
      rebooked: sql<number>`(select count(*)::int from (
        select from bookings
        where caregiver_id = caregivers.id and bookings.status = 'completed' and bookings.neighborhood_id = any(${area})
        group by parent_id having count(*) > 1) families)`,
    })
    .from(caregivers)
    .innerJoin(users, eq(users.id, caregivers.id))
    .innerJoin(neighborhoods, eq(neighborhoods.id, users.neighborhoodId))
    .where(sql`caregivers.id = ${anyOfIds} and users.deleted_at is null`)
    .prepare('listed_caregivers'),
);

/** Caregivers as one member sees them, with all that a card and the booking rule need. */
export const listingsOf = (db: Db, who: Viewer, caregiverIds: string[], range?: DateSpan) =>
  listingsQuery(db).execute({ ...params(who, range), ids: caregiverIds });
export type Listing = Awaited<ReturnType<typeof listingsOf>>[number];

const childrenQuery = prepared((db) =>
  db
    .select({
      birthDate: children.birthDate,
      dueDate: children.dueDate,
      busy: sql<Span[]>`(select ${spans} from booked_children
        where child_id = children.id and claimed and tstzrange(start_at, end_at) && tstzrange(${from}, ${to}))`,
    })
    .from(children)
    .where(sql`children.user_id = ${viewer} and children.id = ${anyOfIds}`)
    .prepare('bookable_children'),
);

/** Those of the children that are the viewer's own. */
export const bookableChildren = (db: Db, who: Viewer, childIds: string[], range: DateSpan) =>
  childrenQuery(db).execute({ ...params(who, range), ids: childIds });
