import * as fc from 'fast-check';

import { findDecimalSeparator, parseNumber } from '../parseNumber';

describe('parseNumber', () => {
  it.each([
    ['948', 948, 1],
    ['946.5', 946.5, 0.1],
    ['946,5', 946.5, 0.1],
    ['.5', 0.5, 0.1],
    ['-5', -5, 1],
    ['1,002.5', 1002.5, 0.1],
    ['1.002,5', 1002.5, 0.1],
    ['1 002', 1002, 1],
    ["1'002", 1002, 1],
    ['9.48e+02', 948, 1],
    ['33 1/4', 33.25, 0.25],
    ['33-1/2', 33.5, 0.5],
  ])('reads %j as %d with resolution %d', (text, value, resolution) => {
    expect(parseNumber(text)).toEqual({ value, resolution });
  });

  it.each(['', '.', 'nan', 'infinity', '0x10', '9 48', '1,2,3', '1.002.5', '948/950', '5/4', '940-950'])(
    'rejects %j',
    (text) => {
      expect(parseNumber(text)).toBeNull();
    },
  );

  it('marks a separator that may group thousands', () => {
    expect(parseNumber('1,002')?.ambiguousSeparator).toBe(',');
  });

  it('reads any number as en-GB, de-DE and fr-FR format it', () => {
    const languageTags = fc.constantFrom('en-GB', 'de-DE', 'fr-FR');
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 999_999_999 }), languageTags, (hundredths, languageTag) => {
        const text = (hundredths / 100).toLocaleString(languageTag, { minimumFractionDigits: 2 });
        expect(parseNumber(text.replace(/\s/g, ' '))?.value).toBe(hundredths / 100);
      }),
    );
  });

  it('returns null or a finite value for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'019.,-e/ ') }), (text) => {
        expect(Number.isFinite(parseNumber(text)?.value ?? 0)).toBe(true);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('findDecimalSeparator', () => {
  it.each([
    ['946,5', ','],
    ['1.002,5 g', ','],
    ['198.500', '.'],
    ['0.948 kg', '.'],
    ['1,002', undefined],
    ['948', undefined],
  ])('finds in %j the separator %j', (text, expected) => {
    expect(findDecimalSeparator(text)).toBe(expected);
  });
});
