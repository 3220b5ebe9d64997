import type { SqlExecutor } from './connection';
import { defineTable, deleteRowById, getRowById, upsertRow } from './table';
import { type HealthNote, healthNoteSchema } from '../models/healthNote';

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
