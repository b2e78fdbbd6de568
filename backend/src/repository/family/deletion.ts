import { activeStatuses } from '@dodam/domain/rules/care/bookingMoves';
import type { DeletionBlocker } from '@dodam/domain/schemas/family/overview';
import { eq, sql, type SQL } from 'drizzle-orm';
import { firstRow, type Db } from '../../core/database/db';
import { users } from '../../models/account/users';
import { openOrderStatuses } from './comingUp';

/** Until the transaction ends, nothing new can refer to this person. */
export const lockForDeletion = (db: Db, id: string) =>
  firstRow(db.select().from(users).where(eq(users.id, id)).for('update'));

const bookingsOf = (id: string) =>
  sql`(select id from bookings where parent_id = ${id} or caregiver_id = ${id})`;

const ordersOf = (id: string) => sql`(select id from orders where user_id = ${id})`;

export const deletionBlockers = (db: Db, id: string) =>
  db.rows<DeletionBlocker>(sql`
    select 'order' as kind, '/orders/' || id as link from orders where user_id = ${id} and status in ${openOrderStatuses}
    union all select 'return', '/orders/' || order_id from returns join orders on orders.id = order_id
      where user_id = ${id} and returns.status = 'requested'
    union all select case when problem_open then 'problem' else 'booking' end, '/bookings/' || id from bookings
      where id in ${bookingsOf(id)} and (status in ${activeStatuses} or problem_open or payment_state = 'charging')
    union all select 'refund', '/' || subject_type || 's/' || subject_id from refunds where user_id = ${id} and status = 'pending'
    union all select 'earnings', '/earnings' where
      exists (select from payouts where caregiver_id = ${id} and status <> 'paid')
      or (select sum(net) from earnings where caregiver_id = ${id} and payout_id is null) > 0
    limit 50`);

const idsOf = async (db: Db, statement: SQL) =>
  (await db.rows<{ id: string }>(statement)).map(({ id }) => id);

/** Their own files, and the photos that a caregiver took of their children. Product pictures are the shop's. */
export const personalUploadIds = (db: Db, id: string) =>
  idsOf(
    db,
    sql`select id::text from uploads where owner_id = ${id} and purpose <> 'product'
    union select photo_url from care_log where booking_id in ${bookingsOf(id)} and photo_url is not null`,
  );

/** The members whose own calls were answered with something of this person's. */
export const acquaintanceIds = (db: Db, id: string) =>
  idsOf(
    db,
    sql`select unnest(array[parent_id, caregiver_id]) as id from bookings where id in ${bookingsOf(id)}
      union select user_id from post_likes where post_id in (select id from posts where author_id = ${id})`,
  );

export const bookingIds = (db: Db, id: string) => idsOf(db, bookingsOf(id));

async function runAll(db: Db, statements: SQL[]): Promise<void> {
  for (const statement of statements) await db.rows(statement);
}

const OWN_ROWS = [
  'sessions',
  'idempotency_keys',
  'inbox',
  'consents',
  'addresses',
  'children',
  'cart_items',
  'saved_products',
  'restock_alerts',
  'deal_reminders',
  'saved_caregivers',
  'post_likes',
];

/** Inside a transaction. Orders, bookings and payments stay as records, without what was personal in them. */
export const erasePerson = (db: Db, id: string) =>
  runAll(db, [
    sql`delete from booked_children where child_id in (select id from children where user_id = ${id})`,
    ...OWN_ROWS.map((table) => sql`delete from ${sql.identifier(table)} where user_id = ${id}`),
    sql`delete from blocks where blocker_id = ${id} or blocked_id = ${id}`,
    sql`delete from saved_caregivers where caregiver_id = ${id}`,
    // Both halves of a conversation speak of the family, so both go.
    sql`delete from booking_messages where booking_id in ${bookingsOf(id)}`,
    sql`delete from care_log where booking_id in ${bookingsOf(id)}`,
    sql`update booking_problems set description = '', resolution = '' where booking_id in ${bookingsOf(id)}`,
    sql`update timeline set note = null where subject_id in ${bookingsOf(id)}`,
    sql`update bookings set message_count = 0, parent_read = 0, caregiver_read = 0, version = version + 1 where id in ${bookingsOf(id)}`,
    sql`update bookings set address = null, address_id = null, notes = '' where parent_id = ${id}`,
    // A delivery note often holds a door code.
    sql`update orders set note = '' where user_id = ${id}`,
    sql`update returns set photos = '{}', reason = '', decision_note = null where order_id in ${ordersOf(id)}`,
    sql`update timeline set note = null where note is not null
      and subject_id in (${ordersOf(id)} union all select id from returns where order_id in ${ordersOf(id)})`,
    sql`update reports set reason = '' where status <> 'open' and ${id} in (reporter_id, author_id)`,
    sql`update operator_log set target_id = null where target_id = ${id}`,
    sql`update product_reviews set photos = '{}' where author_id = ${id}`,
    sql`update posts set images = '{}' where author_id = ${id}`,
  ]);

/** A review keeps its stars, which others' ratings rest on. */
export const eraseWritings = (db: Db, id: string) =>
  runAll(db, [
    sql`delete from comments where author_id = ${id}`,
    sql`delete from posts where author_id = ${id}`,
    sql`update product_reviews set text = '' where author_id = ${id}`,
    sql`update care_reviews set text = '' where author_id = ${id}`,
  ]);

/** Only a name that was checked is kept. */
export const eraseCaregiver = (db: Db, id: string, blank: { name: string; account: string }) =>
  db.rows(sql`
    update caregivers set version = version + 1, status = 'rejected', status_reason = null, paused = true, bio = '',
      photo_url = null, phone = null, slots = '[]', days_off = '[]', id_doc_url = null, cert_urls = '[]',
      sealed_account = ${blank.account},
      sealed_legal_name = case when id_checked_at is null then ${blank.name} else sealed_legal_name end
    where id = ${id}`);

export const keepSuspension = (db: Db, id: string, digest: string, now: Date) =>
  db.rows(sql`
    insert into suspended_contacts (digest, created_at) select ${digest}, ${now}::timestamptz
    where exists (select from users where id = ${id} and suspended_at is not null)
      or exists (select from caregivers where id = ${id} and status = 'suspended')
    on conflict do nothing`);

const deletedUsers = sql`(select id from users where deleted_at is not null)`;

/** A report that was open at a deletion keeps its reason only until the operator has decided. */
export const eraseDecidedReasons = (db: Db) =>
  db.rows(sql`
    update reports set reason = '' where status <> 'open' and reason <> ''
      and (reporter_id in ${deletedUsers} or author_id in ${deletedUsers})`);

const NO_ADDRESS = JSON.stringify({ recipient: '', phone: '', line1: '', line2: '', postcode: '' });

/** What was kept of deleted accounts only for the law's sake. The amounts stay, and then name nobody. */
export const eraseKeptRecords = (db: Db, olderThan: Date, blankName: string) =>
  runAll(db, [
    sql`update orders set address_snapshot = ${NO_ADDRESS}::jsonb, tracking_number = null
      where created_at <= ${olderThan} and address_snapshot->>'recipient' <> ''
        and user_id in ${deletedUsers}`,
    sql`update caregivers set sealed_legal_name = ${blankName}, id_checked_at = null
      where id_checked_at is not null and id in (select id from users where deleted_at <= ${olderThan})`,
  ]);
