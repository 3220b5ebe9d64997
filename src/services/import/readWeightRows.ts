import { InvalidCellError } from '../../models/import/cellReaders';
import { findMissingRole, hasWeights } from '../../models/import/columns';
import { createRowReader, type RowReader } from '../../models/import/createRowReader';
import type { Layout } from '../../models/import/detectLayout';
import type { SheetRow } from '../../models/import/sheet';
import {
  createEvidenceCollector,
  type FormatAnswers,
  type FormatEvidence,
  type FormatQuestion,
  listOpenQuestions,
} from '../../models/import/sheetFormat';
import { createStructureValidator, isRepeatedHeader } from '../../models/import/tableStructure';
import type { RowError, WeightRow } from '../../models/import/weightRow';
import { forEachPage, type ProgressListener } from '../bulkJob';

import { assertRowCount } from './limits';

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

/** Appends what `row` holds to `contents`. A row has one weigh-in for each reader. */
function readRow(row: SheetRow, readers: readonly RowReader[], contents: SheetContents): void {
  const { lineNumber } = row;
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
  const findStructureError = createStructureValidator(layout);
  function readPage(page: SheetRow[]) {
    for (const row of page) {
      const message = findStructureError(row);
      if (message !== undefined) contents.rowErrors.push({ lineNumber: row.lineNumber, message });
      else if (!isRepeatedHeader(row, layout)) readRow(row, readers, contents);
    }
    assertRowCount(contents.rows.length);
  }
  await forEachPage(dataRows, readPage, onProgress);
  return contents;
}
