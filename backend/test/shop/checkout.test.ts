import { HOUR, MINUTE } from '@dodam/domain/rules/time';
import { afterEach, describe, expect, test } from 'vitest';
import { useApp } from '../support/app';
import { HOME } from '../support/fixtures';
import { APPROVE, codeOf, DECLINE, line, PARCEL, useShop } from './support';

const app = useApp();
const shop = useShop(app);
afterEach(() => app.expectCleanBooks());

const SIZES = [
  { label: '160 ml', extraPrice: 0, stock: 5 },
  { label: '240 ml', extraPrice: 2000, stock: 5 },
];

async function onDeal(fields = {}, terms = {}) {
  const product = await shop.product(fields);
  await shop.dealOn(product, terms);
  return { product, buyer: await app.member() };
}

describe('the cart', () => {
  test('prices a deal, with shipping until 30,000 won', async () => {
    const { product, buyer } = await onDeal();
    expect(await buyer.ok.get('/cart')).toMatchObject({ lines: [], shipping: 0, total: 0 });
    expect(await buyer.ok.post('/cart/items', line(product))).toMatchObject({
      subtotal: 19_000,
      shipping: 3000,
      total: 22_000,
      savings: 6000,
    });
    const cart = await buyer.ok.post('/cart/items', line(product));
    expect(cart).toMatchObject({
      lines: [{ qty: 2, optionId: null, problem: null }],
      shipping: 0,
      total: 38_000,
    });
    expect(await buyer.ok.get('/cart')).toEqual(cart);
  });

  test('refuses a missing or foreign option, too many units, and the lines of others', async () => {
    const [product, other, buyer] = [
      await shop.product({ options: SIZES }),
      await shop.product({ options: SIZES }),
      await app.member(),
    ];
    const add = async (body) => codeOf(await buyer.post('/cart/items', body));
    expect(await add(line(product))).toBe('invalid_input');
    expect(await add({ ...line(other, 1, 0), productId: product.id })).toBe('invalid_input');
    expect(await add(line({ id: buyer.id }))).toBe('not_found');
    expect(await add(line(product, 999, 1))).toBe(200);
    expect(await add(line(product, 1, 1))).toBe('invalid_input');

    const path = `/cart/items/${(await buyer.ok.get('/cart')).lines[0].id}`;
    expect((await (await app.member()).delete(path)).status).toBe(404);
    expect((await buyer.ok.patch(path, { qty: 1 })).subtotal).toBe(27_000);
    expect((await buyer.ok.delete(path)).lines).toEqual([]);
  });

  test('leaves a flagged line out of its totals, and the rest can be bought', async () => {
    const [scarce, plenty, buyer] = [
      await shop.product({ stock: 1 }),
      await shop.product(),
      await app.member(),
    ];
    await buyer.ok.post('/cart/items', line(scarce, 2));
    const cart = await buyer.ok.post('/cart/items', line(plenty));
    expect(cart).toMatchObject({
      lines: [{ problem: 'not_enough_stock', available: 1 }, { problem: null }],
      total: 28_000,
    });
    expect((await shop.order(buyer)).body).toMatchObject({ code: 'out_of_stock', detail: 'Out of stock' });
    expect(await shop.stockOf(plenty)).toBe(20);
    expect((await shop.order(buyer, undefined, { itemIds: [cart.lines[1].id] })).body.total).toBe(28_000);
  });

  test('loses the ordered units on payment and not before, and none when buying past it', async () => {
    const [product, buyer] = [await shop.product(), await app.member()];
    await buyer.ok.post('/cart/items', line(product, 2));
    await shop.paid(buyer, [line(product, 2)]);
    const { body: order } = await shop.order(buyer);
    expect((await buyer.ok.post('/cart/items', line(product))).lines[0].qty).toBe(3);
    await buyer.ok.post(`/orders/${order.id}/pay`, APPROVE);
    expect((await buyer.ok.get('/cart')).lines[0].qty).toBe(1);
    await shop.paid(buyer);
    expect((await buyer.ok.get('/cart')).lines).toEqual([]);
  });

  test('keeps working when an option is removed, as does a paid order of it', async () => {
    const [product, buyer] = [await shop.product({ options: SIZES }), await app.member()];
    const [first, second] = [
      await shop.paid(buyer, [line(product, 1, 1)]),
      await shop.paid(buyer, [line(product, 1, 1)]),
    ];
    await buyer.ok.post('/cart/items', line(product, 1, 1));
    await shop.admin('patch', `/products/${product.id}`, { options: [{ id: product.options[0].id }] });

    const { lines, total } = await buyer.ok.get('/cart');
    expect([lines[0].problem, total]).toEqual(['option_removed', 0]);
    expect((await buyer.ok.delete(`/cart/items/${lines[0].id}`)).lines).toEqual([]);
    expect((await shop.admin('post', `/orders/${first.id}/ship`, PARCEL)).lines[0].optionLabel).toBe(
      '240 ml',
    );
    expect((await buyer.ok.post(`/orders/${second.id}/cancel`)).status).toBe('cancelled');
    expect(await shop.stockOf(product)).toBe(5);
    expect(await buyer.ok.post(`/orders/${first.id}/buy-again`)).toMatchObject({ lines: [], skipped: 1 });
  });
});

describe('a deal', () => {
  test('limits units over options and orders; cancelling frees them and shipping does not', async () => {
    const { product, buyer } = await onDeal({ options: SIZES });
    expect(codeOf(await shop.order(buyer, [line(product, 2, 0), line(product, 1, 1)]))).toBe('deal_limit');
    const first = await shop.paid(buyer, [line(product, 1, 0)]);
    const second = await shop.paid(buyer, [line(product, 1, 1)]);
    expect(second.lines[0]).toMatchObject({ unitPrice: 19_000, listPrice: 27_000 });
    await shop.admin('post', `/orders/${first.id}/ship`, PARCEL);

    const cart = await buyer.ok.post('/cart/items', line(product, 1, 0));
    expect(cart.lines[0]).toMatchObject({ problem: null, deal: { allowance: 0 } });
    expect((await shop.order(buyer)).body).toMatchObject({
      code: 'deal_limit',
      detail: expect.stringContaining('limit'),
    });
    await buyer.ok.post(`/orders/${second.id}/cancel`);
    expect((await shop.order(buyer)).status).toBe(200);
  });

  test('counts only what was bought under it', async () => {
    const { product, buyer } = await onDeal();
    await shop.dealOn(product, { startsAt: shop.inHours(2), endsAt: shop.inHours(3) });
    await shop.paid(buyer, [line(product, 2)]);
    app.clock.advance(2 * HOUR);
    expect((await shop.paid(buyer, [line(product, 2)])).total).toBe(38_000);
  });

  test('that ends at checkout tells of the new total, and reserves nothing', async () => {
    const { product, buyer } = await onDeal();
    await buyer.ok.post('/cart/items', line(product));
    app.clock.advance(2 * HOUR);
    expect((await shop.order(buyer, undefined, { expectedTotal: 22_000 })).body).toMatchObject({
      code: 'price_changed',
      total: 28_000,
      detail: expect.stringContaining('28,000'),
    });
    expect(await shop.stockOf(product)).toBe(20);
  });

  test('is judged after stock and before the total', async () => {
    const { product, buyer } = await onDeal({ stock: 3 });
    const refusal = async (qty) =>
      codeOf(await shop.order(buyer, [line(product, qty)], { expectedTotal: 1 }));
    expect([await refusal(4), await refusal(3), await refusal(2)]).toEqual([
      'out_of_stock',
      'deal_limit',
      'price_changed',
    ]);
  });
});

describe('an unpaid order', () => {
  test('survives a decline with the cart, and gives its stock back after 15 minutes', async () => {
    const { product, buyer } = await onDeal();
    await buyer.ok.post('/cart/items', line(product));
    const path = `/orders/${(await shop.order(buyer)).body.id}`;
    expect(codeOf(await buyer.post(`${path}/pay`, DECLINE))).toBe('payment_declined');
    await shop.later(15 * MINUTE - 1);
    expect(await buyer.ok.get(path)).toMatchObject({ status: 'pending_payment', paymentState: 'declined' });
    expect(await shop.stockOf(product)).toBe(19);
    await shop.later(1);
    expect(await buyer.ok.get(path)).toMatchObject({
      status: 'cancelled',
      endedBecause: 'expired',
      refunds: [],
    });
    expect(await shop.stockOf(product)).toBe(20);
    expect(await buyer.ok.get('/cart')).toMatchObject({ lines: [{ qty: 1 }], unpaidOrder: null });
  });

  test('never blocks its own retry', async () => {
    const { product, buyer } = await onDeal({ stock: 1 }, { perUserLimit: 1 });
    await buyer.ok.post('/cart/items', line(product));
    const { body: first } = await shop.order(buyer);
    await buyer.post(`/orders/${first.id}/pay`, DECLINE);
    await shop.later(2 * MINUTE);
    expect((await buyer.ok.get('/cart')).lines[0].problem).toBeNull();
    await shop.paid(buyer);
    expect((await buyer.ok.get('/orders')).items).toMatchObject([{ id: first.id, status: 'paid' }]);
  });

  test('is reused with its prices and deadline, and the new address and note', async () => {
    const { product, buyer } = await onDeal({}, { endsAt: shop.inHours(0.1) });
    const { body: first } = await shop.order(buyer, [line(product)]);
    app.clock.advance(10 * MINUTE);
    const { id: addressId } = await buyer.ok.post('/me/addresses', { ...HOME, line2: '501호' });
    expect(await buyer.ok.post('/orders/quote', { lines: [line(product)] })).toMatchObject({
      total: 22_000,
      reusesOrder: true,
    });
    for (const expectedTotal of [22_000, 28_000]) {
      const { body } = await shop.order(buyer, [line(product)], { addressId, note: '문 앞', expectedTotal });
      expect(body).toMatchObject({
        id: first.id,
        total: 22_000,
        holdEndsAt: first.holdEndsAt,
        note: '문 앞',
        addressSnapshot: { line2: '501호' },
      });
    }
    expect(codeOf(await shop.order(buyer, [line(product)], { expectedTotal: 21_000 }))).toBe('price_changed');
  });

  test('is replaced by other lines, kept when those are refused, and can be dropped', async () => {
    const [product, buyer] = [await shop.product({ stock: 3 }), await app.member()];
    const { body: first } = await shop.order(buyer, [line(product, 2)]);
    expect(codeOf(await shop.order(buyer, [line(product, 4)]))).toBe('out_of_stock');
    expect(await shop.stockOf(product)).toBe(1);
    const { body: second } = await shop.order(buyer, [line(product, 1), line(product, 2)]);
    expect([second.lines.length, await shop.stockOf(product)]).toEqual([1, 0]);
    expect((await buyer.ok.get(`/orders/${first.id}`)).endedBecause).toBe('replaced');
    await buyer.ok.post(`/orders/${second.id}/cancel`);
    expect(await shop.stockOf(product)).toBe(3);
  });

  test('past its deadline is not reused, sweep or no sweep', async () => {
    const [product, buyer] = [await shop.product({ stock: 1 }), await app.member()];
    const { body: first } = await shop.order(buyer, [line(product)]);
    app.clock.advance(15 * MINUTE);
    const second = await shop.paid(buyer, [line(product)]);
    expect((await buyer.ok.get('/orders')).items).toMatchObject([
      { id: second.id },
      { id: first.id, endedBecause: 'expired' },
    ]);
  });
});

test("an order needs goods and the buyer's own address, and is hidden from others", async () => {
  const [product, buyer, stranger] = [
    await shop.product({ price: 60_000_000 }),
    await app.member(),
    await app.member(),
  ];
  expect(codeOf(await shop.order(buyer))).toBe('invalid_input');
  expect(codeOf(await shop.order(buyer, [line(product, 2)]))).toBe('limit_reached');
  expect(codeOf(await shop.order(buyer, [line(product)], { addressId: stranger.addressId }))).toBe(
    'not_found',
  );
  const path = `/orders/${(await shop.order(buyer, [line(product)])).body.id}`;
  const tries = [
    stranger.get(path),
    ...['pay', 'cancel', 'deliver', 'buy-again'].map((move) => stranger.post(`${path}/${move}`, APPROVE)),
  ];
  expect((await Promise.all(tries)).map(codeOf)).toEqual(Array(5).fill('not_found'));
});
