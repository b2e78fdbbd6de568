import { expect, test } from 'vitest';
import { HOME, useApp } from '../support/app';
import { testWrites } from './writes.suite';

const app = useApp();
testWrites(app);

const atOnce = <Result>(count: number, call: () => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, call));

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
