import type { Bird } from '../models/bird';
import type { Flight, RoutePoint } from '../models/flight';
import type { HealthNote } from '../models/healthNote';
import type { WeightLog } from '../models/weightLog';

import { BIRD_TABLE } from './birdRepository';
import type { SqlExecutor } from './connection';
import { FLIGHT_TABLE } from './flightRepository';
import { HEALTH_NOTE_TABLE } from './healthNoteRepository';
import { ROUTE_POINT_TABLE } from './routePointRepository';
import type { Table } from './table';
import { WEIGHT_LOG_TABLE } from './weightLogRepository';

/** The row type of each table that is backed up. */
export interface RecordTypes {
  birds: Bird;
  weightLogs: WeightLog;
  healthNotes: HealthNote;
  flights: Flight;
  routePoints: RoutePoint;
}

export type RecordTableName = keyof RecordTypes;
export type EntryTableName = 'weightLogs' | 'healthNotes' | 'flights';
export type RowCounts = Record<RecordTableName, number>;

/** A parent precedes its children. */
export const RECORD_TABLES: { [Name in RecordTableName]: Table<RecordTypes[Name]> } = {
  birds: BIRD_TABLE,
  weightLogs: WEIGHT_LOG_TABLE,
  healthNotes: HEALTH_NOTE_TABLE,
  flights: FLIGHT_TABLE,
  routePoints: ROUTE_POINT_TABLE,
};

export const RECORD_TABLE_NAMES = Object.keys(RECORD_TABLES) as RecordTableName[];
const ENTRY_TABLE_NAMES: readonly EntryTableName[] = ['weightLogs', 'healthNotes', 'flights'];

export function mapRecordTables<Value>(
  getValue: (tableName: RecordTableName) => Value,
): Record<RecordTableName, Value> {
  const entries = RECORD_TABLE_NAMES.map((tableName) => [tableName, getValue(tableName)]);
  return Object.fromEntries(entries);
}

export async function countRows(executor: SqlExecutor): Promise<RowCounts> {
  const columns = RECORD_TABLE_NAMES.map((name) => `(SELECT count(*) FROM ${name}) AS ${name}`);
  const row = await executor.getFirst<RowCounts>(`SELECT ${columns.join()}`);
  return mapRecordTables((tableName) => row?.[tableName] ?? 0);
}

/** True when an entry has `since < updatedAt <= until`. Scans from the newest row, which matches soonest. */
export async function hasEntryUpdatedBetween(
  executor: SqlExecutor,
  since: number,
  until: number,
): Promise<boolean> {
  for (const tableName of ENTRY_TABLE_NAMES) {
    const row = await executor.getFirst(
      `SELECT 1 FROM ${tableName} WHERE updatedAt > ? AND updatedAt <= ? ORDER BY rowid DESC LIMIT 1`,
      [since, until],
    );
    if (row !== null) return true;
  }
  return false;
}

/** Returns 0 for an empty table. */
export async function getLastRowId(executor: SqlExecutor, tableName: RecordTableName): Promise<number> {
  const row = await executor.getFirst<{ lastRowId: number | null }>(
    `SELECT max(rowid) AS lastRowId FROM ${tableName}`,
  );
  return row?.lastRowId ?? 0;
}

export interface StoredVersion {
  id: string;
  rowId: number;
  updatedAt: number;
}

/** Returns the stored rows among `ids`, by id. */
export async function getStoredVersions(
  executor: SqlExecutor,
  tableName: EntryTableName,
  ids: readonly string[],
): Promise<Map<string, StoredVersion>> {
  const versions = await executor.getAll<StoredVersion>(
    `SELECT entry.id, entry.rowid AS rowId, entry.updatedAt
     FROM json_each(?) AS requested JOIN ${tableName} AS entry ON entry.id = requested.value`,
    [JSON.stringify(ids)],
  );
  return new Map(versions.map((version) => [version.id, version]));
}

/** Leaves `updatedAt` as it is: a restored photo is not an edit of the bird. */
export async function updatePhotoUri(executor: SqlExecutor, { id, photoUri }: Bird): Promise<void> {
  await executor.run('UPDATE birds SET photoUri = ? WHERE id = ?', [photoUri, id]);
}

export async function deleteRoutes(executor: SqlExecutor, flightIds: readonly string[]): Promise<void> {
  await executor.run('DELETE FROM routePoints WHERE flightId IN (SELECT value FROM json_each(?))', [
    JSON.stringify(flightIds),
  ]);
}

export function isConstraintError(error: unknown): boolean {
  return String(error).includes('constraint failed');
}
