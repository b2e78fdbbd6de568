import { PICTURE_WIDTHS } from '@dodam/domain/rules/account/uploads';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { idleChanges } from '../bench/app/inPage.mjs';
import { control, loadedScreens, see, tap, text, useDemo } from './support/app';

const demo = useDemo();
const sampleParent = () => demo.signIn('parent@example.com');
const BOTTLES = /Ends in.*Anti-colic bottle set/;

/** From now on no call is ever answered, nor does it fail. Gives the paths that are asked for. */
async function holdCalls(page: Page) {
  const asked: string[] = [];
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => void asked.push(new URL(route.request().url()).pathname),
  );
  return asked;
}

test('Shop home asks for all of it in one round', async () => {
  const [parent, answered] = [await sampleParent(), new Set<string>()];
  // A file of the build, so that the app has not run yet and has nothing cached.
  const [free, held] = await Promise.all([1, 2].map(() => demo.open(parent, { path: '/metadata.json' })));
  free.on('request', (call) => call.resourceType() === 'xhr' && answered.add(new URL(call.url()).pathname));
  await demo.visit(free, '/');
  await control(free, BOTTLES).waitFor();
  await see(free, 'Made for children of 14 months');
  await free.waitForLoadState('networkidle');
  expect([...answered]).toEqual(expect.arrayContaining(['/products', '/deals/active', '/me/shelves']));

  // A call that waits for another's answer is never made here.
  const asked = await holdCalls(held);
  await demo.visit(held, '/');
  await expect.poll(() => new Set(asked)).toEqual(answered);
});

test('scripts are sent packed, in a form that the browser accepts', async () => {
  const page = await (await fetch(`${demo.origin}/app/`)).text();
  const script = demo.origin + /src="([^"]*index-\w+\.js)"/.exec(page)![1];
  const get = (encoding: string) => fetch(script, { headers: { 'accept-encoding': encoding } });
  const [plain, gzip, best] = await Promise.all(['identity', 'gzip', 'br, gzip'].map(get));
  expect([plain, gzip].map(({ headers }) => headers.get('content-encoding'))).toEqual([null, 'gzip']);
  // A quick build is not packed ahead.
  const isPacked = (await fetch(`${script}.br`, { method: 'HEAD' })).ok;
  expect(best.headers.get('content-encoding')).toBe(isPacked ? 'br' : 'gzip');
  expect(new Set(await Promise.all([plain, gzip, best].map((answer) => answer.text()))).size).toBe(1);
});

test('only the code of the next step is loaded ahead', async () => {
  const page = await demo.open(await sampleParent());
  await expect.poll(() => loadedScreens(page)).toEqual(['Product']);
  await tap(page, BOTTLES);
  await expect.poll(async () => (await loadedScreens(page)).sort()).toEqual(['Cart', 'Checkout', 'Product']);
});

test('a repeat launch draws Shop home, and a tapped product, before any answer arrives', async () => {
  const page = await demo.open(await sampleParent());
  const saved = () => page.evaluate(() => localStorage.getItem('dodam.data.REACT_QUERY_OFFLINE_CACHE') ?? '');
  for (const path of ['/products', '/categories', '/deals/active', '/me/shelves'])
    await expect.poll(saved).toContain(`["${path}"`);

  const asked = await holdCalls(page);
  await page.reload({ waitUntil: 'commit' });
  await control(page, BOTTLES).waitFor();
  await see(page, 'Made for children of 14 months');
  await control(page, 'Feeding', 'radio').waitFor();
  await expect.poll(() => asked).toContain('/products');
  expect(await page.getByRole('progressbar', { name: 'Loading' }).count()).toBe(0);

  await tap(page, BOTTLES);
  await see(page, 'Why we picked it');
  await see(page, 'Shipping ₩3,000, free from ₩30,000');
  expect(await control(page, '300 ml · Sold out', 'radio').isDisabled()).toBe(true);
  // A call that had timed out would have said so.
  expect(await text(page, "You're offline").count()).toBe(0);
});

test.each([1, 2])('pictures come in the width shown, at %i pixels a point', async (deviceScaleFactor) => {
  const page = await demo.open(await sampleParent(), { deviceScaleFactor });
  async function checkPictures() {
    const pictures = page.locator('img[src*="/pictures/"]').filter({ visible: true });
    await pictures.first().waitFor();
    const shown = await pictures.evaluateAll((images: HTMLImageElement[]) =>
      images.map(({ src, clientWidth }) => ({ src, pixels: clientWidth * devicePixelRatio })),
    );
    for (const { src, pixels } of shown) {
      const [sent, full] = await Promise.all(
        [src, src.split('?')[0]].map(async (url) => sharp(await (await fetch(url)).arrayBuffer()).metadata()),
      );
      const smallestEnough = PICTURE_WIDTHS.find((width) => width >= pixels)!;
      expect({ pixels, width: sent.width }).toEqual({ pixels, width: Math.min(smallestEnough, full.width) });
    }
  }
  await control(page, BOTTLES).waitFor();
  await see(page, 'Made for children of 14 months');
  await checkPictures();
  await tap(page, BOTTLES);
  await see(page, 'Why we picked it');
  await checkPictures();
  await demo.visit(page, '/orders');
  await checkPictures();
});

test('while nobody touches Shop home, only its countdowns are redrawn', async () => {
  const page = await demo.open(await sampleParent());
  await control(page, BOTTLES).waitFor();
  // Pictures are still arriving at first. Anything that ticks would show in every period.
  await expect
    .poll(() => page.evaluate(idleChanges))
    .toEqual({ countdowns: expect.toSatisfy((n) => n > 0), others: [] });
});

test('a list of 1,000 keeps a bounded number of products mounted, down to its end', async () => {
  const rows = Array.from({ length: 1000 }, (_, n) => `F${n},Filler ${n},feeding,${100 + n},5`);
  const sheet = new FormData();
  sheet.append('file', new Blob([['sku,title,category,price,stock', ...rows].join('\n')]), 'fillers.csv');
  await (await demo.operator()).post('/admin/products/import', sheet);

  const page = await demo.open(await demo.member(), { path: '/products' });
  await tap(page, 'Newest');
  await tap(page, 'Lowest price', 'radio');
  await see(page, 'Filler 0', true);
  /** Scrolls by a screen, and gives the products that were mounted. */
  const scrollOn = () =>
    page.evaluate(() => {
      const titles = [...document.querySelectorAll('[dir=auto]')].filter((node) =>
        /^Filler/.test(node.textContent),
      );
      let list = titles[0];
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      list.scrollTop += list.clientHeight;
      return titles.map((title) => title.textContent);
    });
  const seen = new Set<string>();
  let most = 0;
  while (!seen.has('Filler 999')) {
    const mounted = await scrollOn();
    mounted.forEach((title) => seen.add(title));
    most = Math.max(most, mounted.length);
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
  }
  // Rows that fly past are not always drawn.
  expect(seen.size).toBeGreaterThan(500);
  expect(most).toBeLessThan(60);
});
