import type { WeightRow } from './weightRow';

/** Wider than the range from flying weight to fat weight, and narrower than a wrong unit or a lost digit. */
const MAX_RATIO_TO_MEDIAN = 1.5;

/** Returns the rows of one bird whose weight is far from the median of `rows`. */
export function findOutliers(rows: readonly WeightRow[]): WeightRow[] {
  const sortedWeightsG = new Float64Array(rows.map(({ weightG }) => weightG)).sort();
  const medianG = sortedWeightsG[Math.floor(rows.length / 2)] ?? NaN;
  return rows.filter(({ weightG }) => Math.max(weightG / medianG, medianG / weightG) > MAX_RATIO_TO_MEDIAN);
}
