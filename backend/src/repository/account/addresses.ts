import type { PageQuery } from '@dodam/domain/schemas/common';
import { and, eq, sql } from 'drizzle-orm';
import { firstRow, prepared, type Db } from '../../core/database/db';
import { asWrite, insertRows, updateRow } from '../../core/database/writes';
import { byCreation, pageOfTable } from '../../core/paging';
import { addresses, type AddressRow } from '../../models/account/household';

export const addressesOf = (db: Db, userId: string) =>
  db.select().from(addresses).where(eq(addresses.userId, userId)).orderBy(addresses.createdAt, addresses.id);

const ownAddressQuery = prepared((db) =>
  db
    .select()
    .from(addresses)
    .where(and(eq(addresses.id, sql.placeholder('id')), eq(addresses.userId, sql.placeholder('userId'))))
    .prepare('own_address'),
);

export const findOwnAddress = (db: Db, userId: string, id: string) =>
  firstRow(ownAddressQuery(db).execute({ id, userId }));

export const pageAddresses = (db: Db, userId: string, query: PageQuery) =>
  pageOfTable(db, addresses, eq(addresses.userId, userId), query, byCreation(addresses, 'asc'));

export const insertAddress = (row: AddressRow) => insertRows(addresses, [row]);

export const changeAddress = (id: string, changes: Partial<AddressRow>) =>
  updateRow(addresses, { id }, changes);

export const deleteAddress = (db: Db, id: string) =>
  asWrite(db.delete(addresses).where(eq(addresses.id, id)));
