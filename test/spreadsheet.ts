import { createMemoryFile } from '../dev/fakes/fakeFiles';
import type { PickedFile } from '../src/device/files';
import type { FormatAnswers } from '../src/models/import/sheetFormat';
import { readWeightRows } from '../src/services/import/readWeightRows';
import { readWorkbook } from '../src/services/import/readWorkbook';

export function createCsvFile(...lines: string[]): PickedFile {
  return createMemoryFile('log.csv', new TextEncoder().encode(lines.join('\n')));
}

/** Reads the suggested sheet with the detected columns. */
export async function readSpreadsheet(file: PickedFile, answers?: FormatAnswers) {
  return readWeightRows((await readWorkbook(file)).suggestedSheet, answers);
}
