import { MINUTE } from '@dodam/domain/rules/time';
import { beforeEach, expect, test, vi } from 'vitest';
import { notify } from '../../src/services/account/inbox';
import { useApp } from '../support/app';

const send = vi.fn();
const app = useApp({ ports: { push: { send } }, settings: { logLevel: 'silent' } });
beforeEach(() => void send.mockReset().mockResolvedValue({ deadTokens: [] }));

const text = { en: 'Accepted', ko: '수락됐어요' };
const tell = (userId: string, kind = 'booking') =>
  app.db.commit(notify(app.ctx, [{ userId, kind, title: text, body: text, link: '/bookings/1' }]));
const pushed = () =>
  send.mock.calls.flatMap(([messages]) => messages.map(({ token, title }) => `${token} ${title}`));

async function withPhone(token: string, headers = {}) {
  const person = await app.member();
  await person.ok.post('/devices', { token, platform: 'ios' }, headers);
  return person;
}

test('the inbox speaks the reader’s language and counts what is unread', async () => {
  const person = await app.member();
  await tell(person.id);
  await tell(person.id);
  const { items } = await person.ok.get('/inbox', undefined, { 'accept-language': 'ko' });
  expect(items).toMatchObject([{ title: '수락됐어요', readAt: null }, { link: '/bookings/1' }]);
  expect(await person.ok.post('/inbox/read', { ids: [items[0].id] })).toEqual({ unread: 1 });
  expect(await person.ok.post('/inbox/read')).toEqual({ unread: 0 });
});

test('a push token has one owner', async () => {
  const first = await withPhone('shared');
  const second = await withPhone('shared', { 'accept-language': 'ko' });
  await tell(first.id);
  await tell(second.id);
  await app.runDue();
  expect(pushed()).toEqual(['shared 수락됐어요']);
});

test('sign-out and a dead token both end the pushes', async () => {
  const [leaver, uninstaller] = [await withPhone('left'), await withPhone('dead')];
  await leaver.ok.post('/auth/sign-out');
  send.mockResolvedValue({ deadTokens: ['dead'] });
  for (const { id } of [leaver, uninstaller, uninstaller]) {
    await tell(id);
    await app.runDue();
  }
  expect(pushed()).toEqual(['dead Accepted']);
});

test('a push that fails is tried again, and then no more', async () => {
  send.mockRejectedValueOnce(new Error('down'));
  await tell((await withPhone('retry')).id);
  for (let n = 0; n < 3; n++) {
    await app.runDue();
    app.clock.advance(MINUTE);
  }
  expect(pushed()).toEqual(['retry Accepted', 'retry Accepted']);
});

test('deal alerts keep quiet from 21:00 to 08:00', async () => {
  const person = await withPhone('night');
  app.clock.set('2027-01-06T21:00:00+09:00');
  await tell(person.id, 'deal');
  app.clock.set('2027-01-07T07:59:00+09:00');
  await app.runDue();
  expect(pushed()).toEqual([]);
  app.clock.advance(MINUTE);
  await app.runDue();
  expect(pushed()).toEqual(['night Accepted']);
});
