import { useQuery } from '@tanstack/react-query';

import { type EntryDetail, getEntryDetail } from '../../database/journal/detailQueries';
import { useAppContext } from '../useAppContext';

export function useEntryDetail(kind: EntryDetail['kind'], entryId: string) {
  const { database } = useAppContext();
  return useQuery({
    queryKey: ['entryDetail', kind, entryId],
    queryFn: () => getEntryDetail(database, kind, entryId),
  });
}
