import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import {
  findButton,
  findText,
  launchApp,
  loadSampleData,
  pickFile,
  pressButton,
  pressTab,
  setFakeMode,
} from '../actions';
import { deleteAllData, downloadBackup, downloadJsonExport } from '../backupActions';
import { test } from '../fixtures';

import { captureScreen, captureScreenEnd } from './captureScreen';

async function previewFile(page: Page, buttonName: string, file: { name: string; buffer: Buffer }) {
  await pickFile(page, buttonName, file);
  await expect(findButton(page, 'Choose another file')).toBeVisible({ timeout: 120_000 });
}

test('backup sheets', async ({ page }) => {
  await launchApp(page);
  await pressTab(page, 'Settings');
  await pressButton(page, /^Back up/);
  await captureScreen(page, 'backup-sheet-empty');
  await pressButton(page, 'Close');
  await pressButton(page, /^About Tiercel/);
  await captureScreen(page, 'backup-about');
  await pressButton(page, 'Back');

  await loadSampleData(page, 'One season');
  await pressTab(page, 'Dashboard');
  await captureScreen(page, 'backup-prompt');
  await pressTab(page, 'Settings');
  await pressButton(page, /^Export as JSON/);
  await captureScreen(page, 'backup-sheet-json');
  await pressButton(page, 'Close');
  await downloadBackup(page);
  await captureScreen(page, 'backup-sheet-confirmation');
  await pressButton(page, 'Yes, it is saved');
  await findButton(page, /^Export as JSON/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'backup-settings');
  await pressButton(page, /^Delete all data/);
  await captureScreen(page, 'backup-delete-dialog');
  await pressButton(page, 'Back up first');
  await pressButton(page, 'Create backup');
  await pressButton(page, 'Yes, it is saved');
  await captureScreen(page, 'backup-delete-dialog-again');
  await pressButton(page, 'Cancel');

  await setFakeMode(page, 'File storage', 'full');
  await pressButton(page, /^Back up(?! now)/);
  await pressButton(page, 'Create backup');
  await captureScreen(page, 'backup-sheet-error');
});

test('restore', async ({ page }) => {
  await launchApp(page);
  await loadSampleData(page, 'One season');
  await pressTab(page, 'Settings');
  const backup = await downloadBackup(page);
  await pressButton(page, 'Close');
  await deleteAllData(page);

  await launchApp(page);
  await pressButton(page, 'Restore a backup');
  await captureScreen(page, 'restore-empty');
  await previewFile(page, 'Choose a file', { ...backup, buffer: backup.buffer.subarray(0, 500) });
  await captureScreen(page, 'restore-refused');
  await previewFile(page, 'Choose another file', {
    name: 'password.zip',
    buffer: await readFile('test/fixtures/repacked/password.zip'),
  });
  await captureScreen(page, 'restore-refused-password');
  await previewFile(page, 'Choose another file', backup);
  await expect(findText(page, '3 birds in this file')).toBeVisible();
  await captureScreen(page, 'restore-preview');
  await setFakeMode(page, 'Database', 'writes fail');
  await pressButton(page, 'Restore');
  await captureScreen(page, 'restore-error');
  await setFakeMode(page, 'Database', 'working');
  await pressButton(page, 'Restore');
  await expect(findText(page, 'Backup restored')).toBeVisible();
  await captureScreen(page, 'restore-done');
  await pressButton(page, 'Done');
  await pressTab(page, 'Settings');
  await pressButton(page, /^Restore From/);
  await previewFile(page, 'Choose a file', backup);
  await captureScreen(page, 'restore-unchanged');
});

test('restore with long text', async ({ page }) => {
  await launchApp(page);
  await loadSampleData(page, 'Long text');
  await pressTab(page, 'Settings');
  const document = JSON.parse((await downloadJsonExport(page)).buffer.toString());
  const [firstBird] = document.birds;
  document.birds.push({ ...firstBird, id: 'namesake', photoUri: 'photos/missing.jpg' });
  document.birds = document.birds.slice(1);
  for (const tableName of ['weightLogs', 'flights', 'healthNotes']) {
    for (const entry of document[tableName]) {
      if (entry.birdId === firstBird.id) entry.birdId = 'namesake';
      entry.updatedAt += 1;
    }
  }
  await pressButton(page, /^Restore From/);
  await previewFile(page, 'Choose a file', {
    name: 'Tiercel-records-2027-01-14 (copy from the old phone, edited).json',
    buffer: Buffer.from(JSON.stringify(document)),
  });
  await captureScreen(page, 'restore-long-text');
  await captureScreenEnd(page, 'restore-long-text-end');
});

test('backup progress', async ({ page }) => {
  await launchApp(page);
  await loadSampleData(page, 'Ten years');
  await pressTab(page, 'Settings');
  await pressButton(page, /^Back up(?! now)/);
  await captureScreen(page, 'backup-sheet-filled');
  await (await page.context().newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 10 });
  await pressButton(page, 'Create backup');
  await captureScreen(page, 'backup-sheet-progress');
});
