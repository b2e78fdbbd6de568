import { DAY, HOUR, koreanInstant, MINUTE } from '@dodam/domain/rules/time';
import { sql } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import { useApp } from '../support/app';
import { decline, fail, loseReply, meanwhile } from '../support/processor';
import { careKit, expectRefusal } from './people';

const app = useApp();
const { time, admin, booking, pass, passWeek, inbox } = careKit(app);
afterEach(async () => {
  app.processor.clearScripts();
  await app.expectCleanBooks();
  // Leaves nothing due for the next test's scripts to meet.
  await passWeek();
  await passWeek();
});

const reason = 'Goodwill';

describe('the charge', () => {
  test('a declined card cancels the booking and frees the time', async () => {
    const { url, sitter, mom } = await booking('requested', { paymentMethod: 'test_decline' });
    expect(await sitter.ok.post(`${url}/accept`)).toMatchObject({
      status: 'cancelled',
      endReason: 'payment_failed',
      address: null,
    });
    expect((await inbox(mom))[0]).toMatch(/payment failed/);
    expect((await (await booking('accepted', { mom, sitter })).read()).status).toBe('accepted');
  });

  test('with a lost reply, the time stays claimed until the job learns the outcome', async () => {
    const { url, sitter, read } = await booking('requested');
    const rival = await booking('requested', { sitter });
    app.processor.next('charge', loseReply);
    expect(await sitter.post(`${url}/accept`)).toMatchObject({
      status: 202,
      body: { status: 'requested', address: null },
    });
    await expectRefusal(sitter.post(`${rival.url}/accept`), 'time_taken');
    expect((await rival.read()).status).toBe('requested');
    await pass(MINUTE);
    expect([(await read()).status, (await rival.read()).status]).toEqual(['accepted', 'declined']);
  });

  test('one that never arrived is finished by accepting again, or else voided', async () => {
    const [again, left] = [await booking('requested'), await booking('requested')];
    app.processor.next('charge', fail, fail);
    for (const { sitter, url } of [again, left]) await sitter.ok.post(`${url}/accept`);
    expect((await again.sitter.ok.post(`${again.url}/accept`)).status).toBe('accepted');
    await pass(MINUTE);
    expect(await left.read()).toMatchObject({ status: 'cancelled', refunds: [] });
  });

  test.each([
    ['cancelled', ({ mom, url }) => mom.ok.post(`${url}/cancel`)],
    ['expired', async () => app.clock.advance(DAY)],
    ['declined', ({ sitter }) => admin(`caregivers/${sitter.id}/suspend`, { reason })],
  ])('a booking that is %s during the charge is refunded in full', async (status, rival) => {
    const made = await booking('requested');
    app.processor.next(
      'charge',
      meanwhile(() => rival(made)),
    );
    expect(await made.sitter.ok.post(`${made.url}/accept`)).toMatchObject({
      status,
      earning: 0,
      refunds: [{ amount: 45_000, status: 'paid' }],
    });
  });
});

describe('payouts', () => {
  test('a week ends on Sunday night, and is paid once', async () => {
    const { sitter, earnings } = await booking('completed');
    const monday = koreanInstant((await earnings()).nextPayoutDate);
    app.clock.set(new Date(+monday - 1));
    await app.runDue();
    expect((await earnings()).payouts).toEqual([]);
    await pass(1);
    await app.runDue();
    const { payouts, ...totals } = await earnings();
    expect([payouts, totals]).toMatchObject([
      [{ amount: 40_500, status: 'paid' }],
      { pending: 0, paid: 40_500 },
    ]);
    expect(koreanInstant(payouts[0].periodEnd, '24:00')).toEqual(monday);
    expect((await sitter.ok.get(`/earnings/payouts/${payouts[0].id}`)).earnings).toMatchObject([
      { net: 40_500, status: 'paid' },
    ]);
    await expectRefusal((await app.member()).get(`/earnings/payouts/${payouts[0].id}`), 'not_found');
  });

  test('a refunded booking pays nothing, however often the job runs', async () => {
    const { id, earnings } = await booking('completed');
    const operator = await app.operator();
    await expectRefusal(
      operator.post(`/admin/bookings/${id}/refund`, { reason, amount: 45_001 }),
      'invalid_input',
    );
    await admin(`bookings/${id}/refund`, { reason });
    await expectRefusal(operator.post(`/admin/bookings/${id}/refund`, { reason }), 'invalid_state');
    await passWeek();
    await app.runDue();
    expect(await earnings()).toMatchObject({ pending: 0, paid: 0, payouts: [] });
  });

  test('a refund after a payout carries forward until a later week covers it', async () => {
    const { id, mom, sitter, earnings } = await booking('completed');
    await passWeek();
    await admin(`bookings/${id}/refund`, { reason, amount: 20_000 });
    await passWeek();
    expect(await earnings()).toMatchObject({ pending: -18_000, payouts: [{ amount: 40_500 }] });
    await booking('completed', { mom, sitter, ...time(1) });
    await passWeek();
    expect(await earnings()).toMatchObject({ pending: 0, payouts: [{ amount: 22_500 }, { amount: 40_500 }] });
  });

  test('a refused or unanswered payout stays visible, is retried and is paid once', async () => {
    const { earnings } = await booking('completed');
    app.processor.next('payOut', decline, loseReply);
    await passWeek();
    await pass(HOUR);
    expect(await earnings()).toMatchObject({ pending: 40_500, payouts: [{ status: 'failed' }] });
    const [failed] = (await (await app.operator()).ok.get('/admin/payouts?status=failed')).items;
    expect(await admin(`payouts/${failed.id}/retry`)).toMatchObject({ status: 'paid', attempts: 3 });
  });
});

test('the audit notices an earning that was tampered with', async () => {
  const { id } = await booking('completed');
  const shift = (won) => app.db.rows(sql`update earnings set net = net + ${won} where booking_id = ${id}`);
  await shift(1);
  expect(await app.audit()).toEqual([
    expect.stringContaining(id),
    expect.stringContaining('unpaid earnings'),
  ]);
  await shift(-1);
});
