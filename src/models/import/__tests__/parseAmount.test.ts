import * as fc from 'fast-check';

import { GRAMS_PER_OUNCE } from '../../units';
import { type AmountFormat, parseAmount } from '../parseAmount';
import type { Cell } from '../sheet';

function parseGrams(cell: Cell, format: Partial<AmountFormat> = {}): number | string {
  const result = parseAmount(cell, { unit: null, decimalSeparator: null, ...format });
  return result.error ?? result.grams;
}

it.each([
  ['948g', 948],
  ['948 Grams', 948],
  ['93,5 g', 93.5],
  ['９４８ ｇ', 948],
  ['٩٤٨ g', 948],
  ['1\u00a0002 g', 1002],
  ['1.001 kg', 1001],
  ['1kg 200g', 1200],
  ['7,05 oz', 199.86],
  ['33¼ oz.', 942.62],
  ['33¹⁄₄oz', 942.62],
  ['2lb 1 1/4oz', 942.62],
  ['2 lb 1½ oz', 949.71],
  ['2 lbs, ½ oz', 921.36],
  ['2lb1', 935.53],
  ['2.5 lb', 1133.98],
])('reads %j as %d g', (text, expected) => {
  expect(parseGrams(text)).toBeCloseTo(expected, 2);
});

it.each(['about 948', '948 st', '2 lb 1 g', '2.5 lb 3 oz', '5 oz 3 oz', '#DIV/0!', '948?'])(
  'rejects %j',
  (text) => {
    expect(parseGrams(text, { unit: 'g' })).toMatch(/^Write a number/);
  },
);

it('rejects 16 ounces after pounds', () => {
  expect(parseGrams('2 lb 16 oz')).toMatch(/under 16/);
});

it("prefers the cell's unit to the column's", () => {
  expect(parseGrams('1 kg', { unit: 'oz' })).toBe(1000);
});

it('does not assume a unit', () => {
  expect(parseGrams('948')).toMatch(/unit/);
});

describe('a separator before three digits', () => {
  it.each<[Cell, Partial<AmountFormat>, number]>([
    ['1,002', { unit: 'g' }, 1002],
    ['1.002', { unit: 'g' }, 1002],
    ['1.002', { unit: 'g', decimalSeparator: ',' }, 1002],
    ['12,000', { unit: 'g' }, 12_000],
    ['93,500', { unit: 'g', decimalSeparator: ',' }, 93.5],
    ['1,002', { unit: 'kg' }, 1002],
    ['7.125', { unit: 'oz' }, 7.125 * GRAMS_PER_OUNCE],
    [1.002, { unit: 'g' }, 1.002],
  ])('reads %j with %j as %d g', (cell, format, expected) => {
    expect(parseGrams(cell, format)).toBe(expected);
  });

  it('is refused in grams when the file uses it for decimals', () => {
    expect(parseGrams('1,002', { unit: 'g', decimalSeparator: ',' })).toMatch(/1.002 g or 1002 g/);
  });
});

it('reads any pounds and quarter ounces exactly', () => {
  const fractions = [
    ['', '¼', '½', '¾'],
    ['', ' 1/4', ' 1/2', ' 3/4'],
    ['.0', '.25', '.5', ',75'],
  ];
  fc.assert(
    fc.property(
      fc.nat(21),
      fc.nat(15),
      fc.nat(3),
      fc.constantFrom(...fractions),
      fc.constantFrom('', ' '),
      (pounds, ounces, quarters, spellings, space) => {
        const text = `${pounds}${space}lb ${ounces}${spellings[quarters]}${space}oz`;
        expect(parseGrams(text)).toBe((pounds * 16 + ounces + quarters / 4) * GRAMS_PER_OUNCE);
      },
    ),
  );
});

it('reads any whole grams exactly from kilograms', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10_000 }), (grams) => {
      expect(parseGrams(`${grams / 1000} kg`)).toBe(grams);
    }),
  );
});
