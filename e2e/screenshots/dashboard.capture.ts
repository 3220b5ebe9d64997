import { launchApp, loadSampleData, pressButton, pressTab } from '../actions';
import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

test('dashboard', async ({ page }) => {
  await launchApp(page);
  await captureScreen(page, 'dashboard-empty');
  await loadSampleData(page, 'One season');
  await captureScreen(page, 'dashboard-filled');
  await pressButton(page, 'Open Bracken');
  await captureScreen(page, 'bird-detail');
  await pressButton(page, 'Back');
  await pressTab(page, 'Settings');
  await captureScreen(page, 'settings');
});
