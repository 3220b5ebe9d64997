import { z } from 'zod';

import { mapRecordTables } from '../../database/backupQueries';
import type { FileReader } from '../../device/files';

import {
  type BackupSource,
  decodeText,
  getPageEntryName,
  MANIFEST_ENTRY_NAME,
  parseHeader,
  parseJson,
} from './backupFormat';
import { createRefusal } from './refusals';
import { createZipReader } from './zipReader';

const manifestSchema = z.object({ pageCounts: z.object(mapRecordTables(() => z.int().min(0))) });

export function openZipSource(reader: FileReader): BackupSource {
  const readEntry = createZipReader(reader);
  const manifestBytes = readEntry(MANIFEST_ENTRY_NAME);
  if (manifestBytes === null) throw createRefusal('foreign', `ZIP has no ${MANIFEST_ENTRY_NAME}`);

  const manifest = parseJson(decodeText(manifestBytes));
  const header = parseHeader(manifest);
  const pageCounts = manifestSchema.safeParse(manifest).data?.pageCounts;
  if (pageCounts === undefined) throw createRefusal('corrupted', 'pageCounts does not list every table');

  return {
    kind: 'zip',
    header,
    pageCounts,
    readPage(tableName, pageIndex) {
      const entryName = getPageEntryName(tableName, pageIndex);
      const bytes = readEntry(entryName);
      if (bytes === null) throw createRefusal('corrupted', `ZIP has no ${entryName}`);
      return parseJson(decodeText(bytes));
    },
    readPhoto: readEntry,
  };
}
