import { MINUTE } from '@dodam/domain/rules/time';
import { afterEach, describe, expect, test } from 'vitest';
import { useApp } from '../support/app';
import { testCrowd } from './crowd.suite';
import { APPROVE, codeOf, line, PARCEL, QUIET, useShop } from './support';

const times = <Result>(count: number, call: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

describe('at once', () => {
  const app = useApp();
  const shop = useShop(app);
  afterEach(() => app.expectCleanBooks());

  test('ten people order the last three', async () => {
    const [product, buyers] = [await shop.product({ stock: 3 }), await times(10, () => app.member())];
    const answers = await Promise.all(
      buyers.map((buyer) => shop.order(buyer, [line(product)], { expectedTotal: 28_000 })),
    );
    expect(answers.map(codeOf).sort()).toEqual([...Array(3).fill(200), ...Array(7).fill('out_of_stock')]);
    expect(await shop.stockOf(product)).toBe(0);
  });

  test('people order the same goods in opposite orders', async () => {
    const [products, buyers] = [
      await times(3, () => shop.product({ stock: 12 })),
      await times(20, () => app.member()),
    ];
    const answers = await times(20, (index) =>
      shop.order(
        buyers[index],
        (index % 2 ? products : products.toReversed()).map((product) => line(product)),
      ),
    );
    expect(answers.map(codeOf).sort()).toEqual([...Array(12).fill(200), ...Array(8).fill('out_of_stock')]);
  });

  test('a tap repeated ten times adds ten, and orders, pays and cancels once', async () => {
    const [product, buyer] = [await shop.product(), await app.member()];
    await times(10, () => buyer.ok.post('/cart/items', line(product)));
    const ids = new Set((await times(10, () => shop.order(buyer))).map(({ body }) => body.id));
    expect([ids.size, await shop.stockOf(product)]).toEqual([1, 10]);
    const path = `/orders/${[...ids][0]}`;
    await times(10, () => buyer.ok.post(`${path}/pay`, APPROVE));
    await times(10, () => buyer.ok.post(`${path}/cancel`));
    expect((await buyer.ok.get(path)).refunds).toMatchObject([{ amount: 250_000, status: 'paid' }]);
    expect(await shop.stockOf(product)).toBe(20);
  });

  test('one key places one order, also when it comes again after the payment', async () => {
    const [product, buyer] = [await shop.product(), await app.member()];
    const body = { addressId: buyer.addressId, expectedTotal: 28_000, lines: [line(product)] };
    const place = async () => (await buyer.ok.post('/orders', body, { 'idempotency-key': 'k' })).id;
    const ids = await times(10, place);
    await buyer.ok.post(`/orders/${ids[0]}/pay`, APPROVE);
    expect([new Set([...ids, await place()]).size, await shop.stockOf(product)]).toEqual([1, 19]);
  });

  test('one key adds to the cart once, and keeps its first answer when the call would now end otherwise', async () => {
    const [product, buyer] = [await shop.product({ stock: 1 }), await app.member()];
    const send = (key: string, path: string, body) => buyer.post(path, body, { 'idempotency-key': key });
    const carts = await times(10, () => send('add', '/cart/items', line(product)));
    expect(carts.map(({ body }) => body)).toEqual(Array(10).fill(await buyer.ok.get('/cart')));
    expect(carts[0].body.lines).toMatchObject([{ qty: 1 }]);
    expect(codeOf(await send('add', '/cart/items', line(product, 2)))).toBe('idempotency_key_reused');

    const body = { addressId: buyer.addressId, expectedTotal: 28_000 };
    const rival = await app.member();
    const held = (await shop.order(rival, [line(product)])).body;
    expect(codeOf(await send('early', '/orders', body))).toBe('out_of_stock');
    await rival.ok.post(`/orders/${held.id}/cancel`);
    expect(codeOf(await send('early', '/orders', body))).toBe('out_of_stock');
    expect(await shop.stockOf(product)).toBe(1);

    const placed = (await send('order', '/orders', body)).body;
    await buyer.ok.post(`/orders/${placed.id}/pay`, APPROVE);
    expect((await send('order', '/orders', body)).body).toEqual(placed);
  });

  test("one person races their own checkouts against a deal's limit", async () => {
    const [product, buyer] = [await shop.product(), await app.member()];
    await shop.dealOn(product, { perUserLimit: 3 });
    await times(4, async () => {
      for (let round = 0; round < 6; round++) {
        const { body } = await shop.order(buyer, [line(product)]);
        if (body.id) await buyer.post(`/orders/${body.id}/pay`, APPROVE);
      }
    });
    expect(await shop.stockOf(product)).toBe(17);
  });

  test('cancelling races shipping, and paying races the sweep', async () => {
    const [product, operator] = [await shop.product(), await shop.operator()];
    for (const buyer of await times(8, () => app.member())) {
      const { id } = await shop.paid(buyer, [line(product)]);
      const rivals = await Promise.all([
        buyer.post(`/orders/${id}/cancel`),
        operator.post(`/admin/orders/${id}/ship`, PARCEL),
      ]);
      expect(rivals.map(codeOf).sort()).toEqual([200, 'invalid_state']);

      const path = `/orders/${(await shop.order(buyer, [line(product)])).body.id}`;
      app.clock.advance(15 * MINUTE - 1);
      const paying = buyer.post(`${path}/pay`, APPROVE);
      await buyer.get(path);
      await shop.later(1);
      expect((await paying).status === 200 ? 'paid' : 'cancelled').toBe((await buyer.ok.get(path)).status);
    }
  });

  test('two returns ask for the same unit', async () => {
    const buyer = await app.member();
    const { id, lines } = await shop.delivered(buyer, [line(await shop.product())]);
    const answers = await times(2, () =>
      buyer.post(`/orders/${id}/returns`, { lines: [{ lineId: lines[0].id, qty: 1 }], reason: 'r' }),
    );
    expect(answers.map(codeOf).sort()).toEqual([200, 'invalid_input']);
  });
});

describe('a crowd', () => testCrowd(useApp(QUIET), 6));
