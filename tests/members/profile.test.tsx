import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { advanceTime, flushUpdates, pressButton, typeInto } from '../support/app';
import { sendLiveUpdate, setNetwork } from '../support/device';
import { createErrorReply, fakeApi, NETWORK_FAILURE } from '../support/fakeApi';
import { NORTHGATE, NOW, RIVERSIDE } from '../support/fixtures';
import { createAction, createNote, createPage, openProfile, setProfile } from './support';

const CREATE_NOTE = 'POST /members/jose/notes';

describe('the profile', () => {
  test('shows the plan, the join date and the balance', async () => {
    await openProfile();
    expect(
      screen.getAllByLabelText(/^(Plan: All Access|Joined: Mar 4, 2024|Balance due: \$20.00)$/),
    ).toHaveLength(3);
  });

  test('dates a check-in in the timezone of its club', async () => {
    const checkIn = {
      id: '1',
      kind: 'door',
      title: 'Front door',
      clubId: 'northgate',
      occursAt: NOW,
    } as const;
    await openProfile({ recentCheckIns: [checkIn] }, [], { clubs: [RIVERSIDE, NORTHGATE] });
    expect(screen.getByText('9:24 AM')).toBeOnTheScreen();
  });

  test('opens the day of an upcoming booking', async () => {
    const occursAt = '2027-01-15T05:30:00Z';
    const booking = {
      id: '1',
      kind: 'facility',
      title: 'Court 1',
      clubId: 'riverside',
      occursAt,
    } as const;
    await openProfile({ upcomingBookings: [booking] }, ['bookings.view']);
    await pressButton(/Court 1/);
    expect(fakeApi.getRequests('GET /clubs/riverside/bookings').at(-1)?.query.date).toBe(
      '2027-01-14',
    );
  });

  test('shows more than three bookings on request', async () => {
    const upcomingBookings = ['1', '2', '3', '4'].map(
      (id) => ({ id, kind: 'class', title: 'Spin', clubId: 'riverside', occursAt: NOW }) as const,
    );
    await openProfile({ upcomingBookings });
    expect(screen.getAllByText('Spin')).toHaveLength(3);
    await pressButton('Upcoming bookings: Show more');
    expect(screen.getAllByText('Spin')).toHaveLength(4);
  });

  test('calls the member', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openProfile();
    await pressButton('Call');
    expect(openUrl).toHaveBeenCalledWith('tel:5125550100');
  });

  test('offers nothing that the user may not do', async () => {
    await openProfile(
      { allowedActions: [], notes: [createNote({ canEdit: false, canDelete: false })] },
      [],
    );
    expect(
      screen.queryByRole('button', { name: /Add note|Account actions|Note options/ }),
    ).toBeNull();
  });

  test('is hidden once the server no longer returns the member', async () => {
    await openProfile();
    fakeApi.setReply('GET /members/jose', createErrorReply(404, 'not_found'));
    await sendLiveUpdate('members');
    expect(await screen.findByText('Couldn’t load this member')).toBeOnTheScreen();
  });

  test('opens the full list of notes', async () => {
    fakeApi.setReply('GET /members/jose/notes', createPage([createNote({ editedAt: NOW })]));
    await openProfile({ notes: [createNote()], noteCount: 4 });
    await pressButton('Notes: see all 4');
    expect(screen.getByText('Dana Reyes · Today 10:24 AM · Edited')).toBeOnTheScreen();
  });

  test('opens the full account history', async () => {
    fakeApi.setReply(
      'GET /members/jose/actions',
      createPage([createAction({ type: 'waive_fee', amountCents: 500 })]),
    );
    await openProfile({ accountActions: [createAction()], accountActionCount: 4 });
    await pressButton('Account history: see all 4');
    expect(screen.getByText('$5.00 waived')).toBeOnTheScreen();
  });
});

describe('a new note', () => {
  beforeEach(async () => {
    fakeApi.setReply(CREATE_NOTE, createNote());
    await openProfile();
    await pressButton('Add note');
    typeInto('Note', ' Card expired ');
  });

  test('is sent trimmed, with its category', async () => {
    fireEvent(screen.getByLabelText('Category'), 'valueChange', 'billing');
    await pressButton('Save note');
    expect(fakeApi.getRequests(CREATE_NOTE)).toMatchObject([
      { body: { body: 'Card expired', category: 'billing' } },
    ]);
  });

  test('appears on the profile', async () => {
    setProfile({ notes: [createNote()], noteCount: 1 });
    await pressButton('Save note');
    expect(screen.getByText('Dana Reyes · Today 10:24 AM')).toBeOnTheScreen();
  });

  test('can be saved only with 1 to 1,000 characters', () => {
    const disabledStates = [' ', 'a', '💪'.repeat(1000), 'a'.repeat(1001)].map((text) => {
      typeInto('Note', text);
      return screen.queryByRole('button', { name: 'Save note', disabled: true }) !== null;
    });
    expect(disabledStates).toEqual([true, false, false, true]);
  });

  test('is kept, and never sent, when the phone is offline', async () => {
    await setNetwork({ isConnected: false });
    await pressButton('Save note');
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    await setNetwork({ isConnected: true });
    await advanceTime(5000);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(/Card expired/);
    expect(fakeApi.getRequests(CREATE_NOTE)).toEqual([]);
  });

  test('keeps its id when it is sent again after no reply', async () => {
    fakeApi.setReply(CREATE_NOTE, NETWORK_FAILURE);
    await pressButton('Save note');
    await pressButton('Save note');
    const [first, second] = fakeApi.getRequests(CREATE_NOTE);
    expect(second.body.id).toBe(first.body.id);
  });
});

describe('an existing note', () => {
  beforeEach(async () => {
    await openProfile({ notes: [createNote()], noteCount: 1 });
    await pressButton(/Note options/);
  });

  test('is edited', async () => {
    fakeApi.setReply('PATCH /notes/note', createNote());
    await pressButton('Edit note');
    typeInto('Note', 'Card replaced');
    await pressButton('Save note');
    expect(fakeApi.getRequests('PATCH /notes/note')).toMatchObject([
      { body: { body: 'Card replaced', category: 'billing' } },
    ]);
  });

  test('is deleted only after a confirmation', async () => {
    fakeApi.setReply('DELETE /notes/note', '');
    await pressButton('Delete note');
    expect(fakeApi.getRequests('DELETE /notes/note')).toHaveLength(0);
    await pressButton('Delete note');
    await flushUpdates();
    expect(screen.getByText('Note deleted')).toBeOnTheScreen();
  });
});
