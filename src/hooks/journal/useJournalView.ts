import { useState } from 'react';

import type { Bird } from '../../models/bird';
import type { EntryKind } from '../../models/journal/entry';
import type { JournalFilter } from '../../models/journal/filter';
import { useDebouncedValue } from '../useDebouncedValue';

export const SEARCH_DEBOUNCE_MS = 150;

/** Holds what the Journal shows. A selected bird that is no longer in `birds` counts as no selection. */
export function useJournalView(birds: readonly Bird[]) {
  const [selectedBirdId, selectBird] = useState<string | null>(null);
  const [kind, selectKind] = useState<EntryKind | null>(null);
  const [searchInput, setSearchInput] = useState('');
  /** The day that the list starts from. Null starts from the newest entry. */
  const [selectedDay, selectDay] = useState<number | null>(null);
  const searchText = useDebouncedValue(searchInput.trim(), SEARCH_DEBOUNCE_MS);
  const birdId = birds.some(({ id }) => id === selectedBirdId) ? selectedBirdId : null;
  const filter: JournalFilter = { birdId, kind, searchText };

  /** A search covers the whole journal, so it also clears the selected day. */
  function changeSearchInput(text: string) {
    setSearchInput(text);
    selectDay(null);
  }

  function clearFilters() {
    selectBird(null);
    selectKind(null);
    changeSearchInput('');
  }

  return {
    filter,
    searchInput,
    selectedDay,
    selectBird,
    selectKind,
    selectDay,
    changeSearchInput,
    clearFilters,
  };
}

export type JournalView = ReturnType<typeof useJournalView>;
