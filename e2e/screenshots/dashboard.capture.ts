import { launchApp, loadSampleData, pressButton, pressTab, selectOption, setFakeMode } from '../actions';
import { test } from '../fixtures';

import { captureScreen, captureScreenEnd } from './captureScreen';

test('dashboard and settings', async ({ page }) => {
  await launchApp(page);
  await captureScreen(page, 'dashboard-empty');
  await loadSampleData(page, 'One season');
  await captureScreen(page, 'dashboard-backup-prompt');
  await pressButton(page, 'Dismiss');
  await captureScreen(page, 'dashboard-filled');
  await pressTab(page, 'Settings');
  await captureScreen(page, 'settings');
  await selectOption(page, 'lb + oz');
  await page.getByRole('radio', { name: 'Dark' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-display');
  await captureScreenEnd(page, 'settings-end');
  await loadSampleData(page, 'Long text');
  await pressTab(page, 'Dashboard');
  await captureScreen(page, 'dashboard-long-text');
  await setFakeMode(page, 'Database', 'reads fail');
  await pressTab(page, 'Settings');
  await selectOption(page, 'g');
  await captureScreen(page, 'settings-error');
  await page.getByTestId('toast').click();
  await pressTab(page, 'Dashboard');
  await captureScreen(page, 'dashboard-error');
});

test('startup error', async ({ page }) => {
  await page.goto('/?Database=reads fail');
  await page.getByText('Could not open your records').waitFor();
  await captureScreen(page, 'dashboard-startup-error');
});
