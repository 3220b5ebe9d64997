import * as fc from 'fast-check';

import { createQuantityField } from '../formFields';
import { createDecimalCodec, createWeightCodec, parseDecimal } from '../quantityCodec';
import { weightGSchema } from '../recordFields';
import { GRAMS_PER_OUNCE } from '../units';

const weightUnits = fc.constantFrom('g' as const, 'oz' as const, 'lboz' as const);
const separators = fc.constantFrom('.', ',');
const weightsG = fc.double({ min: 1, max: 10_000, noNaN: true });

it.each([
  ['93,5', createWeightCodec('g', '.'), 93.5],
  ['93.5', createWeightCodec('g', ','), 93.5],
  ['7,05', createWeightCodec('oz', '.'), 199.86],
  ['2lb1.25', createWeightCodec('lboz', '.'), 942.62],
  ['2lb', createWeightCodec('lboz', '.'), 907.18],
  ['1,25', createDecimalCodec('.', 1000), 1250],
])('parses "%s"', (text, codec, expectedValue) => {
  expect(codec.parseText(text).value).toBeCloseTo(expectedValue);
});

it.each(['', 'abc', '12g', '1e3', '1.2.3', '1 200', '0x10', '.'])('refuses "%s" as a number', (text) => {
  expect(parseDecimal(text, '.')).toEqual({ error: 'Enter a number.' });
});

it('refuses three decimals after a separator that groups thousands in the locale', () => {
  expect(parseDecimal('1.250', ',').error).toBe('Type 1250 or 1,250, whichever you mean.');
});

it('refuses 16 or more ounces after pounds', () => {
  expect(createWeightCodec('lboz', '.').parseText('2lb16').error).toBe('Ounces must be under 16.');
});

it('parses its own text to within 0.005 oz of the weight', () => {
  fc.assert(
    fc.property(weightUnits, separators, weightsG, (unit, separator, weightG) => {
      const codec = createWeightCodec(unit, separator);
      const parsedG = codec.parseText(codec.formatValue(weightG)).value ?? NaN;
      expect(Math.abs(parsedG - weightG)).toBeLessThanOrEqual(0.005001 * GRAMS_PER_OUNCE);
    }),
  );
});

it('returns the stored weight exactly for unedited text', () => {
  fc.assert(
    fc.property(weightUnits, separators, weightsG, (unit, separator, weightG) => {
      const codec = createWeightCodec(unit, separator);
      expect(createQuantityField(codec, weightG, weightGSchema).parse(codec.formatValue(weightG))).toBe(
        weightG,
      );
    }),
  );
});
