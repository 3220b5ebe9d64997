import type { SqlValue } from '../../device/sqlDriver';
import { type Entry, ENTRY_KINDS, type EntryKind } from '../../models/journal/entry';
import type { JournalFilter } from '../../models/journal/filter';
import type { SqlExecutor } from '../connection';
import { convertFlightRow, type FlightRow } from '../flightRepository';

import {
  createFromClause,
  ENTRY_SOURCES,
  getFilteredKinds,
  joinFragments,
  type SqlFragment,
} from './entrySources';

export const JOURNAL_PAGE_SIZE = 50;

/** Orders entries totally, by these fields in turn, even when their times are equal. */
export interface SortKey {
  entryTime: number;
  entryRowId: number;
  entryKind: string;
}

/** Older entries have a key below `boundary`; newer entries have a key equal to it or above it. */
export interface PageRequest {
  direction: 'older' | 'newer';
  boundary: SortKey;
}

export interface JournalPage {
  /** Newest first. */
  entries: Entry[];
  /** Null when this page holds the oldest entry. */
  olderRequest: PageRequest | null;
  /** Null when this page holds the newest entry. */
  newerRequest: PageRequest | null;
}

type EntryRow = SortKey & { entryKind: EntryKind } & Record<string, SqlValue>;

/** Every arm of a UNION needs the same columns, so each table fills the others' columns with NULL. */
const UNION_COLUMNS = [...new Set(ENTRY_KINDS.flatMap((kind) => ENTRY_SOURCES[kind].table.columns))];

function createSelect(kind: EntryKind, filter: JournalFilter, request: PageRequest): SqlFragment {
  const { table, timeColumn } = ENTRY_SOURCES[kind];
  const { entryTime, entryRowId, entryKind } = request.boundary;
  const columns = UNION_COLUMNS.map((name) => (table.columns.includes(name) ? name : `NULL AS ${name}`));
  const { sql, parameters } = createFromClause(kind, filter, [
    {
      sql: `(${timeColumn}, rowid, '${kind}') ${request.direction === 'older' ? '<' : '>='} (?, ?, ?)`,
      parameters: [entryTime, entryRowId, entryKind],
    },
  ]);
  const keyColumns = `${timeColumn} AS entryTime, rowid AS entryRowId, '${kind}' AS entryKind`;
  return { sql: `SELECT ${keyColumns}, ${columns.join()} ${sql}`, parameters };
}

/** Returns the rows nearest to the boundary first. SQLite merges one index scan per table. */
function listRows(executor: SqlExecutor, filter: JournalFilter, request: PageRequest, limit: number) {
  const selects = getFilteredKinds(filter).map((kind) => createSelect(kind, filter, request));
  const { sql, parameters } = joinFragments(selects, ' UNION ALL ');
  const order = request.direction === 'older' ? 'DESC' : 'ASC';
  return executor.getAll<EntryRow>(
    `${sql} ORDER BY entryTime ${order}, entryRowId ${order}, entryKind ${order} LIMIT ?`,
    [...parameters, limit],
  );
}

function convertToEntry(row: EntryRow): Entry {
  const kind = row.entryKind;
  const record = Object.fromEntries(ENTRY_SOURCES[kind].table.columns.map((name) => [name, row[name]]));
  return { kind, record: kind === 'flight' ? convertFlightRow(record as FlightRow) : record } as Entry;
}

function createRequest(direction: PageRequest['direction'], key: SortKey): PageRequest {
  const { entryTime, entryRowId, entryKind } = key;
  return { direction, boundary: { entryTime, entryRowId, entryKind } };
}

/** The boundary lies below every entry at `time`, since row ids start at 1. */
function createTimeRequest(direction: PageRequest['direction'], time: number): PageRequest {
  return createRequest(direction, { entryTime: time, entryRowId: 0, entryKind: '' });
}

/** Loads the page that another page's `olderRequest` or `newerRequest` describes. */
export async function loadAdjacentPage(
  executor: SqlExecutor,
  filter: JournalFilter,
  request: PageRequest,
): Promise<JournalPage> {
  const rows = await listRows(executor, filter, request, JOURNAL_PAGE_SIZE + 1);
  const entries = rows.slice(0, JOURNAL_PAGE_SIZE).map(convertToEntry);
  const [lastRow, nextRow] = rows.slice(JOURNAL_PAGE_SIZE - 1);
  if (request.direction === 'older') {
    return {
      entries,
      olderRequest: lastRow && nextRow ? createRequest('older', lastRow) : null,
      newerRequest: createRequest('newer', request.boundary),
    };
  }
  return {
    entries: entries.reverse(),
    olderRequest: createRequest('older', request.boundary),
    newerRequest: nextRow ? createRequest('newer', nextRow) : null,
  };
}

/** Loads the newest entries, or with `before` the newest entries whose time is earlier. */
export async function loadFirstPage(
  executor: SqlExecutor,
  filter: JournalFilter,
  before: number | null = null,
): Promise<JournalPage> {
  const request = createTimeRequest('older', before ?? Number.MAX_SAFE_INTEGER);
  const page = await loadAdjacentPage(executor, filter, request);
  const newerRows =
    before === null ? [] : await listRows(executor, filter, createTimeRequest('newer', before), 1);
  return newerRows.length > 0 ? page : { ...page, newerRequest: null };
}

export interface TimeRange {
  oldestTime: number;
  newestTime: number;
}

/** Returns null when no entry matches `filter`. */
export async function getEntryTimeRange(
  executor: SqlExecutor,
  filter: JournalFilter,
): Promise<TimeRange | null> {
  const [oldest] = await listRows(executor, filter, createTimeRequest('newer', Number.MIN_SAFE_INTEGER), 1);
  const [newest] = await listRows(executor, filter, createTimeRequest('older', Number.MAX_SAFE_INTEGER), 1);
  return oldest && newest ? { oldestTime: oldest.entryTime, newestTime: newest.entryTime } : null;
}
