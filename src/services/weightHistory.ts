import { subMonths } from 'date-fns/subMonths';

import type { SqlExecutor } from '../database/connection';
import { getDownsampledWeights, listLatestWeightPoints } from '../database/weightHistoryQueries';
import type { ChartRange, WeightHistory } from '../models/weightHistory';

const MONTH_COUNTS = { threeMonths: 3, oneYear: 12 };

/** A range ends at the bird's last weigh-in, so it is empty only for a bird that was never weighed. */
export async function loadWeightHistory(
  executor: SqlExecutor,
  birdId: string,
  range: ChartRange,
): Promise<WeightHistory> {
  const points = await listLatestWeightPoints(executor, birdId, range === 'last30' ? 30 : 1);
  const lastAt = points.at(-1)?.loggedAt;
  if (range === 'last30' || lastAt === undefined) return { points, weightCount: points.length };

  const since = range === 'all' ? Number.MIN_SAFE_INTEGER : subMonths(lastAt, MONTH_COUNTS[range]).getTime();
  return getDownsampledWeights(executor, birdId, since, lastAt);
}
