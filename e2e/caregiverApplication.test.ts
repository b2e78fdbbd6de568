import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { photo } from './support/api';
import { control, fill, gone, see, shoot, tap, text, useDemo } from './support/app';
import { applicant, approvedCaregiver, requestFor } from './support/caregivers';

const demo = useDemo('--empty');

async function attach(page: Page, field: string, file: { name: string; mimeType: string; buffer: Buffer }) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, field);
  await (await chooser).setFiles(file);
  await see(page, file.name);
  await page.getByLabel('Uploading').waitFor({ state: 'detached' });
}

const attachId = async (page: Page) =>
  attach(page, 'Attach a file: ID document', await photo('주민등록증.jpg'));

async function approve(page: Page) {
  expect(await control(page, 'Approve').isDisabled()).toBe(true);
  for (const check of await page.getByRole('checkbox').all()) await check.click();
  await tap(page, 'Approve');
  await see(page, 'The ID was erased after the decision.');
}

test('acceptance check 8: an application is pending and out of Care search until it is approved', async () => {
  await approvedCaregiver(demo, 'Miso');
  const page = await demo.open(await demo.member({ nickname: 'Sunny' }));
  await tap(page, 'My', 'tab');
  await tap(page, 'Earn as a caregiver');
  await control(page, 'Start application').waitFor();
  await shoot(page, 'caregiver-intro');
  await tap(page, 'Start application');

  await tap(page, 'Next');
  await see(page, 'Attach your ID.');
  await fill(page, 'Legal name', 'Kim Sunny');
  await attachId(page);
  await attach(page, 'Attach a file: Certificates', await photo('자격증.jpg'));
  await shoot(page, 'caregiver-apply-1');
  await tap(page, 'Next');

  await fill(page, 'About you', 'Eight years at a daycare center.');
  await fill(page, 'Hourly rate', '9,000');
  await tap(page, 'Next');
  await see(page, 'Enter at least 10,000.');
  await fill(page, 'Hourly rate', '16,000');
  await see(page, '₩14,400/h');
  await gone(page, 'Enter at least 10,000.');
  await page.getByLabel('Oldest age').selectOption('5 years');
  await shoot(page, 'caregiver-apply-2');
  await tap(page, 'Next');

  await see(page, 'When are you free?');
  await tap(page, 'Next');
  await see(page, 'Add at least one time.');
  await tap(page, /^Add hours$/);
  for (const day of ['Mon', 'Thu']) await tap(page, day, 'checkbox');
  await page.getByLabel('Until').selectOption('24:00');
  await shoot(page, 'caregiver-add-hours');
  await tap(page, /^Add$/);
  await shoot(page, 'caregiver-apply-3');
  await tap(page, 'Next');

  await fill(page, 'Bank', 'Example Bank');
  await fill(page, 'Account number', '110-000-001234');
  await shoot(page, 'caregiver-apply-4');
  await tap(page, 'Submit application');
  await see(page, 'Pending', true);
  await see(page, '30 hours a week');
  await shoot(page, 'caregiver-pending');

  const parent = await demo.open(await demo.member());
  await tap(parent, 'Care', 'tab');
  await see(parent, 'Miso');
  expect(await text(parent, 'Sunny').count()).toBe(0);

  const operator = await demo.open(await demo.operator(), { path: '/admin' });
  await tap(operator, 'Caregivers');
  await see(operator, 'Sunny');
  await shoot(operator, 'caregiver-queue');
  await tap(operator, /Sunny/);
  await operator.getByAltText('ID document').waitFor();
  await shoot(operator, 'caregiver-record');
  await approve(operator);

  await parent.reload();
  await see(parent, 'Sunny');
  await demo.visit(page, '/inbox');
  await tap(page, /caregiver/);
  await control(page, /Taking requests/, 'switch').waitFor();
});

test('a failed upload is retried, and a restart keeps all but the account number', async () => {
  const page = await demo.open(await demo.member(), { path: '/caregiver/apply' });
  await fill(page, 'Legal name', 'Lee Miso');
  await page.route('**/uploads*', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await attachId(page);
  await tap(page, 'Next');
  await see(page, 'A file has not been uploaded yet.');
  await tap(page, 'Upload 주민등록증.jpg again');
  await gone(page, 'A file has not been uploaded yet.');
  await tap(page, 'Next');
  await fill(page, 'About you', 'I have raised two children.');
  await tap(page, 'Next');
  await tap(page, 'Add hours on Sat');
  await tap(page, /^Add$/);
  await tap(page, 'Next');
  await fill(page, 'Account number', '110-000-005678');
  await fill(page, 'Bank', 'Example Bank');

  await demo.visit(page, '/caregiver');
  await tap(page, 'Continue application');
  await see(page, 'I have raised two children.');
  expect(await page.getByLabel('Bank').inputValue()).toBe('Example Bank');
  expect(await page.evaluate('JSON.stringify(localStorage)')).not.toContain('005678');
  await fill(page, 'Account number', '110-000-005678');
  await tap(page, 'Submit application');
  await see(page, 'Example Bank, ending 5678');
  expect(await page.evaluate('JSON.stringify(localStorage)')).not.toContain('Lee Miso');
});

test('a rejection gives its reason, and the application can be sent again', async () => {
  const juni = await applicant(demo, 'Juni');
  const operator = await demo.open(await demo.operator(), { path: `/admin/caregivers/${juni.id}` });
  await tap(operator, 'Reject');
  await fill(operator, 'Reason', 'The ID is too blurred to read.');
  await tap(operator, 'Reject');
  await see(operator, 'Not approved');

  const page = await demo.open(juni, { path: '/inbox' });
  await tap(page, /Your application was not approved/);
  await see(page, 'The ID is too blurred to read.');
  await shoot(page, 'caregiver-rejected');
  await tap(page, 'Fix and resubmit');
  expect(await page.getByLabel('Legal name').inputValue()).toBe('Kim Sunny');
  await attachId(page);
  for (const heading of ['What do you offer?', 'When are you free?', 'Where do we pay you?']) {
    await tap(page, 'Next');
    await see(page, heading);
  }
  await fill(page, 'Account number', '110-000-001234');
  await tap(page, 'Submit application');
  await see(page, 'We are checking your application');
  expect((await juni.get('/caregiver/profile')).profile).toMatchObject({
    status: 'pending',
    certUrls: [expect.any(String)],
  });
});

test('a suspension refunds the coming booking, tells the caregiver why, and can be lifted', async () => {
  const bom = await approvedCaregiver(demo, 'Bom');
  const { parent, booking } = await requestFor(demo, bom);
  await bom.post(`/bookings/${booking.id}/accept`, {});
  const operator = await demo.open(await demo.operator(), { path: `/admin/caregivers/${bom.id}` });
  await tap(operator, 'Suspend');
  await fill(operator, 'Reason', 'Two no-shows in a week.');
  await tap(operator, 'Suspend');
  await control(operator, 'Lift suspension').waitFor();
  expect(await parent.get(`/bookings/${booking.id}`)).toMatchObject({
    status: 'cancelled',
    refunded: 45_000,
  });

  const page = await demo.open(bom, { path: '/caregiver' });
  await see(page, 'Two no-shows in a week.');
  expect(await page.getByRole('switch').count()).toBe(0);

  await tap(operator, 'Lift suspension');
  await see(operator, 'Parents can find and ask them again.');
  await tap(operator, 'Lift suspension');
  await control(operator, /^Suspend$/).waitFor();
});

test('a certificate sent as a PDF opens for the operator in a tab of its own', async () => {
  const nari = await applicant(demo, 'Nari');
  const page = await demo.open(await demo.operator());
  const pdf = await page.pdf();
  const form = new FormData();
  form.append('file', new Blob([pdf]), '자격증.pdf');
  const { url } = await nari.post('/uploads?purpose=certificate', form);
  await nari.post('/caregiver/application', {
    ...(await nari.get('/caregiver/profile')).profile,
    certUrls: [url],
    payoutAccount: { bank: 'Example Bank', number: '110-000-001234', holder: 'Kim Sunny' },
  });
  await demo.visit(page, `/admin/caregivers/${nari.id}`);
  const opened = page.context().waitForEvent('page');
  await tap(page, 'Open Certificate 1');
  const tab = await opened;
  await tab.waitForURL(/^blob:/);
  const size = await page.evaluate(async (address) => (await (await fetch(address)).blob()).size, tab.url());
  expect(size).toBe(pdf.length);
});
