import { expect, type Locator, type Page } from '@playwright/test';

import type { SampleSetName } from '../dev/sampleData/loadSampleData';

type Name = string | RegExp;

/** Screens below the top of the stack stay in the DOM, so text is matched only where it is visible. */
export function findText(page: Page, text: Name): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

export function findButton(page: Page, name: Name): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export const pressButton = (page: Page, name: Name) => findButton(page, name).click();
export const pressTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
export const pressSwitch = (page: Page, name: Name) => page.getByRole('switch', { name }).click();
/** Presses a chip or a segment. */
export const selectOption = (page: Page, name: Name) =>
  page.getByRole('radio', { name, exact: true }).last().click();
export const enterText = (page: Page, label: string, text: string) =>
  page.getByRole('textbox', { name: label, exact: true }).fill(text);

/** `modes` sets fakes by their dev menu label, as in `{ Location: 'denied' }`. Data persists between calls. */
export async function launchApp(page: Page, modes: Record<string, string> = {}): Promise<void> {
  await page.goto(`/?${new URLSearchParams(modes)}`);
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible({ timeout: 60_000 });
}

export async function loadSampleData(page: Page, name: SampleSetName): Promise<void> {
  await pressButton(page, 'Dev menu');
  await pressButton(page, name);
  await expect(findButton(page, 'Dev menu')).toBeVisible({ timeout: 120_000 });
}

export async function setFakeMode(page: Page, label: string, mode: string): Promise<void> {
  await pressButton(page, 'Dev menu');
  await selectOption(page, `${label}: ${mode}`);
  await pressButton(page, 'Close');
}

/** Presses a date row and sets its picker to `text`: "2026-01-14 07:00", "2026-01-14" or "07:00". */
export async function pickDateTime(page: Page, rowName: Name, text: string): Promise<void> {
  await pressButton(page, rowName);
  await enterText(page, 'Picker value', text);
  await pressButton(page, 'Set');
}

/** Presses a button that opens the file picker, and picks `file`. */
export async function pickFile(
  page: Page,
  buttonName: Name,
  file: { name: string; buffer: Buffer },
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles({ ...file, mimeType: 'application/octet-stream' });
}

export async function pressKeypadDigits(page: Page, digits: string): Promise<void> {
  for (const digit of digits) await pressButton(page, digit);
}
