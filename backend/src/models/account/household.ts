import type { CareCardContent } from '@dodam/domain/schemas/account/children';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, sealed } from '../columns';
import { userRef } from './users';

export const children = pgTable(
  'children',
  {
    id: uuid().primaryKey(),
    userId: userRef(),
    name: text().notNull(),
    birthDate: date(),
    dueDate: date(),
    sealedCard: sealed<CareCardContent>(),
    cardVersion: integer().notNull().default(0),
    cardUpdatedAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [index('children_by_user').on(t.userId)],
);
export type ChildRow = typeof children.$inferSelect;

export const addresses = pgTable(
  'addresses',
  {
    id: uuid().primaryKey(),
    userId: userRef(),
    recipient: text().notNull(),
    phone: text().notNull(),
    line1: text().notNull(),
    line2: text().notNull(),
    postcode: text().notNull(),
    isDefault: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index('addresses_by_user').on(t.userId),
    uniqueIndex('one_default_address')
      .on(t.userId)
      .where(sql`${t.isDefault}`),
  ],
);
export type AddressRow = typeof addresses.$inferSelect;
