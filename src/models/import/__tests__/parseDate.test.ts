import { format } from 'date-fns/format';
import * as fc from 'fast-check';

import { setTimeZone } from '../../../../test/timeZone';
import { convertToTimestamp, type DateOrder, parseDate } from '../parseDate';

function parseIsoInstant(text: string, now = Date.parse('2027-01-01T00:00Z')): string | null {
  const date = parseDate(text, 'dmy');
  return date && new Date(convertToTimestamp(date, date.secondOfDay, now)).toISOString();
}

describe('parseDate', () => {
  it.each([
    '2026-10-13',
    '2026/10/13',
    '20261013',
    '20261013.0',
    '13.10.2026',
    '13. 10. 2026.',
    '13/10/26',
    '13-Oct-26',
    '13OCT2026',
    "13 Oct '26",
    'Tue 13th October 2026',
    'Tuesday, October 13, 2026',
    '13 oct. 2026',
    '13. Oktober 2026',
    '13 de octubre de 2026',
    'Di, 13.10.2026',
    'Dienstag, 13. Oktober 2026',
    'mardi 13 octobre 2026',
    'mar. 13-10-2026',
    '2026年10月13日',
    '46308',
    46308,
  ])('reads %j as 13 October 2026', (cell) => {
    expect(parseDate(cell, 'dmy')).toMatchObject({ year: 2026, month: 10, day: 13, secondOfDay: null });
  });

  it.each([
    '2026-10-13 14:10',
    '2026-10-13T14:10:00.000',
    '13/10/26, 2:10 PM',
    'Oct 13, 2026 at 2:10pm',
    '13.10.2026 um 14:10 Uhr',
    '13 oct. 2026 à 14 h 10',
    '46308.590278',
  ])('reads the time in %j', (text) => {
    expect(parseDate(text, 'dmy')).toMatchObject({ day: 13, secondOfDay: 51_000, utcOffsetMinutes: null });
  });

  it.each([
    '',
    'today',
    '13 Oct',
    '13/10',
    '13 Oct 14:10',
    'Oct 2026',
    '31/02/2026',
    '2026-13-01',
    '00/10/2026',
    '13/10/202',
    '948',
    '2026-10-13 late',
  ])('rejects %j', (text) => {
    expect(parseDate(text, 'dmy')).toBeNull();
  });

  it('ignores the order when the month is a name', () => {
    expect(parseDate('3 Apr 2026', 'mdy')).toMatchObject({ month: 4, day: 3 });
  });

  it('reads any date in the usual spellings', () => {
    const spellings = fc.constantFrom<[string, DateOrder]>(
      ['yyyy-MM-dd', 'mdy'],
      ['yyyyMMdd', 'mdy'],
      ['d/M/yy', 'dmy'],
      ['dd.MM.yyyy', 'dmy'],
      ['M/d/yyyy', 'mdy'],
      ['dd-MMM-yy', 'mdy'],
      ['EEEE, MMMM do, yyyy', 'dmy'],
      ['EEE d MMMM yyyy', 'mdy'],
    );
    const dates = fc.date({ min: new Date(1950, 0, 2), max: new Date(2049, 11, 30), noInvalidDate: true });
    fc.assert(
      fc.property(dates, spellings, (date, [pattern, order]) => {
        const expected = { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() };
        expect(parseDate(format(date, pattern), order)).toMatchObject(expected);
      }),
      { numRuns: 500 },
    );
  });
});

describe('convertToTimestamp', () => {
  it.each([
    ['America/Los_Angeles', '2026-10-13T19:00:00.000Z'],
    ['Pacific/Auckland', '2026-10-12T23:00:00.000Z'],
  ])('puts a date without a time at noon in %s', (timeZone, expected) => {
    setTimeZone(timeZone);
    expect(parseIsoInstant('2026-10-13')).toBe(expected);
  });

  it("puts today's date at now when that is before noon", () => {
    expect(parseIsoInstant('2026-01-14', Date.parse('2026-01-14T08:15Z'))).toBe('2026-01-14T08:15:00.000Z');
  });

  it("leaves tomorrow's date in the future", () => {
    expect(parseIsoInstant('2026-01-15', Date.parse('2026-01-14T08:15Z'))).toBe('2026-01-15T12:00:00.000Z');
  });

  it('keeps the clock time on the day that DST starts', () => {
    expect(parseIsoInstant('2026-03-29 08:00')).toBe('2026-03-29T07:00:00.000Z');
  });

  it.each([
    '2026-10-13T12:10:00Z',
    '2026-10-13 14:10+02:00',
    '2026-10-13 08:40 -0330',
    '2026/10/13 8:10 AM GMT-4',
  ])('applies the offset in %j', (text) => {
    expect(parseIsoInstant(text)).toBe('2026-10-13T12:10:00.000Z');
  });
});
