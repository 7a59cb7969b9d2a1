import { screen } from '@testing-library/react-native';

import type { Attendee } from '../../src/api/schedule';
import type { Permission } from '../../src/api/types';
import {
  advanceTime,
  flushUpdates,
  launchSignedIn,
  openTab,
  pressButton,
  restartApp,
  selectStripDay,
} from '../support/app';
import { sendLiveUpdate, setNetwork } from '../support/device';
import { createErrorReply, fakeApi, NETWORK_FAILURE, NO_RESPONSE } from '../support/fakeApi';
import { createUser, RIVERSIDE, TODAY } from '../support/fixtures';
import {
  CHECKED_IN,
  createAttendee,
  createItem,
  getLastRequestedDate,
  NAME_ONLY,
  SCHEDULE_ROUTE,
} from './fixtures';

const ROSTER_ROUTE = 'GET /schedule-items/boxing/attendees';
const CHECK_IN_PATH = '/attendees/attendee/check-in';
const ITEMS = [
  createItem('Spin', 7),
  createItem('Boxing', 11),
  createItem('Assessment', 12, { kind: 'appointment' }),
];

async function openSchedule(permissions: Permission[] = []) {
  await launchSignedIn(createUser(['schedule.view', ...permissions]));
  await openTab('Schedule');
}

async function openRoster(...attendees: Attendee[]) {
  fakeApi.setReply(ROSTER_ROUTE, attendees);
  await openSchedule(['members.view', 'attendance.write']);
  await pressButton(/^Boxing/);
}

function answerCheckIn(method: string, attendee: Attendee) {
  fakeApi.setReply(`${method} ${CHECK_IN_PATH}`, attendee);
  fakeApi.setReply(ROSTER_ROUTE, [attendee]);
}

function getTimelineTexts() {
  return screen
    .getAllByText(/^(Spin|Boxing|Assessment|Now .*)$/)
    .map((element) => element.children.join(''));
}

beforeEach(() => fakeApi.setReply(SCHEDULE_ROUTE, ITEMS));

describe('the list', () => {
  test('a row names the time, trainer, room and capacity', async () => {
    await openSchedule();
    const name = 'Spin · 7:00 AM · Kim Novak · Studio A · 1 of 12 booked';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('the now line follows the last item that has started', async () => {
    await openSchedule();
    expect(getTimelineTexts()).toEqual(['Spin', 'Now 10:24', 'Boxing', 'Assessment']);
    jest.setSystemTime(new Date(`${TODAY}T11:05-06:00`));
    await advanceTime(10_000);
    expect(getTimelineTexts()).toEqual(['Spin', 'Boxing', 'Now 11:05', 'Assessment']);
  });

  test('the filter keeps one kind', async () => {
    await openSchedule();
    await pressButton('Appointments');
    expect(getTimelineTexts()).toEqual(['Now 10:24', 'Assessment']);
  });

  test('the Tours filter opens Tours on the selected date', async () => {
    await openSchedule(['tours.view']);
    await selectStripDay('Friday, January 15');
    await pressButton('Tours');
    expect(getLastRequestedDate('GET /clubs/riverside/tours')).toBe('2027-01-15');
  });

  test('the Tours filter is absent without tours.view', async () => {
    await openSchedule();
    expect(screen.queryByRole('button', { name: 'Tours' })).toBeNull();
  });

  test('an empty day says so', async () => {
    fakeApi.setReply(SCHEDULE_ROUTE, []);
    await openSchedule();
    expect(screen.getByText('No classes today')).toBeOnTheScreen();
  });

  test('a failed load can be tried again', async () => {
    fakeApi.setReply(SCHEDULE_ROUTE, createErrorReply(500, 'internal_error'));
    await openSchedule();
    fakeApi.setReply(SCHEDULE_ROUTE, ITEMS);
    await pressButton('Try again');
    expect(screen.getByText('Boxing')).toBeOnTheScreen();
  });
});

describe('dates', () => {
  test('today and a tapped day are dates at the club', async () => {
    jest.setSystemTime(new Date('2027-01-12T06:30Z'));
    const club = { ...RIVERSIDE, timezone: 'America/Los_Angeles' };
    await launchSignedIn(createUser(['schedule.view'], { clubs: [club] }));
    await openTab('Schedule');
    await selectStripDay('Friday, January 15');
    const dates = fakeApi.getRequests(SCHEDULE_ROUTE).map(({ query }) => query.date);
    expect(dates).toEqual(['2027-01-11', '2027-01-15']);
  });

  test('the month picker chooses a date', async () => {
    await openSchedule();
    await pressButton('Choose a date');
    await pressButton('Thursday, January 28');
    expect(getLastRequestedDate(SCHEDULE_ROUTE)).toBe('2027-01-28');
  });

  test('Today returns from another date', async () => {
    await openSchedule();
    await selectStripDay('Friday, January 15');
    await pressButton('Today');
    expect(screen.getByText(/^Tuesday, January 12/)).toBeOnTheScreen();
  });

  test('the date follows the club’s midnight', async () => {
    jest.setSystemTime(new Date(`${TODAY}T23:59:55-06:00`));
    await openSchedule();
    await advanceTime(10_000);
    expect(screen.getByText(/^Wednesday, January 13/)).toBeOnTheScreen();
  });
});

describe('the roster', () => {
  test.each([
    ['past_due', 'Past due · $20.00'],
    ['frozen', 'Membership frozen'],
    ['cancelled', 'Membership cancelled'],
  ] as const)('a %s member is flagged', async (memberStatus, flag) => {
    await openRoster(createAttendee({ memberStatus }));
    expect(screen.getByText(flag)).toBeOnTheScreen();
  });

  test('an attendee opens the profile', async () => {
    await openRoster(createAttendee());
    await pressButton('Grace Lin · All Access');
    expect(fakeApi.getRequests('GET /members/grace')).toHaveLength(1);
  });

  test('500 attendees are not rendered at once', async () => {
    const attendees = Array.from({ length: 500 }, (_, index) => createAttendee({ id: `${index}` }));
    await openRoster(...attendees);
    expect(screen.getAllByText('Grace Lin').length).toBeLessThan(50);
  });

  test('a visitor has no link', async () => {
    await openRoster(createAttendee({ ...NAME_ONLY, account: null }));
    expect(screen.getByText('Grace Lin')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Grace Lin/ })).toBeNull();
  });

  test('a check-in shows its time', async () => {
    await openRoster(createAttendee());
    answerCheckIn('PUT', createAttendee(CHECKED_IN));
    await pressButton('Check in Grace Lin');
    expect(screen.getByText('Checked in 10:24 AM')).toBeOnTheScreen();
  });

  test('the check mark leads to undo', async () => {
    await openRoster(createAttendee(CHECKED_IN));
    await pressButton('Grace Lin is checked in');
    answerCheckIn('DELETE', createAttendee());
    await pressButton('Undo check-in for Grace Lin');
    expect(fakeApi.getRequests(`DELETE ${CHECK_IN_PATH}`)).toHaveLength(1);
    expect(screen.getByText('0 checked in')).toBeOnTheScreen();
  });

  test('a later date explains the missing button', async () => {
    await openRoster(createAttendee({ canCheckIn: false }));
    expect(screen.getByText('Check-in opens on the day.')).toBeOnTheScreen();
  });

  test('a waiver on another phone removes the flag', async () => {
    await openRoster(createAttendee({ memberStatus: 'past_due' }));
    fakeApi.setReply(ROSTER_ROUTE, [createAttendee()]);
    await sendLiveUpdate('members');
    expect(await screen.findByText('All Access')).toBeOnTheScreen();
  });

  test('a check-in on another phone appears', async () => {
    await openRoster(createAttendee());
    fakeApi.setReply(ROSTER_ROUTE, [createAttendee(CHECKED_IN)]);
    await sendLiveUpdate('schedule');
    expect(await screen.findByText('1 checked in')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('a check-in is blocked and never sent', async () => {
    await openRoster(createAttendee());
    await setNetwork({ isConnected: false });
    await pressButton('Check in Grace Lin');
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    await setNetwork({ isConnected: true });
    await flushUpdates();
    expect(fakeApi.getRequests(`PUT ${CHECK_IN_PATH}`)).toEqual([]);
  });

  test('a roster stays, with the banner, after its refresh times out', async () => {
    await openRoster(createAttendee());
    fakeApi.setReply(ROSTER_ROUTE, NO_RESPONSE);
    await sendLiveUpdate('schedule');
    await advanceTime(15_000);
    await flushUpdates();
    expect(screen.getByText('Offline, showing data from 10:24')).toBeOnTheScreen();
    expect(screen.getByText('Grace Lin')).toBeOnTheScreen();
  });

  test('a restart keeps the list and drops the roster', async () => {
    await openRoster(createAttendee());
    for (const route of [SCHEDULE_ROUTE, ROSTER_ROUTE]) fakeApi.setReply(route, NETWORK_FAILURE);
    await setNetwork({ isConnected: false });
    await restartApp();
    await openTab('Schedule');
    expect(screen.getByText('Offline, showing data from 10:24')).toBeOnTheScreen();
    await pressButton(/^Boxing/);
    expect(screen.getByText('Couldn’t load the attendees')).toBeOnTheScreen();
  });
});
