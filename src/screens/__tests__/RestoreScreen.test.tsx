import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { createMemoryFile } from '../../../dev/fakes/fakeFiles';
import { flushUpdates, pressButton, pressTab } from '../../../test/actions';
import { buildBackupZip, buildJsonExport, type PhoneData } from '../../../test/backups';
import {
  buildBird,
  buildFlight,
  buildHealthNote,
  buildWeightLog,
  type TestRecords,
} from '../../../test/records';
import { renderApp, TEST_NOW } from '../../../test/renderApp';
import { listBirds } from '../../database/birdRepository';

const BACKUP = {
  birds: [buildBird({ photoUri: 'photos/a.jpg' })],
  weightLogs: [buildWeightLog(), buildWeightLog()],
  flights: [buildFlight()],
  healthNotes: [buildHealthNote()],
  settings: { weightUnit: 'oz' },
  photos: { 'photos/a.jpg': btoa('photo') },
} satisfies PhoneData;

async function openRestore(records: TestRecords = {}) {
  const app = await renderApp(records);
  await pressTab('Settings');
  await pressButton('Restore');
  return app;
}

async function previewFile(bytes: Uint8Array, records?: TestRecords) {
  const app = await openRestore(records);
  app.fakes.files.pickQueue.push(createMemoryFile('backup.zip', bytes));
  await pressButton('Choose a file');
  return app;
}

it('restores from the empty Dashboard, and shows the bird in the restored unit', async () => {
  const file = createMemoryFile('backup.zip', await buildBackupZip(BACKUP));
  const { fakes } = await renderApp();
  fakes.files.pickQueue.push(file);
  await pressButton('Restore a backup');
  await pressButton('Choose a file');
  await pressButton('Restore');
  await pressButton('Done');
  expect(screen.getByText('Kestrel A')).toBeOnTheScreen();
  expect(screen.getByText('7.05 oz')).toBeOnTheScreen();
});

it('schedules a restored reminder', async () => {
  const settings = { weightReminderOn: true, weightReminderTime: '06:30' };
  const { fakes } = await previewFile(await buildBackupZip({ ...BACKUP, settings }));
  await pressButton('Restore');
  expect([...fakes.notifications.schedules.values()]).toMatchObject([{ hour: 6, minute: 30 }]);
});

it('stays on the first step when the picker is cancelled', async () => {
  await openRestore();
  await pressButton('Choose a file');
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

it('previews what is added to each bird', async () => {
  await previewFile(await buildBackupZip(BACKUP));
  expect(screen.getByText('Adds 2 weights, 1 flight, 1 health note, the photo')).toBeOnTheScreen();
});

it('previews what is updated', async () => {
  const [bird, weightLog] = [buildBird(), buildWeightLog()];
  const bytes = await buildBackupZip({
    birds: [{ ...bird, updatedAt: TEST_NOW }],
    weightLogs: [{ ...weightLog, updatedAt: TEST_NOW }],
  });
  await previewFile(bytes, { birds: [bird], weightLogs: [weightLog] });
  expect(screen.getByText('Updates the profile, 1 weight')).toBeOnTheScreen();
});

it('points out a different bird of the same name', async () => {
  await previewFile(await buildBackupZip(BACKUP), { birds: [buildBird({ id: 'local' })] });
  expect(screen.getByText('Same name, different bird')).toBeOnTheScreen();
});

it('says that a JSON export lacks the photo', async () => {
  await previewFile(await buildJsonExport(BACKUP));
  expect(screen.getByText('The photo is not in this file.')).toBeOnTheScreen();
});

it('changes nothing when the preview is left', async () => {
  const { database } = await previewFile(await buildBackupZip(BACKUP));
  await pressButton('Back');
  expect(await listBirds(database)).toEqual([]);
});

it('offers no restore when the phone already has every record', async () => {
  await previewFile(await buildJsonExport(BACKUP), BACKUP);
  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});

it('shows the cause of a refusal', async () => {
  await previewFile(strToU8('Date,Weight'));
  expect(screen.getByText(/This is not a Tiercel backup/)).toBeOnTheScreen();
});

it('previews another file after a refusal', async () => {
  const file = createMemoryFile('second.zip', await buildBackupZip(BACKUP));
  const { fakes } = await previewFile(strToU8('Date,Weight'));
  fakes.files.pickQueue.push(file);
  await pressButton('Choose another file');
  expect(screen.getByText('second.zip')).toBeOnTheScreen();
});

it('reports a failed write, and restores on the next attempt', async () => {
  const { fakes } = await previewFile(await buildBackupZip(BACKUP));
  fakes.databaseControl.mode = 'writes fail';
  await pressButton('Restore');
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  fakes.databaseControl.mode = 'working';
  await pressButton('Restore');
  expect(screen.getByLabelText('Weights: 2')).toBeOnTheScreen();
});

it('shows progress and stays open while the restore runs', async () => {
  const { fakes } = await previewFile(await buildBackupZip(BACKUP));
  let finishWrite!: () => void;
  jest
    .spyOn(fakes.photoStore, 'writeBytes')
    .mockReturnValue(new Promise((resolve) => (finishWrite = resolve)));
  await pressButton('Restore');
  await pressButton('Back');
  expect(screen.getByRole('progressbar', { name: 'Restoring' })).toBeOnTheScreen();
  finishWrite();
  await flushUpdates();
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
});
