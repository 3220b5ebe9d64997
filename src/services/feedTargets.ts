import { listBirds } from '../database/birdRepository';
import type { SqlExecutor } from '../database/connection';
import { listLatestWeightLogs } from '../database/weightLogRepository';
import type { Bird } from '../models/bird';
import { RECENT_WEIGH_IN_MS, type WeightLog } from '../models/weightLog';

export interface FeedTarget {
  bird: Bird;
  weighIn: WeightLog;
}

/** Returns each current bird whose last weigh-in is recent enough to add a feed to. */
export async function loadFeedTargets(executor: SqlExecutor, now: number): Promise<FeedTarget[]> {
  const targets: FeedTarget[] = [];
  for (const bird of await listBirds(executor)) {
    if (bird.archivedAt !== null) continue;
    const [weighIn] = await listLatestWeightLogs(executor, bird.id, 1, now);
    if (weighIn && now - weighIn.loggedAt <= RECENT_WEIGH_IN_MS) targets.push({ bird, weighIn });
  }
  return targets;
}
