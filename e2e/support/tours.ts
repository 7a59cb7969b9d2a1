import type { Page } from '@playwright/test';

import { getButton } from './app';

/** Opens Tours from Home's card, whether or not a tour is left today. */
export async function openTours(page: Page) {
  await getButton(page, /^(Next tour|Arrived (\d|just)|No more tours|No tours scheduled)/).click();
}

/** The part of a tour's card that shows its status and opens its detail. */
export function getTourCard(page: Page, prospectName: string) {
  const status = '(Scheduled|Arrived|Completed|No-show|Cancelled)';
  return getButton(page, new RegExp(`${prospectName} ${status}`));
}

export function getSheetButton(page: Page, name: string | RegExp) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

export async function addWalkIn(page: Page, prospectName: string) {
  await getButton(page, 'New tour').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(prospectName);
  await getButton(page, 'Add walk-in').click();
}

export async function chooseOutcome(page: Page, name: string) {
  await page.getByRole('radio', { name }).click();
}
