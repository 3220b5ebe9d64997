import {
  countEntries,
  type EntryReader,
  readFlightPages,
  readHealthNotePages,
  readWeightLogPages,
} from '../../database/exportQueries';
import type { ExportedFile } from '../../device/files';
import type { AppContext } from '../dependencies';
import { createExportFileName, writeExportFile } from '../exportFile';

import {
  type Column,
  createBirdColumns,
  createFlightColumns,
  createWeightLogColumns,
  HEALTH_NOTE_COLUMNS,
} from './exportColumns';
import { createEntryExporter, type ExportOptions, getExportSubject, listExportedBirds } from './exportJob';
import { createXlsxWriter } from './xlsxWriter';

export async function exportWorkbook(
  { database, files }: Pick<AppContext, 'database' | 'files'>,
  options: ExportOptions,
): Promise<ExportedFile> {
  const { units, onProgress } = options;
  const birds = await listExportedBirds(database, options);
  const { weightLogCount, flightCount, healthNoteCount } = await countEntries(database, birds);
  const entryCount = weightLogCount + flightCount + healthNoteCount;
  const exportEntries = createEntryExporter(database, birds, entryCount, onProgress);
  const fileName = createExportFileName(getExportSubject(options, 'records'), Date.now(), 'xlsx');

  return writeExportFile(files, fileName, async (writer) => {
    const { writeSheet, finishWorkbook } = createXlsxWriter(writer);

    function writeEntrySheet<Row>(name: string, readPages: EntryReader<Row>, columns: Column<Row>[]) {
      return writeSheet(name, columns, (writeRows) => exportEntries(readPages, columns, writeRows));
    }

    const birdColumns = createBirdColumns(units);
    await writeSheet('Birds', birdColumns, (writeRows) =>
      writeRows(birds.map((bird) => birdColumns.map((column) => column.getValue(bird, bird)))),
    );
    await writeEntrySheet('Weights', readWeightLogPages, createWeightLogColumns(units));
    await writeEntrySheet('Flights', readFlightPages, createFlightColumns(units));
    await writeEntrySheet('Health', readHealthNotePages, HEALTH_NOTE_COLUMNS);
    await finishWorkbook();
  });
}
