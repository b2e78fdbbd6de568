import type { Context } from '../../core/context';
import { newId } from '../../core/ids';
import type { Account } from '../../models/money/ledger';
import { insertEntries } from '../../repository/money/ledger';

export interface Entry {
  debit: Account;
  credit: Account;
  amount: number;
  kind: string;
}

/** The write that enters these in the ledger. An entry of nothing is left out. */
export const post = (ctx: Context, subjectId: string, entries: Entry[]) =>
  insertEntries(
    entries
      .filter(({ amount }) => amount !== 0)
      .map((entry) => ({ id: newId(), ...entry, subjectId, createdAt: ctx.clock.now() })),
  );
