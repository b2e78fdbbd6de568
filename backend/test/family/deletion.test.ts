import { DAY } from '@dodam/domain/rules/time';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { line, useShop } from '../shop/support';
import { useApp } from '../support/app';
import { HOME } from '../support/fixtures';
import { fail } from '../support/processor';
import { approvedCaregiver, askForCare, tablesHolding } from './support';

const app = useApp({ settings: { logLevel: 'silent' } });
const shop = useShop(app);
const kinds = async (person) => (await person.ok.get('/me/deletion')).blockers.map(({ kind }) => kind);
const post = (person, fields = {}) =>
  person.ok.post('/posts', {
    title: 'Clinic',
    bodyHtml: '<p>Open?</p>',
    images: [],
    stageTag: 'toddler',
    ...fields,
  });
const fileOf = (url: string) => app.ctx.ports.files.get(url.split('/').at(-1)!);

test('what is unfinished or owed blocks it, and the refusal lists it', async () => {
  const [parent, caregiver] = [await app.member(), await approvedCaregiver(app)];
  const child = await parent.ok.post('/me/children', { birthDate: '2025-11-01' });
  const order = await shop.paid(parent, [line(await shop.product())]);
  const booking = await askForCare(app, parent, caregiver, child.id);
  expect((await parent.delete('/me')).body).toMatchObject({
    code: 'deletion_blocked',
    detail: expect.stringMatching(/an order.*a booking/),
    blockers: [{ link: `/orders/${order.id}` }, { link: `/bookings/${booking.id}` }],
  });

  app.processor.next('refund', fail);
  await parent.ok.post(`/orders/${order.id}/cancel`);
  expect(await kinds(parent)).toEqual(['booking', 'refund']);
  await caregiver.ok.post(`/bookings/${booking.id}/accept`);
  app.clock.set(booking.startAt);
  await caregiver.ok.post(`/bookings/${booking.id}/start`);
  await caregiver.ok.post(`/bookings/${booking.id}/complete`);
  await app.runDue();
  expect([await kinds(parent), await kinds(caregiver)]).toEqual([[], ['earnings']]);
  app.clock.advance(8 * DAY);
  await app.runDue();
  expect(await kinds(caregiver)).toEqual([]);
});

test('nothing that they or an operator typed about them remains', async () => {
  const [parent, caregiver, operator] = [
    await app.member(),
    await approvedCaregiver(app),
    await app.operator(),
  ];
  const reason = 'TYPED about the family';
  const product = await shop.product();
  const cancelled = await shop.paid(parent, [line(product)]);
  await operator.ok.post(`/admin/orders/${cancelled.id}/cancel`, { reason });
  const delivered = await shop.delivered(parent, [line(product)]);
  const asked = await parent.ok.post(`/orders/${delivered.id}/returns`, {
    lines: [{ lineId: delivered.lines[0].id, qty: 1 }],
    reason,
  });
  await operator.ok.post(`/admin/returns/${asked.id}/reject`, { reason });
  const child = await parent.ok.post('/me/children', { birthDate: '2025-11-01' });
  const booking = await askForCare(app, parent, caregiver, child.id);
  await caregiver.ok.post(`/bookings/${booking.id}/accept`);
  await operator.ok.post(`/admin/bookings/${booking.id}/cancel`, { reason });
  const report = (from, about) =>
    from.ok.post('/reports', { targetType: 'user', targetId: about.id, reason });
  await operator.ok.post(`/admin/reports/${(await report(caregiver, parent)).id}/dismiss`);
  const open = await report(parent, caregiver);
  await operator.ok.post(`/admin/members/${parent.id}/suspend`, { reason });
  await app.runDue();

  await parent.ok.delete('/me');
  expect(await tablesHolding(app, parent.id)).not.toContain('operator_log');
  expect(await tablesHolding(app, 'TYPED')).toEqual(['reports']);
  await operator.ok.post(`/admin/reports/${open.id}/dismiss`);
  await app.runDue();
  expect(await tablesHolding(app, 'TYPED')).toEqual([]);
  await app.expectCleanBooks();
});

test('a later recall or block leaves no trace of them', async () => {
  const [buyer, other, product] = [await app.member(), await app.member(), await shop.product()];
  await shop.delivered(buyer, [line(product)]);
  await buyer.ok.delete('/me');
  await shop.admin('post', `/products/${product.id}/recall`, { notice: 'RECALLED' });
  expect(await tablesHolding(app, 'RECALLED')).toEqual(['products']);
  expect((await other.put(`/me/blocks/${buyer.id}`)).status).toBe(404);
});

test('afterwards nothing of the family remains outside the order records, which go after five years', async () => {
  const [parent, caregiver] = [await app.member({ nickname: 'SECRETnick' }), await approvedCaregiver(app)];
  const home = { ...HOME, recipient: 'KEPTname', line1: 'KEPTstreet' };
  await parent.ok.put(`/me/addresses/${parent.addressId}`, home, { 'idempotency-key': 'k' });
  await parent.ok.post('/devices', { token: 'SECRETtoken', platform: 'ios' });
  const child = await parent.ok.post('/me/children', { name: 'SECRETchild', birthDate: '2025-11-03' });
  await parent.ok.put(`/me/children/${child.id}/care-card`, { allergens: ['egg'], acceptHealthNotes: true });
  await shop.delivered(parent, [line(await shop.product())]);
  const photo = await parent.upload('post');
  const written = await post(parent, { images: [photo] });
  const { id, startAt } = await askForCare(app, parent, caregiver, child.id, { notes: 'SECRETnote' });
  await caregiver.ok.post(`/bookings/${id}/accept`);
  await caregiver.ok.post(`/bookings/${id}/messages`, { body: 'How is SECRETchild?' });
  app.clock.set(startAt);
  await caregiver.ok.post(`/bookings/${id}/start`);
  const logPhoto = await caregiver.upload('care_log');
  await caregiver.ok.post(`/bookings/${id}/log`, {
    kind: 'play',
    note: 'SECRETchild played',
    photoUrl: logPhoto,
  });
  await caregiver.ok.post(`/bookings/${id}/complete`);

  const exported = await parent.ok.get('/me/export');
  expect(exported).toMatchObject({
    children: [{ name: 'SECRETchild', careCard: { allergens: ['egg'] } }],
    careLog: [{ kind: 'play' }],
  });
  expect(JSON.stringify(await caregiver.ok.get('/me/export'))).not.toMatch(/KEPT|SECRETnote|sealed/);

  expect((await parent.ok.delete('/me')).deletedAt).toBe(app.clock.now().toISOString());
  expect((await parent.get('/me')).status).toBe(401);
  expect((await app.guest.post('/auth/refresh', { refreshToken: parent.refreshToken })).status).toBe(401);
  for (const secret of ['SECRET', parent.contact, child.id, '2025-11-03'])
    expect(await tablesHolding(app, secret), secret).toEqual([]);
  expect(await tablesHolding(app, 'KEPT')).toEqual(['orders']);
  expect([await fileOf(photo), await fileOf(logPhoto)]).toEqual([undefined, undefined]);
  expect(await caregiver.ok.get(`/posts/${written.id}`)).toMatchObject({
    author: { nickname: 'Former member' },
    images: [],
  });
  expect(await caregiver.ok.get(`/bookings/${id}`)).toMatchObject({
    status: 'completed',
    address: null,
    parentPhone: null,
    children: [],
  });
  expect((await app.signIn(parent.contact)).id).not.toBe(parent.id);
  await app.expectCleanBooks();

  app.clock.advance(8 * DAY);
  await app.runDue();
  await caregiver.ok.delete('/me');
  const legalName = async () =>
    app.ctx.cipher.open(
      (await app.db.rows(sql`select sealed_legal_name as name from caregivers where id = ${caregiver.id}`))[0]
        .name,
    );
  expect(await legalName()).toBe('Kim Legalname');
  expect((await (await app.member()).get(`/caregivers/${caregiver.id}`)).status).toBe(404);

  app.clock.advance(5 * 366 * DAY);
  await app.runDue();
  expect([await tablesHolding(app, 'KEPT'), await legalName()]).toEqual([[], '']);
  await app.expectCleanBooks();
});

test('the other side of a booking, a payout or a report reads as a former member', async () => {
  const [parent, caregiver, operator] = [
    await app.member(),
    await approvedCaregiver(app),
    await app.operator(),
  ];
  const child = await parent.ok.post('/me/children', { birthDate: '2025-11-01' });
  const { id, startAt } = await askForCare(app, parent, caregiver, child.id);
  await caregiver.ok.post(`/bookings/${id}/accept`);
  app.clock.set(startAt);
  await caregiver.ok.post(`/bookings/${id}/start`);
  await caregiver.ok.post(`/bookings/${id}/complete`);
  await caregiver.ok.post('/reports', { targetType: 'user', targetId: parent.id, reason: 'Rude' });
  app.clock.advance(8 * DAY);
  await app.runDue();
  await caregiver.ok.delete('/me');

  expect(await parent.ok.get(`/bookings/${id}`)).toMatchObject({
    caregiver: { nickname: 'Former member', deleted: true },
    parent: { deleted: false },
  });
  const { items } = await parent.ok.get('/bookings', undefined, { 'accept-language': 'ko' });
  expect(items[0].caregiver.nickname).toBe('탈퇴한 회원');
  const listed = async (list: string) => (await operator.ok.get(`/admin/${list}`)).items;
  expect((await listed('payouts')).find((one) => one.caregiverId === caregiver.id).nickname).toBe(
    'Former member',
  );
  expect((await listed('reports'))[0].reporterNickname).toBe('Former member');
  expect((await listed('caregivers')).map(({ userId }) => userId)).not.toContain(caregiver.id);
});

test('a person may take what they wrote with them', async () => {
  const [leaver, other] = [await app.member(), await app.member()];
  const [own, others] = [await post(leaver), await post(other)];
  await leaver.ok.post(`/posts/${others.id}/comments`, { body: 'Yes' });
  await leaver.ok.put(`/posts/${others.id}/like`);
  await leaver.ok.delete('/me?removePosts=true');
  expect((await other.get(`/posts/${own.id}`)).status).toBe(404);
  expect(await other.ok.get(`/posts/${others.id}`)).toMatchObject({ commentCount: 0, likeCount: 0 });
});

test('signing up again does not lift a suspension', async () => {
  const person = await app.member();
  await app.db.rows(sql`update users set suspended_at = created_at where id = ${person.id}`);
  await person.ok.delete('/me');
  expect(await tablesHolding(app, person.contact)).toEqual([]);
  expect((await (await app.signIn(person.contact)).ok.get('/me')).suspended).toBe(true);
});
