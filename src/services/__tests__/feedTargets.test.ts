import { openTestDatabase } from '../../../test/database';
import { buildBird, buildWeightLog, insertRecords, type TestRecords } from '../../../test/records';
import { loadFeedTargets } from '../feedTargets';

const earlierLog = buildWeightLog();
const OPENED_AT = earlierLog.loggedAt + 60_000;

async function loadTargets(records: TestRecords) {
  const database = await openTestDatabase();
  await insertRecords(database, records);
  return loadFeedTargets(database, OPENED_AT);
}

it('returns a weigh-in that was saved after openedAt', async () => {
  const laterLog = buildWeightLog({ loggedAt: OPENED_AT + 60_000 });
  const targets = await loadTargets({ birds: [buildBird()], weightLogs: [laterLog, earlierLog] });
  expect(targets).toMatchObject([{ weighIn: laterLog }]);
});

it('omits an archived bird', async () => {
  const bird = buildBird({ archiveReason: 'Retired', archivedAt: OPENED_AT });
  expect(await loadTargets({ birds: [bird], weightLogs: [earlierLog] })).toEqual([]);
});
