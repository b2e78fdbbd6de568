import { DAY } from '@dodam/domain/rules/time';
import { afterAll, expect, test, vi } from 'vitest';
import { newPostgresUrl } from '../support/database';
import { cleanUp, newFolder, start } from './support/commands';
import { until } from './support/loopback';
import { clientOf, signIn } from './support/shopper';
import { buildDemo } from '../../src/cli/demo';

afterAll(cleanUp);

test('two demos share one PostgreSQL, its tokens and its clock', async () => {
  const env = { DATABASE_URL: await newPostgresUrl(), DODAM_DATA: newFolder() };
  const [one, other] = await Promise.all([1, 2].map(() => start(['demo', '--empty'], env)));
  const member = await signIn(one, 'haru@example.com');
  const elsewhere = clientOf(other, member.accessToken);
  expect((await elsewhere.get(await member.upload('id_document'))).status).toBe(200);

  const now = new Date(Date.now() + 3 * DAY).toISOString();
  await member.ok.post('/dev/clock', { now });
  await until(
    'the other clock',
    async () => (await elsewhere.get('/health')).headers['x-server-time'] >= now,
  );
  expect((await elsewhere.get('/me')).status).toBe(401);
});

test('for a local network, codes are random and printed, and the clock is fixed', async () => {
  vi.stubEnv('DATABASE_URL', await newPostgresUrl());
  const printed = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  const app = await buildDemo({ data: newFolder(), port: 0, empty: true, lan: true });
  vi.unstubAllEnvs();
  const post = async (url: string, payload: object) =>
    (await app.server.inject({ method: 'POST', url, payload })).statusCode;

  const contact = 'admin@example.com';
  expect(await post('/auth/otp/verify', { contact, code: '000000' })).toBe(400);
  await post('/auth/otp/request', { contact });
  expect(await post('/auth/otp/verify', { contact, code: printed.mock.lastCall![0].slice(-6) })).toBe(200);
  expect(await post('/dev/clock', { now: '2030-01-01T00:00:00Z' })).toBe(404);
  printed.mockRestore();
  await app.ctx.db.driver.close();
});
