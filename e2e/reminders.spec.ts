import { expect, type Page } from '@playwright/test';

import type { createFakeNotifications } from '../dev/fakes/fakeNotifications';

import { findText, launchApp, loadSampleData, pickDateTime, pressSwitch, pressTab } from './actions';
import { test } from './fixtures';

/** A global of the page, set by the dev entry. */
declare const fakeNotifications: ReturnType<typeof createFakeNotifications>;

const pollSchedules = (page: Page) =>
  expect.poll(() => page.evaluate(() => [...fakeNotifications.schedules.values()]));

test('schedules the weight reminder for 07:00 and cancels it', async ({ page }) => {
  await launchApp(page);
  await pressTab(page, 'Settings');
  await pressSwitch(page, 'Weight check');
  await pollSchedules(page).toMatchObject([{ identifier: 'weight-reminder', hour: 7, minute: 0 }]);
  await pressSwitch(page, 'Weight check');
  await pollSchedules(page).toEqual([]);
});

test('schedules a reminder again at its chosen time after a restart', async ({ page }) => {
  await launchApp(page);
  await pressTab(page, 'Settings');
  await pickDateTime(page, /^Feeding time/, '16:15');
  await pressSwitch(page, 'Feeding');
  await expect(page.getByRole('switch', { name: 'Feeding' })).toBeChecked();
  await launchApp(page);
  await pollSchedules(page).toMatchObject([{ identifier: 'feeding-reminder', hour: 16, minute: 15 }]);
});

test('leaves the switch off and explains when permission is denied', async ({ page }) => {
  await launchApp(page, { Notifications: 'denied' });
  await pressTab(page, 'Settings');
  await pressSwitch(page, 'Weight check');
  await expect(findText(page, 'Notifications are not allowed')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Weight check' })).not.toBeChecked();
});

test('opens Log Weight when the weight reminder is tapped', async ({ page }) => {
  await launchApp(page);
  await loadSampleData(page, 'One season');
  await page.evaluate(() => fakeNotifications.tapNotification('weight-reminder'));
  await expect(page.getByRole('heading', { name: 'Log Weight' })).toBeVisible();
});
