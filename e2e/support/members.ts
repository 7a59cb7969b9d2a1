import { expect, type Page } from '@playwright/test';

import { getButton, openTab } from './app';

export async function searchMembers(page: Page, query: string) {
  await openTab(page, 'Members');
  await page.getByRole('searchbox', { name: 'Search members' }).fill(query);
}

export async function openMember(page: Page, name: string, query = name) {
  await searchMembers(page, query);
  await getButton(page, new RegExp(name)).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function startAccountAction(page: Page, title: string, reason: string) {
  await getButton(page, 'Account actions').click();
  await getButton(page, new RegExp(title)).click();
  await fillField(page, 'Reason', reason);
}
