import { type WeightLog, weightLogSchema } from '../models/weightLog';

import type { SqlExecutor } from './connection';
import { defineTable, deleteRowById, getRowById, upsertRow } from './table';

export const WEIGHT_LOG_TABLE = defineTable<WeightLog>('weightLogs', weightLogSchema.shape);

export function saveWeightLog(executor: SqlExecutor, weightLog: WeightLog): Promise<void> {
  return upsertRow(executor, WEIGHT_LOG_TABLE, weightLog);
}

export function getWeightLog(executor: SqlExecutor, weightLogId: string): Promise<WeightLog | null> {
  return getRowById(executor, WEIGHT_LOG_TABLE, weightLogId);
}

export function deleteWeightLog(executor: SqlExecutor, weightLogId: string): Promise<void> {
  return deleteRowById(executor, WEIGHT_LOG_TABLE, weightLogId);
}

/** Returns the bird's last `limit` logs with `loggedAt <= until`, newest first. */
export function listLatestWeightLogs(
  executor: SqlExecutor,
  birdId: string,
  limit: number,
  until = Number.MAX_SAFE_INTEGER,
): Promise<WeightLog[]> {
  return executor.getAll<WeightLog>(
    'SELECT * FROM weightLogs WHERE birdId = ? AND loggedAt <= ? ORDER BY loggedAt DESC, rowid DESC LIMIT ?',
    [birdId, until, limit],
  );
}

/** Returns the logs of all birds with `loggedAt >= since`, newest first. */
export function listWeightLogsSince(executor: SqlExecutor, since: number): Promise<WeightLog[]> {
  return executor.getAll<WeightLog>(
    'SELECT * FROM weightLogs WHERE loggedAt >= ? ORDER BY loggedAt DESC, rowid DESC',
    [since],
  );
}
