import { randomUUID } from 'node:crypto';
import { fillPath } from '@dodam/domain/endpoints/endpoint';
import { DAY } from '@dodam/domain/rules/time';
import { expect, test } from 'vitest';
import { approvedCaregiver, askForCare } from '../family/support';
import { APPROVE, line, useShop } from '../shop/support';
import { useApp } from '../support/app';
import { HOME } from '../support/fixtures';

const app = useApp();
const shop = useShop(app);

const endpoints = () =>
  app.routes.map(({ endpoint }) => ({ ...endpoint, name: `${endpoint.method} ${endpoint.path}` }));
const send = (person, { method, path }, fill: (name: string) => string, body = {}) =>
  person[method.toLowerCase()](fillPath(path, fill), method === 'GET' ? undefined : body);

// These end the sign-in that asks, so each caller makes them with a spare one, last.
const LAST = ['POST /auth/sign-out', 'DELETE /me'];

test('every endpoint lets in exactly those whom it declares', async () => {
  const callers = {
    guest: { person: app.guest, level: 0 },
    stranger: { person: await app.member(), level: 1 },
    caregiver: { person: await approvedCaregiver(app), level: 1 },
    operator: { person: await app.operator(), level: 2 },
  };
  const inOrder = endpoints().sort((a, b) => LAST.indexOf(a.name) - LAST.indexOf(b.name));
  expect(inOrder.length).toBeGreaterThan(150);

  for (const [who, { person, level }] of Object.entries(callers)) {
    for (const endpoint of inOrder) {
      // The other tests need the operator.
      if (who === 'operator' && endpoint.name === 'DELETE /me') continue;
      const caller = level > 0 && LAST.includes(endpoint.name) ? await app.signIn(person.contact) : person;
      const { status } = await send(caller, endpoint, () => randomUUID());
      const allowed = level >= ['guest', 'member', 'admin'].indexOf(endpoint.access);
      const outcome = [401, 403].includes(status) || status >= 500 ? status : 'let in';
      expect(outcome, `${who}: ${endpoint.name}`).toBe(allowed ? 'let in' : level === 0 ? 401 : 403);
    }
  }
});

test('a path that names no call is judged before its body, and under /admin after its caller', async () => {
  const [member, operator] = [await app.member(), await app.operator()];
  const statuses = (path: string) =>
    Promise.all(
      [app.guest, member, operator].map(
        async (caller) =>
          (await caller.post(path, '{"broken', { 'content-type': 'application/json' })).status,
      ),
    );
  for (const path of ['/admin', '/admin/nothing', '/admin/audit', `/admin/orders/${'1'.repeat(200)}/ship`])
    expect((await statuses(path)).slice(0, 2), path).toEqual([401, 403]);
  expect(await statuses('/admin/nothing?a=1')).toEqual([401, 403, 404]);
  expect(await statuses('/admin/orders/%zz/ship')).toEqual([401, 403, 400]);
  expect(await statuses('/administer')).toEqual([404, 404, 404]);
});

test('operators’ calls are those under /admin, and only the shop window is open to guests', () => {
  const named = (access: string) => endpoints().filter((endpoint) => endpoint.access === access);
  expect(named('admin')).toEqual(endpoints().filter(({ path }) => path.startsWith('/admin/')));
  const window =
    /^(POST \/(auth\/(otp|refresh)|dev\/clock)|GET \/(health|info|neighborhoods|pictures|products|deals|categories))/;
  expect(
    named('guest')
      .filter(({ name }) => !window.test(name))
      .map(({ name }) => name),
  ).toEqual([]);
});

test('another person’s records answer 404 to every call, also for a caregiver and an operator', async () => {
  const [owner, sitter] = [await app.member(), await approvedCaregiver(app)];
  const product = await shop.product();
  const child = await owner.ok.post('/me/children', { birthDate: '2025-11-01' });
  const booking = await askForCare(app, owner, sitter, child.id);
  await sitter.ok.post(`/bookings/${booking.id}/accept`);
  app.clock.set(booking.startAt);
  await sitter.ok.post(`/bookings/${booking.id}/start`);
  const photoUrl = await sitter.upload('care_log');
  const entry = await sitter.ok.post(`/bookings/${booking.id}/log`, { kind: 'play', photoUrl });
  await sitter.ok.post(`/bookings/${booking.id}/complete`);
  app.clock.advance(8 * DAY);
  await app.runDue();
  const order = await shop.delivered(owner, [line(product)]);
  const lines = [{ lineId: order.lines[0].id, qty: 1 }];
  const post = await owner.ok.post('/posts', {
    title: 'Hello',
    bodyHtml: 'Hi',
    images: [],
    stageTag: 'toddler',
  });

  const records = {
    '/me/children/{id}': child.id,
    '/me/addresses/{id}': owner.addressId,
    '/files/{id}': photoUrl.split('/').at(-1),
    '/cart/items/{id}': (await owner.ok.post('/cart/items', line(product))).lines[0].id,
    '/orders/{id}': order.id,
    '/returns/{id}': (await owner.ok.post(`/orders/${order.id}/returns`, { lines, reason: 'Too small' })).id,
    '/bookings/{id}': booking.id,
    '/earnings/payouts/{id}': (await sitter.ok.get('/earnings')).payouts[0].id,
    '/comments/{id}': (await owner.ok.post(`/posts/${post.id}/comments`, { body: 'Hi' })).id,
  };
  // One body that every such call accepts, so that none is turned away for its input.
  const body = {
    ...HOME,
    ...APPROVE,
    qty: 1,
    lines,
    reason: 'x',
    body: 'x',
    description: 'x',
    kind: 'meal',
    upTo: 1,
    cards: [{ childId: child.id, version: 1 }],
  };

  for (const person of [await app.member(), await approvedCaregiver(app), await app.operator()]) {
    for (const [prefix, id] of Object.entries(records)) {
      const calls = endpoints().filter(({ path }) => path.startsWith(prefix));
      expect(calls.length, prefix).toBeGreaterThan(0);
      for (const endpoint of calls) {
        const answer = await send(person, endpoint, (name) => (name === 'id' ? id : entry.id), body);
        expect(answer.body, endpoint.name).toMatchObject({ status: 404 });
      }
    }
    expect((await person.patch(`/posts/${post.id}`, { title: 'Mine' })).status).toBe(404);
    expect((await person.delete(`/posts/${post.id}`)).status).toBe(404);
  }
});
