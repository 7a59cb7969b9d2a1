import { readFileSync } from 'node:fs';

import { expect, type Page, test } from '@playwright/test';

import { signInToConsole } from '../support/console';
import { captureConsolePage } from '../support/screenshots';
import { setUpDevServer } from '../support/server';

const server = setUpDevServer();

const UPDATED_LIST = `Member Number,Name,Email,Status,Plan,Balance
00123,José Díaz,jose.diaz@example.com,Active,All Access,0
00124,Pat O'Brien,family@example.com,Active,Family,0
00127,Maximiliana Featherstonehaugh-Oyelaranti,maximiliana.featherstonehaugh@example.com,Active,Family,0
,Robin Vale,,Lead,,`;

function readFixture(name: string) {
  return readFileSync(`server/tests/member_import/fixtures/${name}`);
}

async function uploadFile(page: Page, name: string, buffer: Buffer) {
  await page.goto(`${server.url}/admin/imports`);
  await page.getByLabel('Member list').setInputFiles({ name, buffer, mimeType: 'text/csv' });
  await page.getByLabel('Club').selectOption({ label: 'Harbor Point' });
  await page.getByRole('button', { name: 'Upload' }).click();
}

async function submitStep(page: Page, buttonName: string, nextHeading: string) {
  await page.getByRole('button', { name: buttonName }).click();
  await expect(page.getByRole('heading', { name: nextHeading, exact: true })).toBeVisible();
}

test('member import', async ({ page }) => {
  await signInToConsole(page, server);
  await page.goto(`${server.url}/admin/imports`);
  await captureConsolePage(page, 'import-empty');

  await uploadFile(page, 'empty.csv', Buffer.from('\n'));
  await captureConsolePage(page, 'import-refused');

  await uploadFile(page, 'vendor-report.csv', readFixture('vendor-report.csv'));
  await captureConsolePage(page, 'import-columns');
  await submitStep(page, 'Preview import', 'Preview');
  await captureConsolePage(page, 'import-preview');

  const progress = { isPending: true, isStarted: true, percent: 62 };
  await page.route('**/progress', (route) => route.fulfill({ json: progress }));
  await submitStep(page, 'Import 4 members', 'Importing members');
  await expect(page.getByText('62%')).toBeVisible();
  await captureConsolePage(page, 'import-progress');
  await page.unroute('**/progress');
  await expect(page.getByRole('heading', { name: 'Import complete' })).toBeVisible();
  await captureConsolePage(page, 'import-complete');

  const longFilename = 'harbor_point_member_export_full_list_final_v2.csv';
  await uploadFile(page, longFilename, Buffer.from(UPDATED_LIST));
  await submitStep(page, 'Preview import', 'Preview');
  await captureConsolePage(page, 'import-changes');

  await uploadFile(page, 'ambiguous-values.csv', readFixture('ambiguous-values.csv'));
  await submitStep(page, 'Preview import', 'A few questions');
  await captureConsolePage(page, 'import-questions');

  await page.goto(`${server.url}/admin/imports`);
  await captureConsolePage(page, 'import-history');
});
