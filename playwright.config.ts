import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/find-chromium';

const PORT = process.env.PREVIEW_PORT ?? '4173';
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PORT}`,
    url: baseURL,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts' },
    { name: 'bench', testDir: 'bench', testMatch: 'benchmark.ts', timeout: 0 },
  ],
});
