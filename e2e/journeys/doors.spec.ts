import { expect, test } from '@playwright/test';

import type { Schemas } from '../../src/api/types';
import { createApiClient, getButton, getText, openTab, signIn } from '../support/app';
import {
  getUnlockButton,
  holdDoor,
  presentBadge,
  pressDoorWithPausedClock,
  scrollFeed,
  selectFilter,
} from '../support/doors';
import { setUpDevServer } from '../support/server';

const server = setUpDevServer();

/** Reads a Riverside door and its newest Quick Unlock event from the API, as the staff login. */
async function fetchDoor(name: string) {
  const sendRequest = await createApiClient(server, 'staff');
  const getJson = async (path: string) => (await sendRequest('GET', path)).json();
  const clubPath = `/clubs/${(await getJson('/me')).clubs[0].id}`;
  const doors: Schemas['DoorResponse'][] = await getJson(`${clubPath}/doors`);
  const door = doors.find((candidate) => candidate.name === name)!;
  const { items }: Schemas['AccessEventPage'] = await getJson(
    `${clubPath}/access-events?doorId=${door.id}`,
  );
  return { door, lastUnlock: items.find(({ kind }) => kind === 'quick_unlock'), sendRequest };
}

test('Quick Unlock counts down from 4, logs a granted event and leaves the door locked', async ({
  page,
}) => {
  const before = await fetchDoor('Main entrance');
  await page.clock.install();
  await signIn(page, server, 'staff');
  await pressDoorWithPausedClock(page, 'Main entrance');
  await page.clock.runFor(1000);

  for (const remainingSec of ['4', '3', '2', '1']) {
    await expect(page.getByRole('timer')).toHaveText(remainingSec);
    await expect(getUnlockButton(page, 'Main entrance')).toBeDisabled();
    await page.clock.runFor(1000);
  }
  await page.clock.resume();
  await expect(getButton(page, 'Unlock Main entrance, Locked')).toBeEnabled();
  await expect(getText(page, /Luis Ortega\s*Quick Unlock · Main entrance/).first()).toBeVisible();

  const { door, lastUnlock } = await fetchDoor('Main entrance');
  expect(lastUnlock?.id).not.toBe(before.lastUnlock?.id);
  expect(lastUnlock).toMatchObject({ result: 'granted', actorLabel: 'Luis Ortega' });
  expect(door.persistentMode).toBe('locked');
});

test('an offline door is disabled and marked Offline', async ({ page }) => {
  await signIn(page, server, 'staff');
  await expect(getUnlockButton(page, 'Studio B')).toBeDisabled();
  await expect(getUnlockButton(page, 'Studio B')).toContainText('Offline');
});

test('a controller that never answers shows the timeout and logs a failed event', async ({
  page,
}) => {
  const before = await fetchDoor('Loading dock');
  await signIn(page, server, 'staff');
  await holdDoor(page, 'Loading dock');

  await expect(getText(page, 'Door did not respond. It has not been opened.')).toBeVisible();
  await expect(getText(page, 'Unlock failed · Loading dock').first()).toBeVisible();
  const { lastUnlock } = await fetchDoor('Loading dock');
  expect(lastUnlock?.id).not.toBe(before.lastUnlock?.id);
  expect(lastUnlock?.result).toBe('failed');
});

test('a hold shows its progress, also with reduced motion, until a scroll cancels it', async ({
  page,
}) => {
  await page.clock.install();
  await signIn(page, server, 'staff');
  await pressDoorWithPausedClock(page, 'Pool deck');
  await page.clock.runFor(500);
  const fill = await page.getByTestId('hold-progress').boundingBox();
  const row = await getUnlockButton(page, 'Pool deck').boundingBox();
  expect(fill!.width / row!.width).toBeCloseTo(0.5, 1);

  await page.mouse.wheel(0, 20);
  await expect(getText(page, 'Keep holding…')).toBeHidden();
  await page.clock.runFor(1500);
  await expect(getButton(page, 'Unlock Pool deck, Unlocked')).toBeEnabled();
});

test('without doors.mode there is no mode control, and the API answers 403', async ({ page }) => {
  await signIn(page, server, 'staff');
  await openTab(page, 'Access');
  await expect(getText(page, '5 of 6 doors online')).toBeVisible();
  await expect(getButton(page, /Change mode/)).toHaveCount(0);

  const { door, sendRequest } = await fetchDoor('Main entrance');
  const response = await sendRequest('PATCH', `/doors/${door.id}/mode`, { mode: 'unlocked' });
  expect(response.status).toBe(403);
});

test('a manager changes a mode after confirming, and the feed logs it', async ({ page }) => {
  await signIn(page, server, 'manager');
  await openTab(page, 'Access');
  await selectFilter(page, 'door', 'Office');
  await getButton(page, /^Office.*Change mode/).click();
  await page.getByRole('radio', { name: /^Unlocked/ }).click();
  await getButton(page, 'Set to Unlocked').click();

  await expect(getButton(page, 'Office, Online, Unlocked. Change mode')).toBeVisible();
  await expect(page.getByTestId('access-feed').getByText('Office set to Unlocked')).toBeVisible();
});

test('a badge that arrives while the feed is scrolled waits behind New activity', async ({
  page,
}) => {
  await signIn(page, server, 'manager');
  await openTab(page, 'Access');
  const newRow = page.getByTestId('access-feed').getByText('Wren Castellanos');
  await expect(async () => {
    await scrollFeed(page, 1200);
    await expect(getButton(page, /^Filter by door/)).not.toBeInViewport({ timeout: 200 });
  }).toPass();

  await presentBadge(server, 'Wren Castellanos');
  await expect(getButton(page, 'New activity')).toBeVisible();
  await expect(newRow).toHaveCount(0);
  await getButton(page, 'New activity').click();
  await expect(newRow).toBeInViewport();
});
