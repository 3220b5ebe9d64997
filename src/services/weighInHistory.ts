import { FOOD_SUGGESTIONS } from '../data/foods';
import type { SqlExecutor } from '../database/connection';
import { listLatestWeightLogs } from '../database/weightLogRepository';
import type { WeightLog } from '../models/weightLog';
import { mergeSuggestions } from '../utils/text';

const HISTORY_LOG_COUNT = 30;

export type WeighInKey = Pick<WeightLog, 'id' | 'birdId' | 'loggedAt'>;

export interface Feed {
  feedG: number;
  foodType: string | null;
}

export interface WeighInHistory {
  previousLog: WeightLog | null;
  lastFeed: Feed | null;
  /** The bird's recent foods first. */
  foodSuggestions: string[];
}

/** Reads what came before a weigh-in, which may not be saved yet. */
export async function loadWeighInHistory(
  executor: SqlExecutor,
  { id, birdId, loggedAt }: WeighInKey,
): Promise<WeighInHistory> {
  const latestLogs = await listLatestWeightLogs(executor, birdId, HISTORY_LOG_COUNT, loggedAt);
  const earlierLogs = latestLogs.filter((weightLog) => weightLog.id !== id);
  const feeds = earlierLogs.flatMap(({ feedG, foodType }) => (feedG ? [{ feedG, foodType }] : []));
  return {
    previousLog: earlierLogs[0] ?? null,
    lastFeed: feeds[0] ?? null,
    foodSuggestions: mergeSuggestions(
      earlierLogs.flatMap(({ foodType }) => foodType ?? []),
      FOOD_SUGGESTIONS,
    ),
  };
}
