import { DAY } from '@dodam/domain/rules/time';
import { afterEach, describe, expect, test } from 'vitest';
import { useApp } from '../support/app';
import { meanwhile } from '../support/processor';
import { careKit } from './people';

const app = useApp();
const { time, caregiver, parent, admin, booking } = careKit(app);
afterEach(() => app.expectCleanBooks());

const accept = ({ sitter, url }) => sitter.post(`${url}/accept`);
const statuses = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();
const payments = (bookings) => bookings.map(({ status, paymentState }) => `${status} ${paymentState}`).sort();

describe.each([1, 2, 3])('at once, round %i', () => {
  test('of two overlapping requests one is accepted, and the other is not charged', async () => {
    const first = await booking('requested');
    const both = [first, await booking('requested', { sitter: first.sitter, ...time(2, '16:00', '18:00') })];
    expect(await statuses(both.map(accept))).toEqual([200, 409]);
    expect(payments(await Promise.all(both.map(({ read }) => read())))).toEqual([
      'accepted paid',
      'declined none',
    ]);
  });

  test('two caregivers accept one child', async () => {
    const first = await booking('requested');
    expect(await statuses([first, await booking('requested', { mom: first.mom })].map(accept))).toEqual([
      200, 409,
    ]);
  });

  test('a whole group accepts, and the parent is charged once', async () => {
    const [mom, ...sitters] = [await parent(), await caregiver(), await caregiver(), await caregiver()];
    const asked = await mom.askAll(sitters);
    expect(
      await statuses(asked.map(({ id }, index) => sitters[index].post(`/bookings/${id}/accept`))),
    ).toEqual([200, 409, 409]);
    expect(payments((await mom.ok.get('/bookings')).items)).toEqual([
      'accepted paid',
      'cancelled none',
      'cancelled none',
    ]);
  });

  test('accepting and cancelling five times each act once', async () => {
    const made = await booking('requested');
    const five = (call) => statuses(Array.from({ length: 5 }, call));
    expect(await five(() => accept(made))).toEqual(Array(5).fill(200));
    expect(await five(() => made.mom.post(`${made.url}/cancel`))).toEqual(Array(5).fill(200));
    expect((await made.read()).refunds).toMatchObject([{ amount: 45_000 }]);
  });

  test.each([
    ['a cancellation', ({ mom, url }) => mom.ok.post(`${url}/cancel`)],
    ['a suspension', ({ sitter }) => admin(`caregivers/${sitter.id}/suspend`, { reason: 'Reported' })],
  ])('%s against an acceptance leaves the parent owing nothing', async (_, rival) => {
    const made = await booking('requested');
    const [answer] = await Promise.all([accept(made), rival(made)]);
    const { status, paymentState, refunded } = await made.read();
    expect(answer.status).toBeLessThan(500);
    expect(['cancelled', 'declined']).toContain(status);
    expect(refunded).toBe(paymentState === 'paid' ? 45_000 : 0);
  });
});

test('the sweep expires a request while its charge is approved', async () => {
  const made = await booking('requested');
  app.processor.next('charge', async (real) => {
    const outcome = await real();
    app.clock.advance(DAY);
    await app.runDue();
    return outcome;
  });
  expect((await accept(made)).body).toMatchObject({ status: 'expired', refunds: [{ amount: 45_000 }] });
});

test('a parent cancels while the charge is on its way', async () => {
  const made = await booking('requested');
  app.processor.next(
    'charge',
    meanwhile(() => made.mom.ok.post(`${made.url}/cancel`)),
  );
  expect((await accept(made)).body).toMatchObject({ status: 'cancelled', refunds: [{ amount: 45_000 }] });
});

test('four runs of the jobs make one payout', async () => {
  const { earnings } = await booking('completed');
  app.clock.advance(7 * DAY);
  await Promise.all([1, 2, 3, 4].map(app.runDue));
  expect((await earnings()).payouts).toMatchObject([{ amount: 40_500, status: 'paid' }]);
});

test('messages sent together are all kept, in one order', async () => {
  const { url, mom, sitter } = await booking('accepted');
  await Promise.all(
    Array.from({ length: 12 }, (_, n) => (n % 2 ? mom : sitter).ok.post(`${url}/messages`, { body: `${n}` })),
  );
  expect(new Set((await mom.ok.get(`${url}/messages`)).items.map(({ number }) => number)).size).toBe(12);
});
