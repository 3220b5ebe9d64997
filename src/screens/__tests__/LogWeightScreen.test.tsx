import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceClock,
  enterText,
  flushUpdates,
  pickDateTime,
  pressButton,
  pressDialogButton,
  pressKeypadKeys,
  pressTab,
  returnToForeground,
  selectOption,
} from '../../../test/actions';
import { createTestFakes } from '../../../test/fakes';
import { TEST_LOCALE } from '../../../test/formatter';
import { BIRD_ID, buildBird, buildWeightLog, type TestRecords } from '../../../test/records';
import { renderApp, TEST_NOW } from '../../../test/renderApp';
import { listLatestWeightLogs } from '../../database/weightLogRepository';
import type { WeightLog } from '../../models/weightLog';

const yesterdayLog = buildWeightLog({ loggedAt: TEST_NOW - 86_400_000, feedG: 22, foodType: 'Mouse' });

async function openLogWeight(records: TestRecords = {}, fakes = createTestFakes()) {
  const { database } = await renderApp({ birds: [buildBird()], ...records }, { fakes });
  await pressButton('Weigh Kestrel A');
  return { fakes, listLogs: (birdId = BIRD_ID) => listLatestWeightLogs(database, birdId, 10) };
}

async function saveWeight(keys: string) {
  await pressKeypadKeys(keys);
  await pressButton('Save');
}

describe('band result', () => {
  it('reports "+7 g over max" for 212 g, on the toast and on the card', async () => {
    await openLogWeight();
    await saveWeight('212');
    expect(screen.getByTestId('toast')).toHaveTextContent(/\+7 g over max/);
    expect(screen.getByRole('button', { name: 'Open Kestrel A' })).toBeOnTheScreen();
    expect(screen.getAllByText('+7 g over max')).toHaveLength(2);
  });

  it('shows the band status and the change while typing', async () => {
    await openLogWeight({ weightLogs: [yesterdayLog] });
    await pressKeypadKeys('188');
    expect(screen.getByText('2 g under min')).toBeOnTheScreen();
    expect(screen.getByText('−12 g since yesterday')).toBeOnTheScreen();
  });
});

describe('previous weight', () => {
  it('calls a weight with no earlier one the first weigh-in', async () => {
    await openLogWeight();
    await pressKeypadKeys('200');
    expect(screen.getByText('First weigh-in')).toBeOnTheScreen();
  });

  it('does not report a first weigh-in when the history cannot be read', async () => {
    const { fakes } = await openLogWeight({ weightLogs: [yesterdayLog] });
    fakes.databaseControl.mode = 'reads fail';
    await pickDateTime(/Weighed at/, '2026-01-14 07:00');
    await pressKeypadKeys('200');
    expect(screen.queryByText('First weigh-in')).toBeNull();
  });
});

describe('default time', () => {
  const LATER = Date.parse('2026-01-15T07:00:00Z');

  async function returnLater() {
    jest.setSystemTime(LATER);
    await returnToForeground();
  }

  it('follows the clock while no weight is typed', async () => {
    const { listLogs } = await openLogWeight();
    await returnLater();
    await saveWeight('200');
    expect(await listLogs()).toMatchObject([{ loggedAt: LATER }]);
  });

  it('stays at the time when the weight was typed', async () => {
    const { listLogs } = await openLogWeight();
    await pressKeypadKeys('200');
    await returnLater();
    await pressButton('Save');
    expect(await listLogs()).toMatchObject([{ loggedAt: TEST_NOW }]);
  });

  it('does not replace a picked time', async () => {
    const { listLogs } = await openLogWeight();
    await pickDateTime(/Weighed at/, '2026-01-14 07:00');
    await returnLater();
    await saveWeight('200');
    expect(await listLogs()).toMatchObject([{ loggedAt: Date.parse('2026-01-14T07:00:00Z') }]);
  });

  it('is not an unsaved change', async () => {
    await openLogWeight();
    await advanceClock(120_000);
    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'Open Kestrel A' })).toBeOnTheScreen();
  });
});

describe('keypad', () => {
  it('stores 7,05 oz typed with a decimal comma as 199.86 g', async () => {
    const fakes = createTestFakes();
    fakes.system.getLocale = () => ({ ...TEST_LOCALE, decimalSeparator: ',' });
    const { listLogs } = await openLogWeight({ settings: { weightUnit: 'oz' } }, fakes);
    await saveWeight('7.05');
    expect(await listLogs()).toMatchObject([{ weightG: expect.closeTo(199.86) }]);
  });

  it('stores 2 lb 1¼ oz as 942.62 g', async () => {
    const { listLogs } = await openLogWeight({ settings: { weightUnit: 'lboz' } });
    for (const name of ['2', 'Pounds', '1', '¼', 'Save']) await pressButton(name);
    expect(await listLogs()).toMatchObject([{ weightG: expect.closeTo(942.62) }]);
  });

  it('steps from the previous weight', async () => {
    await openLogWeight({ weightLogs: [yesterdayLog] });
    await pressButton('Subtract 1 g');
    expect(screen.getByTestId('typed-weight')).toHaveTextContent('199 g');
  });
});

describe('validation', () => {
  it('asks for a missing weight', async () => {
    await openLogWeight();
    await pressButton('Save');
    expect(screen.getByText('Enter the weight.')).toBeOnTheScreen();
  });

  it.each(['0', '10001'])('refuses the weight "%s"', async (keys) => {
    const { listLogs } = await openLogWeight();
    await saveWeight(keys);
    expect(screen.getByText(/Enter a weight between/)).toBeOnTheScreen();
    expect(await listLogs()).toEqual([]);
  });

  it('refuses a future time', async () => {
    await openLogWeight();
    await pickDateTime(/Weighed at/, '2026-01-14 15:00');
    await saveWeight('200');
    expect(screen.getByText(/in the future/)).toBeOnTheScreen();
  });

  it('refuses a feed over 2,000 g', async () => {
    await openLogWeight();
    await pressButton(/^Feed/);
    await enterText('Feed amount', '2001');
    await pressButton('Close');
    await saveWeight('200');
    expect(screen.getByText(/Enter a feed between/)).toBeOnTheScreen();
  });

  it('stores nothing when a change of more than 20% is not confirmed', async () => {
    const { listLogs } = await openLogWeight({ weightLogs: [yesterdayLog] });
    await saveWeight('241');
    await pressDialogButton('Correct it');
    expect(await listLogs()).toHaveLength(1);
  });

  it('stores a change of more than 20% once it is confirmed', async () => {
    const { listLogs } = await openLogWeight({ weightLogs: [yesterdayLog] });
    await saveWeight('159');
    await pressDialogButton('Save anyway');
    expect((await listLogs())[0]?.weightG).toBe(159);
  });
});

describe('saving', () => {
  it('stores one row after a double tap', async () => {
    const { listLogs } = await openLogWeight();
    await pressKeypadKeys('200');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
    expect(await listLogs()).toHaveLength(1);
  });

  it('reports a failed write and keeps the weight for a retry', async () => {
    const { fakes, listLogs } = await openLogWeight();
    fakes.databaseControl.mode = 'writes fail';
    await saveWeight('200');
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    fakes.databaseControl.mode = 'working';
    await pressButton('Save');
    expect(await listLogs()).toMatchObject([{ weightG: 200 }]);
  });

  it('repeats the last feed with one tap', async () => {
    const { listLogs } = await openLogWeight({ weightLogs: [yesterdayLog] });
    await pressButton('Repeat last feed');
    await saveWeight('200');
    expect((await listLogs())[0]).toMatchObject({ loggedAt: TEST_NOW, feedG: 22, foodType: 'Mouse' });
  });

  it('stores the note, response, casting and mutes', async () => {
    const { listLogs } = await openLogWeight();
    await pressButton(/Note, response/);
    await enterText('Note', 'Sharp set');
    for (const option of ['Response: Keen', 'Casting: Normal', 'Mutes: Green']) await selectOption(option);
    await pressButton('Done');
    await saveWeight('200');
    expect(await listLogs()).toMatchObject([
      { note: 'Sharp set', response: 4, casting: 'Normal', mutes: 'Green' },
    ]);
  });
});

describe('weigh-in round', () => {
  const birds = [
    buildBird(),
    buildBird({ id: 'pip', name: 'Pip' }),
    buildBird({ id: 'sable', name: 'Sable' }),
  ];
  const records = { birds, weightLogs: [buildWeightLog({ birdId: 'pip' })] };

  it('moves to the next bird that was not weighed today', async () => {
    const { listLogs } = await openLogWeight(records);
    await pressKeypadKeys('200');
    await pressButton('Save and next');
    await saveWeight('195');
    expect(await listLogs('sable')).toMatchObject([{ weightG: 195 }]);
  });

  it('names the next bird in the toast', async () => {
    await openLogWeight(records);
    await pressKeypadKeys('200');
    await pressButton('Save and next');
    expect(screen.getByTestId('toast')).toHaveTextContent(/Next: Sable/);
  });

  it('offers only Save for the last bird', async () => {
    await openLogWeight(records);
    await pressKeypadKeys('200');
    await pressButton('Save and next');
    expect(screen.queryByRole('button', { name: 'Save and next' })).toBeNull();
  });

  it('logs for the bird chosen in the picker', async () => {
    const { listLogs } = await openLogWeight(records);
    await selectOption('Sable');
    await saveWeight('195');
    expect(await listLogs('sable')).toHaveLength(1);
  });
});

describe('editing', () => {
  async function openEditWeight(weightLog: WeightLog, settings: TestRecords['settings'] = {}) {
    const { database } = await renderApp({ birds: [buildBird()], weightLogs: [weightLog], settings });
    await pressTab('Journal');
    fireEvent.press(await screen.findByTestId('entry-row'));
    await pressButton('Edit');
    return async () => (await listLatestWeightLogs(database, BIRD_ID, 1))[0];
  }

  async function saveNote() {
    await pressButton(/Note, response/);
    await enterText('Note', 'edited');
    await pressButton('Done');
    await pressButton('Save');
  }

  it('keeps 190 g exactly when only the note is edited in ounces', async () => {
    const getStoredLog = await openEditWeight(buildWeightLog({ weightG: 190, feedG: 21 }), {
      weightUnit: 'oz',
    });
    await saveNote();
    expect(await getStoredLog()).toMatchObject({ weightG: 190, feedG: 21, note: 'edited' });
  });

  it('keeps an instant in the repeated DST hour when the picker confirms the same time', async () => {
    const loggedAt = Date.parse('2025-10-26T01:30:20Z');
    const getStoredLog = await openEditWeight(buildWeightLog({ loggedAt }));
    await pickDateTime(/Weighed at/, '2025-10-26 01:30');
    await saveNote();
    expect(await getStoredLog()).toMatchObject({ loggedAt, note: 'edited' });
  });

  it('replaces the stored weight with the first typed digit', async () => {
    const getStoredLog = await openEditWeight(buildWeightLog({ weightG: 200 }));
    await saveWeight('198');
    expect(await getStoredLog()).toMatchObject({ weightG: 198 });
  });
});
