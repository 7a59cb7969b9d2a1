import { fireEvent, screen } from '@testing-library/react-native';
import { Children, Profiler } from 'react';

import * as appTextModule from '../../src/components/AppText';
import { createDoor, createEvent, createPage, DOORS_ROUTE, EVENTS_ROUTE } from '../access/fixtures';
import { openMembersTab, searchFor } from '../members/support';
import { BOOKINGS_ROUTE, createBooking, createItem, SCHEDULE_ROUTE } from '../schedule/fixtures';
import {
  advanceTime,
  flushUpdates,
  launchSignedIn,
  openTab,
  pressButton,
  restartApp,
  typeInto,
} from '../support/app';
import { sendLiveUpdate } from '../support/device';
import { fakeApi, NO_RESPONSE } from '../support/fakeApi';
import { createUser } from '../support/fixtures';
import {
  createTour,
  launchHome,
  launchTours,
  NO_SHOW,
  setTours,
  TOURS_PATH,
} from '../tours/support';

const { AppText } = appTextModule;
const recordRender = jest.fn();

// Every text is an AppText, so a Profiler around each one shows which parts of a screen render.
jest.spyOn(appTextModule, 'AppText').mockImplementation((props) => {
  const strings = Children.toArray(props.children).filter((child) => typeof child !== 'object');
  return (
    <Profiler id={strings.join('')} onRender={recordRender}>
      <AppText {...props} />
    </Profiler>
  );
});

/** Returns each distinct text that was rendered during `action`. */
async function getRenderedTexts(action: () => unknown) {
  await advanceTime(1000);
  recordRender.mockClear();
  await action();
  return [...new Set(recordRender.mock.calls.map(([text]) => text))];
}

describe('Home, while no request is answered', () => {
  const USER = createUser([
    'schedule.view',
    'tours.view',
    'bookings.view',
    'doors.unlock',
    'access.view',
  ]);
  const REPLIES = {
    [SCHEDULE_ROUTE]: [createItem('Spin', 7)],
    [BOOKINGS_ROUTE]: [createBooking('Massage', 12)],
    [`GET ${TOURS_PATH}`]: [createTour()],
    [`GET ${TOURS_PATH}/pending-counts`]: { followUpCount: 2, overdueFollowUpCount: 0 },
    [DOORS_ROUTE]: [createDoor({ name: 'Pool gate' })],
    [EVENTS_ROUTE]: createPage([createEvent('Joanna Park')]),
  };
  const HOME_ROUTES = Object.keys(REPLIES);

  function withholdReplies(routes: string[]) {
    for (const route of routes) fakeApi.setReply(route, NO_RESPONSE);
  }

  function getRequestedRoutes() {
    return fakeApi
      .getRequests()
      .map(({ route }) => route)
      .sort();
  }

  async function restartWithoutReplies() {
    for (const [route, reply] of Object.entries(REPLIES)) fakeApi.setReply(route, reply);
    await launchSignedIn(USER);
    fakeApi.reset();
    withholdReplies(['GET /me', ...HOME_ROUTES]);
    await restartApp();
  }

  test('draws every section from the cache for a returning user', async () => {
    await restartWithoutReplies();
    expect(screen.getAllByLabelText(/ today: 1$/)).toHaveLength(3);
    for (const text of ['Priya Raman', '2 follow-ups due', 'Pool gate', 'Joanna Park']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('sends each request of a returning user once, together with the profile’s', async () => {
    await restartWithoutReplies();
    expect(getRequestedRoutes()).toEqual(['GET /me', ...HOME_ROUTES].sort());
  });

  test('sends all of its requests together when the cache is empty', async () => {
    withholdReplies(HOME_ROUTES);
    await launchSignedIn(USER);
    expect(getRequestedRoutes()).toEqual(['GET /me', ...HOME_ROUTES].sort());
  });
});

test('typing in search renders neither the header nor the results', async () => {
  await openMembersTab();
  expect(await getRenderedTexts(() => searchFor('jo'))).toContain('Members');
  expect(await getRenderedTexts(() => typeInto('Search members', 'jos'))).toEqual([]);
});

test('the unlock countdown renders only its number', async () => {
  fakeApi.setReply(DOORS_ROUTE, [createDoor()]);
  fakeApi.setReply('POST /doors/main/unlock', { status: 'confirmed', durationSec: 4 });
  await launchSignedIn(createUser(['doors.unlock']));
  fireEvent(await screen.findByRole('button', { name: /^Unlock Main entrance/ }), 'pressIn');
  await advanceTime(1000);
  await flushUpdates();
  expect(await getRenderedTexts(() => advanceTime(1000))).toEqual(['2']);
});

describe('a minute of clock ticks renders only the countdown', () => {
  test('on Home', async () => {
    await launchHome([createTour()], { counts: { followUpCount: 2 } });
    expect(await getRenderedTexts(() => advanceTime(60_000))).toEqual([
      'Next tour · in 6 min',
      'Next tour · in 5 min',
    ]);
  });

  test('on Tours', async () => {
    await launchTours();
    expect(await getRenderedTexts(() => advanceTime(60_000))).toEqual([
      'Next tour · in 6 min',
      'In 6 min',
      ' · with you',
      'Next tour · in 5 min',
      'In 5 min',
    ]);
  });
});

test('a change to one tour renders no other card', async () => {
  const ben = { id: 'ben', prospectName: 'Ben Carter' };
  const unchangedTours = [createTour(), createTour({ id: 'chloe', prospectName: 'Chloe Dubois' })];
  await launchTours([...unchangedTours, createTour(ben)]);
  setTours([...unchangedTours, createTour({ ...ben, ...NO_SHOW })]);
  const texts = await getRenderedTexts(async () => {
    await sendLiveUpdate('tours');
    await flushUpdates();
  });
  expect(texts).toContain('Ben Carter');
  expect(texts).not.toContain('Chloe Dubois');
});

describe('a day on which 13 rows have started', () => {
  const TITLES = Array.from({ length: 13 }, (_, index) => `Row ${index + 1}`);

  function getRowTitles() {
    return screen.getAllByText(/^Row \d+$/).map(({ props }) => props.children);
  }

  beforeEach(async () => {
    fakeApi.setReply(
      SCHEDULE_ROUTE,
      TITLES.map((title) => createItem(title, 7)),
    );
    fakeApi.setReply(
      BOOKINGS_ROUTE,
      TITLES.map((title) => createBooking(title, 7)),
    );
    await launchSignedIn(createUser(['schedule.view', 'bookings.view']));
  });

  test.each(['Schedule', 'Bookings'])('opens %s with only the last two', async (tab) => {
    await openTab(tab);
    expect(getRowTitles()).toEqual(['Row 12', 'Row 13']);
  });

  test('shows the earlier ones on request', async () => {
    await openTab('Schedule');
    await pressButton('Show earlier (11)');
    expect(getRowTitles()[0]).toBe('Row 1');
    expect(screen.queryByText(/^Show earlier/)).toBeNull();
  });
});
