import { expect, test } from '@playwright/test';

import {
  createAdmin,
  createClub,
  openAccount,
  setPassword,
  waitForMail,
} from '../support/accounts';
import { getButton, getText, openApp, PASSWORD, submitSignIn } from '../support/app';
import { signInToConsole } from '../support/console';
import { setUpDevServer } from '../support/server';

const NAME = 'Rosa Delgado';
const EMAIL = 'rosa@example.com';
const NOT_APPROVED = 'Your account is not approved for staff access';

const server = setUpDevServer({ seed: false });

test('an employee goes from an access request to deactivation on an empty database', async ({
  page,
  browser,
}) => {
  const consolePage = await browser.newPage();
  const mailPage = await browser.newPage();

  await test.step('the first admin adds a club', async () => {
    createAdmin(server);
    await signInToConsole(consolePage, server);
    await createClub(consolePage, server);
  });

  await test.step('the employee requests access and sets a password', async () => {
    await openApp(page, server);
    await getButton(page, 'Request access').click();
    await page.getByRole('textbox', { name: 'Full name' }).fill(NAME);
    await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
    await getButton(page, 'Send request').click();
    await getButton(page, 'Back to sign-in').click();
    await setPassword(mailPage, await waitForMail(server, EMAIL, /access request/));
  });

  await test.step('sign-in is refused before approval', async () => {
    await submitSignIn(page, EMAIL);
    await expect(getText(page, NOT_APPROVED)).toBeVisible();
  });

  await test.step("the admin approves with the role's preset", async () => {
    await openAccount(consolePage, server, 'Review and approve');
    await consolePage.getByLabel('Riverside').check();
    await consolePage.getByLabel('Role').selectOption('manager');
    await expect(consolePage.getByLabel('Waive fees')).toBeChecked();
    await getButton(consolePage, 'Approve').click();
    await waitForMail(server, EMAIL, /approved/);
  });

  await test.step('the employee signs in', async () => {
    await submitSignIn(page, EMAIL);
    await expect(page.getByRole('tab', { name: 'Members' })).toBeVisible();
  });

  await test.step('a removed permission takes its tab from the open app', async () => {
    await openAccount(consolePage, server, NAME);
    await consolePage.getByLabel('Look up members').uncheck();
    await getButton(consolePage, 'Save changes').click();
    await expect(page.getByRole('tab', { name: 'Members' })).toBeHidden();
  });

  await test.step('a password change keeps this phone signed in', async () => {
    await getButton(page, 'Settings').click();
    await getButton(page, /Change password/).click();
    await page.getByRole('textbox', { name: 'Current password' }).fill(PASSWORD);
    await page.getByRole('textbox', { name: 'New password' }).fill('a brand new password');
    await getButton(page, 'Save password').click();
    await expect(getText(page, 'Password changed')).toBeVisible();
    await expect(getButton(page, 'Sign out')).toBeVisible();
  });

  await test.step('deactivation signs the open app out', async () => {
    consolePage.once('dialog', (dialog) => dialog.accept());
    await getButton(consolePage, 'Deactivate').click();
    await expect(getText(page, NOT_APPROVED)).toBeVisible();
    await expect(getButton(page, 'Sign in')).toBeVisible();
  });
});
