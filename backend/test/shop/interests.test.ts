import { HOUR, MINUTE } from '@dodam/domain/rules/time';
import { sql } from 'drizzle-orm';
import { afterEach, expect, test } from 'vitest';
import { updateReview } from '../../src/repository/shop/reviews';
import { useApp } from '../support/app';
import { codeOf, line, useShop } from './support';

const app = useApp();
const shop = useShop(app);
afterEach(() => app.expectCleanBooks());

const standing = (member, { id }) => member.ok.get(`/me/products/${id}`);

test('only someone to whom it was delivered reviews a product, and once', async () => {
  const [product, buyer, reader] = [
    await shop.product(),
    await app.member({ stage: 'newborn' }),
    await app.member(),
  ];
  const path = `/products/${product.id}/review`;
  const rating = async () => {
    const { ratingAvg, ratingCount } = await shop.admin('get', `/products/${product.id}`);
    return [ratingAvg, ratingCount];
  };
  await shop.paid(buyer, [line(product)]);
  expect(codeOf(await buyer.put(path, { rating: 5 }))).toBe('invalid_state');
  const order = await shop.delivered(buyer, [line(product)]);
  const photo = await buyer.upload('product_review');
  await buyer.ok.put(path, { rating: 5 });
  const review = await buyer.ok.put(path, { rating: 3, text: '보통', photos: [photo] });
  expect((await reader.ok.get(`${path}s`)).items).toMatchObject([
    { rating: 3, author: { nickname: '하루맘', stage: 'newborn' } },
  ]);
  expect([await rating(), (await reader.get(photo)).status]).toEqual([[3, 1], 200]);
  expect((await buyer.ok.get(`/orders/${order.id}`)).lines[0].reviewed).toBe(true);
  expect(await standing(buyer, product)).toMatchObject({ canReview: true, review });

  await app.db.commit(updateReview(review.id, { hidden: true }));
  expect([await rating(), (await reader.get(photo)).status]).toEqual([[0, 0], 404]);
  await buyer.ok.delete(path);
  await buyer.ok.put(path, { rating: 1 });
  expect((await reader.ok.get(`${path}s`)).items).toEqual([]);

  await shop.delivered(reader, [line(product)]);
  await reader.ok.put(path, { rating: 4 });
  await reader.ok.delete(path);
  expect(await rating()).toEqual([0, 0]);
});

test('"bought by" counts other nearby families once each, from five up', async () => {
  const [product, viewer] = [await shop.product(), await app.member()];
  const [NEXT_DOOR, GANGNAM] = ['1144070000', '1168064000'];
  const buyers = await Promise.all(
    [{}, {}, {}, { neighborhoodId: NEXT_DOOR }, { neighborhoodId: GANGNAM }].map(app.member),
  );
  for (const buyer of [...buyers, buyers[0], viewer]) await shop.paid(buyer, [line(product)]);
  const fifth = await app.member();
  const nearby = async () => (await standing(viewer, product)).nearbyFamilies;
  expect(await nearby()).toBeNull();
  const { id } = await shop.paid(fifth, [line(product)]);
  expect(await nearby()).toBe(5);
  await fifth.ok.post(`/orders/${id}/cancel`);
  expect(await nearby()).toBeNull();
});

test('saved products are listed once each, latest first', async () => {
  const [first, second, member] = [await shop.product(), await shop.product(), await app.member()];
  for (const { id } of [second, first, second]) {
    await member.ok.put(`/me/saved-products/${id}`);
    app.clock.advance(1);
  }
  const page = await member.ok.get('/me/saved-products?limit=1');
  const rest = await member.ok.get(`/me/saved-products?cursor=${page.nextCursor}`);
  expect([...page.items, ...rest.items].map(({ id }) => id)).toEqual([first.id, second.id]);
  await member.ok.delete(`/me/saved-products/${first.id}`);
  expect([(await standing(member, first)).saved, (await standing(member, second)).saved]).toEqual([
    false,
    true,
  ]);
});

test('a restock alert fires once, for the option that was asked for', async () => {
  const product = await shop.product({ options: ['S', 'M'].map((label) => ({ label, stock: 0 })) });
  const [small, medium] = product.options;
  const members = await Promise.all([{}, {}, {}].map(app.member));
  const [any, picky, bored] = members;
  const path = `/products/${product.id}/restock-alert`;
  for (const member of [any, bored]) await member.ok.put(path);
  await bored.ok.delete(path);
  await picky.ok.put(`${path}?optionId=${medium.id}`);
  expect((await standing(picky, product)).restockAlerts).toEqual([medium.id]);
  expect((await picky.ok.post('/cart/items', line(product, 1, 1))).lines).toMatchObject([
    { problem: 'out_of_stock', restockAlert: true },
  ]);

  async function toldAfter(smallChange: number, mediumChange: number) {
    await shop.admin('patch', `/products/${product.id}`, {
      options: [
        { id: small.id, stockChange: smallChange },
        { id: medium.id, stockChange: mediumChange },
      ],
    });
    await shop.later(MINUTE);
    return (await Promise.all(members.map(shop.inbox))).map((entries) => entries.length);
  }
  expect([await toldAfter(0, 0), await toldAfter(1, 0), await toldAfter(0, 1)]).toEqual([
    [0, 0, 0],
    [1, 0, 0],
    [1, 1, 0],
  ]);
});

test('an alert fires whichever way the goods come back', async () => {
  const edit = (product, changes) => shop.admin('patch', `/products/${product.id}`, changes);
  async function toldAfter(product, ...steps) {
    const member = await app.member();
    await member.ok.put(`/products/${product.id}/restock-alert`);
    const told = [];
    for (const step of [() => undefined, ...steps]) {
      await step();
      await shop.later(MINUTE);
      told.push((await shop.inbox(member)).length);
    }
    return told;
  }

  const restockedMeanwhile = await shop.product({ stock: 1 });
  await shop.later(MINUTE);
  expect(await toldAfter(restockedMeanwhile)).toEqual([1]);

  const [last, buyer] = [await shop.product({ stock: 1 }), await app.member()];
  const order = await shop.paid(buyer, [line(last)]);
  expect(await toldAfter(last, () => buyer.ok.post(`/orders/${order.id}/cancel`))).toEqual([0, 1]);

  const sized = await shop.product({ options: [{ label: 'S', stock: 0 }] });
  const options = [{ id: sized.options[0].id }, { label: 'M', stock: 1 }];
  expect(await toldAfter(sized, () => edit(sized, { options }))).toEqual([0, 1]);

  const paused = await shop.product({ stock: 0 });
  const steps = [() => edit(paused, { active: false, stockChange: 1 }), () => edit(paused, { active: true })];
  expect(await toldAfter(paused, ...steps)).toEqual([0, 0, 1]);
});

test('more alerts than one batch holds all fire', async () => {
  const { id } = await shop.product({ stock: 0 });
  await app.db.rows(sql`
    with crowd as (
      insert into users (id, auth_id, role, created_at)
      select gen_random_uuid(), 'waiting' || n || '@example.com', 'parent', now() from generate_series(1, 600) n returning id)
    insert into restock_alerts select id, ${id}::uuid, ${id}::uuid from crowd`);
  await shop.later(MINUTE);
  await shop.admin('patch', `/products/${id}`, { stockChange: 1 });
  await shop.later(MINUTE);
  expect(await app.db.rows(sql`select from inbox where link = ${`/products/${id}`}`)).toHaveLength(600);
  expect(await app.db.rows(sql`select from restock_checks`)).toEqual([]);
});

test('a reminder comes when its deal starts, and not for one that is already over', async () => {
  const [product, member] = [await shop.product(), await app.member()];
  const deals = [];
  for (const hours of [1, 3, 5]) {
    deals.push(
      await shop.dealOn(product, { startsAt: shop.inHours(hours), endsAt: shop.inHours(hours + 1) }),
    );
    await member.ok.put(`/deals/${deals.at(-1).id}/reminder`);
  }
  expect((await member.ok.delete(`/deals/${deals[2].id}/reminder`)).dealIds).toHaveLength(2);
  await shop.later(HOUR - 1);
  expect(await shop.inbox(member)).toEqual([]);
  await shop.later(1);
  await shop.later(4 * HOUR);
  expect(await shop.inbox(member)).toMatchObject([{ kind: 'deal', link: `/products/${product.id}` }]);
  expect((await member.ok.get('/me/deal-reminders')).dealIds).toEqual([]);
});
