import { fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  flushUpdates,
  pickDateTime,
  pressButton,
  pressTab,
  selectOption,
} from '../../../test/actions';
import { BIRD_ID, buildBird, buildHealthNote } from '../../../test/records';
import { renderApp, TEST_NOW } from '../../../test/renderApp';
import { getHealthNote, listLatestHealthNotes } from '../../database/healthNoteRepository';
import type { HealthNote } from '../../models/healthNote';

const SABLE = buildBird({ id: 'sable', name: 'Sable' });
const DAY_MS = 86_400_000;

async function launchWithNotes(healthNotes: HealthNote[]) {
  const app = await renderApp({ birds: [buildBird(), SABLE], healthNotes });
  return { ...app, listNotes: (birdId = BIRD_ID) => listLatestHealthNotes(app.database, birdId, 10) };
}

describe('a new note', () => {
  async function openForm(healthNotes: HealthNote[] = []) {
    const app = await launchWithNotes(healthNotes);
    await pressButton('Health Note');
    return app;
  }

  it('stores every field', async () => {
    const { listNotes } = await openForm();
    await selectOption('Sable');
    await pickDateTime(/Noted at/, '2026-01-13 17:40');
    await selectOption('4');
    await selectOption('Plumage: Imping needed');
    await selectOption('Molt stage: Late');
    await enterText('Notes', ' Left deck feather ');
    await pressButton('Save');
    expect(await listNotes(SABLE.id)).toMatchObject([
      {
        notedAt: Date.parse('2026-01-13T17:40:00Z'),
        wellness: 4,
        plumage: 'Imping needed',
        moltStage: 'Late',
        notes: 'Left deck feather',
        updatedAt: TEST_NOW,
      },
    ]);
  });

  it('needs a wellness rating', async () => {
    const { listNotes } = await openForm();
    await pressButton('Save');
    expect(screen.getByText('Choose a rating.')).toBeOnTheScreen();
    expect(await listNotes()).toEqual([]);
  });

  it('puts the chosen wellness rating into words', async () => {
    await openForm();
    await selectOption('2');
    expect(screen.getByText('Unwell')).toBeOnTheScreen();
  });

  it('refuses a future time', async () => {
    const { listNotes } = await openForm();
    await selectOption('4');
    await pickDateTime(/Noted at/, '2026-01-14 14:11');
    await pressButton('Save');
    expect(screen.getByText(/in the future/)).toBeOnTheScreen();
    expect(await listNotes()).toEqual([]);
  });

  it('starts from the molt stage of the selected bird’s latest note', async () => {
    await openForm([
      buildHealthNote({ moltStage: 'Mid' }),
      buildHealthNote({ birdId: SABLE.id, moltStage: 'Late' }),
    ]);
    expect(screen.getByRole('radio', { name: 'Molt stage: Mid' })).toBeChecked();
    await selectOption('Sable');
    expect(screen.getByRole('radio', { name: 'Molt stage: Late' })).toBeChecked();
  });

  it('keeps a chosen molt stage when the bird changes', async () => {
    await openForm([buildHealthNote({ birdId: SABLE.id, moltStage: 'Late' })]);
    await selectOption('Molt stage: Starting');
    await selectOption('Sable');
    expect(screen.getByRole('radio', { name: 'Molt stage: Starting' })).toBeChecked();
  });

  it('stores one row after a double tap on Save', async () => {
    const { listNotes } = await openForm();
    await selectOption('4');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
    expect(await listNotes()).toHaveLength(1);
  });

  it('keeps its contents when the write fails', async () => {
    const { fakes } = await openForm();
    await selectOption('4');
    await enterText('Notes', 'Sneezing');
    fakes.databaseControl.mode = 'writes fail';
    await pressButton('Save');
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Sneezing');
  });

  it('asks before discarding typed text, also after the bird changes', async () => {
    await openForm();
    await enterText('Notes', 'Sneezing');
    await selectOption('Sable');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  async function openEditor(healthNote: HealthNote) {
    const app = await launchWithNotes([healthNote]);
    await pressTab('Journal');
    await pressButton(/Good plumage/);
    await pressButton('Edit');
    return app;
  }

  it('shows the change in Entry Detail', async () => {
    await openEditor(buildHealthNote());
    await selectOption('2');
    await pressButton('Save');
    expect(screen.getByText('Wellness, 2 of 5')).toBeOnTheScreen();
  });

  it('keeps the instant of a note in the repeated DST hour', async () => {
    const healthNote = buildHealthNote({ notedAt: Date.parse('2025-10-26T01:30:27.500+00:00') });
    const { database } = await openEditor(healthNote);
    await pickDateTime(/Noted at/, '2025-10-26 01:30');
    await enterText('Notes', 'Roused twice');
    await pressButton('Save');
    expect(await getHealthNote(database, healthNote.id)).toEqual({
      ...healthNote,
      notes: 'Roused twice',
      updatedAt: TEST_NOW,
    });
  });

  it('moves a note to another bird without changing its molt stage', async () => {
    const { listNotes } = await openEditor(buildHealthNote({ moltStage: 'Mid' }));
    await selectOption('Sable');
    await pressButton('Save');
    expect(await listNotes(SABLE.id)).toMatchObject([{ moltStage: 'Mid' }]);
  });
});

describe('the medical card', () => {
  /** Note N is N days old. */
  function buildDailyNotes(noteCount: number) {
    return Array.from({ length: noteCount }, (_, age) =>
      buildHealthNote({ notedAt: TEST_NOW - age * DAY_MS, notes: `Note ${age}` }),
    );
  }

  async function openMedicalCard(healthNotes: HealthNote[]) {
    await launchWithNotes(healthNotes);
    await pressButton('Open Kestrel A');
    await selectOption('Medical card');
  }

  it('omits the notes of other birds', async () => {
    await openMedicalCard([buildHealthNote({ birdId: SABLE.id })]);
    expect(screen.getByText('No health notes yet')).toBeOnTheScreen();
  });

  it('lists notes newest first', async () => {
    await openMedicalCard(buildDailyNotes(3));
    expect(screen.getAllByText(/^Note \d/).map(({ props }) => props.children)).toEqual([
      'Note 0',
      'Note 1',
      'Note 2',
    ]);
  });

  it('shows ten notes, and older ones on request', async () => {
    await openMedicalCard(buildDailyNotes(12));
    expect(screen.getAllByTestId('health-note')).toHaveLength(10);
    await pressButton('Show older notes');
    expect(screen.getAllByTestId('health-note')).toHaveLength(12);
  });

  it('shows a note written from Bird Detail', async () => {
    await openMedicalCard([]);
    await pressButton('Add health note');
    await selectOption('3');
    await pressButton('Save');
    expect(screen.getByTestId('health-note')).toHaveTextContent(/Fair · 3 of 5/);
  });
});
