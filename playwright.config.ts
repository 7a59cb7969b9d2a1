import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

const previewPort = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 10_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 240_000 },
    { name: 'benchmark', testDir: 'benchmarks/app', timeout: 900_000 },
  ],
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Chicago',
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `serve dev/preview/dist --no-clipboard --no-compression --listen tcp://127.0.0.1:${previewPort}`,
    env: { NO_UPDATE_CHECK: '1' },
    port: previewPort,
  },
});
