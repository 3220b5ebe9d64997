import { openTestDatabase } from '../../../test/database';
import { BIRD_ID, buildBird, insertRecords } from '../../../test/records';
import { buildPreviousDays, buildWeighIn } from '../../../test/weighIns';
import { type ChartRange, getWeightExtent } from '../../models/weightHistory';
import type { WeightLog } from '../../models/weightLog';
import { loadWeightHistory } from '../weightHistory';

const TEN_YEARS = buildPreviousDays(3650, 950, null).map((log, index) => ({
  ...log,
  weightG: 950 + 20 * Math.sin(index),
}));

async function loadHistory(weightLogs: WeightLog[], range: ChartRange) {
  const database = await openTestDatabase();
  await insertRecords(database, { birds: [buildBird(), buildBird({ id: 'other-bird' })], weightLogs });
  return loadWeightHistory(database, BIRD_ID, range);
}

it.each([
  ['last30', 30],
  ['threeMonths', 93],
  ['oneYear', 366],
  ['all', 3650],
] as const)('covers %s with %d daily weights', async (range, expectedCount) => {
  expect((await loadHistory(TEN_YEARS, range)).weightCount).toBe(expectedCount);
});

it.each(['last30', 'all'] as const)("excludes another bird's weights from %s", async (range) => {
  const weightLogs = [{ ...buildWeighIn(0, 950), birdId: 'other-bird' }];
  expect(await loadHistory(weightLogs, range)).toEqual({ points: [], weightCount: 0 });
});

it.each(['last30', 'all'] as const)('orders %s by time, not by insertion', async (range) => {
  const { points } = await loadHistory([buildWeighIn(0, 950), buildWeighIn(-24, 940)], range);
  expect(points.map(({ weightG }) => weightG)).toEqual([940, 950]);
});

it('returns a single weight once', async () => {
  expect((await loadHistory([buildWeighIn(0, 950)], 'all')).points).toHaveLength(1);
});

it('returns at most 122 points for ten years', async () => {
  expect((await loadHistory(TEN_YEARS, 'all')).points.length).toBeLessThanOrEqual(122);
});

it('keeps the lowest and the highest weight when they are an hour apart', async () => {
  const { points } = await loadHistory(
    [...TEN_YEARS, buildWeighIn(-999, 800), buildWeighIn(-998, 1200)],
    'all',
  );
  expect(getWeightExtent(points)).toEqual({ lowestG: 800, highestG: 1200 });
});

it('ends with the later saved of two weights at the same time', async () => {
  const { points } = await loadHistory([...TEN_YEARS, buildWeighIn(0, 1200), buildWeighIn(0, 951)], 'all');
  expect(points.at(-1)?.weightG).toBe(951);
});
