import type { Flight } from '../flight';
import type { HealthNote } from '../healthNote';
import type { WeightLog } from '../weightLog';

export const ENTRY_KINDS = ['flight', 'weight', 'health'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export type Entry =
  | { kind: 'flight'; record: Flight }
  | { kind: 'weight'; record: WeightLog }
  | { kind: 'health'; record: HealthNote };

export function getEntryTime({ kind, record }: Entry): number {
  if (kind === 'flight') return record.startedAt;
  return kind === 'weight' ? record.loggedAt : record.notedAt;
}
