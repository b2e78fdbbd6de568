import { afterAll, beforeAll, expect, test } from 'vitest';
import { CARDS } from '../backend/test/production/support/bridge';
import { cleanUp, newFolder, run, start } from '../backend/test/production/support/commands';
import { startOutside } from '../backend/test/production/support/outside';
import { PRODUCT, signIn } from '../backend/test/production/support/shopper';
import { launchChromium } from '../scripts/chromium.mjs';
import { control, see, shoot, storedSignIn, tap } from './support/app';

const outside = await startOutside();
const errors: string[] = [];
let browser, server, owner;

beforeAll(async () => {
  const env = { ...outside.env, DODAM_DATA: newFolder() };
  await run(['admin', 'add', 'owner@example.com'], env);
  [server, browser] = await Promise.all([start(['serve'], env), launchChromium()]);
  owner = await signIn(server, 'owner@example.com', outside.mail.codeFor);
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
});
