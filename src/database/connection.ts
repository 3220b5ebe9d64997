import type { SqlDriver, SqlValue } from '../device/sqlDriver';

/** Either the database or an open transaction. */
export interface SqlExecutor {
  /** Runs one or more statements that have no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns the number of changed rows. */
  run(sql: string, parameters?: SqlValue[]): Promise<number>;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  getFirst<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits when `task` resolves and rolls back when it rejects. Every other call waits meanwhile,
   * so `task` must use only its `transaction` argument.
   */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Like `runTransaction`, but discards the writes of `task` even when it resolves. */
  runDryTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

type Scheduler = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a scheduler that runs tasks one at a time, in call order. */
export function createSerialQueue(): Scheduler {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    // The caller receives the rejection through `result`; the queue only needs it settled.
    tail = result.catch(() => undefined);
    return result;
  };
}

function createExecutor(driver: SqlDriver, schedule: Scheduler): SqlExecutor {
  const getAll = <Row>(sql: string, parameters: SqlValue[] = []) =>
    schedule(() => driver.getAll<Row>(sql, parameters));
  return {
    execute: (sql) => schedule(() => driver.execute(sql)),
    run: (sql, parameters = []) => schedule(() => driver.run(sql, parameters)),
    getAll,
    getFirst: async <Row>(sql: string, parameters?: SqlValue[]) =>
      (await getAll<Row>(sql, parameters))[0] ?? null,
  };
}

async function rollBack(driver: SqlDriver): Promise<void> {
  try {
    await driver.execute('ROLLBACK');
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk.
    if (!String(error).includes('no transaction is active')) throw error;
  }
}

/** Serializes all access to `driver`, so that no statement can join another caller's transaction. */
export function createDatabase(driver: SqlDriver): Database {
  const enqueue = createSerialQueue();
  const transaction = createExecutor(driver, (task) => task());

  function enqueueTransaction<Result>(
    task: (transaction: SqlExecutor) => Promise<Result>,
    endStatement: 'COMMIT' | 'ROLLBACK',
  ): Promise<Result> {
    return enqueue(async () => {
      await driver.execute('BEGIN');
      try {
        const result = await task(transaction);
        await driver.execute(endStatement);
        return result;
      } catch (error) {
        await rollBack(driver);
        throw error;
      }
    });
  }

  return {
    ...createExecutor(driver, enqueue),
    runTransaction: (task) => enqueueTransaction(task, 'COMMIT'),
    runDryTransaction: (task) => enqueueTransaction(task, 'ROLLBACK'),
    close: () => enqueue(() => driver.close()),
  };
}
