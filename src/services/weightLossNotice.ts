import { subDays } from 'date-fns/subDays';
import { z } from 'zod';

import type { SqlExecutor } from '../database/connection';
import { getLocalState, type LocalStateKey, saveLocalState } from '../database/localStateRepository';
import { listWeightLogsSince } from '../database/weightLogRepository';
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
  const weighIns = (await listWeightLogsSince(executor, since)).reverse();
  for (const birdId of new Set(weighIns.map((weighIn) => weighIn.birdId))) {
    const weightLoss = findWeightLoss(weighIns.filter((weighIn) => weighIn.birdId === birdId));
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
