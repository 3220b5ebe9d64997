import { updatePhotoUri } from '../../database/backupQueries';
import { saveBird } from '../../database/birdRepository';
import type { SqlExecutor } from '../../database/connection';
import type { PhotoStore } from '../../device/photoStore';
import type { Bird } from '../../models/bird';

import type { BackupSource } from './backupFormat';
import type { RecordReader } from './recordReader';
import { createRefusal } from './refusals';
import { type BirdChanges, getRecordChange } from './restoreSummary';

export type PhotoTarget = Pick<PhotoStore, 'hasPhoto' | 'writeBytes'>;

interface BirdMerge {
  transaction: SqlExecutor;
  source: BackupSource;
  readRecords: RecordReader;
  photos: PhotoTarget;
  storedBirds: readonly Bird[];
}

/**
 * Returns the merged bird's photoUri, and writes the file's photo when that is the result. A path is never
 * reused for another image, so a photo that the phone already has is not written again.
 */
async function mergePhoto({ source, photos }: BirdMerge, bird: Bird, stored: Bird | undefined) {
  const storedUri = stored?.photoUri ?? null;
  const storedResult = { photoUri: storedUri, isPhotoRestored: false };
  const { photoUri } = bird;
  if (photoUri === null) return storedResult;
  // Read even when unused, because reading verifies the CRC.
  const bytes = source.readPhoto(photoUri);
  if (bytes === null) return storedResult;

  const isNewer = getRecordChange(bird, stored) !== 'unchanged';
  // The bird was restored earlier from a JSON export, which has no photos.
  const fillsMissingPhoto = storedUri === null && bird.updatedAt === stored?.updatedAt;
  if (!isNewer && !fillsMissingPhoto && photoUri !== storedUri) return storedResult;

  const isFileMissing = !photos.hasPhoto(photoUri);
  if (isFileMissing) await photos.writeBytes(photoUri, bytes);
  return { photoUri, isPhotoRestored: isFileMissing || photoUri !== storedUri };
}

async function readBirds(readRecords: RecordReader): Promise<Map<string, Bird>> {
  const birds = new Map<string, Bird>();
  await readRecords('birds', (page) => {
    for (const bird of page) {
      if (birds.has(bird.id)) throw createRefusal('corrupted', `birds repeats id ${bird.id}`);
      birds.set(bird.id, bird);
    }
  });
  if (birds.size === 0) throw createRefusal('empty', 'birds has no rows');
  return birds;
}

const normalizeName = ({ name }: Bird) => name.trim().toLowerCase();

/** Returns the changes of every bird in the file, by id, with entry counts of zero. */
export async function mergeBirds(merge: BirdMerge): Promise<Map<string, BirdChanges>> {
  const birds = await readBirds(merge.readRecords);
  const storedBirdsById = new Map(merge.storedBirds.map((bird) => [bird.id, bird]));
  const otherNames = new Set(merge.storedBirds.filter(({ id }) => !birds.has(id)).map(normalizeName));

  const changesByBirdId = new Map<string, BirdChanges>();
  for (const bird of birds.values()) {
    const stored = storedBirdsById.get(bird.id);
    const profile = getRecordChange(bird, stored);
    const { photoUri, isPhotoRestored } = await mergePhoto(merge, bird, stored);
    const mergedBird = { ...(stored && profile === 'unchanged' ? stored : bird), photoUri };
    if (profile !== 'unchanged') await saveBird(merge.transaction, mergedBird);
    else if (isPhotoRestored) await updatePhotoUri(merge.transaction, mergedBird);

    changesByBirdId.set(bird.id, {
      bird: mergedBird,
      profile,
      isPhotoRestored,
      isPhotoMissing: profile !== 'unchanged' && bird.photoUri !== null && photoUri === null,
      hasNameConflict: profile === 'added' && otherNames.has(normalizeName(bird)),
      added: { weightLogs: 0, healthNotes: 0, flights: 0 },
      updated: { weightLogs: 0, healthNotes: 0, flights: 0 },
    });
  }
  return changesByBirdId;
}
