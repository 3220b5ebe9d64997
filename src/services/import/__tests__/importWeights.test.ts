import { openTestDatabase } from '../../../../test/database';
import { createTestFakes } from '../../../../test/fakes';
import {
  BIRD_ID,
  buildBird,
  buildFlight,
  buildHealthNote,
  buildWeightLog,
  insertRecords,
  type TestRecords,
} from '../../../../test/records';
import { createCsvFile, readSpreadsheet } from '../../../../test/spreadsheet';
import { listBirds } from '../../../database/birdRepository';
import { type WeightLog, weightLogSchema } from '../../../models/weightLog';
import { groupRowsByName } from '../groupRowsByName';
import { importWeights, undoImport } from '../importWeights';

const HEADER = 'Date,Time,Weight';
const NEW_BIRD = buildBird({ id: 'new-bird', name: 'Juno' });

async function setUpLog(records: TestRecords = {}) {
  const context = { database: await openTestDatabase(), system: createTestFakes().system };
  await insertRecords(context.database, { birds: [buildBird()], ...records });

  async function importLines(lines: string[], bird = buildBird()) {
    const { rows } = await readSpreadsheet(createCsvFile(HEADER, ...lines));
    return importWeights(context, [{ bird, rows }]);
  }
  const listLogs = () => context.database.getAll<WeightLog>('SELECT * FROM weightLogs ORDER BY rowid');
  return { ...context, importLines, listLogs };
}

const buildLogAt = (isoTime: string, weightG: number, birdId = BIRD_ID) =>
  buildWeightLog({ loggedAt: Date.parse(isoTime), weightG, birdId });

describe('importWeights', () => {
  it('stores a valid record', async () => {
    const { importLines, listLogs } = await setUpLog();
    await importLines(['2026-01-13,07:30,198.5 g']);
    expect(weightLogSchema.array().parse(await listLogs())).toMatchObject([
      { birdId: BIRD_ID, loggedAt: Date.parse('2026-01-13T07:30Z'), weightG: 198.5 },
    ]);
  });

  it('adds nothing from the same file again', async () => {
    const { importLines, listLogs } = await setUpLog();
    const lines = [
      '2026-01-12,,7 oz',
      '2026-01-13,07:30,198.5 g',
      '2026-01-13,07:30,198.5 g',
      '2026-01-13,08:00:15,0.2 kg',
    ];
    await importLines(lines);
    await importLines(lines);
    expect(await listLogs()).toHaveLength(4);
  });

  it("adds nothing again for today's date without a time", async () => {
    jest.useFakeTimers({ now: Date.parse('2026-01-14T08:00Z') });
    const { importLines } = await setUpLog();
    await importLines(['2026-01-14,,200 g']);
    jest.setSystemTime(Date.parse('2026-01-14T15:00Z'));
    expect((await importLines(['2026-01-14,,200 g'])).newRows).toEqual([]);
  });

  it.each([
    [0, ['2026-01-13,07:30,200 g']],
    [0, ['2026-01-13,07:30,7.07 oz']],
    [0, ['2026-01-13,,200 g']],
    [1, ['2026-01-13,07:31,200 g']],
    [1, ['2026-01-13,07:30:15,200 g']],
    [1, ['2026-01-13,07:30,201 g']],
    [1, ['2026-01-12,,200 g']],
    [1, ['2026-01-13,07:30,200 g', '2026-01-13,07:30,200 g']],
    [2, ['2026-01-13,07:30,200 g', '2026-01-12,07:30,199.5 g']],
  ])('adds %d of %j to a log of 200.4 g at 07:30:42', async (expectedCount, lines) => {
    const { importLines } = await setUpLog({ weightLogs: [buildLogAt('2026-01-13T07:30:42Z', 200.4)] });
    expect((await importLines(lines)).newRows).toHaveLength(expectedCount);
  });

  it('matches rows with a time before rows without one', async () => {
    const weightLogs = [buildLogAt('2026-01-13T07:30Z', 200), buildLogAt('2026-01-13T12:00Z', 200)];
    const { importLines } = await setUpLog({ weightLogs });
    expect((await importLines(['2026-01-13,,200 g', '2026-01-13,07:30,200 g'])).newRows).toEqual([]);
  });

  it('matches a log in the second pass of the repeated DST hour', async () => {
    const { importLines } = await setUpLog({ weightLogs: [buildLogAt('2025-10-26T01:30+00:00', 200)] });
    expect((await importLines(['2025-10-26,01:30,200 g'])).newRows).toEqual([]);
  });

  it.each([
    [1, 'Juno'],
    [0, 'Kestrel A'],
  ])('adds %d when the same weight is logged for another bird named %s', async (expectedCount, name) => {
    const { importLines } = await setUpLog({
      birds: [buildBird(), buildBird({ id: 'bird-2', name })],
      weightLogs: [buildLogAt('2026-01-13T07:30Z', 200, 'bird-2')],
    });
    expect((await importLines(['2026-01-13,07:30,200 g'])).newRows).toHaveLength(expectedCount);
  });

  it('stores neither birds nor logs when a later batch fails', async () => {
    const { database, importLines, listLogs } = await setUpLog();
    await database.execute(`CREATE TRIGGER failInsert BEFORE INSERT ON weightLogs WHEN new.weightG = 666
                            BEGIN SELECT RAISE(ABORT, 'disk is full'); END`);
    const lines = [...Array<string>(1500).fill('2026-01-13,,200 g'), '2026-01-13,,666 g'];
    await expect(importLines(lines, NEW_BIRD)).rejects.toThrow('disk is full');
    expect(await listLogs()).toEqual([]);
    expect(await listBirds(database)).toEqual([buildBird()]);
  });

  it('is refused during a flight', async () => {
    const { importLines } = await setUpLog({ flights: [buildFlight({ state: 'Recording' })] });
    await expect(importLines(['2026-01-13,,200 g'])).rejects.toThrow('Recording');
  });
});

describe('undoImport', () => {
  it('removes the logs of that import only', async () => {
    const log = await setUpLog({ weightLogs: [buildLogAt('2026-01-11T07:30Z', 200)] });
    await log.importLines(['2026-01-12,,200 g']);
    const expectedLogs = await log.listLogs();
    await undoImport(
      log,
      await log.importLines(['2026-01-11,,200 g', '2026-01-12,,200 g', '2026-01-13,,200 g']),
    );
    expect(await log.listLogs()).toEqual(expectedLogs);
  });

  it('removes a bird that the import created', async () => {
    const log = await setUpLog();
    await undoImport(log, await log.importLines(['2026-01-13,,200 g'], NEW_BIRD));
    expect(await listBirds(log.database)).toEqual([buildBird()]);
  });

  it('keeps a created bird that has since gained an entry', async () => {
    const log = await setUpLog();
    const result = await log.importLines(['2026-01-13,,200 g'], NEW_BIRD);
    await insertRecords(log.database, { healthNotes: [buildHealthNote({ birdId: NEW_BIRD.id })] });
    await undoImport(log, result);
    expect(await listBirds(log.database)).toContainEqual(NEW_BIRD);
  });
});

describe('groupRowsByName', () => {
  async function groupNames(names: string[]) {
    const { rows } = await readSpreadsheet(
      createCsvFile('Date,Bird,Weight (g)', ...names.map((name) => `2026-01-13,${name},200`)),
    );
    return groupRowsByName(rows).map(({ name }) => name);
  }

  it('joins spellings that differ in case, encoding or a final full stop', async () => {
    expect(await groupNames(['Zoë', 'ZOË', 'Zoe\u0308', 'Zoë.', 'Zoe', ''])).toEqual(['Zoë', 'Zoe', null]);
  });

  it('refuses more than 200 names', async () => {
    await expect(groupNames(Array.from({ length: 201 }, (_, index) => `Bird ${index}`))).rejects.toThrow(
      'exceeds 200',
    );
  });
});
