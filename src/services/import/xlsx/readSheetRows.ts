import { MAX_PREAMBLE_ROW_COUNT } from '../../../models/import/detectLayout';
import { isAmount } from '../../../models/import/parseAmount';
import { isDate } from '../../../models/import/parseDate';
import type { SheetRow } from '../../../models/import/sheet';
import { assertColumnCount, assertRowCount } from '../limits';

import { convertCellValue, type WorkbookTables } from './cellValues';
import type { PartReader } from './partReader';

/** Returns 0 for "A7" and 26 for "AA7". */
function getColumnIndex(address: string): number {
  let columnNumber = 0;
  for (const letter of address.replace(/\d+$/, ''))
    columnNumber = columnNumber * 26 + letter.charCodeAt(0) - 64;
  return columnNumber - 1;
}

function padCells({ cells }: SheetRow, length: number): void {
  assertColumnCount(length);
  while (cells.length < length) cells.push('');
}

/**
 * Repeats a date or a name in each row that its merged range, such as "A3:A5", covers. Amounts are not
 * repeated, because they would be logged twice, and neither are the titles of a header.
 */
function fillMergedCells(rows: readonly SheetRow[], ranges: readonly string[]): void {
  if (ranges.length === 0) return;
  const indexesByLineNumber = new Map(rows.map(({ lineNumber }, index) => [lineNumber, index]));
  for (const range of ranges) {
    const [, letters = '', firstLine, lastLine] = /^([A-Z]+)(\d+):[A-Z]+(\d+)$/.exec(range) ?? [];
    const columnIndex = getColumnIndex(letters);
    const firstIndex = indexesByLineNumber.get(Number(firstLine)) ?? -1;
    const cells = rows[firstIndex]?.cells ?? [];
    const value = cells[columnIndex];
    if (!value || isAmount(value) || !cells.some((cell) => isDate(cell) || isAmount(cell))) continue;
    for (const row of rows.slice(firstIndex + 1, firstIndex + 1 + Number(lastLine) - Number(firstLine))) {
      if (row.lineNumber > Number(lastLine)) break;
      padCells(row, columnIndex + 1);
      row.cells[columnIndex] = value;
    }
  }
}

/** Reads the rows that have a value. A row or a cell without an address follows the previous one. */
export async function readSheetRows(
  readPart: PartReader,
  path: string,
  tables: WorkbookTables,
): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  let row: SheetRow = { lineNumber: 0, cells: [] };
  let cell = { columnIndex: -1, type: 'n', styleIndex: 0, text: '', formula: '' };
  const mergedRanges: string[] = [];

  function addCell() {
    // A formula that was never calculated is kept as text, so that its row is a problem and not skipped.
    const isUncalculated = cell.text === '' && cell.type === 'n';
    const value = isUncalculated
      ? cell.formula
      : convertCellValue(cell.text, cell.type, cell.styleIndex, tables);
    if (value === '') return;
    padCells(row, cell.columnIndex + 1);
    row.cells[cell.columnIndex] = value;
  }

  await readPart(path, {
    onOpenTag(name, { r: address, t: type = 'n', s: style = 0, ref: range = '' }) {
      if (name === 'row') {
        row = { lineNumber: Number(address ?? row.lineNumber + 1), cells: [] };
        cell.columnIndex = -1;
      } else if (name === 'c') {
        const columnIndex = address === undefined ? cell.columnIndex + 1 : getColumnIndex(address);
        cell = { columnIndex, type, styleIndex: Number(style), text: '', formula: '' };
      } else if (name === 'is') {
        // Some writers repeat inline text in a preceding <v>.
        cell.text = '';
      } else if (name === 'mergeCell') {
        mergedRanges.push(range);
      }
    },
    onCloseTag(name, text) {
      if (name === 'v' || name === 't') cell.text += text;
      else if (name === 'f') cell.formula = `=${text}`;
      else if (name === 'c') addCell();
      else if (name === 'row' && row.cells.length > 0)
        assertRowCount(rows.push(row) - MAX_PREAMBLE_ROW_COUNT);
    },
  });
  fillMergedCells(rows, mergedRanges);

  // A header spans the whole grid, so that values under a blank title are a column and not surplus fields.
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  for (const leadingRow of rows.slice(0, MAX_PREAMBLE_ROW_COUNT)) padCells(leadingRow, columnCount);
  return rows;
}
