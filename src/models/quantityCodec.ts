import type { WeightUnit } from './settings';
import {
  GRAMS_PER_OUNCE,
  GRAMS_PER_UNIT,
  OUNCES_PER_POUND,
  roundToDecimals,
  splitPoundsAndOunces,
} from './units';

export type ParseResult = { value: number; error?: undefined } | { value?: undefined; error: string };

/** Converts between a stored number and the text of an input field. */
export interface QuantityCodec {
  formatValue(value: number): string;
  parseText(text: string): ParseResult;
}

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** Accepts a point or a comma, and refuses text such as "1,250" where the comma may group thousands. */
export function parseDecimal(text: string, decimalSeparator: string): ParseResult {
  const normalizedText = text.trim().replace('−', '-');
  if (!DECIMAL_PATTERN.test(normalizedText)) return { error: 'Enter a number.' };

  const separator = THOUSANDS_PATTERN.exec(normalizedText)?.[1];
  if (separator !== undefined && separator !== decimalSeparator) {
    const asInteger = normalizedText.replace(separator, '');
    const asFraction = normalizedText.replace(separator, decimalSeparator);
    return { error: `Type ${asInteger} or ${asFraction}, whichever you mean.` };
  }
  return { value: Number(normalizedText.replace(',', '.')) };
}

/** The stored value is `typed number * scale + offset`. Text has at most two decimals. */
export function createDecimalCodec(decimalSeparator: string, scale = 1, offset = 0): QuantityCodec {
  return {
    formatValue: (value) =>
      String(roundToDecimals((value - offset) / scale, 2)).replace('.', decimalSeparator),
    parseText(text) {
      const result = parseDecimal(text, decimalSeparator);
      return result.error === undefined ? { value: result.value * scale + offset } : result;
    },
  };
}

/** Separates the two numbers in the text of a lb + oz field: "2lb1.25". */
export const POUND_SEPARATOR = 'lb';

/** Text without the separator is ounces. */
export function splitPoundsText(text: string): { poundsText: string; ouncesText: string } {
  const [first = '', second] = text.split(POUND_SEPARATOR);
  return second === undefined
    ? { poundsText: '', ouncesText: first }
    : { poundsText: first, ouncesText: second };
}

export function joinPoundsText(poundsText: string, ouncesText: string): string {
  return poundsText === '' ? ouncesText : `${poundsText}${POUND_SEPARATOR}${ouncesText}`;
}

function createPoundsCodec(decimalSeparator: string): QuantityCodec {
  const numberCodec = createDecimalCodec(decimalSeparator);
  return {
    formatValue(weightG) {
      const { pounds, ounces } = splitPoundsAndOunces(weightG);
      return joinPoundsText(pounds === 0 ? '' : String(pounds), numberCodec.formatValue(ounces));
    },
    parseText(text) {
      const { poundsText, ouncesText } = splitPoundsText(text);
      const pounds = numberCodec.parseText(poundsText || '0');
      const ounces = numberCodec.parseText(ouncesText || '0');
      if (pounds.error !== undefined) return pounds;
      if (ounces.error !== undefined) return ounces;
      if (pounds.value < 0 || ounces.value < 0) return { error: 'Enter a weight without a minus sign.' };
      if (pounds.value > 0 && ounces.value >= OUNCES_PER_POUND) return { error: 'Ounces must be under 16.' };
      return { value: (pounds.value * OUNCES_PER_POUND + ounces.value) * GRAMS_PER_OUNCE };
    },
  };
}

export function createWeightCodec(weightUnit: WeightUnit, decimalSeparator: string): QuantityCodec {
  if (weightUnit === 'lboz') return createPoundsCodec(decimalSeparator);
  return createDecimalCodec(decimalSeparator, GRAMS_PER_UNIT[weightUnit]);
}
