import { nextPayoutDate } from '@dodam/domain/rules/care/payouts';
import { addDays, koreanInstant } from '@dodam/domain/rules/time';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { photo } from './support/api';
import { control, fill, see, shoot, tap, useDemo } from './support/app';
import { approvedCaregiver, completedSession, requestFor } from './support/caregivers';

const demo = useDemo('--empty');

const pending = (page: Page) => page.getByTestId('pending-earnings').filter({ visible: true }).textContent();

/** Turns the calendar from this month to the day, and presses it. */
async function pickDay(page: Page, date: string) {
  const month = new Date(date).toLocaleString('en-US', { month: 'long', timeZone: 'UTC' });
  const shown = await control(page, 'Next month').locator('..').textContent();
  if (!shown!.includes(month)) await tap(page, 'Next month');
  await tap(page, new RegExp(` ${Number(date.slice(8))} ${month.slice(0, 3)}`), 'checkbox');
}

test('acceptance check 12: completing a 45,000-won booking shows 40,500 pending in Earnings', async () => {
  const sunny = await approvedCaregiver(demo, 'Sunny');
  const { booking } = await requestFor(demo, sunny);
  const page = await demo.open(sunny, { path: '/caregiver' });
  await see(page, /23:5\d:\d\d left to answer/);
  expect(await pending(page)).toBe('₩0');
  await shoot(page, 'caregiver-home');
  await see(page, 'You earn ₩40,500');
  await tap(page, /^Accept/);
  await see(page, 'Accept this request?');
  await tap(page, /^Accept/);
  await see(page, 'Accepted', true);

  await demo.moveClock(booking.startAt);
  await page.reload();
  await tap(page, 'Start session');
  await see(page, 'Under way', true);
  await tap(page, 'Care log');
  await control(page, /meal/i).waitFor();
  await tap(page, 'Back');
  await demo.moveClock(booking.endAt);
  await page.reload();
  await tap(page, 'Complete session');
  await see(page, 'Complete this session?');
  await tap(page, 'Complete session');
  await expect.poll(() => pending(page)).toBe('₩40,500');

  await tap(page, /^Earnings/);
  await see(page, '₩45,000 − ₩4,500 fee');
  expect(await pending(page)).toBe('₩40,500');
  await see(page, 'Pending', true);
});

test('the Monday payout lists what it covers, for the caregiver and the operator', async () => {
  const miso = await approvedCaregiver(demo, 'Miso');
  await completedSession(demo, miso);
  await demo.moveClock(koreanInstant(nextPayoutDate(await demo.now()), '09:00'));

  const page = await demo.open(miso, { path: '/inbox' });
  await tap(page, /payout.*₩40,500/i);
  await see(page, 'What it covers');
  await demo.visit(page, '/earnings');
  await see(page, 'Paid so far ₩40,500 · account ending 1234');
  expect(await pending(page)).toBe('₩0');
  await tap(page, /Week to/);
  await see(page, 'What it covers');
  await see(page, '₩45,000 − ₩4,500 fee');
  await shoot(page, 'caregiver-payout');

  const operator = await demo.open(await demo.operator(), { path: '/admin' });
  await tap(operator, 'Weekly payouts');
  await see(operator, 'Miso');
  await shoot(operator, 'operator-payouts');
  await tap(operator, 'Failed', 'radio');
  await see(operator, 'No payouts here');
});

test('the payout account changes only with a right code, and a wrong one keeps the form', async () => {
  const page = await demo.open(await approvedCaregiver(demo, 'Juni'), { path: '/earnings' });
  await tap(page, /Payout account/);
  await fill(page, 'Bank', 'Other Bank');
  await fill(page, 'Account number', '333-00-9876');
  await tap(page, 'Send code');
  await fill(page, 'Code', '123456');
  await tap(page, 'Change account');
  await see(page, 'Code incorrect or expired');
  await shoot(page, 'caregiver-account');
  await fill(page, 'Code', '000000');
  await tap(page, 'Change account');
  await see(page, 'account ending 9876');
});

test('hours, a day off and the pause switch each decide who finds the caregiver', async () => {
  const bom = await approvedCaregiver(demo, 'Bom');
  const { parent, booking, day } = await requestFor(demo, bom);
  await bom.post(`/bookings/${booking.id}/accept`, {});
  async function isFound(date: string, from: string, until: string) {
    const [startAt, endAt] = [from, until].map((time) => koreanInstant(date, time).toISOString());
    const { items } = await parent.get(`/caregivers?startAt=${startAt}&endAt=${endAt}`);
    return items.some(({ userId }) => userId === bom.id);
  }
  const nextDay = addDays(day, 1);
  const weekday = new Date(nextDay).toLocaleString('en-US', { weekday: 'short', timeZone: 'UTC' });
  const page = await demo.open(bom, { path: '/caregiver' });

  expect(await isFound(nextDay, '21:00', '23:00')).toBe(false);
  await tap(page, /Weekly hours/);
  await tap(page, `Add hours on ${weekday}`);
  await page.getByLabel('From').selectOption('22:00');
  await see(page, 'A booking lasts at least an hour');
  await page.getByLabel('Until').selectOption('23:30');
  await tap(page, /^Add$/);
  await see(page, '08:00–23:30');
  await tap(page, 'Save');
  await see(page, '99 hours 30 min a week');
  expect(await isFound(nextDay, '21:00', '23:00')).toBe(true);

  await tap(page, /Days off/);
  await pickDay(page, day);
  await see(page, 'A day off does not cancel it.');
  await shoot(page, 'caregiver-days-off');
  await tap(page, 'Save');
  await control(page, /1 day off planned/).waitFor();
  expect(await isFound(day, '10:00', '12:00')).toBe(false);

  await tap(page, /Taking requests/, 'switch');
  await see(page, 'Paused.');
  expect(await isFound(nextDay, '10:00', '12:00')).toBe(false);

  await tap(page, 'Schedule');
  await pickDay(page, day);
  await see(page, 'Day off', true);
  await see(page, '18:00–21:00');
  await shoot(page, 'caregiver-schedule');
});

test('a caregiver who cancels is offered the day off, so that nobody asks for it again', async () => {
  const nuri = await approvedCaregiver(demo, 'Nuri');
  const { booking, day } = await requestFor(demo, nuri);
  await nuri.post(`/bookings/${booking.id}/accept`, {});
  const later = addDays(day, 5);
  await nuri.patch('/caregiver/profile', { daysOff: [later] });
  const page = await demo.open(nuri, { path: '/caregiver' });
  await tap(page, 'Cancel booking');
  await see(page, '₩45,000');
  await tap(page, 'Cancel booking');
  await tap(page, 'Take it off');
  await control(page, /2 days off planned/).waitFor();
  expect((await nuri.get('/caregiver/profile')).profile.daysOff).toEqual([day, later]);
});

test('a new photo and rate are saved, and leaving first asks', async () => {
  const dal = await approvedCaregiver(demo, 'Dal');
  const page = await demo.open(dal, { path: '/caregiver' });
  await tap(page, 'Profile and rate');
  await fill(page, 'Hourly rate', '20000');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Add photos');
  await (await chooser).setFiles(await photo());
  await control(page, 'Remove photo 1').waitFor();
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await tap(page, 'Save');
  await see(page, '₩20,000/h');
  expect((await dal.get('/caregiver/profile')).profile.photoUrl).toMatch(/^\/files\//);
});
