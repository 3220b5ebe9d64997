import * as fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { createMemoryFile } from '../../../../dev/fakes/fakeFiles';
import {
  buildBackupZip,
  buildJsonExport,
  buildRoute,
  createTestPhone,
  editJson,
  editZip,
  readRepackedFixture,
} from '../../../../test/backups';
import { buildBird, buildFlight, buildWeightLog } from '../../../../test/records';
import { UserFacingError } from '../../../models/errors';
import { MAX_FILE_BYTES, MAX_PART_BYTES } from '../backupFormat';
import { REFUSAL_MESSAGES } from '../refusals';
import { previewRestore, restoreBackup } from '../restoreBackup';

const PHOTO_TEXT = 'photo bytes';
const weightLog = buildWeightLog();
const BACKUP_DATA = {
  birds: [buildBird({ photoUri: 'photos/a.jpg' })],
  weightLogs: [weightLog],
  flights: [buildFlight({ id: 'flight-1' })],
  routePoints: buildRoute('flight-1', [51, 52]),
  photos: { 'photos/a.jpg': btoa(PHOTO_TEXT) },
};

let zip: Uint8Array;
let json: Uint8Array;

beforeAll(async () => {
  zip = await buildBackupZip(BACKUP_DATA);
  json = await buildJsonExport(BACKUP_DATA);
});

/** Checks that the preview and the restore both refuse `bytes`, and that neither changes the phone. */
async function expectRefusal(bytes: Uint8Array, userMessage: unknown) {
  const phone = await createTestPhone({
    birds: [buildBird({ id: 'local' })],
    weightLogs: [buildWeightLog({ birdId: 'local' })],
  });
  const dataBefore = await phone.readData();
  await expect(previewRestore(phone, createMemoryFile('picked', bytes))).rejects.toMatchObject({
    userMessage,
  });
  await expect(phone.restore(bytes)).rejects.toMatchObject({ userMessage });
  expect(await phone.readData()).toEqual(dataBefore);
}

function editManifest(fields: Record<string, unknown>): Uint8Array {
  return editZip(zip, (entries) => {
    entries['manifest.json'] = editJson(entries['manifest.json']!, fields);
  });
}

function flipBits(bytes: Uint8Array, index: number, mask = 1): Uint8Array {
  return bytes.map((byte, byteIndex) => (byteIndex === index ? byte ^ mask : byte));
}

function buildZipWithUncountedPhoto(): Uint8Array {
  const { 'photos/a.jpg': photo, ...otherEntries } = unzipSync(zip);
  const bytes = zipSync({ ...otherEntries, 'photos/a.jpg': photo! });
  const entryCountIndex = bytes.length - 12;
  bytes[entryCountIndex] = Object.keys(otherEntries).length;
  return bytes;
}

const NO_ROWS = { birds: [], weightLogs: [], healthNotes: [], flights: [], routePoints: [] };
const NO_TABLES = Object.fromEntries(Object.keys(NO_ROWS).map((tableName) => [tableName, undefined]));
const MANY_WEIGHT_LOGS = Array.from({ length: 2000 }, () => buildWeightLog());

it.each<[keyof typeof REFUSAL_MESSAGES, string, () => Uint8Array]>([
  ['empty', 'a file of no bytes', () => new Uint8Array()],
  ['empty', 'an export with no rows', () => editJson(json, NO_ROWS)],
  ['foreign', 'a CSV file', () => strToU8('Date,Weight\n2026-01-14,200\n')],
  ['foreign', 'another app’s JSON', () => strToU8('{"version":1,"workouts":[{"id":1}]}')],
  ['foreign', 'a JSON array', () => strToU8('[1,2]')],
  ['foreign', 'a ZIP with no manifest', () => zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
  ['foreign', 'a ZIP with another manifest', () => zipSync({ 'manifest.json': strToU8('{"name":"x"}') })],
  ['manifest', 'the manifest of an unzipped backup', () => unzipSync(zip)['manifest.json']!],
  ['ambiguous', 'a ZIP of two unzipped backups', () => zipSync({ a: unzipSync(zip), b: unzipSync(zip) })],
  ['unsupported', 'a ZIP with a password', () => readRepackedFixture('password.zip')],
  ['unsupported', 'a ZIP compressed with bzip2', () => readRepackedFixture('bzip2.zip')],
  ['newer', 'a newer ZIP', () => editManifest({ schemaVersion: 99, settings: undefined })],
  ['newer', 'a newer export', () => editJson(json, { schemaVersion: 99, ...NO_TABLES })],
  ['truncated', 'half of a ZIP', () => zip.slice(0, zip.length / 2)],
  ['truncated', 'half of an export', () => json.slice(0, json.length / 2)],
  ['corrupted', 'a valid header with no tables', () => editJson(json, NO_TABLES)],
  ['corrupted', 'a manifest with no tables', () => editManifest({ pageCounts: {} })],
  ['corrupted', 'invalid settings', () => editJson(json, { settings: { weightUnit: 'stone' } })],
  ['corrupted', 'text after the document', () => Uint8Array.of(...json, ...strToU8('x'))],
  ['corrupted', 'invalid UTF-8', () => flipBits(json, Buffer.from(json).indexOf('Kestrel'), 0x80)],
  ['corrupted', 'a photo with a wrong CRC', () => flipBits(zip, Buffer.from(zip).indexOf(PHOTO_TEXT))],
  ['corrupted', 'an entry count that omits the photo', buildZipWithUncountedPhoto],
  ['corrupted', 'a missing page', () => editZip(zip, (entries) => delete entries['routePoints/0.json'])],
  [
    'corrupted',
    'a page that is not an array',
    () => editZip(zip, (entries) => (entries['flights/0.json'] = strToU8('{}'))),
  ],
  [
    'corrupted',
    'an entry of a bird that is not in the file',
    () => editJson(json, { weightLogs: [buildWeightLog({ birdId: 'local' })] }),
  ],
  ['corrupted', 'a route with no flight', () => editJson(json, { flights: [] })],
  ['corrupted', 'a repeated bird', () => editJson(json, { birds: [buildBird(), buildBird()] })],
  ['corrupted', 'an id repeated in a page', () => editJson(json, { weightLogs: [weightLog, weightLog] })],
  [
    'corrupted',
    'an id repeated in a later page',
    () => editJson(json, { weightLogs: [weightLog, ...MANY_WEIGHT_LOGS, weightLog] }),
  ],
  [
    'corrupted',
    'a repeated route point',
    () => editJson(json, { routePoints: [...BACKUP_DATA.routePoints, ...BACKUP_DATA.routePoints] }),
  ],
  [
    'oversized',
    'an entry that expands beyond the limit',
    () => editZip(zip, (entries) => (entries['flights/0.json'] = new Uint8Array(MAX_PART_BYTES + 1))),
  ],
])('gives the "%s" refusal for %s', async (cause, _description, buildFile) => {
  await expectRefusal(buildFile(), REFUSAL_MESSAGES[cause]);
});

it.each([
  [
    'Weight log 2 in this backup has an invalid weightG',
    { weightLogs: [weightLog, buildWeightLog({ weightG: 0 })] },
  ],
  ['Weight log 1 in this backup has an invalid record', { weightLogs: [null] }],
  ['Bird 1 in this backup has an invalid targetMinG', { birds: [buildBird({ targetMinG: 210 })] }],
  ['Bird 1 in this backup has an invalid photoUri', { birds: [buildBird({ photoUri: '../tiercel.db' })] }],
  ['Flight 1 in this backup has an invalid state', { flights: [buildFlight({ state: 'Recording' })] }],
  ['Route point 1 in this backup has an invalid lat', { routePoints: buildRoute('flight-1', [91]) }],
])('refuses with "%s"', async (userMessage, fields) => {
  await expectRefusal(editJson(json, fields), expect.stringContaining(userMessage));
});

it('refuses an oversized file without reading it', async () => {
  const reader = { sizeBytes: MAX_FILE_BYTES + 1, readBytes: jest.fn(), close: jest.fn() };
  await expect(
    restoreBackup(await createTestPhone(), { name: 'large', open: () => reader }),
  ).rejects.toMatchObject({
    userMessage: REFUSAL_MESSAGES.oversized,
  });
  expect(reader.readBytes).not.toHaveBeenCalled();
});

it('refuses a file of either format that is cut at any length', async () => {
  const phone = await createTestPhone();
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(zip, json), fc.nat(), async (bytes, seed) => {
      // The last byte of an export is a line end.
      const length = seed % (bytes.length - 1);
      await expect(phone.restore(bytes.slice(0, length))).rejects.toBeInstanceOf(UserFacingError);
    }),
  );
});

it('either refuses a ZIP with any one byte changed, or restores it unchanged', async () => {
  let phone = await createTestPhone();
  for (const index of zip.keys()) {
    const error = await phone.restore(flipBits(zip, index)).then(
      () => null,
      (reason: unknown) => reason,
    );
    if (error === null) {
      expect(await phone.readData()).toMatchObject(BACKUP_DATA);
      phone = await createTestPhone();
    } else {
      expect(error).toBeInstanceOf(UserFacingError);
    }
  }
});

it('writes no file for an archive entry that no bird refers to', async () => {
  const phone = await createTestPhone();
  const extraEntries = { '../outside.jpg': strToU8('x'), 'photos/unused.jpg': strToU8('x') };
  await phone.restore(editZip(zip, (entries) => Object.assign(entries, extraEntries)));
  expect([...phone.photoStorage.keys()]).toEqual(['photos/a.jpg']);
});

it('refuses while a flight is in progress', async () => {
  const phone = await createTestPhone({
    birds: [buildBird()],
    flights: [buildFlight({ state: 'Recording' })],
  });
  await expect(phone.restore(zip)).rejects.toThrow('a flight has state Recording or Paused');
});
