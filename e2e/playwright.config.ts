import { defineConfig } from '@playwright/test';

import { findChromium } from './support/findChromium';

export default defineConfig({
  globalSetup: ['../integration/support/bundleRelay.ts', './support/servePreview.ts'],
  // Playwright empties this directory at start-up, so concurrent runs must not share it.
  outputDir: `test-results/${(process.env.E2E_RUN_ID ??= String(process.pid))}`,
  fullyParallel: true,
  workers: 2,
  retries: 0,
  // Each failure waits for a timeout, so a broken preview would otherwise take an hour to report.
  maxFailures: 5,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: {
      executablePath: findChromium(),
      args: [
        // Without a GPU, emulating one costs more than software compositing.
        '--disable-gpu',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--autoplay-policy=no-user-gesture-required',
      ],
    },
    actionTimeout: 20_000,
    // Animations cost CPU on every frame. A test that covers them passes 'no-preference'.
    reducedMotion: 'reduce',
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
});
