import type { SqlValue } from '../../device/sqlDriver';
import { ENTRY_KINDS, type EntryKind } from '../../models/journal/entry';
import type { JournalFilter } from '../../models/journal/filter';
import { createGlobPattern, createPrefilterPattern, splitSearchWords } from '../../models/journal/search';
import { FLIGHT_TABLE } from '../flightRepository';
import { HEALTH_NOTE_TABLE } from '../healthNoteRepository';
import { WEIGHT_LOG_TABLE } from '../weightLogRepository';

interface EntrySource {
  table: { name: string; columns: readonly string[] };
  timeColumn: string;
  searchColumns: string[];
  /** Selects the rows that are journal entries. */
  condition?: string;
}

export const ENTRY_SOURCES: Record<EntryKind, EntrySource> = {
  flight: {
    table: FLIGHT_TABLE,
    timeColumn: 'startedAt',
    searchColumns: ['quarryType', 'notes'],
    condition: "state = 'Saved'",
  },
  weight: { table: WEIGHT_LOG_TABLE, timeColumn: 'loggedAt', searchColumns: ['foodType', 'note'] },
  health: { table: HEALTH_NOTE_TABLE, timeColumn: 'notedAt', searchColumns: ['notes'] },
};

export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

export function joinFragments(fragments: readonly SqlFragment[], separator: string): SqlFragment {
  return {
    sql: fragments.map(({ sql }) => sql).join(separator),
    parameters: fragments.flatMap(({ parameters }) => parameters),
  };
}

export function getFilteredKinds({ kind }: JournalFilter): readonly EntryKind[] {
  return kind === null ? ENTRY_KINDS : [kind];
}

function createWordCondition(searchColumns: readonly string[], word: string): SqlFragment {
  const patterns = [createPrefilterPattern(word), createGlobPattern(word)];
  return {
    sql: `(${searchColumns.map((column) => `${column} LIKE ? AND ${column} GLOB ?`).join(' OR ')})`,
    parameters: searchColumns.flatMap(() => patterns),
  };
}

/** Returns the FROM and WHERE clauses for entries of `kind` that match `filter` and `timeConditions`. */
export function createFromClause(
  kind: EntryKind,
  { birdId, searchText }: Omit<JournalFilter, 'kind'>,
  timeConditions: readonly SqlFragment[] = [],
): SqlFragment {
  const { table, searchColumns, condition } = ENTRY_SOURCES[kind];
  const conditions = [...timeConditions];
  if (birdId !== null) conditions.push({ sql: 'birdId = ?', parameters: [birdId] });
  if (condition !== undefined) conditions.push({ sql: condition, parameters: [] });
  for (const word of splitSearchWords(searchText)) conditions.push(createWordCondition(searchColumns, word));

  const { sql, parameters } = joinFragments(conditions, ' AND ');
  return { sql: sql === '' ? `FROM ${table.name}` : `FROM ${table.name} WHERE ${sql}`, parameters };
}
