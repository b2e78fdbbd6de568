import type { Language } from '@dodam/domain/rules/language';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, sealed } from '../columns';
import { userRef } from './users';

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey(),
    contactDigest: text().notNull(),
    addressDigest: text().notNull(),
    codeDigest: text().notNull(),
    tries: integer().notNull().default(0),
    usedAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index('codes_by_contact').on(t.contactDigest, t.createdAt),
    index('codes_by_address').on(t.addressDigest, t.createdAt),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: userRef(),
    /** The newest refresh token that has been used. Any older one is a replay. */
    generation: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (t) => [index('sessions_by_user').on(t.userId), index('sessions_by_expiry').on(t.expiresAt)],
);

export const devices = pgTable(
  'devices',
  {
    token: text().primaryKey(),
    userId: userRef(),
    sessionId: uuid()
      .notNull()
      .unique('devices_session')
      .references(() => sessions.id, { onDelete: 'cascade' }),
    platform: text().$type<'ios' | 'android' | 'web'>().notNull(),
    language: text().$type<Language>().notNull(),
  },
  (t) => [index('devices_by_user').on(t.userId)],
);

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid().notNull(),
    key: text().notNull(),
    fingerprint: text().notNull(),
    sealedAnswer: sealed<{ status: number; body: string }>().notNull(),
    expiresAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ name: 'idempotency_keys_key', columns: [t.userId, t.key] }),
    index('keys_by_expiry').on(t.expiresAt),
  ],
);
