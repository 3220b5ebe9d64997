import { readFileSync } from 'node:fs';

import { strFromU8, strToU8, type Unzipped, unzipSync, zipSync } from 'fflate';

import { createMemoryFile } from '../dev/fakes/fakeFiles';
import type { SqlExecutor } from '../src/database/connection';
import { convertFlightRow, type FlightRow } from '../src/database/flightRepository';
import { ROUTE_POINT_TABLE } from '../src/database/routePointRepository';
import { getSettings } from '../src/database/settingsRepository';
import type { Bird } from '../src/models/bird';
import type { RoutePoint } from '../src/models/flight';
import type { HealthNote } from '../src/models/healthNote';
import type { WeightLog } from '../src/models/weightLog';
import { createBackup } from '../src/services/backup/createBackup';
import { exportJson } from '../src/services/backup/exportJson';
import { restoreBackup } from '../src/services/backup/restoreBackup';

import { openTestDatabase } from './database';
import { createTestFakes } from './fakes';
import { insertRecords, type TestRecords } from './records';

export interface PhoneData extends TestRecords {
  /** Base64 by path. */
  photos?: Record<string, string>;
}

/** Reads every table in insertion order, without the export's own queries. */
export async function readAllRecords(executor: SqlExecutor) {
  const readTable = <Row>(name: string, columns = '*') =>
    executor.getAll<Row>(`SELECT ${columns} FROM ${name} ORDER BY rowid`);
  return {
    birds: await readTable<Bird>('birds'),
    weightLogs: await readTable<WeightLog>('weightLogs'),
    healthNotes: await readTable<HealthNote>('healthNotes'),
    flights: (await readTable<FlightRow>('flights')).map(convertFlightRow),
    routePoints: await readTable<RoutePoint>('routePoints', ROUTE_POINT_TABLE.columns.join()),
    settings: await getSettings(executor),
  };
}

/** A service context on its own database and photo store. */
export async function createTestPhone({ photos = {}, ...records }: PhoneData = {}, databasePath?: string) {
  const context = { ...createTestFakes(), database: await openTestDatabase(databasePath) };
  await insertRecords(context.database, records);
  for (const [path, base64] of Object.entries(photos)) context.photoStorage.set(path, base64);
  return {
    ...context,
    restore: (bytes: Uint8Array) => restoreBackup(context, createMemoryFile('picked', bytes)),
    readData: async () => ({
      ...(await readAllRecords(context.database)),
      photos: Object.fromEntries(context.photoStorage),
    }),
  };
}

async function writeFile(writeSnapshot: typeof createBackup, data: PhoneData): Promise<Uint8Array> {
  const phone = await createTestPhone(data);
  const { uri } = await writeSnapshot(phone);
  return phone.files.exportedFiles.get(uri)!;
}

export const buildBackupZip = (data: PhoneData) => writeFile(createBackup, data);
export const buildJsonExport = (data: PhoneData) => writeFile(exportJson, data);

/** Repacks an archive with valid CRCs. */
export function editZip(bytes: Uint8Array, editEntries: (entries: Unzipped) => void): Uint8Array {
  const entries = unzipSync(bytes);
  editEntries(entries);
  return zipSync(entries);
}

/** Reads backup-v1.zip as another tool zipped it again. */
export function readRepackedFixture(fileName: string): Uint8Array {
  return Uint8Array.from(readFileSync(`test/fixtures/repacked/${fileName}`));
}

/** Replaces top-level fields of a JSON document; `undefined` removes one. */
export function editJson(bytes: Uint8Array, fields: Record<string, unknown>): Uint8Array {
  return strToU8(JSON.stringify({ ...JSON.parse(strFromU8(bytes)), ...fields }));
}

export function buildRoute(flightId: string, latitudes: readonly number[]): RoutePoint[] {
  return latitudes.map((lat, seq) => ({
    flightId,
    seq,
    segmentIndex: 0,
    lat,
    lon: -1.31,
    accuracyM: null,
    recordedAt: null,
  }));
}
