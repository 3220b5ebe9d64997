import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { SaxesParser } from 'saxes';

import { createExportContext } from '../../../../test/exports';
import {
  buildBird,
  buildFlight,
  buildHealthNote,
  buildWeightLog,
  type TestRecords,
} from '../../../../test/records';
import { setTimeZone } from '../../../../test/timeZone';
import { DEFAULT_SETTINGS } from '../../../models/settings';
import type { ExportOptions } from '../exportJob';
import { exportWorkbook } from '../exportWorkbook';

const DATE = new Date('2026-01-14T00:00:00Z');
/** A cell that holds only a time is read as that time on day 0. */
const createTime = (time: string) => new Date(`1899-12-30T${time}:00Z`);

async function exportBytes(records: TestRecords, options: Partial<ExportOptions> = {}) {
  const context = await createExportContext({ birds: [buildBird()], ...records });
  return context.getBytes(await exportWorkbook(context, { units: DEFAULT_SETTINGS, ...options }));
}

/** Returns the rows of the sheet `name`, each keyed by header. */
async function exportSheet(name: string, ...parameters: Parameters<typeof exportBytes>) {
  const sheets = await readXlsxFile(Buffer.from(await exportBytes(...parameters)));
  const [headers = [], ...rows] = sheets.find(({ sheet }) => sheet === name)?.data ?? [];
  return rows.map((row) => Object.fromEntries(headers.map((header, index) => [header, row[index]])));
}

async function exportParts(records: TestRecords) {
  return Object.values(unzipSync(await exportBytes(records))).map((bytes) => strFromU8(bytes));
}

it('has a sheet each for birds, weights, flights and health', async () => {
  const sheets = await readXlsxFile(Buffer.from(await exportBytes({})));
  expect(sheets.map(({ sheet }) => sheet)).toEqual(['Birds', 'Weights', 'Flights', 'Health']);
});

it('keeps a ring number as text', async () => {
  expect(await exportSheet('Birds', { birds: [buildBird({ ringId: '00471' })] })).toMatchObject([
    { Name: 'Kestrel A', 'Ring/ID': '00471', 'Target min (g)': 190, 'Target max (g)': 205 },
  ]);
});

it('writes a weight with real dates and numbers', async () => {
  expect(await exportSheet('Weights', { weightLogs: [buildWeightLog({ weightG: 93.5 })] })).toMatchObject([
    { Date: DATE, Time: createTime('12:00'), Bird: 'Kestrel A', 'Weight (g)': 93.5, 'Feed (g)': null },
  ]);
});

it('writes a flight in the chosen units', async () => {
  const flight = buildFlight({
    distanceM: 1609.344,
    weatherTempC: 10,
    weatherWindKph: 16.09344,
    success: true,
  });
  const units = { ...DEFAULT_SETTINGS, distanceUnit: 'mi' } as const;
  expect(await exportSheet('Flights', { flights: [flight] }, { units })).toMatchObject([
    { 'Duration (min)': 10, 'Distance (mi)': 1, 'Temperature (°F)': 50, 'Wind (mph)': 10, Kill: 'Yes' },
  ]);
});

it('leaves out a flight that is still being recorded', async () => {
  expect(await exportSheet('Flights', { flights: [buildFlight({ state: 'Recording' })] })).toEqual([]);
});

it('writes a health note', async () => {
  const healthNote = buildHealthNote({ moltStage: 'Mid', wellness: 3, notes: 'Beak coped' });
  expect(await exportSheet('Health', { healthNotes: [healthNote] })).toMatchObject([
    { Date: DATE, Plumage: 'Good', Molt: 'Mid', 'Wellness (1–5)': 3, Notes: 'Beak coped' },
  ]);
});

it('lists only the chosen bird', async () => {
  const bird = buildBird({ id: 'bird-2', name: 'Pip' });
  expect(await exportSheet('Birds', { birds: [buildBird(), bird] }, { bird })).toMatchObject([
    { Name: 'Pip' },
  ]);
});

it.each([
  ['Pacific/Auckland', '2026-01-13T18:00:00Z', '07:00'],
  ['America/Los_Angeles', '2026-01-15T04:00:00Z', '20:00'],
])('writes the local day and time in %s', async (timeZone, instant, time) => {
  setTimeZone(timeZone);
  const weightLogs = [buildWeightLog({ loggedAt: Date.parse(instant) })];
  expect(await exportSheet('Weights', { weightLogs })).toMatchObject([
    { Date: DATE, Time: createTime(time) },
  ]);
});

it('writes a note that starts with "=" as text, not as a formula', async () => {
  const xml = (await exportParts({ weightLogs: [buildWeightLog({ note: '=1+1' })] })).join('');
  expect(xml).toContain('>=1+1</t>');
  expect(xml).not.toMatch(/<f[ >]/);
});

it('writes well-formed XML for a note with markup and control characters', async () => {
  const parts = await exportParts({ weightLogs: [buildWeightLog({ note: '</t>&\u0001\uffff]]>' })] });
  for (const xml of parts) expect(() => new SaxesParser({ xmlns: true }).write(xml).close()).not.toThrow();
});

it('names the filter range of a sheet, from its header to its last row', async () => {
  const parts = await exportParts({ weightLogs: [buildWeightLog(), buildWeightLog()] });
  expect(parts.join('')).toContain('localSheetId="1" hidden="1">Weights!$A$1:$J$3</definedName>');
});
