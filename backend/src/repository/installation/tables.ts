import { sql } from 'drizzle-orm';
import type { Db } from '../../core/database/db';

// Everything here reads the database's own catalogue, so a new table or column needs no line in this file.

const qualified = (table: string) => sql`public.${sql.identifier(table)}`;

export const tableNames = async (db: Db) =>
  (
    await db.rows<{ name: string }>(
      sql`select tablename::text as name from pg_tables where schemaname = 'public' order by 1`,
    )
  ).map(({ name }) => name);

/** The first statement of a transaction that must see one moment throughout. */
export const freezeView = (db: Db) =>
  db.driver.script('set transaction isolation level repeatable read, read only');

/** Inside a transaction. Gives a column as text; by default whole rows, in the form that both databases read back exactly. */
export async function* readTable(db: Db, table: string, column = 'whole_row'): AsyncGenerator<string[]> {
  await db.rows(
    sql`declare reading no scroll cursor for select ${sql.identifier(column)}::text as value from ${qualified(table)} whole_row`,
  );
  for (;;) {
    const rows = await db.rows<{ value: string }>(sql`fetch 1000 from reading`);
    if (rows.length === 0) break;
    yield rows.map(({ value }) => value);
  }
  await db.driver.script('close reading');
}

/** `rows` is a JSON list of what `readTable` gave. */
export async function loadRows(db: Db, table: string, rows: string): Promise<void> {
  const columns = await db.rows<{ name: string }>(sql`
    select column_name::text as name from information_schema.columns
    where table_schema = 'public' and table_name = ${table} and is_generated = 'NEVER'`);
  const list = sql.join(
    columns.map(({ name }) => sql.identifier(name)),
    sql`, `,
  );
  await db.rows(sql`
    insert into ${qualified(table)} (${list}) overriding system value select ${list}
    from unnest(array(select value::${qualified(table)} from json_array_elements_text(${rows}::text::json)))`);
}

/**
 * Inside a transaction. Rows arrive in any order and with their counts already made, so triggers rest and foreign
 * keys are checked at the end. This needs only ownership of the tables, where `session_replication_role` needs a superuser.
 */
export async function withGuardsLifted(db: Db, load: () => Promise<void>): Promise<void> {
  const guards = await db.rows<{ lift: string; restore: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as restore
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace
    union all
    select format('alter table %I disable trigger user', tablename), format('alter table %I enable trigger user', tablename)
    from pg_tables where schemaname = 'public'`);
  await db.driver.script(guards.map(({ lift }) => lift).join(';'));
  await load();
  await db.driver.script(guards.map(({ restore }) => restore).join(';'));
}

export const readSequences = (db: Db) =>
  db.rows<{ name: string; value: string }>(sql`
    select sequencename::text as name, last_value::text as value from pg_sequences
    where schemaname = 'public' and last_value is not null`);

export async function setSequence(db: Db, { name, value }: { name: string; value: string }): Promise<void> {
  await db.rows(sql`select setval(quote_ident(${name})::regclass, ${value}::text::bigint)`);
}

export const refreshStatistics = (db: Db) => db.driver.script('analyze');

export const sealedColumns = (db: Db) =>
  db.rows<{ table: string; column: string }>(sql`
    select table_name::text as "table", column_name::text as "column" from information_schema.columns
    where table_schema = 'public' and column_name like 'sealed%' order by 1, 2`);

/** One pass over a column, by stretches of pages, giving the values that another key sealed. */
export async function* sealedByOthers(db: Db, at: { table: string; column: string }, keyId: string) {
  const [table, column] = [qualified(at.table), sql.identifier(at.column)];
  const [size] = await db.rows<{ pages: number }>(
    sql`select (pg_relation_size(quote_ident(${at.table})::regclass) / current_setting('block_size')::int)::float8 as pages`,
  );
  for (let page = 0; page < (size?.pages ?? 0); page += 50) {
    yield await db.rows<{ place: string; sealed: string }>(sql`
      select ctid::text as place, ${column} as sealed from ${table}
      where ctid >= ${`(${page},0)`}::text::tid and ctid < ${`(${page + 50},0)`}::text::tid
        and not starts_with(${column}, ${`${keyId}.`})`);
  }
}

/** Leaves alone a row that changed after it was read. */
export async function replaceSealed(
  db: Db,
  at: { table: string; column: string },
  rows: { place: string; sealed: string; resealed: string }[],
): Promise<void> {
  const column = sql.identifier(at.column);
  await db.rows(sql`
    update ${qualified(at.table)} target set ${column} = given.resealed
    from json_to_recordset(${JSON.stringify(rows)}::text::json) given (place tid, sealed text, resealed text)
    where target.ctid = given.place and target.${column} = given.sealed`);
}
