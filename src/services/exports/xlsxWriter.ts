import type { FileWriter } from '../../device/files';
import { SERIAL_EPOCH } from '../../models/serialDate';
import { createZipWriter } from '../backup/zipWriter';
import { forEachPage } from '../bulkJob';

import type { CellType, CellValue, ColumnFormat } from './exportColumns';
import {
  createPackageParts,
  formatSharedString,
  formatSheetEnd,
  formatSheetStart,
  getColumnLetter,
  getSheetPath,
  SHARED_STRINGS_END,
  SHARED_STRINGS_PATH,
  SHARED_STRINGS_START,
  type SheetSize,
  STYLE_INDEXES,
} from './xlsxParts';

const DAY_MS = 86_400_000;
const MINUTES_PER_DAY = 1440;

/** A spreadsheet has no time zones, so a date or time is stored as it reads on the local clock. */
function convertToCellNumber(value: number, type: CellType): number {
  if (type !== 'date' && type !== 'time') return value;
  const date = new Date(value);
  if (type === 'time') return (date.getHours() * 60 + date.getMinutes()) / MINUTES_PER_DAY;
  return (Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) - SERIAL_EPOCH) / DAY_MS;
}

/**
 * Streams a workbook to `writer`, one sheet after another, keeping only its distinct strings in memory.
 * write-excel-file builds a workbook in one call, which blocks the screen for seconds at 20,000 rows.
 */
export function createXlsxWriter(writer: FileWriter) {
  const sheets: SheetSize[] = [];
  const stringIndexes = new Map<string, number>();
  const zip = createZipWriter(writer.writeBytes);

  function formatCell(value: CellValue, type: CellType, styleIndex: number, address: string): string {
    if (value === null) return '';
    if (typeof value === 'number') {
      return `<c r="${address}" s="${styleIndex}"><v>${convertToCellNumber(value, type)}</v></c>`;
    }
    if (!stringIndexes.has(value)) stringIndexes.set(value, stringIndexes.size);
    return `<c r="${address}" s="${styleIndex}" t="s"><v>${stringIndexes.get(value)}</v></c>`;
  }

  /** Writes the header row, and then the rows that `writeContent` passes to its argument. */
  async function writeSheet(
    name: string,
    columns: readonly ColumnFormat[],
    writeContent: (writeRows: (rows: CellValue[][]) => void) => Promise<void> | void,
  ): Promise<void> {
    const part = zip.openText(getSheetPath(sheets.length));
    let rowNumber = 0;

    function formatRow(row: CellValue[]): string {
      rowNumber += 1;
      const cells = columns.map(({ type }, index) => {
        const styleIndex = STYLE_INDEXES[rowNumber === 1 ? 'header' : type];
        return formatCell(row[index] ?? null, type, styleIndex, getColumnLetter(index) + rowNumber);
      });
      return `<row r="${rowNumber}">${cells.join('')}</row>`;
    }

    part.write(formatSheetStart(columns) + formatRow(columns.map(({ header }) => header)));
    await writeContent((rows) => part.write(rows.map(formatRow).join('')));
    const sheet = { name, columnCount: columns.length, rowCount: rowNumber };
    part.end(formatSheetEnd(sheet));
    sheets.push(sheet);
  }

  async function writeSharedStrings(): Promise<void> {
    const part = zip.openText(SHARED_STRINGS_PATH);
    part.write(SHARED_STRINGS_START);
    await forEachPage(Array.from(stringIndexes.keys()), (page) =>
      part.write(page.map(formatSharedString).join('')),
    );
    part.end(SHARED_STRINGS_END);
  }

  async function finishWorkbook(): Promise<void> {
    await writeSharedStrings();
    for (const [path, xml] of Object.entries(createPackageParts(sheets))) zip.addText(path, xml);
    zip.finish();
  }

  return { writeSheet, finishWorkbook };
}
