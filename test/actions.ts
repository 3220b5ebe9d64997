import { setImmediate } from 'node:timers/promises';

import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Each round lets one level of dependent queries load and render. */
const FLUSH_ROUND_COUNT = 5;

/** Lets pending database calls finish and the screen render their results. */
export async function flushUpdates(): Promise<void> {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(async () => {
      await setImmediate();
      jest.advanceTimersByTime(0);
    });
  }
}

export async function advanceClock(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

/** Of several matches, presses the last, which is the one drawn on top. */
async function pressRole(role: string, name: string | RegExp): Promise<void> {
  const matches = await screen.findAllByRole(role, { name });
  fireEvent.press(matches[matches.length - 1]);
  await flushUpdates();
}

export const pressButton = (name: string | RegExp) => pressRole('button', name);
export const pressTab = (name: string) => pressRole('tab', name);
export const pressSwitch = (name: string | RegExp) => pressRole('switch', name);
/** Presses a chip or a segment. */
export const selectOption = (name: string | RegExp) => pressRole('radio', name);

export async function pressDialogButton(name: string): Promise<void> {
  fireEvent.press(within(await screen.findByTestId('dialog')).getByRole('button', { name }));
  await flushUpdates();
}

/** Replaces the text of the input with that label. */
export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Presses a date row and sets its picker to `text`: "2026-01-14 07:00", "2026-01-14" or "07:00". */
export async function pickDateTime(rowName: string | RegExp, text: string): Promise<void> {
  await pressButton(rowName);
  await enterText('Picker value', text);
  await pressButton('Set');
}

export async function returnToForeground(): Promise<void> {
  const subscribe = jest.mocked(AppState.addEventListener).mock;
  act(() => {
    for (const [index, [event, listener]] of subscribe.calls.entries()) {
      const isRemoved = subscribe.results[index]?.value.remove.mock.calls.length > 0;
      if (event === 'change' && !isRemoved) listener('active');
    }
  });
  await flushUpdates();
}

/** Types on the weight keypad, with a point for the decimal separator. */
export async function pressKeypadKeys(keys: string): Promise<void> {
  for (const key of keys) await pressButton(key === '.' ? 'Decimal separator' : key);
}
