import { createExportContext } from '../../../../test/exports';
import { buildBird, buildWeightLog, type TestRecords } from '../../../../test/records';
import { setTimeZone } from '../../../../test/timeZone';
import type { WeightUnit } from '../../../models/settings';
import type { WeightLog } from '../../../models/weightLog';
import { exportWeightsCsv } from '../exportWeightsCsv';

async function exportLines(records: TestRecords, weightUnit: WeightUnit = 'g') {
  const context = await createExportContext({ birds: [buildBird()], ...records });
  const file = await exportWeightsCsv(context, { units: { weightUnit, distanceUnit: 'km' } });
  return context.getText(file).split('\r\n').slice(0, -1);
}

async function exportLine(fields: Partial<WeightLog>) {
  return (await exportLines({ weightLogs: [buildWeightLog(fields)] }))[1];
}

it('writes a byte order mark, the header and every field', async () => {
  const weightLog = buildWeightLog({
    feedG: 0,
    foodType: 'Mouse',
    note: 'Keen',
    response: 4,
    casting: 'None',
    mutes: 'Green',
  });
  expect(await exportLines({ weightLogs: [weightLog] })).toEqual([
    '\uFEFFDate,Time,Bird,Weight (g),Feed (g),Food,Notes,Response,Casting,Mutes',
    '2026-01-14,12:00,Kestrel A,200,0,Mouse,Keen,4,None,Green',
  ]);
});

it('writes ounces when weights are shown in pounds and ounces', async () => {
  const [header, line] = await exportLines(
    { weightLogs: [buildWeightLog({ weightG: 33.25 * 28.3495 })] },
    'lboz',
  );
  expect(header).toContain('Weight (oz),Feed (oz)');
  expect(line).toContain(',33.25,');
});

it('never writes exactly three decimals', async () => {
  expect(await exportLine({ weightG: 93.125 })).toContain(',93.1250,');
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('keeps the note %s from being a formula', async (note) => {
  expect(await exportLine({ note })).toContain(`,'${note},`);
});

it('quotes a note with a semicolon, which is the delimiter in some locales', async () => {
  expect(await exportLine({ note: 'Keen;=1+1' })).toContain(',"Keen;=1+1",');
});

it.each([
  ['Pacific/Auckland', '2026-01-13T18:00:00Z', '2026-01-14,07:00,'],
  ['America/Los_Angeles', '2026-01-15T04:00:00Z', '2026-01-14,20:00,'],
])('writes the local day and time in %s', async (timeZone, instant, expected) => {
  setTimeZone(timeZone);
  expect(await exportLine({ loggedAt: Date.parse(instant) })).toContain(expected);
});

it('writes each log once when many pages share a time', async () => {
  const weightsG = Array.from({ length: 600 }, (_, index) => 100 + index);
  const lines = await exportLines({ weightLogs: weightsG.map((weightG) => buildWeightLog({ weightG })) });
  expect(lines.slice(1).map((line) => Number(line.split(',')[3]))).toEqual(weightsG);
});

it('tells apart two birds with the same name, including an archived one', async () => {
  const birds = [
    buildBird({ id: 'first', name: 'Pip', createdAt: 1, archiveReason: 'Released', archivedAt: 2 }),
    buildBird({ id: 'second', name: 'Pip', createdAt: 3 }),
  ];
  const lines = await exportLines({
    birds,
    weightLogs: birds.map(({ id }) => buildWeightLog({ birdId: id })),
  });
  expect(lines.slice(1).map((line) => line.split(',')[2])).toEqual(['Pip', 'Pip (2)']);
});
