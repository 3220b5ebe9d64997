import * as fc from 'fast-check';

import { applyKeypadKey, type KeypadKey } from '../keypad';
import { createWeightCodec } from '../quantityCodec';

const NAMED_KEYS: Record<string, KeypadKey> = {
  '.': { type: 'separator' },
  '<': { type: 'backspace' },
  L: { type: 'pounds' },
  '½': { type: 'fraction', decimals: '5' },
};

function typeKeys(keys: Iterable<string>, separator = '.'): string {
  return [...keys].reduce(
    (text, key) => applyKeypadKey(text, NAMED_KEYS[key] ?? { type: 'digit', digit: key }, separator),
    '',
  );
}

it.each([
  ['007', '7'],
  ['.5', '0.5'],
  ['7..05', '7.05'],
  ['7.059', '7.05'],
  ['1234567', '12345'],
  ['2L1½', '2lb1.5'],
  ['2L1.25½', '2lb1.5'],
  ['2L<', '2'],
  ['L2.5L', '2.5'],
])('turns the keys %s into "%s"', (keys, expectedText) => {
  expect(typeKeys(keys)).toBe(expectedText);
});

it('never produces text that is not a number', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...'0159.<L½')), fc.constantFrom('.', ','), (keys, separator) => {
      const { error } = createWeightCodec('lboz', separator).parseText(typeKeys(keys, separator));
      expect([undefined, 'Ounces must be under 16.']).toContain(error);
    }),
  );
});
