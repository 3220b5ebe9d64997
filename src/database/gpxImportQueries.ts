import type { Bird } from '../models/bird';

import type { SqlExecutor } from './connection';

/**
 * Returns the birds that have a flight starting at `startedAt`. A recorded flight starts before its first
 * fix, which is where its exported track starts, so the time of the first point also counts.
 */
export function listBirdsWithFlightAt(executor: SqlExecutor, startedAt: number) {
  return executor.getAll<Pick<Bird, 'id' | 'name'>>(
    `SELECT id, name FROM birds WHERE id IN (
       SELECT birdId FROM flights
       WHERE startedAt = ? OR (
         source = 'GPS'
         AND (SELECT recordedAt FROM routePoints WHERE flightId = flights.id ORDER BY seq LIMIT 1) = ?
       )
     )
     ORDER BY name COLLATE NOCASE`,
    [startedAt, startedAt],
  );
}
