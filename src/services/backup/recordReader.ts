import { z } from 'zod';

import type { RecordTableName, RecordTypes } from '../../database/backupQueries';
import { birdSchema } from '../../models/bird';
import { UserFacingError } from '../../models/errors';
import { flightSchema, routePointSchema } from '../../models/flight';
import { healthNoteSchema } from '../../models/healthNote';
import { weightLogSchema } from '../../models/weightLog';

import type { BackupSource } from './backupFormat';
import { createRefusal } from './refusals';

const RECORD_SCHEMAS: { [Name in RecordTableName]: z.ZodType<RecordTypes[Name]> } = {
  birds: z.compile(birdSchema),
  weightLogs: z.compile(weightLogSchema),
  healthNotes: z.compile(healthNoteSchema),
  // No backup is made while a flight is in progress.
  flights: z.compile(flightSchema.extend({ state: z.literal('Saved') })),
  routePoints: z.compile(routePointSchema),
};

const RECORD_LABELS: Record<RecordTableName, string> = {
  birds: 'Bird',
  weightLogs: 'Weight log',
  healthNotes: 'Health note',
  flights: 'Flight',
  routePoints: 'Route point',
};

function parseRecord<Name extends RecordTableName>(
  tableName: Name,
  value: unknown,
  rowIndex: number,
): RecordTypes[Name] {
  const result = RECORD_SCHEMAS[tableName].safeParse(value);
  if (result.success) return result.data;
  const fieldName = String(result.error.issues[0]?.path[0] ?? 'record');
  throw new UserFacingError(
    `${tableName}[${rowIndex}] is invalid: ${z.prettifyError(result.error)}`,
    `${RECORD_LABELS[tableName]} ${rowIndex + 1} in this backup has an invalid ${fieldName}. Try another copy, or an earlier backup.`,
  );
}

/** Passes each page of a table, validated, to `handlePage`. */
export type RecordReader = <Name extends RecordTableName>(
  tableName: Name,
  handlePage: (records: RecordTypes[Name][]) => Promise<void> | void,
) => Promise<void>;

/** The reported fraction reaches 1 when every table has been read once. */
export function createRecordReader(
  source: BackupSource,
  reportProgress: (fraction: number) => Promise<void>,
): RecordReader {
  const totalPageCount = Object.values(source.pageCounts).reduce((sum, pageCount) => sum + pageCount);
  let readPageCount = 0;

  return async (tableName, handlePage) => {
    let rowOffset = 0;
    for (let pageIndex = 0; pageIndex < source.pageCounts[tableName]; pageIndex += 1) {
      const page = source.readPage(tableName, pageIndex);
      if (!Array.isArray(page)) {
        throw createRefusal('corrupted', `Page ${pageIndex} of ${tableName} is not an array`);
      }
      await handlePage(page.map((value, index) => parseRecord(tableName, value, rowOffset + index)));
      rowOffset += page.length;
      readPageCount += 1;
      await reportProgress(readPageCount / totalPageCount);
    }
  };
}
