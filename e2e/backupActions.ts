import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { findText, pressButton } from './actions';

/** Presses a button that ends in the share sheet, which is a download in the browser. */
async function downloadFile(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download', { timeout: 120_000 });
  await pressButton(page, buttonName);
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Starts on Settings, and ends at the question of whether the backup was saved. */
export async function downloadBackup(page: Page) {
  await pressButton(page, /^Back up(?! now)/);
  return downloadFile(page, 'Create backup');
}

export async function downloadJsonExport(page: Page) {
  await pressButton(page, /^Export as JSON/);
  return downloadFile(page, 'Export');
}

export async function deleteAllData(page: Page): Promise<void> {
  await pressButton(page, /^Delete all data/);
  await pressButton(page, 'Delete everything');
  await expect(findText(page, 'All data deleted')).toBeVisible();
}
