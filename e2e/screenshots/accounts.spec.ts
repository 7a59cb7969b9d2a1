import { expect, test } from '@playwright/test';

import { getInvitationLink, inviteStaff, openAccount, setPassword } from '../support/accounts';
import { getButton, getEmail, getText, openApp, signIn } from '../support/app';
import { signInToConsole } from '../support/console';
import { captureConsolePage, captureScreen } from '../support/screenshots';
import { setUpDevServer } from '../support/server';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villalobos';
const LONG_EMAIL = 'maximiliana.featherstonehaugh-villalobos@example.com';

const server = setUpDevServer();

test('Request access', async ({ page, context }) => {
  await openApp(page, server);
  await getButton(page, 'Request access').click();
  await captureScreen(page, 'request-access');
  await getButton(page, 'Send request').click();
  await captureScreen(page, 'request-access-invalid');
  await page.getByRole('textbox', { name: 'Full name' }).fill(LONG_NAME);
  await page.getByRole('textbox', { name: 'Email' }).fill(LONG_EMAIL);
  await getButton(page, 'Send request').click();
  await expect(getText(page, 'Check your email')).toBeVisible();
  await captureScreen(page, 'request-access-sent');
  await getButton(page, /Try again/).click();
  await context.setOffline(true);
  await getButton(page, 'Send request').click();
  await captureScreen(page, 'request-access-offline');
});

test('Forgot password', async ({ page }) => {
  await openApp(page, server);
  await page.getByRole('textbox', { name: 'Email' }).fill(getEmail('staff'));
  await getButton(page, 'Forgot password?').click();
  await captureScreen(page, 'forgot-password');
  await getButton(page, 'Send link').click();
  await expect(getText(page, 'Check your email')).toBeVisible();
  await captureScreen(page, 'forgot-password-sent');
});

test('Change password', async ({ page }) => {
  await signIn(page, server, 'staff');
  await getButton(page, 'Settings').click();
  await getButton(page, /Change password/).click();
  await captureScreen(page, 'change-password');
  await page.getByRole('textbox', { name: 'Current password' }).fill('wrong password');
  await page.getByRole('textbox', { name: 'New password' }).fill('a brand new password');
  await getButton(page, 'Save password').click();
  await expect(getText(page, 'isn’t your current password')).toBeVisible();
  await captureScreen(page, 'change-password-wrong');
});

for (const login of ['manager', 'trainer'] as const) {
  test(`What you can do as ${login}`, async ({ page }) => {
    await signIn(page, server, login);
    await getButton(page, 'Settings').click();
    await getButton(page, /What you can do/).click();
    await captureScreen(page, `permissions-${login}`);
  });
}

test('console invitation and set-password pages', async ({ page }) => {
  await signInToConsole(page, server);
  await page.getByRole('link', { name: 'Invite staff' }).click();
  await captureConsolePage(page, 'staff-invite');
  await getButton(page, 'Send invitation').click();
  await captureConsolePage(page, 'staff-invite-invalid');
  await inviteStaff(page, server, { name: LONG_NAME, email: LONG_EMAIL, clubName: 'Northgate' });
  await captureConsolePage(page, 'staff-invited');
  const link = await getInvitationLink(page);
  await captureConsolePage(page, 'staff-invitation-link');
  await page.goto(link);
  await captureConsolePage(page, 'set-password');
  await setPassword(page, link);
  await captureConsolePage(page, 'set-password-saved');
  await page.goto(link);
  await captureConsolePage(page, 'set-password-used');
  await page.getByRole('link', { name: 'Get a new link' }).click();
  await captureConsolePage(page, 'forgot-password');
  await page.getByLabel('Email').fill(LONG_EMAIL);
  await getButton(page, 'Send link').click();
  await captureConsolePage(page, 'forgot-password-sent');
});

test('console staff pages', async ({ page }) => {
  await signInToConsole(page, server);
  await captureConsolePage(page, 'staff');
  await page.getByLabel('Search staff').fill('nobody');
  await getButton(page, 'Search').click();
  await captureConsolePage(page, 'staff-no-match');
  await page.getByRole('link', { name: 'Review and approve' }).click();
  await captureConsolePage(page, 'staff-approve');
  await openAccount(page, server, 'Pete Larsen');
  await captureConsolePage(page, 'staff-deactivated');
  await openAccount(page, server, 'Kim Novak');
  await page.getByLabel('Role').selectOption('manager');
  await getButton(page, 'Save changes').click();
  await captureConsolePage(page, 'staff-account');
});

test('console clubs and audit log', async ({ page }) => {
  await signInToConsole(page, server);
  await page.getByRole('link', { name: 'Clubs' }).click();
  await captureConsolePage(page, 'clubs');
  await page.getByRole('link', { name: 'Add club' }).click();
  await captureConsolePage(page, 'club-new');
  await page.goBack();
  await page.getByRole('link', { name: 'Harbor Point' }).click();
  await captureConsolePage(page, 'club');
  await page.getByLabel('City').fill('La Jolla');
  await getButton(page, 'Save club').click();
  await page.getByRole('link', { name: 'Audit log' }).click();
  await captureConsolePage(page, 'audit');
});
