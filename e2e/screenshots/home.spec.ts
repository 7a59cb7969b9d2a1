import { expect, type Page, test } from '@playwright/test';

import {
  getButton,
  getEmail,
  getText,
  openApp,
  openTab,
  signIn,
  submitSignIn,
} from '../support/app';
import { signInToConsole } from '../support/console';
import { openMember } from '../support/members';
import { captureConsolePage, captureScreen } from '../support/screenshots';
import { setUpDevServer } from '../support/server';
import { getTourCard, openTours } from '../support/tours';

const CLUB_READS = /\/clubs\/[^/]+\//;
const LONG_USER_NAME = 'Maximiliana-Alexandrina Featherstonehaugh';
const LONG_CLUB_NAME = 'Riverside Athletic and Racquet Club West';
const LONG_PROSPECT_NAME = 'Bartholomew Featherstonehaugh-Villanueva';

const server = setUpDevServer();

async function captureLoadedScreen(page: Page, name: string) {
  await expect(page.getByRole('progressbar', { name: /Loading/ })).toHaveCount(0);
  await captureScreen(page, name);
}

for (const login of ['staff', 'manager', 'trainer'] as const) {
  test(`Home as ${login}`, async ({ page }) => {
    await signIn(page, server, login);
    await captureLoadedScreen(page, `home-${login}`);
  });
}

test('the screens in the README, with unchanged sample data', async ({ page }) => {
  await signIn(page, server, 'manager');
  await openTours(page);
  await expect(getTourCard(page, 'Priya Raman')).toBeVisible();
  await captureScreen(page, 'overview-tours');
  await getButton(page, 'Back').click();
  await openTab(page, 'Access');
  await captureLoadedScreen(page, 'overview-access');
  await openMember(page, 'José Álvarez');
  await captureScreen(page, 'overview-member');
  await signInToConsole(page, server);
  await captureConsolePage(page, 'overview-staff');
});

test('empty', async ({ page }) => {
  await signIn(page, server, 'operator', 'Harbor Point');
  await captureLoadedScreen(page, 'home-empty');
});

test('loading', async ({ page }) => {
  await page.route(CLUB_READS, () => {});
  await signIn(page, server, 'staff');
  await captureScreen(page, 'home-loading');
});

test('error', async ({ page }) => {
  await page.route(CLUB_READS, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await signIn(page, server, 'staff');
  await captureLoadedScreen(page, 'home-error');
});

test('offline', async ({ page, context }) => {
  await signIn(page, server, 'staff');
  await expect(getText(page, 'Marcus Webb').first()).toBeVisible();
  await context.setOffline(true);
  await captureLoadedScreen(page, 'home-offline');
});

test('long user, club and prospect names', async ({ page }) => {
  await page.route(/\/(me|tours)(\?|$)/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text())
      .replaceAll('Asha Patel', LONG_USER_NAME)
      .replaceAll('"Riverside"', `"${LONG_CLUB_NAME}"`)
      .replaceAll(/Priya Raman|Ben Carter/g, LONG_PROSPECT_NAME);
    await route.fulfill({ response, body });
  });
  await openApp(page, server);
  await submitSignIn(page, getEmail('operator'));
  await expect(getText(page, 'Choose your club')).toBeVisible();
  await captureScreen(page, 'long-names-club-picker');
  await getButton(page, /Riverside/).click();
  await captureLoadedScreen(page, 'long-names-home');
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'long-names-settings');
  await getButton(page, 'Back').click();
  await openTours(page);
  await captureLoadedScreen(page, 'long-names-tours');
  await getButton(page, 'Back').click();
  for (const tab of ['Schedule', 'Members', 'Access']) {
    await openTab(page, tab);
    await captureLoadedScreen(page, `long-names-${tab.toLowerCase()}`);
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
