import type { Page } from '@playwright/test';

import { getButton, PASSWORD } from './app';
import type { Server } from './server';

/** Adds the dev server's spare fake controller, and leaves `consolePage` on its doors. */
export async function addSpareController(
  consolePage: Page,
  server: Server,
  clubName: string,
  name = 'Lobby controller',
) {
  const urls = await (await fetch(`${server.url}/fake-controllers/`)).json();
  await consolePage.goto(`${server.url}/admin/doors/controllers/new`);
  await consolePage.getByLabel('Name', { exact: true }).fill(name);
  await consolePage.getByLabel('Club', { exact: true }).selectOption(clubName);
  await consolePage.getByLabel('Address').fill(urls.spare);
  await consolePage.getByLabel('Username').fill('spare');
  await consolePage.getByLabel('Password').fill(PASSWORD);
  await getButton(consolePage, 'Save and connect').click();
}
