// Draws the README's picture from the demo, as the sample parent.
import { addDays, koreanDate, koreanInstant } from '@dodam/domain/rules/time';
import sharp from 'sharp';
import { launchChromium } from '../scripts/chromium.mjs';
import { apiAt } from './support/api';
import { storedSignIn } from './support/app';
import { startDemo } from './support/server';

const PICTURE = 'docs/screens.webp';
const viewport = { width: 390, height: 844 };
const GAP = 16;

async function stagePaths(api: ReturnType<typeof apiAt>) {
  const [parent, caregiver] = [
    await api.signIn('parent@example.com'),
    await api.signIn('caregiver@example.com'),
  ];
  const first = async (list: string) => (await parent.get(list)).items[0];
  const day = addDays(koreanDate(await api.now()), 3);
  const booking = await parent.post('/bookings', {
    caregiverId: caregiver.id,
    childIds: [(await first('/me/children')).id],
    addressId: (await first('/me/addresses')).id,
    paymentMethod: 'test_approve',
    startAt: koreanInstant(day, '18:00'),
    endAt: koreanInstant(day, '21:00'),
  });
  await caregiver.post(`/bookings/${booking.id}/accept`);
  const { productId } = await first('/deals/active');
  return { parent, paths: ['/', `/products/${productId}`, '/care', `/bookings/${booking.id}`, '/my'] };
}

const [{ origin, stop }, browser] = await Promise.all([startDemo(['--memory']), launchChromium()]);
try {
  const { parent, paths } = await stagePaths(apiAt(origin));
  const localStorage = storedSignIn(await parent.session());
  const page = await browser.newPage({
    viewport,
    locale: 'en-US',
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  const screens = [];
  for (const path of paths) {
    await page.goto(`${origin}/app${path}`, { waitUntil: 'networkidle', timeout: 120_000 });
    await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'detached' });
    screens.push(await page.screenshot({ animations: 'disabled' }));
  }
  await sharp(screens, { join: { across: screens.length, shim: GAP, background: '#efe9e4' } })
    .webp({ quality: 85 })
    .toFile(PICTURE);
  console.log(`Wrote ${PICTURE}.`);
} finally {
  await Promise.all([browser.close(), stop()]);
}
