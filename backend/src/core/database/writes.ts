import {
  fillPlaceholders,
  getTableColumns,
  getTableName,
  type Column,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { PgDialect, type PgTable } from 'drizzle-orm/pg-core';

/** One insert, update or delete, without `returning`. `db.commit` runs a list of them as a single statement. */
export interface Write {
  text: string;
  values: unknown[];
  /** The whole commit is undone, as a lost race, unless exactly this many rows change. */
  rows?: number;
  /** Runs once the write is durable, outside any transaction. */
  after?: () => Promise<unknown>;
}

/** Lists nest, and an empty place is skipped, so that callers can write `condition && write`. */
export type Writes = Write | false | null | undefined | readonly Writes[];

/** An answer with the writes that make it true, which whoever asked for it commits. */
export interface Decision<Answer> {
  answer: Answer;
  writes?: Writes;
}

export const dialect = new PgDialect({ casing: 'snake_case' });

type Fields = Record<string, unknown>;
interface Layout {
  name: string;
  columns: { key: string; name: string; column: Column }[];
}

const layouts = new Map<PgTable, Layout>();

function layoutOf(table: PgTable): Layout {
  let layout = layouts.get(table);
  if (!layout) {
    const columns = Object.entries(getTableColumns(table)).map(([key, column]) => ({
      key,
      name: column.keyAsName ? toSnakeCase(key) : column.name,
      column,
    }));
    layouts.set(table, (layout = { name: `"${getTableName(table)}"`, columns }));
  }
  return layout;
}

/** The rows travel as one JSON value, so the statement's text is the same for any number of them. */
export function insertRows<Table extends PgTable>(
  table: Table,
  rows: readonly Table['$inferInsert'][],
  options: { skipExisting?: boolean } = {},
): Write | undefined {
  if (rows.length === 0) return undefined;
  const { name, columns } = layoutOf(table);
  const given = columns.filter(({ key }) => rows.some((row: Fields) => row[key] !== undefined));
  const records = rows.map((row: Fields) => {
    const record: Fields = {};
    for (const field of given) {
      const value = row[field.key];
      record[field.name] = value === undefined ? field.column.default : value;
    }
    return record;
  });
  const list = given.map((field) => `"${field.name}"`).join(', ');
  const onConflict = options.skipExisting ? ' on conflict do nothing' : '';
  return {
    text: `insert into ${name} (${list}) select ${list} from jsonb_populate_recordset(null::${name}, $1::jsonb)${onConflict}`,
    values: [JSON.stringify(records)],
  };
}

/** A compare-and-set: exactly one row must still have the `expected` values. */
export function updateRow<Table extends PgTable>(
  table: Table,
  expected: Partial<Table['$inferSelect']>,
  changes: Partial<Table['$inferSelect']>,
): Write {
  const { name, columns } = layoutOf(table);
  const values: unknown[] = [];
  const terms = (fields: Fields, whenNull: string) =>
    columns
      .filter(({ key }) => fields[key] !== undefined)
      .map((field) =>
        fields[field.key] === null
          ? `"${field.name}" ${whenNull}`
          : `"${field.name}" = $${values.push(field.column.mapToDriverValue(fields[field.key]))}`,
      );
  const set = terms(changes, '= null').join(', ');
  return {
    text: `update ${name} set ${set} where ${terms(expected, 'is null').join(' and ')}`,
    values,
    rows: 1,
  };
}

/** Any drizzle insert, update or delete, as a write. */
export function asWrite(statement: SQLWrapper, rows?: number): Write {
  const { sql: text, params: values } = dialect.sqlToQuery(statement.getSQL());
  return { text, values, rows };
}

/** For hot paths: a statement with `sql.placeholder`s, turned into text once. */
export function writeTemplate<Params extends Fields>(
  statement: SQL,
): (params: Params, rows?: number) => Write {
  const { sql: text, params: slots } = dialect.sqlToQuery(statement);
  return (params, rows) => ({ text, values: fillPlaceholders(slots, params), rows });
}
