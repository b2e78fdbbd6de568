import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { httpProcessor } from '../../src/libs/payments/httpProcessor';
import { CARDS, SECRET, startBridge } from './support/bridge';
import { until } from './support/loopback';

// With BRIDGE_URL and the rest set, this checks a real bridge. See docs/integrations.md.
const own = process.env.BRIDGE_URL ? undefined : await startBridge();
const {
  BRIDGE_URL: url = own!.url,
  BRIDGE_SECRET: secret = SECRET,
  BRIDGE_USER: userId = randomUUID(),
  BRIDGE_GOOD_METHOD: good = CARDS.good,
  BRIDGE_DECLINING_METHOD: declining = CARDS.declining,
  BRIDGE_ACCOUNT: account = '{"bank":"국민","number":"123-456-789012","holder":"김도담"}',
} = process.env;
afterAll(() => own?.close());

const processor = httpProcessor({ url, secret });
const attempt = (method = good) => ({ key: randomUUID(), userId, method, amount: 1000 });

/** Repeats the call, as the API does, while it is pending. */
const ended = (call) =>
  until('an outcome', async () => {
    const outcome = await call();
    return outcome.status !== 'pending' && outcome;
  });
const charge = (request) => ended(() => processor.charge(request));
const refund = (chargeKey, amount, key = `${randomUUID()}.1`) =>
  ended(() => processor.refund({ key, chargeKey, amount }));

test("lists a person's methods and gives a page to add one", async () => {
  expect((await processor.methods(userId, 'ko')).map(({ id }) => id)).toContain(good);
  expect(await processor.methodPage(userId, 'ko')).toMatch(/^https?:/);
});

test('refuses a call signed with another secret, and charges nothing', async () => {
  const request = attempt();
  await expect(httpProcessor({ url, secret: `${secret}x` }).charge(request)).rejects.toThrow('answered 401');
  expect(await processor.lookUp(request.key)).toEqual({ status: 'unknown' });
});

test('a key charges once, also when it is sent several times at once', async () => {
  const request = attempt();
  const [first, ...others] = await Promise.all([1, 2, 3].map(() => charge(request)));
  expect(first.status).toBe('approved');
  expect([...others, await processor.lookUp(request.key)]).toEqual([first, first, first]);
});

test('a decline stays a decline', async () => {
  const request = attempt(declining);
  expect(await charge(request)).toEqual({ status: 'declined' });
  expect(await processor.lookUp(request.key)).toEqual({ status: 'declined' });
});

test('a voided key never charges, even if the charge arrives later', async () => {
  const request = attempt();
  expect(await ended(() => processor.void(request.key))).toEqual({ status: 'voided' });
  expect(await charge(request)).toEqual({ status: 'voided' });
});

test('voiding leaves an approved charge as it is', async () => {
  const request = attempt();
  const approval = await charge(request);
  expect(await processor.void(request.key)).toEqual(approval);
});

test('a refund key pays once, and refunds stop at the charge', async () => {
  const request = attempt();
  await charge(request);
  const key = `${randomUUID()}.1`;
  const first = await refund(request.key, 600, key);
  expect(first.status).toBe('approved');
  expect(await refund(request.key, 600, key)).toEqual(first);
  expect((await refund(request.key, 401)).status).toBe('declined');
  expect((await refund(request.key, 400)).status).toBe('approved');
});

test('a payout key pays once', async () => {
  const request = { key: `${randomUUID()}.0`, amount: 1000, account: JSON.parse(account) };
  const first = await ended(() => processor.payOut(request));
  expect(first.status).toBe('approved');
  expect(await processor.payOut(request)).toEqual(first);
});
