import { subDays } from 'date-fns/subDays';
import { z } from 'zod';

import type { SqlExecutor } from '../database/connection';
import { listBirdWeighInsSince } from '../database/forecastQueries';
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

/** Makes one database call, and a second only for a bird that has lost weight. `today` is local midnight. */
export async function loadWeightLossNotice(
  executor: SqlExecutor,
  birdId: string,
  today: number,
): Promise<WeightLoss | null> {
  const since = subDays(today, LOOKBACK_DAYS).getTime();
  const weightLoss = findWeightLoss(await listBirdWeighInsSince(executor, birdId, since));
  if (weightLoss === null) return null;
  const dismissedWeight = await getLocalState(executor, getDismissalKey(birdId));
  return dismissedWeight && isWeightLossDismissed(weightLoss, dismissedWeight) ? null : weightLoss;
}

export function dismissWeightLossNotice(
  executor: SqlExecutor,
  birdId: string,
  weightLoss: WeightLoss,
): Promise<void> {
  return saveLocalState(executor, getDismissalKey(birdId), weightLoss.latest);
}
