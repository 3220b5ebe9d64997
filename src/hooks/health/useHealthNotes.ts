import { keepPreviousData, useQuery } from '@tanstack/react-query';

import {
  getHealthNote,
  getLatestFeatherConditions,
  listLatestHealthNotes,
} from '../../database/healthNoteRepository';
import { useAppContext } from '../useAppContext';

export function useHealthNote(healthNoteId: string) {
  const { database } = useAppContext();
  return useQuery({
    queryKey: ['healthNote', healthNoteId],
    queryFn: () => getHealthNote(database, healthNoteId),
  });
}

export function useLatestFeatherConditions() {
  const { database } = useAppContext();
  return useQuery({ queryKey: ['featherConditions'], queryFn: () => getLatestFeatherConditions(database) });
}

/** Loads the bird's last `limit` notes, newest first. */
export function useMedicalCard(birdId: string, limit: number) {
  const { database } = useAppContext();
  return useQuery({
    queryKey: ['medicalCard', birdId, limit],
    async queryFn() {
      const healthNotes = await listLatestHealthNotes(database, birdId, limit + 1);
      return { healthNotes: healthNotes.slice(0, limit), hasOlderNotes: healthNotes.length > limit };
    },
    placeholderData: keepPreviousData,
  });
}
