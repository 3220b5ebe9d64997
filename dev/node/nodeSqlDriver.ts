import BetterSqlite3 from 'better-sqlite3';

import type { SqlDriver } from '../../src/device/sqlDriver';

/** Under Jest, the addon's errors belong to another realm and fail `instanceof Error`. */
async function runStatement<Result>(call: () => Result): Promise<Result> {
  try {
    return call();
  } catch (error) {
    throw new Error((error as Error).message, { cause: error });
  }
}

/** Real SQLite for tests, benchmarks and command-line tools. */
export function openNodeSqlDriver(filePath = ':memory:'): SqlDriver {
  const connection = new BetterSqlite3(filePath);
  // Matches expo-sqlite, which starts with foreign keys off.
  connection.pragma('foreign_keys = OFF');
  // Like the phone's driver, keeps the last statement of `run` prepared.
  let statement: BetterSqlite3.Statement | undefined;
  return {
    execute: (sql) => runStatement(() => void connection.exec(sql)),
    run: (sql, parameters) =>
      runStatement(() => {
        if (statement?.source !== sql) statement = connection.prepare(sql);
        return statement.run(parameters).changes;
      }),
    getAll: <Row>(sql: string, parameters: unknown[]) =>
      runStatement(() => connection.prepare<unknown[], Row>(sql).all(parameters)),
    close: () => runStatement(() => void connection.close()),
  };
}
