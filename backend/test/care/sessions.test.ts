import { DAY } from '@dodam/domain/rules/time';
import { expect, test } from 'vitest';
import { useApp } from '../support/app';
import { HOME } from '../support/fixtures';
import { careKit, expectRefusal } from './people';

const app = useApp();
const { caregiver, booking, inbox } = careKit(app);

const saveCard = (mom, medicine) =>
  mom.ok.put(`/me/children/${mom.childId}/care-card`, {
    allergens: ['egg'],
    medicine,
    acceptHealthNotes: true,
  });

test('the address, phones, names and care card are shown from acceptance until a day after completion', async () => {
  const { url, mom, sitter, atStart } = await booking('requested', {
    sitter: await caregiver({ phone: '01099998888' }),
  });
  await saveCard(mom, 'Syrup at six');
  const secrets = /예시로|010-\d{4}-|"하루"|Syrup|egg/;
  const before = await sitter.ok.get(url);
  expect(before).toMatchObject({
    neighborhood: { nameEn: 'Mangwon 1-dong' },
    children: [{ ageMonths: 14, hasHealthNotes: true }],
  });
  expect(JSON.stringify(before)).not.toMatch(secrets);
  await expectRefusal(sitter.get(`${url}/care-sheet`), 'invalid_state');

  await sitter.ok.post(`${url}/accept`);
  expect(await sitter.ok.get(`${url}/care-sheet`)).toMatchObject({
    address: HOME,
    parentPhone: HOME.phone,
    caregiverPhone: '010-9999-8888',
    children: [{ name: '하루', card: { medicine: 'Syrup at six' } }],
  });
  atStart();
  await sitter.ok.post(`${url}/start`);
  await sitter.ok.post(`${url}/complete`);
  app.clock.advance(DAY - 1);
  expect((await sitter.ok.get(url)).address).toEqual(HOME);
  app.clock.advance(1);
  await expectRefusal(sitter.get(`${url}/care-sheet`), 'invalid_state');
  expect(JSON.stringify([await sitter.ok.get('/bookings'), await sitter.ok.get('/inbox')])).not.toMatch(
    secrets,
  );
});

test('the caregiver confirms a version of the care card, and is told when it changes', async () => {
  const { url, mom, sitter, read } = await booking('accepted');
  const confirm = (person, version) =>
    person.post(`${url}/care-sheet/read`, { cards: [{ childId: mom.childId, version }] });
  const unread = async () => (await read()).children[0].cardUnread;
  await saveCard(mom, 'Syrup at six');
  await expectRefusal(confirm(mom, 1), 'invalid_state');
  await expectRefusal(confirm(sitter, 2), 'invalid_state');
  await confirm(sitter, 1);
  expect(await unread()).toBe(false);

  const { revision } = await sitter.ok.get(`${url}/pulse`);
  await saveCard(mom, 'Syrup at seven');
  await confirm(sitter, 1);
  expect(await unread()).toBe(true);
  expect((await sitter.ok.get(`${url}/pulse`)).revision).toBeGreaterThan(revision);
  expect((await inbox(sitter))[0]).toMatch(/care card changed/);
});

test('a child stays while a booking is open', async () => {
  const { url, mom, read } = await booking('requested');
  await expectRefusal(mom.delete(`/me/children/${mom.childId}`), 'invalid_state');
  await mom.ok.post(`${url}/cancel`);
  await mom.ok.delete(`/me/children/${mom.childId}`);
  expect((await read()).children).toEqual([]);
});

test('messages count as unread until read, through a block, and close with the booking', async () => {
  const { url, mom, sitter } = await booking('requested');
  for (const body of ['Hello', 'The bell is broken']) await mom.ok.post(`${url}/messages`, { body });
  expect(await sitter.ok.get('/bookings/summary')).toEqual({ unreadMessages: 2, requestsToAnswer: 1 });
  expect((await inbox(sitter)).filter((title) => title === 'A new message')).toHaveLength(1);
  expect((await sitter.ok.post(`${url}/messages/read`, { upTo: 1 })).unreadMessages).toBe(1);
  expect((await sitter.ok.post(`${url}/messages/read`)).unreadMessages).toBe(0);

  await mom.ok.put(`/me/blocks/${sitter.id}`);
  expect((await sitter.ok.get(`${url}/messages`)).items.map(({ body }) => body)).toEqual([
    'The bell is broken',
    'Hello',
  ]);
  await expectRefusal((await app.member()).get(`${url}/messages`), 'not_found');
  await expectRefusal(sitter.post(`${url}/accept`), 'invalid_state');
  await sitter.ok.post(`${url}/decline`);
  await expectRefusal(mom.post(`${url}/messages`, { body: 'Why?' }), 'invalid_state');
});

test('the caregiver keeps the care log, whose photos only the two can see', async () => {
  const { url, mom, sitter } = await booking('in_progress');
  const photoUrl = await sitter.upload('care_log');
  await sitter.ok.post(`${url}/log`, { kind: 'meal' });
  const entry = await sitter.ok.post(`${url}/log`, { kind: 'play', note: 'Blocks', photoUrl });
  await expectRefusal(mom.post(`${url}/log`, { kind: 'nap' }), 'invalid_state');
  expect((await mom.ok.get(`${url}/log`)).items).toMatchObject([
    { kind: 'play', photoUrl },
    { kind: 'meal' },
  ]);
  const viewers = [mom, await app.member(), await app.operator()];
  expect(await Promise.all(viewers.map(async (one) => (await one.get(photoUrl)).status))).toEqual([
    200, 404, 404,
  ]);

  await sitter.ok.delete(`${url}/log/${entry.id}`);
  expect((await mom.get(photoUrl)).status).toBe(404);
  await sitter.ok.post(`${url}/complete`);
  await expectRefusal(sitter.post(`${url}/log`, { kind: 'nap' }), 'invalid_state');
});
