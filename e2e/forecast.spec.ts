import { expect } from '@playwright/test';

import { findButton, findText, launchApp, loadSampleData, pressButton, pressKeypadDigits } from './actions';
import { test } from './fixtures';

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await loadSampleData(page, 'One season');
  await pressButton(page, 'Open Bracken');
});

test('accepting the feed plan leaves nothing more to feed', async ({ page }) => {
  await pressButton(page, 'Log weight');
  await pressKeypadDigits(page, '945');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add feed');
  await findButton(page, /^Use \d+ g$/).click();
  await pressButton(page, 'Add feed');
  await expect(findText(page, 'Fed enough for now')).toBeVisible();
});

test('a tap on the chart reads out the nearest weight', async ({ page }) => {
  await page.getByRole('img', { name: /^Weight chart/ }).tap({ position: { x: 20, y: 60 } });
  await expect(findText(page, /^\d+ g · 16 Dec 2026/)).toBeVisible();
});

test('a vertical drag that starts on the chart scrolls the screen', async ({ page }) => {
  const chart = page.getByRole('img', { name: /^Weight chart/ });
  const getChartTop = async () => (await chart.boundingBox())?.y ?? NaN;
  const startTop = await getChartTop();
  const session = await page.context().newCDPSession(page);
  for (const [index, offsetY] of [140, 110, 80, 50, 20].entries()) {
    const touchPoints = [{ x: 200, y: startTop + offsetY }];
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await expect.poll(getChartTop).toBeLessThan(startTop - 50);
});
