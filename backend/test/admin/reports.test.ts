import { beforeAll, expect, test } from 'vitest';
import { idsAt, members, noticesOf, POST, report, reportThrice, write } from '../community/support';
import { line, useShop } from '../shop/support';
import { useApp } from '../support/app';

const app = useApp();
const shop = useShop(app);
let operator;
beforeAll(async () => void (operator = await app.operator()));

const queued = async (id: string) =>
  (await operator.ok.get('/admin/reports?limit=100')).items.filter(({ targetId }) => targetId === id);

test('three people hide a post, by its link too; dismissal restores it and resets the count', async () => {
  const [author, reader] = await members(app, 2);
  const image = await author.upload('post');
  const { id } = await write(author, { images: [image] });
  const [first, second] = await reportThrice(app, 'post', id);

  expect(await idsAt(reader, '/posts?scope=all')).not.toContain(id);
  for (const url of [`/posts/${id}`, `/posts/${id}/comments`, image])
    expect((await reader.get(url)).status).toBe(404);
  expect((await author.patch(`/posts/${id}`, { title: 'Nothing to see' })).status).toBe(404);
  expect((await operator.get(image)).status).toBe(200);
  const entry = {
    reason: 'Advertising',
    author: { userId: author.id },
    content: { title: POST.title, hidden: true },
  };
  expect(await queued(id)).toMatchObject([entry, entry, entry]);

  await operator.ok.post(`/admin/reports/${first.id}/dismiss`);
  expect((await operator.post(`/admin/reports/${second.id}/action`)).body.code).toBe('invalid_state');
  expect(await queued(id)).toEqual([]);
  await report(reader, 'post', id);
  expect(await idsAt(reader, '/posts')).toContain(id);
  expect(await noticesOf(author)).toEqual([
    'Your post is visible again',
    'Your post is hidden while we review reports',
  ]);
});

test('retry posts twice: one person reporting three times, and the author, leave the post up', async () => {
  const [author, one, two] = await members(app, 3);
  const { id } = await write(author);
  for (const member of [one, one, one, author, two]) await report(member, 'post', id);
  expect(await idsAt(one, '/posts')).toContain(id);
  expect(await queued(id)).toHaveLength(3);
});

test('a removed post cannot be brought back by a new report and its dismissal', async () => {
  const [author, reader] = await members(app, 2);
  const { id } = await write(author);
  await operator.ok.post(`/admin/reports/${(await report(reader, 'post', id)).id}/action`);
  expect((await reader.post('/reports', { targetType: 'post', targetId: id, reason: 'x' })).status).toBe(404);
  expect((await reader.get(`/posts/${id}`)).status).toBe(404);
});

test('a report outlives the post that its author deletes', async () => {
  const [author, reader] = await members(app, 2);
  const { id } = await write(author);
  const sent = await report(reader, 'post', id);
  await author.ok.delete(`/posts/${id}`);
  expect(await queued(id)).toMatchObject([{ content: null, author: { userId: author.id } }]);
  expect(await operator.ok.post(`/admin/reports/${sent.id}/action`)).toMatchObject({ status: 'actioned' });
});

test('a hidden product review leaves the list and the rating', async () => {
  const [buyer, product] = [await app.member(), await shop.product()];
  await shop.delivered(buyer, [line(product)]);
  const review = await buyer.ok.put(`/products/${product.id}/review`, { rating: 1, text: '광고' });
  await reportThrice(app, 'product_review', review.id);
  expect(await idsAt(await app.member(), `/products/${product.id}/reviews`)).toEqual([]);
  expect(await shop.admin('get', `/products/${product.id}`)).toMatchObject({ ratingCount: 0 });
  await app.expectCleanBooks();
});

test('upholding a report of a member stops their posting until they are reinstated', async () => {
  const member = await app.member();
  const { id } = await write(member);
  const [sent] = await reportThrice(app, 'user', member.id);
  expect((await member.ok.get('/me')).suspended).toBe(false);
  await operator.ok.post(`/admin/reports/${sent.id}/action`);
  expect((await member.post('/posts', POST)).body.code).toBe('suspended');
  expect((await member.post(`/posts/${id}/comments`, { body: 'x' })).body.code).toBe('suspended');
  expect((await member.get('/orders')).status).toBe(200);
  expect((await operator.ok.get('/admin/members/suspended')).items).toMatchObject([{ userId: member.id }]);
  await operator.ok.post(`/admin/members/${member.id}/reinstate`);
  expect((await member.post('/posts', POST)).status).toBe(200);
  expect((await operator.post(`/admin/members/${operator.id}/suspend`, { reason: 'x' })).status).toBe(409);
});
