import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  flushUpdates,
  layOutDateStrip,
  pressButton,
  restartApp,
  typeInto,
} from '../support/app';
import { sendLiveUpdate, setNetwork } from '../support/device';
import { fakeApi, NETWORK_FAILURE } from '../support/fakeApi';
import { createUser, NOW } from '../support/fixtures';
import {
  ARRIVED,
  COMPLETED,
  createTour,
  getBodies,
  launchHome,
  launchTours,
  PATCH_ROUTE,
  pressOption,
  setTours,
  setWriteReply,
  STAFF,
  TOURS_PATH,
} from './support';

const UNASSIGNED_TOUR = createTour({
  id: 'chloe',
  prospectName: 'Chloe Dubois',
  assignedStaffId: null,
  assignedStaffName: null,
});

function setPage(list: string, ...items: object[]) {
  fakeApi.setReply(`GET ${TOURS_PATH}/${list}`, { items, nextCursor: null });
}

test('an empty day offers to add a tour', async () => {
  await launchTours([]);
  await pressButton('Add a tour');
  expect(screen.getByRole('button', { name: 'Add walk-in' })).toBeOnTheScreen();
});

test('a filter shows its count and only its tours', async () => {
  await launchTours([createTour(), UNASSIGNED_TOUR]);
  await pressButton('Unassigned 1');
  expect(screen.getByText('Chloe Dubois')).toBeOnTheScreen();
  expect(screen.queryByText('Priya Raman')).toBeNull();
});

test('the time label ticks from early to late', async () => {
  await launchTours();
  expect(screen.getByText('In 6 min')).toBeOnTheScreen();
  await advanceTime(8 * 60_000);
  expect(screen.getByText('2 min late')).toBeOnTheScreen();
});

test('the day follows the club’s midnight', async () => {
  jest.setSystemTime(new Date('2027-01-12T23:59:55-06:00'));
  await launchTours([]);
  await advanceTime(10_000);
  await layOutDateStrip();
  expect(screen.getByRole('button', { name: 'Wednesday, January 13' })).toBeSelected();
});

test('a viewer gets no control that changes a tour', async () => {
  const tour = createTour({ allowedStatuses: [], allowedActions: [] });
  await launchTours([tour], { user: createUser(['tours.view']) });
  expect(screen.queryByRole('button', { name: /^(Arrived|No-show|New tour)/ })).toBeNull();
});

test('a colleague’s new tour appears only after the finger has left the list', async () => {
  await launchTours();
  fireEvent(screen.getByText('Priya Raman'), 'touchStart');
  setTours([UNASSIGNED_TOUR, createTour()]);
  await sendLiveUpdate('tours');
  await advanceTime(2000);
  expect(screen.queryByText('Chloe Dubois')).toBeNull();

  fireEvent(screen.getByText('Priya Raman'), 'touchEnd');
  await advanceTime(1000);
  expect(screen.getByText('Chloe Dubois')).toBeOnTheScreen();
});

test('rows stay in place during a scroll, which cancels the touch', async () => {
  await launchTours();
  for (const eventName of ['touchStart', 'touchCancel', 'scrollBeginDrag']) {
    fireEvent(screen.getByText('Priya Raman'), eventName);
  }
  setTours([UNASSIGNED_TOUR, createTour()]);
  await sendLiveUpdate('tours');
  await advanceTime(2000);
  await flushUpdates();
  expect(screen.queryByText('Chloe Dubois')).toBeNull();
});

test('the day is shown from the cache after a restart without a server', async () => {
  await launchTours();
  fakeApi.setReply(`GET ${TOURS_PATH}`, NETWORK_FAILURE);
  await setNetwork({ isConnected: false });
  await restartApp();
  await pressButton(/^Next tour/);
  expect(screen.getByText('Priya Raman')).toBeOnTheScreen();
  expect(screen.getByText('Offline, showing data from 10:24')).toBeOnTheScreen();
});

test('Home’s follow-up line opens the follow-ups', async () => {
  setPage('follow-ups', createTour({ ...COMPLETED, followUpDate: '2027-01-10' }));
  await launchHome([], { counts: { followUpCount: 1, overdueFollowUpCount: 1 } });
  await pressButton('1 follow-up due · 1 overdue');
  expect(screen.getByText('Follow-up 2 days overdue')).toBeOnTheScreen();
});

test('Home’s card offers Complete once the prospect has arrived', async () => {
  setWriteReply(PATCH_ROUTE, createTour(ARRIVED));
  await launchHome([createTour()]);
  await pressButton('Arrived, Priya Raman');
  await pressButton('Complete tour, Priya Raman');
  expect(screen.getByText('How did it go?')).toBeOnTheScreen();
});

test('an earlier open tour is flagged and can be opened', async () => {
  setPage('unresolved', createTour({ startsAt: '2027-01-11T16:30:00Z' }));
  await launchTours([], { counts: { unresolvedCount: 1 } });
  await pressButton(/1 earlier tour still open/);
  expect(screen.getByText(/Yesterday 10:30 AM/)).toBeOnTheScreen();
});

test('a prospect found on a later date can be marked here now', async () => {
  setPage(
    'search',
    createTour({
      startsAt: '2027-01-15T16:30:00Z',
      allowedStatuses: ['cancelled'],
      allowedActions: ['arrive_now'],
    }),
  );
  await launchTours([]);
  await pressButton('Find a prospect');
  typeInto('Search prospects', 'pri');
  await advanceTime(300);
  await pressButton('Here now, Priya Raman');
  expect(getBodies(PATCH_ROUTE)).toMatchObject([
    { status: 'arrived', startsAt: expect.stringContaining(NOW.slice(0, 16)) },
  ]);
});

test('results show each rate of the chosen period with its counts', async () => {
  fakeApi.setReply(`GET ${TOURS_PATH}/results`, ({ query }: { query: { days: number } }) => {
    const totals = {
      showRate: { numerator: 6, denominator: query.days },
      joinRate: { numerator: 0, denominator: 0 },
      walkInCount: 0,
      cancelledCount: 0,
      scheduledCount: 0,
    };
    const byStaff = [{ staffId: 'luis', staffName: 'Luis Ortega', ...totals }];
    return { startDate: '2027-01-06', endDate: '2027-01-12', totals, byStaff };
  });
  await launchTours([], { user: { ...STAFF, role: 'manager' } });
  await pressButton('Tour results');
  await pressOption('tab', '7 days');
  await flushUpdates();
  expect(screen.getByText('6 of 7 booked')).toBeOnTheScreen();
  expect(screen.getAllByText('86%')).toHaveLength(2);
});

test('the staff role is not offered results', async () => {
  await launchTours();
  expect(screen.queryByRole('button', { name: 'Tour results' })).toBeNull();
});
