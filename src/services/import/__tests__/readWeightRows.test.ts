import path from 'node:path';

import { createNodePickedFile } from '../../../../dev/node/nodePickedFile';
import expectedResults from '../../../../test/fixtures/spreadsheets/expected.json';
import { createCsvFile, readSpreadsheet } from '../../../../test/spreadsheet';
import { roundToDecimals } from '../../../models/units';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../../../../test/fixtures/spreadsheets');

interface ExpectedResult {
  arguments?: string[];
  weightsG?: number[];
  errorLineNumbers?: number[];
  requiredOptions?: string[];
}

const readLines = (...lines: string[]) => readSpreadsheet(createCsvFile(...lines));

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-14T12:00Z') });
});

it.each(Object.entries<ExpectedResult>(expectedResults))(
  'reads the sample %s',
  async (fileName, expected) => {
    const file = createNodePickedFile(path.join(FIXTURE_DIRECTORY, fileName));
    const { rows, rowErrors, requiredOptions } = await readSpreadsheet(
      file,
      expected.arguments && { weightUnit: 'g' },
    );
    expect(rows.map(({ weightG }) => roundToDecimals(weightG, 2))).toEqual(expected.weightsG ?? []);
    expect(rowErrors.map(({ lineNumber }) => lineNumber)).toEqual(expected.errorLineNumbers ?? []);
    expect(requiredOptions).toEqual(expected.requiredOptions ?? []);
  },
);

describe('requiredOptions', () => {
  it.each([
    [['dateOrder'], 'Date,Weight (g)', '03.04.2026,948'],
    [['dateOrder'], 'Date,Weight (g)', '13/04/2026,948\n04/14/2026,948'],
    [['dateOrder'], 'Date,Weight (g)', '03/04/2026,948\n31/02/2026,948'],
    [['dateOrder'], 'Date,Weight (g)', '24-10-13,948\n24-10-14,946'],
    [[], 'Date,Weight (g)', '30-12-24,948\n13-01-25,946'],
    [['feedUnit'], 'Date,Weight (g),Feed', '2026-01-13,948,70'],
    [['weightUnit'], 'Date,Weight', '2026-01-13,2lb 1oz\n2026-01-14,33'],
    [['weightUnit'], 'Date,Weight (lb oz)', '2026-01-13,2.1'],
    [['columnMapping'], 'Date,AM (g),PM (g)', '2026-01-13,948,990'],
    [[], 'Date,Weight (g)', '04/04/2026,948'],
    [[], 'Datum (TT.MM.JJJJ),Gewicht (g)', '03.04.2026,948'],
    [[], 'Date,Weight,Feed', '2026-01-13,948 g,0'],
  ])('are %j for %j with %j', async (expected, header, body) => {
    expect((await readLines(header, body)).requiredOptions).toEqual(expected);
  });
});

describe('date order', () => {
  const MARCH_4 = Date.parse('2026-03-04T12:00Z');

  it('is settled by a later row', async () => {
    const { rows } = await readLines('Date,Weight (g)', '03/04/2026,948', '03/14/2026,948');
    expect(rows[0]?.loggedAt).toBe(MARCH_4);
  });

  it('is settled by the header', async () => {
    const { rows } = await readLines('Date (MM/DD/YYYY),Weight (g)', '03/04/2026,948');
    expect(rows[0]?.loggedAt).toBe(MARCH_4);
  });

  it('is settled by a header that puts a two-digit year first', async () => {
    const { rows } = await readLines('Date (yy-mm-dd),Weight (g)', '26-03-04,948');
    expect(rows[0]?.loggedAt).toBe(MARCH_4);
  });

  it('makes a date in the other order an error', async () => {
    const file = createCsvFile('Date,Weight (g)', '13/04/2026,948', '04/14/2026,948');
    expect((await readSpreadsheet(file, { dateOrder: 'dmy' })).rowErrors).toEqual([
      { lineNumber: 3, message: 'Date “04/14/2026”: The other dates have the day first.' },
    ]);
  });
});

describe('a row', () => {
  it.each([
    ['Date,Weight,Unit', '2026-01-13,0.948,kg', { weightG: 948 }],
    ['Date,lb,oz', '2026-01-13,2,1¼', { weightG: 33.25 * 28.3495 }],
    ['Date,lb,oz', '2026-01-13,2 lb,-', { weightG: 32 * 28.3495 }],
    ['Date,lb,oz,Drams', '2026-01-13,2,1,4', { weightG: 33.25 * 28.3495 }],
    ['Date,Oz,Eighths', '2026-01-13,7,3', { weightG: 7.375 * 28.3495 }],
    ['Month,Day,Year,Weight (g)', 'Jan,3,26,948', { loggedAt: Date.parse('2026-01-03T12:00Z') }],
    ['Jahr,Monat,Tag,Gewicht (g)', '2026,1,3,948', { loggedAt: Date.parse('2026-01-03T12:00Z') }],
    ['Date,Time,AM/PM,Weight (g)', '2026-01-13,4:30,PM,948', { loggedAt: Date.parse('2026-01-13T16:30Z') }],
    ['Date,Weight (g),Feed (g)', '2026-01-13,948,nil', { feedG: 0 }],
    ['Date,Weight (g),Food', '2026-01-13,948,70g quail', { feedG: 70, foodType: 'quail' }],
    ['Date,Weight (g),Feed (g),Food', '2026-01-13,948,,70g quail', { feedG: null, foodType: '70g quail' }],
    ['Date,Weight (g),Feed (g)', '2026-01-13,948,0', { feedG: 0 }],
    ['Date,Weight (g),Feed (g)', '2026-01-13,948,-', { feedG: null }],
    ['Date,Weight (g),Notes,Remarks', '2026-01-13,948,keen,windy', { note: 'keen\nRemarks: windy' }],
    [
      'Date,Weight (g),Response,Casting,Mutes',
      '2026-01-13,948,Keen,none,GREEN',
      { response: 4, casting: 'None', mutes: 'Green' },
    ],
  ])('under %j reads %j', async (header, line, expected) => {
    expect((await readLines(header, line)).rows).toMatchObject([expected]);
  });

  it.each(['', '-', 'n/a'])('with the weight %j is skipped', async (weight) => {
    const contents = await readLines('Date,Weight (g)', '2026-01-12,948', `2026-01-13,${weight}`);
    expect(contents).toMatchObject({
      rows: [{ weightG: 948 }],
      skippedRows: [{ lineNumber: 3 }],
      rowErrors: [],
    });
  });

  it('that repeats the header is passed over', async () => {
    const contents = await readLines('Date,Weight (g)', '2026-01-12,948', 'Date,Weight (g)');
    expect(contents).toMatchObject({ skippedRows: [], rowErrors: [] });
  });

  it.each([
    ['2026-01-13,0,,,,', /^Weight “0”: .* between 1 g and 10 kg/],
    ['2026-01-13,10001,,,,', /^Weight “10001”/],
    ['2026-01-13,948,2001,,,', /^Feed “2001”: .* 2,000 g/],
    ['2027-01-15,948,,,,', /^Date “2027-01-15”: That is in the future/],
    [',948,,,,', /^Date is missing/],
    ['2026-01-13,948,,,6,', /^Response “6”/],
    [`2026-01-13,948,,${'x'.repeat(61)},,`, /^Food “x{40}…”: Use at most 60/],
    [`2026-01-13,948,,,,${'x'.repeat(5001)}`, /^Note .* at most 5000/],
    ['2026-01-13,946,5,,,,', /7 fields, but the header has 6/],
  ])('is listed with its cause when invalid (case %#)', async (line, message) => {
    const contents = await readLines(
      'Date,Weight (g),Feed (g),Food,Response,Notes',
      '2026-01-12,948,,,4,',
      line,
    );
    expect(contents.rowErrors).toEqual([{ lineNumber: 3, message: expect.stringMatching(message) }]);
  });
});

it('lists unquoted decimal commas even when every row has one', async () => {
  const { rowErrors } = await readLines('Date,Weight (g),Notes', '2026-01-12,946,5,', '2026-01-13,947,5,');
  expect(rowErrors).toMatchObject([{ lineNumber: 2 }, { lineNumber: 3 }]);
});

it.each([
  ['Date,Weight (g),Notes', '946,5'],
  ['Date,Weight (g),', '946,5'],
  ['Date,Weight (g),Notes', '1,002'],
])('lists a row under %j whose weight %j is split by its comma', async (header, weight) => {
  const { rowErrors } = await readLines(header, `2026-01-12,${weight}`, '2026-01-13,947,');
  expect(rowErrors).toEqual([{ lineNumber: 2, message: expect.stringContaining(`“${weight}”`) }]);
});

it('reads a number as a note in a file that commas do not separate', async () => {
  const { rows } = await readLines('Date;Weight (g);Notes', '2026-01-12;946;5');
  expect(rows).toMatchObject([{ weightG: 946, note: '5' }]);
});

it('does not read 1.15 under "lb.oz" as decimal pounds', async () => {
  const file = createCsvFile('Date,Weight (lb.oz)', '2026-01-13,1.15');
  const { rowErrors } = await readSpreadsheet(file, { weightUnit: 'lb' });
  expect(rowErrors).toMatchObject([{ message: expect.stringContaining('Write both units') }]);
});

it('moves mutes in other words to the note', async () => {
  const { rows } = await readLines('Date,Weight (g),Mutes', '2026-01-12,948,ok', '2026-01-13,946,a bit dark');
  expect(rows[1]).toMatchObject({ mutes: null, note: 'Mutes: a bit dark' });
});

describe('a further table', () => {
  it('starts at a second name below one header', async () => {
    const { rows } = await readLines(
      'Date,Weight (g)',
      'Bracken,',
      '2026-01-12,948',
      'Pip,',
      '2026-01-12,212',
    );
    expect(rows).toMatchObject([{ weightG: 948 }]);
  });

  it.each([
    ['in another unit', ['Date,Weight (oz)'], [948]],
    ['under a name', ['Pip', 'Date,Weight (g)'], [948]],
    ['under a month', ['February', 'Date,Weight (g)'], [948, 33]],
  ])('%s, starting with %j, gives the weights %j', async (_description, headerLines, expected) => {
    const { rows } = await readLines('Date,Weight (g)', '2026-01-12,948', ...headerLines, '2026-02-13,33');
    expect(rows.map(({ weightG }) => weightG)).toEqual(expected);
  });
});

describe('a column per bird', () => {
  it('gives each bird its own feed', async () => {
    const { rows } = await readLines(
      'Date,Bracken weight (g),Bracken feed (g),Pip weight (g),Pip feed (g)',
      '2026-01-13,948,70,212,22',
    );
    expect(rows).toMatchObject([
      { birdName: 'Bracken', weightG: 948, feedG: 70 },
      { birdName: 'Pip', weightG: 212, feedG: 22 },
    ]);
  });

  it("keeps one bird's weight when another's is invalid", async () => {
    expect(await readLines('Date,Bracken (g),Pip (g)', '2026-01-13,948,-5')).toMatchObject({
      rows: [{ birdName: 'Bracken' }],
      rowErrors: [{ message: expect.stringMatching(/^Pip \(g\) “-5”/) }],
    });
  });
});
