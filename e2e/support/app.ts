import { expect, type Page } from '@playwright/test';

import logins from '../../dev/logins.json';
import type { Server } from './server';

export const PASSWORD = logins.password;

export function getEmail(login: keyof typeof logins.logins) {
  return `${login}@example.com`;
}

export async function openApp(page: Page, server: Server) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await page.goto(`/?api=${server.url}`);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Ignores the screens that navigation keeps mounted below the current one. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export async function submitSignIn(page: Page, email: string, password = PASSWORD) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await getButton(page, 'Sign in').click();
}

/** Opens the app and signs in up to Home. A login with several clubs needs `clubName`. */
export async function signIn(
  page: Page,
  server: Server,
  login: keyof typeof logins.logins,
  clubName?: string,
) {
  await openApp(page, server);
  await submitSignIn(page, getEmail(login));
  if (clubName) await getButton(page, new RegExp(clubName)).click();
  await expect(getButton(page, 'Settings')).toBeVisible();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Returns a function that calls the API directly as `login`. */
export async function createApiClient(server: Server, login: keyof typeof logins.logins) {
  const headers = new Headers({ 'Content-Type': 'application/json' });
  const sendRequest = (method: string, path: string, body?: object) =>
    fetch(server.url + path, { method, headers, body: JSON.stringify(body) });
  const response = await sendRequest('POST', '/auth/sign-in', {
    email: getEmail(login),
    password: PASSWORD,
  });
  headers.set('Authorization', `Bearer ${(await response.json()).token}`);
  return sendRequest;
}
