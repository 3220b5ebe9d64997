import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlDriver } from './sqlDriver';

const DATABASE_FILE_NAME = 'tiercel.db';

export async function openExpoSqlDriver(): Promise<SqlDriver> {
  // On Android, two wrappers of one cached connection free each other.
  const connection = await openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true });
  // A bulk job repeats one large INSERT, so the last statement stays prepared.
  let prepared: { sql: string; statement: SQLiteStatement } | null = null;

  async function finalizeStatement(): Promise<void> {
    const statement = prepared?.statement;
    prepared = null;
    await statement?.finalizeAsync();
  }

  return {
    execute: (sql) => connection.execAsync(sql),
    async run(sql, parameters) {
      if (prepared?.sql !== sql) {
        await finalizeStatement();
        prepared = { sql, statement: await connection.prepareAsync(sql) };
      }
      try {
        return (await prepared.statement.executeAsync(parameters)).changes;
      } catch (error) {
        // Finalizing repeats the statement's error, which must not surface in a later call.
        await finalizeStatement();
        throw error;
      }
    },
    getAll: (sql, parameters) => connection.getAllAsync(sql, parameters),
    close: () => connection.closeAsync(),
  };
}
