import { DAY } from '@dodam/domain/rules/time';
import { beforeAll, expect, test } from 'vitest';
import { PARENT_CONTACT, samplePeople } from '../../src/seeder/people';
import { renewSampleDeals } from '../../src/seeder/shop/deals';
import { seedShop } from '../../src/seeder/shop/seed';
import { useApp } from '../support/app';

const app = useApp();
const seed = async () => seedShop(app.ctx, await samplePeople(app.ctx));
const items = async (path: string) => (await app.guest.ok.get(`${path}?limit=100`)).items;
beforeAll(seed);

test('the sample shop is illustrated, reviewed and passes the audit', async () => {
  const products = await items('/products');
  expect(products).toHaveLength(40);
  expect(products.every(({ images, titleEn }) => images.length > 0 && titleEn)).toBe(true);
  expect((await app.guest.get(`${products[0].images[0]}?w=400`)).headers['content-type']).toBe('image/webp');

  const [bottles] = await items('/deals/active');
  expect(bottles).toMatchObject({
    dealPrice: 19_000,
    perUserLimit: 2,
    product: { price: 25_000, ratingCount: 8 },
  });
  const parent = await app.signIn(PARENT_CONTACT);
  expect(await parent.ok.get(`/me/products/${bottles.productId}`)).toMatchObject({
    dealAllowance: 2,
    nearbyFamilies: 8,
  });
  expect((await parent.ok.get('/me/shelves')).items).toHaveLength(2);
  await app.expectCleanBooks();
});

test('the sample orders are of a household’s size, and seldom alike', async () => {
  const { items: orders } = await (await app.operator()).ok.get('/admin/orders?limit=100');
  const totals = orders.map(({ total }) => total).sort((a, b) => a - b);
  expect(Math.max(...orders.map(({ lines }) => lines.length))).toBeLessThanOrEqual(4);
  expect(totals[totals.length >> 1]).toBeLessThan(60_000);
  expect(new Set(totals).size).toBeGreaterThan(0.7 * orders.length);
  const toShip = orders.filter(({ status }) => status === 'paid').map(({ total }) => total);
  expect([toShip.length, new Set(toShip).size]).toEqual([8, 8]);
});

test('seeding again adds nothing', async () => {
  const before = await items('/products');
  await seed();
  app.clock.advance(1000);
  expect(await items('/products')).toEqual(before);
});

test('some deals are live and some are to come, wherever the clock moves', async () => {
  for (const days of [0, 1, 2, 400]) {
    app.clock.advance(days * DAY);
    await renewSampleDeals(app.ctx);
    expect((await items('/deals/active')).length).toBeGreaterThanOrEqual(7);
    expect(await items('/deals/upcoming')).toHaveLength(3);
  }
});
