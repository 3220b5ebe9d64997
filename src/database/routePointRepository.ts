import { type RoutePoint, routePointSchema } from '../models/flight';
import type { OutlinePoint } from '../models/flights/routeOutline';

import type { SqlExecutor } from './connection';
import { defineTable, insertRows } from './table';

export const ROUTE_POINT_TABLE = defineTable<RoutePoint>('routePoints', routePointSchema.shape);

export async function insertRoutePoints(executor: SqlExecutor, points: readonly RoutePoint[]): Promise<void> {
  await insertRows(executor, ROUTE_POINT_TABLE, points);
}

export function listRoutePoints(executor: SqlExecutor, flightId: string): Promise<RoutePoint[]> {
  return executor.getAll<RoutePoint>(
    `SELECT ${ROUTE_POINT_TABLE.columns.join()} FROM routePoints WHERE flightId = ? ORDER BY seq`,
    [flightId],
  );
}

/** Returns about `maxCount` evenly spaced points of a route, with its first and last, or all if it has fewer. */
export function sampleRoutePoints(
  executor: SqlExecutor,
  flightId: string,
  maxCount: number,
): Promise<OutlinePoint[]> {
  return executor.getAll<OutlinePoint>(
    `WITH route AS (SELECT max(seq) AS lastSeq FROM routePoints WHERE flightId = ?)
     SELECT lat, lon, segmentIndex FROM route, routePoints
     WHERE flightId = ? AND (seq % (lastSeq / CAST(? AS INTEGER) + 1) = 0 OR seq = lastSeq)
     ORDER BY seq`,
    [flightId, flightId, maxCount],
  );
}
