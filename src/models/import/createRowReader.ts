import { labelSchema, noteSchema, pastTimestampSchema } from '../recordFields';
import { weightLogSchema } from '../weightLog';

import {
  InvalidCellError,
  memoizeReader,
  readAmount,
  readDate,
  readResponse,
  readTime,
  validateValue,
} from './cellReaders';
import { type Column, type ColumnRole, getColumnName } from './columns';
import { type AmountUnit, isAmount, parseBareNumber, UNITS_BY_WORD } from './parseAmount';
import { convertToTimestamp, type DateOrder } from './parseDate';
import type { DecimalSeparator } from './parseNumber';
import { OBSERVATION_PARSERS, parseCasting, parseMutes } from './parseObservations';
import { type Cell, isBlankCell, normalizeCell, type SheetRow } from './sheet';
import type { TimePrecision, WeightRow } from './weightRow';

/** How to read the values that do not describe themselves. */
interface SheetFormat {
  dateOrder: DateOrder;
  weightUnit: AmountUnit | null;
  feedUnit: AmountUnit | null;
  decimalSeparator: DecimalSeparator | null;
}

/** Returns null for a row without a weight, and throws InvalidCellError for an invalid one. */
export type RowReader = (row: SheetRow) => WeightRow | null;

/** "70g quail" or "2 oz of rabbit". */
const MEAL_PATTERN = /^([\d.,/¼½¾ ]+(?:g|grams?|oz))\.?\s+(?:of )?(\p{L}.*)$/iu;
const NO_FEED_PATTERN = /^(?:nil|none|nothing|fast(?:ed| day)?|nichts|keine?|rien)$/i;
const POUNDS_AND_OUNCES_TITLE_PATTERN = /\b(?:lbs?|pounds)\b.*\b(?:ozs?|ounces)\b/i;

function getCell({ cells }: SheetRow, column: Column | undefined): Cell {
  return (column && cells[column.index]) ?? '';
}

function findColumn(columns: readonly Column[], role: ColumnRole): Column | undefined {
  return columns.find((column) => column.role === role);
}

function getTimePrecision(secondOfDay: number | null): TimePrecision {
  if (secondOfDay === null) return 'day';
  return secondOfDay % 60 === 0 ? 'minute' : 'second';
}

/** Applies `read` to a row's cell in the column with `role`, or to '' if there is no such column. */
function createColumnReader<Value>(
  columns: readonly Column[],
  role: ColumnRole,
  read: (cell: Cell) => Value,
) {
  const column = findColumn(columns, role);
  const readCell = memoizeReader(read);
  return (row: SheetRow) => readCell(getCell(row, column));
}

/** Returns the number in a cell of a pounds or an ounces column, which may repeat the unit. */
function removeUnit(cell: Cell): string {
  return isBlankCell(cell) ? '0' : String(cell).replace(/ ?(?:lb|oz)s?$/i, '');
}

function createWeightReader(columns: readonly Column[], weightColumn: Column, format: SheetFormat) {
  const poundsColumn = findColumn(columns, 'pounds');
  const unitColumn = findColumn(columns, 'unit');
  const amountFormat = { ...format, unit: weightColumn.header.unit ?? format.weightUnit };
  const label = weightColumn.role === 'birdWeight' ? getColumnName(weightColumn) : 'Weight';
  // "1.15" under "lb.oz" is more likely 1 lb 15 oz than 1.15 lb.
  const mayJoinUnits = amountFormat.unit === 'lb' && POUNDS_AND_OUNCES_TITLE_PATTERN.test(weightColumn.title);
  const readWeight = memoizeReader((cell) => {
    if (isBlankCell(cell)) return null;
    if (mayJoinUnits && !Number.isInteger(parseBareNumber(cell)?.value ?? 0))
      throw new InvalidCellError(label, cell, 'Write both units, such as 2 lb 1 oz.');
    return readAmount(label, cell, amountFormat, weightLogSchema.shape.weightG);
  });

  return (row: SheetRow) => {
    const cell = getCell(row, weightColumn);
    const pounds = getCell(row, poundsColumn);
    const unit = getCell(row, unitColumn);
    if (poundsColumn && !(isBlankCell(pounds) && isBlankCell(cell))) {
      return readWeight(`${removeUnit(pounds)} lb ${removeUnit(cell)} oz`);
    }
    if (!unitColumn || isBlankCell(unit) || parseBareNumber(cell) === null) return readWeight(cell);
    if (!UNITS_BY_WORD.has(normalizeCell(unit)))
      throw new InvalidCellError('Unit', unit, 'Write g, kg, oz or lb.');
    return readWeight(`${cell} ${unit}`);
  };
}

function createMealReader(columns: readonly Column[], format: SheetFormat) {
  const feedColumn = findColumn(columns, 'feed');
  const amountFormat = { ...format, unit: feedColumn?.header.unit ?? format.feedUnit };
  function readFeedG(cell: Cell) {
    if (isBlankCell(cell)) return null;
    if (NO_FEED_PATTERN.test(String(cell))) return 0;
    return readAmount('Feed', cell, amountFormat, weightLogSchema.shape.feedG).grams;
  }
  const readFoodType = (cell: Cell) => validateValue('Food', cell, String(cell) || null, labelSchema);

  /** Splits a cell that holds both the amount and the food. Returns null for any other cell. */
  function splitMeal(cell: Cell) {
    const [, amountText = '', foodText = ''] = MEAL_PATTERN.exec(String(cell)) ?? [];
    return isAmount(amountText) ? { feedG: readFeedG(amountText), foodType: readFoodType(foodText) } : null;
  }

  if (!feedColumn) {
    return createColumnReader(
      columns,
      'food',
      (cell) => splitMeal(cell) ?? { feedG: null, foodType: readFoodType(cell) },
    );
  }
  const readFeed = createColumnReader(
    columns,
    'feed',
    (cell) => splitMeal(cell) ?? { feedG: readFeedG(cell), foodType: null },
  );
  const readFood = createColumnReader(columns, 'food', readFoodType);
  return (row: SheetRow) => {
    const { feedG, foodType } = readFeed(row);
    return { feedG, foodType: readFood(row) ?? foodType };
  };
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
