import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { samplePeople } from '../../src/seeder/people';
import { seedCommunity } from '../../src/seeder/community/seed';
import { useApp } from '../support/app';
import { fileForm, picture } from '../support/client';
import { idsAt, members, noticesOf, POST, write } from './support';

const app = useApp();
const SEOGYO = '1144066000';

test('a post goes to the top of its neighborhood, and stays there when its author moves', async () => {
  const [author, neighbor] = await members(app, 2);
  const outsider = await app.member({ neighborhoodId: SEOGYO });
  const older = await write(author, { stageTag: 'newborn' });
  const post = await write(author, { neighborhoodId: SEOGYO });
  expect(post).toMatchObject({
    author: { nickname: '하루맘', stage: 'toddler' },
    likeCount: 0,
    hidden: false,
  });
  expect(await idsAt(outsider, '/posts')).toEqual([]);
  expect(await idsAt(outsider, '/posts?scope=all')).toEqual([post.id, older.id]);
  expect(await idsAt(neighbor, '/posts?stage=newborn')).toEqual([older.id]);

  app.clock.advance(31 * 86_400_000);
  await author.ok.put('/me/profile', { nickname: '하루맘', stage: 'toddler', neighborhoodId: SEOGYO });
  await author.ok.patch(`/posts/${post.id}`, { title: '이사했어요' });
  const first = await neighbor.ok.get('/posts?limit=1');
  expect(first.items).toMatchObject([{ id: post.id, title: '이사했어요', bodyHtml: POST.bodyHtml }]);
  expect(await idsAt(neighbor, `/posts?cursor=${first.nextCursor}`)).toEqual([older.id]);
  expect((await app.guest.get('/posts')).status).toBe(401);
});

test('formatting stays; scripts, handlers and images are dropped', async () => {
  const post = await write(await app.member(), {
    bodyHtml:
      '<p onclick="x()" style="color:red"><b>굵게</b> 1 &lt; 2<script>x()</script><img src=x onerror="x()"></p><ul><li><a href="javascript:x()">a</a></li></ul>',
  });
  expect(post.bodyHtml).toBe('<p><b>굵게</b> 1 &lt; 2</p><ul><li><a>a</a></li></ul>');
  expect(post.excerpt).toBe('굵게 1 < 2 a');
});

test.each([
  ['title', '👨‍👩‍👧'.repeat(80), 200],
  ['title', '가'.repeat(81), 400],
  ['title', '  ', 400],
  ['bodyHtml', '<b>가</b>'.repeat(5000), 200],
  ['bodyHtml', '가'.repeat(5001), 400],
  ['bodyHtml', '<p><br></p><script>x()</script>', 400],
  ['stageTag', 'teen', 400],
])('limits of %s, case %#', async (field, value, status) => {
  expect((await (await app.member()).post('/posts', { ...POST, [field]: value })).status).toBe(status);
});

test('search finds every word, short Korean ones too, literally and never in markup', async () => {
  const author = await app.member();
  const { id } = await write(author, {
    title: '분유 100% 후기',
    bodyHtml: '<blockquote>Sleep 교육</blockquote>',
  });
  const find = (q: string) => idsAt(author, `/posts?q=${encodeURIComponent(q)}`);
  for (const q of ['분유', '분유'.normalize('NFD'), 'sLEEP 후기', '%', '육'])
    expect(await find(q)).toEqual([id]);
  for (const q of ['blockquote', '분유 기저귀', '_']) expect(await find(q)).toEqual([]);
});

test('photos are at most five, the author’s own, and follow the post', async () => {
  const [author, reader] = await members(app, 2);
  const images = await Promise.all(Array.from({ length: 7 }, () => author.upload('post')));
  expect((await author.post('/posts', { ...POST, images })).status).toBe(400);
  expect((await reader.post('/posts', { ...POST, images: [images[0]] })).status).toBe(400);
  const statuses = () => Promise.all(images.slice(0, 2).map(async (url) => (await reader.get(url)).status));
  expect(await statuses()).toEqual([404, 404]);
  const { id } = await write(author, { images: images.slice(0, 5) });
  expect(await statuses()).toEqual([200, 200]);
  expect((await app.guest.get(images[0])).status).toBe(401);
  await author.ok.patch(`/posts/${id}`, { title: '제목만' });
  expect(await statuses()).toEqual([200, 200]);
  await author.ok.patch(`/posts/${id}`, { images: [images[1]] });
  expect(await statuses()).toEqual([404, 200]);
  await author.ok.delete(`/posts/${id}`);
  expect((await author.get(images[1])).status).toBe(404);
});

test('file names: two Korean names give two files, named by the server', async () => {
  const member = await app.member();
  const send = async (purpose: string, name: string, width: number) =>
    (await member.ok.post(`/uploads?purpose=${purpose}`, fileForm(await picture(width), name))).url;
  const urls = [await send('id_document', '주민등록증.jpg', 40), await send('certificate', '자격증.jpg', 80)];
  for (const url of urls) expect(url).toMatch(/^\/files\/[\da-f-]{36}$/);
  const [first, second] = await Promise.all(urls.map((url) => member.get(url)));
  expect([first.status, second.status, first.bytes.equals(second.bytes)]).toEqual([200, 200, false]);
});

test('retry posts twice: a comment whose reply was lost is one comment and one notice', async () => {
  const [author, reader] = await members(app, 2);
  const { id } = await write(author);
  const send = () =>
    reader.ok.post(`/posts/${id}/comments`, { body: '<b>여기요</b>' }, { 'idempotency-key': 'k' });
  expect(await send()).toEqual(await send());
  await author.ok.post(`/posts/${id}/comments`, { body: '고마워요' });
  expect((await author.ok.get(`/posts/${id}/comments`)).items.map(({ body }) => body)).toEqual([
    '<b>여기요</b>',
    '고마워요',
  ]);
  expect(await noticesOf(author)).toEqual(['New comment on your post']);
});

test('only the author changes or deletes, and counts follow', async () => {
  const [author, reader] = await members(app, 2);
  const { id } = await write(author);
  const comment = await reader.ok.post(`/posts/${id}/comments`, { body: '오타' });
  const refused = [
    await reader.patch(`/posts/${id}`, { title: 'x' }),
    await reader.delete(`/posts/${id}`),
    await author.patch(`/comments/${comment.id}`, { body: 'x' }),
    await author.delete(`/comments/${comment.id}`),
  ];
  expect(refused.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect(await reader.ok.patch(`/comments/${comment.id}`, { body: '고침' })).toMatchObject({
    body: '고침',
    editedAt: expect.any(String),
  });
  expect(await reader.ok.put(`/posts/${id}/like`)).toMatchObject({
    liked: true,
    likeCount: 1,
    commentCount: 1,
  });
  await reader.ok.delete(`/comments/${comment.id}`);
  await reader.ok.delete(`/posts/${id}/like`);
  expect(await reader.ok.delete(`/posts/${id}/like`)).toMatchObject({
    liked: false,
    likeCount: 0,
    commentCount: 0,
  });
});

test('a block hides posts, photos and comments both ways', async () => {
  const [blocker, blocked, host] = await members(app, 3);
  const image = await blocked.upload('post');
  const [theirs, mine, shared] = [
    await write(blocked, { images: [image] }),
    await write(blocker),
    await write(host),
  ];
  await blocked.ok.post(`/posts/${shared.id}/comments`, { body: '안녕' });
  await blocker.ok.put(`/me/blocks/${blocked.id}`);
  expect(await idsAt(blocker, '/posts')).not.toContain(theirs.id);
  expect(await idsAt(blocked, '/posts')).not.toContain(mine.id);
  expect(await idsAt(blocker, `/posts/${shared.id}/comments`)).toEqual([]);
  expect((await blocker.get(image)).status).toBe(404);
  expect((await blocked.post(`/posts/${mine.id}/comments`, { body: '안녕' })).status).toBe(404);
});

test('a deleted account’s posts and comments are by "Former member"', async () => {
  const [author, reader] = await members(app, 2);
  const { id } = await write(author);
  await author.ok.post(`/posts/${id}/comments`, { body: '안녕' });
  await app.db.rows(sql`update users set deleted_at = created_at where id = ${author.id}`);
  const former = { authorId: null, author: { nickname: 'Former member', stage: null } };
  expect(await reader.ok.get(`/posts/${id}`)).toMatchObject(former);
  expect((await reader.ok.get(`/posts/${id}/comments`)).items).toMatchObject([former]);
});

test('the sample posts fill Mangwon and leave the counts right', async () => {
  await seedCommunity(app.ctx, await samplePeople(app.ctx));
  const { items } = await (await app.member()).ok.get('/posts?q=목욕');
  expect(items).toMatchObject([
    { likeCount: 8, commentCount: 2, images: [expect.any(String), expect.any(String)] },
  ]);
  expect(await app.audit()).toEqual([]);
});
