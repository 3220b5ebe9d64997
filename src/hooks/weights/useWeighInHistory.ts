import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { loadWeighInHistory, type WeighInHistory, type WeighInKey } from '../../services/weighInHistory';
import { showErrorToast } from '../../utils/toast';
import { useAppContext } from '../useAppContext';

/** Undefined while loading. A failed read is a toast, so that the form stays usable. */
export function useWeighInHistory({ id, birdId, loggedAt }: WeighInKey): WeighInHistory | undefined {
  const { database } = useAppContext();
  const { data, error } = useQuery({
    queryKey: ['weighInHistory', birdId, id, loggedAt],
    queryFn: () => loadWeighInHistory(database, { id, birdId, loggedAt }),
    // Keeps the same bird's history on screen while `loggedAt` changes.
    placeholderData: (history, query) => (query?.queryKey[1] === birdId ? history : undefined),
  });
  useEffect(() => {
    if (error) showErrorToast(error);
  }, [error]);
  return data;
}
