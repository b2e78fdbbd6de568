import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { useApp } from '../support/app';
import { fileForm } from '../support/client';
import { meanwhile } from '../support/processor';
import { orderOne, PRODUCT } from './support/shopper';
import { until } from './support/loopback';

/** A few kilobytes that unpack to a black picture of any size. */
function blackPng(width: number, height: number, interlaced = false): Buffer {
  const number = (value: number) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  const chunk = (name: string, data: Buffer) => {
    const named = Buffer.concat([Buffer.from(name), data]);
    return [number(data.length), named, number(crc32(named))];
  };
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    ...chunk(
      'IHDR',
      Buffer.concat([number(width), number(height), Buffer.from([1, 0, 0, 0, Number(interlaced)])]),
    ),
    ...chunk('IDAT', deflateSync(Buffer.alloc((Math.ceil(width / 8) + 1) * height))),
    ...chunk('IEND', Buffer.alloc(0)),
  ]);
}

describe('sizes', () => {
  const app = useApp();
  const JSON_TYPE = { 'content-type': 'application/json' };

  test('oversized and deeply nested bodies and huge pictures are refused within 150 MB', async () => {
    const member = await app.member();
    await member.upload('post');
    const bodies: [string, number][] = [
      [JSON.stringify({ name: 'a'.repeat(5_000_000) }), 413],
      ['['.repeat(100_000) + ']'.repeat(100_000), 400],
      [`{"name":"하루","birthDate":"2025-03-01","more":${'{"a":'.repeat(30_000)}1${'}'.repeat(30_001)}`, 400],
      [JSON.stringify({ name: Array(100_000).fill(1) }), 413],
      ['{"__proto__":{"role":"admin"}}', 400],
    ];
    const files = [
      blackPng(20_000, 20_000),
      blackPng(7000, 7000, true),
      blackPng(900_000, 2),
      Buffer.alloc(11 * 1024 * 1024),
    ];
    const before = process.memoryUsage.rss();
    let peak = before;
    const watch = setInterval(() => (peak = Math.max(peak, process.memoryUsage.rss())), 5);
    for (const [body, status] of bodies)
      expect((await member.post('/me/children', body, JSON_TYPE)).status).toBe(status);
    for (const file of files)
      expect((await member.post('/uploads?purpose=post', fileForm(file))).status).toBe(413);
    clearInterval(watch);
    expect(peak - before).toBeLessThan(150e6);
  });

  test('the largest picture allowed is taken', async () => {
    const member = await app.member();
    const { bytes } = await member.get(await member.upload('post', blackPng(7000, 7000)));
    expect((await sharp(bytes).metadata()).width).toBe(1600);
  });
});

describe('rates', () => {
  const app = useApp({ settings: { rateFactor: 1 } });

  test("one person's flood is refused, and holds up nobody at the same address", async () => {
    const [flooder, neighbor] = [await app.signIn(), await app.signIn()];
    const answers = await Promise.all(Array.from({ length: 610 }, () => flooder.get('/info')));
    const refused = answers.filter(({ status }) => status === 429);
    expect(refused).toHaveLength(10);
    expect(refused[0]).toMatchObject({
      body: { code: 'too_many_requests' },
      headers: { 'retry-after': expect.anything() },
    });
    expect((await neighbor.get('/me')).status).toBe(200);
  });
});

describe('overload', () => {
  const app = useApp({ settings: { maxInFlight: 1 } });

  test('a call beyond the limit is shed at once, and the one in hand finishes', async () => {
    const buyer = await app.member();
    const { id } = await orderOne(buyer, await (await app.operator()).ok.post('/admin/products', PRODUCT));
    let shed;
    app.processor.next(
      'charge',
      meanwhile(async () => (shed = await app.guest.get('/products'))),
    );
    expect((await buyer.ok.post(`/orders/${id}/pay`, { paymentMethod: 'test_approve' })).status).toBe('paid');
    expect(shed).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    expect((await app.guest.get('/products')).status).toBe(200);
  });

  test('calls are shed while the event loop stays behind, and served once it has caught up', async () => {
    const status = async () => (await app.guest.get('/products')).status;
    let jam = setImmediate(function block() {
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 1100);
      jam = setImmediate(block);
    });
    try {
      await until('shedding', async () => (await status()) === 503);
      expect([await status(), await status()]).toEqual([503, 503]);
    } finally {
      clearImmediate(jam);
    }
    await until('an answer', async () => (await status()) === 200);
  });
});
