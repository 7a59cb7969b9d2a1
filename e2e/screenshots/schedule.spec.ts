import { expect, type Page, test } from '@playwright/test';

import { addDays, formatDate, getClubDate } from '../../src/utils/clubTime';
import { getButton, getText, openTab, signIn } from '../support/app';
import { signInToConsole } from '../support/console';
import { addClass, openClubPage, searchMember } from '../support/schedule';
import { captureConsolePage, captureScreen } from '../support/screenshots';
import { setUpDevServer } from '../support/server';

const DAY_LISTS = /\/(schedule|bookings)\?/;

const server = setUpDevServer();

async function openFeaturedClass(page: Page) {
  await getButton(page, /^Strength Foundations/).click();
  await expect(getText(page, 'José Álvarez')).toBeVisible();
}

async function closeSheet(page: Page) {
  await getButton(page, 'Close').click();
}

async function captureDayTabs(page: Page, state: string) {
  for (const tab of ['Schedule', 'Bookings']) {
    await openTab(page, tab);
    await captureScreen(page, `${tab.toLowerCase()}-${state}`);
  }
}

test('Schedule and a roster', async ({ page }) => {
  await signIn(page, server, 'staff');
  await openTab(page, 'Schedule');
  await captureScreen(page, 'schedule');
  await openFeaturedClass(page);
  await captureScreen(page, 'schedule-roster');
  await getButton(page, 'Check in José Álvarez').click();
  await getButton(page, 'José Álvarez is checked in').click();
  await captureScreen(page, 'schedule-roster-undo');
  await getButton(page, 'Undo check-in for José Álvarez').click();
  await closeSheet(page);
  await getButton(page, 'Appointments').click();
  await getButton(page, /^Fitness assessment/).click();
  await captureScreen(page, 'schedule-appointment');
  await closeSheet(page);
  await getButton(page, 'Choose a date').click();
  await captureScreen(page, 'schedule-month-picker');
});

test('a later date', async ({ page }) => {
  await signIn(page, server, 'staff');
  await openTab(page, 'Schedule');
  await getButton(page, 'Choose a date').click();
  const nextWeek = addDays(getClubDate(Date.now(), 'America/Chicago'), 7);
  const day = page.getByRole('dialog').getByLabel(formatDate(nextWeek, 'EEEE, MMMM d'));
  // In the last week of a month, that date is on the picker's next page.
  if (Number(formatDate(nextWeek, 'd')) <= 7) await page.getByTestId(/rightArrow/).click();
  await day.click();
  await captureScreen(page, 'schedule-next-week');
  await openFeaturedClass(page);
  await captureScreen(page, 'schedule-roster-next-week');
});

test('Bookings and a booking', async ({ page }) => {
  await signIn(page, server, 'staff');
  await openTab(page, 'Bookings');
  await captureScreen(page, 'bookings-services');
  await getButton(page, /^Sports massage/).click();
  await captureScreen(page, 'bookings-detail');
  await getButton(page, 'Check in').click();
  await captureScreen(page, 'bookings-checked-in');
  await expect(getButton(page, 'Undo')).toBeHidden();
  await getButton(page, /^Sports massage/).click();
  await captureScreen(page, 'bookings-detail-checked-in');
  await closeSheet(page);
  await openTab(page, 'Facilities');
  await captureScreen(page, 'bookings-facilities');
});

test('the trainer', async ({ page }) => {
  await signIn(page, server, 'trainer');
  await openTab(page, 'Schedule');
  await openFeaturedClass(page);
  await captureScreen(page, 'schedule-roster-trainer');
});

test('empty', async ({ page }) => {
  await signIn(page, server, 'operator', 'Harbor Point');
  await captureDayTabs(page, 'empty');
});

test('loading', async ({ page }) => {
  await page.route(DAY_LISTS, () => {});
  await signIn(page, server, 'staff');
  await captureDayTabs(page, 'loading');
});

test('error', async ({ page }) => {
  await page.route(DAY_LISTS, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await signIn(page, server, 'staff');
  await captureDayTabs(page, 'error');
});

test('offline', async ({ page, context }) => {
  await signIn(page, server, 'staff');
  await openTab(page, 'Schedule');
  await openFeaturedClass(page);
  await context.setOffline(true);
  await getButton(page, 'Check in José Álvarez').click();
  await captureScreen(page, 'schedule-roster-offline');
  await closeSheet(page);
  await captureDayTabs(page, 'offline');
  await openTab(page, 'Schedule');
  await getButton(page, /^Power Yoga/).click();
  await captureScreen(page, 'schedule-roster-error');
});

test('the console’s schedule', async ({ page }) => {
  await signInToConsole(page, server);
  await openClubPage(page, 'Schedule', 'Harbor Point');
  await captureConsolePage(page, 'schedule-empty');
  await openClubPage(page, 'Schedule', 'Riverside');
  await captureConsolePage(page, 'schedule-week');
  await addClass(page, { title: 'Functional Conditioning for New Parents', startTime: '10:45' });
  await captureConsolePage(page, 'schedule-new-conflict');
  await page.getByLabel('Start time').fill('14:00');
  await getButton(page, 'Add to schedule').click();
  await page.getByRole('link', { name: /Functional Conditioning/ }).click();
  await searchMember(page, 'jo');
  await captureConsolePage(page, 'schedule-add-attendee');
  await openClubPage(page, 'Schedule', 'Riverside');
  await page
    .getByRole('link', { name: /Strength Foundations/ })
    .first()
    .click();
  await captureConsolePage(page, 'schedule-roster');
  await page.getByRole('link', { name: 'Edit' }).click();
  await captureConsolePage(page, 'schedule-edit');
});

test('a class with long names and no attendees', async ({ page }) => {
  await signIn(page, server, 'staff');
  await openTab(page, 'Schedule');
  await getButton(page, /^Functional Conditioning/).click();
  await captureScreen(page, 'schedule-roster-empty');
});

test('the console’s bookings', async ({ page }) => {
  await signInToConsole(page, server);
  await openClubPage(page, 'Bookings', 'Harbor Point');
  await captureConsolePage(page, 'bookings-empty');
  await openClubPage(page, 'Bookings', 'Riverside');
  await captureConsolePage(page, 'bookings');
  await page.getByRole('link', { name: 'New booking' }).click();
  await searchMember(page, 'max');
  await captureConsolePage(page, 'bookings-choose-member');
  await page.getByRole('link', { name: /^Choose Maximiliana/ }).click();
  await page.getByLabel('What is booked').fill('Sports massage');
  await page.getByLabel('Start time').fill('14:30');
  await getButton(page, 'Book').click();
  await captureConsolePage(page, 'bookings-new-conflict');
});
