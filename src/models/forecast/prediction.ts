import { millisecondsInHour } from 'date-fns/constants';

import type { Band } from '../band';

import { getHoursBetween, hasKillBetween, type WeighIn, type WeighInHistory } from './history';
import { estimateLossRate, LOSS_WINDOW_DAYS } from './lossRate';

/** No prediction reaches further than this after a weigh-in. */
export const HORIZON_HOURS = 36;
const MIN_BACKTEST_COUNT = 3;

export function getHorizonEnd(weighIn: WeighIn): number {
  return weighIn.loggedAt + HORIZON_HOURS * millisecondsInHour;
}

/** Assumes that the bird eats nothing but the logged feed. */
export function predictWeightG(weighIn: WeighIn, lossGPerHour: number, at: number): number {
  return weighIn.weightG + (weighIn.feedG ?? 0) - lossGPerHour * getHoursBetween(weighIn.loggedAt, at);
}

/** The period in which the predicted weight is in the band. Either time may be outside the horizon. */
export interface BandPeriod {
  entersAt: number;
  leavesAt: number;
}

export function predictBandPeriod(weighIn: WeighIn, lossGPerHour: number, band: Band): BandPeriod {
  const fedWeightG = predictWeightG(weighIn, lossGPerHour, weighIn.loggedAt);
  const getTimeAtWeight = (weightG: number) =>
    weighIn.loggedAt + Math.round(((fedWeightG - weightG) / lossGPerHour) * millisecondsInHour);
  return { entersAt: getTimeAtWeight(band.maxG), leavesAt: getTimeAtWeight(band.minG) };
}

/**
 * Predicts the weigh-in at `index` from the earlier ones. Returns null where the app would have had no
 * prediction: too little history, beyond the horizon, or after a blank feed or a kill.
 */
export function backtestWeighIn({ weighIns, kills }: WeighInHistory, index: number): number | null {
  const [previous, at] = [weighIns[index - 1], weighIns[index]?.loggedAt];
  if (previous === undefined || at === undefined) return null;
  if (at > getHorizonEnd(previous) || previous.feedG === null) return null;
  if (hasKillBetween(kills, previous.loggedAt, at)) return null;
  const { gPerHour } = estimateLossRate({ weighIns: weighIns.slice(0, index), kills }, at);
  return gPerHour === null ? null : predictWeightG(previous, gPerHour, at);
}

export interface UsualError {
  /** The mean absolute error. */
  errorG: number;
  predictionCount: number;
}

/** Back-tests the weigh-ins of the LOSS_WINDOW_DAYS before `now`. Returns null for too few predictions. */
export function measureUsualError(history: WeighInHistory, now: number): UsualError | null {
  const errorsG = history.weighIns.flatMap(({ loggedAt, weightG }, index) => {
    if (getHoursBetween(loggedAt, now) > LOSS_WINDOW_DAYS * 24) return [];
    const predictedG = backtestWeighIn(history, index);
    return predictedG === null ? [] : [Math.abs(predictedG - weightG)];
  });
  if (errorsG.length < MIN_BACKTEST_COUNT) return null;
  return {
    errorG: errorsG.reduce((sum, errorG) => sum + errorG) / errorsG.length,
    predictionCount: errorsG.length,
  };
}
