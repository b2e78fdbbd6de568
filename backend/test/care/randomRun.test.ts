import { bookingActions, isActive } from '@dodam/domain/rules/care/bookingMoves';
import { isFree } from '@dodam/domain/rules/care/availability';
import { DAY, HOUR, MINUTE } from '@dodam/domain/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testProcessor } from '../../src/libs/payments/testProcessor';
import { useApp } from '../support/app';
import { decline, fail, loseReply } from '../support/processor';
import { careKit, everyDay } from './people';

const app = useApp({ settings: { logLevel: 'error' } });
const { caregiver, parent, admin, pass, passWeek } = careKit(app);

const STEPS = 600;
const HALF_HOUR = 30 * MINUTE;
const reason = 'Decided by the operator';
const PATHS = { reportNoShow: 'no-show', disputeNoShow: 'dispute', reportProblem: 'problems' };

/** A processor never goes back on a key's first outcome, so scripted faults meet only keys that it has not seen. */
function keepFirstOutcomes() {
  const real = testProcessor(app.db);
  for (const step of ['charge', 'refund', 'payOut']) {
    const scripted = app.processor[step];
    app.processor[step] = async (request) =>
      ((await real.lookUp(request.key)).status === 'unknown' ? scripted : real[step])(request);
  }
}

test('a seeded run of both sides and the clock ends with clean books', { timeout: 600_000 }, async () => {
  keepFirstOutcomes();
  const dice = fc.sample(fc.noBias(fc.nat()), { seed: 20270106, numRuns: STEPS * 12 });
  const roll = (sides: number) => dice.pop()! % sides;
  const pick = (list) => list[roll(list.length)];

  const moms = [await parent(), await parent(), await parent()];
  const sitters = [
    await caregiver({ hourlyRate: 10_013 }),
    await caregiver({ hourlyRate: 15_001, slots: everyDay('08:00', '22:00') }),
    await caregiver({
      hourlyRate: 49_999,
      slots: [...everyDay('00:00', '03:00'), ...everyDay('12:00', '24:00')],
    }),
  ];
  const operator = await app.operator();
  const everyBooking = async (query = '') =>
    (await operator.ok.get(`/admin/bookings?limit=100&${query}`)).items;

  /** Search, the free times and the estimate must agree before anyone is asked. */
  async function ask() {
    const mom = pick(moms);
    const start = (Math.floor(+app.clock.now() / HALF_HOUR) + 5 + roll(56)) * HALF_HOUR;
    const span = {
      startAt: new Date(start).toISOString(),
      endAt: new Date(start + (2 + roll(8)) * HALF_HOUR).toISOString(),
    };
    const listed = (await mom.search({ ...span, childIds: mom.childId })).items.map(({ userId }) => userId);
    const sitter = pick(sitters);
    const times = await mom.get(`/caregivers/${sitter.id}/free-times?days=3&childIds=${mom.childId}`);
    const estimate = await mom.post('/bookings/estimate', mom.need({ ...span, caregiverId: sitter.id }));
    const free = listed.includes(sitter.id);
    expect([isFree(times.body.free ?? [], span), estimate.status === 200]).toEqual([free, free]);
    const asked = sitters.filter(({ id }) => listed.includes(id) && (id === sitter.id || roll(3) === 0));
    if (asked.length > 0)
      await mom.askAll(asked, { ...span, paymentMethod: roll(10) ? 'test_approve' : 'test_decline' });
  }

  /** Presses a button that the app would show, the main one more often than not. */
  async function act() {
    const [side, person] = roll(3) ? ['caregiver', pick(sitters)] : ['parent', pick(moms)];
    const { items } = await person.ok.get(`/bookings?limit=8${roll(4) ? '&scope=active' : ''}`);
    for (const booking of items.filter(() => roll(2))) {
      const actions = bookingActions(booking, side, app.clock.now());
      const action = roll(8)
        ? actions.find((name) => !['cancel', 'reportProblem'].includes(name))
        : pick(actions);
      if (!action) continue;
      const url = action === 'review' ? '/reviews' : `/bookings/${booking.id}/${PATHS[action] ?? action}`;
      const { status } = await person.post(url, {
        bookingId: booking.id,
        rating: 1 + roll(5),
        description: 'It went wrong',
      });
      // The list may be out of date by now, and a second problem is refused.
      expect([200, 202, 409]).toContain(status);
    }
  }

  async function operate() {
    const booking = pick(await everyBooking(pick(['problem=true', 'status=completed', 'status=accepted'])));
    if (!booking) return;
    const body = { reason, ...(roll(2) && { amount: 1 + roll(booking.price) }) };
    const action = booking.problemOpen ? 'settle' : pick(['refund', 'refund', 'cancel']);
    expect((await operator.post(`/admin/bookings/${booking.id}/${action}`, body)).status).toBeLessThan(500);
  }

  async function suspend() {
    const { id } = pick(sitters);
    await admin(`caregivers/${id}/suspend`, { reason });
    await admin(`caregivers/${id}/approve`);
  }

  async function goToNextStart() {
    const next = (await everyBooking('status=accepted')).findLast(
      ({ startAt }) => new Date(startAt) > app.clock.now(),
    );
    if (!next) return;
    app.clock.set(next.startAt);
    const [id, action] = roll(4) ? [next.caregiverId, 'start'] : [next.parentId, pick(['cancel', 'no-show'])];
    if (action === 'no-show') app.clock.advance(HALF_HOUR);
    await [...moms, ...sitters].find((person) => person.id === id)!.ok.post(`/bookings/${next.id}/${action}`);
  }

  const fault = async () =>
    app.processor.next(pick(['charge', 'refund', 'payOut']), pick([decline, fail, loseReply]));
  const weighted = [
    [ask, 22],
    [act, 45],
    [goToNextStart, 6],
    [() => pass(roll(4 * HOUR)), 10],
    [async () => app.clock.advance(roll(2 * HOUR)), 4],
    [() => pass(roll(2 * DAY)), 2],
    [operate, 5],
    [fault, 3],
    [suspend, 1],
  ].flatMap(([step, weight]) => Array(weight).fill(step));

  for (let step = 1; step <= STEPS; step++) {
    await pick(weighted)();
    if (step % 50 === 0) expect(await app.audit()).toEqual([]);
  }

  app.processor.clearScripts();
  await passWeek();
  for (const { id } of await everyBooking('problem=true')) await admin(`bookings/${id}/settle`, { reason });
  await passWeek();
  await passWeek();
  await app.expectCleanBooks();

  const all = (await Promise.all(moms.map((mom) => mom.ok.get('/bookings?limit=100')))).flatMap(
    ({ items }) => items,
  );
  expect(all.filter(isActive)).toEqual([]);
  expect(all.flatMap(({ refunds }) => refunds).filter(({ status }) => status !== 'paid')).toEqual([]);
  for (const sitter of sitters) {
    const { pending, paid } = await sitter.ok.get('/earnings');
    const earned = all
      .filter(({ caregiverId }) => caregiverId === sitter.id)
      .reduce((sum, { earning }) => sum + earning, 0);
    expect(paid + pending).toBe(earned);
    expect(pending).toBeLessThanOrEqual(0);
  }
  const events = all.flatMap(({ timeline }) => timeline.map(({ event }) => event));
  expect([...new Set(events)]).toEqual(
    expect.arrayContaining([
      'complete',
      'expire',
      'supersede',
      'parentCancel',
      'paymentDeclined',
      'refund',
      'settle',
      'review',
    ]),
  );
});
