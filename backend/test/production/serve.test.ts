import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startPostgres } from '../../../scripts/postgres.mjs';
import { readEnvironment, serveSettings } from '../../src/cli/environment';
import { CARDS } from './support/bridge';
import { cleanUp, newFolder, run, start, type Running } from './support/commands';
import { until } from './support/loopback';
import { KEY, startOutside, type Outside } from './support/outside';
import { clientOf, orderOne, PRODUCT, signIn } from './support/shopper';

let outside: Outside;
beforeAll(async () => void (outside = await startOutside()));
afterAll(async () => {
  await cleanUp();
  outside.close();
});

test('serve names every missing setting', async () => {
  const { code, output } = await run(['serve', '--data', newFolder()]);
  expect(code).toBe(1);
  for (const name of ['KEYS', 'SMTP_URL', 'SMS_URL', 'PROCESSOR_URL', 'PROCESSOR_SECRET'])
    expect(output).toContain(`DODAM_${name}`);
});

test.each([
  ['DODAM_KEYS', 'hunter2', 'DODAM_KEYS needs 32'],
  ['DODAM_PROCESSOR_URL', 'http://pay.example.com', 'must use https'],
  ['DODAM_PROCESSOR_URL', 'pay', 'must be an http or https URL'],
  ['DODAM_CORS_ORIGINS', '*', 'must list origins'],
  ['DODAM_TRUSTED_PROXIES', 'true', 'must list IP addresses'],
  ['DODAM_RATE_FACTOR', 'lots', 'whole number'],
  ['DODAM_S3_URL', 'https://files.example.com/dodam', 'DODAM_S3_SECRET_KEY is missing'],
  ['DODAM_BUSINESS_NAME', '도담', 'DODAM_BUSINESS_PHONE is missing'],
])('%s=%s is refused', (name, value, complaint) => {
  expect(() => readEnvironment({ ...outside.env, [name]: value }, serveSettings)).toThrow(complaint);
});

describe('two processes on one PostgreSQL', () => {
  let postgres, one: Running, other: Running, buyer, product;
  const askCode = (server: Running, contact: string, from?: string) =>
    clientOf(server).post('/auth/otp/request', { contact }, from ? { 'x-forwarded-for': from } : {});

  beforeAll(async () => {
    postgres = await startPostgres({ fsync: 'off' });
    const web = newFolder();
    writeFileSync(join(web, 'index.html'), '<script src="/app/main.js"></script>');
    const env = { ...outside.env, DATABASE_URL: postgres.url(), DODAM_DATA: newFolder(), DODAM_WEB_DIR: web };
    [one, other] = await Promise.all([
      start(['serve'], { ...env, DODAM_METRICS_PORT: '0' }),
      start(['serve'], { ...env, DODAM_TRUSTED_PROXIES: '127.0.0.1' }),
      run(['admin', 'add', 'owner@example.com'], env),
    ]);
    product = await (
      await signIn(one, 'owner@example.com', outside.mail.codeFor)
    ).ok.post('/admin/products', PRODUCT);
    buyer = await signIn(one, 'haru.mom@example.com', outside.mail.codeFor);
  });
  afterAll(() => postgres.remove());

  test('someone signed in by a mailed code buys through the HTTP processor', async () => {
    expect((await buyer.ok.post('/me/payment-methods/page')).url).toContain(buyer.user.id);
    const { id } = await orderOne(buyer, product);
    expect((await buyer.post(`/orders/${id}/pay`, { paymentMethod: CARDS.declining })).body.code).toBe(
      'payment_declined',
    );
    const paid = await clientOf(other, buyer.accessToken).ok.post(`/orders/${id}/pay`, {
      paymentMethod: CARDS.good,
    });
    expect([paid.status, outside.bridge.balance()]).toEqual(['paid', 28_000]);
    await buyer.ok.post(`/orders/${id}/cancel`);
    expect(outside.bridge.balance()).toBe(0);
  });

  test('has none of the stand-ins', async () => {
    const guest = clientOf(one);
    expect(await guest.ok.get('/info')).toEqual({ demo: null, business: null });
    expect(
      (await guest.post('/auth/otp/verify', { contact: 'admin@example.com', code: '000000' })).status,
    ).toBe(400);
    expect((await guest.post('/dev/clock', { now: '2030-01-01T00:00:00Z' })).status).toBe(404);
    const { id } = await orderOne(buyer, product);
    expect((await buyer.post(`/orders/${id}/pay`, { paymentMethod: 'test_approve' })).status).toBe(400);
  });

  test('sends security headers, and lets no other site read it', async () => {
    const { headers } = await clientOf(one).get('/health', undefined, {
      origin: 'https://elsewhere.example',
    });
    expect(headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'strict-transport-security': expect.any(String),
    });
    expect(headers).not.toHaveProperty('access-control-allow-origin');
    const page = await clientOf(one).get('/app/orders');
    const [, nonce] = /script-src 'self' 'nonce-([^']+)';/.exec(page.headers['content-security-policy'])!;
    expect(page.bytes.toString()).toContain(`nonce="${nonce}"`);
  });

  test('keeps its metrics off the public port', async () => {
    expect((await clientOf(one).get('/metrics')).status).toBe(404);
    const metrics = await fetch(/Metrics are at (\S+)/.exec(one.output())![1]);
    expect(await metrics.text()).toContain('route="/admin/products"');
  });

  test("counts one contact's codes across both", async () => {
    const answers = await Promise.all(
      [one, other, one, other, one, other, one, other].map((server) => askCode(server, '010-2222-3333')),
    );
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(5);
  });

  test('logs a request id, and no contact, code, token or address', async () => {
    const refused = await askCode(one, 'nobody@example.com');
    expect(refused.status).toBe(503);
    const last = await buyer.get('/products?q=my-secret-search');
    await until('the log', () => one.output().includes(last.headers['x-request-id']));
    const lines = one
      .output()
      .split('\n')
      .filter((line) => line.includes('requestId'))
      .join('\n');
    expect(lines).toContain('The mail server did not take the code');
    const code = outside.mail.codeFor('haru.mom@example.com');
    for (const secret of [
      '@example.com',
      'eyJ',
      '예시로',
      '1234-5678',
      '127.0.0.1',
      'my-secret-search',
      KEY,
      `"${code}`,
      ` ${code}`,
    ]) {
      expect(lines).not.toContain(secret);
    }
  });

  test('believes X-Forwarded-For only from a trusted proxy, and counts an IPv6 network as one', async () => {
    const statuses = async (server: Running, from: (n: number) => string) => {
      const seen = new Set<number>();
      for (let n = 10; n < 42; n++) seen.add((await askCode(server, `010-4444-00${n}`, from(n))).status);
      return [...seen];
    };
    expect(await statuses(one, (n) => `203.0.113.${n}`)).toEqual([200, 429]);
    expect(await statuses(other, (n) => `203.0.113.${n}`)).toEqual([200]);
    expect(await statuses(other, (n) => `2001:db8::${n}`)).toEqual([200, 429]);
  });

  test('answers 503 while the database is away, and recovers by itself', async () => {
    postgres.halt('immediate');
    expect([(await buyer.get('/cart')).status, (await buyer.get('/health')).status]).toEqual([503, 503]);
    postgres.start();
    await until('recovery', async () => (await buyer.get('/cart')).status === 200);
  });

  test('a stop signal finishes the payment in flight', async () => {
    const { id } = await orderOne(buyer, product);
    let stopped;
    outside.bridge.mischief = async (operation, act) => {
      if (operation !== 'charge') return act();
      stopped = one.stop();
      await until('the port to close', () =>
        fetch(`${one.url}/info`).then(
          () => false,
          () => true,
        ),
      );
      return act();
    };
    expect((await buyer.ok.post(`/orders/${id}/pay`, { paymentMethod: CARDS.good })).status).toBe('paid');
    expect(await stopped).toBe(0);
  });
});
