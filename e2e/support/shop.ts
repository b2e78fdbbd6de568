import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';
import type { Person } from './api';
import type { useDemo } from './app';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

/** Arranges goods and orders through the API. */
export function shopOf(demo: ReturnType<typeof useDemo>) {
  async function product(fields = {}) {
    const operator = await demo.operator();
    const title = `Bottle ${randomUUID().slice(0, 4)}`;
    return operator.post('/admin/products', {
      title,
      category: 'feeding',
      price: 25_000,
      stock: 10,
      curated: true,
      ...fields,
    });
  }

  /** A 25,000-won product at 19,000, with a limit of 2. */
  async function deal(fields = {}, { startsIn = 0, lasts = 48 * HOUR } = {}) {
    const made = await product(fields);
    const start = +(await demo.now()) + startsIn;
    await (
      await demo.operator()
    ).post('/admin/deals', {
      productId: made.id,
      dealPrice: 19_000,
      perUserLimit: 2,
      startsAt: new Date(start),
      endsAt: new Date(start + lasts),
    });
    return made;
  }

  async function paidOrder(buyer: Person & { addressId: string }, productId: string, qty = 1) {
    const lines = [{ productId, qty }];
    const { total } = await buyer.post('/orders/quote', { lines });
    const { id } = await buyer.post('/orders', { lines, addressId: buyer.addressId, expectedTotal: total });
    return buyer.post(`/orders/${id}/pay`, { paymentMethod: 'test_approve' });
  }

  async function ship(orderId: string) {
    await (
      await demo.operator()
    ).post(`/admin/orders/${orderId}/ship`, { carrier: 'CJ', trackingNumber: '0000-1234' });
  }

  const stockOf = async (id: string) => (await (await demo.operator()).get(`/admin/products/${id}`)).stock;
  const statusesOf = async (buyer: Person) => (await buyer.get('/orders')).items.map(({ status }) => status);

  return { product, deal, paidOrder, ship, stockOf, statusesOf };
}

/** The totals on screen as one line, such as "Subtotal ₩19,000 Shipping ₩3,000 Total ₩22,000". */
export const totals = (page: Page) => async () =>
  (await page.getByTestId('totals').filter({ visible: true }).last().innerText()).replace(/\s+/g, ' ');
