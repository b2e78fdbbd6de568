import type { PageQuery } from '@dodam/domain/schemas/common';
import { and, eq } from 'drizzle-orm';
import { firstRow, type Db } from '../../core/database/db';
import { asWrite, insertRows, updateRow } from '../../core/database/writes';
import { byCreation, pageOfTable } from '../../core/paging';
import { children, type ChildRow } from '../../models/account/household';

export const childrenOf = (db: Db, userId: string) =>
  db.select().from(children).where(eq(children.userId, userId)).orderBy(children.createdAt, children.id);

export const findOwnChild = (db: Db, userId: string, id: string) =>
  firstRow(
    db
      .select()
      .from(children)
      .where(and(eq(children.id, id), eq(children.userId, userId))),
  );

export const pageChildren = (db: Db, userId: string, query: PageQuery) =>
  pageOfTable(db, children, eq(children.userId, userId), query, byCreation(children, 'asc'));

export const insertChild = (row: ChildRow) => insertRows(children, [row]);

export const changeChild = ({ id, cardVersion }: ChildRow, changes: Partial<ChildRow>) =>
  updateRow(children, { id, cardVersion }, changes);

export const deleteChild = (db: Db, id: string) => asWrite(db.delete(children).where(eq(children.id, id)));
