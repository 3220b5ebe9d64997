import { strFromU8, unzipSync } from 'fflate';

import { buildBackupZip, createTestPhone } from '../../../../test/backups';
import { BIRD_ID, buildBird, buildFlight, buildWeightLog } from '../../../../test/records';
import { deleteBird } from '../../../database/birdRepository';
import { createBackup } from '../createBackup';
import { exportJson } from '../exportJson';

describe.each([
  ['createBackup', createBackup],
  ['exportJson', exportJson],
])('%s', (_name, writeFile) => {
  it('refuses while a flight is in progress', async () => {
    const phone = await createTestPhone({
      birds: [buildBird()],
      flights: [buildFlight({ state: 'Paused' })],
    });
    await expect(writeFile(phone)).rejects.toThrow('a flight has state Recording or Paused');
  });

  it('refuses to write a file with no bird, which could not be restored', async () => {
    await expect(writeFile(await createTestPhone())).rejects.toThrow('birds is empty');
  });

  it('leaves no file when storage is full', async () => {
    const phone = await createTestPhone({ birds: [buildBird()] });
    phone.files.control.mode = 'full';
    await expect(writeFile(phone)).rejects.toThrow('ENOSPC');
    expect(phone.files.exportedFiles.size).toBe(0);
  });

  it('is unaffected by a write that is requested while it runs', async () => {
    const records = { birds: [buildBird()], weightLogs: [buildWeightLog()] };
    const phone = await createTestPhone(records);
    const [file] = await Promise.all([writeFile(phone), deleteBird(phone.database, BIRD_ID)]);
    await phone.restore(phone.files.exportedFiles.get(file.uri)!);
    expect(await phone.readData()).toMatchObject(records);
  });

  it('reports the fraction of rows written', async () => {
    const weightLogs = Array.from({ length: 1999 }, () => buildWeightLog());
    const phone = await createTestPhone({ birds: [buildBird()], weightLogs });
    let elapsedMs = 0;
    const clock = jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 100));
    const fractions: number[] = [];
    await writeFile(phone, (fraction) => fractions.push(fraction));
    clock.mockRestore();
    expect(fractions).toEqual([1 / 2000, 1001 / 2000, 1]);
  });
});

it('backs up a bird whose photo file is missing', async () => {
  const bird = buildBird({ photoUri: 'photos/missing.jpg' });
  const entries = unzipSync(await buildBackupZip({ birds: [bird] }));
  expect(JSON.parse(strFromU8(entries['birds/0.json']!))).toEqual([bird]);
});
