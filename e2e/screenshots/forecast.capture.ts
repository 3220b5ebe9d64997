import type { Page } from '@playwright/test';

import {
  enterText,
  findText,
  launchApp,
  loadSampleData,
  pickDateTime,
  pressButton,
  pressKeypadDigits,
  pressTab,
  selectOption,
  setFakeMode,
} from '../actions';
import { test } from '../fixtures';

import { captureScreen, captureScreenEnd } from './captureScreen';

async function captureForecastCard(page: Page, name: string): Promise<void> {
  await findText(page, 'Forecast and feed plan').evaluate((heading) =>
    heading.parentElement?.scrollIntoView(),
  );
  await captureScreen(page, name);
}

async function logWeight(page: Page, digits: string): Promise<void> {
  await pressButton(page, 'Log weight');
  await pressKeypadDigits(page, digits);
  await pressButton(page, 'Save');
  await page.getByTestId('toast').click();
}

test('forecast for one season', async ({ page }) => {
  await launchApp(page);
  await loadSampleData(page, 'One season');
  await pressButton(page, 'Open Bracken');
  await captureScreen(page, 'forecast-chart');
  await selectOption(page, 'All');
  await page.getByRole('img', { name: /^Weight chart/ }).click();
  await captureScreen(page, 'forecast-chart-readout');
  await captureForecastCard(page, 'forecast-plan-within-error');
  await pickDateTime(page, /Forecast time/, '2027-01-15 20:00');
  await pickDateTime(page, /Forecast time/, '2027-01-20 20:00');
  await captureForecastCard(page, 'forecast-plan-time-error');
  await pressButton(page, 'See working');
  await captureScreen(page, 'forecast-working');
  await captureScreenEnd(page, 'forecast-working-end');
  await pressButton(page, 'Close');
  await captureScreenEnd(page, 'forecast-flying-weight');
  await logWeight(page, '945');
  await captureForecastCard(page, 'forecast-plan');
  await pressButton(page, 'Add feed');
  await captureScreen(page, 'forecast-offer');
});

test('forecast safety limits', async ({ page }) => {
  await launchApp(page);
  await loadSampleData(page, 'One season');
  await pressButton(page, 'Open Pip');
  await captureForecastCard(page, 'forecast-plan-limited');
  await logWeight(page, '180');
  await captureForecastCard(page, 'forecast-plan-full-ration');
  await pressButton(page, 'Back');
  await captureScreenEnd(page, 'forecast-weight-loss-notice');
});

test('forecast for a new bird', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, 'Add Bird');
  await enterText(page, 'Name', 'Wisp');
  await enterText(page, 'Species', 'Merlin');
  await pressButton(page, 'Save');
  await findText(page, 'No weights yet').waitFor();
  await captureScreen(page, 'forecast-empty');
  await logWeight(page, '165');
  await captureScreen(page, 'forecast-one-weight');
  await captureScreenEnd(page, 'forecast-one-weight-end');
  await setFakeMode(page, 'Database', 'reads fail');
  await selectOption(page, '3M');
  await captureScreen(page, 'forecast-error');
});

test('forecast in pounds and ounces with long text', async ({ page }) => {
  await launchApp(page);
  await loadSampleData(page, 'Long text');
  await pressTab(page, 'Settings');
  await selectOption(page, 'lb + oz');
  await pressTab(page, 'Dashboard');
  await pressButton(page, /^Open Lady/);
  await page.getByRole('radiogroup', { name: 'Chart range' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'forecast-long-chart');
  await captureForecastCard(page, 'forecast-long-plan');
  await captureScreenEnd(page, 'forecast-long-flying-weight');
});

test('forecast chart for ten years', async ({ page }) => {
  await launchApp(page);
  await loadSampleData(page, 'Ten years');
  await pressButton(page, 'Open Bracken');
  await selectOption(page, 'All');
  await captureScreen(page, 'forecast-chart-ten-years');
});
