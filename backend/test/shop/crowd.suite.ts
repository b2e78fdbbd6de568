import { DAY, HOUR, MINUTE } from '@dodam/domain/rules/time';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { TestApp } from '../support/app';
import { fail, loseReply, type Script } from '../support/processor';
import { APPROVE, DECLINE, line, PARCEL, useShop } from './support';

/** A seeded run of shoppers, operator actions, processor faults and clock jumps, `atOnce` steps at a time. */
export function testCrowd(app: TestApp, atOnce: number) {
  test(`a random crowd, ${atOnce} at a time, ends with a clean audit`, async () => {
    const shop = useShop(app);
    const operator = await shop.operator();
    const sizes = ['S', 'M'].map((label, index) => ({ label, extraPrice: index * 1500, stock: 15 }));
    const products = [
      await shop.product(),
      await shop.product({ price: 21_000 }),
      await shop.product({ options: sizes }),
    ];
    const buyers = await Promise.all(Array.from({ length: 5 }, () => app.member()));

    // A processor never refuses a key that it has already honoured, so the refusal goes through its books.
    const refuse: Script = (_, { key }) => app.processor.void(key);
    let jump = 0;

    function step([kind, who, what, how]: number[]) {
      const pick = <Item>(list: Item[], by = how) => list[by % list.length];
      const [buyer, product] = [pick(buyers, who), pick(products, what)];
      const goods = line(product, 1 + (how % 2), product.options.length ? who % 2 : undefined);
      const withOrder = async (status: string, act) => {
        const order = (await buyer.ok.get('/orders')).items.find((order) => order.status === status);
        return order && act(order);
      };
      const mine = (status, move, body?) => () =>
        withOrder(status, ({ id }) => buyer.post(`/orders/${id}/${move}`, body));
      const managed = (status, move, body?) => () =>
        withOrder(status, ({ id }) => operator.post(`/admin/orders/${id}/${move}`, body));
      const restock = how % 2 === 0;
      const stockChange = (how % 12) - 3;
      const actions = [
        () => buyer.post('/cart/items', goods),
        () => shop.order(buyer),
        () => shop.order(buyer, [goods]),
        ...Array(3).fill(async () => {
          await shop.order(buyer, [goods]);
          return mine('pending_payment', 'pay', APPROVE)();
        }),
        mine('pending_payment', 'pay', pick([APPROVE, DECLINE])),
        mine(pick(['pending_payment', 'paid']), 'cancel'),
        ...Array(2).fill(managed('paid', 'ship', PARCEL)),
        mine('shipped', 'deliver'),
        pick(
          [
            managed('paid', 'cancel'),
            managed('shipped', 'refund'),
            managed('delivered', 'refund', { restock }),
          ],
          what,
        ),
        () =>
          withOrder('delivered', ({ id, lines }) =>
            buyer.post(`/orders/${id}/returns`, {
              lines: [{ lineId: pick<any>(lines).id, qty: 1 }],
              reason: 'r',
            }),
          ),
        async () => {
          const [asked] = (await operator.ok.get('/admin/returns')).items;
          return (
            asked &&
            operator.post(`/admin/returns/${asked.id}/${pick(['approve', 'approve', 'reject'], what)}`, {
              restock,
              reason: 'r',
            })
          );
        },
        () => buyer.put(`/products/${product.id}/review`, { rating: 1 + (how % 5) }),
        () =>
          operator.patch(
            `/admin/products/${product.id}`,
            product.options.length
              ? { options: product.options.map(({ id }) => ({ id, stockChange })) }
              : { stockChange },
          ),
        () =>
          operator.post('/admin/deals', {
            productId: product.id,
            dealPrice: 9000,
            perUserLimit: 1 + (how % 3),
            startsAt: shop.inHours(0),
            endsAt: shop.inHours(2),
          }),
        async () =>
          void app.processor.next(pick(['charge', 'refund'] as const, what), pick([refuse, fail, loseReply])),
        async () => void (jump += pick([MINUTE, MINUTE, 5 * MINUTE, 15 * MINUTE, HOUR, 2 * DAY])),
      ];
      return pick(actions, kind)();
    }

    const draws = fc.array(fc.noBias(fc.nat(9999)), { minLength: 4, maxLength: 4 });
    const steps = fc.sample(draws, { seed: 20270106, numRuns: 900 });
    while (steps.length > 0) {
      // The clock jumps between calls, whose tokens would lapse, and the jobs then race the next ones.
      const jobs = jump > 0 && shop.later(jump);
      jump = 0;
      const answers = await Promise.all(steps.splice(0, atOnce).map(step));
      await jobs;
      expect(answers.filter((answer) => answer?.status >= 500)).toEqual([]);
    }
    app.processor.clearScripts();
    await shop.later(DAY);

    await app.expectCleanBooks();
    expect((await operator.ok.get('/admin/refunds')).items).toEqual([]);
    const endings = await app.db.rows<{ ending: string }>(
      sql`select distinct ended_because as ending from orders`,
    );
    expect(endings.map(({ ending }) => ending)).toEqual(
      expect.arrayContaining(['expired', 'replaced', 'cancelled_by_buyer', 'returned']),
    );
  }, 300_000);
}
