import { screen } from '@testing-library/react-native';

import { advanceTime, flushUpdates, launchSignedIn, signOut } from '../support/app';
import {
  closeSocketFromServer,
  sendLiveUpdate,
  setAppState,
  setNetwork,
  sockets,
} from '../support/device';
import { fakeApi } from '../support/fakeApi';
import { createUser } from '../support/fixtures';

beforeEach(() => launchSignedIn(createUser(['members.view'])));

test('the token goes in the first message and not in the URL', () => {
  sockets[0].onopen();
  expect(sockets[0].url).toBe('wss://api.example.com/ws');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"token-dana"}');
});

test('a lost permission removes its tab without a sign-out', async () => {
  expect(screen.getByLabelText('Members')).toBeOnTheScreen();
  fakeApi.setReply('GET /me', createUser([]));
  await closeSocketFromServer();
  await flushUpdates();
  expect(screen.queryByLabelText('Members')).toBeNull();
  expect(screen.getByText('Good morning, Dana')).toBeOnTheScreen();
});

test('the delay between reconnections grows', async () => {
  for (const maxDelay of [500, 1000, 2000]) {
    await closeSocketFromServer();
    await advanceTime(maxDelay);
  }
  await closeSocketFromServer();
  await advanceTime(1900);
  expect(sockets).toHaveLength(4);
});

test('data is refetched once the socket is connected', async () => {
  fakeApi.setReply('GET /me', createUser(['members.view'], { name: 'Dee Reyes' }));
  await sendLiveUpdate('connected', null);
  expect(await screen.findByText('Good morning, Dee')).toBeOnTheScreen();
});

test('the profile is reloaded when the network returns', async () => {
  await setNetwork({ isConnected: false });
  fakeApi.setReply('GET /me', createUser(['members.view'], { name: 'Dee Reyes' }));
  await setNetwork({ isConnected: true });
  expect(await screen.findByText('Good morning, Dee')).toBeOnTheScreen();
});

test('sign-out closes the socket', async () => {
  await signOut();
  expect(sockets[0].close).toHaveBeenCalled();
});

describe('in the background', () => {
  test('the socket is closed, and is opened again on return', async () => {
    await setAppState('background');
    expect(sockets[0].close).toHaveBeenCalled();
    await setAppState('active');
    expect(sockets).toHaveLength(2);
  });

  test('a changed profile is reloaded on return', async () => {
    await setAppState('background');
    fakeApi.setReply('GET /me', createUser(['members.view'], { name: 'Dee Reyes' }));
    await setAppState('active');
    expect(await screen.findByText('Good morning, Dee')).toBeOnTheScreen();
  });

  test('a network that came back is noticed on return', async () => {
    await setNetwork({ isConnected: false });
    await setAppState('background');
    await setNetwork({ isConnected: true });
    await setAppState('active');
    expect(sockets).toHaveLength(2);
  });
});
