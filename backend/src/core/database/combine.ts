import type { Write, Writes } from './writes';

export function flatten(writes: Writes, flat: Write[] = []): Write[] {
  if (writes && 'text' in writes) flat.push(writes);
  else if (writes) for (const inner of writes) flatten(inner, flat);
  return flat;
}

interface Statement {
  text: string;
  name?: string;
}

// Each name costs memory in every connection, so rare shapes past this many are planned afresh.
const MAX_PREPARED = 300;
const statements = new Map<string, Statement>();

function build(writes: Write[]): string {
  let taken = 0;
  const steps: string[] = [];
  const counts: string[] = [];
  for (const [index, { text, values, rows }] of writes.entries()) {
    const offset = taken;
    steps.push(`w${index} as (${text.replace(/\$(\d+)/g, (_, n) => `$${Number(n) + offset}`)} returning 1)`);
    taken += values.length;
    // Reading each step's count is what makes PostgreSQL run the steps in order.
    const count = `(select count(*) from w${index})`;
    counts.push(rows === undefined ? count : `expect_rows(${count}, $${++taken})`);
  }
  return `with ${steps.join(', ')} select ${counts.join(' + ')}`;
}

/** Joins writes into one statement: one round trip, all or nothing, and no lock held while Node is busy. */
export function combine(writes: Write[]): Statement & { values: unknown[] } {
  let shape = '';
  const values: unknown[] = [];
  for (const write of writes) {
    shape += write.rows === undefined ? `${write.text};` : `${write.text}!;`;
    for (const value of write.values) values.push(value);
    if (write.rows !== undefined) values.push(write.rows);
  }
  let statement = statements.get(shape);
  if (!statement) {
    statement = { text: build(writes) };
    if (statements.size < MAX_PREPARED) {
      statement.name = `commit_${statements.size}`;
      statements.set(shape, statement);
    }
  }
  return { text: statement.text, name: statement.name, values };
}
