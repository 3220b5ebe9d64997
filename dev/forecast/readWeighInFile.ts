import type { WeighIn } from '../../src/models/forecast/history';
import { readWeightRows } from '../../src/services/import/readWeightRows';
import { readWorkbook } from '../../src/services/import/readWorkbook';
import { createNodePickedFile } from '../node/nodePickedFile';

/** Reads one bird's log with the app's importer. Oldest first; `rowIndex` 0 is the file's first data row. */
export async function readWeighInFile(filePath: string): Promise<(WeighIn & { rowIndex: number })[]> {
  const { suggestedSheet } = await readWorkbook(createNodePickedFile(filePath));
  const { rows, rowErrors, requiredOptions } = await readWeightRows(suggestedSheet);
  if (requiredOptions.length > 0) {
    throw new Error(
      `${filePath} does not determine ${requiredOptions.join(', ')}; use ISO dates and the header "Date,Time,Weight (g),Feed (g)"`,
    );
  }
  if (rowErrors[0]) throw new Error(`${filePath}:${rowErrors[0].lineNumber}: ${rowErrors[0].message}`);
  const birdCount = new Set(rows.map(({ birdName }) => birdName)).size;
  if (birdCount > 1) throw new Error(`${filePath} has weights of ${birdCount} birds; expected 1`);

  const lineNumbers = suggestedSheet.dataRows.map(({ lineNumber }) => lineNumber);
  return rows
    .map(({ lineNumber, loggedAt, weightG, feedG }) => ({
      rowIndex: lineNumbers.indexOf(lineNumber),
      loggedAt,
      weightG,
      feedG,
    }))
    .sort((first, second) => first.loggedAt - second.loggedAt);
}
