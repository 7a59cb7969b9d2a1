import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';

import { type Page, test } from '@playwright/test';

import {
  createDatabaseUrl,
  dropDatabase,
  findFreePort,
  PYTHON,
  type Server,
  stopProcess,
  waitUntilHealthy,
} from './server';

const FRONTRACK = 'server/.venv/bin/frontrack';
const REDIS_URL = process.env.TEST_REDIS_URL ?? 'redis://localhost:6379/0';

/** Runs `frontrack serve` and `frontrack worker` on an empty database for the calling file. */
export function setUpProductionServer(): Server {
  const server = { url: '', databaseUrl: createDatabaseUrl() };
  const redisKeyPrefix = `frontrack-e2e-${randomBytes(6).toString('hex')}:`;
  let children: ChildProcess[] = [];

  test.beforeAll(async () => {
    const port = await findFreePort();
    server.url = `http://127.0.0.1:${port}`;
    const env = {
      ...process.env,
      DATABASE_URL: server.databaseUrl,
      SECRET_KEY: randomBytes(32).toString('hex'),
      PUBLIC_URL: server.url,
      HOST: '127.0.0.1',
      PORT: String(port),
      REDIS_URL,
      REDIS_KEY_PREFIX: redisKeyPrefix,
      SMTP_HOST: '',
    };
    execFileSync(PYTHON, ['-m', 'dev.server.create_database'], { env });
    execFileSync(FRONTRACK, ['migrate'], { env });
    children = ['serve', 'worker'].map((command) =>
      spawn(FRONTRACK, [command], { env, stdio: ['ignore', 'ignore', 'inherit'] }),
    );
    await waitUntilHealthy(server.url);
  });
  test.afterAll(async () => {
    await Promise.all(children.map(stopProcess));
    dropDatabase(server.databaseUrl);
    execFileSync(PYTHON, ['-m', 'dev.server.redis_keys', REDIS_URL, redisKeyPrefix]);
  });
  return server;
}

/** A phone has no same-origin policy, so the production server sends no CORS headers. */
export async function allowCrossOriginRequests(page: Page, server: Server) {
  await page.route(`${server.url}/**`, async (route) => {
    const response = await route.fetch();
    const headers = { ...response.headers(), 'access-control-allow-origin': '*' };
    await route.fulfill({ response, headers });
  });
}
