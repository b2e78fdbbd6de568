import { HOUR } from '@dodam/domain/rules/time';
import { expect, test } from 'vitest';
import { control, fill, gone, loadedScreens, see, tap, text, useDemo } from './support/app';
import { approvedCaregiver, requestFor } from './support/caregivers';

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
  await expect.poll(() => loadedScreens(page)).toContain('PostEditor');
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

test('a saved booking does not say that nobody came, while the news of the start is on its way', async () => {
  const caregiver = await approvedCaregiver(demo, 'Narae');
  const { parent, booking } = await requestFor(demo, caregiver);
  const path = `/bookings/${booking.id}`;
  await caregiver.post(`${path}/accept`, {});
  const page = await demo.open(parent, { path });
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain(`/bookings/{id}`);
  await page.goto('about:blank');
  await demo.moveClock(booking.startAt);
  await caregiver.post(`${path}/start`, {});
  await demo.advanceClock(HOUR);

  let answer;
  const slow = new Promise((resolve) => (answer = resolve));
  await page.route(demo.origin + path, (route) => slow.then(() => route.continue()));
  await demo.visit(page, path);
  await see(page, 'Narae is booked');
  await gone(page, 'The session can be started from');
  await gone(page, 'full refund');
  expect(await text(page, /never started|Report a no-show/).count()).toBe(0);
  answer();
  await see(page, 'Narae is with Haru');
});
