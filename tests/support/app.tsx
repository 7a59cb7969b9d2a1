import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { queryClient } from '../../src/api/queryClient';
import type { StaffUser } from '../../src/api/types';
import { App } from '../../src/App';
import type { Services } from '../../src/session/services';
import { saveActiveClubId, saveSession } from '../../src/session/storage';
import { useSessionStore } from '../../src/store/session';
import { secureStorage } from './device';
import { fakeApi } from './fakeApi';

const TWELVE_HOURS_MS = 12 * 60 * 60 * 1000;

function createSession(user: StaffUser) {
  return {
    token: `token-${user.id}`,
    expiresAt: new Date(Date.now() + TWELVE_HOURS_MS).toISOString(),
  };
}

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Lets pending replies and the renders that they cause finish. */
export async function flushUpdates() {
  for (let round = 0; round < 3; round++) await advanceTime(1);
}

export async function launchApp(overrides: Partial<Services> = {}) {
  render(<App services={{ apiUrl: 'https://api.example.com', secureStorage, ...overrides }} />);
  await flushUpdates();
}

/** Opens the app on Home, at the first club of `user`. */
export async function launchSignedIn(user: StaffUser) {
  fakeApi.setReply('GET /me', user);
  await saveSession(secureStorage, createSession(user));
  if (user.clubs[0]) await saveActiveClubId(user.clubs[0].id);
  await launchApp();
}

export function resetAppMemory() {
  queryClient.clear();
  useSessionStore.setState(useSessionStore.getInitialState());
}

/** Closes the app once its cache is saved, and opens it with only what the phone stored. */
export async function restartApp(overrides: Partial<Services> = {}) {
  await advanceTime(2000);
  screen.unmount();
  resetAppMemory();
  await launchApp(overrides);
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}

/** Presses a tab of the tab bar, whose role differs between iOS and Android. */
export async function openTab(name: string) {
  fireEvent.press(await screen.findByLabelText(name));
  await flushUpdates();
}

export function typeInto(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** The date strip draws its days only after a layout and a scroll. */
export async function layOutDateStrip() {
  const [list] = screen.getByTestId('date-strip').findAll((node) => node.type === 'RCTScrollView');
  const size = { width: 750, height: 74 };
  fireEvent(list, 'layout', { nativeEvent: { layout: size } });
  await flushUpdates();
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 50 * size.width, y: 0 },
      contentSize: size,
      layoutMeasurement: size,
    },
  });
  await flushUpdates();
}

export async function selectStripDay(name: string) {
  await layOutDateStrip();
  await pressButton(name);
}

export async function submitSignIn(email = 'dana@example.com') {
  typeInto('Email', email);
  typeInto('Password', 'correct horse battery');
  await pressButton('Sign in');
}

export async function signInAs(user: StaffUser) {
  fakeApi.setReply('POST /auth/sign-in', createSession(user));
  fakeApi.setReply('GET /me', user);
  await submitSignIn(user.email);
}

export async function signOut() {
  await pressButton('Settings');
  await pressButton('Sign out');
}
