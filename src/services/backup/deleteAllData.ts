import { compactDatabase, deleteAllRows } from '../../database/eraseDatabase';
import type { AppContext } from '../dependencies';

/**
 * Deletes the rows first, so that a failure never leaves a bird without its photo, and compacts last, because
 * that needs free space. It can be run again after a failure.
 */
export async function deleteAllData({
  database,
  files,
  photoStore,
}: Pick<AppContext, 'database' | 'files' | 'photoStore'>): Promise<void> {
  await deleteAllRows(database);
  await photoStore.deleteAllPhotos();
  await files.clearCache();
  await compactDatabase(database);
}
