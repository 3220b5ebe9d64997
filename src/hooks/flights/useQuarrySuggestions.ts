import { useQuery } from '@tanstack/react-query';

import { COMMON_QUARRY } from '../../data/quarry';
import { listRecentQuarryTypes } from '../../database/flightRepository';
import { mergeSuggestions } from '../../utils/text';
import { useAppContext } from '../useAppContext';

const RECENT_FLIGHT_COUNT = 100;

/** Returns recently flown quarry, then common quarry. */
export function useQuarrySuggestions(): string[] {
  const { database } = useAppContext();
  const { data: recentQuarryTypes = [] } = useQuery({
    queryKey: ['recentQuarryTypes'],
    queryFn: () => listRecentQuarryTypes(database, RECENT_FLIGHT_COUNT),
  });
  return mergeSuggestions(recentQuarryTypes, COMMON_QUARRY);
}
