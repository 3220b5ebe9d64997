import { noteSchema, pastTimestampSchema } from '../recordFields';

import { createMealReader, createWeightReader } from './amountReaders';
import { createColumnReader, readDate, readResponse, readTime, validateValue } from './cellReaders';
import { type Column, findColumn, getCell, getColumnName } from './columns';
import { convertToTimestamp } from './parseDate';
import { OBSERVATION_PARSERS, parseCasting, parseMutes } from './parseObservations';
import { type Cell, isBlankCell, type SheetRow } from './sheet';
import type { SheetFormat } from './sheetFormat';
import type { TimePrecision, WeightRow } from './weightRow';

/** Returns null for a row without a weight, and throws InvalidCellError for an invalid one. */
export type RowReader = (row: SheetRow) => WeightRow | null;

function getTimePrecision(secondOfDay: number | null): TimePrecision {
  if (secondOfDay === null) return 'day';
  return secondOfDay % 60 === 0 ? 'minute' : 'second';
}

/** True for any text in a note column, and for a casting or mutes that is not one of the form's choices. */
function isNoteText(cell: Cell, { role }: Column): boolean {
  if (role !== 'casting' && role !== 'mutes') return cell !== '';
  return !isBlankCell(cell) && OBSERVATION_PARSERS[role](cell) === null;
}

/** Joins the note columns, one a line. Text from any but the main one follows its column's title. */
function createNoteReader(columns: readonly Column[]) {
  const noteColumns = columns.filter(({ role }) => role === 'note' || role === 'casting' || role === 'mutes');
  const mainColumn = noteColumns.find(({ header }) => header.topic === 'note');
  return (row: SheetRow) => {
    let note = '';
    for (const column of noteColumns) {
      const cell = getCell(row, column);
      if (!isNoteText(cell, column)) continue;
      const prefix = column.title === '' || column === mainColumn ? '' : `${column.title}: `;
      note += `${note && '\n'}${prefix}${cell}`;
    }
    return note === '' ? null : validateValue('Note', note, note, noteSchema);
  };
}

/** In a sheet with a column per bird, omits the columns whose titles name another bird. */
function selectOwnColumns(columns: readonly Column[], weightColumn: Column): Column[] {
  const otherNames = columns
    .filter(({ role, header }) => role === 'birdWeight' && header.qualifier !== weightColumn.header.qualifier)
    .map(({ header }) => header.qualifier);
  return columns.filter(({ header }) => header.qualifier === '' || !otherNames.includes(header.qualifier));
}

/** Returns a reader of the weigh-in that `weightColumn` holds in each row. */
export function createRowReader(
  allColumns: readonly Column[],
  weightColumn: Column,
  format: SheetFormat,
): RowReader {
  const now = Date.now();
  const columns = selectOwnColumns(allColumns, weightColumn);
  const dateColumn = findColumn(allColumns, 'date');
  const titledName =
    weightColumn.role === 'birdWeight' && (weightColumn.header.qualifier || getColumnName(weightColumn));
  const read = {
    weight: createWeightReader(columns, weightColumn, format),
    date: createColumnReader(allColumns, 'date', (cell) => readDate(cell, format.dateOrder)),
    time: createColumnReader(columns, 'time', readTime),
    birdName: createColumnReader(columns, 'bird', (cell) => String(cell).normalize() || null),
    meal: createMealReader(columns, format),
    note: createNoteReader(columns),
    response: createColumnReader(columns, 'response', readResponse),
    casting: createColumnReader(columns, 'casting', parseCasting),
    mutes: createColumnReader(columns, 'mutes', parseMutes),
  };

  return (row) => {
    const weight = read.weight(row);
    if (weight === null) return null;
    const date = read.date(row);
    const secondOfDay = read.time(row) ?? date.secondOfDay;
    const loggedAt = convertToTimestamp(date, secondOfDay, now);
    // The schema is slow to apply to every row, and accepts any time from 1970 until now.
    if (loggedAt < 0 || loggedAt > now)
      validateValue('Date', getCell(row, dateColumn), loggedAt, pastTimestampSchema);
    const { feedG, foodType } = read.meal(row);
    return {
      lineNumber: row.lineNumber,
      birdName: titledName || read.birdName(row),
      loggedAt,
      timePrecision: getTimePrecision(secondOfDay),
      weightG: weight.grams,
      resolutionG: weight.resolutionG,
      feedG,
      foodType,
      note: read.note(row),
      response: read.response(row),
      casting: read.casting(row),
      mutes: read.mutes(row),
    };
  };
}
