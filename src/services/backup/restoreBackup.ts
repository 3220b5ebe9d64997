import { isConstraintError } from '../../database/backupQueries';
import { listBirds } from '../../database/birdRepository';
import type { SqlExecutor } from '../../database/connection';
import { saveSettings } from '../../database/settingsRepository';
import type { FileReader, PickedFile } from '../../device/files';
import type { PhotoStore } from '../../device/photoStore';
import { assertNoFlightInProgress, createProgressReporter, type ProgressListener } from '../bulkJob';
import type { AppContext } from '../dependencies';

import { assertSizeWithin, type BackupSource, MAX_FILE_BYTES } from './backupFormat';
import { confirmBackup } from './backupStatus';
import { hasJsonObjectPrefix, openJsonSource } from './jsonSource';
import { mergeBirds, type PhotoTarget } from './mergeBirds';
import { mergeEntries } from './mergeEntries';
import { createRecordReader } from './recordReader';
import { createRefusal } from './refusals';
import type { RestoreSummary } from './restoreSummary';
import { hasZipSignature } from './zipReader';
import { openZipSource } from './zipSource';

type RestoreContext = Pick<AppContext, 'database' | 'photoStore'>;

async function openSource(reader: FileReader, onChunk: () => Promise<void>): Promise<BackupSource> {
  if (reader.sizeBytes === 0) throw createRefusal('empty', 'sizeBytes is 0');
  assertSizeWithin(reader.sizeBytes, MAX_FILE_BYTES);
  if (hasZipSignature(reader)) return openZipSource(reader);
  if (hasJsonObjectPrefix(reader)) return openJsonSource(reader, onChunk);
  throw createRefusal('foreign', 'File starts with neither a ZIP signature nor a JSON object');
}

async function mergeFile(
  transaction: SqlExecutor,
  photos: PhotoTarget,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<{ summary: RestoreSummary; replacedPhotoPaths: string[] }> {
  await assertNoFlightInProgress(transaction);
  const reportProgress = createProgressReporter(onProgress);
  const reader = file.open();
  try {
    const source = await openSource(reader, () => reportProgress(0));
    const { exportedAt, settings } = source.header;
    const readRecords = createRecordReader(source, reportProgress);
    const storedBirds = await listBirds(transaction);
    const changesByBirdId = await mergeBirds({ transaction, source, readRecords, photos, storedBirds });
    await mergeEntries({ transaction, readRecords, changesByBirdId });

    const wasEmpty = storedBirds.length === 0;
    if (wasEmpty) await saveSettings(transaction, settings);
    // Everything that the phone now holds is in this backup.
    if (wasEmpty && source.kind === 'zip') await confirmBackup(transaction, exportedAt);

    const usedPhotoPaths = new Set((await listBirds(transaction)).map(({ photoUri }) => photoUri));
    return {
      summary: { exportedAt, birds: [...changesByBirdId.values()], areSettingsRestored: wasEmpty },
      replacedPhotoPaths: storedBirds
        .flatMap(({ photoUri }) => photoUri ?? [])
        .filter((path) => !usedPhotoPaths.has(path)),
    };
  } catch (error) {
    throw isConstraintError(error) ? createRefusal('corrupted', String(error)) : error;
  } finally {
    reader.close();
  }
}

/** No bird refers to these files, so a failure here must not replace the outcome of the restore. */
async function deleteUnusedPhotos(photoStore: PhotoStore, paths: readonly string[]): Promise<void> {
  for (const path of paths) await photoStore.deletePhoto(path).catch(console.warn);
}

/** Runs the whole merge and rolls it back, so that it reports and refuses exactly what `restoreBackup` would. */
export async function previewRestore(
  { database, photoStore }: RestoreContext,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<RestoreSummary> {
  const photos: PhotoTarget = { ...photoStore, writeBytes: async () => undefined };
  const { summary } = await database.runDryTransaction((transaction) =>
    mergeFile(transaction, photos, file, onProgress),
  );
  return summary;
}

/** Merges a ZIP backup or a JSON export in one transaction. On failure, no record or photo has changed. */
export async function restoreBackup(
  { database, photoStore }: RestoreContext,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<RestoreSummary> {
  const writtenPaths: string[] = [];
  const photos: PhotoTarget = {
    ...photoStore,
    writeBytes(path, bytes) {
      writtenPaths.push(path);
      return photoStore.writeBytes(path, bytes);
    },
  };
  try {
    const { summary, replacedPhotoPaths } = await database.runTransaction((transaction) =>
      mergeFile(transaction, photos, file, onProgress),
    );
    await deleteUnusedPhotos(photoStore, replacedPhotoPaths);
    return summary;
  } catch (error) {
    await deleteUnusedPhotos(photoStore, writtenPaths);
    throw error;
  }
}
