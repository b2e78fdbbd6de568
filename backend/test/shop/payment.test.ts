import { HOUR, MINUTE, SECOND } from '@dodam/domain/rules/time';
import { afterEach, expect, test } from 'vitest';
import { useApp } from '../support/app';
import { decline, fail, loseReply, meanwhile, type Script } from '../support/processor';
import { APPROVE, codeOf, line, QUIET, useShop } from './support';

const app = useApp(QUIET);
const shop = useShop(app);
afterEach(async () => {
  app.processor.clearScripts();
  await app.expectCleanBooks();
});

const stall: Script = async () => ({ status: 'pending' });

async function placed() {
  const [product, buyer] = [await shop.product({ stock: 1 }), await app.member()];
  await shop.dealOn(product);
  const path = `/orders/${(await shop.order(buyer, [line(product)])).body.id}`;
  return {
    product,
    buyer,
    path,
    pay: (headers?) => buyer.post(`${path}/pay`, APPROVE, headers),
    read: () => buyer.ok.get(path),
  };
}

test('paying again, with a key or without, charges once', async () => {
  const { pay, read } = await placed();
  const first = await pay({ 'idempotency-key': 'a' });
  expect(first.body).toEqual(await read());
  app.processor.next('charge', decline);
  for (const headers of [{ 'idempotency-key': 'a' }, { 'idempotency-key': 'b' }, {}]) {
    expect((await pay(headers)).body).toEqual(first.body);
  }
});

test("a retry after the processor's reply was lost finds the one charge", async () => {
  const { pay } = await placed();
  app.processor.next('charge', loseReply);
  expect(await pay({ 'idempotency-key': 'a' })).toMatchObject({
    status: 202,
    body: { paymentState: 'processing' },
  });
  expect(await pay({ 'idempotency-key': 'a' })).toMatchObject({ status: 200, body: { status: 'paid' } });
});

test('while a payment is open, the order is not dropped, replaced or expired', async () => {
  const { pay, read, buyer, path, product } = await placed();
  app.clock.advance(14 * MINUTE);
  app.processor.next('charge', stall, stall);
  app.processor.next('lookUp', stall);
  expect([(await pay()).status, (await pay()).status]).toEqual([202, 202]);
  expect(codeOf(await buyer.post(`${path}/cancel`))).toBe('invalid_state');
  expect(codeOf(await shop.order(buyer, [line(await shop.product())]))).toBe('invalid_state');
  await shop.later(2 * MINUTE);
  expect([(await read()).status, await shop.stockOf(product)]).toEqual(['pending_payment', 0]);
  await shop.later(MINUTE);
  expect([(await read()).status, await shop.stockOf(product)]).toEqual(['cancelled', 1]);
});

test('a payment that starts at 14:58 and is approved at 15:03 keeps its goods', async () => {
  const { pay, product } = await placed();
  app.clock.advance(15 * MINUTE - 2 * SECOND);
  app.processor.next(
    'charge',
    meanwhile(() => shop.later(5 * SECOND)),
  );
  expect([(await pay()).body.status, await shop.stockOf(product)]).toEqual(['paid', 0]);
});

test('a payment that starts at the deadline is refused uncharged, sweep or no sweep', async () => {
  const { pay, read } = await placed();
  app.clock.advance(15 * MINUTE);
  expect(codeOf(await pay())).toBe('invalid_state');
  await app.runDue();
  expect(codeOf(await pay())).toBe('invalid_state');
  expect((await read()).paymentState).toBe('unpaid');
});

test('a charge that the job voids while it is on its way takes no money', async () => {
  const { pay } = await placed();
  app.processor.next(
    'charge',
    meanwhile(() => shop.later(MINUTE)),
  );
  expect(codeOf(await pay())).toBe('payment_declined');
  expect((await pay()).body.status).toBe('paid');
});

test('an address changed during the charge is the one that the paid order has', async () => {
  const { pay, buyer, product } = await placed();
  app.processor.next(
    'charge',
    meanwhile(() => shop.order(buyer, [line(product)], { note: '경비실' })),
  );
  expect((await pay()).body).toMatchObject({ status: 'paid', note: '경비실' });
});

test('cancelling after the deal has ended refunds what was paid, and restocks once', async () => {
  const { pay, buyer, path, product } = await placed();
  await pay();
  await shop.later(3 * HOUR);
  await buyer.ok.post(`${path}/cancel`);
  const order = await buyer.ok.post(`${path}/cancel`);
  expect(order.refunds).toMatchObject([{ amount: 22_000, status: 'paid' }]);
  expect(order.timeline.map(({ status, amount }) => [status, amount])).toEqual([
    ['pending_payment', null],
    ['paid', 22_000],
    ['cancelled', 22_000],
  ]);
  expect([await shop.stockOf(product), codeOf(await pay())]).toEqual([1, 'invalid_state']);
});

test('a refund that fails is pending, listed for the operator, and then paid once', async () => {
  const { pay, read, buyer, path } = await placed();
  await pay();
  app.processor.next('refund', fail);
  const { id, refunds } = await buyer.ok.post(`${path}/cancel`);
  expect(refunds).toMatchObject([{ amount: 22_000, status: 'pending' }]);
  expect((await shop.admin('get', '/refunds')).items).toMatchObject([{ subjectId: id, failures: 1 }]);
  await shop.later(MINUTE);
  expect((await read()).refunds).toMatchObject([{ amount: 22_000, status: 'paid' }]);
});

const faults = { decline, stall, fail, loseReply };
const unsure = ['stall', 'fail', 'loseReply'];
const plots = [
  ...Object.keys(faults).map((fault) => ({ charge: fault })),
  ...unsure.flatMap((fault) => [
    { charge: 'loseReply', lookUp: fault },
    { charge: 'fail', void: fault },
  ]),
  ...Object.keys(faults).map((fault) => ({ refund: fault })),
];

test.each(plots)('no won is lost when the processor does %j', async (plot: any) => {
  const { pay, read, buyer, path, product } = await placed();
  for (const [step, fault] of Object.entries<string>(plot))
    app.processor.next(step as any, faults[fault], faults[fault]);
  await pay();
  for (let round = 0; round < 4; round++) await shop.later(6 * MINUTE);
  const charged = !plot.charge || plot.charge === 'loseReply';
  expect((await read()).status).toBe(charged ? 'paid' : 'cancelled');

  await buyer.ok.post(`${path}/cancel`);
  for (let round = 0; round < 2; round++) await shop.later(HOUR);
  expect((await read()).refunds).toMatchObject(charged ? [{ amount: 22_000, status: 'paid' }] : []);
  expect(await shop.stockOf(product)).toBe(1);
});
