import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useApp } from '../support/app';
import { testCrowd } from './crowd.suite';
import { QUIET } from './support';

const app = useApp(QUIET);
testCrowd(app, 1);

test.each([
  ['update variants set stock = stock + 1', 'Stock and orders'],
  ['update deals set per_user_limit = 0', 'more than the limit'],
  ['update deals set sold = sold + 1', 'units sold'],
  ['update order_lines set unit_price = 1', 'The lines do not add up'],
  [`update orders set payment_state = 'declined'`, 'The charge does not match'],
  [`update orders set status = 'refunded' where status = 'delivered'`, 'The refunds do not match'],
  ['update order_lines set qty = 0', 'More was returned'],
  ['update products set rating_count = 99', 'The rating differs'],
])('the audit notices: %s', async (damage, problem) => {
  const undone = app.db.transaction(async () => {
    await app.db.rows(sql.raw(damage));
    throw new Error((await app.audit()).join());
  });
  await expect(undone).rejects.toThrow(problem);
});
