import { DAY } from '@dodam/domain/rules/time';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useApp } from '../support/app';
import { HOME } from '../support/fixtures';

const app = useApp();
const profile = { nickname: '하루맘', stage: 'toddler', neighborhoodId: '1144069000' };

test('setup needs the terms and a known neighborhood, and stores text as NFC', async () => {
  const person = await app.signIn();
  expect((await person.put('/me/profile', profile)).body.errors[0].field).toBe('acceptTerms');
  expect(
    (await person.put('/me/profile', { ...profile, acceptTerms: true, neighborhoodId: '1' })).status,
  ).toBe(400);
  const user = await person.ok.put('/me/profile', {
    ...profile,
    nickname: ' 하루맘 '.normalize('NFD'),
    acceptTerms: true,
  });
  expect(user).toMatchObject({
    nickname: '하루맘',
    role: 'parent',
    neighborhood: { nameEn: 'Mangwon 1-dong' },
  });
});

test('the neighborhood changes once in 30 days', async () => {
  const person = await app.member();
  const move = (neighborhoodId: string) => person.put('/me/profile', { ...profile, neighborhoodId });
  expect((await move('1144070000')).status).toBe(200);
  app.clock.advance(30 * DAY - 1);
  expect((await move('1144069000')).body.code).toBe('invalid_state');
  expect((await move('1144070000')).status).toBe(200);
  app.clock.advance(1);
  expect((await move('1144069000')).status).toBe(200);
});

test('a birth date stays that date, and cannot be ahead', async () => {
  const parent = await app.member();
  await parent.ok.post('/me/children', { birthDate: '2025-03-01' });
  expect((await parent.ok.get('/me/children')).items).toMatchObject([
    { name: '', birthDate: '2025-03-01', dueDate: null },
  ]);
  expect((await parent.post('/me/children', { birthDate: '2031-01-01' })).status).toBe(400);
  expect((await parent.post('/me/children', { birthDate: '2025-02-30' })).status).toBe(400);
});

test('a care card asks for consent once, is encrypted, and is nobody else’s to see', async () => {
  const [parent, stranger] = [await app.member(), await app.member()];
  const child = await parent.ok.post('/me/children', { name: '하루', birthDate: '2025-11-01' });
  const url = `/me/children/${child.id}/care-card`;
  const card = { allergens: ['egg'], medicine: 'cetirizine' };
  expect((await parent.put(url, card)).body.errors[0].field).toBe('acceptHealthNotes');
  expect((await parent.ok.put(url, { ...card, acceptHealthNotes: true })).version).toBe(1);
  expect((await parent.ok.put(url, card)).version).toBe(1);
  expect((await parent.ok.put(url, { ...card, routine: 'nap at 1' })).version).toBe(2);
  expect((await parent.ok.get('/me/children')).items[0].allergens).toEqual(['egg']);
  expect(JSON.stringify(await app.db.rows(sql`select * from children`))).not.toContain('cetirizine');
  expect((await stranger.get(url)).status).toBe(404);
  expect((await stranger.delete(`/me/children/${child.id}`)).status).toBe(404);
});

test('there is always exactly one default address, and a postcode keeps its zero', async () => {
  const person = await app.member();
  const defaults = async () =>
    (await person.ok.get('/me/addresses')).items.filter((a) => a.isDefault).map((a) => a.id);
  const second = await person.ok.post('/me/addresses', { ...HOME, phone: '02 123 4567', isDefault: true });
  expect(second).toMatchObject({ postcode: '04021', phone: '02-123-4567' });
  expect(await defaults()).toEqual([second.id]);
  await person.ok.put(`/me/addresses/${second.id}`, { ...HOME, isDefault: false });
  expect(await defaults()).toEqual([second.id]);
  await person.ok.delete(`/me/addresses/${second.id}`);
  expect(await defaults()).toEqual([person.addressId]);
});

test('a list pages by cursor without gaps, though its rows share an instant', async () => {
  const parent = await app.member();
  for (const name of 'abcde') await parent.ok.post('/me/children', { name });
  const names: string[] = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await parent.ok.get(`/me/children?limit=2&cursor=${cursor}`);
    names.push(...page.items.map((child) => child.name));
    cursor = page.nextCursor;
  }
  expect(names.join('')).toBe('abcde');
});

test('a block can be listed and lifted', async () => {
  const [me, other] = [await app.member(), await app.member({ nickname: 'Other' })];
  await me.ok.put(`/me/blocks/${other.id}`);
  await me.ok.put(`/me/blocks/${other.id}`);
  expect((await me.ok.get('/me/blocks')).items).toMatchObject([{ userId: other.id, nickname: 'Other' }]);
  await me.ok.delete(`/me/blocks/${other.id}`);
  expect((await me.ok.get('/me/blocks')).items).toEqual([]);
});
