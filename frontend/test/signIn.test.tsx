import { requestCode } from '@dodam/domain/endpoints/account/auth';
import { listInbox } from '@dodam/domain/endpoints/account/inbox';
import { HOUR } from '@dodam/domain/rules/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/libs/api/queryClient';
import { launch, press, storeSignIn, type } from './support/app';
import { device } from './support/device';
import { pageOf, parent, server } from './support/server';

async function signIn(code = '000000') {
  await type('Phone number or e-mail', '010 1234 5678');
  await press('Send me a code');
  await type('Six-digit code', code);
  await press('Sign in');
}

test('a refused code says so and keeps the value', async () => {
  launch();
  await signIn('123456');
  expect(await screen.findByText('Code incorrect or expired')).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('123456');
});

test('an unreachable server gives a retry message, and a double tap sends once', async () => {
  launch();
  await type('Phone number or e-mail', parent.authId);
  server.loseNextReplyOf = requestCode;
  const button = screen.getByRole('button', { name: 'Send me a code' });
  await act(async () => [1, 2].forEach(() => fireEvent.press(button)));
  expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
  expect(server.callsTo(requestCode)).toHaveLength(1);
});

test('a first sign-in with location denied ends on Shop', async () => {
  server.user = { ...parent, nickname: '', stage: null, neighborhoodId: null, neighborhood: null };
  launch();
  await signIn();
  await type('Nickname', 'Bom');
  await act(async () => fireEvent(screen.getByLabelText('Parenting stage'), 'valueChange', 'toddler', 2));
  await press(/I agree/, 'checkbox');
  await press('Next');
  await press('Skip for now');
  await press('Use my location');
  await screen.findByText(/Location is off/);
  await press(/Mangwon 1-dong/, 'radio');
  await press('Start');
  expect(await screen.findByRole('tab', { name: 'Shop' })).toBeSelected();
});

test('a link opened while signed out resumes after sign-in', async () => {
  launch('dodam://inbox');
  await signIn();
  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('tokens that outlive the install are discarded', async () => {
  storeSignIn();
  device.database.items.clear();
  launch();
  expect(await screen.findByLabelText('Phone number or e-mail')).toBeOnTheScreen();
  expect(device.secrets.items.size).toBe(0);
});

test('an offline cold start with an expired token shows the saved list and the banner', async () => {
  const entry = {
    id: '1',
    kind: 'order',
    title: 'On its way',
    body: '',
    link: null,
    createdAt: new Date().toISOString(),
    readAt: null,
  };
  server.on(listInbox, () => pageOf([entry]));
  storeSignIn();
  const first = launch('/inbox');
  await waitFor(() => expect([...device.database.items.values()].join()).toContain(entry.title));
  first.unmount();
  queryClient.clear();

  storeSignIn(-HOUR);
  device.connected = false;
  launch('/inbox');
  expect(await screen.findByText(entry.title)).toBeOnTheScreen();
  expect(screen.getByText(/Showing what we saved at/)).toBeOnTheScreen();
});
