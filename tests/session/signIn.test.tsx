import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  launchApp,
  launchSignedIn,
  pressButton,
  restartApp,
  signInAs,
  submitSignIn,
} from '../support/app';
import { setNetwork } from '../support/device';
import { createErrorReply, fakeApi, NETWORK_FAILURE } from '../support/fakeApi';
import { createUser, NORTHGATE, RIVERSIDE } from '../support/fixtures';

const twoClubUser = createUser([], { clubs: [NORTHGATE, RIVERSIDE] });

describe('sign-in', () => {
  beforeEach(() => launchApp());

  test('a user with one club lands on Home', async () => {
    await signInAs(createUser());
    expect(screen.getByText('Good morning, Dana')).toBeOnTheScreen();
  });

  test('empty fields are named without a request', async () => {
    await pressButton('Sign in');
    expect(screen.getByText('Enter your email.')).toBeOnTheScreen();
    expect(fakeApi.getRequests()).toEqual([]);
  });

  test.each([
    [createErrorReply(401, 'invalid_credentials'), 'The email or password is incorrect'],
    [
      createErrorReply(403, 'account_not_approved'),
      'Your account is not approved for staff access',
    ],
    [
      createErrorReply(429, 'rate_limited', { headers: { 'retry-after': '840' } }),
      'Try again in 14 minutes.',
    ],
    [NETWORK_FAILURE, "You're offline"],
  ])('a failure is explained and keeps the email: %#', async (reply, expectedText) => {
    fakeApi.setReply('POST /auth/sign-in', reply);
    await submitSignIn();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('dana@example.com');
  });

  test('a field’s error is announced to screen readers', async () => {
    await pressButton('Sign in');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter your email.');
  });

  test('a refusal is announced to screen readers', async () => {
    fakeApi.setReply('POST /auth/sign-in', createErrorReply(401, 'invalid_credentials'));
    await submitSignIn();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('The email or password is incorrect'),
    );
  });

  test('a profile that is refused after sign-in shows the not-approved message', async () => {
    fakeApi.setReply('POST /auth/sign-in', { token: 'token', expiresAt: '2027-01-13T00:00:00Z' });
    fakeApi.setReply('GET /me', createErrorReply(403, 'account_not_approved'));
    await submitSignIn();
    expect(screen.getByText('Your account is not approved for staff access')).toBeOnTheScreen();
  });

  test('nothing is sent without a network', async () => {
    await setNetwork({ isConnected: false });
    await submitSignIn();
    expect(fakeApi.getRequests()).toEqual([]);
  });

  test('a user with two clubs chooses one', async () => {
    await signInAs(twoClubUser);
    await pressButton(/Northgate/);
    expect(screen.getByText('Northgate · Denver time')).toBeOnTheScreen();
  });

  test('the chosen club is kept across a restart', async () => {
    await signInAs(twoClubUser);
    await pressButton(/Riverside/);
    await restartApp();
    expect(screen.getByText('Riverside · Austin')).toBeOnTheScreen();
  });

  test('a user without a club is told so', async () => {
    await signInAs(createUser([], { clubs: [] }));
    expect(screen.getByText('You’re not assigned to a club')).toBeOnTheScreen();
  });
});

test("Home's header switches the club", async () => {
  await launchSignedIn(twoClubUser);
  await pressButton(/Switch club/);
  await pressButton(/Riverside/);
  expect(screen.getByText('Riverside · Austin')).toBeOnTheScreen();
});
