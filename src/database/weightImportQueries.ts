import type { StoredWeight } from '../models/import/findDuplicates';

import type { SqlExecutor } from './connection';

interface LogRange {
  birdId: string;
  since: number;
  until: number;
}

/** Returns the logs in each of `ranges`, in one call. Both bounds are inclusive. */
export async function listWeightsInRanges(
  executor: SqlExecutor,
  ranges: readonly LogRange[],
): Promise<StoredWeight[][]> {
  // One JSON value per range crosses the native boundary much faster than one row per log.
  const rows = await executor.getAll<{ logsJson: string }>(
    `SELECT (SELECT json_group_array(json_object('loggedAt', loggedAt, 'weightG', weightG))
               FROM weightLogs
              WHERE birdId = value ->> 'birdId'
                AND loggedAt BETWEEN value ->> 'since' AND value ->> 'until') AS logsJson
       FROM json_each(?) ORDER BY key`,
    [JSON.stringify(ranges)],
  );
  return rows.map(({ logsJson }) => JSON.parse(logsJson) as StoredWeight[]);
}

/** The ids of one import share a prefix and ascend, so they fill one range of the primary key's index. */
export function createImportedLogId(importId: string, rowIndex: number): string {
  return `${importId}-${String(rowIndex).padStart(6, '0')}`;
}

/** Returns the number of deleted logs. */
export function deleteImportedLogs(executor: SqlExecutor, importId: string): Promise<number> {
  return executor.run('DELETE FROM weightLogs WHERE id BETWEEN ? AND ?', [
    createImportedLogId(importId, 0),
    createImportedLogId(importId, 999_999),
  ]);
}
