import { ENTRY_KINDS, type EntryKind } from '../../models/journal/entry';
import type { JournalFilter } from '../../models/journal/filter';
import type { SqlExecutor } from '../connection';

import { createFromClause, ENTRY_SOURCES, getFilteredKinds, joinFragments } from './entrySources';

export type EntryCounts = Record<EntryKind, number>;

/** A null `birdId` counts the entries of every bird. */
export async function countJournalEntries(
  executor: SqlExecutor,
  birdId: string | null,
): Promise<EntryCounts> {
  const columns = ENTRY_KINDS.map((kind) => {
    const { sql, parameters } = createFromClause(kind, { birdId, searchText: '' });
    return { sql: `(SELECT count(*) ${sql}) AS ${kind}`, parameters };
  });
  const { sql, parameters } = joinFragments(columns, ', ');
  const counts = await executor.getFirst<EntryCounts>(`SELECT ${sql}`, parameters);
  return counts ?? { flight: 0, weight: 0, health: 0 };
}

/** Returns, for each interval, the kinds of entry that it holds. An interval excludes its `end`. */
export async function listKindsByInterval(
  executor: SqlExecutor,
  filter: JournalFilter,
  intervals: readonly { start: number; end: number }[],
): Promise<EntryKind[][]> {
  const kinds = getFilteredKinds(filter);
  const columns = kinds.map((kind) => {
    const { timeColumn } = ENTRY_SOURCES[kind];
    const { sql, parameters } = createFromClause(kind, filter, [
      { sql: `${timeColumn} >= value ->> 'start' AND ${timeColumn} < value ->> 'end'`, parameters: [] },
    ]);
    return { sql: `EXISTS (SELECT 1 ${sql}) AS ${kind}`, parameters };
  });
  const { sql, parameters } = joinFragments(columns, ', ');
  const rows = await executor.getAll<Record<EntryKind, 0 | 1>>(
    `SELECT ${sql} FROM json_each(?) ORDER BY key`,
    [...parameters, JSON.stringify(intervals)],
  );
  return rows.map((row) => kinds.filter((kind) => row[kind] === 1));
}
