import { DEFAULT_HUNT, type Hunt, measureHunt } from '../simulatedHunt';

import { runCommand } from './runCommand';

const ACCURACIES_M = [3, 5, 8, 10];
const HUNT_COUNT = 100;
/** Above the seeds of the tests, and of the walks on which the filter's thresholds were chosen. */
const FIRST_SEED = 10_001;
const MAX_RELATIVE_ERROR = 0.03;

const SCENARIOS: Record<string, Partial<Hunt>> = {
  'A sharp turn every 200 m': {},
  'A sharp turn every 100 m': { turnIntervalM: 100 },
  'No sharp turn, 60% standing': { turnIntervalM: Infinity, standingFactor: 2.1 },
  'Slow, 0.6 m/s': { speedMps: 0.6 },
  'Driving, 10 m/s': { speedMps: 10, turnIntervalM: 800 },
  'A fix every 5 s': { fixIntervalSec: 5 },
  'White jitter of 0.3 × accuracy': { jitterFraction: 0.3 },
  'White jitter of 0.6 × accuracy': { jitterFraction: 0.6 },
  'Accuracy varying by ±50%': { accuracyVariation: 0.5 },
  'Ten minutes': { durationSec: 600 },
};

function measureScenario(hunt: Hunt, accuracyM: number): string {
  const results = Array.from({ length: HUNT_COUNT }, (_, index) =>
    measureHunt(hunt, accuracyM, FIRST_SEED + index),
  );
  const getMean = (getValue: (result: (typeof results)[number]) => number) =>
    results.reduce((sum, result) => sum + getValue(result), 0) / HUNT_COUNT;
  const passRate = getMean(({ relativeError }) => Number(Math.abs(relativeError) < MAX_RELATIVE_ERROR));
  const meanError = getMean(({ relativeError }) => relativeError);
  const deviationM = getMean((result) => result.getMaxDeviationM());
  return `${Math.round(100 * passRate)}%, ${(100 * meanError).toFixed(1)}%, ${Math.round(deviationM)} m`;
}

/** Prints the accuracy table of docs/flights.md: each scenario's results at each of ACCURACIES_M. */
runCommand(async () =>
  Object.entries(SCENARIOS).map(([name, overrides]) => [
    name,
    ...ACCURACIES_M.map((accuracyM) => measureScenario({ ...DEFAULT_HUNT, ...overrides }, accuracyM)),
  ]),
);
