import BetterSqlite3 from 'better-sqlite3';

import type { SqlDriver } from '../../src/device/sqlDriver';

/** Under Jest, the addon's errors belong to another realm and fail `instanceof Error`. */
async function runStatement<Result>(statement: () => Result): Promise<Result> {
  try {
    return statement();
  } catch (error) {
    throw new Error((error as Error).message, { cause: error });
  }
}

/** Real SQLite for tests, benchmarks and command-line tools. */
export function openNodeSqlDriver(filePath = ':memory:'): SqlDriver {
  const connection = new BetterSqlite3(filePath);
  // Matches expo-sqlite, which starts with foreign keys off.
  connection.pragma('foreign_keys = OFF');
  return {
    execute: (sql) => runStatement(() => void connection.exec(sql)),
    run: (sql, parameters) => runStatement(() => connection.prepare(sql).run(parameters).changes),
    getAll: <Row>(sql: string, parameters: unknown[]) =>
      runStatement(() => connection.prepare<unknown[], Row>(sql).all(parameters)),
    close: () => runStatement(() => void connection.close()),
  };
}
