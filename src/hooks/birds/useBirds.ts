import { useQuery } from '@tanstack/react-query';

import { getBird, listBirds } from '../../database/birdRepository';
import type { Bird } from '../../models/bird';
import { useAppContext } from '../useAppContext';

function useBirdList(select?: (birds: Bird[]) => Bird[]) {
  const { database } = useAppContext();
  return useQuery({ queryKey: ['birds'], queryFn: () => listBirds(database), select });
}

const selectCurrentBirds = (birds: Bird[]) => birds.filter((bird) => bird.archivedAt === null);

/** Includes archived birds. */
export function useAllBirds() {
  return useBirdList();
}

/** The birds that the Dashboard and the logging pickers offer. */
export function useCurrentBirds() {
  return useBirdList(selectCurrentBirds);
}

/** The current birds, and the bird with `birdId` even if it is archived: its entries can still be edited. */
export function useSelectableBirds(birdId: string | undefined) {
  return useBirdList((birds) => birds.filter((bird) => bird.archivedAt === null || bird.id === birdId));
}

export function useBird(birdId: string) {
  const { database } = useAppContext();
  return useQuery({ queryKey: ['bird', birdId], queryFn: () => getBird(database, birdId) });
}
