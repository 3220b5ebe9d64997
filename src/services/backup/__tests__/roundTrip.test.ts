import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync } from 'fflate';

import { buildBackupZip, buildJsonExport, buildRoute, createTestPhone } from '../../../../test/backups';
import { phoneDataArbitrary } from '../../../../test/recordArbitraries';
import { buildBird, buildFlight, buildWeightLog } from '../../../../test/records';
import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from '../../../models/recordFields';
import { exportJson } from '../exportJson';

const PROPERTY_OPTIONS = { numRuns: 40 };

async function restoreOntoEmptyPhone(bytes: Uint8Array) {
  const phone = await createTestPhone();
  await phone.restore(bytes);
  return phone.readData();
}

it('restores equal fields and equal photo bytes from a backup of any data', async () => {
  await fc.assert(
    fc.asyncProperty(phoneDataArbitrary, async (data) => {
      expect(await restoreOntoEmptyPhone(await buildBackupZip(data))).toEqual(data);
    }),
    PROPERTY_OPTIONS,
  );
});

it('restores equal fields, photos aside, from a JSON export of any data', async () => {
  await fc.assert(
    fc.asyncProperty(phoneDataArbitrary, async (data) => {
      const birds = data.birds.map((bird) => ({ ...bird, photoUri: null }));
      expect(await restoreOntoEmptyPhone(await buildJsonExport(data))).toEqual({
        ...data,
        birds,
        photos: {},
      });
    }),
    PROPERTY_OPTIONS,
  );
});

it('exports any data as one JSON document that holds every field', async () => {
  await fc.assert(
    fc.asyncProperty(phoneDataArbitrary, async ({ photos: _photos, ...records }) => {
      expect(JSON.parse(strFromU8(await buildJsonExport(records)))).toEqual({
        format: 'tiercel-backup',
        schemaVersion: 1,
        exportedAt: expect.any(Number),
        ...records,
      });
    }),
    PROPERTY_OPTIONS,
  );
});

describe('with tables of several pages', () => {
  const records = {
    birds: [buildBird()],
    weightLogs: Array.from({ length: 2500 }, (_, index) => buildWeightLog({ note: `"é], {${index} 🦅\\` })),
    flights: [buildFlight({ id: 'flight-1' })],
    routePoints: buildRoute(
      'flight-1',
      Array.from({ length: 2000 }, (_, index) => index / 70),
    ),
  };

  it('writes a ZIP with pages of 1,000 rows', async () => {
    expect(Object.keys(unzipSync(await buildBackupZip(records)))).toEqual([
      'birds/0.json',
      'weightLogs/0.json',
      'weightLogs/1.json',
      'weightLogs/2.json',
      'flights/0.json',
      'routePoints/0.json',
      'routePoints/1.json',
      'manifest.json',
    ]);
  });

  it('restores a backup in the original order', async () => {
    expect(await restoreOntoEmptyPhone(await buildBackupZip(records))).toMatchObject(records);
  });

  const reformat = (text: string, indent?: string) => JSON.stringify(JSON.parse(text), null, indent);
  const reverseFields = (text: string) =>
    JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).reverse()));

  it.each<[string, (text: string) => string]>([
    ['no change', (text) => text],
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['CRLF line ends', (text) => text.replace(/\n/g, '\r\n')],
    ['tab indentation', (text) => reformat(text, '\t')],
    ['no whitespace', (text) => reformat(text)],
    ['its fields in another order', reverseFields],
  ])('restores a JSON export that was saved again with %s', async (_description, editText) => {
    const text = editText(strFromU8(await buildJsonExport(records)));
    expect(await restoreOntoEmptyPhone(strToU8(text))).toMatchObject(records);
  });
});

it('exports every row of a table from which rows were deleted', async () => {
  const weightLogs = Array.from({ length: 4000 }, () => buildWeightLog());
  const phone = await createTestPhone({ birds: [buildBird()], weightLogs });
  await phone.database.run('DELETE FROM weightLogs WHERE rowid BETWEEN 501 AND 2500');
  const bytes = phone.files.exportedFiles.get((await exportJson(phone)).uri)!;
  expect(JSON.parse(strFromU8(bytes)).weightLogs).toEqual((await phone.readData()).weightLogs);
});

it('restores a page in which every text field is at its limit and fully escaped', async () => {
  const label = '\u0001'.repeat(MAX_LABEL_LENGTH);
  const notes = '\u0001'.repeat(MAX_NOTE_LENGTH);
  const flights = Array.from({ length: 1000 }, () =>
    buildFlight({ notes, quarryType: label, weatherCondition: label, weatherWindDir: label }),
  );
  const restored = await restoreOntoEmptyPhone(await buildBackupZip({ birds: [buildBird()], flights }));
  expect(restored.flights).toHaveLength(1000);
});
