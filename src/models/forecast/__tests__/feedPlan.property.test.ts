import * as fc from 'fast-check';

import { buildWeighIn, getTimeAtHour } from '../../../../test/weighIns';
import { MOLT_STAGES } from '../../healthNote';
import { type FeedPlan, type FeedPlanInput, planFeed } from '../feedPlan';
import { getHoursBetween, type WeighIn } from '../history';
import { predictWeightG } from '../prediction';

const TOLERANCE_G = 1e-5;

/** From `min` to `max`, in steps of 0.001. */
const createRange = (min: number, max: number) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);

/** Weights are multiples of `minG`. Weigh-ins are at least 6 hours apart, so none is on a full crop. */
const inputArbitrary = fc
  .record({
    minG: createRange(30, 6000),
    bandWidth: createRange(0.005, 0.1),
    dailyLoss: createRange(0.005, 0.25),
    largestFeed: createRange(0, 0.4),
    usualError: createRange(0, 0.05),
    targetHour: createRange(6, 36),
    logs: fc.array(
      fc.record({
        gapHours: createRange(6, 60),
        weight: createRange(0.8, 1.3),
        feed: fc.option(createRange(0, 0.2), { freq: 2 }),
      }),
      { minLength: 1, maxLength: 12 },
    ),
    latestHealthNote: fc.option(
      fc.record({ moltStage: fc.constantFrom(...MOLT_STAGES), wellness: fc.integer({ min: 1, max: 5 }) }),
      { freq: 2 },
    ),
  })
  .map(({ minG, bandWidth, dailyLoss, largestFeed, usualError, targetHour, logs, latestHealthNote }) => ({
    weighIns: logs.map(({ weight, feed }, index) => {
      const ageHours = logs.slice(index + 1).reduce((sum, { gapHours }) => sum + gapHours, 0);
      return buildWeighIn(-ageHours, weight * minG, feed === null ? null : feed * minG);
    }),
    band: { minG, maxG: minG * (1 + bandWidth) },
    lossGPerHour: (dailyLoss * minG) / 24,
    targetAt: getTimeAtHour(targetHour),
    largestFeedG: largestFeed * minG,
    usualErrorG: usualError * minG,
    latestHealthNote,
  }));

interface Outcome extends FeedPlanInput {
  plan: FeedPlan;
  weighIn: WeighIn;
  totalFeedG: number;
  /** The predicted weight of a bird that is fed as planned, plus TOLERANCE_G. */
  resultG: number;
}

function assertForAllPlans(assertOutcome: (outcome: Outcome) => void): void {
  const property = fc.property(inputArbitrary, (input) => {
    const plan = planFeed(input);
    const weighIn = input.weighIns.at(-1) as WeighIn;
    const totalFeedG = (weighIn.feedG ?? 0) + (plan.advice === 'withinError' ? 0 : plan.remainingG);
    const predictedG = predictWeightG({ ...weighIn, feedG: totalFeedG }, input.lossGPerHour, input.targetAt);
    assertOutcome({ ...input, plan, weighIn, totalFeedG, resultG: predictedG + TOLERANCE_G });
  });
  fc.assert(property, { numRuns: 1000 });
}

it('never takes a bird under its minimum', () => {
  assertForAllPlans(({ resultG, band }) => expect(resultG).toBeGreaterThanOrEqual(band.minG));
});

it('never takes a bird more than 2% under its last weight', () => {
  assertForAllPlans(({ resultG, weighIn }) => expect(resultG).toBeGreaterThanOrEqual(0.98 * weighIn.weightG));
});

it.each([
  [2, 24],
  [5, 7 * 24],
])('never reduces a bird beyond %d percent under a weight of the previous %d hours', (percent, hours) => {
  assertForAllPlans(({ resultG, weighIns, weighIn, targetAt }) => {
    const floorsG = weighIns
      .filter(({ loggedAt }) => getHoursBetween(loggedAt, targetAt) <= hours)
      .map(({ weightG }) => Math.min(weighIn.weightG, weightG * (1 - percent / 100)));
    expect(resultG).toBeGreaterThanOrEqual(Math.max(...floorsG));
  });
});

it('never reduces a bird that is molting or unwell', () => {
  assertForAllPlans(({ resultG, weighIn, latestHealthNote: note }) => {
    fc.pre(note !== null && (note.wellness <= 2 || !['None', 'Complete'].includes(note.moltStage)));
    expect(resultG).toBeGreaterThanOrEqual(weighIn.weightG);
  });
});

it('never plans a total feed under half the expected loss', () => {
  assertForAllPlans(({ totalFeedG, plan }) =>
    expect(totalFeedG + TOLERANCE_G).toBeGreaterThanOrEqual(plan.expectedLossG / 2),
  );
});

it('never offers a total feed over the largest recorded feed, beyond rounding', () => {
  assertForAllPlans(({ totalFeedG, plan, largestFeedG }) => {
    fc.pre(plan.advice === 'feed');
    expect(totalFeedG).toBeLessThan(largestFeedG + 1);
  });
});

it('never aims above both mid-band and the last weight', () => {
  assertForAllPlans(({ plan, band, weighIn }) =>
    expect(plan.targetG).toBeLessThanOrEqual(Math.max((band.minG + band.maxG) / 2, weighIn.weightG)),
  );
});
