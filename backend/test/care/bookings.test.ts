import { DAY, HOUR, MINUTE } from '@dodam/domain/rules/time';
import { afterEach, describe, expect, test } from 'vitest';
import { useApp } from '../support/app';
import { careKit, everyDay, expectRefusal } from './people';

const app = useApp();
const { time, caregiver, parent, booking, pass, inbox } = careKit(app);
afterEach(() => app.expectCleanBooks());

describe('a request', () => {
  test('two hours ahead is too soon, before any other reason; tomorrow costs 45,000', async () => {
    const [mom, sitter] = [await parent(), await caregiver()];
    const inHours = (hours) => new Date(+app.clock.now() + hours * HOUR).toISOString();
    await expectRefusal(mom.ask(sitter, { startAt: inHours(2), endAt: inHours(5) }), 'too_soon');
    await expectRefusal(mom.ask(mom, { startAt: inHours(2), endAt: inHours(2.1) }), 'too_soon');
    const estimate = await mom.ok.post(
      '/bookings/estimate',
      mom.need({ caregiverId: sitter.id, ...time(1) }),
    );
    expect(estimate).toMatchObject({ price: 45_000, lateRefund: 22_500, fullRefundBefore: time(0).startAt });
  });

  test("is refused for oneself, another's child or address, an unborn child and a changed price", async () => {
    const [mom, other, sitter] = [await parent(), await parent(), await caregiver()];
    const unborn = await mom.ok.post('/me/children', { dueDate: '2027-08-01' });
    const own = await sitter.ok.post('/me/children', { birthDate: '2024-01-01' });
    await expectRefusal(
      sitter.post('/bookings', mom.need({ caregiverId: sitter.id, childIds: [own.id] })),
      'invalid_input',
    );
    await expectRefusal(mom.ask(sitter, { childIds: [other.childId] }), 'not_found');
    await expectRefusal(mom.ask(sitter, { addressId: other.addressId }), 'not_found');
    await expectRefusal(mom.ask(sitter, { childIds: [unborn.id] }), 'invalid_input');
    await expectRefusal(mom.ask(sitter, { paymentMethod: 'cash' }), 'invalid_input');
    await expectRefusal(mom.ask(sitter, time(2, '14:00', '15:10')), 'invalid_input');
    await expectRefusal(mom.ask(sitter, { expectedPrice: 39_000 }), 'price_changed');
    expect((await mom.ok.get('/bookings')).items).toEqual([]);
  });

  test('is reminded of, cannot be accepted after 24 hours, and expires for both', async () => {
    const { url, sitter, read } = await booking('requested');
    await pass(22 * HOUR);
    await pass(HOUR);
    expect((await inbox(sitter)).filter((title) => /expires soon/.test(title))).toHaveLength(1);
    app.clock.advance(HOUR);
    await expectRefusal(sitter.post(`${url}/accept`), 'invalid_state');
    await app.runDue();
    expect([(await read()).status, (await sitter.ok.get(url)).status]).toEqual(['expired', 'expired']);
  });

  test('keeps its rate, and is checked again on acceptance', async () => {
    const { url, sitter, mom } = await booking('requested');
    await sitter.ok.patch('/caregiver/profile', { hourlyRate: 20_000, slots: everyDay('09:00', '12:00') });
    await expectRefusal(sitter.post(`${url}/accept`), 'outside_availability');
    await sitter.ok.patch('/caregiver/profile', { slots: everyDay('09:00', '18:00'), paused: true });
    await expectRefusal(mom.post(`${url}/accept`), 'invalid_state');
    await expectRefusal((await app.member()).post(`${url}/accept`), 'not_found');
    expect(await sitter.ok.post(`${url}/accept`)).toMatchObject({
      status: 'accepted',
      price: 45_000,
      fee: 4_500,
    });
    expect((await sitter.ok.post(`${url}/accept`)).timeline.map(({ status }) => status)).toEqual([
      'requested',
      'accepted',
    ]);
  });

  test('of two that overlap one is accepted, and the other parent is not charged', async () => {
    const first = await booking('requested');
    const { sitter } = first;
    const second = await booking('requested', { sitter, ...time(2, '16:00', '18:00') });
    const touching = await booking('requested', { sitter, ...time(2, '17:00', '18:00') });
    await sitter.ok.post(`${first.url}/accept`);
    await expectRefusal(sitter.post(`${second.url}/accept`), 'time_taken');
    expect(await second.read()).toMatchObject({ status: 'declined', paymentState: 'none', paymentRef: null });
    expect((await sitter.ok.post(`${touching.url}/accept`)).status).toBe('accepted');
  });

  test('one child is never in two accepted bookings', async () => {
    const first = await booking('requested');
    const second = await booking('requested', { mom: first.mom });
    await first.sitter.ok.post(`${first.url}/accept`);
    expect(await second.read()).toMatchObject({ status: 'declined', endReason: 'child_booked' });
    await expectRefusal(first.mom.ask(second.sitter), 'time_taken');
  });

  test('of three asked at once, the first to accept gets it at their own price', async () => {
    const mom = await parent();
    const sitters = [await caregiver(), await caregiver({ hourlyRate: 12_000 }), await caregiver()];
    const [a, b, c] = await mom.askAll(sitters);
    await sitters[0].ok.post(`/bookings/${a.id}/decline`);
    await sitters[1].ok.post(`/bookings/${b.id}/accept`);
    await expectRefusal(sitters[2].post(`/bookings/${c.id}/accept`), 'invalid_state');
    const { items } = await mom.ok.get(`/bookings?groupId=${a.groupId}`);
    expect(items.map(({ status, price }) => `${status} ${price}`).sort()).toEqual([
      'accepted 36000',
      'cancelled 45000',
      'declined 45000',
    ]);
  });
});

describe('cancelling', () => {
  test.each([
    ['mom', DAY + 1, 45_000, 0],
    ['mom', DAY, 22_500, 20_250],
    ['mom', 10 * HOUR, 22_500, 20_250],
    ['sitter', HOUR, 45_000, 0],
  ])('by %s %i ms ahead refunds %i and earns %i, once', async (who, ahead, amount, pending) => {
    const made = await booking('accepted');
    made.atStart(-ahead);
    await made[who].ok.post(`${made.url}/cancel`);
    expect(await made[who].ok.post(`${made.url}/cancel`)).toMatchObject({
      status: 'cancelled',
      address: null,
      earning: pending,
      refunds: [{ amount, status: 'paid' }],
    });
    expect((await made.earnings()).pending).toBe(pending);
  });

  test('a request is free, and a refund other than the one shown is refused', async () => {
    const request = await booking('requested');
    expect(await request.mom.ok.post(`${request.url}/cancel`)).toMatchObject({
      endReason: 'withdrawn',
      refunds: [],
    });
    const { mom, url, atStart } = await booking('accepted');
    atStart(-DAY);
    await expectRefusal(mom.post(`${url}/cancel`, { expectedRefund: 45_000 }), 'refund_changed');
  });
});

describe('a session', () => {
  test('starts within 30 minutes, and pays the booked price when it ends early', async () => {
    const { url, mom, sitter, atStart, earnings } = await booking('accepted');
    atStart(-30 * MINUTE - 1);
    await expectRefusal(sitter.post(`${url}/start`), 'invalid_state');
    await app.runDue();
    expect(await inbox(mom)).toContain('Your booking starts soon');
    atStart(-30 * MINUTE);
    await expectRefusal(sitter.post(`${url}/complete`), 'invalid_state');
    await sitter.ok.post(`${url}/start`);
    await expectRefusal(mom.post(`${url}/cancel`), 'invalid_state');
    await sitter.ok.post(`${url}/complete`);
    await sitter.ok.post(`${url}/complete`);
    expect(await earnings()).toMatchObject({
      pending: 40_500,
      paid: 0,
      sessions: [{ price: 45_000, fee: 4_500, net: 40_500 }],
    });
  });

  test('completes by itself two hours after its end', async () => {
    const { read } = await booking('in_progress');
    await pass(5 * HOUR - 1);
    expect((await read()).status).toBe('in_progress');
    await pass(1);
    expect((await read()).status).toBe('completed');
  });

  test('is reviewed by the parent, once, within 14 days of completion', async () => {
    const { id: bookingId, mom, sitter } = await booking('completed');
    await expectRefusal(sitter.post('/reviews', { bookingId, rating: 5 }), 'invalid_state');
    app.clock.advance(14 * DAY - 1);
    await mom.ok.post('/reviews', { bookingId, rating: 4, text: 'Asleep by eight.' });
    await expectRefusal(mom.post('/reviews', { bookingId, rating: 1 }), 'invalid_state');
    expect(await mom.ok.get(`/caregivers/${sitter.id}`)).toMatchObject({
      ratingAvg: 4,
      ratingCount: 1,
      sessionCount: 1,
      bookedByMe: 1,
      reviews: [{ text: 'Asleep by eight.', authorStage: 'toddler' }],
    });

    const late = await booking('completed');
    app.clock.advance(14 * DAY);
    await expectRefusal(late.mom.post('/reviews', { bookingId: late.id, rating: 5 }), 'invalid_state');
  });
});
