import { millisecondsInHour } from 'date-fns/constants';

import type { Flight } from '../flight';
import type { WeightPoint } from '../weightHistory';
import type { WeightLog } from '../weightLog';

export type WeighIn = Pick<WeightLog, 'loggedAt' | 'weightG' | 'feedG'>;

/** A successful flight, after which the bird may have eaten an unknown amount. */
export type Kill = Pick<Flight, 'startedAt' | 'endedAt'>;

export interface WeighInHistory {
  /** Oldest first. */
  weighIns: readonly WeighIn[];
  kills: readonly Kill[];
}

/** For this long after a feed, the bird's weight includes undigested food. */
export const DIGESTION_HOURS = 6;

export function getHoursBetween(from: number, to: number): number {
  return (to - from) / millisecondsInHour;
}

export function hasKillBetween(kills: readonly Kill[], from: number, to: number): boolean {
  return kills.some(({ startedAt, endedAt }) => endedAt > from && startedAt < to);
}

/**
 * Discounts the feed from each weight taken on a full crop, so that digestion does not count as weight loss.
 * The discount is the gain since the first undigested feed, up to the sum of those feeds.
 */
export function getEmptyCropWeights(weighIns: readonly WeighIn[]): WeightPoint[] {
  return weighIns.map(({ loggedAt, weightG }, index) => {
    const fedWeighIns = weighIns
      .slice(0, index)
      .filter((earlier) => earlier.feedG && getHoursBetween(earlier.loggedAt, loggedAt) < DIGESTION_HOURS);
    const [firstFed] = fedWeighIns;
    if (firstFed === undefined) return { loggedAt, weightG };
    const totalFeedG = fedWeighIns.reduce((sum, { feedG }) => sum + (feedG ?? 0), 0);
    const gainG = Math.max(0, weightG - firstFed.weightG);
    return { loggedAt, weightG: weightG - Math.min(gainG, totalFeedG) };
  });
}
