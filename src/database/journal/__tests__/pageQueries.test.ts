import * as fc from 'fast-check';

import { openTestDatabase } from '../../../../test/database';
import {
  BIRD_ID,
  buildBird,
  buildFlight,
  buildHealthNote,
  buildWeightLog,
  insertRecords,
  type TestRecords,
} from '../../../../test/records';
import { type Entry, ENTRY_KINDS, getEntryTime } from '../../../models/journal/entry';
import { EMPTY_JOURNAL_FILTER, type JournalFilter } from '../../../models/journal/filter';
import type { SqlExecutor } from '../../connection';
import { loadAdjacentPage, loadFirstPage } from '../pageQueries';

async function openDatabaseWith(records: TestRecords) {
  const database = await openTestDatabase();
  await insertRecords(database, { birds: [buildBird()], ...records });
  return database;
}

/** Follows the pages in both directions from the first page before `before`. */
async function listAllEntries(executor: SqlExecutor, before: number | null): Promise<Entry[]> {
  let { entries, olderRequest, newerRequest } = await loadFirstPage(executor, EMPTY_JOURNAL_FILTER, before);
  while (olderRequest !== null) {
    const page = await loadAdjacentPage(executor, EMPTY_JOURNAL_FILTER, olderRequest);
    entries = [...entries, ...page.entries];
    olderRequest = page.olderRequest;
  }
  while (newerRequest !== null) {
    const page = await loadAdjacentPage(executor, EMPTY_JOURNAL_FILTER, newerRequest);
    entries = [...page.entries, ...entries];
    newerRequest = page.newerRequest;
  }
  return entries;
}

async function searchJournal(records: TestRecords, searchText: string): Promise<Entry[]> {
  const database = await openDatabaseWith(records);
  return (await loadFirstPage(database, { ...EMPTY_JOURNAL_FILTER, searchText })).entries;
}

const searchNote = (note: string, searchText: string) =>
  searchJournal({ weightLogs: [buildWeightLog({ note })] }, searchText);

describe('paging', () => {
  it('lists every entry once, newest first, from any starting time, when most times are equal', async () => {
    const times = fc.array(fc.integer({ min: 0, max: 3 }), { maxLength: 120, size: 'max' });
    const startTime = fc.option(fc.integer({ min: 0, max: 4 }));
    await fc.assert(
      fc.asyncProperty(
        times,
        times,
        times,
        startTime,
        async (weightTimes, flightTimes, noteTimes, before) => {
          const weightLogs = weightTimes.map((loggedAt) => buildWeightLog({ loggedAt }));
          const flights = flightTimes.map((startedAt) => buildFlight({ startedAt }));
          const healthNotes = noteTimes.map((notedAt) => buildHealthNote({ notedAt }));
          const entries = await listAllEntries(
            await openDatabaseWith({ weightLogs, flights, healthNotes }),
            before,
          );

          const expectedIds = [...weightLogs, ...flights, ...healthNotes].map(({ id }) => id);
          expect(entries.map(({ record }) => record.id).sort()).toEqual(expectedIds.sort());
          expect(entries.map(getEntryTime)).toEqual(
            [...weightTimes, ...flightTimes, ...noteTimes].sort((a, b) => b - a),
          );
        },
      ),
      { numRuns: 30 },
    );
  });

  it('returns each record with all of its own fields and no others', async () => {
    const flight = buildFlight({ startedAt: 3, success: true, notes: 'Flight' });
    const weightLog = buildWeightLog({ loggedAt: 2, weightG: 199.863975, note: 'Weight' });
    const healthNote = buildHealthNote({ notedAt: 1, notes: 'Health' });
    const database = await openDatabaseWith({
      flights: [flight],
      weightLogs: [weightLog],
      healthNotes: [healthNote],
    });
    expect(await listAllEntries(database, null)).toEqual([
      { kind: 'flight', record: flight },
      { kind: 'weight', record: weightLog },
      { kind: 'health', record: healthNote },
    ]);
  });

  it('omits a flight that is still being recorded', async () => {
    const database = await openDatabaseWith({ flights: [buildFlight({ state: 'Recording' })] });
    expect(await listAllEntries(database, null)).toEqual([]);
  });

  it('offers no newer page when no entry is at or after the starting time', async () => {
    const database = await openDatabaseWith({ weightLogs: [buildWeightLog({ loggedAt: 9 })] });
    expect((await loadFirstPage(database, EMPTY_JOURNAL_FILTER, 10)).newerRequest).toBeNull();
  });

  it.each<Partial<JournalFilter>>([{}, { birdId: BIRD_ID }, ...ENTRY_KINDS.map((kind) => ({ kind }))])(
    'reads index ranges without scanning or sorting for the filter %j',
    async (filter) => {
      const database = await openDatabaseWith({});
      const getAll = jest.spyOn(database, 'getAll');
      await loadFirstPage(database, { ...EMPTY_JOURNAL_FILTER, ...filter });
      const [sql, parameters] = getAll.mock.lastCall ?? [];
      const plan = JSON.stringify(await database.getAll(`EXPLAIN QUERY PLAN ${sql}`, parameters));
      expect(plan).toMatch(/SEARCH \w+ USING INDEX/);
      expect(plan).not.toMatch(/SCAN|TEMP B-TREE/);
    },
  );
});

describe('search', () => {
  it.each<[string, TestRecords]>([
    ['a weight’s note', { weightLogs: [buildWeightLog({ note: 'Saw a hare' })] }],
    ['food', { weightLogs: [buildWeightLog({ foodType: 'Hare leg' })] }],
    ['quarry', { flights: [buildFlight({ quarryType: 'Hare' })] }],
    ['a flight’s notes', { flights: [buildFlight({ notes: 'Missed a hare' })] }],
    ['a health note', { healthNotes: [buildHealthNote({ notes: 'Kicked by a hare' })] }],
  ])('covers %s', async (_field, records) => {
    expect(await searchJournal(records, 'hare')).toHaveLength(1);
  });

  it.each([
    ['Épervier', 'éPERVIER'],
    ['ястреб', 'ЯСТРЕБ'],
    ['ΑΕΤΟΣ', 'αετος'],
    ['Bıldırcın', 'BILDIRCIN'],
    ['Fuß', 'FUß'],
    ["Harris's", 'harris’s'],
    ['Wing, left side', 'left wing'],
    ['100% fit', '100%'],
    ['Keen 🦅 today', '🦅'],
    ['Ring [A^1]*?', '[a^1]*?'],
  ])('finds %j by %j', async (note, searchText) => {
    expect(await searchNote(note, searchText)).toHaveLength(1);
  });

  it.each(['%', '_', '*', '?', '[a-z]', 'k%n', 'k_en', '\\', "' OR '1'='1", 'keen slow'])(
    'does not find "Keen" by %j',
    async (searchText) => {
      expect(await searchNote('Keen', searchText)).toEqual([]);
    },
  );

  it('finds any text by itself', async () => {
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), async (text) => {
        expect(await searchNote(`a${text}z`, text)).toHaveLength(1);
      }),
      { numRuns: 50 },
    );
  });
});
