import { scaleLinear } from 'd3-scale';

import { getWeightExtent } from './weightHistory';

/** A weigh-in's response, or the outcome of a flight, with the weight at the time. */
export type PerformanceSample = { weightG: number } & (
  { response: number; success: null } | { response: null; success: 0 | 1 }
);

/** The samples that are nearest to one round weight. */
export interface WeightBin {
  weightG: number;
  responseCount: number;
  /** From 1 to 5. Null when `responseCount` is 0. */
  meanResponse: number | null;
  flightCount: number;
  successCount: number;
}

export interface FlyingWeight {
  /** Heaviest first, without empty bins. The first and the last also hold the samples beyond them. */
  bins: WeightBin[];
  /** Each is null until two bins can be compared and one of them is ahead. */
  keenestBin: WeightBin | null;
  mostSuccessfulBin: WeightBin | null;
}

const BIN_COUNT = 6;
/** This fraction of the samples at each extreme does not widen the bins. */
const OUTLIER_FRACTION = 0.1;
const MIN_RADIUS_G = 4;
const MIN_SAMPLE_COUNT = 3;

/** Returns weights that are round numbers in the display unit. `samples` is not empty. */
function getBinWeights(samples: readonly PerformanceSample[], gramsPerUnit: number): number[] {
  const sorted = [...samples].sort((first, second) => first.weightG - second.weightG);
  const outlierCount = Math.floor(sorted.length * OUTLIER_FRACTION);
  const { lowestG, highestG } = getWeightExtent(sorted.slice(outlierCount, sorted.length - outlierCount));
  const middleG = (lowestG + highestG) / 2;
  const radiusG = Math.max(MIN_RADIUS_G, (highestG - lowestG) / 2);
  return scaleLinear()
    .domain([(middleG + radiusG) / gramsPerUnit, (middleG - radiusG) / gramsPerUnit])
    .nice(BIN_COUNT)
    .ticks(BIN_COUNT)
    .map((value) => value * gramsPerUnit);
}

function findNearestWeight(weightsG: readonly number[], targetG: number): number {
  return weightsG.reduce((nearestG, weightG) =>
    Math.abs(weightG - targetG) < Math.abs(nearestG - targetG) ? weightG : nearestG,
  );
}

function buildBin(weightG: number, samples: readonly PerformanceSample[]): WeightBin {
  const responses = samples.map(({ response }) => response).filter((response) => response !== null);
  const responseSum = responses.reduce((sum, response) => sum + response, 0);
  return {
    weightG,
    responseCount: responses.length,
    meanResponse: responses.length === 0 ? null : responseSum / responses.length,
    flightCount: samples.length - responses.length,
    successCount: samples.filter(({ success }) => success === 1).length,
  };
}

/** Of bins with an equal score, returns the heaviest: a bird should be flown no lighter than it needs to be. */
function findBestBin(bins: readonly WeightBin[], getScore: (bin: WeightBin) => number): WeightBin | null {
  const scores = bins.map(getScore);
  const bestScore = Math.max(...scores);
  if (scores.every((score) => score === bestScore)) return null;
  return bins[scores.indexOf(bestScore)] ?? null;
}

export function analyzeFlyingWeight(
  samples: readonly PerformanceSample[],
  gramsPerUnit: number,
): FlyingWeight {
  const binWeightsG = samples.length === 0 ? [] : getBinWeights(samples, gramsPerUnit);
  const sampleBinWeightsG = samples.map(({ weightG }) => findNearestWeight(binWeightsG, weightG));
  const bins = binWeightsG
    .filter((weightG) => sampleBinWeightsG.includes(weightG))
    .map((weightG) =>
      buildBin(
        weightG,
        samples.filter((_, index) => sampleBinWeightsG[index] === weightG),
      ),
    );
  return {
    bins,
    keenestBin: findBestBin(
      bins.filter(({ responseCount }) => responseCount >= MIN_SAMPLE_COUNT),
      ({ meanResponse }) => meanResponse ?? 0,
    ),
    mostSuccessfulBin: findBestBin(
      bins.filter(({ flightCount }) => flightCount >= MIN_SAMPLE_COUNT),
      ({ successCount, flightCount }) => successCount / flightCount,
    ),
  };
}
