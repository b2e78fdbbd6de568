import { DAY } from '@dodam/domain/rules/time';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { useApp } from '../support/app';
import { fileForm, picture } from '../support/client';

const app = useApp();
const PDF = Buffer.from('%PDF-1.4\nsecret resident number\n%%EOF');

test('a picture is stored upright, without metadata, and served as WebP in fixed widths', async () => {
  const person = await app.member();
  const sideways = await sharp(await picture(2000, 1000))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Copyright: 'home' } })
    .toBuffer();
  const url = await person.upload('post', sideways);
  const full = await sharp((await person.get(url)).bytes).metadata();
  expect(full).toMatchObject({ format: 'webp', width: 1000, height: 2000 });
  expect(full.exif).toBeUndefined();
  expect((await sharp((await person.get(`${url}?w=300`)).bytes).metadata()).width).toBe(400);
});

test.each([
  ['SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 400],
  ['PDF as a photo', async () => PDF, 400],
  ['empty', async () => Buffer.alloc(0), 400],
  ['cut short', async () => (await picture(900, 900)).subarray(0, 700), 400],
  ['over 10 MB', async () => Buffer.alloc(10 * 2 ** 20 + 1), 413],
  ['over 50 megapixels', () => picture(8000, 6400), 413],
])('a file is judged by its content: %s', async (_kind, bytes, status) => {
  const person = await app.member();
  expect((await person.post('/uploads?purpose=post', fileForm(await bytes(), 'photo.jpg'))).status).toBe(
    status,
  );
});

test('documents with Korean names become two encrypted, private files', async () => {
  const [person, stranger, operator] = [await app.member(), await app.member(), await app.operator()];
  const send = async (name: string) =>
    (await person.ok.post('/uploads?purpose=id_document', fileForm(PDF, name))).url;
  const [first, second] = [await send('주민등록증.jpg'), await send('자격증.jpg')];
  expect(first).not.toBe(second);
  expect((await person.get(first)).bytes).toEqual(PDF);
  const id = first.split('/').at(-1);
  expect((await app.ctx.ports.files.get(id))!.includes('secret')).toBe(false);
  expect((await app.guest.get(first)).status).toBe(401);
  expect((await app.guest.get(`/pictures/${id}`)).status).toBe(404);
  expect((await stranger.get(first)).status).toBe(404);
  expect((await operator.get(first)).status).toBe(404);
});

test('only operators add product pictures, which are public', async () => {
  const person = await app.member();
  expect((await person.post('/uploads?purpose=product', fileForm(await picture()))).status).toBe(403);
  const url = await (await app.operator()).upload('product');
  expect((await app.guest.get(url)).headers['content-type']).toBe('image/webp');
});

test('an upload that no record took is purged after a week', async () => {
  const person = await app.member();
  const url = await person.upload('post');
  app.clock.advance(7 * DAY);
  await app.runDue();
  expect((await person.get(url)).status).toBe(404);
  expect(await app.ctx.ports.files.get(url.split('/').at(-1)!)).toBeUndefined();
});
