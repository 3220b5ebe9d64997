import { GRAMS_PER_UNIT, OUNCES_PER_POUND, roundToDecimals } from '../units';

import { type DecimalSeparator, type ParsedNumber, parseNumber } from './parseNumber';
import { type Cell, indexWords, normalizeCell } from './sheet';

const UNITS = {
  g: { baseUnit: 'g', factor: 1 },
  kg: { baseUnit: 'g', factor: 1000 },
  oz: { baseUnit: 'oz', factor: 1 },
  lb: { baseUnit: 'oz', factor: OUNCES_PER_POUND },
} as const;

export type AmountUnit = keyof typeof UNITS;

export const UNITS_BY_WORD = indexWords<AmountUnit>({
  g: 'g gr grs gm gms gram grams gramm gramme grammes gramos grammi',
  kg: 'kg kgs kilo kilos kilogram kilograms',
  oz: 'oz ozs ounce ounces',
  lb: 'lb lbs pound pounds #',
});

export interface Amount {
  grams: number;
  /** The step of the last digit or of the fraction, in grams. */
  resolutionG: number;
  error?: undefined;
}

type AmountResult = Amount | { error: string };

export interface AmountFormat {
  /** Applies to a number that has no unit of its own. */
  unit: AmountUnit | null;
  /** The separator that the file's other numbers prove, if any. */
  decimalSeparator: DecimalSeparator | null;
}

/** A number and its unit, then optionally a second number and unit: "2lb 1 1/4oz". */
const UNIT_PATTERN = /^(.*?\d\.?) ?([a-z#]+)\.?(?:,? ?([\d.].*?) ?([a-z]+)?\.?)?$/;

const NOT_AN_AMOUNT = { error: 'Write a number, such as 948, 33.25 oz or 2 lb 1 oz.' };

function createAmount(major: ParsedNumber, unit: AmountUnit, minor?: ParsedNumber): Amount {
  const { baseUnit, factor } = UNITS[unit];
  // Rounding removes binary noise: 1.001 * 1000 is 1000.9999999999999.
  const baseValue = roundToDecimals(major.value * factor + (minor?.value ?? 0), 9);
  return {
    grams: baseValue * GRAMS_PER_UNIT[baseUnit],
    resolutionG: (minor?.resolution ?? major.resolution * factor) * GRAMS_PER_UNIT[baseUnit],
  };
}

/** Decides whether the separator of a number such as "1,002" marks decimals or groups thousands. */
function resolveAmount(
  number: ParsedNumber,
  unit: AmountUnit,
  decimalSeparator: DecimalSeparator | null,
): AmountResult {
  const { value, ambiguousSeparator } = number;
  const asDecimal = createAmount(number, unit);
  if (ambiguousSeparator === undefined) return asDecimal;

  const asThousands = createAmount({ value: Math.round(value * 1000), resolution: 1 }, unit);
  if (decimalSeparator !== null && decimalSeparator !== ambiguousSeparator) return asThousands;
  // A thousand of any larger unit is outside the valid range.
  if (unit !== 'g') return asDecimal;
  // No bird is weighed to the milligram below 10 g.
  if (decimalSeparator === null) return value < 10 || ambiguousSeparator === ',' ? asThousands : asDecimal;
  if (value >= 10) return asDecimal;
  return { error: `This could be ${value} g or ${asThousands.grams} g. Write it without the separator.` };
}

function parseAmountWithUnit(text: string, decimalSeparator: DecimalSeparator | null): AmountResult {
  const [, majorText = '', majorWord = '', minorText, minorWord] = UNIT_PATTERN.exec(text) ?? [];
  const major = parseNumber(majorText);
  const unit = UNITS_BY_WORD.get(majorWord);
  if (major === null || unit === undefined) return NOT_AN_AMOUNT;
  if (minorText === undefined) return resolveAmount(major, unit, decimalSeparator);

  const { baseUnit, factor } = UNITS[unit];
  const minor = parseNumber(minorText);
  const minorUnit = minorWord === undefined ? baseUnit : UNITS_BY_WORD.get(minorWord);
  const isWholeMajor = Number.isInteger(major.value) && !majorText.startsWith('-');
  if (minor === null || unit === baseUnit || minorUnit !== baseUnit || !isWholeMajor) return NOT_AN_AMOUNT;
  if (major.value > 0 && minor.value >= factor) {
    return { error: `After ${unit}, the ${baseUnit} must be under ${factor}.` };
  }
  return createAmount(major, unit, minor);
}

/** Returns null unless `cell` is a number without a unit. */
export function parseBareNumber(cell: Cell): ParsedNumber | null {
  const number = parseNumber(normalizeCell(cell));
  // The separator of an XLSX number cell is never ambiguous.
  return number && typeof cell === 'number' ? { value: cell, resolution: number.resolution } : number;
}

/** Parses a weight or a feed. A unit in the cell takes precedence over `format.unit`. The range is not checked. */
export function parseAmount(cell: Cell, { unit, decimalSeparator }: AmountFormat): AmountResult {
  const number = parseBareNumber(cell);
  if (number === null) return parseAmountWithUnit(normalizeCell(cell), decimalSeparator);
  if (unit !== null) return resolveAmount(number, unit, decimalSeparator);
  return number.value === 0 ? createAmount(number, 'g') : { error: 'Add its unit, such as g or oz.' };
}

export function isAmount(cell: Cell): boolean {
  return parseAmount(cell, { unit: 'g', decimalSeparator: null }).error === undefined;
}
