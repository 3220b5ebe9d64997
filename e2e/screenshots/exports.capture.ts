import type { Page } from '@playwright/test';

import { createRandom } from '../../dev/random';
import { generateRoute } from '../../dev/sampleData/generateRecords';
import { buildGpx } from '../../test/gpx';
import {
  findButton,
  launchApp,
  loadSampleData,
  pickFile,
  pressButton,
  pressTab,
  setFakeMode,
} from '../actions';
import { BROWSER_NOW, test } from '../fixtures';

import { captureScreen, captureScreenEnd } from './captureScreen';

const ROUTE = generateRoute('', BROWSER_NOW - 86_400_000, 90, createRandom(3));
const TIMED_ROUTE = ROUTE.map((point) => ({ ...point, time: new Date(point.recordedAt ?? 0).toISOString() }));
const TIMED_GPX = buildGpx(TIMED_ROUTE.slice(0, 50), TIMED_ROUTE.slice(54));

function pickGpx(page: Page, name: string, text: string) {
  return pickFile(page, 'Choose file', { name, buffer: Buffer.from(text) });
}

test('exports without birds', async ({ page }) => {
  await launchApp(page);
  await pressTab(page, 'Settings');
  await pressButton(page, /^Weights CSV/);
  await captureScreen(page, 'exports-settings-empty');
  await pressButton(page, /^Vet report/);
  await captureScreen(page, 'exports-vet-sheet-empty');
  await pressButton(page, 'Close');
  await pressButton(page, /^Import a GPX track/);
  await captureScreen(page, 'exports-gpx-no-birds');
});

test('export sheets', async ({ page }) => {
  await launchApp(page);
  await loadSampleData(page, 'Long text');
  await setFakeMode(page, 'File storage', 'full');
  await pressTab(page, 'Settings');
  await pressButton(page, /^Vet report/);
  await captureScreen(page, 'exports-vet-sheet');
  await pressButton(page, 'Close');
  await pressTab(page, 'Dashboard');
  await pressButton(page, /^Open Lady/);
  await pressButton(page, 'Export or import');
  await captureScreen(page, 'exports-bird-sheet');
  await pressButton(page, /^Excel workbook/);
  await captureScreen(page, 'exports-bird-sheet-error');
});

test('export progress', async ({ page }) => {
  await launchApp(page);
  await loadSampleData(page, 'Ten years');
  await pressTab(page, 'Settings');
  await pressButton(page, /^Excel workbook/);
  await captureScreen(page, 'exports-progress');
});

test('GPX import', async ({ page }) => {
  await launchApp(page);
  await loadSampleData(page, 'One season');
  await pressTab(page, 'Settings');
  await pressButton(page, /^Import a GPX track/);
  await captureScreen(page, 'exports-gpx-start');
  await pickGpx(page, 'cut.gpx', TIMED_GPX.slice(0, 900));
  await captureScreen(page, 'exports-gpx-refused');
  await pickGpx(page, 'top-hedge.gpx', TIMED_GPX);
  await captureScreen(page, 'exports-gpx-review');
  await pressButton(page, 'Save flight');
  await findButton(page, 'Export route as GPX').waitFor();
  await captureScreenEnd(page, 'exports-gpx-saved');

  await pressButton(page, 'Back');
  await pressButton(page, /^Import a GPX track/);
  await pickGpx(page, 'top-hedge.gpx', TIMED_GPX);
  await pressButton(page, 'Save flight');
  await captureScreen(page, 'exports-gpx-duplicate');

  await pressButton(page, 'Back');
  await pressButton(page, /^Import a GPX track/);
  await pickGpx(page, 'Receiver_2027-01-13_transmitter_0098812_full_resolution.gpx', buildGpx(ROUTE));
  await captureScreen(page, 'exports-gpx-untimed');
  await pressButton(page, 'Save flight');
  await captureScreen(page, 'exports-gpx-untimed-error');
});
