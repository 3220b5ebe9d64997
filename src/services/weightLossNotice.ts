import { subDays } from 'date-fns/subDays';
import { z } from 'zod';

import type { SqlExecutor } from '../database/connection';
import { groupWeighInsSince } from '../database/forecastQueries';
import { getLocalState, type LocalStateKey, saveLocalState } from '../database/localStateRepository';
import { findWeightLoss, isWeightLossDismissed, type WeightLoss } from '../models/forecast/weightLoss';
import { timestampSchema } from '../models/recordFields';
import type { WeightPoint } from '../models/weightHistory';

/** A notice lapses once the weights that it compares are older than this. */
const LOOKBACK_DAYS = 7;

const dismissedWeightSchema = z.object({ loggedAt: timestampSchema, weightG: z.number() });

function getDismissalKey(birdId: string): LocalStateKey<WeightPoint> {
  return { name: `weightLossDismissal:${birdId}`, schema: dismissedWeightSchema };
}

/**
 * Returns the undismissed weight losses by bird id. Makes one database call, and one more for each bird that
 * has lost weight. `today` is local midnight.
 */
export async function loadWeightLossNotices(
  executor: SqlExecutor,
  today: number,
): Promise<Map<string, WeightLoss>> {
  const since = subDays(today, LOOKBACK_DAYS).getTime();
  const notices = new Map<string, WeightLoss>();
  for (const [birdId, weighIns] of await groupWeighInsSince(executor, since)) {
    const weightLoss = findWeightLoss(weighIns);
    if (weightLoss === null) continue;
    const dismissedWeight = await getLocalState(executor, getDismissalKey(birdId));
    if (!dismissedWeight || !isWeightLossDismissed(weightLoss, dismissedWeight))
      notices.set(birdId, weightLoss);
  }
  return notices;
}

export function dismissWeightLossNotice(
  executor: SqlExecutor,
  birdId: string,
  weightLoss: WeightLoss,
): Promise<void> {
  return saveLocalState(executor, getDismissalKey(birdId), weightLoss.latest);
}
