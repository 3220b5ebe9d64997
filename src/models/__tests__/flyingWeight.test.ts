import * as fc from 'fast-check';

import { analyzeFlyingWeight, type PerformanceSample } from '../flyingWeight';
import { GRAMS_PER_OUNCE } from '../units';

function buildResponses(weightG: number, responses: number[]): PerformanceSample[] {
  return responses.map((response) => ({ weightG, response, success: null }));
}

function buildFlights(weightG: number, successes: (0 | 1)[]): PerformanceSample[] {
  return successes.map((success) => ({ weightG, response: null, success }));
}

it('returns no bins for no samples', () => {
  expect(analyzeFlyingWeight([], 1)).toEqual({ bins: [], keenestBin: null, mostSuccessfulBin: null });
});

it('finds the weight with the highest mean response', () => {
  const samples = [...buildResponses(940, [5, 4, 5]), ...buildResponses(980, [2, 3, 2, 5, 5])];
  expect(analyzeFlyingWeight(samples, 1).keenestBin?.weightG).toBe(940);
});

it('finds the weight with the highest success rate, not the most kills', () => {
  const samples = [...buildFlights(940, [1, 1, 0]), ...buildFlights(980, [1, 1, 1, 0, 0, 0])];
  expect(analyzeFlyingWeight(samples, 1).mostSuccessfulBin?.weightG).toBe(940);
});

it('prefers the heavier of two equally keen weights', () => {
  const samples = [920, 940].flatMap((weightG) => buildResponses(weightG, [5, 5, 5]));
  const { keenestBin } = analyzeFlyingWeight([...samples, ...buildResponses(980, [2, 2, 2])], 1);
  expect(keenestBin?.weightG).toBe(940);
});

it('names no best weight from fewer than three samples', () => {
  const samples = [...buildResponses(940, [5, 5]), ...buildResponses(980, [2, 2, 2])];
  expect(analyzeFlyingWeight(samples, 1).keenestBin).toBeNull();
});

it('names no best weight when every flight failed', () => {
  const samples = [940, 980].flatMap((weightG) => buildFlights(weightG, [0, 0, 0]));
  expect(analyzeFlyingWeight(samples, 1).mostSuccessfulBin).toBeNull();
});

it('does not widen the bins for one mistyped weight', () => {
  const samples = [940, 950, 960].flatMap((weightG) => buildResponses(weightG, [3, 3, 3]));
  const { bins } = analyzeFlyingWeight([...samples, ...buildResponses(9500, [3])], 1);
  expect(bins.map(({ weightG }) => weightG)).toEqual([960, 950, 940]);
});

it('counts every sample once, in grams and in ounces', () => {
  const weightsArbitrary = fc.array(fc.double({ min: 1, max: 10_000, noNaN: true }));
  fc.assert(
    fc.property(weightsArbitrary, fc.constantFrom(1, GRAMS_PER_OUNCE), (weightsG, gramsPerUnit) => {
      const samples = weightsG.flatMap((weightG) => buildResponses(weightG, [3]));
      const { bins } = analyzeFlyingWeight(samples, gramsPerUnit);
      expect(bins.reduce((sum, { responseCount }) => sum + responseCount, 0)).toBe(samples.length);
    }),
  );
});
