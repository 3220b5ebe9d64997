import { listBirds } from '../database/birdRepository';
import type { SqlExecutor } from '../database/connection';
import { listWeightLogsSince } from '../database/weightLogRepository';
import type { Bird } from '../models/bird';
import { RECENT_WEIGH_IN_MS, type WeightLog } from '../models/weightLog';

export interface FeedTarget {
  bird: Bird;
  weighIn: WeightLog;
}

/** Returns each current bird with its last weigh-in, unless that was too long before `openedAt` to add a feed to. */
export async function loadFeedTargets(executor: SqlExecutor, openedAt: number): Promise<FeedTarget[]> {
  const birds = await listBirds(executor);
  const weighIns = await listWeightLogsSince(executor, openedAt - RECENT_WEIGH_IN_MS);
  return birds.flatMap((bird) => {
    const weighIn = weighIns.find(({ birdId }) => birdId === bird.id);
    return weighIn && bird.archivedAt === null ? { bird, weighIn } : [];
  });
}
