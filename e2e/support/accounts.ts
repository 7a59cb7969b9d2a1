import { execFileSync } from 'node:child_process';

import { expect, type Page } from '@playwright/test';

import { getButton, getEmail, PASSWORD } from './app';
import type { Server } from './server';

export interface Invitation {
  name: string;
  email: string;
  clubName: string;
  role?: 'staff' | 'manager' | 'operator';
}

/** Creates the account that `signInToConsole` uses by default. */
export function createAdmin(server: Pick<Server, 'databaseUrl'>) {
  execFileSync(
    'server/.venv/bin/frontrack',
    ['create-admin', '--name', 'Morgan Ellis', '--email', getEmail('admin')],
    {
      env: { ...process.env, DATABASE_URL: server.databaseUrl },
      input: `${PASSWORD}\n`,
    },
  );
}

export async function createClub(consolePage: Page, server: Server, name = 'Riverside') {
  await consolePage.goto(`${server.url}/admin/clubs/new`);
  await consolePage.getByLabel('Name').fill(name);
  await consolePage.getByLabel('City').fill('Austin');
  await consolePage.getByLabel('Timezone').selectOption('America/Chicago');
  await getButton(consolePage, 'Save club').click();
  await expect(consolePage.getByRole('status')).toContainText(`${name} was added`);
}

/** Leaves `consolePage` on the new account. */
export async function inviteStaff(
  consolePage: Page,
  server: Server,
  { name, email, clubName, role = 'staff' }: Invitation,
) {
  await consolePage.goto(`${server.url}/admin/staff/invite`);
  await consolePage.getByLabel('Name').fill(name);
  await consolePage.getByLabel('Email').fill(email);
  await consolePage.getByLabel(clubName).check();
  await consolePage.getByLabel('Role').selectOption(role);
  await getButton(consolePage, 'Send invitation').click();
  await expect(consolePage.getByRole('status')).toContainText('was invited');
}

export async function getInvitationLink(consolePage: Page) {
  await getButton(consolePage, 'Get invitation link').click();
  return consolePage.getByLabel('Link').inputValue();
}

export async function setPassword(page: Page, link: string, password = PASSWORD) {
  await page.goto(link);
  await page.getByLabel('New password').fill(password);
  await page.getByLabel('Repeat password').fill(password);
  await getButton(page, 'Set password').click();
  await expect(page.getByRole('heading')).toHaveText('Your password is set');
}

/** Creates an approved account that signs in with PASSWORD. */
export async function createStaffMember(consolePage: Page, server: Server, invitation: Invitation) {
  await inviteStaff(consolePage, server, invitation);
  await setPassword(consolePage, await getInvitationLink(consolePage));
  await consolePage.goto(`${server.url}/admin/staff`);
}

export async function openAccount(consolePage: Page, server: Server, name: string) {
  await consolePage.goto(`${server.url}/admin/staff`);
  await consolePage.getByRole('link', { name }).click();
}

/** Waits for the dev outbox to hold a message, and returns its link. */
export async function waitForMail(server: Server, recipient: string, subject: RegExp) {
  let link = '';
  await expect(async () => {
    const response = await fetch(
      `${server.url}/outbox/messages?${new URLSearchParams({ recipient })}`,
    );
    const [latestMessage] = await response.json();
    expect(latestMessage.subject).toMatch(subject);
    link = latestMessage.link;
  }).toPass({ intervals: [100], timeout: 15_000 });
  return link;
}
