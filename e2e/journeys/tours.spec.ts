import { expect, test } from '@playwright/test';

import { getButton, getText, signIn } from '../support/app';
import { setUpDevServer } from '../support/server';
import { addWalkIn, chooseOutcome, getSheetButton, getTourCard, openTours } from '../support/tours';

const server = setUpDevServer();

test('a no-show is still a no-show after a reload', async ({ page }) => {
  await signIn(page, server, 'staff');
  await openTours(page);
  const saved = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await getButton(page, 'No-show, Diego Ferreira').click();
  expect(await (await saved).json()).toMatchObject({ status: 'no_show' });

  await page.reload();
  await openTours(page);
  await expect(getTourCard(page, 'Diego Ferreira')).toContainText('No-show');
});

test('choosing a club shows only that club’s tours', async ({ page }) => {
  await signIn(page, server, 'multi-club-staff', 'Northgate');
  await openTours(page);
  await expect(getTourCard(page, 'Miles Tanaka')).toBeVisible();
  await expect(getText(page, 'Priya Raman')).toHaveCount(0);
});

test('two phones take a walk-in to a follow-up and then to joined', async ({ page, browser }) => {
  const name = 'Wren Castellan';
  const managerPage = await browser.newPage();
  await Promise.all([signIn(page, server, 'staff'), signIn(managerPage, server, 'manager')]);
  await Promise.all([openTours(page), openTours(managerPage)]);

  await addWalkIn(page, name);
  await expect(getTourCard(managerPage, name)).toContainText('Arrived');

  await getButton(managerPage, `Complete tour, ${name}`).click();
  await chooseOutcome(managerPage, 'Thinking about it');
  await getSheetButton(managerPage, 'Choose another day').click();
  const today = await managerPage.evaluate(() =>
    new Date().toLocaleDateString('en-US', { weekday: 'long', month: 'long', day: 'numeric' }),
  );
  await getSheetButton(managerPage, today).click();
  await managerPage.getByRole('textbox', { name: 'Note' }).fill('Will decide after work');
  await getSheetButton(managerPage, 'Complete tour').click();

  await getButton(page, 'Follow-ups 4').click();
  await expect(getTourCard(page, name)).toContainText('Will decide after work');
  await getButton(page, `Update, ${name}`).click();
  await chooseOutcome(page, 'Joined');
  await getSheetButton(page, 'Save').click();

  await expect(getTourCard(page, name)).toHaveCount(0);
  await expect(getTourCard(managerPage, name)).toContainText('Joined');
  await managerPage.close();
});

test('the second of two completions is told who was first and keeps its note', async ({
  page,
  browser,
}) => {
  const name = 'Ari Lindgren';
  const managerPage = await browser.newPage();
  await Promise.all([signIn(page, server, 'staff'), signIn(managerPage, server, 'manager')]);
  await Promise.all([openTours(page), openTours(managerPage)]);
  await addWalkIn(page, name);
  await getButton(page, `Complete tour, ${name}`).click();
  await chooseOutcome(page, 'Not interested');
  await page.getByRole('textbox', { name: 'Note' }).fill('Asked about parking');

  await getButton(managerPage, `Complete tour, ${name}`).click();
  await chooseOutcome(managerPage, 'Joined');
  await getSheetButton(managerPage, 'Complete tour').click();
  await expect(getButton(managerPage, 'Undo')).toBeVisible();
  await getSheetButton(page, 'Complete tour').click();

  await expect(getText(page, 'Dana Reyes marked this tour completed (Joined)')).toBeVisible();
  await getTourCard(managerPage, name).click();
  await expect(getText(managerPage, 'Asked about parking')).toBeVisible();
  await managerPage.close();
});
