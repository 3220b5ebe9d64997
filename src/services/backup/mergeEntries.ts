import {
  deleteRoutes,
  type EntryTableName,
  getLastRowId,
  getStoredVersions,
  RECORD_TABLES,
  type RecordTypes,
} from '../../database/backupQueries';
import type { SqlExecutor } from '../../database/connection';
import { insertRoutePoints } from '../../database/routePointRepository';
import { createUpsertClause, insertRows, type Table } from '../../database/table';

import type { RecordReader } from './recordReader';
import { createRefusal } from './refusals';
import { type BirdChanges, getRecordChange, type RecordChange } from './restoreSummary';

interface EntryMerge {
  transaction: SqlExecutor;
  readRecords: RecordReader;
  /** Has every bird in the file. The merge increments its entry counts. */
  changesByBirdId: ReadonlyMap<string, BirdChanges>;
}

type Entry = RecordTypes[EntryTableName];
type EntriesByChange = Record<RecordChange, Entry[]>;

async function mergeTable(
  { transaction, readRecords, changesByBirdId }: EntryMerge,
  tableName: EntryTableName,
  onPageMerged?: (entriesByChange: EntriesByChange) => Promise<void>,
): Promise<void> {
  const table = RECORD_TABLES[tableName] as Table<Entry>;
  const initialLastRowId = await getLastRowId(transaction, tableName);
  const wasEmpty = initialLastRowId === 0;

  await readRecords(tableName, async (entries) => {
    const ids = entries.map(({ id }) => id);
    const storedVersions = wasEmpty ? null : await getStoredVersions(transaction, tableName, ids);
    const entriesByChange: EntriesByChange = { added: [], updated: [], unchanged: [] };
    for (const entry of entries) {
      const birdChanges = changesByBirdId.get(entry.birdId);
      if (birdChanges === undefined) {
        throw createRefusal('corrupted', `${tableName} refers to unknown birdId ${entry.birdId}`);
      }
      const stored = storedVersions?.get(entry.id);
      // A later rowid was inserted from an earlier page. The primary key refuses any other repeated insert.
      if (stored !== undefined && stored.rowId > initialLastRowId) {
        throw createRefusal('corrupted', `${tableName} repeats id ${entry.id}`);
      }
      const change = getRecordChange(entry, stored);
      entriesByChange[change].push(entry);
      if (change !== 'unchanged') birdChanges[change][tableName] += 1;
    }
    await insertRows(transaction, table, entriesByChange.added);
    await insertRows(transaction, table, entriesByChange.updated, createUpsertClause(table));
    await onPageMerged?.(entriesByChange);
  });
}

/** A route comes from the side whose flight record wins, and is never a mixture of the two. */
async function mergeFlightsAndRoutes(merge: EntryMerge): Promise<void> {
  const isRestoredByFlightId = new Map<string, boolean>();
  await mergeTable(merge, 'flights', async ({ added, updated, unchanged }) => {
    for (const { id } of unchanged) isRestoredByFlightId.set(id, false);
    for (const { id } of added.concat(updated)) isRestoredByFlightId.set(id, true);
    const updatedIds = updated.map(({ id }) => id);
    await deleteRoutes(merge.transaction, updatedIds);
  });

  await merge.readRecords('routePoints', (points) => {
    const restoredPoints = points.filter(({ flightId }) => {
      const isRestored = isRestoredByFlightId.get(flightId);
      if (isRestored === undefined) {
        throw createRefusal('corrupted', `routePoints refers to unknown flightId ${flightId}`);
      }
      return isRestored;
    });
    return insertRoutePoints(merge.transaction, restoredPoints);
  });
}

export async function mergeEntries(merge: EntryMerge): Promise<void> {
  await mergeTable(merge, 'weightLogs');
  await mergeTable(merge, 'healthNotes');
  await mergeFlightsAndRoutes(merge);
}
