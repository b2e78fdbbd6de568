import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { DAY } from '@dodam/domain/rules/time';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { shoot, useDemo } from './app';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
const routeFolder = new URL('../../frontend/navigation/routes/', import.meta.url);

/** Read from the app's own route files, so that a new screen is swept without being listed here. */
const screenPaths = () =>
  readdirSync(routeFolder).flatMap((file) =>
    [...readFileSync(new URL(file, routeFolder), 'utf8').matchAll(/path: '([^']+)'/g)].map(
      ([, path]) => path,
    ),
  );

/** Runs in the page, after `AXE`. Describing every node that passes would take longer than checking it. */
async function accessFaults(tags: string[]) {
  const options = { runOnly: { type: 'tag', values: tags }, resultTypes: ['violations'] };
  const { violations } = await (globalThis as any).axe.run({ exclude: ['iframe'] }, options);
  return violations.map(({ id, nodes }) => `${id} ${nodes[0].html.slice(0, 160)}`);
}

/** Runs in the page: what sticks out sideways, and controls too small for a thumb. */
function layoutFaults() {
  const scrollsSideways = (node: Element | null): boolean =>
    !!node &&
    (node.matches('[aria-roledescription=carousel]') ||
      (/auto|scroll/.test(getComputedStyle(node).overflowX) &&
        getComputedStyle(node).overflowY === 'hidden') ||
      scrollsSideways(node.parentElement));
  const name = (node: Element) => node.getAttribute('aria-label') ?? node.textContent?.slice(0, 40);
  return [
    ...document.querySelectorAll(
      '[dir=auto], [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], input, select',
    ),
  ].flatMap((node) => {
    const { left, right, width, height } = node.getBoundingClientRect();
    if (width === 0 || node.closest('[aria-hidden=true]')) return [];
    if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(node)) return `overflows: ${name(node)}`;
    // Seven days or eight weeks share one row, so on a narrow phone only their height can be 44.
    return node.matches('[role]:not([dir])') && (height < 43.5 || width < 30)
      ? `small target: ${name(node)}`
      : [];
  });
}

async function inspect(page: Page, name: string): Promise<string[]> {
  const faults: string[] = [];
  await page.getByRole('heading').or(page.getByRole('button')).first().waitFor();
  await page.waitForLoadState('networkidle');
  await page
    .getByRole('progressbar', { name: /^(Loading|불러오는 중)$/ })
    .first()
    .waitFor({ state: 'detached' });
  if (await page.getByRole('button', { name: /^(Try again|다시 시도)$/ }).count())
    faults.push('did not load');
  await page.evaluate(AXE);
  for (const width of [390, 320]) {
    await page.setViewportSize({ width, height: 844 });
    faults.push(...(await page.evaluate(accessFaults, WCAG_AA)).map((fault) => `${width}: ${fault}`));
    faults.push(...(await page.evaluate(layoutFaults)).map((fault) => `${width}: ${fault}`));
    if (width === 390) await shoot(page, `sweep-${name}`);
  }
  return faults.map((fault) => `${name} ${fault}`);
}

/** Opens every screen with the demo's data, at two widths. */
export function sweepIn(language: 'en' | 'ko') {
  const demo = useDemo();

  async function stage() {
    const [parent, caregiver, operator] = [
      await demo.signIn('parent@example.com'),
      await demo.signIn('caregiver@example.com'),
      await demo.operator(),
    ];
    const first = async (person, list: string) => (await person.get(list)).items[0];
    const [child, address, { product }] = [
      await first(parent, '/me/children'),
      await first(parent, '/me/addresses'),
      await first(parent, '/deals/active'),
    ];
    const day = new Date(+(await demo.now()) + 3 * DAY).toISOString().slice(0, 10);
    const times = { startAt: `${day}T18:00:00+09:00`, endAt: `${day}T21:00:00+09:00` };
    const booking = await parent.post('/bookings', {
      ...times,
      caregiverId: caregiver.id,
      childIds: [child.id],
      addressId: address.id,
      paymentMethod: 'test_approve',
    });
    await caregiver.post(`/bookings/${booking.id}/accept`);
    await caregiver.post(`/bookings/${booking.id}/messages`, { body: '목요일에 뵐게요.' });
    await parent.post('/cart/items', { productId: product.id, optionId: product.options[0]?.id, qty: 1 });
    await parent.put(`/me/saved-products/${product.id}`);
    await parent.put(`/me/saved-caregivers/${caregiver.id}`);
    const order = await first(parent, '/orders');
    await parent.post(`/orders/${order.id}/deliver`);
    const ids = {
      products: product.id,
      deals: product.deal.id,
      orders: order.id,
      bookings: booking.id,
      caregivers: caregiver.id,
      children: child.id,
      posts: (await first(parent, '/posts')).id,
      payouts: (await caregiver.get('/earnings')).payouts[0].id,
      policies: 'privacy',
    };
    return { parent, caregiver, operator, ids };
  }

  let staged: ReturnType<typeof stage> | undefined;
  const paths = ['', 'community', 'care', 'my', ...screenPaths()];
  const sideOf = (path: string) =>
    /^admin/.test(path) ? 'operator' : /^(caregiver(\/|$)|earnings)/.test(path) ? 'caregiver' : 'parent';

  test.each(['parent', 'caregiver', 'operator'] as const)(
    `the %s’s screens, in ${language}`,
    { timeout: 900_000 },
    async (side) => {
      const { ids, ...people } = await (staged ??= stage());
      const page = await demo.open(people[side], { language });
      const faults: string[] = [];
      for (const path of paths.filter((one) => sideOf(one) === side)) {
        await demo.visit(page, `/${path.replace(/(\w+)\/:\w+/, (_, kind) => `${kind}/${ids[kind]}`)}`);
        faults.push(...(await inspect(page, `${language}-${path.replace(/\W+/g, '-') || 'shop'}`)));
      }
      expect(faults).toEqual([]);
    },
  );

  test(`sign-in and setup, in ${language}`, async () => {
    expect(await inspect(await demo.open(undefined, { language }), `${language}-sign-in`)).toEqual([]);
    expect(await inspect(await demo.open(await demo.signIn(), { language }), `${language}-setup`)).toEqual(
      [],
    );
  });
}
