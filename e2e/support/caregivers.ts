import { addDays, koreanDate, koreanInstant } from '@dodam/domain/rules/time';
import type { Person } from './api';
import type { useDemo } from './app';

type Demo = ReturnType<typeof useDemo>;

/** Someone who has applied to work every day from 08:00 to 22:00, at 15,000 won. */
export async function applicant(demo: Demo, nickname: string) {
  const person = await demo.member({ nickname });
  await person.post('/caregiver/application', {
    legalName: 'Kim Sunny',
    idDocUrl: await person.upload('id_document'),
    certUrls: [await person.upload('certificate')],
    bio: 'Eight years at a daycare center.',
    hourlyRate: 15_000,
    slots: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '08:00', end: '22:00' })),
    payoutAccount: { bank: 'Example Bank', number: '110-000-001234', holder: 'Kim Sunny' },
  });
  return person;
}

export async function approvedCaregiver(demo: Demo, nickname: string) {
  const person = await applicant(demo, nickname);
  await (await demo.operator()).post(`/admin/caregivers/${person.id}/approve`, {});
  return person;
}

/** A new family's request for 18:00–21:00, two days from now. */
export async function requestFor(demo: Demo, caregiver: Person) {
  const parent = await demo.member();
  const today = koreanDate(await demo.now());
  const child = await parent.post('/me/children', { name: 'Haru', birthDate: addDays(today, -430) });
  const day = addDays(today, 2);
  const booking = await parent.post('/bookings', {
    caregiverId: caregiver.id,
    childIds: [child.id],
    startAt: koreanInstant(day, '18:00'),
    endAt: koreanInstant(day, '21:00'),
    addressId: parent.addressId,
    paymentMethod: 'test_approve',
  });
  return { parent, booking, day };
}

/** Moves the clock through a 45,000-won session. */
export async function completedSession(demo: Demo, caregiver: Person) {
  const asked = await requestFor(demo, caregiver);
  const { id, startAt, endAt } = asked.booking;
  await caregiver.post(`/bookings/${id}/accept`, {});
  await demo.moveClock(startAt);
  await caregiver.post(`/bookings/${id}/start`, {});
  await demo.moveClock(endAt);
  await caregiver.post(`/bookings/${id}/complete`, {});
  return asked;
}
