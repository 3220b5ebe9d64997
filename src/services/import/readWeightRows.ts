import { forEachPage } from './forEachPage';
import { assertRowCount } from './limits';
import { InvalidCellError } from '../../models/import/cellReaders';
import { findMissingRole, hasWeights } from '../../models/import/columns';
import { createRowReader, type RowReader } from '../../models/import/createRowReader';
import type { Layout } from '../../models/import/detectLayout';
import { hasContent, type SheetRow } from '../../models/import/sheet';
import {
  createEvidenceCollector,
  type FormatAnswers,
  type FormatEvidence,
  type FormatQuestion,
  listOpenQuestions,
} from '../../models/import/sheetFormat';
import type { RowError, WeightRow } from '../../models/import/weightRow';
import type { ProgressListener } from '../bulkJob';

export interface SheetContents {
  rows: WeightRow[];
  rowErrors: RowError[];
  /** The rows that have no weight. */
  skippedRows: SheetRow[];
  /** While any option is required, no row is read. */
  requiredOptions: ('columnMapping' | FormatQuestion)[];
  /** The cells that raised questions, answered or not. */
  ambiguousCells: FormatEvidence['ambiguousCells'];
}

/** Surplus fields mean that the values may have shifted, as after an unquoted "198,5". */
function findFieldCountError({ cells }: SheetRow, { columns, fieldCount }: Layout): string | undefined {
  if (cells.length <= columns.length) return undefined;
  if (cells.length <= fieldCount && !cells.slice(columns.length).some(hasContent)) return undefined;
  return `This row has ${cells.length} fields, but the header has ${columns.length}. Look for a stray separator.`;
}

function isRepeatedHeader({ cells }: SheetRow, { headerRow }: Layout): boolean {
  return headerRow !== null && cells.every((cell, index) => cell === headerRow.cells[index]);
}

/** Appends what `row` holds to `contents`. A row has one weigh-in for each reader. */
function readRow(
  row: SheetRow,
  layout: Layout,
  readers: readonly RowReader[],
  contents: SheetContents,
): void {
  const { lineNumber } = row;
  const structureError = row.error ?? findFieldCountError(row, layout);
  if (structureError !== undefined) {
    contents.rowErrors.push({ lineNumber, message: structureError });
    return;
  }
  if (isRepeatedHeader(row, layout)) return;

  const messages: string[] = [];
  const previousRowCount = contents.rows.length;
  for (const readWeighIn of readers) {
    try {
      const weightRow = readWeighIn(row);
      if (weightRow) contents.rows.push(weightRow);
    } catch (error) {
      if (!(error instanceof InvalidCellError)) throw error;
      if (!messages.includes(error.message)) messages.push(error.message);
    }
  }
  if (messages.length > 0) contents.rowErrors.push({ lineNumber, message: messages.join(' ') });
  else if (contents.rows.length === previousRowCount) contents.skippedRows.push(row);
}

/** Reads and validates every row, or returns the options that the sheet and `answers` leave open. */
export async function readWeightRows(
  layout: Layout,
  answers: FormatAnswers = {},
  onProgress?: ProgressListener,
): Promise<SheetContents> {
  const { columns, dataRows } = layout;
  const collector = createEvidenceCollector(columns);
  await forEachPage(dataRows, (page) => page.forEach(collector.inspectRow));
  const evidence = collector.getEvidence();

  const questions = listOpenQuestions(evidence.ambiguousCells, answers);
  const contents: SheetContents = {
    rows: [],
    rowErrors: [],
    skippedRows: [],
    requiredOptions: findMissingRole(columns) === null ? questions : ['columnMapping', ...questions],
    ambiguousCells: evidence.ambiguousCells,
  };
  if (contents.requiredOptions.length > 0) return contents;

  const format = {
    // With neither an answer nor evidence, both orders give the same dates.
    dateOrder: answers.dateOrder ?? evidence.dateOrder ?? 'dmy',
    weightUnit: answers.weightUnit ?? null,
    feedUnit: answers.feedUnit ?? null,
    decimalSeparator: evidence.decimalSeparator,
  };
  const readers = columns.filter(hasWeights).map((column) => createRowReader(columns, column, format));
  function readPage(page: SheetRow[]) {
    for (const row of page) readRow(row, layout, readers, contents);
    assertRowCount(contents.rows.length);
  }
  await forEachPage(dataRows, readPage, onProgress);
  return contents;
}
