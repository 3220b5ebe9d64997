import { millisecondsInHour } from 'date-fns/constants';

import type { WeightLog } from '../src/models/weightLog';

import { buildWeightLog } from './records';

/** The default time of `buildWeightLog()`: 12:00 on the day of TEST_NOW. */
export const WEIGH_IN_AT = buildWeightLog().loggedAt;

/** Returns the time `hourOffset` hours after WEIGH_IN_AT. */
export function getTimeAtHour(hourOffset: number): number {
  return WEIGH_IN_AT + Math.round(hourOffset * millisecondsInHour);
}

export function buildWeighIn(hourOffset: number, weightG: number, feedG: number | null = null): WeightLog {
  return buildWeightLog({ loggedAt: getTimeAtHour(hourOffset), weightG, feedG });
}

/** Returns one log a day, oldest first, ending 24 hours before WEIGH_IN_AT. */
export function buildPreviousDays(dayCount: number, weightG: number, feedG: number | null): WeightLog[] {
  return Array.from({ length: dayCount }, (_, index) =>
    buildWeighIn(24 * (index - dayCount), weightG, feedG),
  );
}
