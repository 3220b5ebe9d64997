import type { SqlExecutor } from './connection';
import { defineTable, insertRows } from './table';
import { type RoutePoint, routePointSchema } from '../models/flight';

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
