import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, flushUpdates, launchSignedIn, pressButton } from '../support/app';
import { sendLiveUpdate, setNetwork } from '../support/device';
import { createErrorReply, fakeApi, NO_RESPONSE } from '../support/fakeApi';
import { createUser } from '../support/fixtures';
import { createDoor, DOORS_ROUTE } from './fixtures';

const UNLOCK_ROUTE = 'POST /doors/main/unlock';
const TIMEOUT_MESSAGE = 'Door did not respond. It has not been opened.';
const UNKNOWN_OUTCOME_MESSAGE = 'The command may still reach it, so check the door.';
const CONFIRMED = { status: 'confirmed', durationSec: 4, pulseSent: true, alreadyUnlocked: false };

async function launchHome(doors = [createDoor()]) {
  fakeApi.setReply(DOORS_ROUTE, doors);
  await launchSignedIn(createUser(['doors.unlock']));
  await flushUpdates();
}

function getDoor(name = 'Main entrance') {
  return screen.getByRole('button', { name: new RegExp(`^Unlock ${name}`) });
}

async function holdDoor(durationMs = 1000, name?: string) {
  fireEvent(getDoor(name), 'pressIn');
  await advanceTime(durationMs);
  await flushUpdates();
}

function releaseDoor() {
  fireEvent(getDoor(), 'pressOut');
  fireEvent.press(getDoor());
}

beforeEach(() => fakeApi.setReply(UNLOCK_ROUTE, CONFIRMED));

describe('the list', () => {
  test('has only the doors that the user may unlock', async () => {
    await launchHome([
      createDoor(),
      createDoor({ id: 'office', name: 'Office', canUnlock: false }),
    ]);
    expect(getDoor()).toBeEnabled();
    expect(screen.queryByText('Office')).toBeNull();
  });

  test('says when the club has no doors', async () => {
    await launchHome([]);
    expect(screen.getByText('No doors set up for this club')).toBeOnTheScreen();
  });

  test('disables and marks an offline door', async () => {
    await launchHome([createDoor({ online: false })]);
    expect(getDoor()).toBeDisabled();
    expect(getDoor()).toHaveTextContent(/Offline/);
  });
});

describe('the hold', () => {
  beforeEach(() => launchHome());

  test('sends one unlock with the active club after 1 s', async () => {
    await holdDoor(950);
    expect(screen.getByText('Keep holding…')).toBeOnTheScreen();
    expect(fakeApi.getRequests(UNLOCK_ROUTE)).toEqual([]);
    await advanceTime(8000);
    expect(fakeApi.getRequests(UNLOCK_ROUTE)).toMatchObject([{ body: { clubId: 'riverside' } }]);
  });

  test('that is released early sends nothing and shows the hint', async () => {
    await holdDoor(900);
    releaseDoor();
    await advanceTime(2000);
    expect(fakeApi.getRequests(UNLOCK_ROUTE)).toEqual([]);
    expect(screen.getAllByText('Hold to unlock')).toHaveLength(2);
  });

  test('is cancelled when the door goes offline', async () => {
    await holdDoor(500);
    fakeApi.setReply(DOORS_ROUTE, [createDoor({ online: false })]);
    await sendLiveUpdate('doors');
    await flushUpdates();
    await advanceTime(2000);
    expect(fakeApi.getRequests(UNLOCK_ROUTE)).toEqual([]);
  });

  test('that ends after an error leaves the error on screen', async () => {
    fakeApi.setReply(UNLOCK_ROUTE, createErrorReply(403, 'door_role_denied'));
    await holdDoor();
    releaseDoor();
    expect(screen.getByText('Your role can’t unlock this door')).toBeOnTheScreen();
  });

  test.each([
    ['TalkBack', 'accessibilityAction'],
    ['VoiceOver', 'accessibilityTap'],
  ])('is replaced by a confirmation with %s', async (_, eventName) => {
    fireEvent(getDoor(), eventName, { nativeEvent: { actionName: 'activate' } });
    expect(screen.getByText('Unlock Main entrance?')).toBeOnTheScreen();
    expect(fakeApi.getRequests(UNLOCK_ROUTE)).toEqual([]);
    await pressButton(/^Unlock$/);
    expect(fakeApi.getRequests(UNLOCK_ROUTE)).toHaveLength(1);
  });
});

describe('the countdown', () => {
  beforeEach(() => launchHome());

  test('starts with success haptics only on confirmation', async () => {
    fakeApi.setReply(UNLOCK_ROUTE, () => new Promise((done) => setTimeout(done, 2000, CONFIRMED)));
    await holdDoor();
    expect(getDoor()).toHaveTextContent(/Unlocking…$/);
    expect(Haptics.notificationAsync).not.toHaveBeenCalled();
    await advanceTime(2000);
    expect(getDoor()).toHaveTextContent(/Open now4$/);
    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  });

  test('disables the door for 4 s and then shows its unchanged mode', async () => {
    await holdDoor();
    for (const remainingSec of ['4', '3', '2', '1']) {
      expect(screen.getByText(remainingSec)).toBeOnTheScreen();
      expect(getDoor()).toBeDisabled();
      await advanceTime(1000);
    }
    expect(getDoor()).toBeEnabled();
    expect(getDoor()).toHaveTextContent(/Locked/);
  });

  test('says when the door was already unlocked', async () => {
    fakeApi.setReply(UNLOCK_ROUTE, { ...CONFIRMED, pulseSent: false, alreadyUnlocked: true });
    await holdDoor();
    expect(getDoor()).toHaveTextContent(/Already unlocked/);
  });
});

describe('a failure', () => {
  beforeEach(() => launchHome([createDoor(), createDoor({ id: 'pool', name: 'Pool deck' })]));

  test.each([
    ['a timeout before the pulse', { status: 'timeout', pulseSent: false }, TIMEOUT_MESSAGE],
    [
      'a timeout after the pulse',
      { status: 'timeout', pulseSent: true },
      `${TIMEOUT_MESSAGE} ${UNKNOWN_OUTCOME_MESSAGE}`,
    ],
    [
      'a refusing controller',
      { status: 'failed', failureReason: 'refused' },
      'Couldn’t unlock Main entrance Its controller refused the command.',
    ],
    [
      'the rate limit',
      createErrorReply(429, 'rate_limited', { headers: { 'retry-after': '3' } }),
      'Too many attempts Try again in 3 seconds.',
    ],
    [
      'a server fault',
      createErrorReply(500, 'internal_error'),
      `Something went wrong on our side ${UNKNOWN_OUTCOME_MESSAGE}`,
    ],
  ])('by %s announces its toast and starts no countdown', async (_, reply, toastText) => {
    fakeApi.setReply(UNLOCK_ROUTE, reply);
    await holdDoor();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(toastText);
    expect(getDoor()).toBeEnabled();
  });

  test('of the request itself times out after 6 s and is not retried', async () => {
    fakeApi.setReply(UNLOCK_ROUTE, NO_RESPONSE);
    await holdDoor();
    await advanceTime(5900);
    expect(screen.queryByText(TIMEOUT_MESSAGE)).toBeNull();
    await advanceTime(100);
    expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText(UNKNOWN_OUTCOME_MESSAGE)).toBeOnTheScreen();
    await advanceTime(30_000);
    expect(fakeApi.getRequests(UNLOCK_ROUTE)).toHaveLength(1);
  });

  test('to answer does not block another door', async () => {
    fakeApi.setReply(UNLOCK_ROUTE, NO_RESPONSE);
    fakeApi.setReply('POST /doors/pool/unlock', CONFIRMED);
    await holdDoor();
    await holdDoor(1000, 'Pool deck');
    expect(getDoor()).toHaveTextContent(/Unlocking…/);
    expect(getDoor('Pool deck')).toHaveTextContent(/Open now/);
  });

  test('without a network is never queued', async () => {
    await setNetwork({ isConnected: false });
    await holdDoor();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    await setNetwork({ isConnected: true });
    await advanceTime(10_000);
    expect(fakeApi.getRequests(UNLOCK_ROUTE)).toEqual([]);
  });
});
