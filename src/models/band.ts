import type { WeightTargets } from './bird';

export type BandStatus = 'under' | 'in' | 'over';

export interface Band {
  minG: number;
  maxG: number;
}

export interface BandDeviation {
  status: BandStatus;
  /** Distance to the nearest bound; 0 inside the band. */
  deviationG: number;
}

/** Returns null unless both targets are set. */
export function getBand({ targetMinG, targetMaxG }: WeightTargets): Band | null {
  return targetMinG === null || targetMaxG === null ? null : { minG: targetMinG, maxG: targetMaxG };
}

/** Absorbs the rounding of a unit conversion, such as an export in ounces. No scale resolves this little. */
const TOLERANCE_G = 0.0001;

/** Both bounds are inclusive. */
export function getBandDeviation(weightG: number, { minG, maxG }: Band): BandDeviation {
  if (weightG < minG - TOLERANCE_G) return { status: 'under', deviationG: minG - weightG };
  if (weightG > maxG + TOLERANCE_G) return { status: 'over', deviationG: weightG - maxG };
  return { status: 'in', deviationG: 0 };
}
