import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { expect, test } from '@playwright/test';

export const PYTHON = 'server/.venv/bin/python';

export interface Server {
  url: string;
  databaseUrl: string;
}

export async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

export function createDatabaseUrl() {
  const url = new URL(process.env.TEST_DATABASE_URL ?? 'postgresql://localhost/postgres');
  url.pathname = `frontrack_e2e_${randomBytes(6).toString('hex')}`;
  return url.href;
}

export function dropDatabase(databaseUrl: string) {
  execFileSync(PYTHON, ['-m', 'dev.server.drop_database'], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

export async function waitUntilHealthy(url: string) {
  await expect(async () => expect((await fetch(`${url}/health`)).ok).toBe(true)).toPass({
    intervals: [200],
    timeout: 80_000,
  });
}

export async function stopProcess(child: ChildProcess) {
  if (child.kill()) await once(child, 'exit');
}

/** Runs a dev server on a new database for the tests of the calling file. */
export function setUpDevServer({ seed = true } = {}): Server {
  const server = { url: '', databaseUrl: createDatabaseUrl() };
  let child: ChildProcess;

  test.beforeAll(async () => {
    const port = await findFreePort();
    server.url = `http://127.0.0.1:${port}`;
    child = spawn(PYTHON, ['-m', 'dev.server', seed ? '--seed' : '--no-seed'], {
      env: {
        ...process.env,
        HOST: '127.0.0.1',
        PORT: String(port),
        PUBLIC_URL: server.url,
        DATABASE_URL: server.databaseUrl,
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    await waitUntilHealthy(server.url);
  });
  test.afterAll(async () => {
    await stopProcess(child);
    dropDatabase(server.databaseUrl);
  });
  return server;
}
