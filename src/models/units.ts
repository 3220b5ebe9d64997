import type { DistanceUnit, WeightUnit } from './settings';

export const GRAMS_PER_OUNCE = 28.3495;
export const OUNCES_PER_POUND = 16;
export const METRES_PER_MILE = 1609.344;

export const GRAMS_PER_UNIT = { g: 1, oz: GRAMS_PER_OUNCE } as const;
export const METRES_PER_UNIT: Record<DistanceUnit, number> = { km: 1000, mi: METRES_PER_MILE };

/** A weight unit that is one number, unlike lb + oz. */
type ScalarWeightUnit = keyof typeof GRAMS_PER_UNIT;

/** Returns the unit of feeds, differences and chart axes. */
export function getScalarWeightUnit(weightUnit: WeightUnit): ScalarWeightUnit {
  return weightUnit === 'g' ? 'g' : 'oz';
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

/** Rounds to 0.01 oz first, so that `ounces` is never displayed as 16.00. */
export function splitPoundsAndOunces(weightG: number): { pounds: number; ounces: number } {
  const totalOunces = roundToDecimals(weightG / GRAMS_PER_OUNCE, 2);
  const pounds = Math.floor(totalOunces / OUNCES_PER_POUND);
  return { pounds, ounces: roundToDecimals(totalOunces - pounds * OUNCES_PER_POUND, 2) };
}
