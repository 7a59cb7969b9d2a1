import { expect, test } from '@playwright/test';

import { getButton, getEmail, getText, openApp, signIn, submitSignIn } from '../support/app';
import { captureConsolePage, captureScreen } from '../support/screenshots';
import { setUpDevServer } from '../support/server';

const server = setUpDevServer();

test('sign-in states', async ({ page, context }) => {
  await openApp(page, server);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'sign-in');
  await submitSignIn(page, getEmail('staff'), 'wrong password');
  await expect(getText(page, 'incorrect')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-password');
  await submitSignIn(page, getEmail('pending'));
  await expect(getText(page, 'not approved')).toBeVisible();
  await captureScreen(page, 'sign-in-not-approved');
  await context.setOffline(true);
  await captureScreen(page, 'sign-in-offline');
});

test('expired session', async ({ page }) => {
  await page.clock.install();
  await signIn(page, server, 'staff');
  await page.clock.fastForward('13:00:00');
  await expect(getText(page, 'Your session has ended')).toBeVisible();
  await captureScreen(page, 'sign-in-expired');
});

test('no club', async ({ page }) => {
  await openApp(page, server);
  await submitSignIn(page, getEmail('admin'));
  await expect(getText(page, 'not assigned to a club')).toBeVisible();
  await captureScreen(page, 'no-club');
});

test('Club Picker and Settings', async ({ page }) => {
  await openApp(page, server);
  await submitSignIn(page, getEmail('operator'));
  await expect(getText(page, 'Choose your club')).toBeVisible();
  await captureScreen(page, 'club-picker');
  await getButton(page, /Riverside/).click();
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings');
  await getButton(page, /Active club/).click();
  await captureScreen(page, 'club-switch');
});

test('console sign-in and error page', async ({ page }) => {
  await page.goto(`${server.url}/admin`);
  await captureConsolePage(page, 'sign-in');
  await page.goto(`${server.url}/admin/unknown`);
  await captureConsolePage(page, 'not-found');
});
