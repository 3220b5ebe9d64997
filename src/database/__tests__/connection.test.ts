import { openTestDatabase } from '../../../test/database';
import { buildBird, buildFlight, buildWeightLog, insertRecords } from '../../../test/records';
import { listBirds, saveBird } from '../birdRepository';
import { saveFlight } from '../flightRepository';
import { listLatestWeightLogs, saveWeightLog } from '../weightLogRepository';

describe('runTransaction', () => {
  it('rolls back every write when the task rejects', async () => {
    const database = await openTestDatabase();
    const result = database.runTransaction(async (transaction) => {
      await saveBird(transaction, buildBird());
      throw new Error('task failed');
    });
    await expect(result).rejects.toThrow('task failed');
    expect(await listBirds(database)).toEqual([]);
  });

  it('keeps a concurrent write out of a transaction that rolls back', async () => {
    const database = await openTestDatabase();
    const failingTransaction = database.runTransaction(async () => {
      await new Promise((resolve) => setTimeout(resolve, 5));
      throw new Error('task failed');
    });
    await Promise.allSettled([failingTransaction, saveBird(database, buildBird())]);
    expect(await listBirds(database)).toHaveLength(1);
  });

  it('reports the original error when SQLite rolls back by itself on a full disk', async () => {
    const database = await openTestDatabase();
    await saveBird(database, buildBird());
    await database.execute('PRAGMA max_page_count = 1');
    const weightLogs = Array.from({ length: 50 }, () => buildWeightLog({ note: 'x'.repeat(5000) }));
    const result = database.runTransaction((transaction) => insertRecords(transaction, { weightLogs }));
    await expect(result).rejects.toThrow('database or disk is full');
  });
});

describe('schema', () => {
  it('refuses a weight log whose bird does not exist', async () => {
    const database = await openTestDatabase();
    await expect(saveWeightLog(database, buildWeightLog())).rejects.toThrow('FOREIGN KEY');
  });

  it('refuses targetMinG above targetMaxG', async () => {
    const database = await openTestDatabase();
    await expect(saveBird(database, buildBird({ targetMinG: 210, targetMaxG: 200 }))).rejects.toThrow(
      'CHECK',
    );
  });

  it('refuses a second flight in progress', async () => {
    const database = await openTestDatabase();
    await insertRecords(database, { birds: [buildBird()], flights: [buildFlight({ state: 'Paused' })] });
    await expect(saveFlight(database, buildFlight({ state: 'Recording' }))).rejects.toThrow('UNIQUE');
  });

  it('keeps the entries of a bird that is saved again', async () => {
    const database = await openTestDatabase();
    const bird = buildBird();
    await insertRecords(database, { birds: [bird], weightLogs: [buildWeightLog()] });
    await saveBird(database, { ...bird, name: 'Pip' });
    expect(await listLatestWeightLogs(database, bird.id, 10)).toHaveLength(1);
  });
});
