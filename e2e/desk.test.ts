import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { control, fill, see, shoot, tap, useDemo } from './support/app';

const demo = useDemo('--empty');
const openDesk = async (path = '/admin') =>
  demo.open(await demo.member({}, 'admin@example.com'), { path, viewport: { width: 1280, height: 800 } });

async function chooseSheet(page: Page, rows: string) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, /^Choose a/)]);
  const buffer = Buffer.from(`sku,title,category,price,stock\n${rows}`);
  await chooser.setFiles({ name: '상품.csv', mimeType: 'text/csv', buffer });
}

test('a sheet is refused by row, previewed, and saved only when confirmed', async () => {
  const page = await openDesk();
  await tap(page, 'Import products');
  const [template] = await Promise.all([page.waitForEvent('download'), tap(page, 'Download the template')]);
  expect(template.suggestedFilename()).toBe('dodam-products.xlsx');

  await chooseSheet(page, '00101,빨대 컵,feeding,9900,5\n00102,턱받이,clothes,free,3');
  await see(page, 'Row 3');
  await shoot(page, 'desk-import-errors');
  await chooseSheet(page, '00101,빨대 컵,feeding,"25,000원",5\n00102,턱받이,clothes,9900,3');
  await see(page, '2 new, 0 to update');
  await see(page, '00101 · Feeding · ₩25,000');
  await shoot(page, 'desk-import');
  const products = async () => (await (await demo.operator()).get('/admin/products')).items;
  expect(await products()).toEqual([]);
  await tap(page, 'Import 2 products');
  await see(page, 'Imported: 2 added');
  expect(await products()).toHaveLength(2);
  await tap(page, 'See the products');
  await tap(page, /빨대 컵/);
  expect(await control(page, 'Feeding', 'radio').isChecked()).toBe(true);
  await tap(page, 'Other', 'radio');
  await fill(page, 'Name of the category', '그림책');
  await tap(page, 'Save');
  await see(page, 'Product saved');
  expect((await products()).map(({ category }) => category).sort()).toEqual(['clothes', '그림책']);

  await tap(page, /빨대 컵/);
  await fill(page, 'Name of the category', '의류');
  await tap(page, 'Save');
  await expect.poll(products).toMatchObject([{ category: 'clothes' }, { category: 'clothes' }]);
});

test('an operator suspends a reported author, removes the post, reinstates them and finds it in the log', async () => {
  const [author, reader] = [await demo.member({ nickname: 'Seller' }), await demo.member()];
  const { id } = await author.post('/posts', { title: 'Buy now', bodyHtml: 'Cheap', stageTag: 'child' });
  await reader.post('/reports', { targetType: 'post', targetId: id, reason: 'Spam' });
  const page = await openDesk('/admin/reports');
  await tap(page, 'Suspend member');
  await fill(page, 'Reason', 'Advertising');
  await page.route('**/suspend', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await tap(page, 'Suspend member');
  // The failure keeps the reason, which the next tap sends.
  await page.getByRole('alert').filter({ visible: true }).first().waitFor();
  await tap(page, 'Suspend member');
  await see(page, 'Suspended', true);
  expect((await author.get('/me')).suspended).toBe(true);
  await tap(page, 'Remove');
  await see(page, 'Remove this for good?');
  await tap(page, 'Remove');
  await see(page, 'No reports here');

  await demo.visit(page, '/admin/suspended');
  await tap(page, 'Reinstate Seller');
  await tap(page, /^Reinstate$/);
  await see(page, 'Nobody is suspended');
  await demo.visit(page, '/admin/log');
  await see(page, 'Reinstated a member · Seller');
  await shoot(page, 'desk-log');
});
