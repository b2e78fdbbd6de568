import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { control, fill, see, shoot, tap, text, useDemo } from './support/app';

const demo = useDemo('--empty');

async function reachNeighborhoods(page: Page) {
  await fill(page, 'Nickname', "Haru's mom");
  await tap(page, /I agree/, 'checkbox');
  await tap(page, 'Next');
  await tap(page, 'Skip for now');
}

test('acceptance check 1: first sign-in with location denied ends on the Shop tab', async () => {
  const page = await demo.open();
  await fill(page, 'Phone number or e-mail', '010 2345 6789');
  await shoot(page, 'sign-in');
  await tap(page, 'Send me a code');
  await fill(page, 'Six-digit code', '123456');
  await tap(page, 'Sign in');
  await see(page, 'Code incorrect or expired');
  expect(await page.getByLabel('Six-digit code').inputValue()).toBe('123456');
  await fill(page, 'Six-digit code', '000000');
  await tap(page, 'Sign in');

  await fill(page, 'Nickname', "Haru's mom");
  await page.getByLabel('Parenting stage').selectOption('Toddler');
  await tap(page, 'Next');
  await see(page, 'Please agree to the terms');
  await shoot(page, 'setup-1');
  await tap(page, /I agree/, 'checkbox');
  await tap(page, 'Next');
  await fill(page, 'Birth date', '2025-03-01');
  await tap(page, 'Add another child');
  await fill(page, 'Name or nickname', 'Slip');
  await fill(page, 'Birth date', '2024-01-01');
  await tap(page, 'Add another child');
  await tap(page, 'Remove Slip');
  await fill(page, 'Birth date', '2022-05-01');
  await shoot(page, 'setup-2');
  await tap(page, 'Next');

  await page.context().grantPermissions([]);
  await tap(page, 'Use my location');
  await see(page, 'Location is off');
  expect(await text(page, 'Use my location').count()).toBe(0);
  await fill(page, 'Search by neighborhood', '망원');
  await expect.poll(() => page.getByRole('radio').count()).toBe(2);
  await tap(page, /Mangwon 1-dong/, 'radio');
  await shoot(page, 'setup-3');
  await tap(page, 'Start');

  expect(await control(page, 'Shop', 'tab').getAttribute('aria-selected')).toBe('true');
  const mother = await demo.signIn('01023456789');
  expect(await mother.get('/me')).toMatchObject({
    nickname: "Haru's mom",
    stage: 'toddler',
    neighborhoodId: '1144069000',
  });
  const children = (await mother.get('/me/children')).items;
  expect(children.map(({ birthDate }) => birthDate).sort()).toEqual(['2022-05-01', '2025-03-01']);
});

test('with location granted, the five nearest are offered and the position stays on the phone', async () => {
  const geolocation = { latitude: 37.5556, longitude: 126.9034 };
  const page = await demo.open(await demo.signIn(), { geolocation, permissions: ['geolocation'] });
  const sent: string[] = [];
  page.on('request', (request) => sent.push(request.url() + request.postData()));
  await reachNeighborhoods(page);
  await tap(page, 'Use my location');
  await see(page, 'Near you');
  expect(await page.getByRole('radio').count()).toBe(5);
  expect(await page.getByRole('radio').first().textContent()).toContain('Mangwon 1-dong');
  expect(sent.join()).not.toContain('37.55');
});

test('a location that never comes leaves the list', async () => {
  const page = await demo.open(await demo.signIn(), { permissions: ['geolocation'] });
  await page.evaluate('navigator.geolocation.getCurrentPosition = () => {}');
  await reachNeighborhoods(page);
  await tap(page, 'Use my location');
  await see(page, 'We could not find your location');
  await tap(page, /Mangwon 2-dong/, 'radio');
  await tap(page, 'Start');
  await control(page, 'Shop', 'tab').waitFor();
});

test('an unreachable server gives the retry message and keeps what was typed', async () => {
  const page = await demo.open();
  await page.route('**/auth/otp/request', (route) => route.abort(), { times: 1 });
  await fill(page, 'Phone number or e-mail', 'mom@example.com');
  await tap(page, 'Send me a code');
  await see(page, 'We could not reach Dodam');
  await tap(page, 'Send me a code');
  await see(page, 'We sent a code to mom@example.com');
});

test('a link waits through sign-in', async () => {
  const page = await demo.open(undefined, { path: '/inbox', language: 'ko' });
  await tap(page, '운영자');
  await control(page, '알림', 'heading').waitFor();
  await tap(page, '뒤로');
  await control(page, '쇼핑', 'tab').waitFor();
});
