import { expect, type Page } from '@playwright/test';

import {
  enterText,
  findButton,
  findText,
  launchApp,
  pickDateTime,
  pressButton,
  pressKeypadDigits,
  pressTab,
  selectOption,
} from './actions';
import { test } from './fixtures';

async function submitBird(page: Page, targetMin: string, targetMax: string) {
  await pressButton(page, 'Add Bird');
  await enterText(page, 'Name', 'Kestrel A');
  await enterText(page, 'Species', 'Common Kestrel');
  await enterText(page, 'Target minimum', targetMin);
  await enterText(page, 'Target maximum', targetMax);
  await pressButton(page, 'Save');
}

async function addBird(page: Page) {
  await submitBird(page, '190', '205');
  await expect(findButton(page, 'Edit')).toBeVisible();
  await pressButton(page, 'Back');
}

async function addWeighedBird(page: Page, digits: string) {
  await addBird(page);
  await pressButton(page, 'Weigh Kestrel A');
  await pressKeypadDigits(page, digits);
  await pressButton(page, 'Save');
}

async function selectWeightUnit(page: Page, unit: string) {
  await pressTab(page, 'Settings');
  await selectOption(page, unit);
  await pressTab(page, 'Dashboard');
}

test.beforeEach(({ page }) => launchApp(page));

test('a fresh install is empty, and Log Weight opens Add Bird', async ({ page }) => {
  await expect(findText(page, 'No birds yet')).toBeVisible();
  await pressButton(page, 'Log Weight');
  await expect(page.getByRole('heading', { name: 'Add Bird' })).toBeVisible();
});

test('a saved bird has a card on the Dashboard', async ({ page }) => {
  await addBird(page);
  await expect(findButton(page, 'Open Kestrel A')).toBeVisible();
});

test('a minimum above the maximum blocks Save', async ({ page }) => {
  await submitBird(page, '210', '200');
  await expect(findText(page, 'Must be below the maximum.')).toBeVisible();
  await expect(findText(page, 'Must be above the minimum.')).toBeVisible();
});

test('212 g is reported as +7 g over max', async ({ page }) => {
  await addWeighedBird(page, '212');
  await expect(page.getByTestId('toast')).toContainText('+7 g over max');
  await page.getByTestId('toast').click();
  await expect(findButton(page, 'Open Kestrel A')).toBeVisible();
  await expect(findText(page, '+7 g over max')).toBeVisible();
});

test('200 g is shown as 7.05 oz, and as 200 g again', async ({ page }) => {
  await addWeighedBird(page, '200');
  await selectWeightUnit(page, 'oz');
  await expect(findText(page, '7.05 oz')).toBeVisible();
  await selectWeightUnit(page, 'g');
  await expect(findText(page, '200 g')).toBeVisible();
});

test('deleting a bird removes its entries from the Journal', async ({ page }) => {
  await addWeighedBird(page, '200');
  await pressButton(page, 'Open Kestrel A');
  await pressButton(page, 'Edit');
  await pressButton(page, /Delete bird/);
  await pressButton(page, 'Delete');
  await pressTab(page, 'Journal');
  await expect(findText(page, 'No entries yet')).toBeVisible();
  await expect(page.getByLabel('Weight/feed logs: 0')).toBeVisible();
});

test('records and settings remain after a restart', async ({ page }) => {
  await addWeighedBird(page, '200');
  await selectWeightUnit(page, 'oz');
  await expect(findText(page, '7.05 oz')).toBeVisible();
  await launchApp(page);
  await expect(findText(page, '7.05 oz')).toBeVisible();
});

test.describe('Log Weight on a small phone', () => {
  test.use({ viewport: { width: 320, height: 480 } });

  test.beforeEach(async ({ page }) => {
    await addBird(page);
    await pressButton(page, 'Weigh Kestrel A');
  });

  test('Save scrolls up to the error of the weight', async ({ page }) => {
    await pressButton(page, /Note, response/);
    await pressButton(page, 'Done');
    await pressButton(page, 'Save');
    await expect(findText(page, 'Enter the weight.')).toBeInViewport();
  });

  test('Save scrolls down to the error of the time', async ({ page }) => {
    await pickDateTime(page, /Weighed at/, '2027-01-14 23:00');
    await pressKeypadDigits(page, '200');
    await pressButton(page, 'Save');
    await expect(findText(page, /in the future/)).toBeInViewport();
  });
});
