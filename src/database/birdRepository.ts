import { type Bird, birdFields } from '../models/bird';

import type { SqlExecutor } from './connection';
import { defineTable, deleteRowById, getRowById, upsertRow } from './table';

export const BIRD_TABLE = defineTable<Bird>('birds', birdFields);

export function saveBird(executor: SqlExecutor, bird: Bird): Promise<void> {
  return upsertRow(executor, BIRD_TABLE, bird);
}

export function getBird(executor: SqlExecutor, birdId: string): Promise<Bird | null> {
  return getRowById(executor, BIRD_TABLE, birdId);
}

/** Includes archived birds. Sorted by name. */
export function listBirds(executor: SqlExecutor): Promise<Bird[]> {
  return executor.getAll<Bird>('SELECT * FROM birds ORDER BY name COLLATE NOCASE, createdAt');
}

/** Cascades to the bird's entries and routes. */
export function deleteBird(executor: SqlExecutor, birdId: string): Promise<void> {
  return deleteRowById(executor, BIRD_TABLE, birdId);
}

export async function countBirdEntries(executor: SqlExecutor, birdId: string): Promise<number> {
  const row = await executor.getFirst<{ entryCount: number }>(
    `SELECT (SELECT count(*) FROM weightLogs WHERE birdId = ?)
          + (SELECT count(*) FROM healthNotes WHERE birdId = ?)
          + (SELECT count(*) FROM flights WHERE birdId = ? AND state = 'Saved') AS entryCount`,
    [birdId, birdId, birdId],
  );
  return row?.entryCount ?? 0;
}

export async function countArchivedBirds(executor: SqlExecutor): Promise<number> {
  const row = await executor.getFirst<{ birdCount: number }>(
    'SELECT count(archivedAt) AS birdCount FROM birds',
  );
  return row?.birdCount ?? 0;
}
