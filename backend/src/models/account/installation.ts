import { pgTable, text } from 'drizzle-orm/pg-core';

/** Facts about this database: its mode, the demo clock's offset, which samples are in. */
export const installation = pgTable('installation', {
  name: text().primaryKey(),
  value: text().notNull(),
});
