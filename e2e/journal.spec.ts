import { expect, type Page } from '@playwright/test';

import {
  enterText,
  findText,
  launchApp,
  loadSampleData,
  pressButton,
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

test('scrolls through several pages of older entries', async ({ page }) => {
  await openTenYearJournal(page);
  await scrollUntilVisible(page, /20 December 2026$/, 400);
  await expect(findText(page, /20 December 2026$/)).toBeInViewport();
});

test('keeps its scroll position after an entry deep in the list is deleted', async ({ page }) => {
  await openTenYearJournal(page);
  await scrollUntilVisible(page, /28 December 2026$/, 200);
  await page.mouse.wheel(0, 200);
  await page.waitForTimeout(300);
  await page.mouse.click(200, 730);
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete');
  await expect(findText(page, /28 December 2026$/)).toBeInViewport();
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
