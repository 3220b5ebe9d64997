import { listBirds } from '../../database/birdRepository';
import type { SqlExecutor } from '../../database/connection';
import type { EntryReader } from '../../database/exportQueries';
import type { Bird } from '../../models/bird';
import { UserFacingError } from '../../models/errors';
import { createProgressReporter, type ProgressListener } from '../bulkJob';

import type { CellValue, Column, ExportUnits } from './exportColumns';

export interface ExportOptions {
  units: ExportUnits;
  /** Omit to export every bird, including archived ones. */
  bird?: Bird;
  onProgress?: ProgressListener;
}

const MAX_NAME_LENGTH = 40;

/** Renames a repeated name to "Pip (2)", since a file identifies a bird by name alone. */
function makeNamesUnique(birds: readonly Bird[]): Bird[] {
  const usedNames = new Set<string>();
  return birds.map((bird) => {
    let { name } = bird;
    for (let ordinal = 2; usedNames.has(name.toLowerCase()); ordinal += 1) {
      const suffix = ` (${ordinal})`;
      name = bird.name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
    }
    usedNames.add(name.toLowerCase());
    return { ...bird, name };
  });
}

/** Returns at least one bird. */
export async function listExportedBirds(executor: SqlExecutor, { bird }: ExportOptions): Promise<Bird[]> {
  const birds = bird ? [bird] : makeNamesUnique(await listBirds(executor));
  if (birds.length === 0) {
    throw new UserFacingError('No birds to export', 'There is nothing to export yet. Add a bird first.');
  }
  return birds;
}

export function getExportSubject({ bird }: ExportOptions, contents: string): string {
  return bird ? `${bird.name} ${contents}` : contents;
}

/**
 * Returns a function that passes the cells of each bird's entries to `writeRows`, one page at a time.
 * Progress is the share of `totalRowCount` written by all of its calls.
 */
export function createEntryExporter(
  executor: SqlExecutor,
  birds: readonly Bird[],
  totalRowCount: number,
  onProgress?: ProgressListener,
) {
  const reportProgress = createProgressReporter(onProgress);
  let writtenRowCount = 0;

  return async function exportEntries<Row>(
    readPages: EntryReader<Row>,
    columns: readonly Column<Row>[],
    writeRows: (rows: CellValue[][]) => void,
  ): Promise<void> {
    for (const bird of birds) {
      await readPages(executor, bird.id, (rows) => {
        writeRows(rows.map((row) => columns.map((column) => column.getValue(row, bird))));
        writtenRowCount += rows.length;
        return reportProgress(Math.min(1, writtenRowCount / totalRowCount));
      });
    }
  };
}
