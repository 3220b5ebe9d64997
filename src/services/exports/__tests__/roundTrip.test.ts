import * as fc from 'fast-check';

import { createExportContext } from '../../../../test/exports';
import { buildBird, buildWeightLog } from '../../../../test/records';
import { setTimeZone } from '../../../../test/timeZone';
import { getBandDeviation } from '../../../models/band';
import type { WeightUnit } from '../../../models/settings';
import { GRAMS_PER_OUNCE } from '../../../models/units';
import { CASTINGS, MUTES, type WeightLog } from '../../../models/weightLog';
import { importWeights } from '../../import/importWeights';
import { readWeightRows } from '../../import/readWeightRows';
import { readWorkbook } from '../../import/readWorkbook';
import { exportWeightsCsv } from '../exportWeightsCsv';
import { exportWorkbook } from '../exportWorkbook';

const MINUTE_MS = 60_000;
const RUN_OPTIONS = { numRuns: 40 };
const TIME_ZONES = ['Europe/London', 'Pacific/Auckland', 'America/Los_Angeles', 'Asia/Kathmandu'];
const TEXT_FRAGMENTS = [...',;"\'=+-@<>&\t\n\r a1é🦅', '\r\n', '_x000D_', '&amp;'];

const weightUnits = fc.constantFrom<WeightUnit>('g', 'oz', 'lboz');

/** Trimmed and not empty, as the forms store it. */
function createTextArbitrary(maxLength: number) {
  return fc
    .string({ unit: fc.constantFrom(...TEXT_FRAGMENTS) })
    .map((text) => text.trim())
    .filter((text) => text !== '' && text.length <= maxLength);
}

/** An amount typed with two decimals, in grams or in ounces. */
function createGramsArbitrary(minG: number, maxG: number) {
  return fc.oneof(
    ...[1, GRAMS_PER_OUNCE].map((gramsPerUnit) =>
      fc
        .integer({
          min: Math.ceil((100 * minG) / gramsPerUnit),
          max: Math.floor((100 * maxG) / gramsPerUnit),
        })
        .map((hundredths) => (hundredths / 100) * gramsPerUnit),
    ),
  );
}

const weightLogLists = fc
  .array(
    fc.record({
      loggedAt: fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2025, 0) }),
      weightG: createGramsArbitrary(1, 10_000),
      feedG: fc.option(createGramsArbitrary(0, 2000)),
      foodType: fc.option(createTextArbitrary(60)),
      note: fc.option(createTextArbitrary(5000)),
      response: fc.option(fc.integer({ min: 1, max: 5 })),
      casting: fc.option(fc.constantFrom(...CASTINGS)),
      mutes: fc.option(fc.constantFrom(...MUTES)),
    }),
    { minLength: 1 },
  )
  .map((list) => list.sort((a, b) => a.loggedAt - b.loggedAt).map((fields) => buildWeightLog(fields)));

function getExpectedRow({ loggedAt, weightG, feedG, foodType, note, response, casting, mutes }: WeightLog) {
  return {
    loggedAt: Math.floor(loggedAt / MINUTE_MS) * MINUTE_MS,
    weightG: expect.closeTo(weightG, 4),
    feedG: feedG === null ? null : expect.closeTo(feedG, 4),
    foodType,
    note,
    response,
    casting,
    mutes,
  };
}

describe.each([
  ['the CSV', exportWeightsCsv],
  ['the workbook', exportWorkbook],
])('%s', (_format, exportFile) => {
  async function exportAndRead(weightLogs: WeightLog[], weightUnit: WeightUnit = 'g', bird = buildBird()) {
    const context = await createExportContext({ birds: [bird], weightLogs });
    const file = await exportFile(context, { units: { weightUnit, distanceUnit: 'km' } });
    const { suggestedSheet } = await readWorkbook(context.getPickedFile(file));
    const result = await readWeightRows(suggestedSheet);
    return { ...result, importRows: () => importWeights(context, [{ bird, rows: result.rows }]) };
  }

  it('imports back to the same logs, in any unit and time zone, without a question', () =>
    fc.assert(
      fc.asyncProperty(
        weightLogLists,
        weightUnits,
        fc.constantFrom(...TIME_ZONES),
        async (logs, unit, timeZone) => {
          setTimeZone(timeZone);
          expect(await exportAndRead(logs, unit)).toMatchObject({
            rows: logs.map(getExpectedRow),
            rowErrors: [],
            requiredOptions: [],
          });
        },
      ),
      RUN_OPTIONS,
    ));

  it('keeps a weight on the edge of a band in the band, in any unit', () =>
    fc.assert(
      fc.asyncProperty(createGramsArbitrary(1, 10_000), weightUnits, async (weightG, unit) => {
        const { rows } = await exportAndRead([buildWeightLog({ weightG })], unit);
        expect(getBandDeviation(rows[0]!.weightG, { minG: weightG, maxG: weightG }).status).toBe('in');
      }),
      RUN_OPTIONS,
    ));

  it('imports back to the same bird name', () =>
    fc.assert(
      fc.asyncProperty(createTextArbitrary(40), async (name) => {
        const { rows } = await exportAndRead([buildWeightLog()], 'g', buildBird({ name }));
        expect(rows).toMatchObject([{ birdName: name }]);
      }),
      RUN_OPTIONS,
    ));

  it('adds nothing when imported into the log that it came from', () =>
    fc.assert(
      fc.asyncProperty(weightLogLists, weightUnits, async (logs, unit) => {
        const { importRows } = await exportAndRead(logs, unit);
        expect((await importRows()).newRows).toEqual([]);
      }),
      RUN_OPTIONS,
    ));

  it('adds nothing for logs in both passes of the repeated DST hour', async () => {
    const instants = ['2025-10-26T01:30:00+01:00', '2025-10-26T01:30:00+00:00'];
    const { importRows } = await exportAndRead(
      instants.map((instant) => buildWeightLog({ loggedAt: Date.parse(instant) })),
    );
    expect((await importRows()).newRows).toEqual([]);
  });

  it('keeps a note with a comma, quotes, a line break and a leading "="', async () => {
    const note = '=SUM(A1), "keen"\nFlew well';
    expect((await exportAndRead([buildWeightLog({ note })])).rows).toMatchObject([{ note }]);
  });

  it('imports the lowest and highest valid amounts back from ounces', async () => {
    const logs = [buildWeightLog({ weightG: 1, feedG: 0 }), buildWeightLog({ weightG: 10_000, feedG: 2000 })];
    expect((await exportAndRead(logs, 'oz')).rows).toMatchObject(logs.map(getExpectedRow));
  });
});
