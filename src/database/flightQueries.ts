import type { Flight } from '../models/flight';
import type { TimeRange } from '../models/flights/season';

import type { SqlExecutor } from './connection';
import { convertFlightRow, type FlightRow } from './flightRepository';

export interface QuarryTotals {
  /** Null groups the flights that name no quarry. */
  quarryType: string | null;
  flightCount: number;
  /** Flights with a recorded outcome, whether or not a kill. */
  outcomeCount: number;
  killCount: number;
  durationSec: number;
  distanceM: number;
}

const BIRD_FLIGHTS_IN_RANGE =
  "flights WHERE birdId = ? AND state = 'Saved' AND startedAt >= ? AND startedAt < ?";

/** Returns the bird's last `limit` saved flights in the range, newest first. */
export async function listLatestFlights(
  executor: SqlExecutor,
  birdId: string,
  { since, until }: TimeRange,
  limit: number,
): Promise<Flight[]> {
  const rows = await executor.getAll<FlightRow>(
    `SELECT * FROM ${BIRD_FLIGHTS_IN_RANGE} ORDER BY startedAt DESC LIMIT ?`,
    [birdId, since, until, limit],
  );
  return rows.map(convertFlightRow);
}

/** Groups the bird's saved flights by quarry, in any letter case. Sorted by kills, most first. */
export function listQuarryTotals(
  executor: SqlExecutor,
  birdId: string,
  { since, until }: TimeRange,
): Promise<QuarryTotals[]> {
  return executor.getAll<QuarryTotals>(
    `SELECT min(quarryType) AS quarryType, count(*) AS flightCount, count(success) AS outcomeCount,
       total(success) AS killCount, total(durationSec) AS durationSec, total(distanceM) AS distanceM
     FROM ${BIRD_FLIGHTS_IN_RANGE}
     GROUP BY flights.quarryType COLLATE NOCASE
     ORDER BY killCount DESC, flightCount DESC, quarryType`,
    [birdId, since, until],
  );
}
