import { roundToDecimals } from '../units';
import type { WeightPoint } from '../weightHistory';

import { getEmptyCropWeights, getHoursBetween, type WeighIn } from './history';

const MIN_NOTICE_PERCENT = 5;
/** Three days, with an allowance for weigh-ins at different times of day. */
const WEIGHT_LOSS_WINDOW_HOURS = 3 * 24 + 6;

export interface WeightLoss {
  peak: WeightPoint;
  latest: WeightPoint;
  percent: number;
}

/** Compares the last of `weighIns` with the highest weight of the three days before it. */
export function findWeightLoss(weighIns: readonly WeighIn[]): WeightLoss | null {
  const weights = getEmptyCropWeights(weighIns);
  const latest = weights.at(-1);
  if (latest === undefined) return null;
  const peak = weights
    .filter(({ loggedAt }) => getHoursBetween(loggedAt, latest.loggedAt) <= WEIGHT_LOSS_WINDOW_HOURS)
    .reduce((highest, weight) => (weight.weightG >= highest.weightG ? weight : highest));
  const percent = roundToDecimals((100 * (peak.weightG - latest.weightG)) / peak.weightG, 6);
  return percent >= MIN_NOTICE_PERCENT ? { peak, latest, percent } : null;
}

/** `dismissedWeight` is the `latest` of a dismissed notice. A lower weight or a new peak shows it again. */
export function isWeightLossDismissed({ peak, latest }: WeightLoss, dismissedWeight: WeightPoint): boolean {
  return peak.loggedAt <= dismissedWeight.loggedAt && latest.weightG >= dismissedWeight.weightG;
}
