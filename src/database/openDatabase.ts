import type { SqlDriver } from '../device/sqlDriver';

import { createDatabase, type Database } from './connection';
import { migrateDatabase } from './migrateDatabase';

const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000; -- 16 MB, so that a search of ten years of entries stays in memory.
`;

/** Configures and migrates a connection. On failure it closes `driver` and leaves the data as it was. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  const database = createDatabase(driver);
  try {
    await database.execute(CONNECTION_PRAGMAS);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Returns a function that shares one connection among its callers, and retries after a failure. */
export function createDatabaseGetter(openDriver: () => Promise<SqlDriver>): () => Promise<Database> {
  let connection: Promise<Database> | null = null;
  return () => {
    connection ??= openDriver()
      .then(openDatabase)
      .catch((error: unknown) => {
        connection = null;
        throw error;
      });
    return connection;
  };
}
