import { applyOffset } from '../src/models/geometry';
import type { LocationFix } from '../src/models/recording/fix';

import { createRandom } from './random';

interface WalkOptions {
  seed: number;
  accuracyM: number;
  /** The mean distance between sharp turns, which are up to 150°. */
  turnIntervalM: number;
}

const ORIGIN = { lat: 51.05, lon: -1.31 };
/** The standard deviation of the drift on each axis, as a fraction of the reported accuracy. */
const DRIFT_FRACTION = 0.6;
/** The correlation of the drift from one second to the next. */
const DRIFT_CORRELATION = 0.98;
const WANDER_RAD_PER_SEC = 0.04;
const MAX_TURN_RAD = (150 * Math.PI) / 180;

/** Simulates a falconer who wanders and turns, seen through a GPS receiver with correlated drift. */
export function createSimulatedWalk({ seed, accuracyM, turnIntervalM }: WalkOptions) {
  const { getUniform, getGaussian } = createRandom(seed);
  const getDriftM = () => DRIFT_FRACTION * accuracyM * getGaussian();
  const updateDriftM = (driftM: number) =>
    DRIFT_CORRELATION * driftM + Math.sqrt(1 - DRIFT_CORRELATION ** 2) * getDriftM();
  const getLegLengthM = () => turnIntervalM * (0.5 + getUniform());

  const position = { eastM: 0, northM: 0 };
  let drift = { eastM: getDriftM(), northM: getDriftM() };
  let headingRad = 2 * Math.PI * getUniform();
  let distanceM = 0;
  let nextTurnAtM = getLegLengthM();

  function move(stepM: number): void {
    headingRad += WANDER_RAD_PER_SEC * getGaussian();
    if (distanceM >= nextTurnAtM) {
      headingRad += MAX_TURN_RAD * (2 * getUniform() - 1);
      nextTurnAtM += getLegLengthM();
    }
    position.eastM += stepM * Math.sin(headingRad);
    position.northM += stepM * Math.cos(headingRad);
    distanceM += stepM;
  }

  return {
    getTrueDistanceM: () => distanceM,
    getTruePosition: () => applyOffset(ORIGIN, position),
    /** Advances one second at `speedMps`. `errorFactor` scales the drift and the reported accuracy. */
    getNextFix(speedMps: number, timestamp: number, errorFactor = 1): LocationFix {
      if (speedMps > 0) move(speedMps);
      drift = { eastM: updateDriftM(drift.eastM), northM: updateDriftM(drift.northM) };
      const offset = {
        eastM: position.eastM + errorFactor * drift.eastM,
        northM: position.northM + errorFactor * drift.northM,
      };
      return { ...applyOffset(ORIGIN, offset), accuracyM: errorFactor * accuracyM, timestamp };
    },
  };
}
