import { expect, type Page, test } from '@playwright/test';

import { getButton, getText, signIn } from '../support/app';
import { captureScreen } from '../support/screenshots';
import { setUpDevServer } from '../support/server';
import { addWalkIn, chooseOutcome, getSheetButton, getTourCard, openTours } from '../support/tours';

const LONG_NAME = 'Maximiliana Alexandra Featherstonehaugh';
const server = setUpDevServer();

async function openToursAsManager(page: Page) {
  await signIn(page, server, 'manager');
  await openTours(page);
  await expect(getTourCard(page, 'Priya Raman')).toBeVisible();
}

test('the day and its sheets', async ({ page }) => {
  await signIn(page, server, 'staff');
  await expect(getButton(page, /follow-ups due/)).toBeVisible();
  await captureScreen(page, 'tours-home-card');
  await openTours(page);
  await getTourCard(page, 'Priya Raman').click();
  await expect(getText(page, 'History')).toBeVisible();
  await captureScreen(page, 'tours-detail-scheduled');
  await getSheetButton(page, /Assigned to/).click();
  await captureScreen(page, 'tours-assign');
  await getSheetButton(page, 'Back to the tour').click();
  await getSheetButton(page, 'Edit or move').click();
  await captureScreen(page, 'tours-edit');
  await getSheetButton(page, 'Back to the tour').click();
  await getSheetButton(page, 'Cancel tour').click();
  await captureScreen(page, 'tours-cancel');
  await getSheetButton(page, 'Keep tour').click();
  await getSheetButton(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Wants to see the pool.');
  await captureScreen(page, 'tours-note');
  await getSheetButton(page, 'Save note').click();
  await getSheetButton(page, 'Arrived').click();
  await expect(getText(page, 'Priya Raman marked arrived')).toBeVisible();
  await captureScreen(page, 'tours-undo-toast');
  await getTourCard(page, 'Priya Raman').click();
  await captureScreen(page, 'tours-detail-arrived');
  await getSheetButton(page, 'Complete tour').click();
  await chooseOutcome(page, 'Thinking about it');
  await captureScreen(page, 'tours-complete');
  await getSheetButton(page, 'Choose another day').click();
  await captureScreen(page, 'tours-complete-calendar');
});

test('the new tour form', async ({ page }) => {
  await openToursAsManager(page);
  await captureScreen(page, 'tours-day');
  await getButton(page, 'New tour').click();
  await captureScreen(page, 'tours-walk-in');
  await page.getByRole('tab', { name: 'Book ahead' }).click();
  await page.getByRole('textbox', { name: 'Phone' }).fill('555');
  await getSheetButton(page, 'Book tour').click();
  await captureScreen(page, 'tours-book-errors');
  await page.getByRole('textbox', { name: 'Name' }).fill('Jo Park');
  await page.getByRole('textbox', { name: 'Phone' }).fill('512 555 0101');
  await expect(getText(page, 'belongs to a member')).toBeVisible();
  await captureScreen(page, 'tours-book-warning');
  for (const row of ['Date', 'Time', 'Assigned to', 'Source']) {
    await getSheetButton(page, new RegExp(`^${row}`)).click();
    await captureScreen(page, `tours-book-${row.split(' ')[0].toLowerCase()}`);
  }
});

test('a long name', async ({ page }) => {
  await openToursAsManager(page);
  await addWalkIn(page, LONG_NAME);
  await getButton(page, /^Mine/).click();
  await captureScreen(page, 'tours-long-name');
  await getTourCard(page, LONG_NAME).click();
  await captureScreen(page, 'tours-long-name-detail');
});

test('follow-ups, earlier open tours and search', async ({ page }) => {
  await openToursAsManager(page);
  await getButton(page, /^Follow-ups/).click();
  await captureScreen(page, 'tours-follow-ups');
  await getTourCard(page, 'Nina Volkov').click();
  await captureScreen(page, 'tours-detail-follow-up');
  await getSheetButton(page, 'Close').click();
  await getButton(page, /^All/).click();
  await getButton(page, /earlier tour/).click();
  await captureScreen(page, 'tours-unresolved');
  await getButton(page, 'No-show, Owen Pritchard').click();
  await expect(getText(page, 'Nothing left to resolve')).toBeVisible();
  await captureScreen(page, 'tours-unresolved-empty');
  await getButton(page, 'Back').click();
  await getButton(page, 'Find a prospect').click();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'tours-search-start');
  await page.getByRole('searchbox').fill('an');
  await expect(getTourCard(page, 'Priya Raman')).toBeVisible();
  await captureScreen(page, 'tours-search');
  await page.getByRole('searchbox').fill('zzz');
  await expect(getText(page, 'No prospects match')).toBeVisible();
  await captureScreen(page, 'tours-search-empty');
});

test('results', async ({ page }) => {
  await signIn(page, server, 'operator', 'Riverside');
  await openTours(page);
  await getButton(page, 'Tour results').click();
  await expect(getText(page, 'By team member')).toBeVisible();
  await captureScreen(page, 'tours-results');
  await getText(page, 'Harbor Point').scrollIntoViewIfNeeded();
  await captureScreen(page, 'tours-results-clubs');
});

test('a club without tours', async ({ page }) => {
  await signIn(page, server, 'operator', 'Harbor Point');
  await captureScreen(page, 'tours-home-card-empty');
  await openTours(page);
  await captureScreen(page, 'tours-empty');
  await getButton(page, 'Tour results').click();
  await captureScreen(page, 'tours-results-empty');
});

test('a user who may only view', async ({ page }) => {
  await signIn(page, server, 'trainer');
  await openTours(page);
  await captureScreen(page, 'tours-view-only');
});

test('loading, error and offline', async ({ page, context }) => {
  await openToursAsManager(page);
  const followUps = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/tours/follow-ups*', (route) =>
      resolve(() =>
        route.fulfill({
          status: 500,
          json: { code: 'internal_error' },
          headers: { 'Access-Control-Allow-Origin': '*' },
        }),
      ),
    );
  });
  await getButton(page, /^Follow-ups/).click();
  await captureScreen(page, 'tours-loading');
  const failRequest = await followUps;
  await failRequest();
  await captureScreen(page, 'tours-error');
  await getButton(page, /^All/).click();
  await context.setOffline(true);
  await getButton(page, 'No-show, Chloe Dubois').click();
  await captureScreen(page, 'tours-offline');
});
