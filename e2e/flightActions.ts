import { expect, type Page } from '@playwright/test';

import { findButton, pressButton } from './actions';

export async function startFlight(page: Page): Promise<void> {
  await pressButton(page, 'Log Flight');
  await pressButton(page, 'Start');
  await expect(findButton(page, 'Pause')).toBeVisible();
}

/** Runs the page's clock, and with it the simulated walk: 1.25 m and one fix a second. */
export function advanceClock(page: Page, durationSec: number): Promise<void> {
  return page.clock.runFor(durationSec * 1000);
}
