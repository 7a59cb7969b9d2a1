// The offline rules for the lists and writes that their features' own tests leave out.
import { screen } from '@testing-library/react-native';

import { createAction, createNote, createPage, openProfile } from '../members/support';
import { BOOKINGS_ROUTE, createBooking, createItem, SCHEDULE_ROUTE } from '../schedule/fixtures';
import {
  advanceTime,
  flushUpdates,
  launchApp,
  launchSignedIn,
  openTab,
  pressButton,
  typeInto,
} from '../support/app';
import { sendLiveUpdate, setNetwork } from '../support/device';
import { fakeApi, NETWORK_FAILURE, NO_RESPONSE } from '../support/fakeApi';
import { createUser } from '../support/fixtures';
import {
  createEvent,
  createTour,
  getBodies,
  launchTours,
  NO_SHOW,
  openDetail,
  PATCH_ROUTE,
  pressOption,
  STAFF,
  TOURS_PATH,
} from '../tours/support';

const BANNER = 'Offline, showing data from 10:24';
const TOUR_TOTALS = {
  showRate: { numerator: 6, denominator: 7 },
  joinRate: { numerator: 1, denominator: 6 },
  walkInCount: 0,
  cancelledCount: 0,
  scheduledCount: 0,
};
const TOUR_RESULTS = {
  startDate: '2026-12-14',
  endDate: '2027-01-12',
  totals: TOUR_TOTALS,
  byStaff: [{ staffId: 'luis', staffName: 'Luis Ortega', ...TOUR_TOTALS }],
};

async function launchAtTab(name: string) {
  await launchSignedIn(createUser(['schedule.view', 'bookings.view']));
  await openTab(name);
}

async function openFromTours(buttonName: string | RegExp) {
  await launchTours([], { counts: { followUpCount: 1, unresolvedCount: 1 } });
  await pressButton(buttonName);
}

async function openFromProfile(...buttonNames: (string | RegExp)[]) {
  await openProfile({ notes: [createNote()], noteCount: 4, accountActionCount: 4 });
  for (const name of buttonNames) await pressButton(name);
}

async function openFromTourDetail(buttonName: string | RegExp) {
  await launchTours();
  await openDetail();
  await pressButton(buttonName);
}

async function openChangePassword() {
  await launchSignedIn(createUser());
  await pressButton('Settings');
  await pressButton(/Change password/);
  typeInto('Current password', 'the old password');
}

async function searchProspects() {
  await openFromTours('Find a prospect');
  typeInto('Search prospects', 'pri');
  await advanceTime(300);
  await flushUpdates();
}

async function openTourResults() {
  await launchTours([], { user: { ...STAFF, role: 'manager' } });
  await pressButton('Tour results');
}

async function openAssignees() {
  fakeApi.setReply(`GET ${TOURS_PATH}/assignees`, [{ id: 'luis', name: 'Luis Ortega' }]);
  await openFromTourDetail(/^Assigned to/);
}

async function openUndoableTour() {
  const history = [createEvent({ authorId: 'dana', newValues: { status: 'no_show' } })];
  const undoableChange = { eventId: 'event', expiresAt: '2027-01-12T16:29:00Z' };
  await launchTours([createTour({ ...NO_SHOW, history, undoableChange })]);
  await openDetail();
}

async function openForgotPassword() {
  await launchApp();
  typeInto('Email', 'dana@example.com');
  await pressButton('Forgot password?');
}

function getWriteRequests() {
  return fakeApi.getRequests().filter(({ route }) => !route.startsWith('GET '));
}

test.each([
  [SCHEDULE_ROUTE, [createItem('Spin', 7)], 'Spin', () => launchAtTab('Schedule')],
  [BOOKINGS_ROUTE, [createBooking('Massage', 14)], 'Massage', () => launchAtTab('Bookings')],
  [`GET ${TOURS_PATH}`, [createTour()], 'Priya Raman', () => launchTours()],
  [
    `GET ${TOURS_PATH}/follow-ups`,
    createPage([createTour()]),
    'Priya Raman',
    () => openFromTours(/^Follow-ups/),
  ],
  [
    `GET ${TOURS_PATH}/unresolved`,
    createPage([createTour()]),
    'Priya Raman',
    () => openFromTours(/still open/),
  ],
  [`GET ${TOURS_PATH}/search`, createPage([createTour()]), 'Priya Raman', searchProspects],
  [`GET ${TOURS_PATH}/results`, TOUR_RESULTS, '6 of 7 booked', openTourResults],
  [
    'GET /members/jose/notes',
    createPage([createNote()]),
    'Card expired',
    () => openFromProfile('Notes: see all 4'),
  ],
  [
    'GET /members/jose/actions',
    createPage([createAction()]),
    'Travelling',
    () => openFromProfile('Account history: see all 4'),
  ],
])(
  '%s keeps its rows, with the banner, after a timeout',
  async (route, reply, rowText, openList) => {
    fakeApi.setReply(route, reply);
    await openList();
    fakeApi.setReply(route, NO_RESPONSE);
    await sendLiveUpdate('connected', null);
    await advanceTime(15_000);
    await flushUpdates();
    expect(screen.getByText(BANNER)).toBeOnTheScreen();
    expect(screen.getByText(rowText)).toBeOnTheScreen();
  },
);

test('the banner adds the date of data from an earlier day', async () => {
  jest.setSystemTime(new Date('2027-01-12T23:59-06:00'));
  await openFromProfile();
  await setNetwork({ isConnected: false });
  await advanceTime(70_000);
  expect(screen.getByText('Offline, showing data from Jan 12, 23:59')).toBeOnTheScreen();
});

test.each([
  ['Add walk-in', 'Name', () => openFromTours('New tour')],
  ['Save changes', 'Name', () => openFromTourDetail('Edit or move')],
  ['Save note', 'Note', () => openFromTourDetail('Add note')],
  ['Save note', 'Note', () => openFromProfile(/Note options/, 'Edit note')],
  ['Save password', 'New password', openChangePassword],
])('%s is blocked, keeps its %s and is never sent (%#)', async (buttonName, label, openForm) => {
  await openForm();
  typeInto(label, 'Typed while offline');
  await setNetwork({ isConnected: false });
  await pressButton(buttonName);
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  await setNetwork({ isConnected: true });
  await advanceTime(5000);
  expect(screen.getByLabelText(label)).toHaveDisplayValue('Typed while offline');
  expect(getWriteRequests()).toEqual([]);
});

test.each([
  ['an undo', openUndoableTour, () => pressButton('Undo')],
  ['an assignment', openAssignees, () => pressOption('radio', 'Luis Ortega')],
  [
    "a note's deletion",
    () => openFromProfile(/Note options/, 'Delete note'),
    () => pressButton('Delete note'),
  ],
  ['a password reset', openForgotPassword, () => pressButton('Send link')],
])('%s is blocked and never sent', async (_name, openScreen, submit) => {
  await openScreen();
  await setNetwork({ isConnected: false });
  await submit();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  await setNetwork({ isConnected: true });
  await advanceTime(5000);
  expect(getWriteRequests()).toEqual([]);
});

test('a write without a reply says that its outcome is unknown', async () => {
  fakeApi.setReply(PATCH_ROUTE, NETWORK_FAILURE);
  await launchTours();
  await pressButton('No-show, Priya Raman');
  expect(screen.getByText("We couldn't confirm that this was saved.")).toBeOnTheScreen();
});

describe.each([false, null])('connected, with a reachability of %s', (isInternetReachable) => {
  beforeEach(async () => {
    await setNetwork({ isConnected: true, isInternetReachable });
    await launchTours();
  });

  test('there is no banner', () => {
    expect(screen.queryByText(BANNER)).toBeNull();
  });

  test('a write is sent', async () => {
    await pressButton('No-show, Priya Raman');
    expect(getBodies(PATCH_ROUTE)).toHaveLength(1);
  });
});
