import { mkdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { Browser, BrowserContextOptions, Locator, Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, inject } from 'vitest';
import { launchChromium } from '../../scripts/chromium.mjs';
import { apiAt, type Person } from './api';
import { seededData } from './seeded';
import { startDemo } from './server';

const results = fileURLToPath(new URL('../../test-results', import.meta.url));

// The browser logs every refusal and every call made offline, which are no faults of the page.
const EXPECTED = /^Failed to load resource/;

interface Opening extends BrowserContextOptions {
  language?: 'en' | 'ko';
  /** A screen's link, such as `/orders`. */
  path?: string;
}

/** Saves a picture in test-results/. */
export async function shoot(page: Page, name: string) {
  mkdirSync(results, { recursive: true });
  await page.screenshot({ path: `${results}/${name}.png` });
}

/** Covered screens stay in the page, so text is looked for among what shows. */
export const text = (page: Page | Locator, wanted: string | RegExp, exact = false) =>
  page.getByText(wanted, { exact }).filter({ visible: true });
export const see = (page: Page | Locator, wanted: string | RegExp, exact = false) =>
  text(page, wanted, exact).first().waitFor();
export const gone = (page: Page | Locator, wanted: string | RegExp) =>
  text(page, wanted).first().waitFor({ state: 'detached' });

/** A dialog's or a sheet's control comes last in the page, and so wins over one behind it. */
export const control = (
  page: Page | Locator,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) => page.getByRole(role, { name }).last();
export const tap = (...target: Parameters<typeof control>) => control(...target).click();
export const fill = (page: Page | Locator, label: string | RegExp, value: string) =>
  page.getByLabel(label).and(page.locator('input, textarea')).filter({ visible: true }).last().fill(value);

/** The screens whose code has been fetched. */
export const loadedScreens = (page: Page) =>
  page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .flatMap(({ name }) => /(\w+)Screen-\w+\.js$/.exec(name)?.[1] ?? []),
  );

/** A sign-in as the web app keeps it in local storage. */
export const storedSignIn = ({ user, ...tokens }: Record<string, unknown>) => [
  { name: 'dodam.secret.tokens', value: JSON.stringify(tokens) },
  { name: 'dodam.data.user', value: JSON.stringify(user) },
];

/** A demo and a browser for the tests of one file. A test fails if its pages log an error. */
export function useDemo(...flags: string[]) {
  let browser: Browser;
  let server: Awaited<ReturnType<typeof startDemo>>;
  const errors: string[] = [];

  /** A phone of its own, signed in as `person` unless that is left out. */
  async function open(person?: Person, { language = 'en', path = '/', ...options }: Opening = {}) {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: language === 'ko' ? 'ko-KR' : 'en-US',
      // Far from Korea, so that a date in the phone's own zone shows up as a fault.
      timezoneId: 'America/Los_Angeles',
      storageState: person && {
        cookies: [],
        origins: [{ origin: server.origin, localStorage: storedSignIn(await person.session()) }],
      },
      ...options,
    });
    context.setDefaultTimeout(30_000);
    const page = await context.newPage();
    page.on('pageerror', (error) => errors.push(String(error.stack)));
    page.on('console', (message) => {
      if (message.type() === 'error' && !EXPECTED.test(message.text())) errors.push(message.text());
    });
    await visit(page, path);
    return page;
  }

  /** Loads the app afresh at a link, as a restart does. */
  const visit = (page: Page, path: string) => page.goto(`${server.origin}/app${path}`);

  /** Offline as a phone is: the app itself still loads, and no call gets through. Gives what reconnects it. */
  async function cutApi(page: Page) {
    const isApi = (url: URL) => url.origin === server.origin && !url.pathname.startsWith('/app');
    await page.route(isApi, (route) => route.abort());
    return () => page.unroute(isApi);
  }

  const phones = { open, visit, cutApi };
  const demo = phones as typeof phones & { origin: string } & ReturnType<typeof apiAt>;

  beforeAll(async () => {
    const data = await seededData(inject('demos'), flags);
    [server, browser] = await Promise.all([startDemo(['--data', data, ...flags]), launchChromium()]);
    Object.assign(demo, { origin: server.origin }, apiAt(server.origin));
  });

  afterEach(async ({ task }) => {
    for (const [index, context] of browser.contexts().entries()) {
      const [page] = context.pages();
      if (page && task.result?.state === 'fail')
        await shoot(page, `failed-${task.name.replace(/\W+/g, '-').slice(0, 60)}-${index}`);
      await context.close();
    }
    expect(errors.splice(0)).toEqual([]);
  });

  afterAll(() => Promise.all([browser?.close(), server?.stop()]));
  return demo;
}
