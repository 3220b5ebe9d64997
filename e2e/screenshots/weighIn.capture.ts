import {
  launchApp,
  loadSampleData,
  pressButton,
  pressKeypadDigits,
  pressTab,
  selectOption,
  setFakeMode,
} from '../actions';
import { BROWSER_NOW, test } from '../fixtures';

import { captureScreen } from './captureScreen';

const NEXT_AFTERNOON = BROWSER_NOW + 22 * 3_600_000;

test('log weight', async ({ page }) => {
  await launchApp(page);
  await loadSampleData(page, 'One season');
  await page.clock.setSystemTime(NEXT_AFTERNOON);
  await launchApp(page);
  await pressButton(page, 'Weigh Bracken');
  await captureScreen(page, 'weigh-in-empty');
  await pressButton(page, 'Save');
  await captureScreen(page, 'weigh-in-invalid');
  await pressKeypadDigits(page, '946');
  await captureScreen(page, 'weigh-in-filled');
  await pressButton(page, /^Feed/);
  await captureScreen(page, 'weigh-in-feed');
  await pressButton(page, 'Done');
  await pressButton(page, /Note, response/);
  await selectOption(page, 'Response: Keen');
  await captureScreen(page, 'weigh-in-observations');
  await pressButton(page, 'Done');
  await setFakeMode(page, 'Database', 'writes fail');
  await pressButton(page, 'Save');
  await captureScreen(page, 'weigh-in-error');
  await setFakeMode(page, 'Database', 'working');
  await pressButton(page, 'Save and next');
  await captureScreen(page, 'weigh-in-next');
  await pressKeypadDigits(page, '312');
  await pressButton(page, 'Save');
  await captureScreen(page, 'weigh-in-large-change');
  await pressButton(page, 'Save anyway');
  await captureScreen(page, 'weigh-in-saved');
  await page.getByTestId('toast').click();
  await pressButton(page, 'Open Bracken');
  await pressButton(page, 'Add feed');
  await captureScreen(page, 'weigh-in-add-feed');
});

test('edit weight', async ({ page }) => {
  await launchApp(page);
  await loadSampleData(page, 'One season');
  await pressTab(page, 'Journal');
  await selectOption(page, 'Weight');
  await page.getByTestId('entry-row').first().click();
  await pressButton(page, 'Edit');
  await captureScreen(page, 'weigh-in-edit');
});

test('log weight in pounds and ounces', async ({ page }) => {
  await launchApp(page);
  await loadSampleData(page, 'Long text');
  await pressTab(page, 'Settings');
  await selectOption(page, 'lb + oz');
  await pressTab(page, 'Dashboard');
  await pressButton(page, /^Weigh Lady/);
  for (const key of ['1', '3', 'Pounds', '1', '5', '¾']) await pressButton(page, key);
  await captureScreen(page, 'weigh-in-long-text');
});
