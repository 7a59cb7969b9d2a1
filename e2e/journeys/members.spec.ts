import { expect, test } from '@playwright/test';

import { createAdmin, createClub, createStaffMember, waitForMail } from '../support/accounts';
import { createApiClient, getButton, getEmail, getText, signIn } from '../support/app';
import { signInToConsole } from '../support/console';
import { fillField, openMember, startAccountAction } from '../support/members';
import { setUpDevServer } from '../support/server';

test.describe('from an empty database', () => {
  const server = setUpDevServer({ seed: false });

  test('staff find a member whom the admin created, and add a note', async ({ page, context }) => {
    createAdmin(server);
    const consolePage = await context.newPage();
    await signInToConsole(consolePage, server);
    await createClub(consolePage, server);
    await createStaffMember(consolePage, server, {
      name: 'Luis Ortega',
      email: getEmail('staff'),
      clubName: 'Riverside',
    });
    await consolePage.goto(`${server.url}/admin/members/new`);
    await consolePage.getByLabel('First name').fill('Ada');
    await consolePage.getByLabel('Last name').fill('Okafor');
    await consolePage.getByLabel('Member number').fill('1001');
    await getButton(consolePage, 'Add member').click();
    await expect(consolePage.getByRole('status')).toContainText('Ada Okafor was added');
    await consolePage.close();

    await signIn(page, server, 'staff');
    await openMember(page, 'Ada Okafor', 'ok');
    for (const text of ['Earlier note', 'Later note']) {
      await getButton(page, 'Add note').click();
      await fillField(page, 'Note', text);
      await getButton(page, 'Save note').click();
      await expect(page.getByRole('dialog')).toBeHidden();
    }
    await expect(getText(page, /^(Earlier|Later) note$/)).toHaveText([
      'Later note',
      'Earlier note',
    ]);
    await expect(getText(page, /^Luis Ortega · \w+ \d+:\d\d [AP]M$/)).toHaveCount(2);
  });
});

test.describe('with sample data', () => {
  const server = setUpDevServer();

  test.beforeEach(({ page }) => signIn(page, server, 'manager'));

  test('a waiver above the balance is refused, and the full balance is waived', async ({
    page,
  }) => {
    await openMember(page, 'José Álvarez');
    await startAccountAction(page, 'Waive a fee', 'Charged while the club was closed');
    await fillField(page, 'Amount', '25');
    await expect(getText(page, 'Enter $20.00 or less.')).toBeVisible();
    await fillField(page, 'Amount', '20');
    await getButton(page, 'Review waiver').click();
    await getButton(page, 'Waive $20.00').click();
    await expect(page.getByLabel('Balance due: $0.00')).toBeVisible();
  });

  test('a cancelled member cannot be frozen', async ({ page }) => {
    await openMember(page, 'Joel Whitaker');
    await getButton(page, 'Account actions').click();
    await expect(getButton(page, /Resend agreement/)).toBeVisible();
    await expect(getButton(page, /Freeze/)).toHaveCount(0);
  });

  test('a note is refused offline, and nothing is saved', async ({ page, context }) => {
    await openMember(page, "Pat O'Brien");
    await context.setOffline(true);
    await getButton(page, 'Add note').click();
    await fillField(page, 'Note', 'Written offline');
    await getButton(page, 'Save note').click();
    await expect(getText(page, "You're offline")).toBeVisible();
    await context.setOffline(false);
    await expect(getText(page, 'Offline, showing data')).toBeHidden();

    const sendRequest = await createApiClient(server, 'manager');
    const { items } = await (await sendRequest('GET', '/members?q=obrien')).json();
    const profile = await (await sendRequest('GET', `/members/${items[0].id}`)).json();
    expect(profile.notes).toEqual([]);
  });

  test('a resent agreement is mailed, and shows as sent', async ({ page }) => {
    await openMember(page, 'Joanna Park');
    await startAccountAction(page, 'Resend agreement', 'Lost her copy');
    await getButton(page, 'Review email').click();
    await getButton(page, 'Send agreement').click();
    await waitForMail(server, 'joanna.park@example.com', /membership agreement/);
    await expect(page.getByRole('dialog')).toContainText('Agreement sent');
  });
});
