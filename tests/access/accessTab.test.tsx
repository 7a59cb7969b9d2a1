import { fireEvent, screen } from '@testing-library/react-native';

import type { Permission } from '../../src/api/types';
import {
  advanceTime,
  flushUpdates,
  launchSignedIn,
  openTab,
  pressButton,
  restartApp,
} from '../support/app';
import { sendLiveUpdate, setNetwork } from '../support/device';
import {
  createErrorReply,
  fakeApi,
  NETWORK_FAILURE,
  NO_RESPONSE,
  type RecordedRequest,
} from '../support/fakeApi';
import { createUser, TODAY } from '../support/fixtures';
import { createDoor, createEvent, createPage, DOORS_ROUTE, EVENTS_ROUTE } from './fixtures';

const MODE_ROUTE = 'PATCH /doors/main/mode';
const OFFLINE_BANNER = 'Offline, showing data from 10:24';

async function launchAccessTab(...permissions: Permission[]) {
  await launchSignedIn(createUser(['access.view', ...permissions]));
  await openTab('Access');
}

async function selectOption(name: RegExp) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await flushUpdates();
}

/** Serves each list of names as one page, whose cursor is its index. */
function setEventPages(...pages: string[][]) {
  fakeApi.setReply(EVENTS_ROUTE, ({ query }: RecordedRequest) => {
    const index = Number(query.cursor ?? 0);
    const events = pages[index].map((name) => createEvent(name));
    return createPage(events, { nextCursor: pages[index + 1] ? String(index + 1) : null });
  });
}

async function publishEvents(...pages: string[][]) {
  setEventPages(...pages);
  await sendLiveUpdate('accessEvents');
  await flushUpdates();
}

function scrollFeed(y: number) {
  fireEvent.scroll(screen.getByTestId('access-feed'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: 9000 },
      layoutMeasurement: { width: 390, height: 600 },
    },
  });
}

beforeEach(() => {
  fakeApi.setReply(DOORS_ROUTE, [createDoor()]);
  setEventPages(['Marcus Webb']);
});

describe('Home', () => {
  test('shows the last 5 events', async () => {
    setEventPages(['Member 1', 'Member 2', 'Member 3', 'Member 4', 'Member 5', 'Member 6']);
    await launchSignedIn(createUser(['access.view']));
    expect(await screen.findAllByText(/^Member \d$/)).toHaveLength(5);
  });

  test('fills the cache that Access opens from', async () => {
    await launchSignedIn(createUser(['access.view', 'doors.unlock']));
    await pressButton('See all door activity');
    expect(screen.getByText(/1 of 1 door online/)).toBeOnTheScreen();
    expect(screen.getByText('Marcus Webb')).toBeOnTheScreen();
    expect(fakeApi.getRequests(DOORS_ROUTE)).toHaveLength(1);
    expect(fakeApi.getRequests(EVENTS_ROUTE)).toHaveLength(1);
  });
});

describe('the door list', () => {
  test('shows since when a door is offline, in the club’s timezone', async () => {
    fakeApi.setReply(DOORS_ROUTE, [
      createDoor({ online: false, offlineSince: '2027-01-12T15:41:00Z' }),
    ]);
    await launchAccessTab();
    expect(screen.getByText(/Offline since 9:41 AM/)).toBeOnTheScreen();
  });

  test('has no mode control without canChangeMode', async () => {
    await launchAccessTab();
    expect(screen.getByText('Locked')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Change mode/ })).toBeNull();
  });

  test('names a door for screen readers without its status dot', async () => {
    await launchAccessTab();
    expect(screen.getByLabelText(/^Main entrance, Online, Locked/)).toBeOnTheScreen();
  });

  test('replaces the feed with an empty state in a new club', async () => {
    fakeApi.setReply(DOORS_ROUTE, []);
    setEventPages([]);
    await launchAccessTab();
    expect(screen.getByText('No doors set up for this club')).toBeOnTheScreen();
    expect(screen.queryByText('Activity')).toBeNull();
  });
});

describe('a mode change', () => {
  beforeEach(async () => {
    fakeApi.setReply(DOORS_ROUTE, [createDoor({ canChangeMode: true })]);
    await launchAccessTab('doors.mode');
    await pressButton(/Change mode/);
    await selectOption(/Unlocked/);
  });

  test('is sent only after confirmation, and shows at once', async () => {
    fakeApi.setReply(MODE_ROUTE, createDoor({ canChangeMode: true, persistentMode: 'unlocked' }));
    fakeApi.setReply(DOORS_ROUTE, NO_RESPONSE);
    expect(fakeApi.getRequests(MODE_ROUTE)).toEqual([]);
    await pressButton('Set to Unlocked');
    expect(fakeApi.getRequests(MODE_ROUTE)).toMatchObject([{ body: { mode: 'unlocked' } }]);
    expect(screen.getByRole('button', { name: /Unlocked\. Change mode/ })).toBeOnTheScreen();
  });

  test('that the controller refuses leaves the mode as it was', async () => {
    fakeApi.setReply(MODE_ROUTE, createErrorReply(409, 'controller_refused'));
    await pressButton('Set to Unlocked');
    expect(screen.getByText('The door refused the change')).toBeOnTheScreen();
    expect(screen.getByText('Locked', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('without a network keeps the choice and is never queued', async () => {
    await setNetwork({ isConnected: false });
    await pressButton('Set to Unlocked');
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    await setNetwork({ isConnected: true });
    await advanceTime(10_000);
    expect(screen.getByText('Set Main entrance to Unlocked?')).toBeOnTheScreen();
    expect(fakeApi.getRequests(MODE_ROUTE)).toEqual([]);
  });
});

describe('the feed', () => {
  test('groups events by the club’s day', async () => {
    const lateEvent = createEvent('Ivy Thompson', { occurredAt: '2027-01-12T05:30:00Z' });
    fakeApi.setReply(EVENTS_ROUTE, createPage([createEvent('Marcus Webb'), lateEvent]));
    await launchAccessTab();
    const labels = screen.getAllByText(/^(Today|Yesterday|\d+:\d+ [AP]M)$/);
    expect(labels.map((label) => [label.props.children].flat().filter(Boolean).join(''))).toEqual([
      'Today',
      '10:24 AM',
      'Yesterday',
      '11:30 PM',
    ]);
  });

  test('opens the member of an event', async () => {
    fakeApi.setReply(
      EVENTS_ROUTE,
      createPage([createEvent('Marcus Webb', { memberId: 'marcus' })]),
    );
    await launchAccessTab('members.view');
    await pressButton(/Marcus Webb/);
    expect(fakeApi.getRequests('GET /members/marcus')).toHaveLength(1);
  });

  test('states the history limit of the staff role', async () => {
    fakeApi.setReply(EVENTS_ROUTE, createPage([], { historyLimitHours: 24 }));
    await launchAccessTab();
    expect(screen.getByText('Last 24 hours')).toBeOnTheScreen();
    expect(screen.getByText(/Ask a manager for earlier activity/)).toBeOnTheScreen();
  });

  test('combines the door, result and date filters', async () => {
    await launchAccessTab();
    await pressButton(/Filter by door/);
    await selectOption(/Main entrance/);
    await pressButton(/Filter by result/);
    await selectOption(/Denied/);
    await pressButton(/Filter by date/);
    await pressButton(/^Today$/);
    expect(fakeApi.getRequests(EVENTS_ROUTE).at(-1)?.query).toEqual({
      doorId: 'main',
      result: 'denied',
      date: TODAY,
    });
  });

  test('offers to clear filters that match nothing', async () => {
    await launchAccessTab();
    setEventPages([]);
    await pressButton(/Filter by result/);
    await selectOption(/Failed/);
    await pressButton('Clear filters');
    expect(screen.getByText('Marcus Webb')).toBeOnTheScreen();
  });

  test('shows a new event at once', async () => {
    await launchAccessTab();
    await publishEvents(['Grace Lin', 'Marcus Webb']);
    expect(screen.getByText('Grace Lin')).toBeOnTheScreen();
  });

  test('defers a new event until the finger is lifted', async () => {
    await launchAccessTab();
    fireEvent(screen.getByTestId('access-feed'), 'touchStart', { nativeEvent: {} });
    await publishEvents(['Grace Lin', 'Marcus Webb']);
    expect(screen.queryByText('Grace Lin')).toBeNull();
    fireEvent(screen.getByTestId('access-feed'), 'touchEnd', { nativeEvent: { touches: [] } });
    expect(screen.getByText('Grace Lin')).toBeOnTheScreen();
  });

  test('keeps its data with the banner after a timeout', async () => {
    await launchAccessTab();
    fakeApi.setReply(EVENTS_ROUTE, NO_RESPONSE);
    await sendLiveUpdate('accessEvents');
    await advanceTime(15_000);
    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(screen.getByText('Marcus Webb')).toBeOnTheScreen();
  });

  test('shows with the doors after a cold start without a network', async () => {
    await launchAccessTab();
    for (const route of ['GET /me', DOORS_ROUTE, EVENTS_ROUTE]) {
      fakeApi.setReply(route, NETWORK_FAILURE);
    }
    await setNetwork({ isConnected: false });
    await restartApp();
    await openTab('Access');
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(screen.getByText('Locked')).toBeOnTheScreen();
    expect(screen.getByText('Marcus Webb')).toBeOnTheScreen();
  });
});

describe('a feed that is scrolled to its third page', () => {
  const NEW_PAGES = [['Grace Lin'], ['Marcus Webb'], ['Ivy Thompson'], ['Noah Bennett']];

  beforeEach(async () => {
    setEventPages(...NEW_PAGES.slice(1));
    await launchAccessTab();
    scrollFeed(2000);
    await pressButton('Show more');
    await pressButton('Show more');
  });

  test('refetches only the first page on a live update', async () => {
    await publishEvents(...NEW_PAGES);
    const cursors = fakeApi.getRequests(EVENTS_ROUTE).map(({ query }) => query.cursor);
    expect(cursors).toEqual([undefined, '1', '2', undefined]);
  });

  test('keeps its rows until New activity is pressed', async () => {
    await publishEvents(...NEW_PAGES);
    expect(screen.getByText('Noah Bennett')).toBeOnTheScreen();
    expect(screen.queryByText('Grace Lin')).toBeNull();
    await pressButton('New activity');
    expect(screen.getByText('Grace Lin')).toBeOnTheScreen();
  });

  test('continues from the new first page without a gap', async () => {
    await publishEvents(...NEW_PAGES);
    scrollFeed(0);
    await pressButton('Show more');
    expect(screen.getByText('Marcus Webb')).toBeOnTheScreen();
    expect(screen.queryByText('Ivy Thompson')).toBeNull();
  });
});
