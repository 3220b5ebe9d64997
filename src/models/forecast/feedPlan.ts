import type { Band } from '../band';
import type { HealthNote } from '../healthNote';
import { roundToDecimals } from '../units';
import type { WeightPoint } from '../weightHistory';

import { getEmptyCropWeights, getHoursBetween, type WeighIn } from './history';

export const MAX_DAILY_DROP_PERCENT = 2;
export const MAX_WEEKLY_DROP_PERCENT = 5;
const MAX_UNWELL_RATING = 2;
const ACTIVE_MOLT_STAGES: readonly HealthNote['moltStage'][] = ['Starting', 'Mid', 'Late'];
/** The plan always replaces at least this fraction of the expected loss, so it never suggests fasting. */
const MIN_RATION_FRACTION = 0.5;

/** A safety rule that can raise the target above the middle of the band. */
export type PlanLimit = 'unwell' | 'molt' | 'dailyDrop' | 'weeklyDrop' | 'minRation';

export interface FeedPlanInput {
  /** Oldest first, and not empty. The plan is for the last one. */
  weighIns: readonly WeighIn[];
  band: Band;
  lossGPerHour: number;
  targetAt: number;
  largestFeedG: number;
  /** 0 when it is not known. */
  usualErrorG: number;
  latestHealthNote: Pick<HealthNote, 'moltStage' | 'wellness'> | null;
}

export interface FeedPlan {
  /**
   * Only `feed` offers `remainingG`. `withinError`: it is no more than the usual error, and safe to omit.
   * `fullRation`: the whole feed would exceed `largestFeedG`.
   */
  advice: 'feed' | 'fedEnough' | 'withinError' | 'fullRation';
  targetAt: number;
  targetG: number;
  /** The rule that set `targetG`, or null for the middle of the band. */
  limit: PlanLimit | null;
  /** From the weigh-in to `targetAt`. */
  expectedLossG: number;
  /** After the logged feed. Rounded up, so that rounding cannot break a limit. */
  remainingG: number;
  largestFeedG: number;
}

/**
 * Returns the lowest weight at `targetAt` that is within `maxDropPercent` per `periodHours` of every one of
 * `weights`. For a weight older than one period, the allowance grows in proportion.
 */
function getDropFloorG(
  weights: readonly WeightPoint[],
  targetAt: number,
  maxDropPercent: number,
  periodHours: number,
): number {
  return weights.reduce((floorG, { loggedAt, weightG }) => {
    const periodCount = Math.max(1, getHoursBetween(loggedAt, targetAt) / periodHours);
    return Math.max(floorG, weightG * (1 - (periodCount * maxDropPercent) / 100));
  }, 0);
}

/** Returns the lowest target that each rule allows. No rule asks for more than `currentG`. */
function listTargetFloors(
  { targetAt, latestHealthNote }: FeedPlanInput,
  weights: readonly WeightPoint[],
  currentG: number,
  expectedLossG: number,
): { limit: PlanLimit; targetG: number }[] {
  const isUnwell = latestHealthNote !== null && latestHealthNote.wellness <= MAX_UNWELL_RATING;
  const isMolting = latestHealthNote !== null && ACTIVE_MOLT_STAGES.includes(latestHealthNote.moltStage);
  const dailyFloorG = Math.max(
    currentG * (1 - MAX_DAILY_DROP_PERCENT / 100),
    getDropFloorG(weights, targetAt, MAX_DAILY_DROP_PERCENT, 24),
  );
  const weeklyFloorG = getDropFloorG(weights, targetAt, MAX_WEEKLY_DROP_PERCENT, 7 * 24);
  return [
    { limit: 'unwell', targetG: isUnwell ? currentG : 0 },
    { limit: 'molt', targetG: isMolting ? currentG : 0 },
    { limit: 'weeklyDrop', targetG: Math.min(currentG, weeklyFloorG) },
    { limit: 'dailyDrop', targetG: Math.min(currentG, dailyFloorG) },
    { limit: 'minRation', targetG: currentG - expectedLossG * (1 - MIN_RATION_FRACTION) },
  ];
}

/** Aims for the middle of the band, or the highest floor that a safety rule sets above it. */
export function planFeed(input: FeedPlanInput): FeedPlan {
  const { weighIns, band, lossGPerHour, targetAt, largestFeedG, usualErrorG } = input;
  const weights = getEmptyCropWeights(weighIns);
  const [weighIn, current] = [weighIns.at(-1), weights.at(-1)];
  if (!weighIn || !current) throw new RangeError('weighIns must not be empty');

  const expectedLossG = lossGPerHour * getHoursBetween(weighIn.loggedAt, targetAt);
  const highestFloor = listTargetFloors(input, weights, current.weightG, expectedLossG).reduce(
    (highest, floor) => (floor.targetG > highest.targetG ? floor : highest),
  );
  const midBandG = (band.minG + band.maxG) / 2;
  const { targetG, limit } =
    highestFloor.targetG > midBandG ? highestFloor : { targetG: midBandG, limit: null };

  const totalFeedG = roundToDecimals(targetG - weighIn.weightG + expectedLossG, 6);
  const remainingG = Math.max(0, Math.ceil(totalFeedG - (weighIn.feedG ?? 0)));
  const plan = { targetAt, targetG, limit, expectedLossG, remainingG, largestFeedG };
  if (remainingG === 0) return { ...plan, advice: 'fedEnough' };

  const lowestSafeG = Math.max(highestFloor.targetG, band.minG + usualErrorG);
  if (weighIn.feedG && remainingG <= usualErrorG && targetG - remainingG >= lowestSafeG) {
    return { ...plan, advice: 'withinError' };
  }
  return { ...plan, advice: totalFeedG > largestFeedG ? 'fullRation' : 'feed' };
}
