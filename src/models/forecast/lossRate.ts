import {
  DIGESTION_HOURS,
  getHoursBetween,
  hasKillBetween,
  type Kill,
  type WeighIn,
  type WeighInHistory,
} from './history';

export const LOSS_WINDOW_DAYS = 14;
export const MIN_INTERVAL_COUNT = 3;
export const MIN_INTERVAL_HOURS = DIGESTION_HOURS;
export const MAX_INTERVAL_HOURS = 36;
const MAX_INTERVAL_COUNT = 7;
/** A smaller loss is the rounding error of a unit conversion. */
const MIN_LOSS_G = 0.01;

/** The time between two consecutive weigh-ins. */
export interface LossInterval {
  endedAt: number;
  lossG: number;
  hours: number;
  lossGPerHour: number;
}

export interface LossRate {
  /** The intervals that the rate is taken from, oldest first. */
  intervals: LossInterval[];
  /** Their median. Null with fewer than MIN_INTERVAL_COUNT intervals. */
  gPerHour: number | null;
}

/** Returns null when the interval says nothing reliable about the loss rate. */
function buildInterval(start: WeighIn, end: WeighIn, kills: readonly Kill[]): LossInterval | null {
  const hours = getHoursBetween(start.loggedAt, end.loggedAt);
  if (hours < MIN_INTERVAL_HOURS || hours > MAX_INTERVAL_HOURS) return null;
  if (start.feedG === null || hasKillBetween(kills, start.loggedAt, end.loggedAt)) return null;
  const lossG = start.weightG + start.feedG - end.weightG;
  if (lossG < MIN_LOSS_G) return null;
  return { endedAt: end.loggedAt, lossG, hours, lossGPerHour: lossG / hours };
}

/** `values` is not empty. */
function getMedian(values: readonly number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  const middleValues = sorted.slice(Math.floor((sorted.length - 1) / 2), Math.floor(sorted.length / 2) + 1);
  return middleValues.reduce((sum, value) => sum + value) / middleValues.length;
}

/** Uses the last MAX_INTERVAL_COUNT usable intervals of the LOSS_WINDOW_DAYS before `now`. */
export function estimateLossRate({ weighIns, kills }: WeighInHistory, now: number): LossRate {
  const recentWeighIns = weighIns.filter(
    ({ loggedAt }) => getHoursBetween(loggedAt, now) <= LOSS_WINDOW_DAYS * 24,
  );
  const intervals = recentWeighIns
    .map((end, index) => {
      const start = recentWeighIns[index - 1];
      return start ? buildInterval(start, end, kills) : null;
    })
    .filter((interval) => interval !== null)
    .slice(-MAX_INTERVAL_COUNT);
  const rates = intervals.map(({ lossGPerHour }) => lossGPerHour);
  return { intervals, gPerHour: rates.length < MIN_INTERVAL_COUNT ? null : getMedian(rates) };
}
