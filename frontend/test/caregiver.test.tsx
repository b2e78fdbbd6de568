import { uploadFile } from '@dodam/domain/endpoints/account/files';
import {
  applyAsCaregiver,
  changeCaregiverProfile,
  getMyCaregiverProfile,
} from '@dodam/domain/endpoints/care/applications';
import { listBookings } from '@dodam/domain/endpoints/care/bookings';
import { getEarnings } from '@dodam/domain/endpoints/care/earnings';
import { notOwnUpload } from '@dodam/domain/refusals/account';
import { invalidState } from '@dodam/domain/refusals/common';
import { chartWeeks, nextPayoutDate } from '@dodam/domain/rules/care/payouts';
import { screen } from '@testing-library/react-native';
import { launch, press, storeSignIn, type } from './support/app';
import { device } from './support/device';
import { mangwon, pageOf, server } from './support/server';

jest.mock('@/libs/device/fileForm', () => ({ fileForm: async () => new FormData() }));

const account = { bank: 'Example Bank', last4: '1234' };

const profile = {
  userId: 'parent',
  nickname: 'Sunny',
  neighborhood: mangwon,
  status: 'approved',
  legalName: 'Kim Sunny',
  bio: 'Eight years at a daycare center.',
  hourlyRate: 15_000,
  ratingCount: 0,
  sessionCount: 0,
  slots: [{ weekday: 4, start: '09:00', end: '18:00' }],
  daysOff: [],
  paused: false,
  certUrls: [],
  payoutAccount: account,
  accountHolder: 'Kim Sunny',
  appliedAt: '2027-01-04T00:00:00.000Z',
};

const earnings = {
  pending: 40_500,
  held: 0,
  paid: 0,
  nextPayoutDate: nextPayoutDate(Date.now()),
  account,
  weeks: chartWeeks(Date.now()).map((weekStart, index) => ({ weekStart, amount: index * 1000 })),
  sessions: [],
  payouts: [],
};

beforeEach(() => {
  storeSignIn();
  server.on(listBookings, () => pageOf([]));
  server.on(getEarnings, () => earnings);
});

test('a refusal about an earlier step goes back to that step and keeps the rest', async () => {
  const rejected = { ...profile, status: 'rejected', statusReason: 'The ID is blurred.' };
  server.on(getMyCaregiverProfile, () => ({ profile: rejected }));
  server.on(uploadFile, () => ({ url: '/files/id' }));
  server.on(applyAsCaregiver, () => {
    throw notOwnUpload('idDocUrl');
  });
  device.pick.mockResolvedValue([{ uri: 'file:///id.jpg', name: 'id.jpg', type: 'image/jpeg' }]);
  launch('/caregiver/apply');
  await press('Attach a file: ID document');
  await screen.findByText('id.jpg');
  await press('Next');
  expect(await screen.findByText('₩13,500/h')).toBeOnTheScreen();
  await press('Next');
  await press('Add hours on Sat');
  await press(/^Add$/);
  await press('Next');
  await type('Account number', '110-000-001234');
  await press('Submit application');

  expect(await screen.findByText('Who are you?')).toBeOnTheScreen();
  expect(screen.getByText(notOwnUpload('idDocUrl').sentence.en)).toBeOnTheScreen();
  expect(screen.getByLabelText('Legal name')).toHaveDisplayValue('Kim Sunny');
  expect(server.callsTo(applyAsCaregiver)[0].body).toMatchObject({
    idDocUrl: '/files/id',
    slots: [...profile.slots, { weekday: 6, start: '09:00', end: '18:00' }],
  });
});

test('the pause switch moves only when the server has saved it', async () => {
  server.on(getMyCaregiverProfile, () => ({ profile }));
  server.on(changeCaregiverProfile, () => {
    throw invalidState();
  });
  launch('/caregiver');
  await press(/Taking requests/, 'switch');
  expect(await screen.findByText(invalidState().sentence.en)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeChecked();

  server.on(changeCaregiverProfile, ({ body }) => ({ ...profile, ...body }));
  await press(/Taking requests/, 'switch');
  expect(await screen.findByRole('switch', { name: /Paused/ })).not.toBeChecked();
});

test('Earnings names the week that is pressed, and a failed payout leads to the account', async () => {
  const failed = { id: 'payout', amount: 40_500, status: 'failed', periodEnd: '2027-01-03' };
  server.on(getEarnings, () => ({ ...earnings, payouts: [failed] }));
  server.on(getMyCaregiverProfile, () => ({ profile }));
  launch('/earnings');
  expect(await screen.findByText('This week · ₩7,000')).toBeOnTheScreen();
  await press(/₩2,000/, 'radio');
  expect(screen.getByText(/^Week of .* · ₩2,000$/)).toBeOnTheScreen();

  await press('Change account');
  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
