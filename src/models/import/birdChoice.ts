import { z } from 'zod';

import { type Bird, birdFields } from '../bird';

import { getNameKey } from './weightRow';

/** Where the rows under one name go. The bird may be stored or new. */
export type BirdChoice = Bird | 'skip';

export const newBirdFormSchema = z.object({
  name: z.string().trim().pipe(birdFields.name),
  species: z.string().trim().pipe(birdFields.species),
});

export function createBird(id: string, profile: z.infer<typeof newBirdFormSchema>): Bird {
  const now = Date.now();
  return {
    id,
    ...profile,
    hatchYear: null,
    ringId: null,
    sex: 'Unknown',
    trainingStage: 'Beginner',
    status: 'Active',
    targetMinG: null,
    targetMaxG: null,
    photoUri: null,
    archiveReason: null,
    archivedAt: null,
    createdAt: now,
    updatedAt: now,
  };
}

/** Returns the bird with that name or ring, unless several have it. */
export function findBirdByName(birds: readonly Bird[], name: string): Bird | undefined {
  const key = getNameKey(name);
  const matches = birds.filter(
    (bird) => getNameKey(bird.name) === key || (bird.ringId !== null && getNameKey(bird.ringId) === key),
  );
  return matches.length === 1 ? matches[0] : undefined;
}
