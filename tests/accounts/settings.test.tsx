import { screen } from '@testing-library/react-native';

import type { StaffUser } from '../../src/api/types';
import { flushUpdates, launchSignedIn, pressButton, typeInto } from '../support/app';
import { closeSocketFromServer } from '../support/device';
import { createErrorReply, fakeApi } from '../support/fakeApi';
import { createUser } from '../support/fixtures';

async function openSetting(name: RegExp, user: StaffUser = createUser()) {
  await launchSignedIn(user);
  await pressButton('Settings');
  await pressButton(name);
}

describe('Change password', () => {
  const route = 'POST /auth/change-password';

  async function savePassword(newPassword = 'a brand new password') {
    typeInto('Current password', 'the old password');
    typeInto('New password', newPassword);
    await pressButton('Save password');
  }

  beforeEach(async () => {
    fakeApi.setReply(route, null);
    await openSetting(/Change password/);
  });

  test('sends both passwords and returns to Settings', async () => {
    await savePassword();
    expect(fakeApi.getRequests(route)).toMatchObject([
      { body: { currentPassword: 'the old password', newPassword: 'a brand new password' } },
    ]);
    expect(screen.getByText('Password changed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });

  test.each([
    ['Use at least 10 characters.', '🔑'.repeat(9)],
    ['Use at most 128 characters.', 'x'.repeat(129)],
  ])('says "%s" without a request', async (expectedText, newPassword) => {
    await savePassword(newPassword);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(fakeApi.getRequests(route)).toEqual([]);
  });

  test('a wrong current password is flagged and keeps the new one', async () => {
    fakeApi.setReply(
      route,
      createErrorReply(422, 'invalid_input', { fieldErrors: { currentPassword: 'mismatch' } }),
    );
    await savePassword();
    expect(screen.getByText('That isn’t your current password.')).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('a brand new password');
  });
});

describe('What you can do', () => {
  test.each([
    ['staff', 'The last 24 hours'],
    ['manager', 'The full history'],
  ] as const)('describes door activity for the %s role', async (role, expectedText) => {
    await openSetting(/What you can do/, createUser(['access.view'], { role }));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('marks each missing permission', async () => {
    await openSetting(/What you can do/, createUser(['notes.write']));
    expect(screen.getAllByText('Not allowed')).toHaveLength(13);
  });

  test('follows a change by an admin', async () => {
    await openSetting(/What you can do/, createUser(['notes.write']));
    fakeApi.setReply('GET /me', createUser());
    await closeSocketFromServer();
    await flushUpdates();
    expect(screen.getByText('You have no permissions yet')).toBeOnTheScreen();
  });
});
