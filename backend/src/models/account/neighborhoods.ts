import { boolean, doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';

export const neighborhoods = pgTable('neighborhoods', {
  id: text().primaryKey(),
  name: text().notNull(),
  nameEn: text().notNull(),
  district: text().notNull(),
  districtEn: text().notNull(),
  province: text().notNull(),
  provinceEn: text().notNull(),
  adjacentIds: text().array().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  searchText: text().notNull(),
  /** Replaced in a reform: it still serves those who live there, and is offered to nobody else. */
  retired: boolean().notNull(),
});
export type NeighborhoodRow = typeof neighborhoods.$inferSelect;
