import { expect } from '@playwright/test';

import { createRandom } from '../dev/random';
import { generateRoute } from '../dev/sampleData/generateRecords';
import { DEFAULT_SETTINGS } from '../src/models/settings';
import { buildBird, buildFlight, buildWeightLog } from '../test/records';

import { findText, launchApp, loadSampleData, pickFile, pressButton, pressTab } from './actions';
import { deleteAllData, downloadBackup, downloadJsonExport } from './backupActions';
import { test } from './fixtures';

test('a backup brings back every record after Delete all data', async ({ page }) => {
  await launchApp(page);
  await loadSampleData(page, 'One season');
  await pressTab(page, 'Settings');
  const original = JSON.parse((await downloadJsonExport(page)).buffer.toString());
  const backup = await downloadBackup(page);
  await pressButton(page, 'Yes, it is saved');
  await deleteAllData(page);

  await launchApp(page);
  await pressButton(page, 'Restore a backup');
  await pickFile(page, 'Choose a file', backup);
  await pressButton(page, 'Restore');
  await pressButton(page, 'Done');
  await expect(findText(page, 'Bracken')).toBeVisible();

  await pressTab(page, 'Settings');
  const restored = JSON.parse((await downloadJsonExport(page)).buffer.toString());
  expect(restored).toEqual({ ...original, exportedAt: expect.any(Number) });
});

// The browser runs expo-sqlite's own SQLite version, which prints doubles differently from the one in Jest.
test('expo-sqlite exports every digit of a restored double', async ({ page }) => {
  const document = {
    format: 'tiercel-backup',
    schemaVersion: 1,
    exportedAt: 0,
    settings: DEFAULT_SETTINGS,
    birds: [buildBird()],
    weightLogs: [buildWeightLog({ weightG: 7.05 * 28.3495, feedG: 0.1 + 0.2 })],
    healthNotes: [],
    flights: [buildFlight({ id: 'flight-1', success: true })],
    routePoints: generateRoute('flight-1', 0, 2500, createRandom(1)),
  };
  await launchApp(page);
  await pressButton(page, 'Restore a backup');
  await pickFile(page, 'Choose a file', {
    name: 'records.json',
    buffer: Buffer.from(JSON.stringify(document)),
  });
  await pressButton(page, 'Restore');
  await pressButton(page, 'Done');

  await pressTab(page, 'Settings');
  const exported = JSON.parse((await downloadJsonExport(page)).buffer.toString());
  expect(exported).toEqual({ ...document, exportedAt: expect.any(Number) });
});

test('a truncated backup is refused with its cause', async ({ page }) => {
  await launchApp(page);
  await loadSampleData(page, 'One season');
  await pressTab(page, 'Settings');
  const { name, buffer } = await downloadBackup(page);
  await pressButton(page, 'Close');
  await pressButton(page, /^Restore From/);
  await pickFile(page, 'Choose a file', { name, buffer: buffer.subarray(0, -100) });
  await expect(findText(page, /This backup is incomplete/)).toBeVisible();
});
