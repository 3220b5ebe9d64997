import type { IdentifiedWeighIn } from '../models/forecast/forecast';
import type { Kill } from '../models/forecast/history';

import type { SqlExecutor } from './connection';

/** About a year. The limit keeps the read constant in time, and lets a mistyped old feed lapse. */
const LARGEST_FEED_LOG_COUNT = 365;

/** Oldest first. */
export function listBirdWeighInsSince(
  executor: SqlExecutor,
  birdId: string,
  since: number,
): Promise<IdentifiedWeighIn[]> {
  return executor.getAll<IdentifiedWeighIn>(
    `SELECT id, loggedAt, weightG, feedG FROM weightLogs
     WHERE birdId = ? AND loggedAt >= ? ORDER BY loggedAt, rowid`,
    [birdId, since],
  );
}

export function listKillsSince(executor: SqlExecutor, birdId: string, since: number): Promise<Kill[]> {
  return executor.getAll<Kill>(
    'SELECT startedAt, endedAt FROM flights WHERE birdId = ? AND startedAt >= ? AND success = 1',
    [birdId, since],
  );
}

/** Returns 0 when no feed is recorded. */
export async function getLargestFeedG(executor: SqlExecutor, birdId: string): Promise<number> {
  const row = await executor.getFirst<{ largestFeedG: number | null }>(
    `SELECT max(feedG) AS largestFeedG
     FROM (SELECT feedG FROM weightLogs WHERE birdId = ? ORDER BY loggedAt DESC LIMIT ?)`,
    [birdId, LARGEST_FEED_LOG_COUNT],
  );
  return row?.largestFeedG ?? 0;
}
