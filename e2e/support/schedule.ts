import type { Page } from '@playwright/test';

import { addDays } from '../../src/utils/clubTime';
import { getButton } from './app';

export async function openClubPage(page: Page, section: string, clubName: string) {
  await page.getByLabel('Sections').getByRole('link', { name: section }).click();
  await page.getByLabel('Club').selectOption({ label: clubName });
  await getButton(page, 'Show').click();
}

export async function searchMember(page: Page, query: string) {
  await page.getByLabel('Find a member').fill(query);
  await getButton(page, 'Search').click();
}

/** From the week view, submits a class with a capacity of 1 that starts on the selected date. */
export async function addClass(
  page: Page,
  { title, startTime, weekCount = 1 }: { title: string; startTime: string; weekCount?: number },
) {
  await page.getByRole('link', { name: 'Add class or appointment' }).click();
  const date = await page.getByLabel('Date').inputValue();
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Capacity').fill('1');
  await page.getByLabel('Trainer').fill('Alexandria Montgomery-Vanderbilt Osborne');
  await page.getByLabel('Room').fill('Main floor');
  await page.getByLabel('Start time').fill(startTime);
  await page.getByLabel('Repeat weekly until').fill(addDays(date, 7 * (weekCount - 1)));
  await getButton(page, 'Add to schedule').click();
}
