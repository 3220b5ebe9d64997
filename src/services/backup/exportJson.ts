import { RECORD_TABLE_NAMES } from '../../database/backupQueries';
import type { ProgressListener } from '../bulkJob';
import type { AppContext } from '../dependencies';

import { type Snapshot, type SnapshotFile, writeSnapshot } from './writeSnapshot';

async function writeJsonDocument({ header, forEachPage, writeBytes }: Snapshot): Promise<void> {
  const encoder = new TextEncoder();
  const writeText = (text: string) => writeBytes(encoder.encode(text));

  // The header object stays open: the tables are its remaining fields.
  writeText(JSON.stringify(header).slice(0, -1));
  for (const tableName of RECORD_TABLE_NAMES) {
    writeText(`,\n"${tableName}":[`);
    await forEachPage(tableName, (json, pageIndex) => {
      writeText(pageIndex === 0 ? '\n' : ',\n');
      writeText(json);
    });
    writeText('\n]');
  }
  writeText('}\n');
}

/** Writes every record and the settings, without photos, as one JSON document. */
export function exportJson(
  context: Pick<AppContext, 'database' | 'files'>,
  onProgress?: ProgressListener,
): Promise<SnapshotFile> {
  const format = { fileSubject: 'records', extension: 'json', writeContent: writeJsonDocument };
  return writeSnapshot(context, format, onProgress);
}
