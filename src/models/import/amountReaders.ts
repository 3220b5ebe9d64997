import { labelSchema } from '../recordFields';
import { weightLogSchema } from '../weightLog';

import {
  createColumnReader,
  InvalidCellError,
  memoizeReader,
  readAmount,
  validateValue,
} from './cellReaders';
import { type Column, findColumn, getCell, getColumnName } from './columns';
import { isAmount, parseBareNumber, UNITS_BY_WORD } from './parseAmount';
import { type Cell, isBlankCell, normalizeCell, type SheetRow } from './sheet';
import type { SheetFormat } from './sheetFormat';

/** "70g quail" or "2 oz of rabbit". */
const MEAL_PATTERN = /^([\d.,/¼½¾ ]+(?:g|grams?|oz))\.?\s+(?:of )?(\p{L}.*)$/iu;
const NO_FEED_PATTERN = /^(?:nil|none|nothing|fast(?:ed| day)?|nichts|keine?|rien)$/i;
const POUNDS_AND_OUNCES_TITLE_PATTERN = /\b(?:lbs?|pounds)\b.*\b(?:ozs?|ounces)\b/i;

/** Returns the number in a cell of a pounds or an ounces column, which may repeat the unit. */
function removeUnit(cell: Cell): string {
  return isBlankCell(cell) ? '0' : String(cell).replace(/ ?(?:lb|oz)s?$/i, '');
}

export function createWeightReader(columns: readonly Column[], weightColumn: Column, format: SheetFormat) {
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

export function createMealReader(columns: readonly Column[], format: SheetFormat) {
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
