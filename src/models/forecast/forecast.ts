import { addDays } from 'date-fns/addDays';

import type { Band } from '../band';
import { RECENT_WEIGH_IN_MS, type WeightLog } from '../weightLog';

import { type FeedPlan, type FeedPlanInput, planFeed } from './feedPlan';
import { DIGESTION_HOURS, getHoursBetween, hasKillBetween, type Kill, type WeighIn } from './history';
import { estimateLossRate, type LossInterval } from './lossRate';
import {
  type BandPeriod,
  getHorizonEnd,
  measureUsualError,
  predictBandPeriod,
  predictWeightG,
  type UsualError,
} from './prediction';

export type IdentifiedWeighIn = WeighIn & Pick<WeightLog, 'id'>;

/** The time that the user chose for the forecast. It lapses with the next weigh-in. */
export interface ChosenTime {
  weighInId: string;
  at: number;
}

export interface ForecastRecords extends Pick<FeedPlanInput, 'largestFeedG' | 'latestHealthNote'> {
  /** Oldest first. */
  weighIns: readonly IdentifiedWeighIn[];
  kills: readonly Kill[];
  chosenTime: ChosenTime | null;
}

export interface Prediction {
  at: number;
  weightG: number;
  /** Null without a band. */
  bandPeriod: BandPeriod | null;
}

/** Why there is no feed plan. The first three rule out a prediction too. */
export type Blocker = 'beyondHorizon' | 'kill' | 'unknownFeed' | 'staleWeighIn' | 'noBand';

interface ForecastBasis {
  weighIn: IdentifiedWeighIn;
  lossGPerHour: number;
  intervals: LossInterval[];
  usualError: UsualError | null;
  prediction: Prediction | null;
}

export type Forecast = ForecastBasis & ({ plan: FeedPlan; blocker: null } | { plan: null; blocker: Blocker });

export type ForecastResult = { forecast: Forecast } | { forecast: null; usableIntervalCount: number };

function findPredictionBlocker(weighIn: WeighIn, kills: readonly Kill[], now: number): Blocker | null {
  if (now > getHorizonEnd(weighIn)) return 'beyondHorizon';
  if (hasKillBetween(kills, weighIn.loggedAt, Infinity)) return 'kill';
  // While the feed can still be added, blank means "not fed yet".
  if (weighIn.feedG === null && isStale(weighIn, now)) return 'unknownFeed';
  return null;
}

function isStale(weighIn: WeighIn, now: number): boolean {
  return now - weighIn.loggedAt > RECENT_WEIGH_IN_MS;
}

/** The default is the weigh-in's time of day on the next day. A chosen time lapses once it has passed. */
function getTargetTimes(weighIn: IdentifiedWeighIn, chosenTime: ChosenTime | null, now: number) {
  const defaultAt = Math.max(now, addDays(weighIn.loggedAt, 1).getTime());
  const isChosen =
    chosenTime?.weighInId === weighIn.id && chosenTime.at >= now && chosenTime.at <= getHorizonEnd(weighIn);
  const predictionAt = isChosen ? chosenTime.at : defaultAt;
  // The loss rate is an average over whole intervals, so it cannot plan for a time when the crop is still full.
  const planAt = getHoursBetween(now, predictionAt) >= DIGESTION_HOURS ? predictionAt : defaultAt;
  return { predictionAt, planAt };
}

/** Forecasts from the last of `records.weighIns`. */
export function buildForecast(records: ForecastRecords, band: Band | null, now: number): ForecastResult {
  const weighIn = records.weighIns.at(-1);
  const { gPerHour: lossGPerHour, intervals } = estimateLossRate(records, now);
  if (!weighIn || lossGPerHour === null) return { forecast: null, usableIntervalCount: intervals.length };

  const basis = { weighIn, lossGPerHour, intervals, usualError: measureUsualError(records, now) };
  const blocker = findPredictionBlocker(weighIn, records.kills, now);
  if (blocker) return { forecast: { ...basis, prediction: null, plan: null, blocker } };

  const { predictionAt, planAt } = getTargetTimes(weighIn, records.chosenTime, now);
  const prediction = {
    at: predictionAt,
    weightG: predictWeightG(weighIn, lossGPerHour, predictionAt),
    bandPeriod: band && predictBandPeriod(weighIn, lossGPerHour, band),
  };
  if (band === null || isStale(weighIn, now)) {
    return { forecast: { ...basis, prediction, plan: null, blocker: band ? 'staleWeighIn' : 'noBand' } };
  }
  const usualErrorG = basis.usualError?.errorG ?? 0;
  const plan = planFeed({ ...records, band, lossGPerHour, usualErrorG, targetAt: planAt });
  return { forecast: { ...basis, prediction, plan, blocker: null } };
}

/** Plans for `weighIn`, which replaces the stored one with its id. Returns null unless it is the latest. */
export function planFeedForWeighIn(
  records: ForecastRecords,
  weighIn: IdentifiedWeighIn,
  band: Band | null,
  now: number,
): FeedPlan | null {
  const otherWeighIns = records.weighIns.filter(({ id }) => id !== weighIn.id);
  if (otherWeighIns.some(({ loggedAt }) => loggedAt > weighIn.loggedAt)) return null;
  return (
    buildForecast({ ...records, weighIns: [...otherWeighIns, weighIn] }, band, now).forecast?.plan ?? null
  );
}
