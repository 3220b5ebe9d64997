import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory: string) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executablePath === undefined)
    throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  return executablePath;
}

const port = Number(process.env.PREVIEW_PORT ?? 8090);

export const browserOptions = {
  baseURL: `http://127.0.0.1:${port}`,
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  actionTimeout: 20_000,
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
    ],
  },
} satisfies PlaywrightTestConfig['use'];

/** Serves the output of `npm run build:preview`. */
export const previewServer = {
  command: `npx sirv dev/dist --host 127.0.0.1 --port ${port} --quiet --dev`,
  cwd: path.resolve(__dirname, '..'),
  url: browserOptions.baseURL,
} satisfies PlaywrightTestConfig['webServer'];
