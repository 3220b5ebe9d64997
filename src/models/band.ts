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

/** Both bounds are inclusive. */
export function getBandDeviation(weightG: number, { minG, maxG }: Band): BandDeviation {
  if (weightG < minG) return { status: 'under', deviationG: minG - weightG };
  if (weightG > maxG) return { status: 'over', deviationG: weightG - maxG };
  return { status: 'in', deviationG: 0 };
}
