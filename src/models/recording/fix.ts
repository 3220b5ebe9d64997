import type { Coordinate } from '../geometry';

export interface LocationFix extends Coordinate {
  /** Passed through from the device: may be null or negative. */
  accuracyM: number | null;
  timestamp: number;
}

export interface UsableFix extends LocationFix {
  accuracyM: number;
}

export interface KeptFix extends UsableFix {
  startsSegment: boolean;
}

const MAX_ACCURACY_M = 50;

/** Android reports an unknown accuracy as 0, and iOS as a negative number. */
export function isUsableFix(fix: LocationFix): fix is UsableFix {
  const hasAccuracy = fix.accuracyM !== null && fix.accuracyM > 0 && fix.accuracyM <= MAX_ACCURACY_M;
  return hasAccuracy && Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180;
}
