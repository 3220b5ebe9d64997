import type { PickedFile } from '../../device/files';
import { UserFacingError } from '../../models/errors';
import { findMissingRole } from '../../models/import/columns';
import { detectLayout, type Layout } from '../../models/import/detectLayout';
import type { ProgressListener } from '../bulkJob';
import { decodeUtf8, readPickedFile } from '../readPickedFile';

import { assertRowCount, MAX_FILE_MEGABYTES } from './limits';
import { readCsv } from './readCsv';
import { readXlsx } from './xlsx/readXlsx';

export interface WeightSheet extends Layout {
  /** Null for a CSV file. */
  name: string | null;
}

export interface Workbook {
  fileName: string;
  /** The sheets that hold a table, in the file's order. A CSV file has one. */
  sheets: WeightSheet[];
  /** The sheet most likely to hold weights. */
  suggestedSheet: WeightSheet;
}

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const ENCODING_MESSAGE =
  'Tiercel cannot read this kind of file. Save it as “CSV UTF-8” or XLSX and try again.';

function findWeightSheet(sheets: readonly WeightSheet[]): WeightSheet | undefined {
  const readableSheets = sheets.filter(({ columns }) => findMissingRole(columns) === null);
  const titledSheet = readableSheets.find(({ columns }) => columns.some(({ role }) => role === 'weight'));
  return titledSheet ?? readableSheets[0] ?? sheets[0];
}

/** Reads a CSV or XLSX file, told apart by content, and detects the table in each sheet. */
export async function readWorkbook(file: PickedFile, onProgress?: ProgressListener): Promise<Workbook> {
  const bytes = readPickedFile(file, MAX_FILE_MEGABYTES);
  const isArchive = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  const rawSheets = isArchive
    ? await readXlsx(bytes, onProgress)
    : [await readCsv(decodeUtf8(bytes, ENCODING_MESSAGE), onProgress)];

  const sheets = rawSheets
    .map((sheet) => ({ name: sheet.name, ...detectLayout(sheet) }))
    .filter(({ dataRows, columns }) => dataRows.length > 0 && columns.length > 1);
  for (const { dataRows } of sheets) assertRowCount(dataRows.length);

  const suggestedSheet = findWeightSheet(sheets);
  if (suggestedSheet === undefined) {
    throw new UserFacingError(
      `${file.name} has no data row with two or more columns`,
      'There are no weights in this file. It needs a row for each weigh-in, with a date and a weight.',
    );
  }
  return { fileName: file.name, sheets, suggestedSheet };
}
