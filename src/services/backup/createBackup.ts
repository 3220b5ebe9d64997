import { mapRecordTables, RECORD_TABLE_NAMES } from '../../database/backupQueries';
import { listBirds } from '../../database/birdRepository';
import type { PhotoStore } from '../../device/photoStore';
import type { ProgressListener } from '../bulkJob';
import type { AppContext } from '../dependencies';

import { getPageEntryName, MANIFEST_ENTRY_NAME } from './backupFormat';
import { type Snapshot, type SnapshotFile, writeSnapshot } from './writeSnapshot';
import { createZipWriter } from './zipWriter';

async function writeArchive(snapshot: Snapshot, photoStore: PhotoStore): Promise<void> {
  const zip = createZipWriter(snapshot.writeBytes);

  const pageCounts = mapRecordTables(() => 0);
  for (const tableName of RECORD_TABLE_NAMES) {
    await snapshot.forEachPage(tableName, (json, pageIndex) => {
      zip.addText(getPageEntryName(tableName, pageIndex), `[\n${json}\n]\n`);
      pageCounts[tableName] += 1;
    });
  }

  const birds = await listBirds(snapshot.transaction);
  for (const photoUri of new Set(birds.map((bird) => bird.photoUri))) {
    if (photoUri !== null && photoStore.hasPhoto(photoUri)) {
      zip.addUncompressed(photoUri, await photoStore.readBytes(photoUri));
    }
  }

  zip.addText(MANIFEST_ENTRY_NAME, JSON.stringify({ ...snapshot.header, pageCounts }, null, 2));
  zip.finish();
}

/** Writes every record, the settings and the photos as one ZIP. Evaluates the ZIP library: import it lazily. */
export function createBackup(
  context: Pick<AppContext, 'database' | 'files' | 'photoStore'>,
  onProgress?: ProgressListener,
): Promise<SnapshotFile> {
  const writeContent = (snapshot: Snapshot) => writeArchive(snapshot, context.photoStore);
  return writeSnapshot(context, { fileSubject: 'backup', extension: 'zip', writeContent }, onProgress);
}
