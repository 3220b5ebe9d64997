import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  type JournalPage,
  loadAdjacentPage,
  loadFirstPage,
  type PageRequest,
} from '../../database/journal/pageQueries';
import { countJournalEntries } from '../../database/journal/summaryQueries';
import { getStartOfNextDay } from '../../models/journal/calendar';
import type { JournalFilter } from '../../models/journal/filter';
import { useAppContext } from '../useAppContext';

const selectEntries = ({ pages }: { pages: JournalPage[] }) => pages.flatMap(({ entries }) => entries);

/**
 * Pages through the journal from its newest entry, or from the end of `startDay`.
 * The tab stays mounted while other screens save, so its queries reload only once it is focused again.
 */
export function useJournalEntries(filter: JournalFilter, startDay: number | null) {
  const { database } = useAppContext();
  const queryClient = useQueryClient();
  const before = startDay === null ? null : getStartOfNextDay(startDay);
  const queryKey = ['journalEntries', filter, before];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      pageParam === null
        ? loadFirstPage(database, filter, before)
        : loadAdjacentPage(database, filter, pageParam),
    initialPageParam: null as PageRequest | null,
    getNextPageParam: (page) => page.olderRequest,
    getPreviousPageParam: (page) => page.newerRequest,
    select: selectEntries,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });

  /** Keeps only the first page, since a save reloads every page that is kept. */
  function dropOlderPages() {
    // setQueryData would mark outdated pages as fresh.
    if (queryClient.getQueryState(queryKey)?.isInvalidated) return;
    queryClient.setQueryData<InfiniteData<JournalPage>>(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
  }

  return { query, dropOlderPages };
}

export type JournalEntriesQuery = ReturnType<typeof useJournalEntries>['query'];

export function useEntryCounts(birdId: string | null) {
  const { database } = useAppContext();
  return useQuery({
    queryKey: ['entryCounts', birdId],
    queryFn: () => countJournalEntries(database, birdId),
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
}
