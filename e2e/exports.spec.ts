import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { buildGpx, TIMED_POINTS } from '../test/gpx';

import { findText, launchApp, loadSampleData, pickFile, pressButton, pressTab } from './actions';
import { test } from './fixtures';

/** The browser's stand-in for the share sheet downloads the file. */
async function shareFile(page: Page, buttonName: string | RegExp) {
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

async function openSettings(page: Page) {
  await launchApp(page);
  await loadSampleData(page, 'One season');
  await pressTab(page, 'Settings');
}

test('a GPX track is imported, exported and then refused as a duplicate', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, /^Import a GPX track/);
  await pickFile(page, 'Choose file', { name: 'track.gpx', buffer: Buffer.from(buildGpx(TIMED_POINTS)) });
  await pressButton(page, 'Save flight');
  const file = await shareFile(page, 'Export route as GPX');

  await pressButton(page, 'Back');
  await pressButton(page, /^Import a GPX track/);
  await pickFile(page, 'Choose file', file);
  await expect(findText(page, '3 points')).toBeVisible();
  await pressButton(page, 'Save flight');
  await expect(findText(page, 'Bracken already has a flight that starts at this time.')).toBeVisible();
});

test('the vet report fits the page width and prints', async ({ page }) => {
  await launchApp(page);
  await loadSampleData(page, 'Long text');
  await pressButton(page, /^Open Lady/);
  await pressButton(page, 'Export or import');
  const { buffer } = await shareFile(page, /^Vet report/);

  const printableWidthPx = 680;
  const report = await page.context().newPage();
  await report.setViewportSize({ width: printableWidthPx, height: 1000 });
  await report.setContent(buffer.toString());
  await expect(report.getByRole('img', { name: 'Weight chart' })).toBeVisible();
  expect(await report.evaluate(() => document.documentElement.scrollWidth)).toBe(printableWidthPx);
  expect((await report.pdf()).subarray(0, 4).toString()).toBe('%PDF');
});

async function exportAndPickFile(page: Page, exportButtonName: RegExp) {
  await openSettings(page);
  const file = await shareFile(page, exportButtonName);
  await pressButton(page, /^Import weights/);
  await pickFile(page, 'Choose file', file);
}

async function expectNothingNew(page: Page) {
  await pressButton(page, 'Continue');
  await expect(findText(page, /weights for Bracken$/)).toBeVisible();
  await pressButton(page, 'Continue');
  await expect(findText(page, 'Nothing new to import')).toBeVisible();
}

test('the weights CSV imports back with nothing new', async ({ page }) => {
  await exportAndPickFile(page, /^Weights CSV/);
  await expectNothingNew(page);
});

test('the Weights sheet of the workbook imports back with nothing new', async ({ page }) => {
  await exportAndPickFile(page, /^Excel workbook/);
  await pressButton(page, /^Weights/);
  await expectNothingNew(page);
});
