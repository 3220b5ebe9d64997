import { strFromU8, type Unzipped, unzipSync, zipSync } from 'fflate';
import readXlsxFile, { type Row } from 'read-excel-file/universal';

import { assertColumnCount, assertRowCount, createLimitError, MAX_UNPACKED_MEGABYTES } from './limits';
import { UserFacingError } from '../../models/errors';
import { MAX_PREAMBLE_ROW_COUNT } from '../../models/import/detectLayout';
import { type Cell, hasContent, type Sheet } from '../../models/import/sheet';
import { BYTES_PER_MEGABYTE } from '../readPickedFile';

/** The address of a cell that has a value: a formatted empty cell is a self-closing tag. */
const FILLED_CELL_PATTERN = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;
const MAX_CELL_COUNT = 5_000_000;

/** A time without a date falls on the first day of the 1900 or the 1904 date system. */
const LAST_EPOCH_YEAR = 1904;
/** Excel keeps 15 significant digits; the rest is binary noise. */
const SIGNIFICANT_DIGIT_COUNT = 15;

/** Checks the declared sizes before inflating anything. fflate never writes past a declared size. */
function unpackXmlParts(bytes: Uint8Array): Unzipped {
  const isXmlPart = (name: string) => /\.(xml|rels)$/.test(name);
  let unpackedBytes = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (isXmlPart(name)) unpackedBytes += originalSize;
      return false;
    },
  });
  if (unpackedBytes > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw createLimitError(
      `unpackedBytes ${unpackedBytes} exceeds ${MAX_UNPACKED_MEGABYTES} MB`,
      `${MAX_UNPACKED_MEGABYTES} MB of data once unpacked`,
    );
  }
  return unzipSync(bytes, { filter: ({ name }) => isXmlPart(name) });
}

/** read-excel-file allocates the whole rectangle up to the last cell, so its size is checked first. */
function assertSheetSize(xml: string): void {
  let rowCount = 0;
  let lastColumnName = 'A';
  for (const [, columnName = '', rowNumber] of xml.matchAll(FILLED_CELL_PATTERN)) {
    rowCount = Math.max(rowCount, Number(rowNumber));
    if (columnName.padStart(3) > lastColumnName.padStart(3)) lastColumnName = columnName;
  }
  const columnCount = [...lastColumnName].reduce(
    (count, letter) => count * 26 + letter.charCodeAt(0) - 64,
    0,
  );
  assertRowCount(rowCount - MAX_PREAMBLE_ROW_COUNT);
  assertColumnCount(columnCount);
  if (rowCount * columnCount > MAX_CELL_COUNT) {
    throw createLimitError(
      `${rowCount} × ${columnCount} cells exceed ${MAX_CELL_COUNT}`,
      '5 million cells in a sheet',
    );
  }
}

/** The UTC fields of `date` are the clock time in the cell. Midnight is a date without a time. */
function formatDateCell(date: Date): string {
  const isoText = new Date(Math.round(date.getTime() / 1000) * 1000).toISOString();
  const timeText = isoText.slice(11, 19).replace(/:00$/, '');
  if (date.getUTCFullYear() <= LAST_EPOCH_YEAR) return timeText;
  return timeText === '00:00' ? isoText.slice(0, 10) : `${isoText.slice(0, 10)} ${timeText}`;
}

function convertCell(value: Row[number]): Cell {
  if (value instanceof Date) return formatDateCell(value);
  if (typeof value === 'number') return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  return String(value ?? '');
}

async function parseWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const parts = unpackXmlParts(bytes);
  for (const [name, part] of Object.entries(parts)) {
    if (name.includes('worksheets/')) assertSheetSize(strFromU8(part));
  }
  // read-excel-file inflates a large part in a Worker, which Hermes lacks. A stored part needs none.
  const worksheets = await readXlsxFile(zipSync(parts, { level: 0 }));
  return worksheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data
      .map((values, index) => ({ lineNumber: index + 1, cells: values.map(convertCell) }))
      .filter(({ cells }) => cells.some(hasContent)),
  }));
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return await parseWorkbook(bytes);
  } catch (error) {
    if (error instanceof UserFacingError) throw error;
    throw new UserFacingError(
      `Invalid XLSX archive: ${String(error)}`,
      'This file is damaged, or is not an Excel workbook. Save it as XLSX or “CSV UTF-8” and try again.',
      { cause: error },
    );
  }
}
