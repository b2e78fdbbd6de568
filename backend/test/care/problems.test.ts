import { DAY, HOUR, MINUTE } from '@dodam/domain/rules/time';
import { afterEach, describe, expect, test } from 'vitest';
import { useApp } from '../support/app';
import { careKit, expectRefusal } from './people';

const app = useApp();
const { caregiver, time, admin, booking, pass, passWeek, inbox } = careKit(app);
afterEach(() => app.expectCleanBooks());

const reason = 'Spoke with both sides';
const description = 'I was at the door at two.';

async function neverStarted() {
  const made = await booking('accepted');
  made.atStart(30 * MINUTE);
  return made;
}

describe('a session that was never started', () => {
  test('can no longer be started or cancelled at half price, and the parent can confirm it', async () => {
    const { url, mom, sitter, earnings } = await neverStarted();
    await expectRefusal(sitter.post(`${url}/start`), 'invalid_state');
    await expectRefusal(mom.post(`${url}/cancel`), 'invalid_state');
    await expectRefusal(sitter.post(`${url}/confirm`), 'invalid_state');
    expect((await mom.ok.post(`${url}/confirm`)).status).toBe('completed');
    expect((await earnings()).pending).toBe(40_500);
  });

  test('is refunded 24 hours after a no-show that nobody disputes', async () => {
    const { url, mom, sitter, read } = await neverStarted();
    await mom.ok.post(`${url}/no-show`);
    await pass(DAY - 1);
    expect((await read()).refunds).toEqual([]);
    app.clock.advance(1);
    await expectRefusal(sitter.post(`${url}/dispute`, { description }), 'invalid_state');
    await app.runDue();
    expect(await read()).toMatchObject({
      status: 'cancelled',
      endReason: 'no_show',
      refunds: [{ amount: 45_000 }],
    });
  });

  test('waits for the operator once the no-show is disputed', async () => {
    const { id, url, mom, sitter, read, earnings } = await neverStarted();
    await mom.ok.post(`${url}/no-show`);
    await sitter.ok.post(`${url}/dispute`, { description });
    await passWeek();
    expect(await read()).toMatchObject({
      status: 'accepted',
      problems: [{ kind: 'no_show_disputed', description: '' }],
    });
    expect(await admin(`bookings/${id}/settle`, { reason, amount: 15_000 })).toMatchObject({
      status: 'completed',
      problemOpen: false,
      problems: [{ description, resolution: reason }],
    });
    expect((await earnings()).pending).toBe(27_000);
  });

  test('goes to the operator after 48 hours of neither', async () => {
    const { id, url, mom } = await neverStarted();
    app.clock.advance(48 * HOUR);
    await expectRefusal(mom.post(`${url}/no-show`), 'invalid_state');
    await app.runDue();
    const operator = await app.operator();
    expect((await operator.ok.get('/admin/bookings?problem=true')).items).toMatchObject([
      { id, address: null },
    ]);
    await expectRefusal(
      operator.post(`/admin/bookings/${id}/cancel`, { reason, amount: 1 }),
      'invalid_input',
    );
    expect(await admin(`bookings/${id}/cancel`, { reason })).toMatchObject({
      problemOpen: false,
      refunds: [{ amount: 45_000 }],
    });
  });
});

test('a problem holds the earning until it is settled, and can be reported for 7 days', async () => {
  const { id, url, mom, sitter, earnings } = await booking('completed');
  await mom.ok.post(`${url}/problems`, { description });
  await expectRefusal(mom.post(`${url}/problems`, { description }), 'invalid_state');
  await passWeek();
  expect(await earnings()).toMatchObject({ pending: 40_500, held: 40_500, payouts: [] });
  await expectRefusal(sitter.post(`${url}/problems`, { description }), 'invalid_state');
  await admin(`bookings/${id}/settle`, { reason });
  await passWeek();
  expect(await earnings()).toMatchObject({ pending: 0, held: 0, paid: 40_500 });
});

test('a suspension ends requests and future bookings, and raises the alarm for one in progress', async () => {
  const current = await booking('in_progress');
  const { sitter, mom } = current;
  const future = await booking('accepted', { sitter });
  const asked = await booking('requested', { sitter, ...time(3) });
  await admin(`caregivers/${sitter.id}/suspend`, { reason });

  expect(await mom.finds(sitter)).toBe(false);
  expect((await asked.read()).status).toBe('declined');
  expect(await future.read()).toMatchObject({ status: 'cancelled', refunds: [{ amount: 45_000 }] });
  expect((await inbox(future.mom))[0]).toMatch(/no longer available/);
  expect((await inbox(mom))[0]).toMatch(/suspended/);
  expect((await inbox(await app.operator()))[0]).toBe('A booking needs an operator');
  expect(await sitter.ok.get(current.url)).toMatchObject({
    status: 'in_progress',
    address: null,
    parentPhone: null,
    problemOpen: true,
  });
  await expectRefusal(sitter.get(`${current.url}/care-sheet`), 'invalid_state');
  await expectRefusal(future.mom.ask(sitter), 'caregiver_unavailable');
});

test('a suspension takes the caregiver’s phone number from the parent, and leaves them messages', async () => {
  const sitter = await caregiver({ phone: '01099998888' });
  const { mom, url, read } = await booking('in_progress', { sitter });
  expect((await read()).caregiverPhone).toBe('010-9999-8888');
  await admin(`caregivers/${sitter.id}/suspend`, { reason });
  expect(await read()).toMatchObject({ caregiverPhone: null, sharedUntil: null });
  await expectRefusal(mom.get(`${url}/care-sheet`), 'invalid_state');
  await mom.ok.post(`${url}/messages`, { body: 'I am on my way' });
});
