import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { line, useShop } from '../shop/support';
import { useApp } from '../support/app';

const app = useApp({ settings: { logLevel: 'silent' } });
const shop = useShop(app);

test('a deletion that races an order and a new child leaves neither behind', async () => {
  const lines = [line(await shop.product({ stock: 100 }))];
  const outcomes = new Set<number>();
  for (let round = 0; round < 20; round++) {
    const person = await app.member();
    const [, , deletion] = await Promise.all([
      round % 2 && person.post('/orders', { addressId: person.addressId, expectedTotal: 28_000, lines }),
      person.post('/me/children', { name: 'Late' }),
      person.delete('/me'),
    ]);
    outcomes.add(deletion.status);
  }
  const left = await app.db.rows(sql`
    select id from users where deleted_at is not null and (id in (select user_id from orders) or id in (select user_id from children))`);
  expect(left).toEqual([]);
  expect([200, 409]).toEqual(expect.arrayContaining([...outcomes]));
  await app.expectCleanBooks();
});
