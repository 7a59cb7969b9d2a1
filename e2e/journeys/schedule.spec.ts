import { expect, type Page, test } from '@playwright/test';

import {
  getButton,
  getEmail,
  getText,
  openApp,
  openTab,
  signIn,
  submitSignIn,
} from '../support/app';
import { signInToConsole } from '../support/console';
import { addClass, openClubPage, searchMember } from '../support/schedule';
import { setUpDevServer } from '../support/server';

const server = setUpDevServer();

async function openFeaturedClass(page: Page) {
  await openTab(page, 'Schedule');
  await getButton(page, /^Strength Foundations/).click();
}

test('with two clubs, the Club Picker appears and the second club shows only its schedule', async ({
  page,
}) => {
  await openApp(page, server);
  await submitSignIn(page, getEmail('multi-club-staff'));
  await expect(getText(page, 'Choose your club')).toBeVisible();
  await expect(getButton(page, /Riverside/)).toBeVisible();
  await getButton(page, /Northgate/).click();
  await openTab(page, 'Schedule');
  await expect(getText(page, 'Reformer Pilates')).toBeVisible();
  await expect(page.getByText(/Sunrise Spin|Power Yoga|Strength Foundations/)).toHaveCount(0);
});

test('the empty club shows the empty states', async ({ page }) => {
  await signIn(page, server, 'operator', 'Harbor Point');
  await getButton(page, 'Tours today: 0').click();
  await expect(getText(page, 'No tours scheduled')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Classes today: 0').click();
  await expect(getText(page, 'No classes today')).toBeVisible();
  await openTab(page, 'Bookings');
  await expect(getText(page, 'No bookings for this date')).toBeVisible();
});

test('the trainer sees and requests only the schedule and tours', async ({ page }) => {
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await signIn(page, server, 'trainer');
  await expect(page.getByRole('tab')).toHaveText([/Home/, /Schedule/]);
  await expect(getButton(page, / today: /)).toHaveText([/Classes/, /Tours/]);

  await openFeaturedClass(page);
  const roster = page.getByRole('dialog');
  await expect(roster.getByText('José Álvarez')).toBeVisible();
  await expect(roster.getByText(/Past due|Membership/)).toHaveCount(0);
  await expect(roster.getByRole('button')).toHaveAccessibleName('Close');
  const forbiddenPath = /\/(bookings|doors|access-events|members)\b/;
  expect(requestedUrls.filter((url) => forbiddenPath.test(url))).toEqual([]);
});

test('a check-in reaches another phone', async ({ page, browser }) => {
  const otherPhone = await browser.newPage();
  await signIn(page, server, 'staff');
  await signIn(otherPhone, server, 'manager');
  await openFeaturedClass(page);
  await openFeaturedClass(otherPhone);
  await expect(getButton(otherPhone, 'Check in José Álvarez')).toBeVisible();

  await getButton(page, 'Check in José Álvarez').click();
  await expect(getButton(otherPhone, 'José Álvarez is checked in')).toBeVisible();
  await otherPhone.close();
});

test('a weekly class and a booking from the console appear in the app', async ({ page }) => {
  await signInToConsole(page, server);
  await openClubPage(page, 'Schedule', 'Riverside');
  await addClass(page, { title: 'Night Row', startTime: '22:00', weekCount: 3 });
  await expect(page.getByText('Night Row was added for 3 weeks.')).toBeVisible();
  await page.getByRole('link', { name: /Night Row/ }).click();
  await searchMember(page, 'joanna');
  await getButton(page, 'Add Joanna Park').click();
  await expect(page.getByText('This class is full.')).toBeVisible();

  await openClubPage(page, 'Bookings', 'Riverside');
  await page.getByRole('link', { name: 'New booking' }).click();
  await searchMember(page, 'joanna');
  await page.getByRole('link', { name: 'Choose Joanna Park' }).click();
  await page.getByLabel('What is booked').fill('Sports massage');
  await page.getByLabel('Start time').fill('14:30');
  await getButton(page, 'Book').click();
  await expect(page.getByText('Sports massage is already booked by José Álvarez')).toBeVisible();
  await page.getByLabel('Start time').fill('15:00');
  await getButton(page, 'Book').click();
  await expect(page.getByText('Sports massage was booked.')).toBeVisible();

  await signIn(page, server, 'staff');
  await openTab(page, 'Schedule');
  await expect(getButton(page, /^Night Row · 10:00 PM.*1 of 1 booked$/)).toBeVisible();
  await openTab(page, 'Bookings');
  await expect(getButton(page, 'Sports massage · 3:00 PM · Joanna Park · Booked')).toBeVisible();
});
