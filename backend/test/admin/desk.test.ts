import { DAY, HOUR } from '@dodam/domain/rules/time';
import { beforeAll, expect, test } from 'vitest';
import { report, reportThrice, write } from '../community/support';
import { line, useShop } from '../shop/support';
import { useApp } from '../support/app';

const app = useApp();
const shop = useShop(app);
let operator;
beforeAll(async () => void (operator = await app.operator()));

async function applicant() {
  const member = await app.member({ nickname: '햇살' });
  const idDocUrl = await member.upload('id_document');
  await member.ok.post('/caregiver/application', {
    legalName: '김햇살',
    idDocUrl,
    certUrls: [],
    bio: '두 아이를 키웠어요.',
    hourlyRate: 15_000,
    slots: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '00:00', end: '24:00' })),
    payoutAccount: { bank: '도담은행', number: '1234567890', holder: '김햇살' },
  });
  return { ...member, idDocUrl };
}

/** Accepted and paid: three hours, starting four hours from now. */
async function booked() {
  const [caregiver, parent] = [await applicant(), await app.member()];
  await shop.admin('post', `/caregivers/${caregiver.id}/approve`);
  const child = await parent.ok.post('/me/children', { name: '하루', birthDate: '2025-03-01' });
  const { id } = await parent.ok.post('/bookings', {
    caregiverId: caregiver.id,
    childIds: [child.id],
    startAt: shop.inHours(4),
    endAt: shop.inHours(7),
    addressId: parent.addressId,
    paymentMethod: 'test_approve',
    notes: '',
  });
  await caregiver.ok.post(`/bookings/${id}/accept`);
  return { id, caregiver, parent };
}

test('the home counts what waits, and the sales of the Korean day', async () => {
  const [buyer, product] = [await app.member(), await shop.product()];
  await shop.paid(buyer, [line(product)]);
  await buyer.ok.post(`/orders/${(await shop.paid(buyer, [line(product, 2)])).id}/cancel`);
  await booked();
  await applicant();
  await reportThrice(app, 'post', (await write(buyer)).id);
  expect(await shop.admin('get', '/summary')).toEqual({
    waiting: {
      ordersToShip: 1,
      returns: 0,
      failedRefunds: 0,
      failedPayouts: 0,
      applications: 1,
      problems: 0,
      reports: 1,
    },
    today: { goods: 78_000, orders: 2, care: 45_000, bookings: 1, refunds: 50_000 },
  });
  app.clock.set('2027-01-07T00:00:00+09:00');
  expect((await shop.admin('get', '/summary')).today).toMatchObject({ goods: 0, care: 0, refunds: 0 });
});

test('suspending a member suspends the caregiver too, and refunds their bookings', async () => {
  const { id, caregiver, parent } = await booked();
  await shop.admin('post', `/members/${caregiver.id}/suspend`, { reason: 'Harassment' });
  expect(await parent.ok.get(`/bookings/${id}`)).toMatchObject({
    status: 'cancelled',
    refunds: [{ amount: 45_000 }],
  });
  expect((await operator.post(`/admin/caregivers/${caregiver.id}/approve`)).body.code).toBe('invalid_state');
  await shop.admin('post', `/members/${caregiver.id}/reinstate`);
  expect((await shop.admin('get', '/caregivers?status=suspended')).items).toMatchObject([
    { userId: caregiver.id },
  ]);
  await app.expectCleanBooks();
});

test('a caregiver’s rating follows a review that is hidden, restored and removed', async () => {
  const { id, caregiver, parent } = await booked();
  app.clock.advance(4 * HOUR);
  await caregiver.ok.post(`/bookings/${id}/start`);
  await caregiver.ok.post(`/bookings/${id}/complete`);
  const review = await parent.ok.post('/reviews', { bookingId: id, rating: 1, text: '광고' });
  const ratings = async () => (await parent.ok.get(`/caregivers/${caregiver.id}`)).ratingCount;

  const [first] = await reportThrice(app, 'review', review.id);
  expect(await ratings()).toBe(0);
  await shop.admin('post', `/reports/${first.id}/dismiss`);
  expect(await ratings()).toBe(1);
  await shop.admin('post', `/reports/${(await report(caregiver, 'review', review.id)).id}/action`);
  expect(await ratings()).toBe(0);
  await app.expectCleanBooks();
});

test('the log lists changes and views of private documents, latest first', async () => {
  app.clock.advance(DAY);
  const member = await applicant();
  await operator.ok.get(member.idDocUrl);
  await shop.admin('post', `/caregivers/${member.id}/approve`);
  const actions = async (query: string) => (await shop.admin('get', `/log?limit=1${query}`)).items;
  const entry = { operatorContact: 'admin@example.com', targetId: member.id, targetNickname: '햇살' };
  expect(await actions('')).toMatchObject([{ ...entry, action: 'POST /admin/caregivers/{userId}/approve' }]);
  expect(await actions('&kind=views')).toMatchObject([{ ...entry, action: 'view id_document' }]);
});
