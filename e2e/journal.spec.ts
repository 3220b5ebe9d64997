import { expect, type Page } from '@playwright/test';

import {
  enterText,
  findText,
  launchApp,
  loadSampleData,
  pressButton,
  pressKeypadDigits,
  pressTab,
  selectOption,
} from './actions';
import { test } from './fixtures';

const findRows = (page: Page) => page.getByTestId('entry-row').filter({ visible: true });

async function openTenYearJournal(page: Page) {
  await launchApp(page);
  await loadSampleData(page, 'Ten years');
  await pressTab(page, 'Journal');
}

async function jumpToSeptember2019(page: Page) {
  await pressButton(page, 'Calendar');
  await pressButton(page, /choose another month/);
  await selectOption(page, 'Year: 2019');
  await selectOption(page, /^Month: Sep/);
  await pressButton(page, /12 September 2019: .*Weight/);
}

/** Scrolls the list by `deltaY` at a time until `text` is in the viewport. */
async function scrollUntilVisible(page: Page, text: RegExp, deltaY: number) {
  await page.getByTestId('journal-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(findText(page, text)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

async function addBird(page: Page) {
  await pressButton(page, 'Add Bird');
  await enterText(page, 'Name', 'Kestrel A');
  await enterText(page, 'Species', 'Common Kestrel');
  await pressButton(page, 'Save');
}

/** Each of these starts and ends on Bird Detail. */
async function logFlight(page: Page) {
  await pressButton(page, 'Log flight');
  await pressButton(page, 'Enter by hand');
  await enterText(page, 'Duration', '20');
  await pressButton(page, 'Save flight');
  await pressButton(page, 'Done');
}

async function logWeight(page: Page, digits: string) {
  await pressButton(page, 'Log weight');
  await pressKeypadDigits(page, digits);
  await pressButton(page, 'Save');
}

async function writeHealthNote(page: Page) {
  await pressButton(page, 'Add health note');
  await selectOption(page, '4');
  await selectOption(page, 'Plumage: Imping needed');
  await pressButton(page, 'Save');
}

test('counts 2 flights, 3 weights and 1 health note, and the Health chip shows one entry', async ({
  page,
}) => {
  await launchApp(page);
  await addBird(page);
  await logFlight(page);
  await logFlight(page);
  for (const digits of ['200', '201', '202']) await logWeight(page, digits);
  await writeHealthNote(page);
  await page.getByTestId('toast').click();
  await pressButton(page, 'Back');
  await pressTab(page, 'Journal');

  for (const tileLabel of ['Flights: 2', 'Weight/feed logs: 3', 'Health events: 1']) {
    await expect(page.getByLabel(tileLabel, { exact: true })).toBeVisible();
  }
  await selectOption(page, 'Health');
  await expect(findRows(page)).toHaveText([/Imping needed/]);
});

test('scrolls back to a missing wellness rating', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await launchApp(page);
  await addBird(page);
  await pressButton(page, 'Add health note');
  await enterText(page, 'Notes', 'Sneezing');
  await pressButton(page, 'Save');
  await expect(findText(page, 'Choose a rating.')).toBeInViewport();
});

test('scrolls through several pages of older entries', async ({ page }) => {
  await openTenYearJournal(page);
  await scrollUntilVisible(page, /20 December 2026$/, 400);
  await expect(findText(page, /20 December 2026$/)).toBeInViewport();
});

test('keeps its scroll position after an entry deep in the list is deleted', async ({ page }) => {
  await openTenYearJournal(page);
  await scrollUntilVisible(page, /28 December 2026$/, 200);
  const dayHeading = findText(page, /28 December 2026$/);
  await dayHeading.locator('..').getByTestId('entry-row').click();
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete');
  await expect(findText(page, 'Edit')).toBeHidden();
  await expect(dayHeading).toBeInViewport();
});

test('jumps to a day years ago', async ({ page }) => {
  await openTenYearJournal(page);
  await jumpToSeptember2019(page);
  await expect(findText(page, /12 September 2019$/)).toBeInViewport();
});

test('keeps its scroll position when newer entries are added above a day', async ({ page }) => {
  await openTenYearJournal(page);
  await jumpToSeptember2019(page);
  await pressButton(page, 'Show newer entries');
  await expect(findText(page, /13 September 2019$/)).toBeVisible();
  await expect(findText(page, /12 September 2019$/)).toBeInViewport();
});

test('searches food in any case', async ({ page }) => {
  await openTenYearJournal(page);
  await enterText(page, 'Search the journal', 'PIGEON');
  await expect(findRows(page).filter({ hasNotText: 'Pigeon' })).toHaveCount(0);
  await expect(findRows(page).first()).toContainText('Pigeon');
});
