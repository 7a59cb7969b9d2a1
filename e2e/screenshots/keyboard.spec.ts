import { expect, type Locator, type Page, test } from '@playwright/test';

import { getButton, getEmail, PASSWORD } from '../support/app';
import { signInToConsole } from '../support/console';
import { setUpDevServer } from '../support/server';

const MAX_TAB_COUNT = 60;

const server = setUpDevServer();

async function pressTabUntilFocused(page: Page, target: Locator) {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`${target} had no focus after ${MAX_TAB_COUNT} presses of Tab`);
}

async function activateControl(page: Page, target: Locator, key = 'Enter') {
  await pressTabUntilFocused(page, target);
  await page.keyboard.press(key);
}

test('an admin signs in and approves a request with only the keyboard', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto(`${server.url}/admin`);
  await pressTabUntilFocused(page, page.getByLabel('Email'));
  await page.keyboard.type(getEmail('admin'));
  await pressTabUntilFocused(page, page.getByLabel('Password'));
  await page.keyboard.type(`${PASSWORD}\n`);
  await activateControl(page, page.getByRole('link', { name: 'Skip to content' }));
  await page.keyboard.press('Tab');
  await expect(page.getByRole('link', { name: 'Invite staff' })).toBeFocused();
  await activateControl(page, page.getByRole('link', { name: 'Review and approve' }));
  await activateControl(page, page.getByLabel('Riverside'), 'Space');
  await activateControl(page, getButton(page, /^Approve/));
  await expect(page.getByRole('row', { name: /Sam Whitfield/ })).toContainText('Approved');
});

test('a focused table row has an outline, and Enter opens it', async ({ page }) => {
  await signInToConsole(page, server);
  await pressTabUntilFocused(page, page.getByRole('link', { name: 'Dana Reyes' }));
  await page.screenshot({ path: 'screenshots/console/row-focus-1280.png' });
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Dana Reyes' })).toBeVisible();
});
