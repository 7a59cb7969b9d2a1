import { execFileSync } from 'node:child_process';

import { expect, test } from '@playwright/test';

import { createAdmin, createClub, inviteStaff, waitForMail } from '../support/accounts';
import { getButton } from '../support/app';
import { signInToConsole } from '../support/console';
import { captureConsolePage, captureScreen } from '../support/screenshots';
import { setUpDevServer } from '../support/server';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villalobos';
const LONG_EMAIL = 'maximiliana.featherstonehaugh-villalobos@example.com';

// The dev outbox accepts every message, so failures are written directly.
const INSERT_FAILURES = `
  INSERT INTO mail_jobs
    (id, reference_id, kind, recipient, status, attempt_count, last_error, created_at, next_attempt_at)
  VALUES
    (gen_random_uuid(), gen_random_uuid(), 'approval', 'luis@example.com', 'failed', 1,
     'The mail server refused it: 550 5.1.1 No such user', now(), now()),
    (gen_random_uuid(), gen_random_uuid(), 'password_reset', 'dana@example.com', 'pending', 6,
     'The mail server didn’t answer in time.', now(), now() + interval '5 minutes')`;

const server = setUpDevServer({ seed: false });

test('Mail page and message', async ({ page }) => {
  createAdmin(server);
  await signInToConsole(page, server);
  await page.goto(`${server.url}/admin/mail`);
  await captureConsolePage(page, 'mail-empty');

  await createClub(page, server);
  await inviteStaff(page, server, { name: LONG_NAME, email: LONG_EMAIL, clubName: 'Riverside' });
  await waitForMail(server, LONG_EMAIL, /Frontrack/);
  execFileSync('psql', [server.databaseUrl, '--command', INSERT_FAILURES]);
  await page.goto(`${server.url}/admin/mail`);
  await captureConsolePage(page, 'mail');
  await getButton(page, 'Retry approval to luis@example.com').click();
  await expect(page.getByText('Trying luis@example.com again.')).toBeVisible();

  await page.goto(`${server.url}/outbox`);
  await captureConsolePage(page, 'outbox');
  await page.getByRole('listitem').getByRole('link').click();
  await captureScreen(page, 'mail-invitation');
});
