import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTestPhone, readAllRecords } from '../../../../test/backups';
import { openTestDatabase } from '../../../../test/database';
import recordsV1 from '../../../../test/fixtures/records-v1.json';
import type { Database } from '../../../database/connection';

// The fixtures are never regenerated. If a test here fails, add a migration or a record conversion.

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../../../../test/fixtures');
const { records, photos, databaseOnly } = recordsV1;

it('restores every field and the photo of backup-v1.zip', async () => {
  const phone = await createTestPhone();
  await phone.restore(readFileSync(path.join(FIXTURE_DIRECTORY, 'backup-v1.zip')));
  expect(await phone.readData()).toEqual({ ...records, photos });
});

describe('database-v1.sqlite', () => {
  let temporaryDirectory: string;
  let database: Database;

  beforeAll(async () => {
    temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tiercel-'));
    const copyPath = path.join(temporaryDirectory, 'tiercel.db');
    copyFileSync(path.join(FIXTURE_DIRECTORY, 'database-v1.sqlite'), copyPath);
    database = await openTestDatabase(copyPath);
  });

  afterAll(async () => {
    await database.close();
    rmSync(temporaryDirectory, { recursive: true });
  });

  it('keeps every field of every record after migration', async () => {
    const flights = [...records.flights, databaseOnly.pausedFlight];
    expect(await readAllRecords(database)).toEqual({ ...records, flights });
  });

  it.each(['activeRecording', 'localState'] as const)(
    'keeps the rows of %s after migration',
    async (tableName) => {
      expect(await database.getAll(`SELECT * FROM ${tableName}`)).toEqual(databaseOnly[tableName]);
    },
  );

  it('has the schema of a new database after migration', async () => {
    const readSchema = async (source: Database) => ({
      version: await source.getFirst('PRAGMA user_version'),
      objects: await source.getAll('SELECT type, name, sql FROM sqlite_schema ORDER BY name'),
    });
    expect(await readSchema(database)).toEqual(await readSchema(await openTestDatabase()));
  });
});
