import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createDb } from '../../src/core/database/db';
import { openDriver } from '../../src/core/database/open';
import { readSequences, tableNames } from '../../src/repository/installation/tables';
import { newPostgresUrl } from '../support/database';
import { cleanUp, newFolder, run, start } from './support/commands';
import { clientOf, signIn } from './support/shopper';

let data: string, file: string, saved, member, document: string;

/** Every row, sequence, constraint, index and trigger. */
async function contentsOf(source) {
  const db = createDb(await openDriver(source));
  const rows: string[] = [];
  for (const table of await tableNames(db)) {
    const found = await db.driver.query<{ row: string }>(`select whole::text as row from "${table}" whole`);
    rows.push(...found.map(({ row }) => table + row));
  }
  const guards = await db.driver.query<{ name: string }>(`
    select conname::text as name from pg_constraint
    where contype <> 'n' and convalidated and connamespace = 'public'::regnamespace
    union all select indexdef from pg_indexes where schemaname = 'public'
    union all select tgname::text from pg_trigger where not tgisinternal and tgenabled = 'O'`);
  const contents = {
    rows: rows.sort(),
    guards: guards.map(({ name }) => name).sort(),
    sequences: await readSequences(db),
  };
  await db.driver.close();
  return contents;
}

beforeAll(async () => {
  data = newFolder();
  file = join(newFolder(), 'dodam.tar.gz');
  const demo = await start(['demo', '--data', data]);
  member = await signIn(demo, 'haru@example.com');
  document = await member.upload('id_document', Buffer.from('%PDF-1.4 resident card'));
  await demo.stop();
  saved = await run(['backup', file, '--data', data]);
}, 400_000);
afterAll(cleanUp);

test('a backup shows progress, is private, and holds no key and no document in the clear', () => {
  expect(saved).toEqual({
    code: 0,
    output: expect.stringMatching(/Saving: \d+ rows[^]*Saved \d+ rows and \d+ files/),
  });
  expect(statSync(file).mode & 0o077).toBe(0);
  const contents = gunzipSync(readFileSync(file));
  const [{ secret }] = JSON.parse(readFileSync(join(data, 'keys.json'), 'utf8'));
  expect(
    [secret, 'resident card', document.split('/').at(-1)].map((text) => contents.includes(text)),
  ).toEqual([false, false, true]);
});

test('it moves the embedded database to PostgreSQL and back, exactly', { timeout: 400_000 }, async () => {
  const env = { DATABASE_URL: await newPostgresUrl(), DODAM_DATA: newFolder() };
  expect(await run(['restore', file], env)).toEqual({ code: 0, output: expect.stringContaining('Restored') });
  const original = await contentsOf({ folder: data });
  expect(await contentsOf({ url: env.DATABASE_URL })).toEqual(original);

  const [second, embedded] = [`${file}.2`, newFolder()];
  const [audit, overwrite] = await Promise.all([
    run(['audit'], env),
    run(['restore', file], env),
    run(['backup', second], env),
  ]);
  expect(audit.code).toBe(0);
  expect(overwrite).toEqual({ code: 1, output: expect.stringContaining('never overwrites') });
  await run(['restore', second, '--data', embedded]);
  expect(await contentsOf({ folder: embedded })).toEqual(original);

  writeFileSync(join(env.DODAM_DATA, 'keys.json'), readFileSync(join(data, 'keys.json')));
  const restored = clientOf(await start(['demo'], env), member.accessToken);
  expect((await restored.get(document)).bytes.toString()).toBe('%PDF-1.4 resident card');
});

test('a cut or foreign file restores nothing', async () => {
  const env = { DATABASE_URL: await newPostgresUrl(), DODAM_DATA: newFolder() };
  for (const bytes of [
    readFileSync(file).subarray(0, -4),
    readFileSync(file).subarray(0, -20_000),
    Buffer.from('not a backup'),
  ]) {
    writeFileSync(`${file}.bad`, bytes);
    expect(await run(['restore', `${file}.bad`], env)).toEqual({
      code: 1,
      output: expect.stringContaining('Cannot read'),
    });
  }
  expect((await contentsOf({ url: env.DATABASE_URL })).rows).toEqual([]);
  expect(readdirSync(join(env.DODAM_DATA, 'files'))).toEqual([]);
});

test('a backup replaces no file, and says when it has nothing to read or nowhere to write', async () => {
  const mistyped = join(data, 'mistyped');
  const answers = await Promise.all([
    run(['backup', file, '--data', data]),
    run(['backup', `${file}.3`, '--data', mistyped]),
    run(['backup', join(mistyped, 'backup'), '--data', data]),
  ]);
  expect(answers).toEqual(
    ['exists already', 'no database', 'Cannot write'].map((words) => ({
      code: 1,
      output: expect.stringContaining(words),
    })),
  );
  expect(existsSync(mistyped)).toBe(false);
});
