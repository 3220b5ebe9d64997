import { defineConfig } from '@playwright/test';

import { browserOptions, previewServer } from './e2e/browserOptions';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: browserOptions,
  webServer: previewServer,
});
