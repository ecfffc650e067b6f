import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_URL = 'http://localhost:8081';

/** Each worker runs a backend with its own connection pool. */
const MAXIMUM_WORKER_COUNT = 4;

export default defineConfig({
  timeout: 300_000,
  expect: { timeout: 20_000 },
  workers: Math.min(Math.ceil(availableParallelism() / 2), MAXIMUM_WORKER_COUNT),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  projects: [
    { name: 'flows', testDir: 'flows' },
    {
      name: 'screens',
      testDir: 'screens',
      use: {
        deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
  ],
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: {
    command: 'npm run start --workspace dev/preview',
    cwd: '..',
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 300_000,
  },
});
