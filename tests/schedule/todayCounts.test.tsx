import { screen } from '@testing-library/react-native';

import { advanceTime, launchSignedIn, openTab, pressButton, selectStripDay } from '../support/app';
import { createErrorReply, fakeApi, NO_RESPONSE } from '../support/fakeApi';
import { createUser, TODAY } from '../support/fixtures';
import {
  BOOKINGS_ROUTE,
  createBooking,
  createItem,
  getLastRequestedDate,
  SCHEDULE_ROUTE,
} from './fixtures';

const TOURS_ROUTE = 'GET /clubs/riverside/tours';
const ROUTES = [SCHEDULE_ROUTE, TOURS_ROUTE, BOOKINGS_ROUTE];
const USER = createUser(['schedule.view', 'tours.view', 'bookings.view']);

function getCardLabels() {
  return screen.getAllByLabelText(/ today: /).map(({ props }) => props.accessibilityLabel);
}

function getRequestCounts() {
  return ROUTES.map((route) => fakeApi.getRequests(route).length);
}

beforeEach(() => {
  fakeApi.setReply(TOURS_ROUTE, [{ id: 'cancelled', status: 'cancelled' }]);
  fakeApi.setReply(SCHEDULE_ROUTE, [
    createItem('Spin', 7),
    createItem('Assessment', 12, { kind: 'appointment' }),
  ]);
  fakeApi.setReply(BOOKINGS_ROUTE, [
    createBooking('Court', 8, { category: 'facility' }),
    createBooking('Training', 9, { status: 'cancelled' }),
    createBooking('Massage', 14),
  ]);
});

test('the counts leave out appointments and what is cancelled', async () => {
  await launchSignedIn(USER);
  expect(getCardLabels()).toEqual(['Classes today: 1', 'Tours today: 0', 'Bookings today: 2']);
});

test('no request waits for another', async () => {
  for (const route of ROUTES) fakeApi.setReply(route, NO_RESPONSE);
  await launchSignedIn(USER);
  expect(getRequestCounts()).toEqual([1, 1, 1]);
});

test.each([
  ['Classes', 'Spin'],
  ['Bookings', 'Massage'],
])('%s opens its tab from the cache', async (label, expectedRow) => {
  await launchSignedIn(USER);
  await pressButton(new RegExp(`^${label} today`));
  expect(screen.getByText(expectedRow)).toBeOnTheScreen();
  expect(getRequestCounts()).toEqual([1, 1, 1]);
});

test('a card opens today, wherever its tab was left', async () => {
  await launchSignedIn(USER);
  await openTab('Schedule');
  await selectStripDay('Friday, January 15');
  await openTab('Home');
  await pressButton(/^Classes today/);
  expect(screen.getByText(/^Tuesday, January 12/)).toBeOnTheScreen();
});

test('a card without its permission is absent and makes no request', async () => {
  await launchSignedIn(createUser(['bookings.view']));
  expect(getCardLabels()).toEqual(['Bookings today: 2']);
  expect(getRequestCounts()).toEqual([0, 0, 1]);
});

test('a count that fails is not shown as zero', async () => {
  fakeApi.setReply(SCHEDULE_ROUTE, createErrorReply(500, 'internal_error'));
  await launchSignedIn(createUser(['schedule.view']));
  expect(getCardLabels()).toEqual(['Classes today: couldn’t load']);
});

test('the counts move to the new day at the club’s midnight', async () => {
  jest.setSystemTime(new Date(`${TODAY}T23:59:55-06:00`));
  await launchSignedIn(USER);
  await advanceTime(10_000);
  expect(ROUTES.map(getLastRequestedDate)).toEqual(ROUTES.map(() => '2027-01-13'));
});

test('Home lists the items that have not ended for a user without door permissions', async () => {
  await launchSignedIn(USER);
  expect(screen.getByRole('button', { name: /^Assessment/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Spin/ })).toBeNull();
});
