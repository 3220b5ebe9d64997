import type { SqlDriver } from '../../src/device/sqlDriver';

import { createFakeControl } from './fakeControl';

export function createDatabaseControl() {
  return createFakeControl('Database', ['working', 'writes fail', 'reads fail']);
}

/** Wraps a real driver, and fails its calls according to `control`. */
export function injectSqlFailures(
  driver: SqlDriver,
  control: ReturnType<typeof createDatabaseControl>,
): SqlDriver {
  return {
    ...driver,
    run: (sql, parameters) =>
      control.mode === 'writes fail'
        ? Promise.reject(new Error('database or disk is full'))
        : driver.run(sql, parameters),
    getAll: (sql, parameters) =>
      control.mode === 'reads fail'
        ? Promise.reject(new Error('disk I/O error'))
        : driver.getAll(sql, parameters),
  };
}
