import { createMemoryFile } from '../dev/fakes/fakeFiles';
import type { ExportedFile } from '../src/device/files';

import { openTestDatabase } from './database';
import { createTestFakes } from './fakes';
import { insertRecords, type TestRecords } from './records';

/** The context of an export service, on real SQLite that holds `records`. */
export async function createExportContext(records: TestRecords) {
  const fakes = createTestFakes();
  const database = await openTestDatabase();
  await insertRecords(database, records);

  function getBytes({ uri }: ExportedFile): Uint8Array {
    const bytes = fakes.files.exportedFiles.get(uri);
    if (bytes === undefined) throw new Error(`Exported file ${uri} does not exist`);
    return bytes;
  }

  return {
    ...fakes,
    database,
    getBytes,
    getText: (file: ExportedFile) => Buffer.from(getBytes(file)).toString(),
    getPickedFile: (file: ExportedFile) => createMemoryFile(file.name, getBytes(file)),
  };
}
