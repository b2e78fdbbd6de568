import { koreanDate, koreanInstant } from '@dodam/domain/rules/time';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { line, useShop } from '../shop/support';
import { useApp } from '../support/app';
import { HOME } from '../support/fixtures';
import { approvedCaregiver, askForCare } from './support';

const app = useApp();
const shop = useShop(app);

// Late at night, so that tomorrow's session begins while the keys last.
beforeEach(() => app.clock.set(koreanInstant(koreanDate(app.clock.now()), '23:00')));

test('what others’ idempotency keys remember of them is erased, and the keys still stop a repeat', async () => {
  const [parent, caregiver, operator] = [
    await app.member(),
    await approvedCaregiver(app),
    await app.operator(),
  ];
  await parent.ok.put(`/me/addresses/${parent.addressId}`, { ...HOME, line1: 'SECRETstreet' });
  const child = await parent.ok.post('/me/children', { name: 'SECRETchild', birthDate: '2025-11-01' });
  const [order, written] = [
    await shop.paid(parent, [line(await shop.product())]),
    await parent.ok.post('/posts', { title: 'SECRET', bodyHtml: 'Hi', images: [], stageTag: 'toddler' }),
  ];
  const { id, startAt } = await askForCare(app, parent, caregiver, child.id);
  const keyed =
    (person, method: string, path: string, body = {}) =>
    () =>
      person[method](path, body, { 'idempotency-key': path });
  const aboutThem = [
    keyed(caregiver, 'post', `/bookings/${id}/accept`),
    keyed(caregiver, 'post', `/bookings/${id}/messages`, { body: 'How is SECRETchild?' }),
    keyed(operator, 'post', `/admin/orders/${order.id}/cancel`, { reason: 'Sold out' }),
    keyed(await app.member(), 'put', `/posts/${written.id}/like`),
  ];
  for (const call of aboutThem) expect((await call()).bytes.toString()).toContain('SECRET');
  const unrelated = keyed(caregiver, 'post', '/me/children', { name: 'Own' });
  const own = (await unrelated()).body;
  app.clock.set(startAt);
  await caregiver.ok.post(`/bookings/${id}/start`);
  aboutThem.push(
    keyed(caregiver, 'post', `/bookings/${id}/log`, { kind: 'play', note: 'SECRETchild played' }),
  );
  expect((await aboutThem.at(-1)!()).status).toBe(200);
  await caregiver.ok.post(`/bookings/${id}/complete`);

  await parent.ok.delete('/me?removePosts=true');
  for (const call of aboutThem) expect((await call()).body).toMatchObject({ code: 'invalid_state' });
  expect((await unrelated()).body).toEqual(own);
  expect((await caregiver.ok.get(`/bookings/${id}/messages`)).items).toEqual([]);
  const stored = await app.db.rows(sql`select sealed_answer as sealed from idempotency_keys`);
  expect(JSON.stringify(stored.map(({ sealed }) => app.ctx.cipher.open(sealed)))).not.toContain('SECRET');
});

test.each(['a cancellation', 'a suspension in the session', 'the child’s removal'])(
  'repeating an acceptance gives nothing of the family after %s',
  async (end) => {
    const [parent, caregiver] = [await app.member(), await approvedCaregiver(app)];
    const child = await parent.ok.post('/me/children', { birthDate: '2025-11-01' });
    const { id, startAt } = await askForCare(app, parent, caregiver, child.id);
    const accept = () => caregiver.post(`/bookings/${id}/accept`, {}, { 'idempotency-key': 'k' });
    expect((await accept()).body.address).toMatchObject(HOME);
    if (end === 'a cancellation') await parent.ok.post(`/bookings/${id}/cancel`);
    else {
      app.clock.set(startAt);
      await caregiver.ok.post(`/bookings/${id}/start`);
    }
    if (end === 'a suspension in the session')
      await (await app.operator()).ok.post(`/admin/caregivers/${caregiver.id}/suspend`, { reason: 'Rude' });
    if (end === 'the child’s removal') {
      await caregiver.ok.post(`/bookings/${id}/complete`);
      await parent.ok.delete(`/me/children/${child.id}`);
    }
    expect((await accept()).body).toMatchObject({ code: 'invalid_state' });
  },
);
