import { type Flight, flightSchema } from '../models/flight';

import type { SqlExecutor } from './connection';
import { defineTable, deleteRowById, upsertRow } from './table';

export const FLIGHT_TABLE = defineTable<Flight>('flights', flightSchema.shape);

export type FlightRow = Omit<Flight, 'success'> & { success: number | null };

export function convertFlightRow(row: FlightRow): Flight {
  return { ...row, success: row.success === null ? null : row.success === 1 };
}

export function saveFlight(executor: SqlExecutor, flight: Flight): Promise<void> {
  return upsertRow(executor, FLIGHT_TABLE, flight);
}

export async function getFlight(executor: SqlExecutor, flightId: string): Promise<Flight | null> {
  const row = await executor.getFirst<FlightRow>('SELECT * FROM flights WHERE id = ?', [flightId]);
  return row && convertFlightRow(row);
}

/** Cascades to the flight's route. */
export function deleteFlight(executor: SqlExecutor, flightId: string): Promise<void> {
  return deleteRowById(executor, FLIGHT_TABLE, flightId);
}

export async function hasFlightInProgress(executor: SqlExecutor): Promise<boolean> {
  return (await executor.getFirst("SELECT 1 FROM flights WHERE state <> 'Saved'")) !== null;
}

/** Returns the quarry of the last `flightCount` flights that name one, newest first and with repeats. */
export async function listRecentQuarryTypes(executor: SqlExecutor, flightCount: number): Promise<string[]> {
  const rows = await executor.getAll<{ quarryType: string }>(
    'SELECT quarryType FROM flights WHERE quarryType IS NOT NULL ORDER BY startedAt DESC LIMIT ?',
    [flightCount],
  );
  return rows.map((row) => row.quarryType);
}

export async function getLastFlownBirdId(executor: SqlExecutor): Promise<string | null> {
  const row = await executor.getFirst<{ birdId: string }>(
    'SELECT birdId FROM flights ORDER BY startedAt DESC LIMIT 1',
  );
  return row?.birdId ?? null;
}
