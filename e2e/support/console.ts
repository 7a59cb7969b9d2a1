import { expect, type Page } from '@playwright/test';

import { getEmail, PASSWORD } from './app';
import type { Server } from './server';

export async function signInToConsole(
  page: Page,
  server: Server,
  email = getEmail('admin'),
  password = PASSWORD,
) {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto(`${server.url}/admin`);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page).toHaveURL(/\/admin\/staff/);
}
