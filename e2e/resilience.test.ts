import { expect, test } from 'vitest';
import { control, fill, gone, see, tap, text, useDemo } from './support/app';

const demo = useDemo();

test('a screen that crashes offers a retry, and the other tabs still work', async () => {
  const page = await demo.open(await demo.member());
  // React reports the crash that it caught.
  page.removeAllListeners('console');
  await page.route('**/posts?*', (route) => route.fulfill({ json: { items: [{ id: 'broken' }] } }));
  await tap(page, 'Community', 'tab');
  await see(page, 'This screen ran into a problem');
  await tap(page, 'My', 'tab');
  await control(page, 'Orders').waitFor();

  await page.unrouteAll();
  await tap(page, 'Community', 'tab');
  await tap(page, 'Try again');
  await control(page, /^Write/).waitFor();
  await gone(page, 'This screen ran into a problem');
});

test('offline, a screen that the browser never fetched waits for the connection', async () => {
  const page = await demo.open(await demo.member());
  await see(page, /Ends in/);
  await page.context().setOffline(true);
  await tap(page, 'My', 'tab');
  await see(page, 'This will load as soon as you reconnect.');
  expect(await text(page, 'ran into a problem').count()).toBe(0);
  await page.context().setOffline(false);
  await control(page, 'Orders').waitFor();
});

test('a draft can be begun after the connection is lost in the feed', async () => {
  const page = await demo.open(await demo.member(), { path: '/community' });
  await control(page, /^Write/).waitFor();
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await tap(page, /^Write/);
  await fill(page, 'Title', 'What goes in the bag?');
  await see(page, 'Draft saved');
});

test('a picture that failed offline is fetched on reconnecting', async () => {
  const page = await demo.open(await demo.member());
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain('/deals/active');
  const reconnect = await demo.cutApi(page);
  await page.reload();
  await see(page, "You're offline.");
  const pictures = page
    .getByRole('button', { name: /Ends in/ })
    .first()
    .locator('img');
  await expect.poll(() => pictures.count()).toBe(0);
  await reconnect();
  await expect
    .poll(() => pictures.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});
