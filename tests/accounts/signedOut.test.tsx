import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, typeInto } from '../support/app';
import { setNetwork } from '../support/device';
import { createErrorReply, fakeApi } from '../support/fakeApi';

const EMAIL_ERROR = /Enter an email address/;

beforeEach(() => launchApp());

describe('Request access', () => {
  const route = 'POST /auth/request-access';

  async function sendRequest() {
    typeInto('Full name', 'Rosa Delgado');
    typeInto('Email', 'rosa@example.com');
    await pressButton('Send request');
  }

  beforeEach(async () => {
    fakeApi.setReply(route, null);
    await pressButton('Request access');
  });

  test('sends the name and email, then says what comes next', async () => {
    await sendRequest();
    expect(fakeApi.getRequests(route)).toMatchObject([
      { body: { name: 'Rosa Delgado', email: 'rosa@example.com' } },
    ]);
    expect(screen.getByText(/rosa@example.com and set a password/)).toBeOnTheScreen();
  });

  test('empty fields are named without a request', async () => {
    await pressButton('Send request');
    expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
    expect(screen.getByText(EMAIL_ERROR)).toBeOnTheScreen();
    expect(fakeApi.getRequests(route)).toEqual([]);
  });

  test('a refused email is flagged until it is edited', async () => {
    fakeApi.setReply(
      route,
      createErrorReply(422, 'invalid_input', { fieldErrors: { email: 'invalid' } }),
    );
    await sendRequest();
    expect(screen.getByText(EMAIL_ERROR)).toBeOnTheScreen();
    typeInto('Email', 'rosa@example.org');
    expect(screen.queryByText(EMAIL_ERROR)).not.toBeOnTheScreen();
  });

  test('the rate limit says when to try again', async () => {
    fakeApi.setReply(
      route,
      createErrorReply(429, 'rate_limited', { headers: { 'retry-after': '600' } }),
    );
    await sendRequest();
    expect(screen.getByText('Try again in 10 minutes.')).toBeOnTheScreen();
  });

  test('offline, nothing is sent and the text is kept', async () => {
    await setNetwork({ isConnected: false });
    await sendRequest();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Rosa Delgado');
    expect(fakeApi.getRequests(route)).toEqual([]);
  });

  test('trying again restores the form', async () => {
    await sendRequest();
    await pressButton(/Try again/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('rosa@example.com');
  });
});

describe('Forgot password', () => {
  const route = 'POST /auth/forgot-password';

  beforeEach(async () => {
    fakeApi.setReply(route, null);
    typeInto('Email', 'dana@example.com');
    await pressButton('Forgot password?');
    await pressButton('Send link');
  });

  test('sends the email that was typed on Sign-in', () => {
    expect(fakeApi.getRequests(route)).toMatchObject([{ body: { email: 'dana@example.com' } }]);
  });

  test('confirms without claiming that the account exists', () => {
    expect(screen.getByText(/If dana@example.com has an account/)).toBeOnTheScreen();
  });

  test('leads back to Sign-in', async () => {
    await pressButton('Back to sign-in');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
