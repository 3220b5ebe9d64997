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
import { readDirectory, readEntryBytes } from './zipReader';

const manifestSchema = z.object({ pageCounts: z.object(mapRecordTables(() => z.int().min(0))) });

/** Returns the path before manifest.json: a backup that was unzipped and zipped again is in a directory. */
function getRootPath(entryNames: readonly string[]): string {
  const manifestNames = entryNames.filter((name) => `/${name}`.endsWith(`/${MANIFEST_ENTRY_NAME}`));
  if (manifestNames.length > 1) throw createRefusal('ambiguous', `ZIP has ${manifestNames.join(' and ')}`);
  return manifestNames[0]?.slice(0, -MANIFEST_ENTRY_NAME.length) ?? '';
}

export function openZipSource(reader: FileReader): BackupSource {
  const entries = readDirectory(reader);
  const rootPath = getRootPath([...entries.keys()]);

  function readEntry(name: string): Uint8Array | null {
    const entry = entries.get(rootPath + name);
    return entry === undefined ? null : readEntryBytes(reader, entry);
  }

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
