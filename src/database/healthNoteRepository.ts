import { type FeatherCondition, type HealthNote, healthNoteSchema } from '../models/healthNote';

import type { SqlExecutor } from './connection';
import { defineTable, deleteRowById, getRowById, upsertRow } from './table';

export const HEALTH_NOTE_TABLE = defineTable<HealthNote>('healthNotes', healthNoteSchema.shape);

export function saveHealthNote(executor: SqlExecutor, healthNote: HealthNote): Promise<void> {
  return upsertRow(executor, HEALTH_NOTE_TABLE, healthNote);
}

export function getHealthNote(executor: SqlExecutor, healthNoteId: string): Promise<HealthNote | null> {
  return getRowById(executor, HEALTH_NOTE_TABLE, healthNoteId);
}

export function deleteHealthNote(executor: SqlExecutor, healthNoteId: string): Promise<void> {
  return deleteRowById(executor, HEALTH_NOTE_TABLE, healthNoteId);
}

/** Returns the bird's last `limit` notes, newest first. */
export function listLatestHealthNotes(
  executor: SqlExecutor,
  birdId: string,
  limit: number,
): Promise<HealthNote[]> {
  return executor.getAll<HealthNote>(
    'SELECT * FROM healthNotes WHERE birdId = ? ORDER BY notedAt DESC, rowid DESC LIMIT ?',
    [birdId, limit],
  );
}

/** Returns the condition in each bird's latest note, by bird id. A bird with no note has no key. */
export async function getLatestFeatherConditions(
  executor: SqlExecutor,
): Promise<Map<string, FeatherCondition>> {
  const rows = await executor.getAll<FeatherCondition & { birdId: string }>(
    `SELECT birdId, plumage, moltStage FROM birds
     JOIN healthNotes ON healthNotes.rowid = (
       SELECT rowid FROM healthNotes WHERE birdId = birds.id ORDER BY notedAt DESC, rowid DESC LIMIT 1
     )`,
  );
  return new Map(rows.map(({ birdId, ...condition }) => [birdId, condition]));
}
