import type { Page } from '@playwright/test';

import { createWorkbookBytes } from '../../test/workbook';
import {
  enterText,
  findButton,
  launchApp,
  loadSampleData,
  pickFile,
  pressButton,
  pressTab,
  selectOption,
  setFakeMode,
} from '../actions';
import { test } from '../fixtures';

import { captureScreen } from './captureScreen';

const SEASON_ROWS = [
  ['Date', 'Time', 'Bird', 'Wt', 'Fed', 'Food', 'Wind', 'Comments'],
  ['03/04/2025', '14:10', 'Bracken', 948, 70, 'Quail', 12, 'Keen, followed on well'],
  ['04/04/2025', '14:05', 'Bracken', 946.5, 74, 'Quail', 8, null],
  ['05/04/2025', '14:00', 'Bracken', 94.4, 72, 'Quail', 9, null],
  ['04/04/2025', '07:12', 'Pip', 212, 22, 'Mouse', 8, 'Slow to the fist'],
  ['05/04/2025', '07:30', 'Juno', 1120, 90, 'Rabbit', 20, null],
  ['06/04/2025', 'morning', 'Juno', 1114, 90, 'Rabbit', 5, null],
  ['07/04/2025', '07:30', 'Juno', -5, null, null, 5, null],
  ['08/04/2025', null, 'Juno', null, null, null, null, 'Away'],
];

const LONG_NAME = 'Lady Wilhelmina of Windermere the Second';
const LONG_TEXT_CSV = [
  `Date,${LONG_NAME} (g),Archibald Featherstonehaugh of the Northern Marches (g),Comments on the day's training and anything else`,
  `13 Oct 2025,5948,2209,${'Followed on well along the top hedge. '.repeat(8)}`,
  'Sometime in the second week of October after the storm,5950,2210,',
].join('\n');

async function openImport(page: Page) {
  await pressTab(page, 'Settings');
  await pressButton(page, /^Import weights/);
  await findButton(page, 'Choose file').waitFor();
}

async function pressAndCapture(page: Page, buttonName: string | RegExp, screenshotName: string) {
  await pressButton(page, buttonName);
  await captureScreen(page, `import-${screenshotName}`);
}

test('import', async ({ page }) => {
  await launchApp(page);
  await loadSampleData(page, 'One season');
  await openImport(page);
  await captureScreen(page, 'import-file');
  await pickFile(page, 'Choose file', { name: 'old.csv', buffer: Buffer.from([0x74, 0xe8, 0x73]) });
  await captureScreen(page, 'import-file-error');

  const bytes = await createWorkbookBytes({
    Kit: [
      ['Item', 'Cost'],
      ['Bells', 18],
    ],
    'Spring 2025': SEASON_ROWS,
  });
  await pickFile(page, 'Choose file', { name: 'Hawking log.xlsx', buffer: Buffer.from(bytes) });
  await captureScreen(page, 'import-sheet');
  await pressAndCapture(page, /^Spring 2025/, 'columns');
  await pressAndCapture(page, 'Wind: Not imported', 'columns-role');
  await pressButton(page, 'Close');
  await pressButton(page, 'Continue');
  await selectOption(page, '3 Apr 2025');
  await captureScreen(page, 'import-questions');
  for (const option of await page.getByRole('radio', { name: 'Grams' }).all()) await option.click();
  await pressAndCapture(page, 'Continue', 'birds');
  await pressAndCapture(page, 'Choose from my birds', 'birds-choice');
  await pressButton(page, 'A new bird');
  await pressAndCapture(page, 'Add bird', 'birds-new-error');
  await enterText(page, 'Species', 'Red-tailed Hawk');
  await pressButton(page, 'Add bird');
  await pressAndCapture(page, 'Continue', 'preview');
  await selectOption(page, /^Unusual/);
  await captureScreen(page, 'import-preview-unusual');
  await selectOption(page, /^Problems/);
  await captureScreen(page, 'import-preview-problems');
  await selectOption(page, /^No weight/);
  await setFakeMode(page, 'Database', 'writes fail');
  await pressAndCapture(page, 'Import 5 weights', 'preview-error');
  await setFakeMode(page, 'Database', 'working');
  await pressAndCapture(page, 'Import 5 weights', 'summary');
});

test('import with long text', async ({ page }) => {
  await launchApp(page);
  await loadSampleData(page, 'Long text');
  await openImport(page);
  const name = 'Weights and training notes for every season since 2014 (final copy).csv';
  await pickFile(page, 'Choose file', { name, buffer: Buffer.from(LONG_TEXT_CSV) });
  await captureScreen(page, 'import-long-columns');
  await pressAndCapture(page, 'Continue', 'long-birds');
  await pressAndCapture(page, 'Choose from my birds', 'long-birds-choice');
  await pressButton(page, 'Leave these rows out');
  await pressAndCapture(page, 'Continue', 'long-preview');
  await pressAndCapture(page, 'Import 1 weight', 'long-summary');
});

test('import with nothing to add', async ({ page }) => {
  await launchApp(page);
  await openImport(page);
  await pickFile(page, 'Choose file', {
    name: 'log.csv',
    buffer: Buffer.from('Date,AM (g),PM (g)\n13 Oct,200,215'),
  });
  await captureScreen(page, 'import-columns-ambiguous');
  await pressButton(page, 'Use AM (g) as the weight');
  await pressAndCapture(page, 'Continue', 'preview-empty');
});

test('import in progress', async ({ page }) => {
  const lines = Array.from(
    { length: 200_000 },
    (_, index) => `${new Date(1e12 + index * 3.6e6).toISOString()},Bracken,948`,
  );
  await launchApp(page);
  await loadSampleData(page, 'One season');
  await openImport(page);
  await pickFile(page, 'Choose file', {
    name: 'scale.csv',
    buffer: Buffer.from(`Date,Bird,Weight (g)\n${lines.join('\n')}`),
  });
  await pressButton(page, 'Continue');
  await findButton(page, /^Bracken/).waitFor();
  await pressButton(page, 'Continue');
  await pressAndCapture(page, 'Import 200,000 weights', 'progress');
});
