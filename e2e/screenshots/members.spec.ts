import { expect, type Page, test } from '@playwright/test';

import { getButton, getText, openTab, signIn } from '../support/app';
import { signInToConsole } from '../support/console';
import { fillField, openMember, searchMembers, startAccountAction } from '../support/members';
import { captureConsolePage, captureScreen } from '../support/screenshots';
import { setUpDevServer } from '../support/server';

const LONG_NAME = 'Maximiliana Alexandrina Featherstonehaugh';
const server = setUpDevServer();

async function captureMembersScreen(page: Page, name: string, expectedText: string | RegExp) {
  await expect(getText(page, expectedText).first()).toBeVisible();
  await captureScreen(page, `members-${name}`);
}

async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('search', async ({ page, context }) => {
  await signIn(page, server, 'operator', 'Riverside');
  await openTab(page, 'Members');
  await captureMembersScreen(page, 'start', 'Find a member');
  await searchMembers(page, 'jo');
  await captureMembersScreen(page, 'results', 'Joanna Park');
  await searchMembers(page, '555-0107');
  await captureMembersScreen(page, 'phone-results', LONG_NAME);
  await searchMembers(page, 'zzq');
  await captureMembersScreen(page, 'no-results', 'No members match');

  for (const name of ['Søren Holm', LONG_NAME]) {
    await openMember(page, name);
    await getButton(page, 'Back').click();
  }
  await page.route('**/members?q=slow', () => {});
  await getButton(page, 'Clear search').click();
  await captureMembersScreen(page, 'recent', 'Recently opened');
  await searchMembers(page, 'slow');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'members-loading');
  await context.setOffline(true);
  await searchMembers(page, 'maya');
  await captureMembersScreen(page, 'error', 'Couldn’t load members');
});

test('profile', async ({ page, context }) => {
  await signIn(page, server, 'operator', 'Riverside');
  await openMember(page, 'José Álvarez');
  await captureScreen(page, 'members-profile');
  await scrollToHeading(page, 'Upcoming bookings');
  await captureScreen(page, 'members-profile-activity');
  await scrollToHeading(page, 'Account history');
  await captureScreen(page, 'members-profile-history');
  await getButton(page, /Account history: see all/).click();
  await captureMembersScreen(page, 'account-history', 'Working abroad');
  await getButton(page, 'Back').click();
  await getButton(page, /Notes: see all/).click();
  await captureMembersScreen(page, 'notes', 'locker 41');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await openMember(page, 'Mei Chen');
  await captureScreen(page, 'members-profile-empty');
  await getButton(page, 'Back').click();
  await openMember(page, LONG_NAME);
  await context.setOffline(true);
  await captureMembersScreen(page, 'profile-offline', 'Offline, showing data');
});

test('notes', async ({ page }) => {
  await signIn(page, server, 'staff');
  await openMember(page, 'Joanna Park');
  await getButton(page, 'Add note').click();
  await captureMembersScreen(page, 'note-new', 'New note');
  await fillField(page, 'Note', 'Too long. '.repeat(102));
  await captureMembersScreen(page, 'note-too-long', 'Remove 19 characters');
  await page.getByLabel('Category').selectOption('service');
  await fillField(page, 'Note', 'Locker 12 sticks. Moved her to 14 for now.');
  await getButton(page, 'Save note').click();
  await captureMembersScreen(page, 'note-saved', 'Note saved');
  await getButton(page, /Note options/)
    .first()
    .click();
  await captureMembersScreen(page, 'note-options', 'Note by');
  await getButton(page, 'Delete note').click();
  await captureMembersScreen(page, 'note-delete', 'Delete this note?');
  await getButton(page, 'Go back').click();
  await getButton(page, 'Edit note').click();
  await captureMembersScreen(page, 'note-edit', 'marked as edited');
});

test('account actions', async ({ page }) => {
  await signIn(page, server, 'manager');
  await openMember(page, 'Amir Johnson');
  await getButton(page, 'Account actions').click();
  await captureMembersScreen(page, 'actions', 'Waive a fee');
  await getButton(page, /Waive a fee/).click();
  await fillField(page, 'Reason', 'Late fee charged while the club was closed');
  await fillField(page, 'Amount', '45.00');
  await captureMembersScreen(page, 'action-waive-error', 'or less');
  await fillField(page, 'Amount', '15');
  await getButton(page, 'Review waiver').click();
  await captureMembersScreen(page, 'action-waive-confirm', 'will owe');
  await getButton(page, 'Waive $15.00').click();

  await startAccountAction(page, 'Resend agreement', 'Asked for a copy');
  await getButton(page, 'Review email').click();
  await getButton(page, 'Send agreement').click();
  await captureMembersScreen(page, 'action-sent', 'Agreement sent');
  await getButton(page, 'Back to profile').click();
  await startAccountAction(page, 'Freeze membership', 'Travelling until March');
  await getButton(page, 'Review freeze').click();
  await captureMembersScreen(page, 'action-freeze-confirm', 'Door badges');
});

test('failure and cancellation with a long name', async ({ page }) => {
  await signIn(page, server, 'manager');
  await openMember(page, LONG_NAME);
  await startAccountAction(page, 'Resend agreement', 'Asked for a copy');
  await getButton(page, 'Review email').click();
  await getButton(page, 'Send agreement').click();
  await captureMembersScreen(page, 'action-failed', 'didn’t go through');
  await getButton(page, 'Back to profile').click();
  await startAccountAction(page, 'Cancel membership', 'Move');
  await getButton(page, 'Review cancellation').click();
  await captureMembersScreen(page, 'action-reason-error', 'at least 5');
  await fillField(page, 'Reason', 'Moving abroad');
  await getButton(page, 'Review cancellation').click();
  await captureMembersScreen(page, 'action-cancel-confirm', 'stays due');
  await getButton(page, 'Continue').click();
  await captureMembersScreen(page, 'action-cancel-final', 'Are you sure?');
});

test('console members', async ({ page }) => {
  await signInToConsole(page, server);
  await page.goto(`${server.url}/admin/members?q=zzq`);
  await captureConsolePage(page, 'members-no-results');
  await page.goto(`${server.url}/admin/members?q=ma`);
  await captureConsolePage(page, 'members');
  await page.getByRole('link', { name: LONG_NAME }).click();
  await captureConsolePage(page, 'members-edit');
  await page.goto(`${server.url}/admin/members/new`);
  await getButton(page, 'Add member').click();
  await captureConsolePage(page, 'members-new-errors');
});

test('console plans', async ({ page }) => {
  await signInToConsole(page, server);
  await page.goto(`${server.url}/admin/plans`);
  await captureConsolePage(page, 'plans');
  await page.getByRole('link', { name: 'All Access' }).click();
  await captureConsolePage(page, 'plans-edit');
  await page.goto(`${server.url}/admin/plans/new`);
  await page.getByLabel('Name').fill('Corporate');
  await page
    .getByLabel('Agreement')
    .setInputFiles({ name: 'Terms.txt', mimeType: 'text/plain', buffer: Buffer.from('Terms') });
  await getButton(page, 'Add plan').click();
  await captureConsolePage(page, 'plans-new-error');
});
