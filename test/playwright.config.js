import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './support/chromium.js';

// Without a GPU, drawing costs CPU time for each device pixel.
const DEVICE_SCALE_FACTOR = 0.5;

const SPEED_ARGS = [
  // Each map's frame, each desktop window and each browser service would otherwise start a process.
  '--disable-site-isolation-trials',
  '--process-per-site',
  '--in-process-gpu',
  '--enable-features=NetworkServiceInProcess2',
  `--force-device-scale-factor=${DEVICE_SCALE_FACTOR}`,
  // A page lives for seconds, in which optimizing compilers use more CPU time than they save.
  '--js-flags=--max-opt=1 --no-wasm-tier-up --no-wasm-dynamic-tiering --no-flush-bytecode --min-semi-space-size=32 --single-threaded-gc',
];

const port = process.env.E2E_PORT ?? 0;
// The headless shell, where it is installed, needs less CPU time than the whole browser.
const launchOptions = getChromiumLaunchOptions(['chromium-headless-shell']);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  // Node runs the tests as they are; Playwright would pass every imported module through Babel.
  build: { external: ['**/*'] },
  globalSetup: './e2e/globalSetup.js',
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
    deviceScaleFactor: DEVICE_SCALE_FACTOR,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { ...launchOptions, args: [...launchOptions.args, ...SPEED_ARGS] },
  },
  webServer: {
    command: `node ../dev/start.js --production --without-desktop --port ${port}`,
    // Playwright stores the named group in the environment of its workers.
    wait: { stdout: /Lapwing is running at (?<lapwing_url>\S+:\d+)/ },
    timeout: 180_000,
  },
});
