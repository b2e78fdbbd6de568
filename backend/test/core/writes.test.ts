import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { tidyEmbedded } from '../../src/services/account/installation';
import { useApp } from '../support/app';
import { testWrites } from './writes.suite';

const app = useApp();
testWrites(app);

test('tidying gives space back, and lets calls through meanwhile', async () => {
  await app.db.rows(sql`insert into test_books select n::text, 'voided', 0 from generate_series(1, 5000) n`);
  await app.db.rows(sql`delete from test_books`);
  let done = false;
  const tidying = tidyEmbedded(app.ctx).then(() => (done = true));
  await app.guest.ok.get('/health');
  expect(done).toBe(false);
  await tidying;
  expect(await app.db.rows(sql`select pg_relation_size('test_books')::int as bytes`)).toEqual([{ bytes: 0 }]);
});
