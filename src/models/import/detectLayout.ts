import type { Column } from './columns';
import { detectRoles } from './detectRoles';
import { joinSplitColumns } from './joinSplitColumns';
import { isAmount, UNITS_BY_WORD } from './parseAmount';
import { isDate } from './parseDate';
import { parseHeader } from './parseHeader';
import { type Cell, hasContent, isBlankCell, normalizeCell, type Sheet, type SheetRow } from './sheet';

export interface Layout {
  /** Null for a sheet without a header. */
  headerRow: SheetRow | null;
  /** The rows below the title and the header. */
  dataRows: SheetRow[];
  columns: Column[];
  /** The length of the shortest data row. It exceeds the column count if a delimiter ends every row. */
  fieldCount: number;
  isCommaSeparated: boolean;
}

/** A header is looked for in this many rows. */
export const MAX_PREAMBLE_ROW_COUNT = 50;
const SAMPLE_COUNT = 30;
const DATE_TITLE_SCORE = 100;

const isValue = (cell: Cell) => isDate(cell) || isAmount(cell);
const hasSeveralCells = ({ cells }: SheetRow) => cells.filter(hasContent).length > 1;

/** Counts recognised titles, of which the date's matters most. A row with neither date nor weight scores 0. */
function scoreHeaderRow(row: SheetRow): number {
  if (!hasSeveralCells(row) || row.cells.some(isDate)) return 0;
  const headers = row.cells.map((cell) => parseHeader(String(cell))).filter(({ topic }) => topic !== null);
  const dateHeader = headers.find(({ topic }) => topic === 'date');
  // A number is a title, such as a ring number, only beside a plain "Date".
  if (row.cells.some(isAmount) && dateHeader?.qualifier !== '') return 0;
  if (dateHeader) return headers.length + DATE_TITLE_SCORE;
  return headers.some(({ topic }) => topic === 'weight') ? headers.length : 0;
}

/** Returns -1 if no row has recognised titles. */
function findTitledRowIndex(preamble: readonly SheetRow[]): number {
  const scores = preamble.map(scoreHeaderRow);
  const firstRecordIndex = preamble.findIndex(
    ({ cells }) => cells.some(isDate) && cells.some((cell) => isAmount(cell) && !isDate(cell)),
  );
  const leadingScores = firstRecordIndex === -1 ? scores : scores.slice(0, firstRecordIndex);
  const bestScore = Math.max(0, ...leadingScores);
  if (bestScore > 0) return leadingScores.lastIndexOf(bestScore);
  // A bird's details above the table can resemble a record: a hatch date and a flying weight.
  return scores.findIndex((score) => score > DATE_TITLE_SCORE + 1);
}

/** Returns a `headerIndex` of -1 for a sheet without a header. */
function findTableStart(rows: readonly SheetRow[]): { headerIndex: number; dataIndex: number } {
  const preamble = rows.slice(0, MAX_PREAMBLE_ROW_COUNT);
  const headerIndex = findTitledRowIndex(preamble);
  if (headerIndex !== -1) return { headerIndex, dataIndex: headerIndex + 1 };

  const dataIndex = Math.max(
    0,
    preamble.findIndex((row) => hasSeveralCells(row) && row.cells.some(isValue)),
  );
  const rowAbove = preamble[dataIndex - 1];
  return { headerIndex: rowAbove && hasSeveralCells(rowAbove) ? dataIndex - 1 : -1, dataIndex };
}

/** Returns the unit word of a cell such as "(g)", or undefined. */
function findUnitWord(cell: Cell = ''): string | undefined {
  const word = normalizeCell(cell).replace(/[()[\]]/g, '');
  return UNITS_BY_WORD.has(word) ? word : undefined;
}

/** True for a row below the header that holds units or further titles, and no values. */
function isSubheaderRow({ cells }: SheetRow): boolean {
  const hasWeightTitle = (cell: Cell) => {
    const { topic, qualifier } = parseHeader(String(cell));
    return topic === 'weight' && qualifier === '';
  };
  return !cells.some(isValue) && cells.some(hasWeightTitle);
}

/** Prefixes each title with the nearest group title at or before its column, as under a merged cell. */
function joinGroupTitles(groupCells: readonly Cell[], cells: readonly Cell[]): string[] {
  let groupTitle: Cell = '';
  return Array.from({ length: Math.max(groupCells.length, cells.length) }, (_, index) => {
    const title = cells[index] ?? '';
    const ownGroupTitle = groupCells[index] ?? '';
    groupTitle = ownGroupTitle || groupTitle;
    if (title === '') return String(ownGroupTitle);
    return parseHeader(String(title)).topic === 'date' ? String(title) : `${groupTitle} ${title}`.trim();
  });
}

function appendUnits(titles: readonly string[], unitCells: readonly Cell[]): string[] {
  return titles.map((title, index) => {
    const unitWord = findUnitWord(unitCells[index]);
    return unitWord === undefined || parseHeader(title).unit !== null ? title : `${title} (${unitWord})`;
  });
}

function readTitles(headerRow: SheetRow, rowAbove?: SheetRow, subheaderRow?: SheetRow): string[] {
  const titles = headerRow.cells.map(String);
  if (subheaderRow?.cells.some(findUnitWord)) return appendUnits(titles, subheaderRow.cells);
  if (subheaderRow) return joinGroupTitles(titles, subheaderRow.cells);
  const weightTitles = titles.filter((title) => parseHeader(title).topic === 'weight');
  const hasRepeatedWeightTitle = new Set(weightTitles).size < weightTitles.length;
  return rowAbove && hasRepeatedWeightTitle ? joinGroupTitles(rowAbove.cells, titles) : titles;
}

function collectSamples(rows: readonly SheetRow[], columnIndex: number): Cell[] {
  const samples: Cell[] = [];
  for (const { cells } of rows) {
    const cell = cells[columnIndex] ?? '';
    if (hasContent(cell) && !isBlankCell(cell)) samples.push(cell);
    if (samples.length === SAMPLE_COUNT) break;
  }
  return samples;
}

/** Finds the table in a sheet, and detects what each of its columns holds. */
export function detectLayout({ rows, isCommaSeparated = false }: Sheet): Layout {
  const { headerIndex, dataIndex } = findTableStart(rows);
  const headerRow = rows[headerIndex] ?? null;
  const rowBelow = rows[dataIndex];
  const subheaderRow = headerRow && rowBelow && isSubheaderRow(rowBelow) ? rowBelow : undefined;
  const bodyRows = rows.slice(subheaderRow ? dataIndex + 1 : dataIndex);

  const { titles, rows: dataRows } = joinSplitColumns({
    titles: headerRow
      ? readTitles(headerRow, rows[headerIndex - 1], subheaderRow)
      : Array<string>(bodyRows.reduce((width, { cells }) => Math.max(width, cells.length), 0)).fill(''),
    rows: bodyRows,
  });
  const columns = titles.map((title, index): Column => ({
    index,
    title,
    header: parseHeader(title),
    samples: collectSamples(dataRows, index),
    role: 'ignored',
  }));
  const fieldCount = dataRows.reduce((count, { cells }) => Math.min(count, cells.length), Infinity);
  return { headerRow, dataRows, columns: detectRoles(columns), fieldCount, isCommaSeparated };
}
