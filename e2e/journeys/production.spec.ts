import { expect, test } from '@playwright/test';

import { createAdmin, createClub, createStaffMember } from '../support/accounts';
import { getButton, getText, openApp, openTab, submitSignIn } from '../support/app';
import { signInToConsole } from '../support/console';
import { allowCrossOriginRequests, setUpProductionServer } from '../support/productionServer';

const MEMBER_LIST = 'server/tests/member_import/fixtures/canonical.csv';
const EMPLOYEE = { name: 'Rosa Delgado', email: 'rosa@example.com', clubName: 'Riverside' };
const WORKER_TIMEOUT = { timeout: 40_000 };

const server = setUpProductionServer();

test('a club moves in on a production server, and staff find its members', async ({
  page,
  browser,
}) => {
  const consolePage = await browser.newPage();

  await test.step('the first admin adds a club and an employee, without SMTP', async () => {
    createAdmin(server);
    await signInToConsole(consolePage, server);
    await createClub(consolePage, server);
    await createStaffMember(consolePage, server, EMPLOYEE);
  });

  await test.step('the worker checks and imports the member list', async () => {
    const heading = consolePage.getByRole('heading', { level: 1 });
    await consolePage.goto(`${server.url}/admin/imports`);
    await consolePage.getByLabel('Member list').setInputFiles(MEMBER_LIST);
    await getButton(consolePage, 'Upload').click();
    await getButton(consolePage, 'Preview import').click();
    await expect(heading).toHaveText('Preview', WORKER_TIMEOUT);
    await getButton(consolePage, 'Import 4 members').click();
    await expect(heading).toHaveText('Import complete', WORKER_TIMEOUT);
  });

  await test.step('the employee finds an imported member in the app', async () => {
    await allowCrossOriginRequests(page, server);
    await openApp(page, server);
    await submitSignIn(page, EMPLOYEE.email);
    await openTab(page, 'Members');
    await page.getByLabel('Search members').fill('diaz');
    await getButton(page, /José Díaz/).click();
    await expect(getText(page, 'All Access')).toBeVisible();
    await expect(getText(page, '$20.00')).toBeVisible();
  });
});
