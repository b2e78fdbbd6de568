import { expect, test } from 'vitest';
import { insertRows } from '../../src/core/database/writes';
import { isBadValue } from '../../src/core/errors';
import { newId } from '../../src/core/ids';
import { users } from '../../src/models/account/users';
import { useApp } from '../support/app';
import { HOME } from '../support/fixtures';
import { testWrites } from './writes.suite';

const app = useApp();
testWrites(app);

const atOnce = <Result>(count: number, call: () => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, call));

function deferred() {
  let resolve!: () => void;
  return { promise: new Promise<void>((done) => (resolve = done)), resolve };
}

test('one key sent ten times at once acts once', async () => {
  const person = await app.member();
  const answers = await atOnce(10, () =>
    person.ok.post('/me/children', { name: 'Haru' }, { 'idempotency-key': 'k' }),
  );
  expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
  expect((await person.ok.get('/me/children')).items).toHaveLength(1);
});

test('addresses added at once keep their limit and one default', async () => {
  const person = await app.member();
  await atOnce(25, () => person.post('/me/addresses', { ...HOME, isDefault: true }));
  const { items } = await person.ok.get('/me/addresses?limit=100');
  expect([items.length, items.filter((address) => address.isDefault).length]).toEqual([20, 1]);
});

test('reads that share a round trip get their own answers, whichever of them fails', async () => {
  const read = (text: string) => app.db.driver.query('select $1::text::int as n', [text], 'as_number');
  const texts = Array.from({ length: 40 }, (_, n) => (n % 7 === 0 ? 'no number' : String(n)));
  const answers = await Promise.all(texts.map((text) => read(text).catch(isBadValue)));
  expect(answers).toEqual(texts.map((text, n) => text === 'no number' || [{ n }]));
});

test('calls that share a sign-in check are each taken for their own sender', async () => {
  const people = await atOnce(8, () => app.member());
  const ids = await Promise.all(people.map(async (person) => (await person.ok.get('/me')).id));
  expect(new Set(ids).size).toBe(8);
  await people[3].ok.post('/auth/sign-out');
  const answers = await Promise.all([...people, ...people].map((person) => person.get('/me')));
  const expected = ids.map((id, place) => (place === 3 ? 401 : id));
  expect(answers.map(({ status, body }) => body.id ?? status)).toEqual([...expected, ...expected]);
});

test('a refused statement leaves its connection open', async () => {
  const refusal = app.db.driver.query(`select ('pid ' || pg_backend_pid())::int`);
  const pid = await refusal.catch((error) => /pid (\d+)/.exec(error.message)![1]);
  const nextPid = async () =>
    String((await app.db.driver.query<any>('select pg_backend_pid() as pid'))[0].pid);
  expect(await atOnce(32, nextPid)).toContain(pid);
});

test('a transaction keeps its own reads while others start and end', async () => {
  const id = newId();
  const read = () => app.db.driver.query('select id from users where id = $1', [id], 'user_exists');
  const [inserted, finish] = [deferred(), deferred()];
  const inside = app.db.transaction(async () => {
    await app.db.commit(insertRows(users, [{ id, createdAt: new Date() }]));
    inserted.resolve();
    await finish.promise;
    return read();
  });
  await inserted.promise;
  await app.db.transaction(read);
  expect(await read()).toEqual([]);
  finish.resolve();
  expect(await inside).toEqual([{ id }]);
});
