import { fireEvent, screen, within } from '@testing-library/react-native';

import type { Booking } from '../../src/api/bookings';
import { flushUpdates, launchSignedIn, openTab, pressButton, restartApp } from '../support/app';
import { sendLiveUpdate, setNetwork } from '../support/device';
import { createErrorReply, fakeApi, NETWORK_FAILURE } from '../support/fakeApi';
import { createUser, RIVERSIDE } from '../support/fixtures';
import { BOOKINGS_ROUTE, CHECKED_IN, createBooking } from './fixtures';

const CHECK_IN_PATH = '/bookings/massage/check-in';
const MASSAGE = createBooking('Massage', 14);
const CHECKED_IN_MASSAGE: Booking = { ...MASSAGE, ...CHECKED_IN, status: 'checked_in' };
const COURT = createBooking('Court', 8, { category: 'facility' });

async function openBookings(bookings: Booking[], club = RIVERSIDE) {
  fakeApi.setReply(BOOKINGS_ROUTE, bookings);
  await launchSignedIn(
    createUser(['bookings.view', 'members.view', 'attendance.write'], { clubs: [club] }),
  );
  await openTab('Bookings');
}

async function openMassage(booking = MASSAGE) {
  await openBookings([booking]);
  await pressButton(/^Massage/);
}

function answerCheckIn(method: string, booking: Booking) {
  fakeApi.setReply(`${method} ${CHECK_IN_PATH}`, booking);
  fakeApi.setReply(BOOKINGS_ROUTE, [booking]);
}

test('each segment shows its own category', async () => {
  await openBookings([COURT, MASSAGE]);
  expect(screen.queryByText('Court')).toBeNull();
  fireEvent.press(screen.getByRole('tab', { name: 'Facilities' }));
  await flushUpdates();
  expect(screen.getByText('Court')).toBeOnTheScreen();
  expect(screen.queryByText('Massage')).toBeNull();
});

test('rows are grouped by the part of the day', async () => {
  await openBookings([createBooking('Training', 9), createBooking('Stretch', 11), MASSAGE]);
  const headings = screen.getAllByRole('heading', { name: /^(Morning|Afternoon|Evening)$/ });
  expect(headings.map(({ children }) => children[0])).toEqual(['Morning', 'Afternoon']);
});

test('an empty segment leads to the other one', async () => {
  await openBookings([COURT]);
  expect(screen.getByText('No bookings for this date')).toBeOnTheScreen();
  await pressButton('See 1 facility booking');
  expect(screen.getByText('Court')).toBeOnTheScreen();
});

test('a booking on the day that DST ends shows the club’s date and time', async () => {
  const booking = { ...MASSAGE, startsAt: '2027-11-08T04:30Z', endsAt: '2027-11-08T04:55Z' };
  await openBookings([booking], { ...RIVERSIDE, timezone: 'America/New_York' });
  await pressButton(/^Massage · 11:30 PM/);
  expect(screen.getByText('Sunday, November 7')).toBeOnTheScreen();
});

test('the detail opens the member’s profile, and is back on return', async () => {
  await openMassage({ ...MASSAGE, memberStatus: 'frozen' });
  await pressButton('Grace Lin · Membership frozen');
  expect(fakeApi.getRequests('GET /members/grace')).toHaveLength(1);
  await pressButton('Back');
  expect(screen.getByText('Service booking')).toBeOnTheScreen();
});

test('a check-in shows in the list', async () => {
  await openMassage();
  answerCheckIn('PUT', CHECKED_IN_MASSAGE);
  await pressButton('Check in');
  expect(screen.getByRole('button', { name: /^Massage.*Checked in$/ })).toBeOnTheScreen();
});

test('the toast undoes a check-in', async () => {
  await openMassage();
  answerCheckIn('PUT', CHECKED_IN_MASSAGE);
  await pressButton('Check in');
  answerCheckIn('DELETE', MASSAGE);
  await pressButton('Undo');
  expect(screen.getByText('Check-in undone for Grace Lin')).toBeOnTheScreen();
});

test('the detail undoes a check-in', async () => {
  await openMassage(CHECKED_IN_MASSAGE);
  answerCheckIn('DELETE', MASSAGE);
  await pressButton('Undo check-in');
  expect(screen.getByText('Check-in undone for Grace Lin')).toBeOnTheScreen();
});

test('a check-in of a booking that was just cancelled reloads it', async () => {
  await openMassage();
  fakeApi.setReply(`PUT ${CHECK_IN_PATH}`, createErrorReply(409, 'invalid_state'));
  fakeApi.setReply(BOOKINGS_ROUTE, [{ ...MASSAGE, status: 'cancelled', canCheckIn: false }]);
  await pressButton('Check in');
  expect(screen.getByText('Someone changed this first')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();
});

test('a check-in on another phone appears', async () => {
  await openBookings([MASSAGE]);
  fakeApi.setReply(BOOKINGS_ROUTE, [CHECKED_IN_MASSAGE]);
  await sendLiveUpdate('bookings');
  expect(await screen.findByText('Checked in')).toBeOnTheScreen();
});

test('an open detail shows a freeze from another phone', async () => {
  await openMassage();
  fakeApi.setReply(BOOKINGS_ROUTE, [{ ...MASSAGE, memberStatus: 'frozen' }]);
  await sendLiveUpdate('members');
  expect(await screen.findByText('Membership frozen')).toBeOnTheScreen();
});

test('offline, a check-in is blocked', async () => {
  await openMassage();
  await setNetwork({ isConnected: false });
  await pressButton('Check in');
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(fakeApi.getRequests(`PUT ${CHECK_IN_PATH}`)).toEqual([]);
});

test('offline, the list survives a restart', async () => {
  await openBookings([MASSAGE]);
  fakeApi.setReply(BOOKINGS_ROUTE, NETWORK_FAILURE);
  await setNetwork({ isConnected: false });
  await restartApp();
  await openTab('Bookings');
  expect(screen.getByText('Offline, showing data from 10:24')).toBeOnTheScreen();
  expect(screen.getByText('Massage')).toBeOnTheScreen();
});

test('offline, the detail names the age of its data', async () => {
  await openMassage();
  await setNetwork({ isConnected: false });
  expect(within(screen.getByLabelText('Massage')).getByText(/^Offline, showing/)).toBeOnTheScreen();
});
