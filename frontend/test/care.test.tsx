import { cancelBooking, getBooking, listBookings, startBooking } from '@dodam/domain/endpoints/care/bookings';
import { getCareSheet } from '@dodam/domain/endpoints/care/sessions';
import { emptyCareCard } from '@dodam/domain/rules/account/careCards';
import { DAY, HOUR, MINUTE } from '@dodam/domain/rules/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useSettings } from '@/libs/stores/settings';
import { launch, press, storeSignIn } from './support/app';
import { device } from './support/device';
import { mangwon, pageOf, parent, server } from './support/server';

const after = (duration: number) => new Date(Date.now() + server.clockOffset + duration).toISOString();
const address = {
  recipient: 'Mom',
  phone: '010-1234-5678',
  line1: '12 Example-ro',
  line2: '',
  postcode: '04021',
};

/** An accepted 45,000-won booking that starts after this long. */
function serveBooking(startsIn: number) {
  const booking = {
    id: 'booking',
    parentId: 'parent',
    caregiverId: 'sunny',
    status: 'accepted',
    paymentState: 'paid',
    createdAt: after(-DAY),
    acceptedAt: after(-DAY),
    startAt: after(startsIn),
    endAt: after(startsIn + 3 * HOUR),
    sharedUntil: after(startsIn + 3 * HOUR + DAY),
    hourlyRate: 15_000,
    price: 45_000,
    earning: 40_500,
    refunded: 0,
    revision: 1,
    unreadMessages: 0,
    parent: { nickname: 'Mom' },
    caregiver: { nickname: 'Sunny', photoUrl: null },
    neighborhood: mangwon,
    children: [{ id: 'haru', name: 'Haru', ageMonths: 14, hasHealthNotes: true, cardUnread: true }],
    address,
    problems: [],
    timeline: [],
    refunds: [],
  };
  server.on(getBooking, () => booking);
  server.on(listBookings, () => pageOf([booking]));
  server.on(getCareSheet, () => ({
    bookingId: booking.id,
    sharedUntil: booking.sharedUntil,
    address,
    children: [
      {
        ...booking.children[0],
        readVersion: null,
        card: { ...emptyCareCard, allergens: ['peanut'], version: 1 },
      },
    ],
  }));
  return booking;
}

function signInAsCaregiver() {
  server.user = { ...parent, id: 'sunny', role: 'caregiver' };
  storeSignIn();
}

const stored = () => [...device.database.items.values()].join();

test('a late cancellation shows its refund by the server’s clock, and sends the amount agreed to', async () => {
  server.clockOffset = 2 * DAY;
  storeSignIn();
  const booking = serveBooking(10 * HOUR);
  server.on(cancelBooking, () =>
    Object.assign(booking, { status: 'cancelled', endReason: 'parent_cancelled' }),
  );
  launch('/bookings/booking');
  await press('Cancel booking');
  expect(await screen.findByText(/half: ₩22,500 of ₩45,000/)).toBeOnTheScreen();
  expect(server.callsTo(cancelBooking)).toEqual([]);
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Cancel booking' }).at(-1)!));
  expect(await screen.findByText('You cancelled this booking.')).toBeOnTheScreen();
  expect(server.callsTo(cancelBooking).map(({ body }) => body)).toEqual([{ expectedRefund: 22_500 }]);
});

test('Start is offered only near the booked time, and warns of an unread care card', async () => {
  signInAsCaregiver();
  serveBooking(2 * HOUR);
  const early = launch('/bookings/booking');
  expect(await screen.findByText(/can be started from/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start session' })).toBeNull();
  early.unmount();

  serveBooking(10 * MINUTE);
  launch('/bookings/booking');
  await press('Start session');
  expect(await screen.findByText('Start without reading the care card?')).toBeOnTheScreen();
  expect(server.callsTo(startBooking)).toEqual([]);
});

test('the care card opens offline and dials 119; after its expiry a launch erases it', async () => {
  const dialled = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  signInAsCaregiver();
  const { sharedUntil } = serveBooking(HOUR);
  const online = launch();
  await waitFor(() => expect(stored()).toContain('peanut'));
  online.unmount();

  device.connected = false;
  const offline = launch('/bookings/booking/care-card');
  expect(await screen.findByText('Peanut')).toBeOnTheScreen();
  await press('Call 119');
  expect(dialled).toHaveBeenCalledWith('tel:119');
  offline.unmount();

  useSettings.setState({ clockOffset: Date.parse(sharedUntil) + MINUTE - Date.now() });
  launch('/bookings/booking/care-card');
  expect(await screen.findByText('These details are not shared now')).toBeOnTheScreen();
  await waitFor(() => expect(stored()).not.toContain('peanut'));
  expect(stored()).not.toContain(address.line1);
});
