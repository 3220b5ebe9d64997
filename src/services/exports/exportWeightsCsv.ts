import { formatISO } from 'date-fns/formatISO';
import Papa from 'papaparse';

import { countEntries, readWeightLogPages } from '../../database/exportQueries';
import type { ExportedFile } from '../../device/files';
import { UserFacingError } from '../../models/errors';
import { escapeSpreadsheetText } from '../../models/spreadsheetText';
import type { AppContext } from '../dependencies';
import { createExportFileName, writeExportFile } from '../exportFile';

import { type CellType, type CellValue, createWeightLogColumns } from './exportColumns';
import { createEntryExporter, type ExportOptions, getExportSubject, listExportedBirds } from './exportJob';

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';

function formatCell(value: CellValue, type: CellType | undefined): string {
  if (value === null) return '';
  if (typeof value === 'string') return escapeSpreadsheetText(value);
  if (type === 'date') return formatISO(value, { representation: 'date' });
  if (type === 'time') return formatISO(value, { representation: 'time' }).slice(0, 'HH:mm'.length);
  // Exactly three decimals, as in "33.125", could be read as a thousands separator.
  return String(value).replace(/\.\d{3}$/, '$&0');
}

/** A spreadsheet in some locales splits on these, and the rest of the text could then start a formula. */
function hasAlternativeDelimiter(text: string): boolean {
  return /[;\t]/.test(text);
}

export async function exportWeightsCsv(
  { database, files }: Pick<AppContext, 'database' | 'files'>,
  options: ExportOptions,
): Promise<ExportedFile> {
  const birds = await listExportedBirds(database, options);
  const { weightLogCount } = await countEntries(database, birds);
  if (weightLogCount === 0) {
    throw new UserFacingError('weightLogCount is 0', 'There are no weights to export yet. Log one first.');
  }
  const columns = createWeightLogColumns(options.units);
  const exportEntries = createEntryExporter(database, birds, weightLogCount, options.onProgress);
  const fileName = createExportFileName(getExportSubject(options, 'weights'), Date.now(), 'csv');

  return writeExportFile(files, fileName, async (writer) => {
    const writeLines = (text: string) => writer.writeBytes(new TextEncoder().encode(text + NEWLINE));
    writeLines(BYTE_ORDER_MARK + columns.map(({ header }) => header).join());
    await exportEntries(readWeightLogPages, columns, (rows) => {
      const texts = rows.map((row) => row.map((value, index) => formatCell(value, columns[index]?.type)));
      writeLines(Papa.unparse(texts, { newline: NEWLINE, quotes: hasAlternativeDelimiter }));
    });
  });
}
