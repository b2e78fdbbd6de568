import { sql } from 'drizzle-orm';
import { onlyRow, type Db } from '../../core/database/db';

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

const lock = (tables: string[]) => sql`lock ${sql.join(tables.map(qualified), sql`, `)} in access share mode`;

/** Rows are read by their place on disk, so no table may be rewritten meanwhile. Ordinary writes go on. */
export const pinTables = (db: Db, tables: string[]) => db.rows(lock(tables));

/** Gives the name by which other transactions can see the same moment as this one. */
export const shareView = async (db: Db) =>
  (await onlyRow(db.rows<{ view: string }>(sql`select pg_export_snapshot() as view`))).view;

/** It does not wait for the tables: whoever it waited for would itself be waiting for the sharer. */
export async function joinView(db: Db, view: string, tables: string[]): Promise<void> {
  await freezeView(db);
  await db.rows(sql`set transaction snapshot ${view}`.inlineParams());
  await db.rows(sql`${lock(tables)} nowait`);
}

/** A quarter of a megabyte of a table, not counting long values, which are stored apart. */
interface Stretch {
  table: string;
  page: number;
}

const STRETCH_PAGES = 32;

export async function* stretchesOf(db: Db, tables: string[]): AsyncGenerator<Stretch> {
  const sizes = await db.rows<{ table: string; pages: number }>(sql`
    select tablename::text as "table",
      (pg_relation_size(format('public.%I', tablename)::regclass) / current_setting('block_size')::int)::float8 as pages
    from pg_tables where schemaname = 'public' and tablename in ${tables} order by 1`);
  for (const { table, pages } of sizes)
    for (let page = 0; page < pages; page += STRETCH_PAGES) yield { table, page };
}

const within = ({ table, page }: Stretch) => sql`
  ${qualified(table)} whole_row
  where ctid >= ${`(${page},0)`}::text::tid and ctid < ${`(${page + STRETCH_PAGES},0)`}::text::tid`;

/** A JSON list of the rows, in the text form that both databases read back exactly. */
export const readRows = (db: Db, stretch: Stretch) =>
  onlyRow(
    db.rows<{ count: number; list: string | null }>(
      sql`select count(*)::int as count, json_agg(whole_row::text)::text as list from ${within(stretch)}`,
    ),
  );

export async function* uploadIds(db: Db): AsyncGenerator<string> {
  for await (const stretch of stretchesOf(db, ['uploads'])) {
    for (const { id } of await db.rows<{ id: string }>(sql`select id::text from ${within(stretch)}`))
      yield id;
  }
}

/** Gives the function that stores a list from `readRows`, in the tables as they are now. */
export async function rowLoader(db: Db) {
  const stored = await db.rows<{ table: string; columns: string }>(sql`
    select table_name::text as "table", string_agg(quote_ident(column_name), ', ') as columns
    from information_schema.columns where table_schema = 'public' and is_generated = 'NEVER' group by 1`);
  return async (table: string, list: string) => {
    const columns = sql.raw(stored.find((each) => each.table === table)?.columns ?? '');
    await db.rows(sql`
      insert into ${qualified(table)} (${columns}) overriding system value select ${columns}
      from unnest(array(select value::${qualified(table)} from json_array_elements_text(${list}::text::json)))`);
  };
}

/**
 * Inside a transaction. Rows arrive in any order and with their counts already made, so triggers rest, and indexes
 * and keys are built once, at the end. This needs only ownership of the tables, where `session_replication_role`
 * needs a superuser.
 */
export async function withGuardsLifted(db: Db, load: () => Promise<void>): Promise<void> {
  // Foreign keys rest on the other keys, so they go first and come back last.
  const guards = await db.rows<{ lift: string; restore: string }>(sql`
    select contype <> 'f' as later, format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as restore
    from pg_constraint where contype in ('f', 'p', 'u', 'x') and connamespace = 'public'::regnamespace
    union all
    select true, format('drop index %s', oid::regclass), pg_get_indexdef(oid)
    from pg_class where relkind = 'i' and relnamespace = 'public'::regnamespace
      and oid not in (select conindid from pg_constraint where contype <> 'f')
    union all
    select true, format('alter table %I disable trigger user', tablename), format('alter table %I enable trigger user', tablename)
    from pg_tables where schemaname = 'public'
    order by later`);
  await db.driver.script(guards.map(({ lift }) => lift).join(';'));
  await load();
  await db.driver.script(`set local maintenance_work_mem = '128MB'`);
  for (const { restore } of guards.toReversed()) await db.driver.script(restore);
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
  const column = sql.identifier(at.column);
  for await (const stretch of stretchesOf(db, [at.table])) {
    yield await db.rows<{ place: string; sealed: string }>(sql`
      select ctid::text as place, ${column} as sealed from ${within(stretch)}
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
