import { DAY } from '@dodam/domain/rules/time';
import { afterEach, describe, expect, test } from 'vitest';
import { useApp } from '../support/app';
import { APPROVE, codeOf, line, PARCEL, useShop } from './support';

const app = useApp();
const shop = useShop(app);
afterEach(() => app.expectCleanBooks());

const amounts = (order) => order.refunds.map(({ amount }) => amount);

test('a shipped order cannot be cancelled, and counts as delivered after 7 days', async () => {
  const [product, buyer] = [await shop.product(), await app.member()];
  const { id, number } = await shop.paid(buyer, [line(product)]);
  expect((await shop.admin('get', `/orders?status=paid&number=${number}`)).items).toMatchObject([{ id }]);
  expect(await shop.admin('post', `/orders/${id}/ship`, PARCEL)).toMatchObject({
    status: 'shipped',
    ...PARCEL,
  });
  expect(await shop.inbox(buyer)).toMatchObject([{ kind: 'order', link: `/orders/${id}` }]);
  expect(codeOf(await buyer.post(`/orders/${id}/cancel`))).toBe('invalid_state');
  await shop.later(7 * DAY - 1);
  expect((await buyer.ok.get(`/orders/${id}`)).status).toBe('shipped');
  await shop.later(60_000);
  expect((await buyer.ok.get(`/orders/${id}`)).status).toBe('delivered');
  expect((await buyer.ok.post(`/orders/${id}/buy-again`)).lines).toMatchObject([
    { productId: product.id, qty: 1 },
  ]);
});

test('the operator cancels a paid order with its stock, and refunds a lost parcel without', async () => {
  const [product, buyer] = [await shop.product(), await app.member()];
  const [first, second] = [await shop.paid(buyer, [line(product)]), await shop.paid(buyer, [line(product)])];
  expect(codeOf(await (await shop.operator()).post(`/admin/orders/${first.id}/refund`))).toBe(
    'invalid_state',
  );
  expect(amounts(await shop.admin('post', `/orders/${first.id}/cancel`))).toEqual([28_000]);
  await shop.admin('post', `/orders/${second.id}/ship`, PARCEL);
  await shop.admin('post', `/orders/${second.id}/refund`);
  const lost = await shop.admin('post', `/orders/${second.id}/refund`);
  expect([lost.status, lost.endedBecause, amounts(lost), await shop.stockOf(product)]).toEqual([
    'refunded',
    'lost',
    [28_000],
    19,
  ]);
});

describe('a return', () => {
  async function received() {
    const [product, buyer] = [await shop.product({ price: 12_000 }), await app.member()];
    await shop.dealOn(product, { dealPrice: 9000 });
    const order = await shop.delivered(buyer, [line(product, 2)]);
    const ask = (qty, fields = {}) =>
      buyer.post(`/orders/${order.id}/returns`, {
        lines: [{ lineId: order.lines[0].id, qty }],
        reason: '작아요',
        ...fields,
      });
    const allowance = async () => (await buyer.ok.get(`/me/products/${product.id}`)).dealAllowance;
    return { product, buyer, order, ask, allowance };
  }

  test('refunds the price paid, and shipping only with the last unit', async () => {
    const { product, ask, allowance } = await received();
    const [first, second] = [(await ask(1)).body, (await ask(1)).body];
    expect(codeOf(await ask(1))).toBe('invalid_input');
    expect((await shop.admin('get', '/returns')).items).toMatchObject([{ id: first.id }, { id: second.id }]);

    await shop.admin('post', `/returns/${first.id}/approve`, { restock: true });
    const { order: part } = await shop.admin('post', `/returns/${first.id}/approve`, { restock: true });
    expect([part.status, amounts(part), await allowance()]).toEqual(['delivered', [9000], 0]);
    const { order: whole } = await shop.admin('post', `/returns/${second.id}/approve`);
    expect([whole.status, amounts(whole), await allowance()]).toEqual(['refunded', [9000, 12_000], 2]);
    expect(await shop.stockOf(product)).toBe(19);
  });

  test("is decided before the operator's refund, which pays and restocks only the rest", async () => {
    const { product, order, ask } = await received();
    const { body: asked } = await ask(1);
    expect(codeOf(await (await shop.operator()).post(`/admin/orders/${order.id}/refund`))).toBe(
      'invalid_state',
    );
    await shop.admin('post', `/returns/${asked.id}/approve`);
    expect(amounts(await shop.admin('post', `/orders/${order.id}/refund`, { restock: true }))).toEqual([
      9000, 12_000,
    ]);
    expect(await shop.stockOf(product)).toBe(19);
  });

  test('has 7 days, or 3 months for a fault, and may be asked again once rejected or withdrawn', async () => {
    const { buyer, ask } = await received();
    app.clock.advance(7 * DAY);
    expect(codeOf(await ask(2))).toBe('invalid_state');
    const rejected = await shop.admin('post', `/returns/${(await ask(2, { fault: true })).body.id}/reject`, {
      reason: '하자 없음',
    });
    expect(rejected).toMatchObject({ status: 'rejected', decisionNote: '하자 없음', order: { refunds: [] } });
    const path = `/returns/${(await ask(2, { fault: true })).body.id}/withdraw`;
    expect((await (await app.member()).post(path)).status).toBe(404);
    expect((await buyer.ok.post(path)).status).toBe('withdrawn');
    app.clock.advance(86 * DAY);
    expect(codeOf(await ask(2, { fault: true }))).toBe('invalid_state');
  });

  test('shows its photos to the operator and to no other member', async () => {
    const { buyer, ask } = await received();
    const [photo, stranger] = [await buyer.upload('return'), await app.member()];
    expect(codeOf(await ask(1, { photos: [await stranger.upload('return')] }))).toBe('invalid_input');
    await ask(1, { photos: [photo] });
    expect([(await (await shop.operator()).get(photo)).status, (await stranger.get(photo)).status]).toEqual([
      200, 404,
    ]);
  });
});

test('a recall stops the sale, the payment and the parcel, and tells each buyer once', async () => {
  const [product, owner, waiting, paying, gone] = await Promise.all([
    shop.product(),
    app.member(),
    app.member(),
    app.member(),
    app.member(),
  ]);
  await shop.delivered(owner, [line(product)]);
  await shop.delivered(owner, [line(product)]);
  const unsent = await shop.paid(waiting, [line(product)]);
  const { body: unpaid } = await shop.order(paying, [line(product)]);
  await gone.ok.post(`/orders/${(await shop.paid(gone, [line(product)])).id}/cancel`);
  for (let times = 0; times < 2; times++)
    await shop.admin('post', `/products/${product.id}/recall`, { notice: '사용을 멈춰 주세요.' });

  const told = async (buyer) =>
    (await shop.inbox(buyer)).filter(({ title }) => title.startsWith('Recall')).length;
  expect(await Promise.all([owner, waiting, paying, gone].map(told))).toEqual([1, 1, 1, 0]);
  expect((await waiting.ok.get(`/orders/${unsent.id}`)).lines[0].recallNotice).toBe('사용을 멈춰 주세요.');
  const operator = await shop.operator();
  const refused = [
    await app.guest.get(`/products/${product.id}`),
    await shop.order(owner, [line(product)]),
    await paying.post(`/orders/${unpaid.id}/pay`, APPROVE),
    await operator.post(`/admin/orders/${unsent.id}/ship`, PARCEL),
    await operator.patch(`/admin/products/${product.id}`, { active: true }),
  ];
  expect(refused.map(codeOf)).toEqual([
    'not_found',
    'out_of_stock',
    'invalid_state',
    'invalid_state',
    'invalid_state',
  ]);
});
