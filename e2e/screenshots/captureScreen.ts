import path from 'node:path';

import { type Page, test } from '@playwright/test';

import { emulateFontScale } from '../emulatePhone';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const ANIMATION_MS = 450;

async function applyFontScale(page: Page): Promise<void> {
  const { fontScale } = test.info().project.metadata;
  if (fontScale === undefined) return;
  await emulateFontScale(page, fontScale);
  // Lets lists and charts measure themselves again.
  await page.waitForTimeout(ANIMATION_MS);
}

/** Writes screenshots/<project>/<name>.png. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_MS);
  await applyFontScale(page);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`),
    style: '[aria-label="Dev menu"] { visibility: hidden }',
  });
}

/** Scrolls every vertical list to its end, and then captures. */
export async function captureScreenEnd(page: Page, name: string): Promise<void> {
  await applyFontScale(page);
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  });
  await captureScreen(page, name);
}
