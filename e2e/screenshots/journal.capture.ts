import type { Page } from '@playwright/test';

import {
  enterText,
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

import { captureScreen, captureScreenEnd } from './captureScreen';

async function openFirstEntry(page: Page, chipName: string) {
  await selectOption(page, chipName);
  await page.waitForTimeout(300);
  await page.getByTestId('entry-row').filter({ visible: true }).first().click();
}

test('journal', async ({ page }) => {
  await launchApp(page);
  await pressTab(page, 'Journal');
  await captureScreen(page, 'journal-empty');
  await loadSampleData(page, 'Ten years');
  await captureScreen(page, 'journal-filled');
  await pressButton(page, /^Bird filter/);
  await captureScreen(page, 'journal-bird-filter');
  await pressButton(page, 'Close');
  await pressButton(page, 'Calendar');
  await pressButton(page, /choose another month/);
  await selectOption(page, 'Year: 2019');
  await captureScreen(page, 'journal-month-picker');
  await selectOption(page, /^Month: Sep/);
  await captureScreen(page, 'journal-calendar');
  await pressButton(page, /12 September 2019: /);
  await captureScreen(page, 'journal-jump');
  await enterText(page, 'Search the journal', 'hedge');
  await captureScreen(page, 'journal-search');
  await enterText(page, 'Search the journal', 'frounce');
  await findText(page, 'No matches').waitFor();
  await captureScreen(page, 'journal-search-empty');
  await setFakeMode(page, 'Database', 'reads fail');
  await pressButton(page, 'Clear search');
  await findText(page, 'Could not load this').waitFor();
  await captureScreen(page, 'journal-error');
});

for (const [sampleSetName, suffix] of [
  ['One season', 'filled'],
  ['Long text', 'long'],
] as const) {
  test(`journal entries, ${suffix}`, async ({ page }) => {
    await launchApp(page);
    await loadSampleData(page, sampleSetName);
    await pressButton(page, /^Open (Bracken|Lady)/);
    await selectOption(page, 'Medical card');
    await captureScreen(page, `journal-medical-card-${suffix}`);
    await pressButton(page, 'Back');
    await pressTab(page, 'Journal');
    await pressButton(page, /^Bird filter/);
    await selectOption(page, /^(Bracken|Lady)/);
    await captureScreen(page, `journal-one-bird-${suffix}`);
    await openFirstEntry(page, 'Weight');
    await captureScreen(page, `journal-weight-detail-${suffix}`);
    await pressButton(page, 'Back');
    await openFirstEntry(page, 'Health');
    await captureScreen(page, `journal-health-detail-${suffix}`);
    await pressButton(page, 'Edit');
    await captureScreenEnd(page, `journal-health-edit-${suffix}`);
  });
}

test('journal for a new bird', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, 'Add Bird');
  await enterText(page, 'Name', 'Wisp');
  await enterText(page, 'Species', 'Merlin');
  await pressButton(page, 'Save');
  await selectOption(page, 'Medical card');
  await captureScreen(page, 'journal-medical-card-empty');
  await pressButton(page, 'Back');
  await pressTab(page, 'Journal');
  await pressButton(page, 'Calendar');
  await captureScreen(page, 'journal-calendar-empty');
});

test('journal entry deletion and read failure', async ({ page }) => {
  await launchApp(page);
  await loadSampleData(page, 'One season');
  await pressTab(page, 'Journal');
  await openFirstEntry(page, 'Weight');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'journal-delete-dialog');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await setFakeMode(page, 'Database', 'reads fail');
  await openFirstEntry(page, 'Weight');
  await captureScreen(page, 'journal-detail-error');
});

test('journal health note form', async ({ page }) => {
  await launchApp(page);
  await loadSampleData(page, 'One season');
  await pressButton(page, 'Health Note');
  await pressButton(page, 'Save');
  await captureScreen(page, 'journal-health-form-invalid');
  await selectOption(page, '4');
  await setFakeMode(page, 'Database', 'writes fail');
  await pressButton(page, 'Save');
  await captureScreen(page, 'journal-health-form-error');
});

test('journal reminders', async ({ page }) => {
  await launchApp(page, { Notifications: 'denied' });
  await pressTab(page, 'Settings');
  await pressSwitch(page, 'Weight check');
  await captureScreen(page, 'journal-reminders-denied');
  await setFakeMode(page, 'Notifications', 'scheduling fails');
  await pressSwitch(page, 'Weight check');
  await captureScreen(page, 'journal-reminders-error');
  await page.getByTestId('toast').click();
  await setFakeMode(page, 'Notifications', 'granted');
  await pressSwitch(page, 'Weight check');
  await captureScreen(page, 'journal-reminders-on');
});
