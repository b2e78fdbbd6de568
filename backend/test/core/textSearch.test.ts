import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useApp } from '../support/app';

const app = useApp();

async function titlesAt(client, url: string) {
  const titles: string[] = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await client.ok.get(`${url}&limit=50${cursor && `&cursor=${cursor}`}`);
    titles.push(...page.items.map(({ title }) => title));
    cursor = page.nextCursor;
  }
  return titles;
}

const ROWS = 700;
const newestFirst = Array.from({ length: ROWS }, (_, index) => ROWS - index);
const titleOf = (n: number) => `${n} 분유${n % 9 ? '' : ' 해열제'}`;
const rows = sql`(
  select gen_random_uuid() as id, timestamptz '2026-01-01' + n * interval '1 minute' as at,
    n || ' 분유' || case n % 9 when 0 then ' 해열제' else '' end as title
  from generate_series(1, ${ROWS}::int) n) numbered`;

async function expectAllFound(client, path: string) {
  for (const word of ['분유', '유', '해열제', '열', '없음']) {
    const expected = newestFirst.map(titleOf).filter((title) => title.includes(word));
    expect(await titlesAt(client, `${path}?q=${word}`), word).toEqual(expected);
  }
}

test('common and rare words find every post, however old', async () => {
  const member = await app.member();
  await app.db.rows(sql`
    insert into posts (id, author_id, created_at, neighborhood_id, stage_tag, title, body_html, body_text, images)
    select numbered.id, users.id, at, neighborhood_id, 'toddler', title, '', '', '{}' from ${rows}, users where users.id = ${member.id}`);
  await expectAllFound(member, '/posts');
});

test('a word with letters is found in any case', async () => {
  await app.db.rows(
    sql`insert into products (id, title, category, price, created_at) values (gen_random_uuid(), 'Omega3 젤리', 'food', 1000, now())`,
  );
  for (const word of ['omega', 'OMEGA3 젤', '3 젤리'])
    expect(await titlesAt(app.guest, `/products?q=${word}`), word).toEqual(['Omega3 젤리']);
});

test('common and rare words find every product', async () => {
  await app.db.rows(
    sql`insert into products (id, title, category, price, created_at) select id, title, 'food', 1000, at from ${rows}`,
  );
  await expectAllFound(app.guest, '/products');
});
