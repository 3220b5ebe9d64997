import type { z } from 'zod';

import { type Column, type ColumnRole, findColumn, getCell } from './columns';
import { type Amount, type AmountFormat, parseAmount } from './parseAmount';
import { type DateOrder, parseDate, type ParsedDate } from './parseDate';
import { parseResponse } from './parseObservations';
import { parseTime } from './parseTime';
import { type Cell, isBlankCell, type SheetRow } from './sheet';

const MAX_QUOTED_LENGTH = 40;

/** A cell that cannot be imported. `message` is for the user, and names the value and the cause. */
export class InvalidCellError extends Error {
  constructor(label: string, cell: Cell, cause: string) {
    const text = String(cell);
    const excerpt = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
    super(text === '' ? `${label} is missing.` : `${label} “${excerpt}”: ${cause}`);
  }
}

/** Applies one of the forms' rules to `value`, which was read from `cell`. */
export function validateValue<Value>(label: string, cell: Cell, value: Value, rule: z.ZodType): Value {
  const message = rule.safeParse(value).error?.issues[0]?.message;
  if (message !== undefined) throw new InvalidCellError(label, cell, message);
  return value;
}

export function readAmount(label: string, cell: Cell, format: AmountFormat, rule: z.ZodType): Amount {
  const amount = parseAmount(cell, format);
  if (amount.error !== undefined) throw new InvalidCellError(label, cell, amount.error);
  validateValue(label, cell, amount.grams, rule);
  return amount;
}

export function readDate(cell: Cell, order: DateOrder): ParsedDate {
  const date = parseDate(cell, order);
  if (date !== null) return date;
  const cause =
    order !== 'ymd' && parseDate(cell, order === 'dmy' ? 'mdy' : 'dmy')
      ? `The other dates have the ${order === 'dmy' ? 'day' : 'month'} first.`
      : 'Write a real date with its year, such as 13 Oct 2026.';
  throw new InvalidCellError('Date', cell, cause);
}

/** Returns a reader for which a blank cell is null and a cell that `parse` rejects is an error. */
function createOptionalReader<Value>(label: string, parse: (cell: Cell) => Value | null, cause: string) {
  return (cell: Cell): Value | null => {
    if (isBlankCell(cell)) return null;
    const value = parse(cell);
    if (value === null) throw new InvalidCellError(label, cell, cause);
    return value;
  };
}

export const readTime = createOptionalReader(
  'Time',
  // A time column may hold whole timestamps.
  (cell) => parseTime(cell) ?? parseDate(cell, 'dmy')?.secondOfDay ?? null,
  'Write a time, such as 07:30 or 2pm.',
);
export const readResponse = createOptionalReader('Response', parseResponse, 'Write a number from 1 to 5.');

/** A log repeats most of its values, so each distinct cell is parsed and validated once. */
export function memoizeReader<Value>(read: (cell: Cell) => Value): (cell: Cell) => Value {
  const values = new Map<Cell, Value>();
  return (cell) => {
    let value = values.get(cell);
    if (value === undefined) values.set(cell, (value = read(cell)));
    return value;
  };
}

/** Applies `read` to a row's cell in the column with `role`, or to '' if there is no such column. */
export function createColumnReader<Value>(
  columns: readonly Column[],
  role: ColumnRole,
  read: (cell: Cell) => Value,
) {
  const column = findColumn(columns, role);
  const readCell = memoizeReader(read);
  return (row: SheetRow) => readCell(getCell(row, column));
}
