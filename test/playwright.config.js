import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './support/chromium.js';

const port = process.env.E2E_PORT ?? 0;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'dot',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: process.env.LAPWING_URL,
    // Fits the 390 × 844 phone frame and the control panel.
    viewport: { width: 800, height: 884 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: `node ../dev/start.js --production --without-desktop --port ${port}`,
    // Playwright stores the named group in the environment of its workers.
    wait: { stdout: /Lapwing is running at (?<lapwing_url>\S+:\d+)/ },
    timeout: 180_000,
  },
});
