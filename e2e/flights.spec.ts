import { expect, type Page } from '@playwright/test';

import {
  enterText,
  findButton,
  findText,
  launchApp,
  loadSampleData,
  pressButton,
  pressSwitch,
  pressTab,
} from './actions';
import { test } from './fixtures';
import { advanceClock, startFlight } from './flightActions';

async function launchWithBirds(page: Page, modes?: Record<string, string>) {
  await launchApp(page, modes);
  await loadSampleData(page, 'One season');
}

async function saveAndOpenJournal(page: Page) {
  await pressButton(page, 'Save flight');
  await pressButton(page, 'Done');
  await pressTab(page, 'Journal');
}

test('a recorded walk of 500 m reaches the journal without its paused time', async ({ page }) => {
  await launchWithBirds(page);
  await startFlight(page);
  await advanceClock(page, 200);
  await pressButton(page, 'Pause');
  await expect(findText(page, 'Paused')).toBeVisible();
  await advanceClock(page, 180);
  await pressButton(page, 'Resume');
  await expect(findText(page, 'Recording')).toBeVisible();
  await advanceClock(page, 190);
  await pressButton(page, 'Stop');
  await saveAndOpenJournal(page);
  // The clock also runs between the steps, so the walk is some seconds longer.
  await expect(page.getByTestId('entry-row').first()).toContainText(/0\.(4[7-9]|5[0-5])\skm · 7\smin/);
});

test('with location denied, only manual entry is offered, and it saves', async ({ page }) => {
  await launchWithBirds(page, { Location: 'denied' });
  await pressButton(page, 'Log Flight');
  await expect(findText(page, 'Location is not allowed')).toBeVisible();
  await expect(findButton(page, 'Start')).toBeHidden();
  await pressButton(page, 'Enter by hand');
  await enterText(page, 'Duration', '25');
  await enterText(page, 'Distance', '1,25');
  await saveAndOpenJournal(page);
  await expect(page.getByTestId('entry-row').first()).toContainText('1.25 km · 25 min');
});

test('offline, the weather fields stay empty and editable, and the flight saves', async ({ page }) => {
  await launchWithBirds(page, { Network: 'offline' });
  await pressTab(page, 'Settings');
  await pressSwitch(page, /Auto-fill weather/);
  await pressTab(page, 'Dashboard');
  await startFlight(page);
  await advanceClock(page, 30);
  await pressButton(page, 'Stop');
  await expect(findText(page, /could not be fetched/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Temperature' })).toHaveValue('');
  await enterText(page, 'Temperature', '4');
  await saveAndOpenJournal(page);
  await page.getByTestId('entry-row').first().click();
  await expect(findText(page, '4 °C')).toBeVisible();
});

test('a flight survives a reload while recording', async ({ page }) => {
  await launchWithBirds(page);
  await startFlight(page);
  await advanceClock(page, 120);
  await expect(findText(page, /^0\.1[5-7] km$/)).toBeVisible();
  await page.reload();
  await pressButton(page, 'Review and save');
  await saveAndOpenJournal(page);
  await expect(page.getByTestId('entry-row').first()).toContainText(/0\.1[4-8]\skm · 2\smin/);
});
