import { enterText, launchApp, loadSampleData, pressButton, selectOption } from '../actions';
import { test } from '../fixtures';

import { captureScreen, captureScreenEnd } from './captureScreen';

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
