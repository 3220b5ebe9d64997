import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from './sqlDriver';

const DATABASE_FILE_NAME = 'tiercel.db';

export async function openExpoSqlDriver(): Promise<SqlDriver> {
  // On Android, two wrappers of one cached connection free each other.
  const connection = await openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true });
  return {
    execute: (sql) => connection.execAsync(sql),
    run: async (sql, parameters) => (await connection.runAsync(sql, parameters)).changes,
    getAll: (sql, parameters) => connection.getAllAsync(sql, parameters),
    close: () => connection.closeAsync(),
  };
}
