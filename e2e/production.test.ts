import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { addDays, DAY, koreanDate, koreanInstant } from '@dodam/domain/rules/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { CARDS } from '../backend/test/production/support/bridge';
import { cleanUp, newFolder, run, start } from '../backend/test/production/support/commands';
import { startOutside } from '../backend/test/production/support/outside';
import { orderOne, PRODUCT, signIn } from '../backend/test/production/support/shopper';
import { fileForm } from '../backend/test/support/client';
import { launchChromium } from '../scripts/chromium.mjs';
import { control, see, shoot, storedSignIn, tap } from './support/app';

const outside = await startOutside();
const errors: string[] = [];
let browser, server, owner, serve;

const clockFile = join(newFolder(), 'offset');
const enter = (contact: string) => signIn(server, contact, outside.mail.codeFor);

/** Tokens lapse when the clock moves, so whoever acts next signs in again. */
async function moveClock(to: Date | number) {
  writeFileSync(`${clockFile}.new`, String(+to - Date.now()));
  renameSync(`${clockFile}.new`, clockFile);
  const serverTime = async () =>
    Date.parse((await fetch(`${server.url}/health`)).headers.get('x-server-time')!);
  await expect.poll(serverTime).toBeGreaterThanOrEqual(+to);
}

/** The bank refuses every call of this kind, and with no kind, nothing. */
function refuse(kind?: 'refund' | 'pay-out') {
  outside.bridge.mischief = (operation, act, { key }) =>
    operation === kind ? outside.bridge.decline(key) : act();
}

beforeAll(async () => {
  const env = {
    ...outside.env,
    DODAM_DATA: newFolder(),
    DODAM_RATE_FACTOR: '100',
    CLOCK_OFFSET_FILE: clockFile,
  };
  const shiftedClock = new URL('../backend/test/faults/shiftedClock.ts', import.meta.url).href;
  writeFileSync(clockFile, '0');
  await run(['admin', 'add', 'owner@example.com'], env);
  serve = () => start(['serve'], env, shiftedClock);
  [server, browser] = await Promise.all([serve(), launchChromium()]);
  owner = await enter('owner@example.com');
});

afterAll(async () => {
  await Promise.all([browser?.close(), cleanUp()]);
  outside.close();
  expect(errors).toEqual([]);
});

async function open(path: string, locale = 'en-US') {
  const { accessToken, refreshToken } = owner;
  const localStorage = storedSignIn({ accessToken, refreshToken, user: await owner.ok.get('/me') });
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    locale,
    storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
  });
  page.setDefaultTimeout(90_000);
  page.on('pageerror', (error) => errors.push(String(error)));
  page.on(
    'console',
    (message) => /Content.Security.Policy/.test(message.text()) && errors.push(message.text()),
  );
  await page.goto(`${server.url}/app${path}`);
  return page;
}

test("someone with no card adds one on the processor's page, and pays with it", async () => {
  const product = await owner.ok.post('/admin/products', PRODUCT);
  outside.bridge.cards = [];
  const page = await open(`/checkout?productId=${product.id}&qty=1`, 'ko-KR');
  await control(page, '카드 추가').scrollIntoViewIfNeeded();
  await shoot(page, 'checkout-without-card');
  await tap(page, '카드 추가');
  await page.frameLocator('iframe').getByText('Add a card').waitFor();
  await shoot(page, 'add-card');
  outside.bridge.cards = [CARDS.good];
  await page.locator('iframe').waitFor({ state: 'detached' });
  await see(page, CARDS.good);
  await tap(page, /28,000.*결제/);
  await expect.poll(outside.bridge.balance).toBe(28_000);
});

test('the post editor runs under the content security policy', async () => {
  const page = await open('/community/write');
  // It has this role and name only once the frame's scripts have run.
  const body = page.frameLocator('iframe').getByRole('textbox', { name: 'Text' });
  await body.fill('안녕하세요');
  expect(await body.innerText()).toContain('안녕하세요');
  // Without the app's typeface, Hangul would depend on what the system has.
  const typefaces = () => body.evaluate(() => [...document.fonts].map(({ status }) => status));
  await expect.poll(typefaces).toEqual(['loaded', 'loaded']);
});

test('a refund that the bank refused is sent again from the desk, and paid once', async () => {
  outside.bridge.cards = [CARDS.good];
  const { id } = await orderOne(owner, await owner.ok.post('/admin/products', PRODUCT));
  const before = outside.bridge.balance();
  await owner.ok.post(`/orders/${id}/pay`, { paymentMethod: CARDS.good });
  refuse('refund');
  await owner.ok.post(`/orders/${id}/cancel`, {});

  const page = await open('/admin');
  await tap(page, 'Failed refunds: 1');
  await tap(page, 'Send again now');
  await see(page, 'The processor has not confirmed it');
  await shoot(page, 'refund-failed');
  refuse();
  await tap(page, 'Send again now');
  await see(page, 'No refunds are waiting');
  expect(outside.bridge.balance()).toBe(before);
});

test('a payout that the bank refused is sent again from the desk', async () => {
  outside.bridge.cards = [CARDS.good];
  const sitter = await enter('sitter@example.com');
  const { url } = await sitter.ok.post(
    '/uploads?purpose=id_document',
    fileForm(Buffer.from('%PDF-1.4 card')),
  );
  await sitter.ok.post('/caregiver/application', {
    legalName: '김도담',
    idDocUrl: url,
    bio: '안녕하세요',
    hourlyRate: 15_000,
    slots: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '08:00', end: '22:00' })),
    payoutAccount: { bank: '국민', number: '123456789012', holder: '김도담' },
  });
  await owner.ok.post(`/admin/caregivers/${sitter.user.id}/approve`, {});
  const child = await owner.ok.post('/me/children', { name: '하루', birthDate: '2025-03-01' });
  const day = addDays(koreanDate(new Date()), 2);
  const [startAt, endAt] = [koreanInstant(day, '18:00'), koreanInstant(day, '21:00')];
  const booking = await owner.ok.post('/bookings', {
    caregiverId: sitter.user.id,
    childIds: [child.id],
    startAt,
    endAt,
    addressId: owner.addressId,
    paymentMethod: CARDS.good,
  });
  await sitter.ok.post(`/bookings/${booking.id}/accept`, {});
  await moveClock(endAt);
  await (await enter('owner@example.com')).ok.post(`/bookings/${booking.id}/confirm`, {});
  const before = outside.bridge.balance();
  refuse('pay-out');
  await moveClock(+endAt + 8 * DAY);
  // The week is closed at start-up, and otherwise only once a minute.
  await server.stop();
  server = await serve();
  owner = await enter('owner@example.com');
  const statuses = async () => (await owner.ok.get('/admin/payouts')).items.map(({ status }) => status);
  await expect.poll(statuses).toEqual(['failed']);

  const page = await open('/admin');
  await tap(page, 'Failed payouts: 1');
  await tap(page, /^Retry now/);
  await see(page, 'It failed again.');
  await shoot(page, 'payout-failed');
  refuse();
  await tap(page, /^Retry now/);
  await see(page, 'Payout sent');
  expect(await statuses()).toEqual(['paid']);
  expect(outside.bridge.balance()).toBe(before - 40_500);
});
