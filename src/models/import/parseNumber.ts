export type DecimalSeparator = '.' | ',';

export interface ParsedNumber {
  value: number;
  /** The step of the last digit or of the fraction: 0.1 for "946.5", 0.25 for "33 1/4". */
  resolution: number;
  /** Set for text such as "1,002", whose separator may group thousands. `value` reads it as a decimal. */
  ambiguousSeparator?: DecimalSeparator;
}

const DECIMAL_PATTERN = /^(?=.?\d)(\d*)(?:([.,])(\d*))?(?:e([+-]?\d{1,2}))?$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const FRACTION_PATTERN = /^(?:(\d+)[ -])?(\d{1,2})\/(2|3|4|5|8|10|16|32)$/;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

function createNumber(integerDigits: string, fractionDigits = '', exponent = 0): ParsedNumber {
  return {
    value: Number(`0${integerDigits}.${fractionDigits}e${exponent}`),
    resolution: Math.min(1, 10 ** (exponent - fractionDigits.length)),
  };
}

function parseUnsignedNumber(text: string): ParsedNumber | null {
  const decimal = DECIMAL_PATTERN.exec(text);
  if (decimal) {
    const [, integerDigits = '', separator, fractionDigits, exponent = 0] = decimal;
    const number = createNumber(integerDigits, fractionDigits, Number(exponent));
    if (AMBIGUOUS_PATTERN.test(text)) number.ambiguousSeparator = separator as DecimalSeparator;
    return number;
  }

  const [, groupedDigits, , fractionDigits] = GROUPED_PATTERN.exec(text) ?? [];
  if (groupedDigits !== undefined) return createNumber(groupedDigits.replace(/\D/g, ''), fractionDigits);

  const [, whole = 0, numerator, denominator] = FRACTION_PATTERN.exec(text) ?? [];
  const fraction = Number(numerator) / Number(denominator);
  return fraction < 1 ? { value: Number(whole) + fraction, resolution: 1 / Number(denominator) } : null;
}

/** Parses normalized text: "946.5", "946,5", "1 002,5", "9.48e2" or "33 1/4". Returns null for anything else. */
export function parseNumber(text: string): ParsedNumber | null {
  if (!text.startsWith('-')) return parseUnsignedNumber(text);
  const number = parseUnsignedNumber(text.slice(1));
  return number && { ...number, value: -number.value };
}

/** Matches a separator that cannot be grouping the thousands of a weight. */
const DECIMAL_EVIDENCE_PATTERN = /\d([.,])(?:\d{1,2}|\d{4,})(?!\d)|(?:\d{3}|\b0)([.,])\d/;

/** Returns the decimal separator that `text` proves, if any. */
export function findDecimalSeparator(text: string): DecimalSeparator | undefined {
  const match = DECIMAL_EVIDENCE_PATTERN.exec(text);
  return (match?.[1] ?? match?.[2]) as DecimalSeparator | undefined;
}
