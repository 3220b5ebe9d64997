import { buildWeighIn, getTimeAtHour } from '../../../../test/weighIns';
import { type FeedPlanInput, planFeed } from '../feedPlan';
import type { WeighIn } from '../history';

/** Mid-band is 950 g, and the bird loses 72 g by `targetAt`. */
function buildPlan(weighIns: WeighIn[], overrides: Partial<FeedPlanInput> = {}) {
  return planFeed({
    weighIns,
    band: { minG: 940, maxG: 960 },
    lossGPerHour: 3,
    targetAt: getTimeAtHour(24),
    largestFeedG: 120,
    usualErrorG: 0,
    latestHealthNote: null,
    ...overrides,
  });
}

describe('amount', () => {
  it('reaches mid-band at targetAt', () => {
    expect(buildPlan([buildWeighIn(0, 946)])).toMatchObject({ advice: 'feed', targetG: 950, remainingG: 76 });
  });

  it('subtracts the logged feed', () => {
    expect(buildPlan([buildWeighIn(0, 946, 30)]).remainingG).toBe(46);
  });

  it('rounds up to a whole gram', () => {
    expect(buildPlan([buildWeighIn(0, 946.9)]).remainingG).toBe(76);
  });

  it.each([76, 200])('is zero when %d g is logged and 76 g is needed', (feedG) => {
    expect(buildPlan([buildWeighIn(0, 946, feedG)])).toMatchObject({ advice: 'fedEnough', remainingG: 0 });
  });

  it('plans no second meal for a bird that is weighed again on a full crop', () => {
    expect(buildPlan([buildWeighIn(-1, 950, 75), buildWeighIn(0, 1022)]).advice).toBe('fedEnough');
  });

  it('plans no second meal for a bird that is weighed twice on a full crop', () => {
    const weighIns = [buildWeighIn(-1, 950, 75), buildWeighIn(-0.5, 1023), buildWeighIn(0, 1022)];
    expect(buildPlan(weighIns).advice).toBe('fedEnough');
  });
});

describe('a remainder with a usual error of 4 g', () => {
  const getAdvice = (weighIn: WeighIn, overrides: Partial<FeedPlanInput> = {}) =>
    buildPlan([weighIn], { usualErrorG: 4, ...overrides }).advice;

  it('is omitted at 4 g', () => {
    expect(getAdvice(buildWeighIn(0, 950, 68))).toBe('withinError');
  });

  it('is offered at 5 g', () => {
    expect(getAdvice(buildWeighIn(0, 950, 67))).toBe('feed');
  });

  it('is offered when it keeps the bird within the daily limit', () => {
    expect(getAdvice(buildWeighIn(0, 1000, 50))).toBe('feed');
  });

  it('is offered when the error could take the bird under its minimum', () => {
    expect(getAdvice(buildWeighIn(0, 950, 70), { band: { minG: 945, maxG: 955 } })).toBe('feed');
  });

  it('is offered when it is the whole feed', () => {
    expect(getAdvice(buildWeighIn(0, 948), { lossGPerHour: 0.05 })).toBe('feed');
  });
});

describe('minimum', () => {
  it('raises a bird that is under its minimum to mid-band', () => {
    expect(buildPlan([buildWeighIn(0, 925)])).toMatchObject({ targetG: 950, remainingG: 97 });
  });

  it('stops at mid-band when a 2% drop would pass the minimum', () => {
    expect(buildPlan([buildWeighIn(0, 955)]).targetG).toBe(950);
  });
});

describe('daily limit', () => {
  it('takes a bird that is far over down by 2%', () => {
    expect(buildPlan([buildWeighIn(0, 1100)])).toMatchObject({ targetG: 1078, limit: 'dailyDrop' });
  });

  it('allows no more than 2% for a target 36 hours ahead', () => {
    expect(buildPlan([buildWeighIn(0, 1100)], { targetAt: getTimeAtHour(36) }).targetG).toBe(1078);
  });

  it('counts the drop since an earlier weigh-in on the same day', () => {
    const weighIns = [buildWeighIn(-10, 1100, 20), buildWeighIn(0, 1090)];
    expect(buildPlan(weighIns, { targetAt: getTimeAtHour(14) }).targetG).toBe(1078);
  });
});

describe('weekly limit', () => {
  it('stops at 5% under the highest weight of the week', () => {
    const weighIns = [buildWeighIn(-6 * 24, 1100), buildWeighIn(0, 1050)];
    expect(buildPlan(weighIns)).toMatchObject({ targetG: 1045, limit: 'weeklyDrop' });
  });

  it('still counts a weight from minutes more than a week before targetAt', () => {
    const weighIns = [buildWeighIn(-6 * 24 - 0.1, 1100), buildWeighIn(0, 1050)];
    expect(buildPlan(weighIns).targetG).toBeCloseTo(1045, 0);
  });

  it('holds the weight of a bird that has already lost more than 5%', () => {
    expect(buildPlan([buildWeighIn(-72, 1100), buildWeighIn(0, 1000)]).targetG).toBe(1000);
  });
});

describe('health', () => {
  const weighIns = [buildWeighIn(0, 1000)];

  it.each(['Starting', 'Mid', 'Late'] as const)('plans no reduction at molt stage %s', (moltStage) => {
    const plan = buildPlan(weighIns, { latestHealthNote: { moltStage, wellness: 5 } });
    expect(plan).toMatchObject({ targetG: 1000, limit: 'molt' });
  });

  it.each([1, 2])('plans no reduction at wellness %d', (wellness) => {
    const plan = buildPlan(weighIns, { latestHealthNote: { moltStage: 'None', wellness } });
    expect(plan).toMatchObject({ targetG: 1000, limit: 'unwell' });
  });

  it('plans a reduction after a complete molt at wellness 3', () => {
    expect(buildPlan(weighIns, { latestHealthNote: { moltStage: 'Complete', wellness: 3 } }).targetG).toBe(
      980,
    );
  });

  it('still raises an unwell bird to mid-band', () => {
    const plan = buildPlan([buildWeighIn(0, 930)], { latestHealthNote: { moltStage: 'None', wellness: 1 } });
    expect(plan.targetG).toBe(950);
  });
});

describe('fasting', () => {
  it('plans half the expected loss when a fast would be within the daily limit', () => {
    const plan = buildPlan([buildWeighIn(0, 1100)], { lossGPerHour: 0.5 });
    expect(plan).toMatchObject({ advice: 'feed', remainingG: 6, limit: 'minRation' });
  });

  it('does not accept a logged feed of zero as enough', () => {
    expect(buildPlan([buildWeighIn(0, 1100, 0)], { lossGPerHour: 0.5 }).advice).toBe('feed');
  });
});

describe('largest feed', () => {
  it('advises a full ration when the amount exceeds it', () => {
    expect(buildPlan([buildWeighIn(0, 901)]).advice).toBe('fullRation');
  });

  it('gives an amount that equals it', () => {
    expect(buildPlan([buildWeighIn(0, 902)])).toMatchObject({ advice: 'feed', remainingG: 120 });
  });

  it('counts the logged feed towards it', () => {
    expect(buildPlan([buildWeighIn(0, 901, 100)]).advice).toBe('fullRation');
  });
});
