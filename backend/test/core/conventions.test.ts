import { DAY } from '@dodam/domain/rules/time';
import { expect, test } from 'vitest';
import { START, useApp } from '../support/app';
import { HOME } from '../support/fixtures';

const app = useApp();
const key = (value: string) => ({ 'idempotency-key': value });
const json = { 'content-type': 'application/json' };

test('every answer carries the server’s time', async () => {
  for (const url of ['/health', '/me', '/nowhere']) {
    expect((await app.guest.get(url)).headers).toMatchObject({
      'x-server-time': new Date(START).toISOString(),
      date: new Date(START).toUTCString(),
    });
  }
});

test('the same key gives the first result, and refuses another body', async () => {
  const [person, other] = [await app.member(), await app.member()];
  const first = await person.ok.post('/me/children', { name: 'Haru' }, key('k'));
  expect(await person.ok.post('/me/children', { name: 'Haru' }, key('k'))).toEqual(first);
  expect((await person.post('/me/children', { name: 'Bom' }, key('k'))).body.code).toBe(
    'idempotency_key_reused',
  );
  expect((await person.ok.get('/me/children')).items).toHaveLength(1);
  expect((await other.ok.post('/me/children', { name: 'Haru' }, key('k'))).id).not.toBe(first.id);
  app.clock.advance(DAY);
  expect((await person.ok.post('/me/children', { name: 'Bom' }, key('k'))).name).toBe('Bom');
});

test('a refusal is the key’s result too', async () => {
  const person = await app.member();
  for (let n = 1; n < 20; n++) await person.ok.post('/me/addresses', HOME);
  expect((await person.post('/me/addresses', HOME, key('full'))).body.code).toBe('limit_reached');
  await person.ok.delete(`/me/addresses/${person.addressId}`);
  expect((await person.post('/me/addresses', HOME, key('full'))).body.code).toBe('limit_reached');
  expect((await person.post('/me/addresses', HOME, key('new'))).status).toBe(200);
});

test('a blank query parameter counts as left out', async () => {
  const person = await app.member();
  for (const url of ['/posts?scope=&stage=', '/caregivers?startAt=&endAt=', '/inbox?cursor=&limit='])
    expect((await person.get(url)).status, url).toBe(200);
});

test('payment methods page like any other list', async () => {
  const person = await app.member();
  const first = await person.ok.get('/me/payment-methods?limit=1');
  expect(first.items).toMatchObject([{ id: 'test_approve' }]);
  expect(await person.ok.get(`/me/payment-methods?limit=1&cursor=${first.nextCursor}`)).toMatchObject({
    items: [{ id: 'test_decline' }],
    nextCursor: null,
  });
});

test('access is judged before input', async () => {
  const person = await app.member();
  expect((await app.guest.post('/me/children', '{', json)).status).toBe(401);
  expect((await person.post('/admin/refunds/nonsense/retry', '{', json)).status).toBe(403);
});

test('bad input names its fields, and is never a fault', async () => {
  const person = await app.member();
  const { body } = await person.post('/me/addresses', { ...HOME, recipient: ' \u0000 ', postcode: 4021 });
  expect(body).toMatchObject({
    code: 'invalid_input',
    errors: [{ field: 'recipient', detail: 'This is required.' }, { field: 'postcode' }],
  });
  const cursor = Buffer.from('["yesterday","nobody"]').toString('base64url');
  expect((await person.get(`/inbox?cursor=${cursor}`)).status).toBe(400);
  expect((await person.get('/inbox?cursor=%25')).status).toBe(400);
  expect((await person.get('/inbox?limit=101')).status).toBe(400);
  expect((await person.get('/files/not-an-id')).status).toBe(404);
  expect((await person.get('/files/%zz')).body.code).toBe('invalid_input');
  expect((await person.post('/me/children', '{"name":', json)).body.code).toBe('invalid_input');
  expect((await person.post('/me/children', '['.repeat(99_999) + ']'.repeat(99_999), json)).status).toBe(400);
  expect((await person.post('/me/children', { name: 'x'.repeat(300_000) })).status).toBe(413);
  expect((await person.post('/inbox/read', '', json)).status).toBe(200);
});

test('the OpenAPI document describes every call as it travels', async () => {
  const { paths } = await app.guest.ok.get('/openapi.json');
  for (const { endpoint } of app.routes)
    expect(paths[endpoint.path][endpoint.method.toLowerCase()].summary).toBe(endpoint.summary);
  expect(paths['/me'].get.responses[200].content['application/json'].schema.properties.createdAt.type).toBe(
    'string',
  );
  expect(paths['/uploads'].post.requestBody.content).toHaveProperty('multipart/form-data');
});
