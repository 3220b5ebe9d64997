import { joinPoundsText, POUND_SEPARATOR, splitPoundsText } from './quantityCodec';

export type KeypadKey =
  | { type: 'digit'; digit: string }
  | { type: 'separator' }
  | { type: 'backspace' }
  /** Makes the digits typed so far the pounds. */
  | { type: 'pounds' }
  /** Sets the fraction of the ounces: `decimals` "25" is a quarter. */
  | { type: 'fraction'; decimals: string };

const MAX_INTEGER_LENGTH = 5;
const MAX_DECIMAL_COUNT = 2;
const POUNDS_PATTERN = /^\d{1,2}$/;

function appendDigit(numberText: string, digit: string, decimalSeparator: string): string {
  const [integer = '', decimals] = numberText.split(decimalSeparator);
  const isFull =
    decimals === undefined ? integer.length >= MAX_INTEGER_LENGTH : decimals.length >= MAX_DECIMAL_COUNT;
  if (isFull) return numberText;
  return numberText === '0' ? digit : numberText + digit;
}

/** Returns the text of the weight field after `key`. A key that does not apply changes nothing. */
export function applyKeypadKey(text: string, key: KeypadKey, decimalSeparator: string): string {
  const { poundsText, ouncesText: numberText } = splitPoundsText(text);
  const [integer] = numberText.split(decimalSeparator);
  const setDecimals = (decimals: string) =>
    joinPoundsText(poundsText, `${integer || '0'}${decimalSeparator}${decimals}`);

  switch (key.type) {
    case 'digit':
      return joinPoundsText(poundsText, appendDigit(numberText, key.digit, decimalSeparator));
    case 'separator':
      return numberText.includes(decimalSeparator) ? text : setDecimals('');
    case 'fraction':
      return setDecimals(key.decimals);
    case 'pounds':
      return POUNDS_PATTERN.test(text) ? text + POUND_SEPARATOR : text;
    case 'backspace':
      return text.endsWith(POUND_SEPARATOR) ? poundsText : text.slice(0, -1);
  }
}
