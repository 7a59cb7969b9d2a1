import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { getButton } from '../support/app';
import { signInToConsole } from '../support/console';
import { addSpareController } from '../support/controllers';
import { setUpDevServer } from '../support/server';

const server = setUpDevServer();

test('an admin connects a controller, limits a door and exports its events', async ({ page }) => {
  await signInToConsole(page, server);
  await addSpareController(page, server, 'Harbor Point');
  await page.getByLabel('Side gate').check();
  await getButton(page, 'Add doors').click();

  await page.getByRole('link', { name: 'Side gate' }).click();
  await page.getByRole('checkbox', { name: 'Staff' }).uncheck();
  await getButton(page, 'Save door').click();
  await expect(page.getByRole('row', { name: /Side gate/ })).toHaveText(
    /Online\s+Locked\s+Manager, Operator/,
  );

  await page.request.post(`${server.url}/fake-controllers/spare/badges`, {
    data: { door: 'Side gate', holder: '=Courier' },
  });
  await page.getByRole('link', { name: 'Export events' }).click();
  await page.getByRole('combobox', { name: 'Doors' }).selectOption('Harbor Point: all doors');
  await expect(async () => {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, 'Download CSV').click(),
    ]);
    const content = await readFile(await download.path(), 'utf8');
    expect(content).toContain("Harbor Point,Side gate,member_entry,granted,'=Courier");
  }).toPass({ intervals: [500], timeout: 15_000 });
});
