import type { ConsentKind } from '@dodam/domain/rules/account/consents';
import type { NoticeKind } from '@dodam/domain/schemas/account/inbox';
import type { Role, Stage } from '@dodam/domain/schemas/account/users';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { neighborhoods } from './neighborhoods';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    /** The contact that signs in. Null once the account is deleted. */
    authId: text().unique('users_auth_id'),
    nickname: text().notNull().default(''),
    role: text().$type<Role>().notNull().default('parent'),
    stage: text().$type<Stage>(),
    neighborhoodId: text().references(() => neighborhoods.id),
    neighborhoodChangedAt: instant(),
    /** Kinds of notice that stay in the inbox and are not pushed. */
    mutedKinds: text().array().$type<NoticeKind[]>().notNull().default([]),
    suspendedAt: instant(),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (t) => [
    index('users_by_neighborhood').on(t.neighborhoodId),
    index('operators')
      .on(t.id)
      .where(sql`${t.role} = 'admin'`),
    index('deleted_users')
      .on(t.id)
      .where(sql`${t.deletedAt} is not null`),
    index('suspended_users')
      .on(t.suspendedAt, t.id)
      .where(sql`${t.suspendedAt} is not null`),
  ],
);
export type UserRow = typeof users.$inferSelect;

export const userRef = () =>
  uuid()
    .notNull()
    .references(() => users.id);

/** A history: the latest row of a kind is what holds. */
export const consents = pgTable(
  'consents',
  {
    id: uuid().primaryKey(),
    userId: userRef(),
    kind: text().$type<ConsentKind>().notNull(),
    version: text().notNull(),
    given: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [index('consents_by_user').on(t.userId, t.kind)],
);

/** Keyed hashes of suspended people who deleted their account, so that signing up again lifts nothing. */
export const suspendedContacts = pgTable('suspended_contacts', {
  digest: text().primaryKey(),
  createdAt: instant().notNull(),
});

export const blocks = pgTable(
  'blocks',
  { blockerId: userRef(), blockedId: userRef(), createdAt: instant().notNull() },
  (t) => [
    primaryKey({ name: 'blocks_pair', columns: [t.blockerId, t.blockedId] }),
    index('blocks_by_blocked').on(t.blockedId),
  ],
);
