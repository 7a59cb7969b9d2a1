import { expect, type Page, test } from '@playwright/test';

import { getButton, getText, openTab, signIn } from '../support/app';
import {
  getUnlockButton,
  holdDoor,
  presentBadge,
  pressDoorWithPausedClock,
  scrollFeed,
  selectFilter,
} from '../support/doors';
import { captureScreen } from '../support/screenshots';
import { setUpDevServer } from '../support/server';

const LONG_DOOR_NAME = 'North stairwell to the rooftop sun decks';
const LONG_MEMBER_NAME = 'Maximiliana Featherstonehaugh-Villanueva';

const server = setUpDevServer();

async function closeSheet(page: Page) {
  await getButton(page, 'Close').click();
}

test('Quick Unlock states', async ({ page }) => {
  await page.clock.install();
  await signIn(page, server, 'staff');
  await expect(getUnlockButton(page, 'Studio B')).toContainText('Offline');
  await captureScreen(page, 'quick-unlock');

  await pressDoorWithPausedClock(page, 'Main entrance');
  await page.clock.runFor(620);
  await captureScreen(page, 'quick-unlock-holding');
  await page.clock.runFor(380);
  await expect(page.getByRole('timer')).toBeVisible();
  await page.mouse.up();
  await page.clock.runFor(1100);
  await captureScreen(page, 'quick-unlock-countdown');
  await page.clock.resume();
  await expect(page.getByRole('timer')).toBeHidden();

  await getUnlockButton(page, 'Pool deck').click();
  await captureScreen(page, 'quick-unlock-short-tap');
  await holdDoor(page, 'Storage room');
  await expect(getText(page, 'Couldn’t unlock')).toBeVisible();
  await captureScreen(page, 'quick-unlock-refused');
  await holdDoor(page, 'Loading dock');
  await captureScreen(page, 'quick-unlock-pending');
  await expect(getText(page, 'It has not been opened')).toBeVisible();
  await captureScreen(page, 'quick-unlock-timeout');
});

test('door activity on Home', async ({ page }) => {
  await signIn(page, server, 'manager');
  await getUnlockButton(page, 'Main entrance').hover();
  await captureScreen(page, 'quick-unlock-manager');
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'home-door-activity');
});

test('Access for staff', async ({ page, context }) => {
  await signIn(page, server, 'staff');
  await openTab(page, 'Access');
  await expect(getText(page, 'Last 24 hours')).toBeVisible();
  await captureScreen(page, 'access-staff');
  await expect(async () => {
    await scrollFeed(page, 100_000);
    await expect(getText(page, 'Ask a manager')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [200] });
  await captureScreen(page, 'access-staff-history-end');
  await scrollFeed(page, 0);
  await getButton(page, /^Filter by date/).click();
  await captureScreen(page, 'access-staff-date-filter');
  await closeSheet(page);
  await selectFilter(page, 'result', 'Failed');
  await selectFilter(page, 'door', 'Pool deck');
  await expect(getText(page, 'No activity matches')).toBeVisible();
  await scrollFeed(page, 2000);
  await captureScreen(page, 'access-no-matches');
  await getButton(page, 'Clear filters').click();
  await scrollFeed(page, 0);
  await context.setOffline(true);
  await captureScreen(page, 'access-offline');
});

test('Access for a manager', async ({ page }) => {
  await signIn(page, server, 'manager');
  await openTab(page, 'Access');
  await captureScreen(page, 'access-manager');
  await getButton(page, /^Main entrance.*Change mode/).click();
  await captureScreen(page, 'access-mode-options');
  await page.getByRole('radio', { name: /^Unlocked/ }).click();
  await captureScreen(page, 'access-mode-confirmation');
  await closeSheet(page);

  await scrollFeed(page, 900);
  await presentBadge(server, '004244');
  await expect(getButton(page, 'New activity')).toBeVisible();
  await captureScreen(page, 'access-new-activity');
  await getButton(page, 'New activity').click();
  await captureScreen(page, 'access-feed');

  for (const filter of ['door', 'result', 'date']) {
    await getButton(page, new RegExp(`^Filter by ${filter}`)).click();
    await captureScreen(page, `access-${filter}-filter`);
    await closeSheet(page);
  }
  await selectFilter(page, 'result', 'Denied');
  await captureScreen(page, 'access-filtered');
});

test('a club without doors', async ({ page }) => {
  await signIn(page, server, 'operator', 'Harbor Point');
  await expect(getText(page, 'No doors set up for this club')).toBeVisible();
  await captureScreen(page, 'quick-unlock-no-doors');
  await openTab(page, 'Access');
  await captureScreen(page, 'access-no-doors');
});

test('long names', async ({ page }) => {
  await page.route(/\/(doors|access-events)(\?|$)/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text())
      .replaceAll('Main entrance', LONG_DOOR_NAME)
      .replaceAll('Marcus Webb', LONG_MEMBER_NAME);
    await route.fulfill({ response, body });
  });
  await signIn(page, server, 'manager');
  await captureScreen(page, 'quick-unlock-long-names');
  await openTab(page, 'Access');
  await captureScreen(page, 'access-long-names');
  await selectFilter(page, 'door', LONG_DOOR_NAME);
  await scrollFeed(page, 380);
  await captureScreen(page, 'access-long-names-feed');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('loading and error states of Access', async ({ page }) => {
  let releaseRequests = () => {};
  const isReleased = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(/\/(doors|access-events)(\?|$)/, async (route) => {
    await isReleased;
    await route.abort();
  });
  await signIn(page, server, 'staff');
  await openTab(page, 'Access');
  await captureScreen(page, 'access-loading');
  releaseRequests();
  await expect(getText(page, 'Check your connection')).toBeVisible();
  await captureScreen(page, 'access-error');
});
