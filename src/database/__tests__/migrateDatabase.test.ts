import { openTestDatabase } from '../../../test/database';
import {
  buildBird,
  buildFlight,
  buildHealthNote,
  buildWeightLog,
  insertRecords,
} from '../../../test/records';
import type { Database } from '../connection';
import { migrateDatabase, MIGRATIONS } from '../migrateDatabase';

const TABLE_NAMES = ['birds', 'weightLogs', 'healthNotes', 'flights', 'settings'];

async function openFilledDatabase(): Promise<Database> {
  const database = await openTestDatabase();
  await insertRecords(database, {
    birds: [buildBird()],
    weightLogs: [buildWeightLog({ note: 'keen' })],
    healthNotes: [buildHealthNote()],
    flights: [buildFlight()],
    settings: { weightUnit: 'oz' },
  });
  return database;
}

function readAllRows(database: Database): Promise<unknown[][]> {
  return Promise.all(TABLE_NAMES.map((tableName) => database.getAll(`SELECT * FROM ${tableName}`)));
}

it('keeps every field through an upgrade', async () => {
  const database = await openFilledDatabase();
  const expectedRows = await readAllRows(database);
  await migrateDatabase(database, [...MIGRATIONS, 'CREATE TABLE added (id TEXT)']);
  expect(await readAllRows(database)).toEqual(expectedRows);
});

it('applies a migration only once', async () => {
  const database = await openTestDatabase();
  const migrations = [...MIGRATIONS, 'CREATE TABLE added (id TEXT)'];
  await migrateDatabase(database, migrations);
  await migrateDatabase(database, migrations);
  expect(await database.getFirst('PRAGMA user_version')).toEqual({ user_version: migrations.length });
});

it('leaves the database intact when a migration fails halfway', async () => {
  const database = await openFilledDatabase();
  const expectedRows = await readAllRows(database);
  const result = migrateDatabase(database, [...MIGRATIONS, 'DELETE FROM weightLogs; SELECT * FROM missing']);
  await expect(result).rejects.toThrow('no such table');
  expect(await readAllRows(database)).toEqual(expectedRows);
  expect(await database.getFirst('PRAGMA user_version')).toEqual({ user_version: MIGRATIONS.length });
});

it('refuses a database with a newer schema version', async () => {
  const database = await openTestDatabase();
  await database.execute('PRAGMA user_version = 999');
  await expect(migrateDatabase(database)).rejects.toThrow('schemaVersion 999 exceeds');
});
