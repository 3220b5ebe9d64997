import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { countRows } from '../../src/database/backupQueries';
import { openDatabase } from '../../src/database/openDatabase';
import { restoreBackup } from '../../src/services/backup/restoreBackup';
import { createFakePhotoStore } from '../fakes/fakePhotoStore';
import { createNodePickedFile } from '../node/nodePickedFile';
import { openNodeSqlDriver } from '../node/nodeSqlDriver';

import { runCommand } from './runCommand';

runCommand(async ([filePath]) => {
  if (filePath === undefined) throw new Error('Usage: npm run -s verify-backup -- FILE');

  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tiercel-verify-'));
  const database = await openDatabase(openNodeSqlDriver(path.join(temporaryDirectory, 'tiercel.db')));
  try {
    const photoStorage = new Map<string, string>();
    const photoStore = createFakePhotoStore(photoStorage);
    await restoreBackup({ database, photoStore }, createNodePickedFile(filePath));
    return { ...(await countRows(database)), photos: photoStorage.size };
  } finally {
    await database.close();
    rmSync(temporaryDirectory, { recursive: true });
  }
});
