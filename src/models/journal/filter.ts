import type { EntryKind } from './entry';

export interface JournalFilter {
  /** Null selects every bird. */
  birdId: string | null;
  /** Null selects every kind. */
  kind: EntryKind | null;
  /** Each word must occur in the entry's note, food or quarry. */
  searchText: string;
}

export const EMPTY_JOURNAL_FILTER: JournalFilter = { birdId: null, kind: null, searchText: '' };
