import { defineConfig } from '@playwright/test';

import { browserOptions, previewServer } from '../browserOptions';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

export default defineConfig({
  testMatch: '*.capture.ts',
  outputDir: '../../test-results',
  timeout: 240_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...browserOptions, deviceScaleFactor: 2 },
  webServer: previewServer,
  projects: [
    ...(['dark', 'light'] as const).flatMap((colorScheme) =>
      VIEWPORTS.map((viewport) => ({
        name: `${colorScheme}-${viewport.width}`,
        use: { colorScheme, viewport },
      })),
    ),
    { name: 'large-text-390', use: { colorScheme: 'light' }, metadata: { fontScale: 2 } },
  ],
});
