import type { Bird } from '../models/bird';

import type { SqlExecutor } from './connection';

export type BirdWithLastWeight = Bird &
  ({ lastWeightG: number; lastLoggedAt: number } | { lastWeightG: null; lastLoggedAt: null });

/** Returns the birds that are not archived, by name. Reads one weight log per bird. */
export function listBirdsWithLastWeight(executor: SqlExecutor): Promise<BirdWithLastWeight[]> {
  return executor.getAll<BirdWithLastWeight>(
    `SELECT birds.*, weightLogs.weightG AS lastWeightG, weightLogs.loggedAt AS lastLoggedAt
     FROM birds
     LEFT JOIN weightLogs ON weightLogs.rowid = (
       SELECT rowid FROM weightLogs WHERE birdId = birds.id ORDER BY loggedAt DESC, rowid DESC LIMIT 1
     )
     WHERE birds.archivedAt IS NULL
     ORDER BY birds.name COLLATE NOCASE, birds.createdAt`,
  );
}
