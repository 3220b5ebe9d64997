import { createEmptyFlight } from '../src/models/flight';
import { applyOffset, type Coordinate, getDistanceToLineM } from '../src/models/geometry';
import type { LocationFix } from '../src/models/recording/fix';
import { extendRecording, pauseRecording, startRecording } from '../src/models/recording/recording';

import { createRandom } from './random';
import { createSimulatedWalk } from './simulatedWalk';

export const DEFAULT_HUNT = {
  durationSec: 3600,
  speedMps: 1.2,
  turnIntervalM: 200,
  fixIntervalSec: 1,
  /** Scales the standing periods, which last 0.5-4.5 minutes between 1-6 minutes of walking. */
  standingFactor: 1,
  /** The standard deviation of white noise on each axis, as a fraction of the accuracy. */
  jitterFraction: 0,
  /** The accuracy varies by this fraction either way, over ACCURACY_PERIOD_SEC. */
  accuracyVariation: 0,
};

export type Hunt = typeof DEFAULT_HUNT;

const ACCURACY_PERIOD_SEC = 400;
const DEVIATION_SAMPLE_INTERVAL = 5;

function simulateHunt(hunt: Hunt, accuracyM: number, seed: number) {
  const walk = createSimulatedWalk({ seed, accuracyM, turnIntervalM: hunt.turnIntervalM });
  const { getUniform } = createRandom(seed + 1000);
  const { getGaussian } = createRandom(seed + 2000);
  const getJitterM = () => hunt.jitterFraction * accuracyM * getGaussian();
  const fixes: LocationFix[] = [];
  const truePositions: Coordinate[] = [];

  for (let second = 0, isWalking = true; second < hunt.durationSec; isWalking = !isWalking) {
    const periodSec = isWalking ? 60 + 300 * getUniform() : hunt.standingFactor * (30 + 240 * getUniform());
    for (const endSec = second + periodSec; second < endSec; second += 1) {
      const errorFactor = 1 + hunt.accuracyVariation * Math.sin((2 * Math.PI * second) / ACCURACY_PERIOD_SEC);
      const fix = walk.getNextFix(isWalking ? hunt.speedMps : 0, second * 1000, errorFactor);
      if (second % hunt.fixIntervalSec !== 0) continue;
      fixes.push({ ...fix, ...applyOffset(fix, { eastM: getJitterM(), northM: getJitterM() }) });
      truePositions.push(walk.getTruePosition());
    }
  }
  return { fixes, truePositions, trueDistanceM: walk.getTrueDistanceM() };
}

/** Records from time 0, with each fix arriving at its timestamp, and then stops. */
export function recordFixes(fixes: readonly LocationFix[]) {
  const flight = createEmptyFlight({ id: 'flight', birdId: 'bird', startedAt: 0, source: 'GPS' });
  const recording = fixes.reduce(
    (current, fix) => extendRecording(current, [fix], fix.timestamp),
    startRecording(flight),
  );
  return pauseRecording(recording, recording.lastActiveAt);
}

function getDistanceToRouteM(position: Coordinate, route: readonly Coordinate[]): number {
  return Math.min(
    ...route.map((point, index) => getDistanceToLineM(position, route[index - 1] ?? point, point)),
  );
}

export function measureHunt(hunt: Hunt, accuracyM: number, seed: number) {
  const { fixes, truePositions, trueDistanceM } = simulateHunt(hunt, accuracyM, seed);
  const { flight, outline } = recordFixes(fixes);
  const sampledPositions = truePositions.filter(
    (_position, index) => index % DEVIATION_SAMPLE_INTERVAL === 0,
  );
  return {
    relativeError: flight.distanceM / trueDistanceM - 1,
    /** The farthest that the true path is from the drawn route. */
    getMaxDeviationM: () =>
      Math.max(...sampledPositions.map((position) => getDistanceToRouteM(position, outline.points))),
  };
}
