import type { WeightLog } from './weightLog';

export type WeightPoint = Pick<WeightLog, 'loggedAt' | 'weightG'>;

export type ChartRange = 'last30' | 'threeMonths' | 'oneYear' | 'all';

export interface WeightHistory {
  /** Oldest first. Holds the first, last, lowest and highest weights of the range. */
  points: WeightPoint[];
  /** The number of weight logs in the range, before downsampling. */
  weightCount: number;
}

/** `points` is not empty. */
export function getWeightExtent(points: readonly Pick<WeightPoint, 'weightG'>[]) {
  return {
    lowestG: points.reduce((lowestG, { weightG }) => Math.min(lowestG, weightG), Infinity),
    highestG: points.reduce((highestG, { weightG }) => Math.max(highestG, weightG), -Infinity),
  };
}
