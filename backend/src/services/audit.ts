import type { Db } from '../core/database/db';
import { findOffenders, type Invariant } from '../repository/audit';

/** One sentence for each place where an invariant is broken. */
export async function audit(db: Db, invariants: Invariant[]): Promise<string[]> {
  const problems: string[] = [];
  for (const invariant of invariants) {
    problems.push(...(await findOffenders(db, invariant)).map((id) => `${invariant.broken} ${id}`));
  }
  return problems;
}
