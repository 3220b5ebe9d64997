import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildRoute, createTestPhone, type PhoneData } from '../../../../test/backups';
import { buildBird, buildFlight, buildHealthNote, buildWeightLog } from '../../../../test/records';
import { confirmBackup } from '../backupStatus';
import { createBackup } from '../createBackup';
import { deleteAllData } from '../deleteAllData';

const PRIVATE_TEXT = 'Roosts in the north quarry';
const DATA: PhoneData = {
  birds: [buildBird({ name: PRIVATE_TEXT, photoUri: 'photos/a.jpg' })],
  weightLogs: Array.from({ length: 500 }, () => buildWeightLog({ note: PRIVATE_TEXT })),
  healthNotes: [buildHealthNote({ notes: PRIVATE_TEXT })],
  flights: [buildFlight({ id: 'flight-1', notes: PRIVATE_TEXT })],
  routePoints: buildRoute('flight-1', [51]),
  settings: { weightUnit: 'oz' },
  photos: { 'photos/a.jpg': btoa('photo') },
};

it('empties every table of the schema', async () => {
  const phone = await createTestPhone(DATA);
  await confirmBackup(phone.database, Date.now());
  await deleteAllData(phone);

  const tables = await phone.database.getAll<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rows = await Promise.all(tables.map(({ name }) => phone.database.getAll(`SELECT * FROM ${name}`)));
  expect(rows.flat()).toEqual([]);
});

it('deletes photos and cached exports', async () => {
  const phone = await createTestPhone(DATA);
  await createBackup(phone);
  await deleteAllData(phone);
  expect([...phone.photoStorage.keys(), ...phone.files.exportedFiles.keys()]).toEqual([]);
});

it('leaves no deleted text in the files of the open database', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'tiercel-'));
  const findFilesWithText = () =>
    readdirSync(directory).filter((name) => readFileSync(path.join(directory, name)).includes(PRIVATE_TEXT));
  const phone = await createTestPhone(DATA, path.join(directory, 'tiercel.db'));
  try {
    expect(findFilesWithText()).not.toEqual([]);
    await deleteAllData(phone);
    expect(findFilesWithText()).toEqual([]);
  } finally {
    await phone.database.close();
    rmSync(directory, { recursive: true });
  }
});

it('allows a backup to be restored afterwards, with the same photo bytes', async () => {
  const phone = await createTestPhone(DATA);
  const dataBefore = await phone.readData();
  const bytes = phone.files.exportedFiles.get((await createBackup(phone)).uri)!;
  await deleteAllData(phone);
  await phone.restore(bytes);
  expect(await phone.readData()).toEqual(dataBefore);
});
