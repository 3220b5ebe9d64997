import type { Page } from '@playwright/test';

import { MARK_PATH } from '../../src/theme/mark';
import {
  enterText,
  launchApp,
  loadSampleData,
  pickFile,
  pressButton,
  selectOption,
  setFakeMode,
} from '../actions';
import { test } from '../fixtures';

import { captureScreen, captureScreenEnd } from './captureScreen';

/** Returns a PNG of the mark's silhouette against a dusk sky. */
async function drawPhoto(page: Page): Promise<Buffer> {
  const photoPage = await page.context().newPage();
  await photoPage.setContent(
    `<svg viewBox="-20 -20 140 140" style="background: linear-gradient(steelblue, peachpuff)">
       <path d="${MARK_PATH}" transform="rotate(-20 50 50)" />
     </svg>`,
  );
  const buffer = await photoPage.locator('svg').screenshot();
  await photoPage.close();
  return buffer;
}

test('bird with a photo', async ({ page }) => {
  const buffer = await drawPhoto(page);
  await launchApp(page);
  await pressButton(page, 'Add Bird');
  await pickFile(page, 'Gallery', { name: 'photo.png', buffer });
  await enterText(page, 'Name', 'Bracken');
  await enterText(page, 'Species', "Harris's Hawk");
  await captureScreen(page, 'bird-form-photo');
  await setFakeMode(page, 'Database', 'writes fail');
  await pressButton(page, 'Save');
  await captureScreen(page, 'bird-form-error');
  await setFakeMode(page, 'Database', 'working');
  await pressButton(page, 'Save');
  await captureScreen(page, 'bird-detail-new');
  await pressButton(page, 'View photo');
  await captureScreen(page, 'bird-photo');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await captureScreen(page, 'dashboard-new-bird');
});

test('new bird', async ({ page }) => {
  await launchApp(page, { 'Camera and gallery': 'denied' });
  await pressButton(page, 'Add Bird');
  await captureScreen(page, 'bird-form-empty');
  await enterText(page, 'Target minimum', '210');
  await enterText(page, 'Target maximum', '200');
  await pressButton(page, 'Save');
  await captureScreen(page, 'bird-form-invalid');
  await pressButton(page, 'Camera');
  await captureScreen(page, 'bird-form-denied');
});

test('editing and archiving', async ({ page }) => {
  await launchApp(page);
  await loadSampleData(page, 'Long text');
  await pressButton(page, /^Open Lady/);
  await captureScreen(page, 'bird-detail-long-text');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'bird-form-long-text');
  await captureScreenEnd(page, 'bird-form-end');
  await pressButton(page, /Delete bird/);
  await captureScreen(page, 'bird-delete');
  await pressButton(page, 'Archive instead');
  await selectOption(page, 'Reason: Retired');
  await captureScreen(page, 'bird-archive');
  await pressButton(page, 'Archive');
  await captureScreen(page, 'bird-archived');
  await pressButton(page, 'Back');
  await pressButton(page, 'Archived birds (1)');
  await captureScreen(page, 'bird-archived-list');
});
