import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import type { StaffUser } from '../../src/api/types';
import {
  advanceTime,
  flushUpdates,
  launchSignedIn,
  restartApp,
  signInAs,
  signOut,
} from '../support/app';
import {
  closeSocketFromServer,
  readStoredText,
  secureStorage,
  setNetwork,
} from '../support/device';
import { createErrorReply, fakeApi, NETWORK_FAILURE } from '../support/fakeApi';
import { createUser, NORTHGATE } from '../support/fixtures';
import { createTour, setTours, TOURS_PATH } from '../tours/support';

const SIGN_IN_TITLE = 'Sign in to Frontrack';
const AFTER_EXPIRY = new Date('2027-01-13T04:25:00Z');

beforeEach(() => launchSignedIn(createUser()));

test.each([
  [createErrorReply(401, 'invalid_session'), 'Your session has ended'],
  [createErrorReply(403, 'account_not_approved'), 'Your account is not approved for staff access'],
])('a refused session returns to Sign-in with the reason: %#', async (reply, expectedText) => {
  fakeApi.setReply('GET /me', reply);
  await closeSocketFromServer();
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('an open app signs out when the session expires', async () => {
  jest.setSystemTime(AFTER_EXPIRY);
  await advanceTime(10_000);
  expect(screen.getByText('Your session has ended')).toBeOnTheScreen();
});

test('an expired session is not restored', async () => {
  fakeApi.setReply('GET /me', NETWORK_FAILURE);
  jest.setSystemTime(AFTER_EXPIRY);
  await restartApp();
  expect(screen.getByText('Your session has ended')).toBeOnTheScreen();
});

test('sign-out revokes the token on the server', async () => {
  await signOut();
  expect(fakeApi.getRequests('POST /auth/sign-out')).toMatchObject([
    { authorization: 'Bearer token-dana' },
  ]);
});

test('sign-out without a network leaves nothing of the user on the phone', async () => {
  await advanceTime(2000);
  fakeApi.setReply('POST /auth/sign-out', NETWORK_FAILURE);
  await setNetwork({ isConnected: false });
  await signOut();
  await advanceTime(2000);
  expect(await readStoredText()).not.toMatch(/dana|riverside/i);
  expect(await secureStorage.getItemAsync('frontrack.token')).toBeNull();
});

test("a late refusal of the previous user's request does not end the next session", async () => {
  let sendReply: (reply: unknown) => void = () => {};
  fakeApi.setReply('POST /auth/sign-out', () => new Promise((resolve) => (sendReply = resolve)));
  await signOut();
  await signInAs(createUser([], { id: 'luis', name: 'Luis Ortega' }));
  sendReply(createErrorReply(401, 'invalid_session'));
  await flushUpdates();
  expect(screen.getByText('Good morning, Luis')).toBeOnTheScreen();
});

test('a token that survived a reinstall is ignored', async () => {
  await advanceTime(2000);
  await AsyncStorage.clear();
  await restartApp();
  expect(screen.getByText(SIGN_IN_TITLE)).toBeOnTheScreen();
});

test('secure storage that throws leads to Sign-in', async () => {
  const rejectCall = () => Promise.reject(new Error('Keystore key is invalid'));
  await restartApp({
    secureStorage: {
      getItemAsync: rejectCall,
      setItemAsync: rejectCall,
      deleteItemAsync: rejectCall,
    },
  });
  expect(screen.getByText(SIGN_IN_TITLE)).toBeOnTheScreen();
});

test('AsyncStorage that throws leads to Sign-in', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Database is locked'));
  await restartApp();
  expect(screen.getByText(SIGN_IN_TITLE)).toBeOnTheScreen();
});

test('a cold start without a network opens Home from the cache', async () => {
  fakeApi.setReply('GET /me', NETWORK_FAILURE);
  await setNetwork({ isConnected: false });
  await restartApp();
  expect(screen.getByText('Good morning, Dana')).toBeOnTheScreen();
});

describe('cached tours', () => {
  async function changeAccess(user: StaffUser) {
    fakeApi.setReply('GET /me', user);
    await closeSocketFromServer();
    await flushUpdates();
    await advanceTime(2000);
  }

  beforeEach(async () => {
    setTours([createTour()]);
    await changeAccess(createUser(['tours.view'], { role: 'manager' }));
    expect(await readStoredText()).toContain('Priya Raman');
    fakeApi.setReply(`GET ${TOURS_PATH}`, NETWORK_FAILURE);
  });

  test('are not shown to the next user, who goes offline', async () => {
    await signOut();
    await signInAs(createUser(['tours.view'], { id: 'luis', name: 'Luis Ortega' }));
    await setNetwork({ isConnected: false });
    expect(screen.getByText('Couldn’t load today’s tours')).toBeOnTheScreen();
    await restartApp();
    expect(screen.getByText('Couldn’t load today’s tours')).toBeOnTheScreen();
  });

  test.each([
    ['permission', createUser([], { role: 'manager' })],
    ['club', createUser(['tours.view'], { role: 'manager', clubs: [NORTHGATE] })],
  ])('leave the screen and the phone with a lost %s', async (_name, user) => {
    await changeAccess(user);
    expect(screen.queryByText('Priya Raman')).toBeNull();
    expect(await readStoredText()).not.toContain('Priya Raman');
  });
});
