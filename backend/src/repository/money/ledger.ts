import { insertRows } from '../../core/database/writes';
import { ledger } from '../../models/money/ledger';

export const insertEntries = (rows: (typeof ledger.$inferInsert)[]) => insertRows(ledger, rows);
