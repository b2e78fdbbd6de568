import { addChild, listChildren } from '@dodam/domain/endpoints/account/household';
import { registerDevice } from '@dodam/domain/endpoints/account/inbox';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launch, press, storeSignIn } from './support/app';
import { system } from './support/notifications';
import { pageOf, server } from './support/server';

beforeEach(() => {
  storeSignIn();
  server.on(registerDevice, () => ({ ok: true }));
});

test('notifications are asked about when they first matter, and the token is registered', async () => {
  launch();
  await screen.findByRole('tab', { name: 'Shop' });
  expect(system.asked).toBe(0);
  await press('Notifications');
  await waitFor(() => expect(server.callsTo(registerDevice)).toHaveLength(1));
  expect(server.callsTo(registerDevice)[0].body).toEqual({ token: 'phone-token', platform: Platform.OS });
});

test('a denied permission leaves the inbox', async () => {
  system.answer = 'denied';
  launch();
  await press('Notifications');
  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  await waitFor(() => expect(system.asked).toBe(1));
  expect(server.callsTo(registerDevice)).toEqual([]);
});

test('a notification that launches the app opens its screen, and the next launch does not', async () => {
  system.lastTap = { notification: { request: { content: { data: { link: '/settings' } }, trigger: null } } };
  const first = launch();
  expect(await screen.findByText('Download my data')).toBeOnTheScreen();
  first.unmount();

  launch();
  expect(await screen.findByRole('tab', { name: 'Shop' })).toBeSelected();
  expect(screen.queryByText('Download my data')).toBeNull();
});

test('a birth date picked at 07:30 in Korea is that date', async () => {
  server.on(listChildren, () => pageOf([]));
  server.on(addChild, ({ body }) => ({ id: 'child', ...body }));
  launch('/my');
  await press('Add a child');
  await press('Birth date');
  await act(async () =>
    fireEvent(
      screen.UNSAFE_getByType('DateTimePicker' as any),
      'valueChange',
      {},
      new Date('2025-03-01T07:30:00+09:00'),
    ),
  );
  await press('Save');
  await waitFor(() => expect(server.callsTo(addChild)[0].body.birthDate).toBe('2025-03-01'));
});
