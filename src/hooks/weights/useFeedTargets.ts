import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { loadFeedTargets } from '../../services/feedTargets';
import { useAppContext } from '../useAppContext';

/** The time is fixed at mount, so that a weigh-in does not expire while its form is open. */
export function useFeedTargets() {
  const { database } = useAppContext();
  const [openedAt] = useState(Date.now);
  return useQuery({
    queryKey: ['feedTargets', openedAt],
    queryFn: () => loadFeedTargets(database, openedAt),
  });
}
