import { gunzipSync } from 'node:zlib';
import { HOUR } from '@dodam/domain/rules/time';
import { afterEach, describe, expect, test } from 'vitest';
import { useApp } from '../support/app';
import { codeOf, line, useShop } from './support';

const app = useApp();
const shop = useShop(app);
afterEach(() => app.expectCleanBooks());

/** Follows the cursor, two at a time. */
async function titles(query: Record<string, unknown>) {
  const found: string[] = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await app.guest.ok.get(`/products?${new URLSearchParams({ ...query, limit: '2', cursor })}`);
    found.push(...page.items.map(({ title }) => title));
    cursor = page.nextCursor;
  }
  return found;
}

const view = ({ id }) => app.guest.ok.get(`/products/${id}`);

describe('finding', () => {
  test('browsing shows what is curated and active, and search all that is active', async () => {
    await shop.product({ title: 'kite picked', category: 'kites' });
    await shop.product({ title: 'kite plain', category: 'kites', curated: false });
    await shop.product({ title: 'kite retired', category: 'retired', active: false });
    await shop.product({ category: 'play' });
    expect(await titles({ category: 'kites' })).toEqual(['kite picked']);
    expect(await titles({ q: 'KITE' })).toEqual(['kite plain', 'kite picked']);
    expect((await app.guest.ok.get('/categories')).items).toEqual(['play', 'kites']);
    expect((await shop.admin('get', '/products?q=kite')).items).toHaveLength(3);
  });

  test('search takes any part of a title literally, in either language', async () => {
    for (const title of ['산양분유 스틱', '수분 유지 로션', '달걀 과자', '100% 순면', 'a_b\\c'])
      await shop.product({ title });
    await shop.product({ title: '곰 인형', titleEn: 'Cotton Bear' });
    const expected = {
      분유: ['산양분유 스틱'],
      ['분유'.normalize('NFD')]: ['산양분유 스틱'],
      '산양 분유': ['산양분유 스틱'],
      곰: ['곰 인형'],
      계란: ['달걀 과자'],
      '계란 과자': ['달걀 과자'],
      'on bea': ['곰 인형'],
      '%': ['100% 순면'],
      _: ['a_b\\c'],
      'b\\': ['a_b\\c'],
      "'; --": [],
    };
    for (const [q, found] of Object.entries(expected)) expect(await titles({ q }), q).toEqual(found);
  });

  test.each(['q', 'qz', 'qzx', 'qzxw', '퀴', '퀴즈'])(
    'a search for %s obeys the filters and the cursor',
    async (q) => {
      const add = (name, fields = {}) =>
        shop.product({ title: `퀴즈 ${name}`, titleEn: 'qzxw', category: `for ${q}`, ...fields });
      for (const name of 'abc') await add(name);
      await add('off sale', { active: false });
      await add('elsewhere', { category: 'other' });
      expect(await titles({ q, category: `for ${q}` })).toEqual(['퀴즈 c', '퀴즈 b', '퀴즈 a']);
    },
  );

  test("filters and sorts by today's price, across pages", async () => {
    const category = 'sorted';
    const add = (title, price, fields = {}) => shop.product({ title, price, category, ...fields });
    await add('a', 10_000, { ageMinMonths: 0, ageMaxMonths: 6 });
    await shop.dealOn(await add('b', 50_000, { ageMinMonths: 6 }), { dealPrice: 15_000 });
    await add('c', 20_000, { stock: 0 });
    await add('d', 20_000, { fromPregnancyWeek: 20 });
    await shop.dealOn(await add('e', 30_000), { dealPrice: 5000 });
    const list = async (query) => (await titles({ category, ...query })).join('');
    expect(await list({ sort: 'price_low' })).toBe('eabcd');
    expect(await list({ sort: 'price_high' })).toBe('dcbae');
    expect([await list({ sort: 'rating' }), await list({ sort: 'reviews' })]).toEqual(['edcba', 'edcba']);
    expect(await list({ minPrice: 10_000, maxPrice: 15_000 })).toBe('ba');
    expect(await list({ inStock: true })).toBe('edba');
    expect([await list({ ageMonths: 6 }), await list({ ageMonths: 7 })]).toEqual(['ba', 'b']);
    expect([await list({ pregnancyWeek: 19 }), await list({ pregnancyWeek: 20 })]).toEqual(['', 'd']);
  });

  test('each child with a date has a shelf, which says why', async () => {
    const parent = await app.member();
    const kit = await shop.product({ fromPregnancyWeek: 1 });
    for (const child of [{ name: '하루', birthDate: '2025-11-01' }, { dueDate: '2027-09-01' }, {}])
      await parent.ok.post('/me/children', child);
    expect((await parent.ok.get('/me/shelves')).items).toMatchObject([
      { childName: '하루', reason: { kind: 'age', months: 14 }, products: [{ title: 'b' }] },
      { reason: { kind: 'pregnancy', week: 6 }, products: [{ id: kit.id }] },
    ]);
  });

  test("a child's shelf leaves out what that child is allergic to", async () => {
    const parent = await app.member();
    await shop.product({ title: 'egg biscuit', ageMinMonths: 60, allergens: ['egg'] });
    const add = () => parent.ok.post('/me/children', { birthDate: '2021-01-01' });
    const [allergic, sibling] = [await add(), await add()];
    await parent.ok.put(`/me/children/${allergic.id}/care-card`, {
      allergens: ['egg'],
      acceptHealthNotes: true,
    });
    app.clock.advance(1000);
    const { items } = await parent.ok.get('/me/shelves');
    const offered = items.filter(({ products }) => products.some(({ title }) => title === 'egg biscuit'));
    expect(offered).toMatchObject([{ childId: sibling.id }]);
  });
});

describe('a cached answer', () => {
  test("lasts a second, and not past an operator's edit", async () => {
    const product = await shop.product();
    await view(product);
    await shop.paid(await app.member(), [line(product)]);
    expect((await view(product)).stock).toBe(20);
    app.clock.advance(1000);
    expect((await view(product)).stock).toBe(19);
    await shop.admin('patch', `/products/${product.id}`, { title: 'new' });
    expect((await view(product)).title).toBe('new');
  });

  test("never crosses a deal's start or end", async () => {
    const product = await shop.product();
    const { id } = await shop.dealOn(product, { startsAt: shop.inHours(1), endsAt: shop.inHours(2) });
    const seen = async (after: number) => {
      app.clock.advance(after);
      const listed = async (path) => (await app.guest.ok.get(path)).items.some((deal) => deal.id === id);
      return [
        (await view(product)).deal?.id === id,
        await listed('/deals/active'),
        await listed('/deals/upcoming'),
      ];
    };
    expect(await seen(HOUR - 1)).toEqual([false, false, true]);
    expect(await seen(1)).toEqual([true, true, false]);
    expect(await seen(HOUR - 1)).toEqual([true, true, false]);
    expect(await seen(1)).toEqual([false, false, false]);
  });
});

describe('editing', () => {
  const change = async ({ id }, body) => (await shop.operator()).patch(`/admin/products/${id}`, body);

  test('saving the whole form never writes back an old stock figure', async () => {
    const buyer = await app.member();
    for (const options of [[], [{ label: 'S', extraPrice: 0, stock: 20 }]]) {
      const opened = await shop.product({ options });
      await shop.order(buyer, [line(opened, 6, options.length ? 0 : undefined)]);
      expect((await change(opened, { ...opened, title: 'fixed' })).body).toMatchObject({
        title: 'fixed',
        stock: 14,
      });
    }
  });

  test('stock moves by differences, within bounds and option by option', async () => {
    const product = await shop.product();
    expect((await change(product, { stockChange: -5 })).body.stock).toBe(15);
    expect(codeOf(await change(product, { stockChange: -16 }))).toBe('invalid_input');
    const { body } = await change(product, { options: [{ label: 'S', stock: 3 }] });
    const [{ id }] = body.options;
    expect([body.stock, codeOf(await change(product, { stockChange: 1 }))]).toEqual([3, 'invalid_input']);
    const { body: grown } = await change(product, {
      options: [
        { label: 'XS', stock: 1 },
        { id, stockChange: 2 },
      ],
    });
    expect(grown.options).toMatchObject([
      { label: 'XS', stock: 1 },
      { label: 'S', stock: 5 },
    ]);
    for (const options of [[{ id }, { label: 'S' }], [{ id }, { id }], [{ id: product.id }], [{}]]) {
      expect(codeOf(await change(product, { options }))).toBe('invalid_input');
    }
    expect((await change(product, { options: [], stockChange: 4 })).body).toMatchObject({
      options: [],
      stock: 4,
    });
  });

  test('keeps a SKU unique and as typed, ages in order, and pictures to our own', async () => {
    const picture = await (await shop.operator()).upload('product');
    const first = await shop.product({ sku: '00101', images: [picture], allergens: [] });
    const second = await shop.product({ sku: '', ageMinMonths: 6 });
    expect([first.sku, first.allergens, second.sku, second.allergens]).toEqual(['00101', [], null, null]);
    for (const body of [{ sku: '00101' }, { ageMaxMonths: 5 }, { images: ['https://example.com/a.jpg'] }]) {
      expect(codeOf(await change(second, body))).toBe('invalid_input');
    }
    expect((await change(first, { images: [picture], allergens: ['egg'] })).body).toMatchObject({
      images: [picture],
      allergens: ['egg'],
    });
  });

  test('a deal is below the list price, overlaps no other, and keeps its terms once started', async () => {
    const [product, operator] = [await shop.product(), await shop.operator()];
    const live = await shop.dealOn(product);
    const next = await shop.dealOn(product, { startsAt: live.endsAt, endsAt: shop.inHours(5) });
    const edit = async ({ id }, body) => codeOf(await operator.patch(`/admin/deals/${id}`, body));
    expect(codeOf(await operator.post('/admin/deals', live))).toBe('invalid_input');
    expect(codeOf(await change(product, { price: 19_000 }))).toBe('invalid_input');
    expect(await edit(next, { dealPrice: 25_000 })).toBe('invalid_input');
    expect(await edit(next, { endsAt: next.startsAt })).toBe('invalid_input');
    expect(await edit(next, { dealPrice: 24_999 })).toBe(200);
    expect(await edit(live, { perUserLimit: 1 })).toBe('invalid_state');
    expect(await edit(live, { ...live, endsAt: shop.inHours(1) })).toBe(200);
    expect((await shop.admin('get', `/deals?productId=${product.id}`)).items).toHaveLength(2);
    for (const { id } of [live, next]) await shop.admin('delete', `/deals/${id}`);
    expect(await view(product)).toMatchObject({ deal: null, nextDeal: null });
  });
});

test('a cached answer is gzipped only for those who take that', async () => {
  const { id } = await shop.product({ description: '순면 '.repeat(500) });
  const ask = (encoding?: string) =>
    app.server.inject({ url: `/products/${id}`, headers: encoding ? { 'accept-encoding': encoding } : {} });
  const zipped = await ask('br, gzip');
  expect(zipped.headers['content-encoding']).toBe('gzip');
  for (const plain of [await ask(), await ask('identity')]) {
    expect(plain.headers['content-encoding']).toBeUndefined();
    expect(plain.json().id).toBe(id);
    expect(gunzipSync(zipped.rawPayload).toString()).toBe(plain.body);
  }
});
