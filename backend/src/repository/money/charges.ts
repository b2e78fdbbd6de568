import { eq, sql } from 'drizzle-orm';
import { anyOfIds, firstRow, prepared, type Db } from '../../core/database/db';
import { insertRows, updateRow } from '../../core/database/writes';
import { charges, type Charge } from '../../models/money/charges';
import { overdue } from '../claim';

export const findCharge = (db: Db, id: string) =>
  firstRow(db.select().from(charges).where(eq(charges.id, id)));

const liveChargeQuery = prepared((db) =>
  db
    .select()
    .from(charges)
    .where(sql`${charges.subjectId} = ${anyOfIds} and ${charges.status} in ('open', 'approved')`)
    .prepare('live_charges'),
);

/** Each subject's open or approved charge; it has one at most. */
export const liveChargesOf = (db: Db, ids: string[]) => liveChargeQuery(db).execute({ ids });

export const findLiveCharge = (db: Db, subjectId: string) => firstRow(liveChargesOf(db, [subjectId]));

export const insertCharge = (row: Charge) => insertRows(charges, [row]);

export const endCharge = ({ id, status, ref }: Charge) =>
  updateRow(charges, { id, status: 'open' }, { status, ref });

/** Takes overdue attempts for this process until `nextCheck`. */
export const claimOpenCharges = (db: Db, now: Date, nextCheck: Date, limit: number) =>
  db
    .update(charges)
    .set({ checkAt: nextCheck })
    .where(overdue(db, charges, { dueAt: charges.checkAt, now, limit, where: eq(charges.status, 'open') }))
    .returning();
