import { fireEvent, screen } from '@testing-library/react-native';

import { createMemoryFile } from '../../../dev/fakes/fakeFiles';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressDialogButton,
  pressTab,
  selectOption,
} from '../../../test/actions';
import { BIRD_ID, buildBird, buildWeightLog, type TestRecords } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { createCsvFile } from '../../../test/spreadsheet';
import { createWorkbookBytes } from '../../../test/workbook';
import { listBirds } from '../../database/birdRepository';
import type { PickedFile } from '../../device/files';
import type { WeightLog } from '../../models/weightLog';

const HEADER = 'Date,Bird,Weight (g)';
const KESTREL_FILE = createCsvFile(HEADER, '2026-01-12,kestrel a,198', '2026-01-13,Kestrel A,201');
const JUNO_FILE = createCsvFile(HEADER, '2026-01-13,Juno,1120');

async function openFile(file: PickedFile | null, records: TestRecords = {}) {
  const app = await renderApp({ birds: [buildBird()], ...records });
  if (file) app.fakes.files.pickQueue.push(file);
  await pressTab('Settings');
  await pressButton(/^Import weights/);
  await pressButton('Choose file');
  const listLogs = () => app.database.getAll<WeightLog>('SELECT * FROM weightLogs ORDER BY loggedAt');
  return { ...app, listLogs };
}

/** Accepts the detected columns and the matched birds. */
async function continueToPreview() {
  await pressButton('Continue');
  await pressButton('Continue');
}

async function openNewBirdForm() {
  await pressButton('Continue');
  await pressButton('Add as a new bird');
}

async function addNewBird() {
  await openNewBirdForm();
  await enterText('Species', 'Red-tailed Hawk');
  await pressButton('Add bird');
}

const createSeasonWorkbook = async () =>
  createMemoryFile(
    'log.xlsx',
    await createWorkbookBytes({
      Juno: [
        ['Date', 'Weight (g)'],
        ['2026-01-13', 1120],
      ],
      'Kestrel A': [
        ['Date', 'Weight (g)'],
        ['2026-01-13', 201],
      ],
    }),
  );

describe('choosing a file', () => {
  it('stays on the first step when the picker is cancelled', async () => {
    await openFile(null);
    expect(screen.getByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
    expect(screen.queryByText('Cannot import this file')).toBeNull();
  });

  it('says how to save a file that is not UTF-8', async () => {
    await openFile(createMemoryFile('log.csv', Uint8Array.of(0xe8, 0x73)));
    expect(screen.getByText(/Save it as “CSV UTF-8” or XLSX/)).toBeOnTheScreen();
  });

  it('imports the chosen sheet for the bird that it is named after', async () => {
    const { listLogs } = await openFile(await createSeasonWorkbook());
    await pressButton(/^Kestrel A/);
    await continueToPreview();
    await pressButton('Import 1 weight');
    expect(await listLogs()).toMatchObject([{ birdId: BIRD_ID, weightG: 201 }]);
  });

  it('offers the other sheets after an import', async () => {
    await openFile(await createSeasonWorkbook());
    await pressButton(/^Kestrel A/);
    await continueToPreview();
    await pressButton('Import 1 weight');
    await pressButton('Another sheet');
    expect(screen.getByText('Which sheet?')).toBeOnTheScreen();
  });
});

describe('columns and questions', () => {
  it('reads a column as the role that the user chooses', async () => {
    await openFile(createCsvFile(`${HEADER},Wind`, '2026-01-13,Kestrel A,201,gusty'));
    await pressButton('Wind: Not imported');
    await selectOption('Note');
    await continueToPreview();
    expect(screen.getByText('Wind: gusty')).toBeOnTheScreen();
  });

  it('asks which of two columns is the weight', async () => {
    await openFile(createCsvFile('Date,Bird,AM (g),PM (g)', '2026-01-13,Kestrel A,198,215'));
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
    await pressButton('Use PM (g) as the weight');
    await continueToPreview();
    expect(screen.getByText('215 g')).toBeOnTheScreen();
  });

  it('applies the answers about date order and unit', async () => {
    const { listLogs } = await openFile(createCsvFile('Date,Bird,Weight', '01/02/2026,Kestrel A,7'));
    await pressButton('Continue');
    expect(screen.getByRole('button', { name: '2 questions left' })).toBeDisabled();
    await selectOption(/^2 Jan 2026/);
    await selectOption('Ounces');
    await continueToPreview();
    await pressButton('Import 1 weight');
    expect(await listLogs()).toMatchObject([
      { loggedAt: Date.parse('2026-01-02T12:00Z'), weightG: 7 * 28.3495 },
    ]);
  });

  it('offers to read a two-digit year first', async () => {
    await openFile(createCsvFile(HEADER, '24-10-13,Kestrel A,198', '24-10-14,Kestrel A,201'));
    await pressButton('Continue');
    await selectOption(/^13 Oct 2024/);
    await continueToPreview();
    expect(screen.getByText('From 13 Oct 2024 to 14 Oct 2024.')).toBeOnTheScreen();
  });

  it('goes back one step at a time', async () => {
    await openFile(KESTREL_FILE);
    await continueToPreview();
    await pressButton('Back');
    expect(screen.getByText('Whose weights are they?')).toBeOnTheScreen();
  });
});

describe('birds', () => {
  it('creates a bird for an unknown name', async () => {
    const { database } = await openFile(JUNO_FILE);
    await addNewBird();
    await pressButton('Continue');
    await pressButton('Import 1 weight');
    expect(await listBirds(database)).toMatchObject([
      { name: 'Juno', species: 'Red-tailed Hawk' },
      { id: BIRD_ID },
    ]);
  });

  it("requires a new bird's species", async () => {
    await openFile(JUNO_FILE);
    await openNewBirdForm();
    await pressButton('Add bird');
    expect(screen.getByText('Enter a species.')).toBeOnTheScreen();
  });

  it('keeps a new bird when the user goes back to the columns', async () => {
    await openFile(JUNO_FILE);
    await addNewBird();
    await pressButton('Back');
    await pressButton('Continue');
    expect(screen.getByText('1 weight for Juno (new bird)')).toBeOnTheScreen();
  });

  it('adds an unknown name to the chosen bird', async () => {
    const { listLogs } = await openFile(JUNO_FILE);
    await pressButton('Continue');
    await pressButton('Choose from my birds');
    await pressButton(/^Kestrel A/);
    await pressButton('Continue');
    await pressButton('Import 1 weight');
    expect(await listLogs()).toMatchObject([{ birdId: BIRD_ID }]);
  });

  it('leaves out a name on request', async () => {
    await openFile(createCsvFile(HEADER, '2026-01-13,Juno,1120', '2026-01-13,Kestrel A,201'));
    await pressButton('Continue');
    await pressButton('Choose from my birds');
    await pressButton('Leave these rows out');
    await pressButton('Continue');
    expect(screen.getByText('1 weight to import')).toBeOnTheScreen();
  });

  it('asks when two birds have the name', async () => {
    await openFile(KESTREL_FILE, { birds: [buildBird(), buildBird({ id: 'bird-2' })] });
    await pressButton('Continue');
    expect(screen.getByText('2 weights · No bird yet')).toBeOnTheScreen();
  });

  it("does not give blank names to the sheet's bird when other rows are named", async () => {
    const rows = [HEADER.split(','), ['2026-01-12', 'Juno', 1120], ['2026-01-13', null, 1114]];
    await openFile(createMemoryFile('log.xlsx', await createWorkbookBytes({ 'Kestrel A': rows })));
    await pressButton('Continue');
    expect(screen.getAllByText('1 weight · No bird yet')).toHaveLength(2);
  });

  it('preselects the bird whose screen opened the import', async () => {
    const { fakes } = await renderApp({ birds: [buildBird()] });
    fakes.files.pickQueue.push(createCsvFile('Date,Weight (g)', '2026-01-13,201'));
    await pressButton('Open Kestrel A');
    await pressButton('Export or import');
    await pressButton(/^Import weights/);
    await pressButton('Choose file');
    await pressButton('Continue');
    expect(screen.getByText('1 weight for Kestrel A')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('lists a problem with its line and cause', async () => {
    await openFile(createCsvFile(HEADER, '2026-01-12,Kestrel A,198', '2026-01-13,Kestrel A,-5'));
    await continueToPreview();
    await selectOption('Problems · 1');
    expect(screen.getByText('Line 3')).toBeOnTheScreen();
    expect(screen.getByText(/^Weight “-5”/)).toBeOnTheScreen();
  });

  it("points out a weight that is far from the bird's others", async () => {
    await openFile(
      createCsvFile(HEADER, '2026-01-11,Kestrel A,198', '2026-01-12,Kestrel A,7', '2026-01-13,Kestrel A,201'),
    );
    await continueToPreview();
    await selectOption('Unusual · 1');
    expect(screen.getByText('7 g')).toBeOnTheScreen();
  });

  it('lists a row without a weight', async () => {
    await openFile(createCsvFile(HEADER, '2026-01-12,Kestrel A,198', '2026-01-13,Kestrel A,'));
    await continueToPreview();
    await selectOption('No weight · 1');
    expect(screen.getByText('2026-01-13 · Kestrel A')).toBeOnTheScreen();
  });

  it('shows further rows on request', async () => {
    await openFile(createCsvFile(HEADER, '2026-01-13,Kestrel A,201\n'.repeat(30)));
    await continueToPreview();
    await pressButton('Show more (5 left)');
    expect(screen.getAllByText('201 g')).toHaveLength(30);
  });

  it('has nothing to import when every row is logged', async () => {
    await openFile(createCsvFile(HEADER, '2026-01-14,Kestrel A,200'), { weightLogs: [buildWeightLog()] });
    await continueToPreview();
    expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
  });
});

describe('importing', () => {
  it('shows the imported weight on the Dashboard', async () => {
    await openFile(KESTREL_FILE);
    await continueToPreview();
    await pressButton('Import 2 weights');
    await pressButton('Done');
    await pressTab('Dashboard');
    expect(screen.getByText('201 g')).toBeOnTheScreen();
  });

  it('runs once for a double tap', async () => {
    await openFile(KESTREL_FILE);
    await continueToPreview();
    const button = screen.getByRole('button', { name: 'Import 2 weights' });
    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();
    expect(screen.getByText('2 weights imported')).toBeOnTheScreen();
  });

  it('can be retried after the write fails', async () => {
    const { fakes, listLogs } = await openFile(KESTREL_FILE);
    await continueToPreview();
    fakes.databaseControl.mode = 'writes fail';
    await pressButton('Import 2 weights');
    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    fakes.databaseControl.mode = 'working';
    await pressButton('Import 2 weights');
    expect(await listLogs()).toHaveLength(2);
  });

  it('is undone from the summary', async () => {
    const weightLogs = [buildWeightLog()];
    const { listLogs } = await openFile(KESTREL_FILE, { weightLogs });
    await continueToPreview();
    await pressButton('Import 2 weights');
    await pressButton('Undo import');
    await pressDialogButton('Remove');
    expect(await listLogs()).toEqual(weightLogs);
  });
});
