import { deleteBird, getBird, saveBird } from '../database/birdRepository';
import { type Bird, createPhotoPath } from '../models/bird';
import type { BirdFormValues } from '../models/birdForm';

import type { AppContext } from './dependencies';

type BirdContext = Pick<AppContext, 'database' | 'photoStore' | 'system'>;

/** Adds or updates a bird. Its old photo is deleted only after the row refers to the new one. */
export async function saveBirdProfile(
  { database, photoStore, system }: BirdContext,
  birdId: string,
  { photoBase64, ...profile }: BirdFormValues,
): Promise<void> {
  const storedBird = await getBird(database, birdId);
  const updatedAt = Date.now();
  const bird: Bird = {
    id: birdId,
    archiveReason: null,
    archivedAt: null,
    createdAt: updatedAt,
    ...storedBird,
    ...profile,
    updatedAt,
  };

  if (photoBase64 === null) {
    await saveBird(database, bird);
  } else {
    bird.photoUri = createPhotoPath(system.createId());
    await photoStore.writeBase64(bird.photoUri, photoBase64);
    try {
      await saveBird(database, bird);
    } catch (error) {
      await photoStore.deletePhoto(bird.photoUri);
      throw error;
    }
  }
  if (storedBird?.photoUri && storedBird.photoUri !== bird.photoUri)
    await photoStore.deletePhoto(storedBird.photoUri);
}

export async function deleteBirdWithPhoto({ database, photoStore }: BirdContext, bird: Bird): Promise<void> {
  await deleteBird(database, bird.id);
  if (bird.photoUri !== null) await photoStore.deletePhoto(bird.photoUri);
}
