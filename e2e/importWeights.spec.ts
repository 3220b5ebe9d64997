import { expect, type Page } from '@playwright/test';

import { createWorkbookBytes } from '../test/workbook';

import { enterText, findText, launchApp, pickFile, pressButton, pressTab, selectOption } from './actions';
import { test } from './fixtures';

const AMBIGUOUS_CSV = Buffer.from(
  'date,bird,weight\n03/04/2026,Pip,200\n04/04/2026,Pip,201\n05/04/2026,Pip,-5',
);

async function openFile(page: Page, name: string, buffer: Buffer) {
  await pressTab(page, 'Settings');
  await pressButton(page, /^Import weights/);
  await pickFile(page, 'Choose file', { name, buffer });
}

async function answerQuestions(page: Page) {
  await pressButton(page, 'Continue');
  await selectOption(page, /^3 Apr 2026/);
  await selectOption(page, 'Grams');
  await pressButton(page, 'Continue');
}

async function createBird(page: Page) {
  await pressButton(page, 'Add as a new bird');
  await enterText(page, 'Species', 'Common Kestrel');
  await pressButton(page, 'Add bird');
  await pressButton(page, 'Continue');
}

test('imports a CSV file once, and keeps it after a restart', async ({ page }) => {
  await launchApp(page);
  await openFile(page, 'pip.csv', AMBIGUOUS_CSV);
  await answerQuestions(page);
  await createBird(page);
  await expect(findText(page, '1 row has a problem and will be left out')).toBeVisible();
  await pressButton(page, 'Import 2 weights');
  await pressButton(page, 'Done');

  await launchApp(page);
  await expect(findText(page, '201 g')).toBeVisible();
  await openFile(page, 'pip.csv', AMBIGUOUS_CSV);
  await answerQuestions(page);
  await expect(findText(page, '2 weights for Pip')).toBeVisible();
  await pressButton(page, 'Continue');
  await expect(findText(page, 'Nothing new to import')).toBeVisible();
});

test('imports a large workbook and undoes it', async ({ page }) => {
  const rows = Array.from({ length: 10_000 }, (_, index) => [new Date(Date.UTC(2026, 0, 1 - index)), 200]);
  const bytes = await createWorkbookBytes({ Pip: [['Date', 'Weight (g)'], ...rows] });
  await launchApp(page);
  await openFile(page, 'pip.xlsx', Buffer.from(bytes));
  await pressButton(page, 'Continue');
  await createBird(page);
  await pressButton(page, 'Import 10,000 weights');
  await pressButton(page, 'Undo import');
  await pressButton(page, 'Remove');
  await expect(findText(page, 'Import undone')).toBeVisible();

  await launchApp(page);
  await expect(findText(page, 'No birds yet')).toBeVisible();
});
