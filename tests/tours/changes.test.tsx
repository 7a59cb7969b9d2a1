import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, flushUpdates, pressButton, typeInto } from '../support/app';
import { sendLiveUpdate, setNetwork } from '../support/device';
import {
  createErrorReply,
  fakeApi,
  NETWORK_FAILURE,
  type RecordedRequest,
} from '../support/fakeApi';
import {
  ARRIVED,
  COMPLETED,
  createEvent,
  createTour,
  getBodies,
  launchTours,
  NO_SHOW,
  openDetail,
  PATCH_ROUTE,
  pressOption,
  setTours,
  setWriteReply,
  TOURS_PATH,
} from './support';

const CREATE_ROUTE = `POST ${TOURS_PATH}`;
const UNDO_ROUTE = 'POST /tours/priya/undo';
const CONFLICT = createErrorReply(409, 'invalid_tour_transition');
const OWN_NO_SHOW = createTour({
  ...NO_SHOW,
  history: [createEvent({ authorId: 'dana', newValues: { status: 'no_show' } })],
  undoableChange: { eventId: 'event', expiresAt: '2027-01-12T16:25:00Z' },
});

describe('status', () => {
  test('No-show takes one tap', async () => {
    await launchTours();
    await pressButton('No-show, Priya Raman');
    expect(getBodies(PATCH_ROUTE)).toEqual([{ status: 'no_show', expectedStatus: 'scheduled' }]);
  });

  test('the toast undoes the change that it reports', async () => {
    setWriteReply(PATCH_ROUTE, OWN_NO_SHOW);
    setWriteReply(UNDO_ROUTE, createTour());
    await launchTours();
    await pressButton('No-show, Priya Raman');
    await pressButton('Undo');
    expect(getBodies(UNDO_ROUTE)).toEqual([{ eventId: 'event' }]);
  });

  test('a card keeps a row of buttons after its tour closes', async () => {
    setWriteReply(PATCH_ROUTE, OWN_NO_SHOW);
    await launchTours();
    await pressButton('No-show, Priya Raman');
    expect(screen.getByRole('button', { name: 'Book again, Priya Raman' })).toBeOnTheScreen();
  });

  test('the history offers Undo until it expires', async () => {
    await launchTours([OWN_NO_SHOW]);
    await openDetail();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    await advanceTime(80_000);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('the loser of a race is told who did what', async () => {
    await launchTours();
    const history = [createEvent({ newValues: { status: 'no_show' } })];
    setTours([createTour({ ...NO_SHOW, history })]);
    fakeApi.setReply(PATCH_ROUTE, CONFLICT);
    await pressButton('Arrived, Priya Raman');
    expect(screen.getByText('Luis Ortega marked this tour no-show')).toBeOnTheScreen();
  });

  test('a status that a colleague already set offers no Undo', async () => {
    const history = [createEvent({ newValues: { status: 'arrived' } })];
    setWriteReply(PATCH_ROUTE, createTour({ ...ARRIVED, history }));
    await launchTours();
    await pressButton('Arrived, Priya Raman');
    expect(screen.getByText('Luis Ortega marked this tour arrived')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('an offline change is blocked and never sent later', async () => {
    await launchTours();
    await setNetwork({ isConnected: false });
    await pressButton('No-show, Priya Raman');
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    await setNetwork({ isConnected: true });
    await flushUpdates();
    expect(getBodies(PATCH_ROUTE)).toEqual([]);
  });

  test('cancelling needs a confirmation', async () => {
    await launchTours();
    await openDetail();
    await pressButton('Cancel tour');
    expect(getBodies(PATCH_ROUTE)).toEqual([]);
    await pressButton('Cancel tour');
    expect(getBodies(PATCH_ROUTE)).toMatchObject([{ status: 'cancelled' }]);
  });
});

describe('completion', () => {
  // The card behind the sheet has a button with the same text and a longer label.
  async function submitCompletion() {
    fireEvent.press(screen.getByLabelText('Complete tour'));
    await flushUpdates();
  }

  beforeEach(async () => {
    await launchTours([createTour(ARRIVED)]);
    await pressButton('Complete tour, Priya Raman');
  });

  test('an undecided prospect gets a follow-up date', async () => {
    await pressOption('radio', /Thinking about it/);
    await pressButton('Next week');
    await submitCompletion();
    expect(getBodies(PATCH_ROUTE)).toMatchObject([
      { status: 'completed', outcome: 'undecided', followUpDate: '2027-01-19' },
    ]);
  });

  test('an open form still expects the status that it was opened with', async () => {
    setTours([createTour({ ...COMPLETED, outcome: 'joined' })]);
    await sendLiveUpdate('tours');
    await flushUpdates();
    await submitCompletion();
    expect(getBodies(PATCH_ROUTE)).toEqual([{ status: 'completed', expectedStatus: 'arrived' }]);
  });

  test('the note of a refused completion is saved alone', async () => {
    const history = [createEvent({ newValues: { status: 'cancelled' } })];
    fakeApi.setReply(PATCH_ROUTE, ({ body }: RecordedRequest) =>
      body.status ? CONFLICT : createTour({ status: 'cancelled', history }),
    );
    typeInto('Note (optional)', 'Liked the pool');
    await submitCompletion();
    expect(getBodies(PATCH_ROUTE)[1]).toEqual({
      note: 'Liked the pool',
      noteId: expect.any(String),
    });
    expect(screen.getByText(/Your note was saved/)).toBeOnTheScreen();
  });

  test('a note without a reply stays in the form and is resent with the same id', async () => {
    fakeApi.setReply(PATCH_ROUTE, NETWORK_FAILURE);
    typeInto('Note (optional)', 'Liked the pool');
    await submitCompletion();
    await submitCompletion();
    const [firstBody, secondBody] = getBodies(PATCH_ROUTE);
    expect(secondBody).toEqual({ ...firstBody, note: 'Liked the pool' });
  });

  test('a note over 1,000 characters is kept and not sent', async () => {
    typeInto('Note (optional)', 'x'.repeat(1003));
    expect(screen.getByText(/Remove 3 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Complete tour')).toBeDisabled();
  });
});

describe('form', () => {
  beforeEach(() => setWriteReply(CREATE_ROUTE, createTour()));

  test('a walk-in takes a name and two taps', async () => {
    await launchTours();
    await pressButton('New tour');
    typeInto('Name', 'Ben Carter ');
    await pressButton('Add walk-in');
    expect(getBodies(CREATE_ROUTE)).toEqual([
      {
        id: expect.any(String),
        prospectName: 'Ben Carter',
        prospectPhone: '',
        assignedStaffId: 'dana',
      },
    ]);
  });

  test('invalid fields are named and nothing is sent', async () => {
    await launchTours();
    await pressButton('New tour');
    typeInto('Phone (optional)', '555');
    await pressButton('Add walk-in');
    expect(screen.getByText('Enter the prospect’s name.')).toBeOnTheScreen();
    expect(screen.getByText(/Enter the whole number/)).toBeOnTheScreen();
    expect(getBodies(CREATE_ROUTE)).toEqual([]);
  });

  test('a known phone number warns of the open tour and the member', async () => {
    fakeApi.setReply('GET /tour-phone-matches', {
      tours: [createTour()],
      members: [{ id: 'marcus', fullName: 'Marcus Webb', status: 'active' }],
    });
    await launchTours();
    await pressButton('New tour');
    typeInto('Phone (optional)', '5125550142');
    expect(await screen.findByText('This number already has an open tour')).toBeOnTheScreen();
    expect(screen.getByText('This number belongs to a member')).toBeOnTheScreen();
  });

  test('Book again creates a new tour for the same prospect', async () => {
    await launchTours([createTour(NO_SHOW)]);
    await openDetail();
    await pressButton('Book again');
    await pressButton('Book tour');
    expect(getBodies(CREATE_ROUTE)).toMatchObject([
      { prospectName: 'Priya Raman', startsAt: '2027-01-13T16:00:00.000Z' },
    ]);
  });

  test('rescheduling sends only the new time, in the club’s timezone', async () => {
    await launchTours();
    await openDetail();
    await pressButton('Edit or move');
    await pressButton(/^Time/);
    await pressOption('tab', '2');
    await pressOption('tab', 'PM');
    await pressButton('Save changes');
    expect(getBodies(PATCH_ROUTE)).toEqual([{ startsAt: '2027-01-12T20:30:00.000Z' }]);
  });

  test('a tour is assigned from its detail', async () => {
    fakeApi.setReply(`GET ${TOURS_PATH}/assignees`, [{ id: 'luis', name: 'Luis Ortega' }]);
    await launchTours();
    await openDetail();
    await pressButton(/^Assigned to/);
    await pressOption('radio', 'Luis Ortega');
    expect(getBodies(PATCH_ROUTE)).toEqual([{ assignedStaffId: 'luis' }]);
  });
});
