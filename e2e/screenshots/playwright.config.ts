import { defineConfig } from '@playwright/test';

import e2eConfig from '../playwright.config';

export default defineConfig(e2eConfig, {
  globalSetup: '../support/servePreview.ts',
  testMatch: '*.capture.ts',
  // One test walks through many states.
  timeout: 300_000,
  use: { deviceScaleFactor: 2, reducedMotion: 'no-preference' },
});
