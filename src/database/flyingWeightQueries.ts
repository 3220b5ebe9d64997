import type { PerformanceSample } from '../models/flyingWeight';
import { RECENT_WEIGH_IN_MS } from '../models/weightLog';

import type { SqlExecutor } from './connection';

/** About a year: a bird's flying weight changes with its age and fitness. */
const WEIGH_IN_COUNT = 365;

/** Returns the responses of the last WEIGH_IN_COUNT weigh-ins, and the outcomes of the flights after them. */
export function listPerformanceSamples(executor: SqlExecutor, birdId: string): Promise<PerformanceSample[]> {
  return executor.getAll<PerformanceSample>(
    `WITH logs AS (
       SELECT loggedAt, weightG, response FROM weightLogs WHERE birdId = ? ORDER BY loggedAt DESC LIMIT ?
     )
     SELECT weightG, response, NULL AS success FROM logs WHERE response IS NOT NULL
     UNION ALL
     SELECT weightLogs.weightG, NULL, flights.success
     FROM flights
     JOIN weightLogs ON weightLogs.rowid = (
       SELECT rowid FROM weightLogs
       WHERE birdId = flights.birdId AND loggedAt BETWEEN flights.startedAt - ? AND flights.startedAt
       ORDER BY loggedAt DESC, rowid DESC LIMIT 1
     )
     WHERE flights.birdId = ? AND flights.success IS NOT NULL
       AND flights.startedAt >= (SELECT min(loggedAt) FROM logs)`,
    [birdId, WEIGH_IN_COUNT, RECENT_WEIGH_IN_MS, birdId],
  );
}
