import * as fc from 'fast-check';

import { escapeSpreadsheetText, unescapeSpreadsheetText } from '../spreadsheetText';

const textArbitrary = fc.string({ unit: fc.constantFrom(..."'=+-@ \t\r\na1") });

describe('escapeSpreadsheetText', () => {
  it.each(['=1+1', '+5 g', '-5 g', '@home', ' =1+1', '\tkeen', '＝1'])('prefixes %j', (text) => {
    expect(escapeSpreadsheetText(text)).toBe(`'${text}`);
  });

  it.each(['', 'keen', "'tis keen", 'a=b'])('leaves %j unchanged', (text) => {
    expect(escapeSpreadsheetText(text)).toBe(text);
  });
});

describe('unescapeSpreadsheetText', () => {
  it('inverts escapeSpreadsheetText for any text', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(unescapeSpreadsheetText(escapeSpreadsheetText(text))).toBe(text);
      }),
    );
  });

  it('keeps an apostrophe that does not precede a formula', () => {
    expect(unescapeSpreadsheetText("'tis keen")).toBe("'tis keen");
  });
});
