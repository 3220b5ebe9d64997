import { MAX_PREAMBLE_ROW_COUNT } from '../../../models/import/detectLayout';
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

/** Reads the rows that have a value. A row or a cell without an address follows the previous one. */
export async function readSheetRows(
  readPart: PartReader,
  path: string,
  tables: WorkbookTables,
): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  let row: SheetRow = { lineNumber: 0, cells: [] };
  let cell = { columnIndex: -1, type: 'n', styleIndex: 0, text: '' };

  function addCell() {
    const value = convertCellValue(cell.text, cell.type, cell.styleIndex, tables);
    if (value === '') return;
    padCells(row, cell.columnIndex + 1);
    row.cells[cell.columnIndex] = value;
  }

  await readPart(path, {
    onOpenTag(name, { r: address, t: type = 'n', s: style = 0 }) {
      if (name === 'row') {
        row = { lineNumber: Number(address ?? row.lineNumber + 1), cells: [] };
        cell.columnIndex = -1;
      } else if (name === 'c') {
        const columnIndex = address === undefined ? cell.columnIndex + 1 : getColumnIndex(address);
        cell = { columnIndex, type, styleIndex: Number(style), text: '' };
      }
    },
    onCloseTag(name, text) {
      if (name === 'v' || name === 't') cell.text += text;
      else if (name === 'c') addCell();
      else if (name === 'row' && row.cells.length > 0)
        assertRowCount(rows.push(row) - MAX_PREAMBLE_ROW_COUNT);
    },
  });

  // A header spans the whole grid, so that values under a blank title are a column and not surplus fields.
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  for (const leadingRow of rows.slice(0, MAX_PREAMBLE_ROW_COUNT)) padCells(leadingRow, columnCount);
  return rows;
}
