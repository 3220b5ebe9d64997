import type { WeightHistory, WeightPoint } from '../models/weightHistory';

import type { SqlExecutor } from './connection';

/** Each bucket yields at most two points. */
const BUCKET_COUNT = 60;

const RANGE_ROWS = 'FROM weightLogs WHERE birdId = ? AND loggedAt BETWEEN ? AND ?';

/** Returns the bird's last `limit` weights, oldest first. */
export async function listLatestWeightPoints(
  executor: SqlExecutor,
  birdId: string,
  limit: number,
): Promise<WeightPoint[]> {
  const points = await executor.getAll<WeightPoint>(
    'SELECT loggedAt, weightG FROM weightLogs WHERE birdId = ? ORDER BY loggedAt DESC, rowid DESC LIMIT ?',
    [birdId, limit],
  );
  return points.reverse();
}

/**
 * Divides the weights with `since <= loggedAt <= until` into BUCKET_COUNT equal periods, and returns
 * the lowest and the highest of each period, with the first and the last weight.
 */
export async function getDownsampledWeights(
  executor: SqlExecutor,
  birdId: string,
  since: number,
  until: number,
): Promise<WeightHistory> {
  const range = [birdId, since, until];
  const extent = await executor.getFirst<{ weightCount: number; firstAt: number; lastAt: number }>(
    `SELECT count(*) AS weightCount, min(loggedAt) AS firstAt, max(loggedAt) AS lastAt ${RANGE_ROWS}`,
    range,
  );
  if (!extent?.weightCount) return { points: [], weightCount: 0 };

  const bucketMs = (extent.lastAt - extent.firstAt + 1) / BUCKET_COUNT;
  // In a query with one min() or max(), SQLite takes the other columns from the row that holds that value.
  const points = await executor.getAll<WeightPoint>(
    `WITH logs AS (
       SELECT rowid AS rowNumber, loggedAt, weightG, CAST((loggedAt - ?) / ? AS INTEGER) AS bucket ${RANGE_ROWS}
     )
     SELECT loggedAt, weightG FROM (
       SELECT rowNumber, loggedAt, min(weightG) AS weightG FROM logs GROUP BY bucket
       UNION SELECT rowNumber, loggedAt, max(weightG) FROM logs GROUP BY bucket
       UNION SELECT min(rowNumber), loggedAt, weightG FROM logs WHERE loggedAt = ? GROUP BY loggedAt
       UNION SELECT max(rowNumber), loggedAt, weightG FROM logs WHERE loggedAt = ? GROUP BY loggedAt
     )
     ORDER BY loggedAt, rowNumber`,
    [extent.firstAt, bucketMs, ...range, extent.firstAt, extent.lastAt],
  );
  return { points, weightCount: extent.weightCount };
}
