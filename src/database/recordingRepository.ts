import { type Flight, routePointSchema } from '../models/flight';
import { getPendingPoints, type Recording, restoreRecording } from '../models/recording/recording';

import type { Database, SqlExecutor } from './connection';
import { convertFlightRow, FLIGHT_TABLE, type FlightRow, saveFlight } from './flightRepository';
import { insertRoutePoints, listRoutePoints } from './routePointRepository';
import { insertRows } from './table';

async function saveCheckpoint(executor: SqlExecutor, recording: Recording): Promise<void> {
  const { flight, activeDurationMs, lastActiveAt } = recording;
  await executor.run(
    `INSERT OR REPLACE INTO activeRecording (flightId, activeDurationMs, lastActiveAt, pendingPoints)
     VALUES (?, ?, ?, ?)`,
    [flight.id, activeDurationMs, lastActiveAt, JSON.stringify(getPendingPoints(recording))],
  );
}

export function insertRecording(database: Database, recording: Recording): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await insertRows(transaction, FLIGHT_TABLE, [recording.flight]);
    await saveCheckpoint(transaction, recording);
  });
}

/** Commits the flight's progress and its uncommitted points. Returns false if the flight was deleted. */
export function updateRecording(database: Database, recording: Recording): Promise<boolean> {
  const { id, state, endedAt, durationSec, distanceM, updatedAt } = recording.flight;
  return database.runTransaction(async (transaction) => {
    const changeCount = await transaction.run(
      'UPDATE flights SET state = ?, endedAt = ?, durationSec = ?, distanceM = ?, updatedAt = ? WHERE id = ?',
      [state, endedAt, durationSec, distanceM, updatedAt, id],
    );
    if (changeCount === 0) return false;
    await insertRoutePoints(transaction, recording.uncommittedPoints);
    await saveCheckpoint(transaction, recording);
    return true;
  });
}

/** Stores `flight`, the reviewed form of `recording`, and removes the checkpoint. */
export function finishRecording(database: Database, recording: Recording, flight: Flight): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await saveFlight(transaction, flight);
    await insertRoutePoints(transaction, recording.uncommittedPoints);
    await transaction.run('DELETE FROM activeRecording');
  });
}

/** Returns the flight in progress as paused at its last checkpoint, and whether it was recording then. */
export async function loadRecording(
  executor: SqlExecutor,
): Promise<{ recording: Recording; wasRecording: boolean } | null> {
  const row = await executor.getFirst<
    FlightRow & { activeDurationMs: number; lastActiveAt: number; pendingPoints: string }
  >(
    `SELECT flights.*, activeDurationMs, lastActiveAt, pendingPoints
     FROM activeRecording JOIN flights ON flights.id = flightId`,
  );
  if (row === null) return null;
  const { activeDurationMs, lastActiveAt, pendingPoints, ...flightRow } = row;
  const recording = restoreRecording(convertFlightRow(flightRow), await listRoutePoints(executor, row.id), {
    activeDurationMs,
    lastActiveAt,
    pendingPoints: routePointSchema.array().parse(JSON.parse(pendingPoints)),
  });
  return { recording, wasRecording: row.state === 'Recording' };
}
