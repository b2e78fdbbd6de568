import { DAY } from '@dodam/domain/rules/time';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { control, fill, see, shoot, tap, text, useDemo } from './support/app';

const demo = useDemo();
const inDays = async (days: number) => new Date(+(await demo.now()) + days * DAY).toISOString().slice(0, 10);

test('a due date becomes a birth date, and the next stage is suggested', async () => {
  const mother = await demo.member({ stage: 'pregnant' });
  const page = await demo.open(mother, { path: '/my' });
  await tap(page, 'Add a child');
  await tap(page, 'On the way', 'radio');
  await fill(page, 'Name or nickname', 'Bean');
  await fill(page, 'Due date', await inDays(38));
  await shoot(page, 'child-form');
  await tap(page, 'Save');
  await tap(page, /Week 34/);
  await shoot(page, 'child');
  await tap(page, 'The baby is here');
  await fill(page, 'Name or nickname', 'Bom');
  await tap(page, 'Save');
  await see(page, 'Born today');
  await tap(page, 'Back');
  await see(page, 'No care card yet');
  await tap(page, 'Change it');
  await see(page, 'Mangwon 1-dong · Newborn');
  expect((await mother.get('/me/children')).items).toMatchObject([{ name: 'Bom', dueDate: null }]);
});

test('a removed pregnancy is not mentioned again, on screen or on the device', async () => {
  const mother = await demo.member({ stage: 'pregnant' });
  await mother.post('/me/children', { name: 'Sprout', dueDate: await inDays(60) });
  const page = await demo.open(mother);
  await see(page, 'For Sprout');
  await tap(page, 'My', 'tab');
  await tap(page, /Sprout/);
  await tap(page, 'Remove');
  await see(page, 'We will not mention it again.');
  await tap(page, 'Remove');
  await control(page, 'Add a child').waitFor();
  await tap(page, 'Shop', 'tab');
  await expect
    .poll(() => page.evaluate('JSON.stringify(localStorage) + document.body.textContent'))
    .not.toContain('Sprout');
});

test('a care card needs consent for its first health note, and keeps what was typed', async () => {
  const parent = await demo.member();
  const child = await parent.post('/me/children', { name: '하루', birthDate: '2025-11-01' });
  const page = await demo.open(parent, { path: `/children/${child.id}`, language: 'ko' });
  await tap(page, /돌봄 카드/);
  await tap(page, '알류', 'checkbox');
  await fill(page, '하루 일과', '20시 취침');
  await shoot(page, 'care-card-ko');
  await tap(page, '저장');
  await see(page, '건강 정보 보관에 동의해 주세요');
  await tap(page, /동의해요/, 'checkbox');
  await tap(page, '저장');
  await control(page, /돌봄 카드 달걀/).waitFor();
  expect(await parent.get(`/me/children/${child.id}/care-card`)).toMatchObject({
    allergens: ['egg'],
    routine: '20시 취침',
    emergencyContact: null,
  });
});

test('settings: language, a notification switch, an address and my data', async () => {
  const parent = await demo.signIn('parent@example.com');
  const page = await demo.open(parent, { path: '/my' });
  await see(page, '14 months');
  await shoot(page, 'my');
  await tap(page, 'Addresses');
  await tap(page, 'Edit');
  await fill(page, 'Postcode', '0402');
  await tap(page, 'Save');
  await see(page, 'A postcode has five digits.');
  await fill(page, 'Postcode', '04021');
  await tap(page, 'Save');
  await see(page, /04021 · 010/);
  await tap(page, 'Back');
  await tap(page, 'Settings');
  await shoot(page, 'settings');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Download my data')]);
  expect(JSON.parse(readFileSync(await download.path(), 'utf8')).children).toHaveLength(2);
  await tap(page, /Language/);
  await tap(page, '한국어', 'radio');
  await tap(page, '알림 설정');
  await tap(page, '내 글의 댓글', 'switch');
  await shoot(page, 'notices-ko');
  await expect.poll(async () => (await parent.get('/me/notifications')).muted).toEqual(['comment']);
});

test('after a change of account nothing of the first person shows, offline either', async () => {
  const [first, second] = [
    await demo.member({ nickname: 'Firstly' }),
    await demo.member({ nickname: 'Secondly' }),
  ];
  await first.post('/me/children', { name: 'Firstborn', birthDate: '2025-11-01' });
  const page = await demo.open(first, { path: '/my' });
  await see(page, 'Firstborn');
  await tap(page, 'Settings');
  await tap(page, 'Sign out');
  await see(page, 'Drafts and saved pages');
  await tap(page, 'Sign out');
  await fill(page, 'Phone number or e-mail', second.contact);
  await tap(page, 'Send me a code');
  await fill(page, 'Six-digit code', '000000');
  await tap(page, 'Sign in');
  await control(page, 'My', 'tab').waitFor();
  await demo.cutApi(page);
  await tap(page, 'My', 'tab');
  await see(page, 'Secondly');
  await see(page, "You're offline.");
  expect(await text(page, /Firstly|Firstborn/).count()).toBe(0);
  expect(await page.evaluate('JSON.stringify(localStorage)')).not.toMatch(/Firstly|Firstborn/);
});

test('deletion lists what blocks it, and then ends at Sign-in', async () => {
  const person = await demo.member();
  const { items } = await person.get('/products?inStock=true');
  const lines = [{ productId: items.find(({ options }) => options.length === 0).id, qty: 1 }];
  const { total } = await person.post('/orders/quote', { lines });
  const order = await person.post('/orders', { addressId: person.addressId, expectedTotal: total, lines });
  const page = await demo.open(person, { path: '/settings/delete' });
  await see(page, 'An order that is not finished');
  await shoot(page, 'delete-account');
  expect(await control(page, 'Delete my account').isDisabled()).toBe(true);

  await person.post(`/orders/${order.id}/cancel`);
  await page.reload();
  await tap(page, 'Delete my account');
  await see(page, 'Delete your account for good?');
  await shoot(page, 'delete-dialog');
  await tap(page, 'Delete my account');
  await control(page, 'Send me a code').waitFor();
  expect((await demo.signIn(person.contact)).id).not.toBe(person.id);
});
