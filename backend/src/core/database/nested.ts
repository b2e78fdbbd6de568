import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * A selected field that holds a table's rows, so that a record and its parts come from one round trip and one
 * snapshot. `rest` follows `from table`. Write column names in full: drizzle drops their table inside a selection.
 */
export function nestedRows<Table extends PgTable, Extra extends object = object>(
  table: Table,
  rest: SQL,
  extra?: { [Key in keyof Extra]: SQL<Extra[Key]> },
): SQL<(Table['$inferSelect'] & Extra)[]> {
  const name = getTableName(table);
  const columns = Object.entries(getTableColumns(table));
  const fields = [
    ...columns.map(([key]) => sql.raw(`"${name}"."${toSnakeCase(key)}" as "${key}"`)),
    ...Object.entries<SQL>(extra ?? {}).map(([key, value]) => sql`${value} as ${sql.identifier(key)}`),
  ];
  const instants = columns.filter(([, column]) => column.dataType === 'date').map(([key]) => key);
  const rows = sql`select ${sql.join(fields, sql`, `)} from ${sql.identifier(name)} ${rest}`;
  return sql`(select coalesce(json_agg(nested), '[]') from (${rows}) nested)`.mapWith((list) => {
    for (const row of list) for (const key of instants) row[key] &&= new Date(row[key]);
    return list;
  });
}
