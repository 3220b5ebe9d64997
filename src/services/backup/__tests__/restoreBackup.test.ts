import * as fc from 'fast-check';

import { createMemoryFile } from '../../../../dev/fakes/fakeFiles';
import {
  buildBackupZip,
  buildJsonExport,
  buildRoute,
  createTestPhone,
  type PhoneData,
} from '../../../../test/backups';
import { phoneDataArbitrary } from '../../../../test/recordArbitraries';
import { buildBird, buildFlight, buildHealthNote, buildWeightLog } from '../../../../test/records';
import { createDatabase, type Database } from '../../../database/connection';
import { saveWeightLog } from '../../../database/weightLogRepository';
import { getLastBackupAt } from '../backupStatus';
import { previewRestore, restoreBackup } from '../restoreBackup';
import { hasChanges } from '../restoreSummary';

const EARLIER = Date.parse('2026-01-01T00:00:00Z');
const LATER = Date.parse('2026-02-01T00:00:00Z');

async function mergeBackup(local: PhoneData, backup: PhoneData, buildFile = buildBackupZip) {
  const phone = await createTestPhone(local);
  const summary = await phone.restore(await buildFile(backup));
  return { summary, ...(await phone.readData()) };
}

/** One record of each kind, with the same ids for every `text`. */
function buildVersion(text: string, updatedAt: number, latitudes: number[]) {
  return {
    birds: [buildBird({ name: text, updatedAt })],
    weightLogs: [buildWeightLog({ id: 'weight-1', note: text, updatedAt })],
    healthNotes: [buildHealthNote({ id: 'health-1', notes: text, updatedAt })],
    flights: [buildFlight({ id: 'flight-1', notes: text, updatedAt })],
    routePoints: buildRoute('flight-1', latitudes),
  };
}

describe('records', () => {
  it('adds missing records and keeps those that only the phone has', async () => {
    const [localLog, backupLog] = [buildWeightLog(), buildWeightLog()];
    const { weightLogs } = await mergeBackup(
      { birds: [buildBird()], weightLogs: [localLog] },
      { birds: [buildBird()], weightLogs: [backupLog] },
    );
    expect(weightLogs).toEqual([localLog, backupLog]);
  });

  it('replaces records, and the whole route, with a newer version', async () => {
    const backup = buildVersion('backup', LATER, [20]);
    expect(await mergeBackup(buildVersion('local', EARLIER, [10, 11, 12]), backup)).toMatchObject(backup);
  });

  it.each([
    ['an older', EARLIER],
    ['an equal', LATER],
  ])('keeps records, and the whole route, against %s updatedAt', async (_description, updatedAt) => {
    const local = buildVersion('local', LATER, [10]);
    expect(await mergeBackup(local, buildVersion('backup', updatedAt, [20, 21, 22]))).toMatchObject(local);
  });

  it('keeps the entries of a bird whose profile is updated', async () => {
    const local = buildVersion('local', EARLIER, [10]);
    const birds = [buildBird({ updatedAt: LATER })];
    expect(await mergeBackup(local, { birds })).toMatchObject({ ...local, birds });
  });

  it('keeps an edit that was made after the backup, once the clock had moved back', async () => {
    const weightLog = buildWeightLog({ updatedAt: LATER });
    const data = { birds: [buildBird()], weightLogs: [weightLog] };
    const phone = await createTestPhone(data);
    await saveWeightLog(phone.database, { ...weightLog, note: 'edited', updatedAt: EARLIER });
    await phone.restore(await buildBackupZip(data));
    expect((await phone.readData()).weightLogs).toMatchObject([{ note: 'edited' }]);
  });

  it('leaves two phones with the same records after each restores the other’s backup', async () => {
    const first = buildVersion('first', LATER, [10]);
    const second = buildVersion('second', EARLIER, [20, 21]);
    second.weightLogs = [buildWeightLog({ id: 'weight-1', updatedAt: LATER + 1 }), buildWeightLog()];
    const { summary: _firstSummary, ...firstResult } = await mergeBackup(first, second);
    const { summary: _secondSummary, ...secondResult } = await mergeBackup(second, firstResult);
    expect(secondResult).toEqual(firstResult);
  });

  it('restores records dated after the clock', async () => {
    const backup = {
      birds: [buildBird({ hatchYear: 2150 })],
      weightLogs: [buildWeightLog({ loggedAt: Date.UTC(2150, 0, 1) })],
    };
    expect(await mergeBackup({}, backup)).toMatchObject(backup);
  });

  it('changes nothing when any backup is restored onto any data a second time', async () => {
    await fc.assert(
      fc.asyncProperty(phoneDataArbitrary, phoneDataArbitrary, async (local, backup) => {
        const phone = await createTestPhone(local);
        const bytes = await buildBackupZip(backup);
        await phone.restore(bytes);
        const dataBefore = await phone.readData();
        expect((await phone.restore(bytes)).birds.filter(hasChanges)).toEqual([]);
        expect(await phone.readData()).toEqual(dataBefore);
      }),
      { numRuns: 30 },
    );
  });
});

describe('photos', () => {
  function buildPhotoData(photoId: string, updatedAt: number) {
    const photoUri = `photos/${photoId}.jpg`;
    return { birds: [buildBird({ photoUri, updatedAt })], photos: { [photoUri]: btoa(photoId) } };
  }

  it('replaces the photo of an older bird, and deletes the old file', async () => {
    const backup = buildPhotoData('backup', LATER);
    const { birds, photos } = await mergeBackup(buildPhotoData('local', EARLIER), backup);
    expect({ birds, photos }).toEqual(backup);
  });

  it('keeps the photo of a newer bird', async () => {
    const local = buildPhotoData('local', LATER);
    const { birds, photos } = await mergeBackup(local, buildPhotoData('backup', EARLIER));
    expect({ birds, photos }).toEqual(local);
  });

  it.each([
    ['is a JSON export', buildPhotoData('backup', LATER), buildJsonExport],
    ['lacks the photo', { ...buildPhotoData('backup', LATER), photos: {} }, buildBackupZip],
    ['has a bird with no photo', { birds: [buildBird({ updatedAt: LATER })] }, buildBackupZip],
  ])('keeps the local photo when the newer file %s', async (_description, backup, buildFile) => {
    const { birds, photos } = await mergeBackup(buildPhotoData('local', EARLIER), backup, buildFile);
    expect({ birds, photos }).toEqual(buildPhotoData('local', LATER));
  });

  it('adds the photo to a bird that was restored from a JSON export', async () => {
    const backup = buildPhotoData('backup', EARLIER);
    const phone = await createTestPhone();
    await phone.restore(await buildJsonExport(backup));
    await phone.restore(await buildBackupZip(backup));
    expect(await phone.readData()).toMatchObject(backup);
  });

  it('does not bring back a photo that was removed after the backup', async () => {
    const local = { birds: [buildBird({ updatedAt: LATER })] };
    expect((await mergeBackup(local, buildPhotoData('backup', EARLIER))).photos).toEqual({});
  });

  it('rewrites a photo whose file is missing from the phone', async () => {
    const backup = buildPhotoData('shared', EARLIER);
    const local = { ...buildPhotoData('shared', LATER), photos: {} };
    expect((await mergeBackup(local, backup)).photos).toEqual(backup.photos);
  });
});

describe('a phone with no birds', () => {
  const backup: PhoneData = { birds: [buildBird()], settings: { weightUnit: 'oz' } };

  it('receives the settings', async () => {
    expect((await mergeBackup({}, backup)).settings.weightUnit).toBe('oz');
  });

  it('counts the restored ZIP as its last backup', async () => {
    const phone = await createTestPhone();
    const { exportedAt } = await phone.restore(await buildBackupZip(backup));
    expect(await getLastBackupAt(phone.database)).toBe(exportedAt);
  });
});

describe('a phone with a bird', () => {
  const local = { birds: [buildBird({ id: 'local' })] };
  const backup: PhoneData = { birds: [buildBird()], settings: { weightUnit: 'oz' } };

  it('keeps its settings', async () => {
    expect((await mergeBackup(local, backup)).settings.weightUnit).toBe('g');
  });

  it('does not count the restored ZIP as its last backup', async () => {
    const phone = await createTestPhone(local);
    await phone.restore(await buildBackupZip(backup));
    expect(await getLastBackupAt(phone.database)).toBeNull();
  });
});

describe('previewRestore', () => {
  it('returns the summary of the restore for any data, and writes nothing', async () => {
    await fc.assert(
      fc.asyncProperty(phoneDataArbitrary, phoneDataArbitrary, async (local, backup) => {
        const phone = await createTestPhone(local);
        const bytes = await buildBackupZip(backup);
        const summary = await previewRestore(phone, createMemoryFile('picked', bytes));
        expect(await phone.readData()).toEqual(local);
        expect(summary).toEqual(await phone.restore(bytes));
      }),
      { numRuns: 30 },
    );
  });

  it.each([
    [true, 'only the phone has the other bird', []],
    [false, 'the file has both birds', [buildBird({ id: 'local', name: 'pip' })]],
  ])('sets hasNameConflict to %s when %s', async (hasNameConflict, _description, sharedBirds) => {
    const { summary } = await mergeBackup(
      { birds: [buildBird({ id: 'local', name: 'pip' })] },
      { birds: [buildBird({ name: 'Pip' }), ...sharedBirds] },
    );
    expect(summary.birds[0]).toMatchObject({ hasNameConflict });
  });
});

/** Wraps `database` so that its statement number `failingIndex` rejects. */
function failStatement(database: Database, failingIndex: number): Database {
  let statementCount = 0;
  async function runStatement<Result>(call: () => Promise<Result>): Promise<Result> {
    if (statementCount++ === failingIndex) throw new Error('disk I/O error');
    return call();
  }
  return createDatabase({
    ...database,
    execute: (sql) => runStatement(() => database.execute(sql)),
    run: (sql, parameters) => runStatement(() => database.run(sql, parameters)),
    getAll: (sql, parameters) => runStatement(() => database.getAll(sql, parameters)),
  });
}

describe('a failure midway', () => {
  const local = buildVersion('local', EARLIER, [10]);
  const backup = {
    ...buildVersion('backup', LATER, Array<number>(5000).fill(20)),
    birds: [
      buildBird({ photoUri: 'photos/a.jpg', updatedAt: LATER }),
      buildBird({ id: 'bird-2', photoUri: 'photos/b.jpg' }),
    ],
    photos: { 'photos/a.jpg': btoa('a'), 'photos/b.jpg': btoa('b') },
  };

  it('leaves the old data whole when the database cannot grow', async () => {
    const phone = await createTestPhone(local);
    const dataBefore = await phone.readData();
    await phone.database.execute('PRAGMA max_page_count = 1');
    await expect(phone.restore(await buildBackupZip(backup))).rejects.toThrow('database or disk is full');
    expect(await phone.readData()).toEqual(dataBefore);
  });

  it('leaves the old data whole whichever statement fails, the commit included', async () => {
    const file = createMemoryFile('picked', await buildBackupZip(backup));
    const phone = await createTestPhone(local);
    const dataBefore = await phone.readData();

    for (let failingIndex = 0; ; failingIndex += 1) {
      const database = failStatement(phone.database, failingIndex);
      const [outcome] = await Promise.allSettled([restoreBackup({ ...phone, database }, file)]);
      if (outcome.status === 'fulfilled') break;
      expect(await phone.readData()).toEqual(dataBefore);
    }
    expect((await phone.readData()).routePoints).toHaveLength(5000);
  });

  it('leaves the old data whole when the second photo cannot be written', async () => {
    const phone = await createTestPhone(local);
    const dataBefore = await phone.readData();
    const { writeBytes } = phone.photoStore;
    jest
      .spyOn(phone.photoStore, 'writeBytes')
      .mockImplementationOnce(writeBytes)
      .mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(phone.restore(await buildBackupZip(backup))).rejects.toThrow('ENOSPC');
    expect(await phone.readData()).toEqual(dataBefore);
  });
});
