import { applyOffset } from '../src/models/geometry';
import type { LocationFix } from '../src/models/recording/fix';

export const ROUTE_ORIGIN = { lat: 51, lon: -1 };

/** Builds a fix at an offset from ROUTE_ORIGIN. */
export function buildFix({ eastM = 0, northM = 0, timestamp = Date.now(), accuracyM = 5 }): LocationFix {
  return { ...applyOffset(ROUTE_ORIGIN, { eastM, northM }), accuracyM, timestamp };
}
