import { expect, test } from '@playwright/test';

import { getButton, getEmail, getText, openApp, signIn, submitSignIn } from '../support/app';
import { setUpDevServer } from '../support/server';

const server = setUpDevServer();

for (const login of ['pending', 'inactive'] as const) {
  test(`the ${login} account is told that it is not approved and stays on Sign-in`, async ({
    page,
  }) => {
    await openApp(page, server);
    await submitSignIn(page, getEmail(login));
    await expect(getText(page, 'Your account is not approved for staff access')).toBeVisible();
    await expect(getButton(page, 'Sign in')).toBeVisible();
  });
}

test('the session and the chosen club survive a restart', async ({ page }) => {
  await signIn(page, server, 'multi-club-staff', 'Northgate');
  await page.reload();
  await expect(getButton(page, /Northgate.*Switch club/)).toBeVisible();
});

test('sign-out lasts across a restart', async ({ page }) => {
  await signIn(page, server, 'staff');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await page.reload();
  await expect(getButton(page, 'Sign in')).toBeVisible();
});
