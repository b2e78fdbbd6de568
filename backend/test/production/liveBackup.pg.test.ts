import { sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { createDb } from '../../src/core/database/db';
import { openDriver } from '../../src/core/database/open';
import { memoryFiles } from '../../src/libs/files/memory';
import { backUp, restore } from '../../src/services/installation/backups';
import { newPostgresUrl, openTestDatabase } from '../support/database';

const ROWS = 30_000;
let db, other;

const installation = (db) => ({ db, files: memoryFiles(), onProgress: () => undefined });
const notes = (db) => db.rows(sql`select name, value from installation order by name`);
const emptyDatabase = async () => createDb(await openDriver({ url: await newPostgresUrl() }));

async function* replay(entries) {
  yield* entries;
}

beforeAll(async () => {
  db = await openTestDatabase();
  const [{ name }] = await db.rows(sql`select current_database()::text as name`);
  other = createDb(await openDriver({ url: (await newPostgresUrl()).replace(/\w+$/, name) }));
  await db.rows(
    sql`insert into installation select 'note ' || n, repeat('가', 20) from generate_series(1, ${ROWS}::int) n`,
  );
  return () => Promise.all([db, other].map(({ driver }) => driver.close()));
});

test('its several connections all see one moment, while rows change and move', async () => {
  const before = await notes(db);
  const entries = [];
  let changed;
  await backUp(installation(db), async (entry) => {
    entries.push(entry);
    await (changed ??= other.rows(sql`update installation set value = 'changed'`));
  });
  expect(entries.filter(({ name }) => name.startsWith('rows/installation/')).length).toBeGreaterThan(5);

  const restored = await emptyDatabase();
  await restore(installation(restored), replay(entries));
  expect(await notes(restored)).toEqual(before);
  await restored.driver.close();
});

test('a failure of one reader fails the backup, and leaves no table held', async () => {
  let added = 0;
  const failing = backUp(installation(db), async () => {
    if (++added === 5) throw new Error('The disk is full');
  });
  await expect(failing).rejects.toThrow('The disk is full');
  await other.transaction(() => other.rows(sql`lock installation nowait`));
});

test('a list of rows that comes twice or not at all restores nothing', async () => {
  const entries = [];
  await backUp(installation(db), async (entry) => void entries.push(entry));
  const target = await emptyDatabase();
  for (const spoiled of [entries.toSpliced(3, 1), entries.toSpliced(3, 0, entries[3])]) {
    await expect(restore(installation(target), replay(spoiled))).rejects.toThrow('not a whole Dodam backup');
  }
  expect(await target.rows(sql`select from pg_tables where schemaname = 'public'`)).toEqual([]);
  await target.driver.close();
});
