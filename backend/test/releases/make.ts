// Saves a small installation of this version, which every later one must open.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { addDays, koreanDate, koreanInstant } from '@dodam/domain/rules/time';
import { packagePath } from '../../src/core/paths';
import { OPERATOR_CONTACT } from '../../src/seeder/starter';
import { cleanUp, run, start, type Running } from '../production/support/commands';
import { clientOf, orderOne, PRODUCT, signIn } from '../production/support/shopper';
import { APPROVE } from '../shop/support';
import { ALLERGY, BACKUPS, CAREGIVER, CERTIFICATE, folderWithKey, PARENT } from './support';

async function live(demo: Running) {
  const [operator, parent, caregiver] = [
    await signIn(demo, OPERATOR_CONTACT),
    await signIn(demo, PARENT),
    await signIn(demo, CAREGIVER),
  ];
  const product = await operator.ok.post('/admin/products', {
    ...PRODUCT,
    images: [await operator.upload('product')],
  });
  const buy = async () => parent.ok.post(`/orders/${(await orderOne(parent, product)).id}/pay`, APPROVE);
  await parent.ok.post(`/orders/${(await buy()).id}/cancel`);
  const { id: orderId } = await buy();
  await operator.ok.post(`/admin/orders/${orderId}/ship`, { carrier: 'Post', trackingNumber: '0012-3456' });
  await parent.ok.post(`/orders/${orderId}/deliver`);

  const post = await parent.ok.post('/posts', {
    title: '소아과',
    bodyHtml: '<p>문 열었나요?</p>',
    images: [],
    stageTag: 'toddler',
  });
  await caregiver.ok.post(`/posts/${post.id}/comments`, { body: '네' });

  await caregiver.ok.post('/caregiver/application', {
    legalName: 'Kim Legalname',
    idDocUrl: await caregiver.upload('id_document'),
    certUrls: [await caregiver.upload('certificate', Buffer.from(CERTIFICATE))],
    bio: 'Eight years at a daycare center.',
    hourlyRate: 15_000,
    slots: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '09:00', end: '22:00' })),
    payoutAccount: { bank: 'Shinhan', number: '110123456789', holder: 'Kim Legalname' },
  });
  await operator.ok.post(`/admin/caregivers/${caregiver.user.id}/approve`);
  const child = await parent.ok.post('/me/children', { name: '하루', birthDate: '2025-11-01' });
  await parent.ok.put(`/me/children/${child.id}/care-card`, {
    allergyNotes: ALLERGY,
    acceptHealthNotes: true,
  });
  const day = addDays(koreanDate(new Date()), 1);
  const { id, startAt } = await parent.ok.post('/bookings', {
    ...APPROVE,
    caregiverId: caregiver.user.id,
    childIds: [child.id],
    addressId: parent.addressId,
    startAt: koreanInstant(day, '18:00'),
    endAt: koreanInstant(day, '21:00'),
  });
  await caregiver.ok.post(`/bookings/${id}/accept`, {}, { 'idempotency-key': 'accept' });
  await clientOf(demo).ok.post('/dev/clock', { now: startAt });
  const atWork = await signIn(demo, CAREGIVER);
  await atWork.ok.post(`/bookings/${id}/start`);
  await atWork.ok.post(`/bookings/${id}/complete`, {}, { 'idempotency-key': 'complete' });
}

const { version } = JSON.parse(readFileSync(packagePath('package.json'), 'utf8'));
try {
  const data = folderWithKey();
  const demo = await start(['demo', '--empty', '--data', data]);
  await live(demo);
  await demo.stop();
  const { code, output } = await run(['backup', join(BACKUPS, `${version}.tar.gz`), '--data', data]);
  console.log(output.trim());
  process.exitCode = code ?? 1;
} finally {
  await cleanUp();
}
