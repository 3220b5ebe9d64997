import { countRows, type RecordTableName } from '../../database/backupQueries';
import type { SqlExecutor } from '../../database/connection';
import { forEachJsonPage } from '../../database/jsonPageQueries';
import { getSettings } from '../../database/settingsRepository';
import type { ExportedFile, FileWriter } from '../../device/files';
import { UserFacingError } from '../../models/errors';
import { assertNoFlightInProgress, createProgressReporter, type ProgressListener } from '../bulkJob';
import type { AppContext } from '../dependencies';
import { createExportFileName, writeExportFile } from '../exportFile';

import { type BackupHeader, createHeader, MAX_FILE_BYTES } from './backupFormat';

export interface Snapshot {
  transaction: SqlExecutor;
  header: BackupHeader;
  /** `json` is the page's records, separated by commas. */
  forEachPage(
    tableName: RecordTableName,
    writePage: (json: string, pageIndex: number) => void,
  ): Promise<void>;
  writeBytes(bytes: Uint8Array): void;
}

export interface SnapshotFile extends ExportedFile {
  exportedAt: number;
}

interface SnapshotFormat {
  fileSubject: string;
  extension: string;
  writeContent(snapshot: Snapshot): Promise<void>;
}

/** Refuses to write a file that Restore would refuse as oversized. */
function limitFileSize(writer: FileWriter): Snapshot['writeBytes'] {
  let sizeBytes = 0;
  return (bytes) => {
    sizeBytes += bytes.length;
    if (sizeBytes > MAX_FILE_BYTES) {
      throw new UserFacingError(
        `sizeBytes ${sizeBytes} exceeds ${MAX_FILE_BYTES}`,
        'This file would be over 2 GB, which is too large to restore.',
      );
    }
    writer.writeBytes(bytes);
  };
}

/** Writes one file from one transaction, so that no write can fall between two of its pages. */
export function writeSnapshot(
  { database, files }: Pick<AppContext, 'database' | 'files'>,
  { fileSubject, extension, writeContent }: SnapshotFormat,
  onProgress?: ProgressListener,
): Promise<SnapshotFile> {
  return database.runTransaction(async (transaction) => {
    await assertNoFlightInProgress(transaction);
    const rowCounts = await countRows(transaction);
    if (rowCounts.birds === 0) {
      throw new UserFacingError(
        'Snapshot refused: birds is empty',
        'There is nothing to save yet. Add a bird first.',
      );
    }

    const totalRowCount = Object.values(rowCounts).reduce((sum, rowCount) => sum + rowCount);
    const reportProgress = createProgressReporter(onProgress);
    let writtenRowCount = 0;
    const forEachPage: Snapshot['forEachPage'] = (tableName, writePage) =>
      forEachJsonPage(transaction, tableName, ({ json, rowCount }, pageIndex) => {
        writePage(json, pageIndex);
        writtenRowCount += rowCount;
        return reportProgress(writtenRowCount / totalRowCount);
      });

    const header = createHeader(await getSettings(transaction), Date.now());
    const fileName = createExportFileName(fileSubject, header.exportedAt, extension);
    const file = await writeExportFile(files, fileName, (writer) =>
      writeContent({ transaction, header, forEachPage, writeBytes: limitFileSize(writer) }),
    );
    return { ...file, exportedAt: header.exportedAt };
  });
}
