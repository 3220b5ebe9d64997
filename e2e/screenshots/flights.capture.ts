import { expect } from '@playwright/test';

import {
  enterText,
  findButton,
  findText,
  launchApp,
  loadSampleData,
  pressButton,
  pressSwitch,
  pressTab,
  selectOption,
  setFakeMode,
} from '../actions';
import { test } from '../fixtures';
import { advanceClock, startFlight } from '../flightActions';

import { captureScreen, captureScreenEnd } from './captureScreen';

test('recorded flight', async ({ page }) => {
  await launchApp(page, { 'Simulated walk': 'driving' });
  await loadSampleData(page, 'One season');
  await pressTab(page, 'Settings');
  await pressSwitch(page, /Auto-fill weather/);
  await findText(page, /Sends one position/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'flights-settings');
  await pressTab(page, 'Dashboard');
  await pressButton(page, 'Log Flight');
  await selectOption(page, 'Bracken');
  await captureScreen(page, 'flights-setup');
  await pressButton(page, 'Start');
  await expect(findButton(page, 'Pause')).toBeVisible();
  await advanceClock(page, 150);
  await captureScreen(page, 'flights-recording');
  await pressButton(page, 'Back');
  await captureScreen(page, 'flights-bar');
  await pressButton(page, /Return to the flight/);
  await pressButton(page, 'Pause');
  await expect(findButton(page, 'Resume')).toBeVisible();
  await captureScreen(page, 'flights-paused');
  await page.reload();
  await expect(findButton(page, 'Later')).toBeVisible();
  await captureScreen(page, 'flights-recovery');
  await pressButton(page, 'Review and save');
  await pressButton(page, 'Rabbit');
  await selectOption(page, 'Kill');
  await captureScreen(page, 'flights-review');
  await captureScreenEnd(page, 'flights-review-end');
  await pressButton(page, 'Save flight');
  await captureScreen(page, 'flights-summary');
  await pressButton(page, 'Done');
  await pressButton(page, 'Open Bracken');
  await selectOption(page, 'Flights');
  await captureScreen(page, 'flights-tab');
  await findText(page, /^Head count$/i).scrollIntoViewIfNeeded();
  await captureScreen(page, 'flights-tab-totals');
  await captureScreenEnd(page, 'flights-tab-end');
  await page.getByTestId('entry-row').nth(1).click();
  await captureScreen(page, 'flights-detail');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'flights-edit');
});

test('flight problems with long text', async ({ page }) => {
  await launchApp(page, { Location: 'denied', 'Simulated walk': 'no signal' });
  await loadSampleData(page, 'Long text');
  await pressButton(page, 'Log Flight');
  await selectOption(page, /^Lady/);
  await captureScreen(page, 'flights-denied');
  await pressButton(page, 'Enter by hand');
  await pressButton(page, 'Save flight');
  await captureScreen(page, 'flights-manual-error');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await setFakeMode(page, 'Location', 'approximate');
  await pressButton(page, 'Log Flight');
  await captureScreen(page, 'flights-approximate');
  await pressButton(page, 'Back');
  await setFakeMode(page, 'Location', 'precise');
  await startFlight(page);
  await page.clock.fastForward('01:12:00');
  await captureScreen(page, 'flights-no-signal');
  await pressButton(page, 'Stop');
  await captureScreen(page, 'flights-review-no-route');
  await pressButton(page, 'Save flight');
  await captureScreen(page, 'flights-summary-no-route');
  await pressButton(page, 'Done');
  await pressTab(page, 'Journal');
  await page.getByTestId('entry-row').first().click();
  await captureScreen(page, 'flights-detail-no-route');
  await pressButton(page, 'Back');
  await pressTab(page, 'Dashboard');
  await pressButton(page, /^Open Lady/);
  await selectOption(page, 'Flights');
  await captureScreen(page, 'flights-tab-long');
  await page.getByTestId('entry-row').filter({ visible: true }).nth(1).click();
  await captureScreenEnd(page, 'flights-detail-long');
  await pressButton(page, 'Back');
  await setFakeMode(page, 'Database', 'reads fail');
  await selectOption(page, 'All time');
  await captureScreenEnd(page, 'flights-tab-error');
});

test('first flight of a new bird', async ({ page }) => {
  await launchApp(page, { Location: 'services off' });
  await pressButton(page, 'Add Bird');
  await enterText(page, 'Name', 'Pip');
  await enterText(page, 'Species', 'Common Kestrel');
  await pressButton(page, /^Save/);
  await selectOption(page, 'Flights');
  await captureScreen(page, 'flights-tab-empty');
  await pressButton(page, 'Log flight');
  await captureScreen(page, 'flights-services-off');
  await pressButton(page, 'Open settings');
  await pressButton(page, 'Start');
  await expect(findButton(page, 'Pause')).toBeVisible();
  await setFakeMode(page, 'Database', 'writes fail');
  await advanceClock(page, 40);
  await captureScreen(page, 'flights-write-error');
  await setFakeMode(page, 'Database', 'working');
  await pressButton(page, 'Stop');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'flights-discard');
  await pressButton(page, 'Cancel');
  await setFakeMode(page, 'Database', 'writes fail');
  await pressButton(page, 'Save flight');
  await captureScreen(page, 'flights-review-error');
});
