import { fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  flushUpdates,
  pickDateTime,
  pressButton,
  pressDialogButton,
  pressTab,
  selectOption,
} from '../../../test/actions';
import { createTestFakes, PICKED_PHOTO_BASE64 } from '../../../test/fakes';
import {
  BIRD_ID,
  buildBird,
  buildFlight,
  buildHealthNote,
  buildWeightLog,
  type TestRecords,
} from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { getBird, listBirds } from '../../database/birdRepository';

async function fillNewBird(records: TestRecords = {}) {
  const app = await renderApp(records);
  await pressButton('Add Bird');
  await enterText('Name', 'Kestrel A');
  await enterText('Species', 'Common Kestrel');
  return app;
}

async function editBird(records: TestRecords = {}, fakes = createTestFakes()) {
  const app = await renderApp({ birds: [buildBird()], ...records }, { fakes });
  await pressButton('Open Kestrel A');
  await pressButton('Edit');
  return app;
}

describe('adding', () => {
  it('shows the saved bird on the Dashboard', async () => {
    await fillNewBird();
    await enterText('Target minimum', '190');
    await enterText('Target maximum', '205');
    await pressButton('Save');
    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'Open Kestrel A' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Target 190–205 g')).toBeOnTheScreen();
  });

  it('stores the optional details', async () => {
    const { database } = await fillNewBird();
    for (const option of ['Female', 'Advanced', 'Hunting']) await selectOption(option);
    await enterText('Hatch year', '2023');
    await enterText('Ring or ID', ' 4471W ');
    await pressButton('Save');
    expect(await listBirds(database)).toMatchObject([
      { sex: 'Female', trainingStage: 'Advanced', status: 'Hunting', hatchYear: 2023, ringId: '4471W' },
    ]);
  });

  it('blocks a minimum above the maximum, with an error on both fields', async () => {
    const { database } = await fillNewBird();
    await enterText('Target minimum', '210');
    await enterText('Target maximum', '200');
    await pressButton('Save');
    expect(screen.getByText('Must be below the maximum.')).toBeOnTheScreen();
    expect(screen.getByText('Must be above the minimum.')).toBeOnTheScreen();
    expect(await listBirds(database)).toEqual([]);
  });

  it('clears both target errors when one target is corrected', async () => {
    await fillNewBird();
    await enterText('Target minimum', '210');
    await enterText('Target maximum', '200');
    await pressButton('Save');
    await enterText('Target maximum', '220');
    expect(screen.queryByText(/^Must be/)).toBeNull();
  });

  it.each([
    ['Name', '  ', 'Enter a name.'],
    ['Name', 'x'.repeat(41), 'Use at most 40 characters.'],
    ['Species', '', 'Enter a species.'],
    ['Hatch year', '1949', 'Enter a year from 1950 to this year.'],
    ['Hatch year', '2027', 'Enter a year from 1950 to this year.'],
    ['Target maximum', '10001', 'Enter a weight between 1 g and 10 kg (22 lb).'],
    ['Target maximum', '1,250', 'Type 1250 or 1.250, whichever you mean.'],
  ])('refuses %s "%s"', async (label, text, expectedMessage) => {
    await fillNewBird();
    await enterText(label, text);
    await pressButton('Save');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('fills the species from a suggestion', async () => {
    await fillNewBird();
    await enterText('Species', 'gos');
    await pressButton('Northern Goshawk');
    expect(screen.getByLabelText('Species')).toHaveDisplayValue('Northern Goshawk');
  });

  it('takes a target in pounds and ounces', async () => {
    const { database } = await fillNewBird({ settings: { weightUnit: 'lboz' } });
    await enterText('Target minimum, pounds', '2');
    await enterText('Target minimum, ounces', '1,25');
    await pressButton('Save');
    expect(await listBirds(database)).toMatchObject([{ targetMinG: expect.closeTo(942.62) }]);
  });

  it('stores one bird after a double tap on Save', async () => {
    const { database } = await fillNewBird();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
    expect(await listBirds(database)).toHaveLength(1);
  });

  it('keeps the typed text when the user cancels leaving', async () => {
    await fillNewBird();
    await pressButton('Back');
    await pressDialogButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kestrel A');
  });
});

describe('editing', () => {
  it('keeps unedited targets exactly when the unit is ounces', async () => {
    const { database } = await editBird({ settings: { weightUnit: 'oz' } });
    await enterText('Name', 'Pip');
    await pressButton('Save');
    expect(await getBird(database, BIRD_ID)).toMatchObject({ name: 'Pip', targetMinG: 190, targetMaxG: 205 });
  });

  it('keeps the typed text when the database cannot be read during Save', async () => {
    const { fakes } = await editBird();
    await enterText('Name', 'Pip');
    fakes.databaseControl.mode = 'reads fail';
    await pressButton('Save');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pip');
  });

  it('returns to Bird Detail with the change', async () => {
    await editBird();
    await enterText('Name', 'Pip');
    await pressButton('Save');
    expect(screen.getByRole('heading', { name: 'Pip' })).toBeOnTheScreen();
  });
});

describe('photo', () => {
  const OLD_PHOTO_PATH = 'photos/old.jpg';

  function editBirdWithPhoto() {
    const fakes = createTestFakes();
    fakes.photoStorage.set(OLD_PHOTO_PATH, btoa('old photo'));
    return editBird({ birds: [buildBird({ photoUri: OLD_PHOTO_PATH })] }, fakes);
  }

  it('replaces the old file with the picked one', async () => {
    const { database, fakes } = await editBirdWithPhoto();
    await pressButton('Gallery');
    await pressButton('Save');
    const bird = await getBird(database, BIRD_ID);
    expect([...fakes.photoStorage]).toEqual([[bird?.photoUri, PICKED_PHOTO_BASE64]]);
  });

  it('deletes the file of a removed photo', async () => {
    const { fakes } = await editBirdWithPhoto();
    await pressButton('Remove photo');
    await pressButton('Save');
    expect(fakes.photoStorage.size).toBe(0);
  });

  it('keeps only the old file when the write fails', async () => {
    const { fakes } = await editBirdWithPhoto();
    await pressButton('Camera');
    fakes.databaseControl.mode = 'writes fail';
    await pressButton('Save');
    expect([...fakes.photoStorage.keys()]).toEqual([OLD_PHOTO_PATH]);
  });

  it('deletes the file with its bird', async () => {
    const { fakes } = await editBirdWithPhoto();
    await pressButton(/Delete bird/);
    await pressDialogButton('Delete');
    expect(fakes.photoStorage.size).toBe(0);
  });

  it('saves the bird without a photo when permission is denied', async () => {
    const { database, fakes } = await fillNewBird();
    fakes.photoPicker.control.mode = 'denied';
    await pressButton('Camera');
    expect(screen.getByText(/save the bird without a photo/)).toBeOnTheScreen();
    await pressButton('Save');
    expect(await listBirds(database)).toMatchObject([{ photoUri: null }]);
  });

  it('ignores a second tap while the picker is open', async () => {
    const { fakes } = await fillNewBird();
    fakes.photoPicker.pickPhoto = jest.fn(() => new Promise(() => undefined));
    await pressButton('Camera');
    await pressButton('Camera');
    expect(fakes.photoPicker.pickPhoto).toHaveBeenCalledTimes(1);
  });

  it('disables Save until the picked photo is encoded', async () => {
    const { fakes } = await fillNewBird();
    fakes.photoPicker.pickPhoto = () => new Promise(() => undefined);
    await pressButton('Gallery');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('opens the saved photo from Bird Detail', async () => {
    await editBirdWithPhoto();
    await pressButton('Back');
    await pressButton('View photo');
    expect(screen.getByLabelText('Photo of Kestrel A')).toBeOnTheScreen();
  });

  it('restores the form and the photo after the process dies during a pick', async () => {
    const { database, fakes, restart } = await fillNewBird();
    fakes.photoPicker.pickPhoto = () => new Promise(() => undefined);
    fakes.photoPicker.getInterruptedPick = async () => ({ status: 'picked', base64: PICKED_PHOTO_BASE64 });
    await pressButton('Camera');
    await restart();
    await pressButton('Save');
    expect(await listBirds(database)).toMatchObject([
      { name: 'Kestrel A', photoUri: expect.stringMatching(/^photos\//) },
    ]);
  });
});

describe('deleting and archiving', () => {
  const entries = {
    weightLogs: [buildWeightLog(), buildWeightLog()],
    flights: [buildFlight()],
    healthNotes: [buildHealthNote()],
  };

  it('says how many entries a deletion removes', async () => {
    await editBird(entries);
    await pressButton(/Delete bird/);
    expect(screen.getByText('Delete Kestrel A and 4 entries?')).toBeOnTheScreen();
  });

  it('removes a deleted bird’s entries from the Journal and its totals', async () => {
    await editBird(entries);
    await pressButton(/Delete bird/);
    await pressDialogButton('Delete');
    await pressTab('Journal');
    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight/feed logs: 0')).toBeOnTheScreen();
  });

  it('archives from the delete confirmation, with a reason and a date', async () => {
    await editBird(entries);
    await pressButton(/Delete bird/);
    await pressDialogButton('Archive instead');
    await selectOption('Reason: Released');
    await pickDateTime(/Today/, '2026-01-02');
    await pressButton('Archive');
    expect(screen.getByText('Released · 2 Jan 2026')).toBeOnTheScreen();
  });

  it('needs a reason to archive', async () => {
    await editBird();
    await pressButton(/Archive bird/);
    await pressButton('Archive');
    expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
  });

  const archivedBird = buildBird({ id: 'ember', name: 'Ember', archiveReason: 'Retired', archivedAt: 0 });

  it('leaves an archived bird out of the logging picker', async () => {
    await renderApp({ birds: [buildBird(), archivedBird] });
    await pressButton('Log Weight');
    expect(screen.getAllByRole('radio')).toEqual([screen.getByRole('radio', { name: 'Kestrel A' })]);
  });

  it('brings an archived bird back to the Dashboard', async () => {
    await renderApp({ birds: [archivedBird] });
    await pressButton('Archived birds (1)');
    await pressButton(/Ember/);
    await pressButton('Bring back');
    await pressButton('Back');
    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'Weigh Ember' })).toBeOnTheScreen();
  });
});
