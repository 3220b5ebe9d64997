import { useMutation } from '@tanstack/react-query';

import { saveBird } from '../../database/birdRepository';
import type { Bird } from '../../models/bird';
import { useAppContext } from '../useAppContext';

/** Archives `bird`, or brings it back when both fields are null. The caller shows the error. */
export function useSetBirdArchive(bird: Bird) {
  const { database } = useAppContext();
  return useMutation({
    mutationFn: (archive: Pick<Bird, 'archiveReason' | 'archivedAt'>) =>
      saveBird(database, { ...bird, ...archive, updatedAt: Date.now() }),
    meta: { hasInlineError: true },
  });
}
