import { DAY } from '@dodam/domain/rules/time';
import { expect, test, vi } from 'vitest';
import { line, useShop } from '../shop/support';
import { useApp } from '../support/app';
import { approvedCaregiver, askForCare } from './support';

const send = vi.fn(async (_messages) => ({ deadTokens: [] }));
const app = useApp({ ports: { push: { send } } });
const shop = useShop(app);

test('"Coming up" follows an order and a booking until nothing waits', async () => {
  const [parent, caregiver] = [await app.member(), await approvedCaregiver(app)];
  const child = await parent.ok.post('/me/children', { birthDate: '2025-11-01' });
  await shop.order(parent, [line(await shop.product({ title: 'Bottle' }))]);
  const { id, startAt } = await askForCare(app, parent, caregiver, child.id);
  expect(await parent.ok.get('/me/coming-up')).toMatchObject({
    orders: [{ status: 'pending_payment', title: 'Bottle', lineCount: 1 }],
    bookings: [{ id, side: 'parent', nickname: 'Sunny', status: 'requested' }],
  });
  expect((await caregiver.ok.get('/me/coming-up')).bookings).toMatchObject([
    { side: 'caregiver', nickname: '하루맘' },
  ]);

  await caregiver.ok.post(`/bookings/${id}/accept`);
  app.clock.set(startAt);
  await caregiver.ok.post(`/bookings/${id}/start`);
  await caregiver.ok.post(`/bookings/${id}/complete`);
  await app.runDue();
  expect(await parent.ok.get('/me/coming-up')).toMatchObject({
    orders: [],
    bookings: [{ status: 'completed' }],
  });
  expect((await caregiver.ok.get('/me/coming-up')).bookings).toEqual([]);
  app.clock.advance(14 * DAY);
  expect((await parent.ok.get('/me/coming-up')).bookings).toEqual([]);
});

test('a muted kind reaches the inbox and not the phone, and no push names a child', async () => {
  const [parent, caregiver] = [await app.member(), await approvedCaregiver(app)];
  const child = await parent.ok.post('/me/children', { name: 'Haru', birthDate: '2025-11-01' });
  await parent.ok.post('/devices', { token: 'parent', platform: 'ios' });
  await caregiver.ok.post('/devices', { token: 'caregiver', platform: 'android' });
  expect(await parent.ok.get('/me/notifications')).toEqual({ muted: [], marketing: false });
  await parent.ok.put('/me/notifications', { muted: ['booking'], marketing: true });
  expect(await parent.ok.get('/me/notifications')).toEqual({ muted: ['booking'], marketing: true });

  const { id } = await askForCare(app, parent, caregiver, child.id, { notes: 'Haru has a cold' });
  await caregiver.ok.post(`/bookings/${id}/accept`);
  await parent.ok.post(`/bookings/${id}/messages`, { body: 'Haru is coughing' });
  await app.runDue();
  const pushed = send.mock.calls.flatMap(([messages]) => messages);
  expect(new Set(pushed.map(({ token }) => token))).toEqual(new Set(['caregiver']));
  expect(JSON.stringify(pushed)).not.toContain('Haru');
  expect((await parent.ok.get('/inbox')).items).toMatchObject([{ link: `/bookings/${id}` }]);
});
