import type { EntryTableName } from '../../database/backupQueries';
import type { Bird } from '../../models/bird';

export type RecordChange = 'added' | 'updated' | 'unchanged';
export type EntryCounts = Record<EntryTableName, number>;

export interface BirdChanges {
  /** The bird as it is after the merge. */
  bird: Bird;
  profile: RecordChange;
  isPhotoRestored: boolean;
  /** The bird's photo is in neither the file nor the phone. */
  isPhotoMissing: boolean;
  /** The bird is new, and the phone has a bird of the same name that is not in the file. */
  hasNameConflict: boolean;
  added: EntryCounts;
  updated: EntryCounts;
}

export interface RestoreSummary {
  exportedAt: number;
  /** Every bird in the file. */
  birds: BirdChanges[];
  areSettingsRestored: boolean;
}

/** On equal `updatedAt` the stored record stays, so that a second restore changes nothing. */
export function getRecordChange(
  record: { updatedAt: number },
  stored: { updatedAt: number } | undefined,
): RecordChange {
  if (stored === undefined) return 'added';
  return record.updatedAt > stored.updatedAt ? 'updated' : 'unchanged';
}

export function sumEntryCounts({ weightLogs, healthNotes, flights }: EntryCounts): number {
  return weightLogs + healthNotes + flights;
}

export function hasChanges({ profile, isPhotoRestored, added, updated }: BirdChanges): boolean {
  return profile !== 'unchanged' || isPhotoRestored || sumEntryCounts(added) + sumEntryCounts(updated) > 0;
}
