import { expect, type Page } from '@playwright/test';

import { getButton, getText } from './app';
import type { Server } from './server';

// The clock can pause only at a time that is still ahead when the call arrives.
const PAUSE_MARGIN_MS = 5000;
// react-native-web reports a press this long after the pointer goes down.
const PRESS_DELAY_MS = 50;

/** Returns a door's row in Quick Unlock. */
export function getUnlockButton(page: Page, doorName: string) {
  return getButton(page, new RegExp(`^Unlock ${doorName},`));
}

export async function pressDoor(page: Page, doorName: string) {
  await getUnlockButton(page, doorName).hover();
  await page.mouse.down();
}

/** Presses a door with the page's timers stopped. The test must have installed `page.clock`. */
export async function pressDoorWithPausedClock(page: Page, doorName: string) {
  await getUnlockButton(page, doorName).waitFor();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_MARGIN_MS);
  await pressDoor(page, doorName);
  await page.clock.runFor(PRESS_DELAY_MS);
  await expect(getText(page, 'Keep holding…')).toBeVisible();
}

/** Holds a door until the app sends its unlock request. */
export async function holdDoor(page: Page, doorName: string) {
  const request = page.waitForRequest(/\/unlock$/);
  await pressDoor(page, doorName);
  await request;
  await page.mouse.up();
}

export async function selectFilter(page: Page, filter: 'door' | 'result', option: string) {
  await getButton(page, new RegExp(`^Filter by ${filter}`)).click();
  await page.getByRole('radio', { name: option }).click();
}

/** Presents a badge at Riverside's main entrance. `holder` is a member number or a name. */
export async function presentBadge(server: Server, holder: string) {
  const response = await fetch(`${server.url}/fake-controllers/riverside/badges`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ door: 'Main entrance', holder }),
  });
  expect(response.ok).toBe(true);
}

export async function scrollFeed(page: Page, top: number) {
  await page.getByTestId('access-feed').evaluate((list, y) => (list.scrollTop = y), top);
}
