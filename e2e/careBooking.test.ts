import { addDays, DAY, HOUR, koreanDate, koreanInstant, MINUTE, plus } from '@dodam/domain/rules/time';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { control, fill, gone, see, shoot, tap, text, useDemo } from './support/app';
import { approvedCaregiver, requestFor } from './support/caregivers';

const demo = useDemo('--empty');

/** Moves the clock to the next day at this Korean time, and gives that day. */
async function tomorrowAt(time: string) {
  const day = addDays(koreanDate(await demo.now()), 1);
  await demo.moveClock(koreanInstant(day, time));
  return day;
}

const dayName = (date: string) =>
  new RegExp(`^${new Date(date).toUTCString().slice(0, 3)} ${Number(date.slice(8))} `);

async function pickInCalendar(page: Page, date: string) {
  if (date.endsWith('-01')) await tap(page, 'Next month');
  await tap(page, dayName(date), 'checkbox');
}

async function acceptedBooking(nickname: string) {
  const caregiver = await approvedCaregiver(demo, nickname);
  const asked = await requestFor(demo, caregiver);
  await caregiver.post(`/bookings/${asked.booking.id}/accept`, {});
  return { ...asked, caregiver, path: `/bookings/${asked.booking.id}` };
}

test('acceptance check 9: two hours ahead is rejected, and tomorrow is estimated at 45,000', async () => {
  await approvedCaregiver(demo, 'Sunny');
  const today = await tomorrowAt('10:00');
  const parent = await demo.member();
  const page = await demo.open(parent);
  await tap(page, 'Care', 'tab');
  await tap(page, /Sunny.*Every day 08:00–22:00/);
  await tap(page, /^Request$/);
  await tap(page, 'Add a child');
  await fill(page, 'Name or nickname', 'Haru');
  await fill(page, 'Birth date', addDays(today, -430));
  await tap(page, /^Save$/);
  await see(page, 'Haru has no care card yet');

  await tap(page, 'Other date or time');
  await fill(page, /^Start time/, '12:00');
  await see(page, 'The start must be at least 3 hours ahead.');
  expect(await control(page, 'Send request').isDisabled()).toBe(true);
  await shoot(page, 'care-too-soon');

  await pickInCalendar(page, addDays(today, 1));
  await see(page, '₩15,000 × 3 hours');
  await see(page, /Estimated price\s*₩45,000/);
  await see(page, /12:00 for a full refund \(₩45,000\), later for half \(₩22,500\)/);
  await tap(page, 'Send request · ₩45,000');
  await see(page, 'Waiting for Sunny');
  expect((await parent.get('/bookings')).items).toMatchObject([
    { status: 'requested', price: 45_000, startAt: koreanInstant(addDays(today, 1), '12:00').toISOString() },
  ]);
});

test('acceptance check 10: a request not answered for 24 hours shows as expired to both sides', async () => {
  const caregiver = await approvedCaregiver(demo, 'Miso');
  const { parent } = await requestFor(demo, caregiver);
  const pages = [
    await demo.open(parent, { path: '/bookings' }),
    await demo.open(caregiver, { path: '/bookings' }),
  ];
  for (const page of pages) await see(page, 'Requested');
  await see(pages[1], 'You earn ₩40,500');
  await see(pages[1], /23:5\d:\d\d left to answer/);
  await shoot(pages[1], 'care-requests');

  await demo.advanceClock(DAY);
  for (const page of pages) {
    await tap(page, 'Past', 'radio');
    await tap(page, /Expired/);
    await see(page, 'No answer in time');
    expect(await page.getByRole('button', { name: /^(Accept|Withdraw request)$/ }).count()).toBe(0);
  }
  await see(pages[0], 'Miso did not answer in time. You were not charged.');
  await shoot(pages[0], 'care-expired');
});

test('acceptance check 11: cancelling 10 hours before the start records a 50% refund', async () => {
  const { parent, caregiver, booking, path } = await acceptedBooking('Juni');
  await demo.moveClock(plus(booking.startAt, -10 * HOUR));
  const page = await demo.open(parent, { path });
  await tap(page, 'Cancel booking');
  await see(page, 'you get back half: ₩22,500 of ₩45,000');
  await shoot(page, 'care-cancel');
  await tap(page, 'Cancel booking');
  await see(page, 'You cancelled this booking.');
  await see(page, /Refunded\s*−₩22,500/);
  expect((await parent.get(path)).refunds).toMatchObject([{ amount: 22_500, status: 'paid' }]);
  await see(await demo.open(caregiver, { path }), /You earn\s*₩20,250/);
});

test('a refund that shrinks while the question is open is refused, not paid out', async () => {
  const { parent, booking, path } = await acceptedBooking('Dasom');
  const page = await demo.open(parent, { path });
  await tap(page, 'Cancel booking');
  await see(page, 'You get a full refund of ₩45,000.');
  await demo.moveClock(plus(booking.startAt, -23 * HOUR));
  await tap(page, 'Cancel booking');
  await see(page.getByRole('alert'), '22,500');
  expect((await parent.get(path)).status).toBe('accepted');
});

test('a no-show is reported, disputed and handed to the operator', async () => {
  const { parent, caregiver, booking, path } = await acceptedBooking('Hana');
  await demo.moveClock(plus(booking.startAt, 31 * MINUTE));
  const [home, away] = [await demo.open(parent, { path }), await demo.open(caregiver, { path })];
  await see(away, 'It is too late to start.');
  await see(home, 'Tell us whether care took place.');
  await shoot(home, 'care-never-started');
  await tap(home, 'Report a no-show');
  await see(home, 'You get ₩45,000 back after 24 hours');
  await tap(home, 'Report a no-show');

  await tap(away, 'Dispute the no-show');
  await fill(away, 'What happened?', 'I rang the bell for twenty minutes.');
  await tap(away, 'Send to Dodam');
  for (const page of [away, home]) await see(page, 'Dodam is looking into this booking.');
  expect(await text(home, 'I rang the bell').count()).toBe(0);
});

test('a session that was never started is confirmed by the parent, and its review can be reported', async () => {
  const { parent, caregiver, booking, path } = await acceptedBooking('Areum');
  await demo.moveClock(booking.endAt);
  const page = await demo.open(parent, { path });
  await tap(page, 'Care took place');
  await see(page, 'The booking is completed, and Areum is paid.');
  await shoot(page, 'care-confirm');
  await tap(page, 'Care took place');
  await see(page, 'Confirmed by the parent');
  await shoot(page, 'care-confirmed');
  expect((await caregiver.get('/earnings')).pending).toBe(40_500);

  await parent.post('/reviews', { bookingId: booking.id, rating: 5, text: 'She lives at 3 Other-ro' });
  const reader = await demo.open(await demo.member(), { path: `/caregivers/${caregiver.id}` });
  await tap(reader, /^More for/);
  await tap(reader, 'Report review');
  await tap(reader, 'Shares private information', 'radio');
  await tap(reader, 'Send report');
  await see(reader, 'We will look into it.');
  expect((await (await demo.operator()).get('/admin/reports')).items).toMatchObject([
    { targetType: 'review' },
  ]);
});

test('after a declined payment the parent asks again, and after a decline asks someone else', async () => {
  await approvedCaregiver(demo, 'Bora');
  const caregiver = await approvedCaregiver(demo, 'Nuri');
  const { parent, booking } = await requestFor(demo, caregiver);
  await parent.post(`/bookings/${booking.id}/cancel`, {});
  const unpaid = await parent.post('/bookings', {
    ...booking,
    paymentMethod: 'test_decline',
    notes: 'Use the side gate',
  });
  await caregiver.post(`/bookings/${unpaid.id}/accept`, {});

  const page = await demo.open(parent, { path: `/bookings/${unpaid.id}` });
  await see(page, 'your payment was declined');
  await tap(page, 'Ask again');
  await tap(page, 'Send request · ₩45,000');
  await see(page, 'Waiting for Nuri');
  const [again] = (await parent.get('/bookings?scope=active')).items;
  expect(again).toMatchObject({
    startAt: booking.startAt,
    paymentMethod: 'test_approve',
    notes: 'Use the side gate',
  });

  await caregiver.post(`/bookings/${again.id}/decline`, {});
  await see(page, 'Nuri could not take it.');
  await tap(page, 'Ask someone else');
  await see(page, '₩45,000 total');
  expect(await page.getByRole('button', { name: /Nuri.*total/ }).count()).toBe(0);
  await page.getByRole('button', { name: /total/ }).first().click();
  await tap(page, /^Request$/);
  await tap(page, 'Send request · ₩45,000');
  await gone(page, 'Estimated price');
  const [other] = (await parent.get('/bookings?scope=active')).items;
  expect(other).toMatchObject({ startAt: booking.startAt, notes: 'Use the side gate' });
  expect(other.caregiverId).not.toBe(caregiver.id);
});

test('a caregiver is saved and found by the filter and from My; blocking takes them away', async () => {
  const { id } = await approvedCaregiver(demo, 'Sol');
  const page = await demo.open(await demo.member(), { path: `/caregivers/${id}` });
  await tap(page, 'Save this caregiver');
  await control(page, 'Remove from saved').waitFor();
  await demo.visit(page, '/care');
  await tap(page, 'Saved', 'checkbox');
  await see(page, '1 neighbor near you');
  await tap(page, 'My', 'tab');
  await tap(page, 'Saved caregivers');
  await tap(page, /Sol/);
  await tap(page, /^More/);
  await tap(page, 'Block Sol');
  await tap(page, /^Block$/);
  await see(page, 'No saved caregivers yet');
});

/** Runs in the page: doubles the text, the header's too when it is drawn anew. Icons keep their size. */
function doubleText() {
  const sizes = [...document.querySelectorAll<HTMLElement>('[dir=auto]')]
    .map((node) => ({ node, style: getComputedStyle(node) }))
    .filter(({ style }) => !/ionicons/i.test(style.fontFamily))
    .map(({ node, style }) => [node, parseFloat(style.fontSize), parseFloat(style.lineHeight)] as const);
  for (const [node, size, line] of sizes)
    Object.assign(node.style, { fontSize: `${2 * size}px`, lineHeight: `${2 * line}px` });
  document.styleSheets[0].insertRule(
    'header h1 { font-size: 40px !important; line-height: 56px !important }',
  );
}

/** Runs in the page: the words that break across lines, or leave their button or the screen. */
function spoiledWords() {
  const spoiled: string[] = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode as Text;
    const room = (node.parentElement!.closest('button') ?? document.body).getBoundingClientRect();
    for (const { 0: word, index } of node.data.matchAll(/[a-z]+/gi)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const [box, ...rest] = [...range.getClientRects()].filter(({ width }) => width > 1);
      if (box && (rest.length > 0 || box.right > room.right + 1)) spoiled.push(word);
    }
  }
  return spoiled;
}

test('on a narrow phone with doubled text, a profile, its calendar and a booking keep their words whole', async () => {
  const { parent, caregiver, path } = await acceptedBooking('Sena');
  await caregiver.post(`${path}/messages`, { body: 'Hello' });
  const page = await demo.open(parent, { path, viewport: { width: 320, height: 640 } });
  await control(page, 'Message (1)').waitFor();
  await page.evaluate(doubleText);
  await expect.poll(() => page.evaluate(spoiledWords)).toEqual([]);

  await demo.visit(page, `/caregivers/${caregiver.id}`);
  await tap(page, 'Calendar');
  await control(page, 'Next month').waitFor();
  await page.evaluate(doubleText);
  await expect.poll(() => page.evaluate(spoiledWords)).toEqual([]);
  await shoot(page, 'care-large-text');
});
