import type { Database } from './connection';

/** Children precede parents, which is faster than a cascade. The recording goes with its flight. */
const TABLE_NAMES = [
  'routePoints',
  'flights',
  'healthNotes',
  'weightLogs',
  'birds',
  'settings',
  'localState',
];

export function deleteAllRows(database: Database): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const tableName of TABLE_NAMES) await transaction.run(`DELETE FROM ${tableName}`);
  });
}

/** Deleted text stays in free pages and in the write-ahead log until this runs. */
export function compactDatabase(database: Database): Promise<void> {
  return database.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
}
