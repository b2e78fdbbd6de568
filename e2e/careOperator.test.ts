import { expect, test } from 'vitest';
import { fill, see, shoot, tap, text, useDemo } from './support/app';
import { approvedCaregiver, completedSession, requestFor } from './support/caregivers';

const demo = useDemo('--empty');

test('a problem holds the earning until the operator settles it with a part refund', async () => {
  const sunny = await approvedCaregiver(demo, 'Sunny');
  const { parent, booking } = await completedSession(demo, sunny);
  await parent.post(`/bookings/${booking.id}/problems`, { description: 'She left an hour early.' });
  const earnings = await demo.open(sunny, { path: '/earnings' });
  await see(earnings, '₩40,500 of this waits until a reported problem is settled.');

  const operator = await demo.operator();
  const page = await demo.open(operator, { path: '/admin' });
  await tap(page, 'Care problems');
  await tap(page, /Sunny.*She left an hour early/);
  await see(page, 'She left an hour early.');
  await tap(page, /Show contacts/);
  await see(page, parent.contact);
  await shoot(page, 'operator-problem');
  await tap(page, 'Settle problem');
  await fill(page, 'Reason', 'One hour is refunded.');
  await fill(page, 'Refund amount', '50,000');
  await tap(page, 'Settle problem');
  await see(page, 'Enter at most 45,000.');
  await fill(page, 'Refund amount', '15,000');
  await shoot(page, 'operator-settle');
  await tap(page, 'Settle problem · ₩15,000 to the parent');
  await see(page, 'Settled', true);
  await see(page, '₩27,000');
  await tap(page, 'Back');
  await see(page, 'No open problems');

  await earnings.reload();
  await see(earnings, '₩15,000 refunded, ₩1,500 of the fee returned');
  expect(await earnings.getByTestId('pending-earnings').textContent()).toBe('₩27,000');
  expect(await text(earnings, 'On hold').count()).toBe(0);
  expect(await operator.get('/admin/audit')).toEqual({ problems: [] });
});

test('the operator refunds part of a booking, and cancelling it returns the rest', async () => {
  const miso = await approvedCaregiver(demo, 'Miso');
  const { parent, booking } = await requestFor(demo, miso);
  await miso.post(`/bookings/${booking.id}/accept`, {});
  const page = await demo.open(await demo.operator(), { path: '/admin/bookings' });
  await tap(page, 'Accepted', 'radio');
  await tap(page, /Miso/);

  await tap(page, /^Refund$/);
  await fill(page, 'Reason', 'A goodwill refund.');
  // An emptied amount must not be taken for a full refund.
  await fill(page, 'Refund amount', '');
  await tap(page, /^Refund$/);
  await see(page, 'This is required.');
  await fill(page, 'Refund amount', '5000');
  await tap(page, 'Refund · ₩5,000 to the parent');
  await see(page, 'Refunded ₩5,000');

  await tap(page, 'Cancel booking');
  await fill(page, 'Reason', 'The caregiver is ill.');
  await tap(page, 'Cancel booking · ₩40,000 to the parent');
  await see(page, 'Cancelled by Dodam');
  expect(await page.getByRole('button', { name: /^(Refund|Cancel booking)$/ }).count()).toBe(0);
  expect(await parent.get(`/bookings/${booking.id}`)).toMatchObject({
    status: 'cancelled',
    refunded: 45_000,
  });
});
