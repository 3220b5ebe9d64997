import { useQuery } from '@tanstack/react-query';

import { getEntryTimeRange } from '../../database/journal/pageQueries';
import { listKindsByInterval } from '../../database/journal/summaryQueries';
import { listMonthDays } from '../../models/journal/calendar';
import type { JournalFilter } from '../../models/journal/filter';
import { useAppContext } from '../useAppContext';

export function useEntryTimeRange(filter: JournalFilter) {
  const { database } = useAppContext();
  return useQuery({
    queryKey: ['entryTimeRange', filter],
    queryFn: () => getEntryTimeRange(database, filter),
  });
}

/** The kinds of entry on day N of `month` are at index N - 1. */
export function useEntryKindsByDay(filter: JournalFilter, month: number) {
  const { database } = useAppContext();
  return useQuery({
    queryKey: ['entryKindsByDay', filter, month],
    queryFn: () => listKindsByInterval(database, filter, listMonthDays(month)),
  });
}
