import { test } from '@playwright/test';

import { getButton } from '../support/app';
import { signInToConsole } from '../support/console';
import { addSpareController } from '../support/controllers';
import { captureConsolePage } from '../support/screenshots';
import { setUpDevServer } from '../support/server';

const LONG_NAME = 'Harbor Point lobby and loading bay A1610';

const server = setUpDevServer();

test.beforeEach(async ({ page }) => {
  await signInToConsole(page, server);
  await page.getByRole('link', { name: 'Doors' }).click();
});

test('Doors', async ({ page }) => {
  await captureConsolePage(page, 'doors');
  await page.getByRole('link', { name: 'Studio B' }).click();
  await captureConsolePage(page, 'door');
  await page.goBack();
  await page.getByRole('link', { name: 'Export events' }).click();
  await captureConsolePage(page, 'door-export');
});

test('Controllers', async ({ page }) => {
  await page.getByRole('link', { name: 'Add controller' }).click();
  await captureConsolePage(page, 'controller-new');
  await page.getByLabel('Address').fill('10.20.0.5/vapix');
  await getButton(page, 'Save and connect').click();
  await captureConsolePage(page, 'controller-invalid');

  await addSpareController(page, server, 'Harbor Point', LONG_NAME);
  await captureConsolePage(page, 'controller-doors');
  await page.getByRole('link', { name: 'Cancel' }).click();
  await captureConsolePage(page, 'doors-empty-controller');

  await page.getByRole('link', { name: `Settings of ${LONG_NAME}` }).click();
  await getButton(page, 'Test connection').click();
  await captureConsolePage(page, 'controller-connected');
  await page.getByLabel('Password').fill('wrong password');
  await getButton(page, 'Save controller').click();
  await getButton(page, 'Test connection').click();
  await captureConsolePage(page, 'controller-failed');
  await page.getByRole('link', { name: 'Pick doors' }).click();
  await captureConsolePage(page, 'controller-unreachable');
});
